import BlobUtil from 'react-native-blob-util';
import {hasFile, uploadFile} from '.';
import {STALL_MS} from '../transfers';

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

it('stops when its write is withdrawn', async () => {
  let cancel;
  const sending = new Promise(
    (_, reject) => (cancel = () => reject(new Error('canceled'))),
  );
  jest.mocked(BlobUtil.fetch).mockReturnValue({
    uploadProgress: () => Object.assign(sending, {cancel}),
  } as never);
  const withdrawal = new AbortController();
  const {signal} = withdrawal;

  const reply = uploadFile({
    url: '',
    headers: {},
    file: '',
    signal,
    onProgress() {},
  });
  withdrawal.abort();

  await expect(reply).rejects.toThrow('canceled');
});

it('gives up once it stalls, however long it has been going', async () => {
  jest.useFakeTimers();
  const cancel = jest.fn();
  const sending = new Promise((_, reject) =>
    cancel.mockImplementation(() => reject(new Error('canceled'))),
  );
  const uploadProgress = jest.fn(() => Object.assign(sending, {cancel}));
  jest.mocked(BlobUtil.fetch).mockReturnValue({uploadProgress} as never);
  const reply = uploadFile({url: '', headers: {}, file: '', onProgress() {}});

  jest.advanceTimersByTime(STALL_MS - 1);
  uploadProgress.mock.calls[0][1](25, 100);
  jest.advanceTimersByTime(STALL_MS - 1);
  expect(cancel).not.toHaveBeenCalled();
  jest.advanceTimersByTime(1);
  await expect(reply).rejects.toThrow('canceled');
});
