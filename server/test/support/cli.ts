import {execFile} from 'node:child_process';
import {inject} from 'vitest';

/** Runs `physio-booking` to its end. */
export function runCli(env: object, ...args: string[]) {
  return new Promise<{failed: boolean; output: string}>(resolve =>
    execFile(
      process.execPath,
      [inject('cli'), ...args],
      {env: {...process.env, ...env}},
      (error, stdout, stderr) =>
        resolve({failed: error !== null, output: stdout + stderr}),
    ),
  );
}
