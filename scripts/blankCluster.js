import {existsSync} from 'node:fs';
import fs from 'node:fs/promises';
import {PGlite} from '@electric-sql/pglite';
import {create} from 'tar';

/** Inside PGlite's package, so that it goes when the version changes. */
const KEPT = 'node_modules/@electric-sql/pglite/.blank-cluster.tar.gz';

async function pack() {
  const draft = await fs.mkdtemp(`${KEPT}-`);
  await (await PGlite.create(draft)).close();
  await create(
    {cwd: draft, file: `${draft}.tar.gz`, gzip: true, portable: true},
    await fs.readdir(draft),
  );
  await fs.rename(`${draft}.tar.gz`, KEPT);
  await fs.rm(draft, {recursive: true});
}

/** The empty embedded database that a server unpacks at its first start. */
export async function writeBlankCluster(file) {
  if (!existsSync(KEPT)) await pack();
  await fs.copyFile(KEPT, file);
}
