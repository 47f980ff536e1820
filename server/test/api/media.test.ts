import {randomUUID} from 'node:crypto';
import fs from 'node:fs';
import sharp from 'sharp';
import {expect, onTestFinished, vi} from 'vitest';
import {mediaPath} from '../../src/media/files';
import {DATABASE_ROOM_MB} from '../../src/platform/disk';
import {formWith, picture, uploadPicture} from '../support/files';
import {at, refusal, test as base} from '../support/useWorld';

const test = base.extend({
  maya: ({people}, provide) => people.specialist().then(provide),
  ana: ({people}, provide) => people.patient().then(provide),
  visit: ({ana, maya}, provide) =>
    ana.bookAndPay(maya, at('20 10:00')).then(provide),
});

const download = (person, {id}) => person.call('downloadMedia', {params: {id}});
const attach = (person, {id}, photo) =>
  person.call('attachPhoto', {params: {id}, body: {mediaId: photo.id}});

test('a photo is stored upright, shrunk and without its location', async ({
  ana,
}) => {
  const original = await picture(4000, 2000)
    .withMetadata({orientation: 6})
    .withExifMerge({IFD3: {GPSLatitudeRef: 'N', GPSLatitude: '53/1 48/1 0/1'}})
    .jpeg()
    .toBuffer();
  expect((await sharp(original).metadata()).exif).toBeDefined();
  const stored = await download(
    ana,
    await ana.ok('uploadMedia', {body: formWith(original, '../../x.exe')}),
  );
  expect(stored.headers.get('content-type')).toBe('image/jpeg');
  expect(stored.headers.get('cache-control')).toBe('no-store');
  const {width, height, exif} = await sharp(stored.body).metadata();
  expect({width, height, exif}).toEqual({
    width: 800,
    height: 1600,
    exif: undefined,
  });
});

test.for([
  ['text', async () => 'not a picture', 415],
  ['an empty file', async () => '', 415],
  [
    'SVG',
    async () =>
      '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>',
    415,
  ],
  [
    'half a JPEG',
    async () => (await picture(900, 900).jpeg().toBuffer()).subarray(0, 2000),
    415,
  ],
  ['too many pixels', () => picture(8000, 7000).png().toBuffer(), 413],
  ['too long a side', () => picture(20_001, 2).png().toBuffer(), 413],
  ['too many bytes', async () => Buffer.alloc(10 * 1024 * 1024 + 1), 413],
] as const)('%s is refused', async ([, make, status], {world, ana}) => {
  expect(
    (await ana.call('uploadMedia', {body: formWith(await make())})).status,
  ).toBe(status);
  expect(await world.query('select id from media')).toEqual([]);
});

test('large images are decoded one at a time, and a small one passes them', async ({
  ana,
}) => {
  const [large, small] = await Promise.all(
    [picture(1601, 10), picture(1600, 10)].map(image => image.png().toBuffer()),
  );
  const upload = image => ana.ok('uploadMedia', {body: formWith(image)});
  const {toBuffer, metadata} = sharp.prototype;
  let measured = 0;
  let release;
  const released = new Promise(resolve => (release = resolve));
  onTestFinished(() => {
    release();
    vi.restoreAllMocks();
  });
  vi.spyOn(sharp.prototype, 'metadata').mockImplementation(function () {
    return metadata.call(this).finally(() => measured++);
  });
  const decode = vi
    .spyOn(sharp.prototype, 'toBuffer')
    .mockImplementationOnce(function () {
      return released.then(() => toBuffer.call(this));
    });

  const uploads = [large, large, large].map(upload);
  await expect.poll(() => measured).toBe(3);
  await upload(small);
  expect(decode).toHaveBeenCalledTimes(2);
  release();
  await Promise.all(uploads);
  expect(decode).toHaveBeenCalledTimes(4);
});

test('uploads leave the last of the disk to bookings', async ({
  people,
  ana,
}) => {
  const maya = await people.specialist();
  const disk = await fs.promises.statfs('.');
  const statfs = vi
    .spyOn(fs.promises, 'statfs')
    .mockResolvedValue({...disk, bsize: 1024 * 1024, bavail: DATABASE_ROOM_MB});
  onTestFinished(() => statfs.mockRestore());
  const body = formWith(await picture().jpeg().toBuffer());
  expect(await ana.call('uploadMedia', {body})).toMatchObject(
    refusal(503, 'unavailable'),
  );
  expect((await ana.tryToBook(maya, at('11 10:00'))).status).toBe(201);
});

test('a request with no file names the field', async ({ana}) => {
  for (const body of [{}, new FormData()]) {
    expect((await ana.call('uploadMedia', {body})).body.fields).toHaveProperty(
      'file',
    );
  }
});

test('an upload sent again is stored once, and its clientId fits no other file', async ({
  ana,
}) => {
  const parts = {
    query: {clientId: randomUUID()},
    body: formWith(await picture().png().toBuffer()),
  };
  expect(await ana.ok('uploadMedia', parts)).toEqual(
    await ana.ok('uploadMedia', parts),
  );
  const body = formWith(await picture(50, 70).png().toBuffer());
  expect(await ana.call('uploadMedia', {...parts, body})).toMatchObject(
    refusal(409, 'client_id_reused'),
  );
});

test('only its owner attaches a photo, and only the two parties see it', async ({
  people,
  ana,
  maya,
  visit,
}) => {
  const tom = await people.patient();
  const photo = await uploadPicture(ana);
  expect((await download(maya, photo)).status).toBe(404);
  expect(
    (await attach(tom, await tom.book(maya, at('20 11:00')), photo)).status,
  ).toBe(404);
  expect((await attach(ana, visit, photo)).body.survey.photoUrls).toEqual([
    photo.url,
  ]);
  expect((await download(maya, photo)).status).toBe(200);
  for (const other of [tom, await people.specialist(), await people.admin()]) {
    expect((await download(other, photo)).status).toBe(404);
  }
});

test('a survey takes three photos', async ({ana, visit}) => {
  const photos = await Promise.all([1, 2, 3, 4].map(() => uploadPicture(ana)));
  const replies = await Promise.all(
    photos.map(photo => attach(ana, visit, photo)),
  );
  expect(replies.filter(reply => reply.status !== 200)).toMatchObject([
    refusal(409, 'limit_reached'),
  ]);
});

test('removed and unused photos are deleted, and attached ones stay', async ({
  world,
  ana,
  visit,
}) => {
  const [kept, removed, unused] = await Promise.all(
    [1, 2, 3].map(() => uploadPicture(ana)),
  );
  for (const photo of [kept, removed]) await attach(ana, visit, photo);
  await ana.ok('removePhoto', {params: {id: visit.id, mediaId: removed.id}});
  expect((await download(ana, removed)).status).toBe(404);
  world.clock.set(at('13 09:00'));
  await world.runDueWork();
  const isOnDisk = ({id}) => fs.existsSync(mediaPath(world.ctx.config, id));
  expect([kept, removed, unused].map(isOnDisk)).toEqual([true, false, false]);
});
