import sharp from 'sharp';

export const picture = (width = 40, height = 30) =>
  sharp({create: {width, height, channels: 3, background: 'teal'}});

export function formWith(content: Buffer | string, name = 'photo.jpg') {
  const form = new FormData();
  form.set('file', new Blob([content], {type: 'image/jpeg'}), name);
  return form;
}

export async function uploadPicture(person) {
  return person.ok('uploadMedia', {
    body: formWith(await picture().jpeg().toBuffer()),
  });
}
