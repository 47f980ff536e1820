import {rmSync} from 'node:fs';
import {writeBlankCluster} from './blankCluster.js';
import {bundle} from './bundle.js';

const outdir = 'dist/server';

rmSync(outdir, {recursive: true, force: true});
await bundle({
  entryPoints: {
    cli: 'server/src/cli.ts',
    calendarReader: 'server/src/calendars/readerThread.ts',
    calendarParser: 'server/src/calendars/parserThread.ts',
  },
  outdir,
});
await writeBlankCluster(`${outdir}/blank-cluster.tar.gz`);
