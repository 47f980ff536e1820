import fs from 'node:fs/promises';
import path from 'node:path';
import {brotliCompressSync} from 'node:zlib';
import {expect, onTestFinished} from 'vitest';
import {databaseEnv, test} from '../support/useWorld';
import {temporaryDir} from '../support/folders';
import {World} from '../support/world';

test('hashed files come compressed and are kept, pages are checked, and replies are never stored', async () => {
  const built = await temporaryDir();
  const script = 'console.log("app");';
  await fs.mkdir(path.join(built, 'assets'));
  for (const [name, content] of Object.entries({
    'index.html': '<p>App</p>',
    'assets/app-1a2b.js': script,
    'assets/app-1a2b.js.br': brotliCompressSync(script),
  }))
    await fs.writeFile(path.join(built, name), content);
  const world = await World.start({
    env: {...(await databaseEnv()), APP_DIR: built, BACK_OFFICE_DIR: built},
  });
  onTestFinished(async () => {
    await world.stop();
    await fs.rm(built, {recursive: true});
  });
  async function get(address: string, accepted = 'gzip, br') {
    const response = await fetch(world.url + address, {
      headers: {'accept-encoding': accepted},
    });
    return {
      text: await response.text(),
      encoding: response.headers.get('content-encoding'),
      cache: response.headers.get('cache-control'),
    };
  }

  for (const prefix of ['/app', '/backoffice']) {
    const asset = `${prefix}/assets/app-1a2b.js`;
    const kept = {text: script, cache: 'public, max-age=31536000, immutable'};
    expect(await get(asset)).toEqual({...kept, encoding: 'br'});
    expect(await get(asset, 'identity')).toEqual({...kept, encoding: null});
    expect(await get(prefix)).toEqual({
      text: '<p>App</p>',
      encoding: null,
      cache: 'no-cache',
    });
    expect((await get(`${prefix}/assets/gone.js`)).cache).toBe('no-store');
  }
  expect((await get('/features')).cache).toBe('no-store');
});
