import {readFileSync} from 'node:fs';
import {build} from 'esbuild';

const {dependencies} = JSON.parse(readFileSync('package.json', 'utf8'));

/** Server programs as plain JavaScript that loads its libraries from node_modules. */
export function bundle(options) {
  return build({
    bundle: true,
    splitting: true,
    format: 'esm',
    platform: 'node',
    target: 'node20',
    external: Object.keys(dependencies),
    ...options,
  });
}
