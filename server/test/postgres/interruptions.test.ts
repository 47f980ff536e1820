import {spawn} from 'node:child_process';
import {randomBytes} from 'node:crypto';
import {once} from 'node:events';
import fs from 'node:fs/promises';
import path from 'node:path';
import pg from 'pg';
import {list} from 'tar';
import {expect, inject, onTestFinished} from 'vitest';
import {buildApp} from '../../src/app';
import {jobsFor} from '../../src/jobs';
import {mediaPath} from '../../src/media/files';
import {backUp} from '../../src/operations/backup';
import {explainFailure} from '../../src/operations/failures';
import {restore} from '../../src/operations/restore';
import {sweepStaging} from '../../src/operations/staging';
import {readConfig} from '../../src/platform/config';
import {drain} from '../../src/platform/dueWork';
import {listen} from '../../src/server';
import {runCli} from '../support/cli';
import {uploadPicture} from '../support/files';
import {runCliWithRoom} from '../support/fileSizeLimit';
import {temporaryDir} from '../support/folders';
import {Patient} from '../support/people';
import {queryAt} from '../support/postgres';
import {at, databaseEnv, test as base} from '../support/useWorld';

const test = base.extend<{folder: string}>({
  // oxlint-disable-next-line no-empty-pattern
  async folder({}, provide) {
    const folder = await temporaryDir();
    await provide(folder);
    await fs.rm(folder, {recursive: true});
  },
});

const envOf = ({ctx: {config}}) => ({
  DATA_DIR: config.dataDir,
  DATABASE_URL: config.databaseUrl,
});

function uploadsIn(file: string) {
  const ids = [];
  list({
    file,
    sync: true,
    strict: true,
    onReadEntry: ({path}) => ids.push(...(path.match(/(?<=^media\/).+/) ?? [])),
  });
  return ids;
}

/** Stops whatever needs the table, at that point, until it is released. */
async function lockTable(url: string, table: string) {
  const holder = new pg.Client(url);
  await holder.connect();
  onTestFinished(() => holder.end());
  await holder.query(`begin; lock table ${table}`);
  const waiters = () =>
    queryAt(
      url,
      `select from pg_stat_activity
      where datname = current_database() and wait_event_type = 'Lock'`,
    );
  return {
    reached: () => expect.poll(waiters).not.toEqual([]),
    release: () => holder.query('rollback'),
  };
}

function startCli(env: object, ...args: string[]) {
  const child = spawn(process.execPath, [inject('cli'), ...args], {
    env: {...process.env, ...env},
  });
  const exited = once(child, 'exit');
  const kill = async () => {
    child.kill('SIGKILL');
    await exited;
  };
  onTestFinished(kill);
  return {kill};
}

test('a backup names a missing upload and holds the rest, but refuses a wrong DATA_DIR', async ({
  world,
  people,
  folder,
}) => {
  const ana = await people.patient();
  const [kept, lost] = [await uploadPicture(ana), await uploadPicture(ana)];
  const lostFile = mediaPath(world.ctx.config, lost.id);
  await fs.rm(lostFile);
  const file = path.join(folder, 'monday.tgz');
  const config = {...world.ctx.config, dataDir: path.join(folder, 'none')};
  await expect(backUp({...world.ctx, config}, file)).rejects.toThrow(
    'Set DATA_DIR as the server has it',
  );
  expect(await fs.readdir(folder)).toEqual([]);

  expect(await runCli(envOf(world), 'backup', file)).toEqual({
    failed: false,
    output: `Backed up to ${file}\nAn upload is missing, and was left out: ${lostFile}\n`,
  });
  expect(uploadsIn(file)).toEqual([kept.id]);
});

test('a backup that runs out of room leaves nothing, and the next removes what a kill left', async ({
  world,
  people,
  folder,
}) => {
  const {id} = await uploadPicture(await people.patient());
  // Random bytes do not pack, so the rows fit and the archive does not.
  await fs.writeFile(mediaPath(world.ctx.config, id), randomBytes(1_000_000));
  const file = path.join(folder, 'monday.tgz');
  expect(await runCliWithRoom(500, envOf(world), 'backup', file)).toEqual({
    failed: true,
    output: `The disk that holds ${folder} is full. Free some space\n`,
  });
  expect(await fs.readdir(folder)).toEqual([]);

  for (const name of ['sunday.tgz.physio-booking.partial', 'other.partial'])
    await fs.writeFile(path.join(folder, name), '');
  await backUp(world.ctx, file);
  expect(await fs.readdir(folder)).toEqual(['monday.tgz', 'other.partial']);
});

test('a backup under way has nothing in DATA_DIR, and keeps its uploads from deletion', async ({
  world,
  people,
  folder,
}) => {
  const {config} = world.ctx;
  const {id} = await uploadPicture(await people.patient());
  await world.runDueWork();
  const before = await fs.readdir(config.dataDir);
  const lock = await lockTable(config.databaseUrl, 'test_gateway_records');
  const file = path.join(folder, 'monday.tgz');
  const backup = backUp(world.ctx, file);
  await lock.reached();
  expect(await fs.readdir(config.dataDir)).toEqual(before);
  expect(await fs.readdir(folder)).toEqual([]);

  world.clock.set(at('20 09:00'));
  await world.runDueWork();
  await lock.release();
  expect(await backup).toEqual({missingFiles: []});
  expect(uploadsIn(file)).toEqual([id]);
  await world.runDueWork();
  await expect(fs.stat(mediaPath(config, id))).rejects.toThrow('ENOENT');
});

/** A backup with one specialist, and an empty database to restore it into. */
async function restoreTarget(world, folder: string) {
  // A restore and `listen` go by the real time.
  world.clock.set(Date.now());
  await world.people.specialist();
  // A new profile is due anyway, and one that has been in use is not.
  await world.runDueWork();
  const file = path.join(folder, 'monday.tgz');
  await backUp(world.ctx, file);
  const env = {...(await databaseEnv()), DATA_DIR: path.join(folder, 'data')};
  const config = readConfig('demo', {...env, PORT: '0'}, 'dist');
  return {file, env, config};
}

async function serveAndSearch(config) {
  const server = await listen(await buildApp(config));
  onTestFinished(() => server.stop());
  const ana = await new Patient(server.url).register('patient', 'Ana Silva');
  // With no filter, Search lists even those who have no free time in its index.
  const query = {timeZone: 'Europe/London', dayParts: 'morning'};
  return async () => (await ana.ok('searchSpecialists', {query})).items;
}

test('what a killed restore unpacked is swept, but not while it runs', async ({
  world,
  folder,
}) => {
  const {file, env, config} = await restoreTarget(world, folder);
  await queryAt(env.DATABASE_URL, 'create table kysely_migration (name text)');
  const lock = await lockTable(env.DATABASE_URL, 'kysely_migration');
  const command = startCli(env, 'restore', file);
  await lock.reached();
  const staging = async () =>
    (await fs.readdir(env.DATA_DIR)).filter(name => /^staging-/.test(name));
  const site = {...world.ctx, config};

  await sweepStaging(site);
  expect(await staging()).toHaveLength(1);
  await command.kill();
  for (const job of jobsFor(config)) await drain(site, job);
  expect(await staging()).toEqual([]);
});

test.for(['is run again', 'is followed by a start'])(
  'Search is whole if a restore, killed once its rows are in, %s',
  async (next, {world, folder}) => {
    const {file, env, config} = await restoreTarget(world, folder);
    // Only the analysis that follows the commit visits this table.
    await queryAt(env.DATABASE_URL, 'create schema s; create table s.t ()');
    const lock = await lockTable(env.DATABASE_URL, 's.t');
    const command = startCli(env, 'restore', file);
    await lock.reached();
    await command.kill();
    await lock.release();

    if (next === 'is run again') {
      await restore(config, file);
      await expect(restore(config, file)).rejects.toThrow('is in use');
    }
    await expect
      .poll(await serveAndSearch(config))
      .toMatchObject([{earliestSlot: expect.any(String)}]);
    await expect(restore(config, file)).rejects.toThrow('is in use');
  },
);

test('ordinary failures are told in one line, and only a fault of ours has a stack', async ({
  world,
  folder,
}) => {
  const explain = work => work.then(() => 'no failure', explainFailure);
  const notAFolder = path.join(folder, 'file');
  await fs.writeFile(notAFolder, '');
  const {config} = world.ctx;
  const badUrl = {...config, databaseUrl: 'postgres://127.0.0.1:port/x'};
  expect([
    await explain(backUp(world.ctx, path.join(notAFolder, 'monday.tgz'))),
    await explain(restore(config, path.join(folder, 'none.tgz'))),
    await explain(restore(config, folder)),
    await explain(buildApp(badUrl)),
    await explain(world.query('table absent')),
  ]).toEqual([
    expect.stringMatching(/^ENOTDIR: .*$/),
    expect.stringMatching(/^There is no file .*$/),
    expect.stringMatching(/^\S+ is not a whole backup: .*$/),
    expect.stringMatching(/^Check DATABASE_URL: .*$/),
    'The database refused: relation "absent" does not exist',
  ]);
  expect(explainFailure(new TypeError('a fault'))).toMatch(/\n +at /);
});
