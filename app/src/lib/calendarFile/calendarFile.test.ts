import {Platform} from 'react-native';
import BlobUtil from 'react-native-blob-util';
import {openCalendarFile} from '.';

jest.mock('react-native-blob-util', () => ({
  fs: {dirs: {CacheDir: '/cache'}, writeFile: jest.fn()},
  ios: {openDocument: jest.fn()},
  android: {actionViewIntent: jest.fn()},
}));

afterEach(() => jest.restoreAllMocks());

test('iOS previews the file, which offers to add the event', async () => {
  await openCalendarFile('BEGIN:VCALENDAR');
  expect(BlobUtil.fs.writeFile).toHaveBeenCalledWith(
    '/cache/visit.ics',
    'BEGIN:VCALENDAR',
    'utf8',
  );
  expect(BlobUtil.ios.openDocument).toHaveBeenCalledWith('/cache/visit.ics');
});

test('Android asks for a calendar app, and reports when there is none', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  BlobUtil.android.actionViewIntent.mockRejectedValue(new Error('ENOAPP'));
  await expect(openCalendarFile('BEGIN:VCALENDAR')).rejects.toThrow('ENOAPP');
  expect(BlobUtil.android.actionViewIntent).toHaveBeenCalledWith(
    '/cache/visit.ics',
    'text/calendar',
  );
});
