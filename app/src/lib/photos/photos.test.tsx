import {act, render, renderHook} from '@testing-library/react-native';
import {createRef} from 'react';
import BlobUtil from 'react-native-blob-util';
import {launchImageLibrary} from 'react-native-image-picker';
import {Images} from 'react-native-nitro-image';
import {
  useCameraDevice,
  useCameraPermission,
  usePhotoOutput,
} from 'react-native-vision-camera';
import {disk} from '../../../jest/disk';
import {uploadSize} from './size';
import {usePhotoSources} from './sources';
import {discardPhoto, locatePhoto} from './store';
import {Viewfinder} from './Viewfinder';

jest.mock('react-native-blob-util', () => ({
  fs: {
    dirs: {DocumentDir: '/documents'},
    exists: jest.fn(),
    mkdir: jest.fn(),
    mv: jest.fn(),
    unlink: jest.fn(),
  },
}));
jest.mock(
  '@dr.pogodin/react-native-fs',
  () => require('../../../jest/disk').fileSystem,
);
jest.mock('react-native-image-picker', () => ({launchImageLibrary: jest.fn()}));
jest.mock('react-native-nitro-image', () => ({
  Images: {loadFromFileAsync: jest.fn()},
}));
jest.mock('react-native-vision-camera', () => ({
  Camera: () => null,
  useCameraDevice: jest.fn(),
  useCameraPermission: jest.fn(),
  usePhotoOutput: jest.fn(),
}));

const KEPT = /^file:\/\/\/documents\/photos\/[\w-]+\.jpg$/;

function imageOf(width, height) {
  const save = jest.fn();
  const resizeAsync = jest.fn(async () => ({saveToFileAsync: save}));
  return {width, height, resizeAsync, save};
}

function sources() {
  return renderHook(usePhotoSources).result;
}

beforeEach(() => {
  jest.clearAllMocks();
  useCameraDevice.mockReturnValue({id: 'back'});
  useCameraPermission.mockReturnValue({hasPermission: true});
});

test.each([
  [4000, 3000, 1600, 1200],
  [3000, 4000, 1200, 1600],
  [800, 600, 800, 600],
  [9000, 2, 1600, 1],
])('%i x %i is uploaded as %i x %i', (width, height, ...expected) => {
  expect(Object.values(uploadSize({width, height}))).toEqual(expected);
});

test('a capture is shrunk, kept as a JPEG and released', async () => {
  const image = imageOf(3024, 4032);
  const photo = {toImageAsync: async () => image, dispose: jest.fn()};
  usePhotoOutput.mockReturnValue({capturePhoto: async () => photo});
  const shutter = createRef();
  render(<Viewfinder ref={shutter} onError={jest.fn()} />);

  const uri = await shutter.current.capture();

  expect(uri).toMatch(KEPT);
  expect(image.resizeAsync).toHaveBeenCalledWith(1200, 1600);
  expect(image.save).toHaveBeenCalledWith(uri.slice(7), 'jpg', 80);
  expect(photo.dispose).toHaveBeenCalled();
});

test('a JPEG from the gallery is moved out of the cache, and leaves no copy there', async () => {
  disk.set('/cache/rn_image_picker_lib_temp_1.jpg', Buffer.alloc(1));
  launchImageLibrary.mockResolvedValue({
    assets: [{uri: 'file:///cache/a%20b.jpg', type: 'image/jpg'}],
  });
  const uri = await sources().current.gallery.pick();
  expect(launchImageLibrary).toHaveBeenCalledWith(
    expect.objectContaining({maxWidth: 1600, maxHeight: 1600}),
  );
  expect(uri).toMatch(KEPT);
  expect(BlobUtil.fs.mv).toHaveBeenCalledWith('/cache/a b.jpg', uri.slice(7));
  expect(disk.size).toBe(0);
});

test('any other format becomes a JPEG', async () => {
  const image = imageOf(3200, 1600);
  Images.loadFromFileAsync.mockResolvedValue(image);
  launchImageLibrary.mockResolvedValue({
    assets: [{uri: 'file:///cache/a.heic', type: 'image/heic'}],
  });
  await sources().current.gallery.pick();
  expect(image.resizeAsync).toHaveBeenCalledWith(1600, 800);
  expect(image.save).toHaveBeenCalledWith(expect.any(String), 'jpg', 80);
});

test('a refused gallery is hidden, and a cancelled one is not', async () => {
  const result = sources();
  launchImageLibrary.mockResolvedValueOnce({didCancel: true});
  await act(() => result.current.gallery.pick());
  expect(result.current.gallery).not.toBeNull();

  launchImageLibrary.mockResolvedValueOnce({errorCode: 'permission'});
  await act(() => result.current.gallery.pick());
  expect(result.current.gallery).toBeNull();
});

test('the camera is offered until it is refused', async () => {
  useCameraPermission.mockReturnValue({
    hasPermission: false,
    canRequestPermission: true,
    requestPermission: async () => false,
  });
  expect(await sources().current.camera.requestAccess()).toBe(false);

  useCameraPermission.mockReturnValue({
    hasPermission: false,
    canRequestPermission: false,
  });
  expect(sources().current.camera).toBeNull();
});

test('a device with no camera offers none', () => {
  useCameraDevice.mockReturnValue(undefined);
  expect(sources().current.camera).toBeNull();
});

test("a photo is found again after the app's folder has moved", async () => {
  const uri = 'file:///before-update/photos/a.jpg';
  expect(locatePhoto(uri)).toBe('file:///documents/photos/a.jpg');
  BlobUtil.fs.exists.mockResolvedValueOnce(true);
  await discardPhoto(uri);
  expect(BlobUtil.fs.unlink).toHaveBeenCalledWith('/documents/photos/a.jpg');
});
