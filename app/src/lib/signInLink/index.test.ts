import {Linking} from 'react-native';
import {readOpeningLink} from '../links';
import {watchSignInLinks} from './index';

test('sign-in links are read on a cold start and while running, and no other address is', async () => {
  jest
    .mocked(Linking.getInitialURL)
    .mockResolvedValue('physiobooking://sign-in#token=cold_1-a');
  const listener = jest.fn();
  watchSignInLinks(listener);
  await readOpeningLink();

  const [, open] = jest.mocked(Linking.addEventListener).mock.calls[0]!;
  open({url: 'physiobooking://other#token=no'});
  open({url: 'physiobooking://sign-in'});
  open({url: 'physiobooking://sign-in#token=warm'});
  expect(listener.mock.calls).toEqual([['cold_1-a'], ['warm']]);
});
