import {rmSync} from 'node:fs';
import {bundle} from './bundle.js';

const outdir = 'dist/server';

rmSync(outdir, {recursive: true, force: true});
await bundle({entryPoints: ['server/src/cli.ts'], outdir});
