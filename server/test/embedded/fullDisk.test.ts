import fs from 'node:fs';
import path from 'node:path';
import {expect, onTestFinished, test as plainTest, vi} from 'vitest';
import {formWith, picture} from '../support/files';
import {limitFileSize, runCliWithRoom} from '../support/fileSizeLimit';
import {newDataDir} from '../support/folders';
import {startServe} from '../support/serve';
import {refusal, test} from '../support/useWorld';

const UNAVAILABLE = refusal(503, 'unavailable');

plainTest.runIf(process.platform === 'linux')(
  'a write-ahead log that cannot be written gives 503 until it can, and loses nothing',
  async context => {
    const DATA_DIR = await newDataDir({});
    onTestFinished(() => fs.rmSync(DATA_DIR, {recursive: true}));
    const server = await startServe({DATA_DIR}, context);
    const maya = await server.people.specialist({subscribed: false});
    await server.people.judge(maya, {subscription: 'active'});
    const ana = await server.people.patient();
    const [first, second, third] = (await ana.slots(maya)).slice(8);
    const earlier = await ana.book(maya, first);

    limitFileSize(server.pid, 0);
    const body = formWith(await picture().jpeg().toBuffer());
    expect(await ana.call('uploadMedia', {body})).toMatchObject(UNAVAILABLE);
    expect(await ana.tryToBook(maya, second)).toMatchObject(UNAVAILABLE);
    expect(await ana.call('health')).toMatchObject(UNAVAILABLE);
    await expect
      .poll(server.log)
      .toContain(
        `The disk that holds ${path.join(DATA_DIR, 'database')} is full`,
      );

    limitFileSize(server.pid, 'unlimited');
    await expect.poll(async () => (await ana.call('health')).status).toBe(200);
    expect(await ana.appointment(earlier)).toEqual(earlier);
    await ana.book(maya, second);

    limitFileSize(server.pid, 0);
    expect(await ana.tryToBook(maya, third)).toMatchObject(UNAVAILABLE);
    expect(await server.stop()).toBe(0);
    expect(await runCliWithRoom(0, {DATA_DIR, PORT: '0'}, 'serve')).toEqual({
      failed: true,
      output: expect.stringMatching(/^The disk that holds \S+ is full.*\n$/),
    });
  },
);

test('health fails from the first write that finds the disk full until one would fit', async ({
  world,
  people,
}) => {
  const ana = await people.patient();
  const {writeSync} = fs;
  // A full disk still takes writes over what a file holds already.
  const write = vi.spyOn(fs, 'writeSync').mockImplementation((...args) => {
    const [fd, , , length, position] = args as unknown as number[];
    if (position + length > fs.fstatSync(fd).size)
      throw Object.assign(new Error('no space'), {code: 'ENOSPC'});
    return writeSync(...args);
  });
  onTestFinished(() => write.mockRestore());

  await expect(world.query('create table grown as select 1')).rejects.toThrow(
    `The disk that holds ${world.ctx.config.dataDir}`,
  );
  expect(await ana.call('health')).toMatchObject(UNAVAILABLE);
  write.mockRestore();
  await expect.poll(async () => (await ana.call('health')).status).toBe(200);
});
