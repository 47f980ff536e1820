import {spawn} from 'node:child_process';
import {once} from 'node:events';
import fs from 'node:fs/promises';
import {text} from 'node:stream/consumers';
import {expect, inject, onTestFinished, test} from 'vitest';
import {runCli} from '../support/cli';
import {PASSWORD, Patient} from '../support/people';
import {freePort} from '../support/postgres';
import {listenAs} from '../support/sockets';
import {databaseEnv} from '../support/useWorld';
import {temporaryDir} from '../support/folders';

test('serve sets security headers, logs nothing private, and stops cleanly with a socket open', async () => {
  const env = {
    ...(await databaseEnv()),
    DATA_DIR: await temporaryDir(),
    PORT: '0',
    LOG_LEVEL: 'info',
  };
  const server = spawn(process.execPath, [inject('cli'), 'serve'], {
    env: {...process.env, ...env},
  });
  onTestFinished(async () => {
    server.kill('SIGKILL');
    await fs.rm(env.DATA_DIR, {recursive: true});
  });
  const log = text(server.stderr);
  const [url] = /http:\S+/.exec(String(await once(server.stdout, 'data')));

  const ana = await new Patient(url).register('patient', 'Ana Silva');
  const {headers} = await ana.call('searchSpecialists', {
    query: {city: 'Hometown'},
  });
  expect(headers.get('content-security-policy')).toContain(
    "default-src 'self'",
  );
  expect(headers.get('x-content-type-options')).toBe('nosniff');
  expect(headers.get('cache-control')).toBe('no-store');
  await listenAs(ana);

  server.kill('SIGTERM');
  expect(await once(server, 'exit')).toEqual([0, null]);
  expect(await log).toContain('"url":"/specialists"');
  for (const secret of [
    ana.session.accessToken,
    ana.email,
    PASSWORD,
    'Hometown',
  ]) {
    expect(await log).not.toContain(secret);
  }

  const DATABASE_URL = `postgres://nobody@127.0.0.1:${await freePort()}/none`;
  expect(await runCli({...env, DATABASE_URL}, 'serve')).toEqual({
    failed: true,
    output: expect.stringMatching(/^Check DATABASE_URL/),
  });
});
