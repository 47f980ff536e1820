import {Platform} from 'react-native';
import BlobUtil from 'react-native-blob-util';
import {CALENDAR_FILE, type OpenCalendarFile} from './types';

export const openCalendarFile: OpenCalendarFile = async content => {
  const path = `${BlobUtil.fs.dirs.CacheDir}/${CALENDAR_FILE.name}`;
  await BlobUtil.fs.writeFile(path, content, 'utf8');
  if (Platform.OS === 'ios') await BlobUtil.ios.openDocument(path);
  else await BlobUtil.android.actionViewIntent(path, CALENDAR_FILE.type);
};
