// The system refuses a write past this limit as it does one on a full disk,
// and unlike a small disk of its own, the limit needs no privileges.
import {execFile, execFileSync} from 'node:child_process';
import {inject} from 'vitest';

/** For a process that runs already, which only Linux allows. */
export function limitFileSize(pid: number, bytes: number | 'unlimited') {
  execFileSync('prlimit', [`--pid=${pid}`, `--fsize=${bytes}:`]);
}

/** Runs `physio-booking` to its end, with room for `blocks` of 512 bytes in a file. */
export function runCliWithRoom(blocks: number, env: object, ...args: string[]) {
  const command = [process.execPath, inject('cli'), ...args];
  return new Promise<{failed: boolean; output: string}>(resolve =>
    execFile(
      'sh',
      ['-c', `ulimit -f ${blocks} && exec "$@"`, 'sh', ...command],
      {env: {...process.env, ...env}, timeout: 60_000},
      (error, stdout, stderr) =>
        resolve({failed: error !== null, output: stdout + stderr}),
    ),
  );
}
