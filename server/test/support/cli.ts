import {execFile} from 'node:child_process';
import path from 'node:path';

export const CLI_ARGUMENTS = [
  '--import',
  'tsx',
  path.join(import.meta.dirname, '../../src/cli.ts'),
];

/** Runs `physio-booking` to its end. */
export function runCli(env: object, ...args: string[]) {
  return new Promise<{failed: boolean; output: string}>(resolve =>
    execFile(
      process.execPath,
      [...CLI_ARGUMENTS, ...args],
      {env: {...process.env, ...env}},
      (error, stdout, stderr) =>
        resolve({failed: error !== null, output: stdout + stderr}),
    ),
  );
}
