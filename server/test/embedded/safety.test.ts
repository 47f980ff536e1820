import fs from 'node:fs';
import {expect, onTestFinished, vi} from 'vitest';
import {openDatabase} from '../../src/platform/database/open';
import {tidyEmbedded} from '../../src/platform/database/upkeep';
import {newDataDir} from '../support/folders';
import {at, test} from '../support/useWorld';

test('a booking reaches the disk before it is acknowledged, and a read syncs nothing', async ({
  people,
}) => {
  const [maya, ana] = [await people.specialist(), await people.patient()];
  const fsync = vi.spyOn(fs, 'fsyncSync');
  onTestFinished(() => fsync.mockRestore());
  await ana.slots(maya);
  expect(fsync).not.toHaveBeenCalled();
  await ana.book(maya, at('11 10:00'));
  expect(fsync).toHaveBeenCalled();
});

test('a second opener of the same folder is refused', async ({world}) => {
  await expect(openDatabase(world.ctx.config)).rejects.toThrow(
    'Another process is using',
  );
});

test('upkeep stops a table that is rewritten from growing', async ({world}) => {
  await world.query(
    `create table churn as select n, repeat('x', 200) as filler from generate_series(1, 5000) n`,
  );
  onTestFinished(async () => void (await world.query('drop table churn')));
  const size = async () =>
    (await world.query(`select pg_relation_size('churn') as bytes`))[0]
      .bytes as number;
  const before = await size();
  for (let round = 0; round < 8; round++) {
    await world.query('update churn set n = n + 1');
    await tidyEmbedded(world.ctx.db);
  }
  expect(await size()).toBeLessThan(before * 3);
});

test('a damaged database is named in one line, and its lock is let go', async () => {
  const dataDir = await newDataDir({});
  onTestFinished(() => fs.rmSync(dataDir, {recursive: true}));
  fs.writeFileSync(`${dataDir}/database/global/pg_control`, Buffer.alloc(8192));
  for (const _attempt of [1, 2]) {
    await expect(openDatabase({dataDir})).rejects.toThrow(
      /^The database in \S+ failed: database files are incompatible.*$/,
    );
  }
});
