import {readFileSync, rmSync} from 'node:fs';
import {build} from 'esbuild';

const {dependencies} = JSON.parse(readFileSync('package.json', 'utf8'));
const outdir = 'dist/server';

rmSync(outdir, {recursive: true, force: true});
await build({
  entryPoints: ['server/src/cli.ts'],
  outdir,
  bundle: true,
  splitting: true,
  format: 'esm',
  platform: 'node',
  target: 'node20',
  external: Object.keys(dependencies),
});
