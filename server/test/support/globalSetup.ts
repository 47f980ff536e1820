import fs from 'node:fs/promises';
import path from 'node:path';
import {bundle} from '../../../scripts/bundle.js';
import {startPostgres} from './postgres';

export default async function setup(project) {
  // Child processes start a second sooner from a bundle. Like dist/server,
  // it lies two folders below the root.
  const outdir = await fs.mkdtemp(path.resolve('node_modules/.programs-'));
  await bundle({
    entryPoints: {
      cli: 'server/src/cli.ts',
      childServer: 'server/test/support/childServer.ts',
    },
    outdir,
    outExtension: {'.js': '.mjs'},
  });
  project.provide('cli', path.join(outdir, 'cli.mjs'));
  project.provide('childServer', path.join(outdir, 'childServer.mjs'));

  const postgres = await startPostgres({max_connections: '200'});
  project.provide('postgresUrl', postgres.url);
  return async () => {
    await postgres.remove();
    await fs.rm(outdir, {recursive: true});
  };
}
