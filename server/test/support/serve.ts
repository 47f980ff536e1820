import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {inject, type TestContext} from 'vitest';
import {operate} from '../../src/operations/control';
import {readConfig} from '../../src/platform/config';
import {PASSWORD, People, Person} from './people';

/** `physio-booking serve` in a process of its own, killed with the test. */
export async function startServe(env, {onTestFinished}: TestContext) {
  const child = spawn(process.execPath, [inject('cli'), 'serve'], {
    env: {...process.env, PORT: '0', RATE_LIMIT: 'off', ...env},
  });
  const exited = once(child, 'close');
  onTestFinished(async () => {
    child.kill('SIGKILL');
    await exited;
  });
  let log = '';
  child.stderr.on('data', text => (log += text));
  const greeting = await Promise.race([once(child.stdout, 'data'), exited]);
  const url = /http:\S+/.exec(String(greeting))?.[0];
  if (!url) throw new Error(`The server did not start: ${log}`);

  const people = new People(url, async () => {
    const admin = new Person(url);
    await operate(readConfig('production', env, 'dist'), 'createAdmin', {
      email: admin.email,
      password: PASSWORD,
    });
    admin.session = await admin.signIn();
    return admin;
  });
  return {
    url,
    pid: child.pid,
    people,
    log: () => log,
    /** The exit code after SIGTERM. */
    async stop() {
      child.kill('SIGTERM');
      return (await exited)[0];
    },
  };
}
