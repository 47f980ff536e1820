import fs from 'node:fs';
import {Platform} from 'react-native';
import {createThumbnail} from 'react-native-create-thumbnail';
import {launchImageLibrary} from 'react-native-image-picker';
import {discardVideo, pickVideo} from '.';
import {disk} from '../../../jest/disk';

jest.mock(
  'react-native-blob-util',
  () => require('../../../jest/disk').blobUtil,
);
jest.mock(
  '@dr.pogodin/react-native-fs',
  () => require('../../../jest/disk').fileSystem,
);
jest.mock('react-native-create-thumbnail', () => ({
  createThumbnail: jest.fn(),
}));
jest.mock('react-native-image-picker', () => ({launchImageLibrary: jest.fn()}));

const sample = (name: string) =>
  fs.readFileSync(
    `${__dirname}/../../../../server/test/support/samples/${name}`,
  );

function choose(content: Buffer) {
  disk.set('/cache/wall slide.mov', content);
  disk.set('/cache/rn_image_picker_lib_temp_2.mov', content);
  launchImageLibrary.mockResolvedValue({
    assets: [{uri: 'file:///cache/wall%20slide.mov', type: 'video/quicktime'}],
  });
}

beforeEach(() => {
  jest.clearAllMocks();
  disk.clear();
  choose(sample('located.mov'));
});

test('a video and its thumbnail move out of the cache, leave no copy, and go together', async () => {
  disk.set('/cache/thumbnails/frame.jpeg', Buffer.alloc(1));
  createThumbnail.mockResolvedValue({path: '/cache/thumbnails/frame.jpeg'});

  const video = await pickVideo();

  expect(launchImageLibrary).toHaveBeenCalledWith({
    mediaType: 'video',
    assetRepresentationMode: 'compatible',
  });
  expect(video).toEqual({
    uri: expect.stringMatching(/^file:\/\/\/documents\/photos\/.+\.mov$/),
    thumbnailUri: expect.stringMatching(/\/documents\/photos\/.+\.jpg$/),
    bytes: sample('located.mov').length,
    format: 'h264',
  });
  expect([...disk.keys()].map(path => `file://${path}`)).toEqual([
    video.uri,
    video.thumbnailUri,
  ]);
  await discardVideo(video);
  expect(disk.size).toBe(0);
});

/** The same video after a box whose size takes 64 bits, as long recordings have. */
function withLongBox(video: Buffer) {
  const box = Buffer.from('\0\0\0\x01free\0\0\0\0\0\0\0\x10', 'latin1');
  return Buffer.concat([box, video]);
}

test.each([
  ['H.264 in MP4', sample('located.mp4'), 'h264'],
  ['H.264 after a long box', withLongBox(sample('located.mp4')), 'h264'],
  ['HEVC after a sound track', sample('hevc.mov'), 'other'],
  ['sound alone', sample('sound.m4a'), 'unreadable'],
  [
    'a video that is cut short',
    sample('located.mp4').subarray(0, 3000),
    'unreadable',
  ],
  ['a text', Buffer.from('Not a video at all'), 'unreadable'],
  ['an empty file', Buffer.alloc(0), 'unreadable'],
])('%s is told by its content', async (_, content, format) => {
  choose(content);
  expect(await pickVideo()).toMatchObject({format});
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
  expect(await pickVideo()).toMatchObject({thumbnailUri: undefined});
});

test('cancelling gives nothing, and a failure rejects', async () => {
  launchImageLibrary.mockResolvedValueOnce({didCancel: true});
  expect(await pickVideo()).toBeNull();
  launchImageLibrary.mockResolvedValueOnce({errorCode: 'permission'});
  await expect(pickVideo()).rejects.toThrow('permission');
});
