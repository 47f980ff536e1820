import {randomUUID} from 'node:crypto';
import fs from 'node:fs/promises';
import path from 'node:path';
import {expect, onTestFinished, test} from 'vitest';
import {storedTables} from '../../src/operations/archive';
import {runCli} from '../support/cli';
import {Cluster} from '../support/cluster';
import {uploadPicture} from '../support/files';
import {expectSoundBooks, SEED} from '../support/invariants';
import {Traffic} from '../support/traffic';
import {at, databaseEnv} from '../support/useWorld';
import {temporaryDir} from '../support/folders';
import {World} from '../support/world';

async function scratch() {
  const dir = await temporaryDir();
  onTestFinished(() => fs.rm(dir, {recursive: true, force: true}));
  return (name: string) => path.join(dir, name);
}

async function succeed(env, ...args) {
  expect(await runCli(env, ...args)).toMatchObject({failed: false});
}

async function startOn(env) {
  const world = await World.start({env});
  onTestFinished(() => world.stop());
  return world;
}

/** Every stored row, but for when Search's index is next due. */
async function contents(source, tables) {
  const rows = {};
  for (const {name} of tables) {
    const all = await source.query(
      `select to_jsonb(item) - 'openings_due_at' as item from ${name} item`,
    );
    rows[name] = all.map(row => JSON.stringify(row.item)).sort();
  }
  return rows;
}

test('a running embedded server moves to PostgreSQL and back with nothing lost', async () => {
  const file = await scratch();
  const cluster = await Cluster.start({});
  const [maya, ana] = [
    await cluster.people.specialist(),
    await cluster.people.patient(),
  ];
  const visit = await ana.bookAndPay(maya, at('11 10:00'));
  const photo = await uploadPicture(ana);
  await ana.ok('attachPhoto', {
    params: {id: visit.id},
    body: {mediaId: photo.id},
  });
  await maya.change(visit, {
    clientId: randomUUID(),
    notes: 'Ünïcode 🦵 "quoted"\n\\n \u2028 line',
  });
  await maya.ok('addExtraHours', {
    body: {date: '2027-01-12', startTime: '22:00', endTime: '24:00'},
  });
  const picture = await maya.ok('downloadMedia', {params: {id: photo.id}});
  // The server runs on until the comparison, so its mail must be gone by now.
  await expect.poll(() => cluster.query('table mail_outbox')).toEqual([]);
  await succeed(cluster.env, 'backup', file('one.tgz'));
  expect((await fs.stat(file('one.tgz'))).mode & 0o777).toBe(0o600);
  expect(
    (await fs.stat(path.join(cluster.env.DATA_DIR, 'control'))).mode & 0o777,
  ).toBe(0o700);
  expect(
    (await runCli(cluster.env, 'backup', file('one.tgz'))).output,
  ).toContain('already exists');

  const postgres = {...(await databaseEnv()), DATA_DIR: file('postgres')};
  await succeed(postgres, 'restore', file('one.tgz'));
  expect(await runCli(postgres, 'restore', file('one.tgz'))).toEqual({
    failed: true,
    output: expect.stringContaining('This database is in use'),
  });
  await succeed(postgres, 'backup', file('two.tgz'));
  const embedded = {DATA_DIR: file('embedded')};
  await succeed(embedded, 'restore', file('two.tgz'));

  for (const env of [postgres, embedded]) {
    const world = await startOn(env);
    const tables = await storedTables(world.ctx.db);
    expect(await contents(world, tables)).toEqual(
      await contents(cluster, tables),
    );
    ana.url = maya.url = world.url;
    expect(await maya.ok('downloadMedia', {params: {id: photo.id}})).toEqual(
      picture,
    );
    expect(await world.query('select service_id from openings')).toEqual([
      {serviceId: maya.service.id},
    ]);
    expect(
      (await ana.change(visit, {status: 'cancelled'})).body.paymentStatus,
    ).toBe('refunded');
  }
});

test('a backup taken under load is consistent, and half of one restores nothing', async () => {
  const file = await scratch();
  const cluster = await Cluster.start(await databaseEnv(), 1);
  const traffic = await new Traffic(cluster, SEED).setUp();
  let isBackingUp = true;
  const hands = Array.from({length: 4}, async () => {
    while (isBackingUp) await traffic.step();
  });
  await succeed(cluster.env, 'backup', file('whole.tgz')).finally(
    () => (isBackingUp = false),
  );
  await Promise.all(hands);

  const target = {...(await databaseEnv()), DATA_DIR: file('data')};
  const whole = await fs.readFile(file('whole.tgz'));
  await fs.writeFile(file('half.tgz'), whole.subarray(0, whole.length / 2));
  expect((await runCli(target, 'restore', file('half.tgz'))).output).toContain(
    'is not a whole backup',
  );
  await succeed(target, 'restore', file('whole.tgz'));

  const world = await startOn(target);
  const now = cluster.now + 3_600_000;
  world.clock.set(now);
  await world.runDueWork();
  expect(
    (await world.query('select count(*) from appointments'))[0].count,
  ).toBeGreaterThan(0);
  await expectSoundBooks({now, query: text => world.query(text)});
});
