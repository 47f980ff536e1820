import {
  CachesDirectoryPath,
  TemporaryDirectoryPath,
  readdir,
  unlink,
} from '@dr.pogodin/react-native-fs';
import {Platform} from 'react-native';
import {CALENDAR_FILE} from '../calendarFile/types';

/** On Android, react-native-image-picker makes a second copy, and tells nobody its name. */
const PICKER_COPY = 'rn_image_picker_lib_temp_';
/** On Android, react-native-blob-util copies a whole upload, which a killed app leaves behind. */
const UPLOAD_COPY = 'rnfb-form-tmp';
/** The folder of react-native-create-thumbnail. */
const THUMBNAILS = 'thumbnails';

/** It never rejects, and what it cannot delete now is tried again at the next launch. */
async function discard(folder: string, prefixes: string[]): Promise<void> {
  const names = await readdir(folder).catch(() => []);
  await Promise.allSettled(
    names
      .filter(name => prefixes.some(prefix => name.startsWith(prefix)))
      .map(name => unlink(`${folder}/${name}`)),
  );
}

/** Call it once the chosen file has been moved or converted. */
export function discardPickerCopies(): Promise<void> {
  return discard(CachesDirectoryPath, [PICKER_COPY]);
}

/** The health data that libraries leave in caches. Call it while no file is being chosen or sent. */
export async function discardLeftovers(): Promise<void> {
  await discard(CachesDirectoryPath, [
    PICKER_COPY,
    UPLOAD_COPY,
    THUMBNAILS,
    CALENDAR_FILE.name,
  ]);
  // On iOS the picker's copies lie here, under any name.
  if (Platform.OS === 'ios') await discard(TemporaryDirectoryPath, ['']);
}
