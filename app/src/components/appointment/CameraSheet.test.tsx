import {
  fireEvent,
  render,
  screen,
  waitFor,
} from '@testing-library/react-native';
import {Camera, usePhotoOutput} from 'react-native-vision-camera';
import {KitProvider} from '@/components/kit';
import {Viewfinder} from '@/lib/photos/Viewfinder';
import {CameraSheet} from './CameraSheet';

jest.mock('react-native-blob-util', () => ({
  fs: {dirs: {DocumentDir: '/documents'}, exists: async () => true},
}));
jest.mock('react-native-nitro-image', () => ({}));
jest.mock('react-native-vision-camera', () => ({
  Camera: () => null,
  usePhotoOutput: jest.fn(),
}));

const FAILED = /The camera did not work/;
const capturePhoto = jest.fn();
const [onPhoto, onClose] = [jest.fn(), jest.fn()];

function show(open) {
  jest.clearAllMocks();
  usePhotoOutput.mockReturnValue({capturePhoto});
  render(<CameraSheet camera={{Viewfinder}} {...{open, onPhoto, onClose}} />, {
    wrapper: KitProvider,
  });
}

const shoot = () =>
  fireEvent.press(screen.getByRole('button', {name: 'Take the photo'}));

test('the camera is off while the sheet is closed', () => {
  show(false);
  expect(screen.UNSAFE_queryByType(Camera)).toBeNull();
});

test('a failed capture keeps the sheet open, and the next one hands over the photo', async () => {
  show(true);
  capturePhoto.mockRejectedValueOnce(new Error('busy'));
  shoot();
  await screen.findByText(FAILED);
  expect(onClose).not.toHaveBeenCalled();

  const resizeAsync = async () => ({saveToFileAsync: jest.fn()});
  capturePhoto.mockResolvedValueOnce({
    toImageAsync: async () => ({width: 3000, height: 4000, resizeAsync}),
    dispose: jest.fn(),
  });
  shoot();
  await waitFor(() => expect(onClose).toHaveBeenCalled());
  expect(onPhoto.mock.calls).toEqual([
    [expect.stringMatching(/^file:\/\/\/documents\/photos\/.+\.jpg$/)],
  ]);
  expect(screen.queryByText(FAILED)).toBeNull();
});

test('a camera that cannot start says so', () => {
  show(true);
  fireEvent(screen.UNSAFE_getByType(Camera), 'error', new Error('in use'));
  expect(screen.getByText(FAILED)).toBeTruthy();
});
