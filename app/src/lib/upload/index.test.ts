import BlobUtil from 'react-native-blob-util';
import {hasFile, uploadFile} from '.';

jest.mock('react-native-blob-util', () => ({
  config: jest.fn().mockReturnThis(),
  fetch: jest.fn(),
  wrap: (path: string) => `wrapped:${path}`,
  fs: {exists: async (path: string) => path === '/photos/knee.jpg'},
}));

it('looks for a file by its path', async () => {
  expect(await hasFile('file:///photos/knee.jpg')).toBe(true);
  expect(await hasFile('file:///photos/hip.jpg')).toBe(false);
});

it('streams the file as the multipart field, and returns a refusal too', async () => {
  const onProgress = jest.fn();
  jest.mocked(BlobUtil.fetch).mockReturnValue({
    uploadProgress: async (_: object, report: (...bytes: number[]) => void) => {
      report(25, 100);
      return {info: () => ({status: 415}), text: () => '{}'};
    },
  } as never);
  const reply = await uploadFile({
    url: 'https://clinic.test/media',
    headers: {Authorization: 'Bearer t'},
    file: 'file:///photos/knee.jpg',
    onProgress,
  });

  expect(onProgress).toHaveBeenCalledWith(0.25);
  expect(reply).toEqual({status: 415, text: '{}'});
  expect(BlobUtil.fetch).toHaveBeenCalledWith(
    'POST',
    'https://clinic.test/media',
    {Authorization: 'Bearer t', 'Content-Type': 'multipart/form-data'},
    [expect.objectContaining({name: 'file', data: 'wrapped:/photos/knee.jpg'})],
  );
});
