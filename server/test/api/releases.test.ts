import fs from 'node:fs';
import path from 'node:path';
import {extract} from 'tar';
import {expect, onTestFinished, test} from 'vitest';
import {dependencies} from '../../../package.json';
import {restore} from '../../src/operations/restore';
import {readConfig} from '../../src/platform/config';
import {Person} from '../support/people';
import {databaseEnv} from '../support/useWorld';
import {newDataDir} from '../support/folders';
import {World} from '../support/world';

const FOLDER = path.join(import.meta.dirname, '../releases');
const RELEASES = fs
  .readdirSync(FOLDER)
  .flatMap(name => name.match(/^(.+)\.tar\.gz$/)?.[1] ?? []);

/** A later release may allow more than an earlier one did, but never less. */
const withMoreActions = reply =>
  JSON.parse(JSON.stringify(reply), (key, value) =>
    key === 'actions' ? expect.arrayContaining(value) : value,
  );

test.for(RELEASES)('the data that %s wrote opens whole', async release => {
  const backup = path.join(FOLDER, `${release}.tar.gz`);
  const record = JSON.parse(
    fs.readFileSync(path.join(FOLDER, `${release}.json`), 'utf8'),
  );
  expect(
    dependencies['@electric-sql/pglite'],
    "another PGlite cannot read that release's DATA_DIR",
  ).toBe(record.pglite);

  const database = await databaseEnv();
  const env = {...database, DATA_DIR: await newDataDir(database)};
  await restore(readConfig('demo', env, 'dist'), backup);
  const world = await World.start({env});
  onTestFinished(() => world.stop());
  world.clock.set(record.now);

  const unpacked = path.join(env.DATA_DIR, 'unpacked');
  fs.mkdirSync(unpacked);
  await extract({file: backup, cwd: unpacked});
  for (const file of fs.readdirSync(path.join(unpacked, 'tables'))) {
    const lines = fs
      .readFileSync(path.join(unpacked, 'tables', file), 'utf8')
      .split('\n')
      .filter(Boolean);
    const stored = await world.query(
      `select to_jsonb(item) as item from ${path.parse(file).name} item`,
    );
    for (const line of lines) {
      const {
        openings_due_at: _rebuilt,
        city_key: _derived,
        ...row
      } = JSON.parse(line);
      expect(stored, file).toContainEqual({item: expect.objectContaining(row)});
    }
  }

  async function signedIn(email: string) {
    const person = Object.assign(new Person(world.url), {email});
    person.session = await person.signIn();
    return person;
  }
  for (const {email, name, parts, reply} of record.reads) {
    expect(await (await signedIn(email)).ok(name, parts), name).toMatchObject(
      withMoreActions(reply),
    );
  }
  for (const {email, id} of record.files) {
    const content = await (
      await signedIn(email)
    ).ok('downloadMedia', {params: {id}});
    expect(
      content.equals(fs.readFileSync(path.join(unpacked, 'media', id))),
    ).toBe(true);
  }
});
