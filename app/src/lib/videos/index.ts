import {
  DocumentDirectoryPath,
  exists,
  mkdir,
  moveFile,
  readdir,
  stat,
  unlink,
} from '@dr.pogodin/react-native-fs';
import BlobUtil from 'react-native-blob-util';
import {v4 as uuid} from 'uuid';
import {watchTransfer} from '../transfers';
import {assertWholeVideo, OK, type VideoStore} from './types';

// Among the documents, because the system empties caches when it likes.
const FOLDER = `${DocumentDirectoryPath}/videos`;
const PARTIAL = '.part';
// iOS tells a file's format by its extension.
const WHOLE = '.mp4';

const pathOf = (name: string): string => `${FOLDER}/${name}${WHOLE}`;

async function files(): Promise<string[]> {
  return (await exists(FOLDER)) ? readdir(FOLDER) : [];
}

function nameOf(file: string): string | undefined {
  return file.endsWith(WHOLE) ? file.slice(0, -WHOLE.length) : undefined;
}

async function remove(path: string): Promise<void> {
  if (await exists(path)) await unlink(path);
}

export const videoStore: VideoStore = {
  listSavedVideos: async () =>
    (await files()).flatMap(file => nameOf(file) ?? []),

  async saveVideo(name, {url, headers}, onProgress) {
    await mkdir(FOLDER, {NSURLIsExcludedFromBackupKey: true});
    const aside = `${FOLDER}/${uuid()}${PARTIAL}`;
    try {
      const reply = await watchTransfer(
        report =>
          BlobUtil.config({path: aside})
            .fetch('GET', url, headers)
            .progress({interval: 200}, report),
        onProgress,
      );
      const info = reply.info();
      if (info.status !== OK)
        return {status: info.status, body: String(await reply.text())};
      const received = Object.entries<string>(info.headers);
      assertWholeVideo(
        wanted => received.find(([key]) => key.toLowerCase() === wanted)?.[1],
        (await stat(aside)).size,
      );
      await remove(pathOf(name));
      await moveFile(aside, pathOf(name));
      return {status: OK, body: null};
    } finally {
      await remove(aside);
    }
  },

  openSavedVideo: async name => ({source: {uri: `file://${pathOf(name)}`}}),

  // The phone's player sends the headers itself, and streams.
  openProtectedVideo: async ({url, headers}) => ({
    status: OK,
    body: {source: {uri: url, headers}},
  }),

  discardVideo: name => remove(pathOf(name)),

  async keepOnlyVideos(keep) {
    for (const file of await files()) {
      const name = nameOf(file);
      if (name === undefined || !keep(name)) await remove(`${FOLDER}/${file}`);
    }
  },
};
