// These wait out real time limits, so they run side by side.
import {randomUUID} from 'node:crypto';
import {once} from 'node:events';
import fs from 'node:fs/promises';
import net from 'node:net';
import path from 'node:path';
import pg from 'pg';
import {test} from 'vitest';
import {temporaryDir} from '../support/folders';
import {startFreezer} from '../support/freezer';
import {queryAt} from '../support/postgres';
import {startServe} from '../support/serve';
import {at, databaseEnv, refusal} from '../support/useWorld';
import {uploadPadded} from '../support/workouts';
import {World} from '../support/world';

const UNAVAILABLE = refusal(503, 'unavailable');

async function pairOn(DATABASE_URL: string, {onTestFinished}) {
  const world = await World.start({env: {DATABASE_URL, LOG_LEVEL: 'silent'}});
  // This never ends if a lost connection has kept its place in the pool.
  onTestFinished(() => world.stop());
  return [await world.people.specialist(), await world.people.patient()];
}

test.concurrent('a database that goes silent gives 503, and a booking sent again is made once', async context => {
  const {expect, onTestFinished} = context;
  const freezer = await startFreezer((await databaseEnv()).DATABASE_URL);
  onTestFinished(freezer.close);
  const [maya, ana] = await pairOn(freezer.url, context);
  const again = {clientId: randomUUID()};

  freezer.freeze();
  // More than the pool holds, so that some wait for a connection.
  const replies = await Promise.all([
    ana.tryToBook(maya, at('11 10:00'), again),
    ana.call('health'),
    ...Array.from({length: 12}, () => ana.call('getMe')),
  ]);
  for (const reply of replies) expect(reply).toMatchObject(UNAVAILABLE);

  freezer.thaw();
  await expect.poll(async () => (await ana.call('health')).status).toBe(200);
  const hold = await ana.book(maya, at('11 10:00'), again);
  expect((await ana.book(maya, at('11 10:00'), again)).id).toBe(hold.id);
});

test.concurrent('a lock that is never released gives 503, as does a read-only database', async context => {
  const {expect, onTestFinished} = context;
  const {DATABASE_URL} = await databaseEnv();
  const [maya, ana] = await pairOn(DATABASE_URL, context);
  const holder = new pg.Client(DATABASE_URL);
  await holder.connect();
  onTestFinished(() => holder.end());

  await holder.query('begin; lock table users in exclusive mode');
  expect(await ana.tryToBook(maya, at('11 10:00'))).toMatchObject(UNAVAILABLE);
  // A query that was left waiting would keep one of PostgreSQL's connections.
  const {rows: waiting} = await holder.query(`
      select from pg_locks where not granted and relation = 'users'::regclass
        and database = (select oid from pg_database where datname = current_database())`);
  expect(waiting).toEqual([]);
  await holder.query('rollback');

  await queryAt(
    DATABASE_URL,
    `alter database ${holder.database} set default_transaction_read_only = on`,
  );
  await holder.query(`
      select pg_terminate_backend(pid, 10000) from pg_stat_activity
      where datname = current_database() and pid <> pg_backend_pid()`);
  await expect.poll(async () => (await ana.call('getMe')).status).toBe(200);
  expect(await ana.tryToBook(maya, at('11 10:00'))).toMatchObject(UNAVAILABLE);
  expect(await ana.call('health')).toMatchObject(UNAVAILABLE);
});

test.concurrent('clients that go silent do not keep the server from a clean stop', async context => {
  const {expect, onTestFinished} = context;
  const DATA_DIR = await temporaryDir();
  onTestFinished(() => fs.rm(DATA_DIR, {recursive: true}));
  const env = {...(await databaseEnv()), DATA_DIR};
  const server = await startServe(env, context);
  const {accessToken} = (await server.people.patient()).session;
  function sendAndStall(text: string) {
    const socket = net.connect(Number(new URL(server.url).port), '127.0.0.1');
    onTestFinished(() => void socket.destroy());
    socket.on('error', () => {}).write(text.replaceAll('\n', '\r\n'));
    return socket;
  }
  const uploadHead = `POST /media HTTP/1.1\nhost: a\nauthorization: Bearer ${accessToken}\ncontent-type: multipart/form-data; boundary=b\ncontent-length: 999\n\n`;

  sendAndStall('GET /health HTTP/1.1\nhost: a\n');
  sendAndStall(uploadHead);
  // This one has left before its upload is first read.
  sendAndStall(uploadHead).end();
  await once(
    sendAndStall(
      'GET /socket.io/?EIO=4&transport=websocket HTTP/1.1\nhost: a\nconnection: upgrade\nupgrade: websocket\nsec-websocket-version: 13\nsec-websocket-key: AAAAAAAAAAAAAAAAAAAAAA==\n\n',
    ),
    'data',
  );
  const upload = uploadPadded(server.url, accessToken, 1, 5_000_000);
  const outcome = upload.reply.catch(error => error.code);
  const incoming = () =>
    fs.readdir(path.join(DATA_DIR, 'incoming')).catch(() => []);
  await expect.poll(incoming).toHaveLength(1);

  // A server that has to give up on its work exits with 1.
  expect(await server.stop()).toBe(0);
  expect(await outcome).toBe('ECONNRESET');
  expect(await incoming()).toEqual([]);
});
