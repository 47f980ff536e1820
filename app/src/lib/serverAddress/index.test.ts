import settings from '../../../app.json';
import {serverAddress} from '.';

jest.mock('../../../app.json', () => ({serverUrl: ''}));

function addressFor(serverUrl: string, build: 'debug' | 'release') {
  settings.serverUrl = serverUrl;
  jest.replaceProperty(globalThis, '__DEV__', build === 'debug');
  return serverAddress();
}

afterEach(() => jest.restoreAllMocks());

it('falls back to the local demo in a debug build', () => {
  expect(addressFor('', 'debug')).toBe('http://localhost:3000');
});

it('takes only https in a release build', () => {
  expect(addressFor('https://clinic.test/ ', 'release')).toBe(
    'https://clinic.test',
  );
  expect(() => addressFor('http://clinic.test', 'release')).toThrow('https://');
  expect(() => addressFor('', 'release')).toThrow('serverUrl');
});
