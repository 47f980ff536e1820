import fs from 'node:fs/promises';
import path from 'node:path';
import {holdingFiles, unlessFilesAreHeld} from '../media/fileHold';
import type {Config} from '../platform/config';
import type {Context} from '../platform/context';

type Place = Pick<Config, 'dataDir'>;

const PREFIX = 'staging-';

/** Only for a caller who knows, through the hold on files, that none is in use. */
export async function removeStaging({dataDir}: Place): Promise<void> {
  for (const name of await fs.readdir(dataDir)) {
    if (name.startsWith(PREFIX))
      await fs.rm(path.join(dataDir, name), {recursive: true, force: true});
  }
}

/** Inside the data folder, which only its owner can read. */
export function withStaging(
  place: Place,
  work: (staging: string) => Promise<void>,
): Promise<void> {
  return holdingFiles(place, async () => {
    await removeStaging(place);
    const staging = await fs.mkdtemp(path.join(place.dataDir, PREFIX));
    await work(staging).finally(() => removeStaging(place));
  });
}

/** A killed command leaves a copy of everyone's data, which no erasure reaches. */
export function sweepStaging({config}: Context): Promise<false | void> {
  return unlessFilesAreHeld(config, () => removeStaging(config));
}
