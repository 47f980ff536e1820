import {rmSync} from 'node:fs';
import {writeBlankCluster} from './blankCluster.js';
import {bundle} from './bundle.js';

const outdir = 'dist/server';

rmSync(outdir, {recursive: true, force: true});
await bundle({
  entryPoints: {
    cli: 'server/src/cli.ts',
    calendarWorker: 'server/src/calendars/worker.ts',
  },
  outdir,
});
await writeBlankCluster(`${outdir}/blank-cluster.tar.gz`);
