import native from '@sayem314/react-native-keep-awake/NativeKCKeepAwake';
import {renderHook} from '@testing-library/react-native';
import {useKeepAwake} from '.';

jest.mock('@sayem314/react-native-keep-awake/NativeKCKeepAwake', () => ({
  activate: jest.fn(),
  deactivate: jest.fn(),
}));

it('keeps the screen on only while it is in use', () => {
  const {unmount} = renderHook(useKeepAwake);
  expect(native.activate).toHaveBeenCalledTimes(1);
  expect(native.deactivate).not.toHaveBeenCalled();
  unmount();
  expect(native.deactivate).toHaveBeenCalledTimes(1);
});
