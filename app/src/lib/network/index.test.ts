import NetInfo from '@react-native-community/netinfo';
import {hasNetwork, onNetworkChange} from '.';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
}));

it('pings no third party', () => {
  const [settings] = jest.mocked(NetInfo.configure).mock.calls[0];
  expect(settings.reachabilityShouldRun()).toBe(false);
});

it('reports only changes, and takes an unknown state as connected', () => {
  const listener = jest.fn();
  onNetworkChange(listener);
  const [report] = jest.mocked(NetInfo.addEventListener).mock.calls[0];
  for (const isConnected of [null, true, false, false]) report({isConnected});
  expect(hasNetwork()).toBe(false);
  report({isConnected: true});

  expect(listener.mock.calls).toEqual([[false], [true]]);
});
