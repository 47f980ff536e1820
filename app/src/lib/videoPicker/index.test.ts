import {Platform} from 'react-native';
import BlobUtil from 'react-native-blob-util';
import {createThumbnail} from 'react-native-create-thumbnail';
import {launchImageLibrary} from 'react-native-image-picker';
import {discardVideo, pickVideo} from '.';

jest.mock('react-native-blob-util', () => ({
  fs: {
    dirs: {DocumentDir: '/documents'},
    exists: jest.fn(async () => true),
    mv: jest.fn(),
    unlink: jest.fn(),
  },
}));
jest.mock('react-native-create-thumbnail', () => ({
  createThumbnail: jest.fn(),
}));
jest.mock('react-native-image-picker', () => ({launchImageLibrary: jest.fn()}));

beforeEach(() => {
  jest.clearAllMocks();
  launchImageLibrary.mockResolvedValue({
    assets: [
      {
        uri: 'file:///tmp/wall%20slide.mov',
        type: 'video/quicktime',
        fileSize: 9,
      },
    ],
  });
});

test('a video and its thumbnail move out of the caches, and go together', async () => {
  createThumbnail.mockResolvedValue({path: '/caches/frame.jpeg'});
  const video = await pickVideo();
  expect(video).toEqual({
    uri: expect.stringMatching(/^file:\/\/\/documents\/photos\/.+\.mov$/),
    thumbnailUri: expect.stringMatching(/\/documents\/photos\/.+\.jpg$/),
    bytes: 9,
  });
  const moves = BlobUtil.fs.mv.mock.calls;
  expect(moves.map(([from]) => from)).toEqual([
    '/tmp/wall slide.mov',
    '/caches/frame.jpeg',
  ]);
  await discardVideo(video);
  expect(BlobUtil.fs.unlink.mock.calls).toEqual(moves.map(([, to]) => [to]));
});

test.each([
  ['ios', /^\/documents\//],
  ['android', /^file:\/\/\/documents\//],
])(
  '%s gets the form of address that it can draw a frame from',
  async (os, form) => {
    jest.replaceProperty(Platform, 'OS', os);
    await pickVideo();
    expect(createThumbnail.mock.calls[0][0].url).toMatch(form);
  },
);

test('a video needs no thumbnail', async () => {
  createThumbnail.mockRejectedValue(new Error('No frame'));
  expect(await pickVideo()).toMatchObject({bytes: 9, thumbnailUri: undefined});
});

test('cancelling gives nothing, and a failure rejects', async () => {
  launchImageLibrary.mockResolvedValueOnce({didCancel: true});
  expect(await pickVideo()).toBeNull();
  launchImageLibrary.mockResolvedValueOnce({errorCode: 'permission'});
  await expect(pickVideo()).rejects.toThrow('permission');
});
