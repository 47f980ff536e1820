import {expect, type Page} from '@playwright/test';
import type {World} from '../../server/test/support/world';

const storageOf = (page: Page) =>
  page.context().storageState({indexedDB: true});

/** Everything that the app keeps on the device. */
export const stored = async (page: Page) =>
  JSON.stringify(await storageOf(page));

/** The cached results of the reads whose key starts with `read`, as JSON. */
async function cached(page: Page, read: string) {
  const row = (await storageOf(page)).origins
    .flatMap(origin => origin['indexedDB'] ?? [])
    .flatMap(database => database.stores)
    .flatMap(store => store.records)
    .find(({key}) => key === 'persist:cache');
  const {queries = {}} = JSON.parse(JSON.parse(row?.value ?? '{}').api ?? '{}');
  return Object.keys(queries)
    .filter(key => key.startsWith(read))
    .map(key => JSON.stringify(queries[key].data))
    .join();
}

/**
 * Waits until a read is answered and its result is on disk, which a restart or
 * a cut connection relies on. `read` is an endpoint's name or a cache key.
 */
export async function expectCached(
  page: Page,
  read: string,
  holding: string | RegExp = /./,
) {
  await expect.poll(() => cached(page, read), read).toMatch(holding);
}

/** Waits for the one open phone's socket. Connecting reads everything again. */
export async function expectLive(world: World) {
  await expect.poll(() => world.ctx.live.sockets.sockets.size).toBe(1);
}

/** The app still loads, as it does on a phone, but no call gets through. */
export async function cutOffServer(page: Page) {
  await page.route(
    url => !url.pathname.startsWith('/app/'),
    route => route.abort(),
  );
}

/** As when the user goes to another tab or app, and comes back. */
export const showWindow = (page: Page, state: 'visible' | 'hidden') =>
  page.evaluate(value => {
    Object.defineProperty(document, 'visibilityState', {
      value,
      configurable: true,
    });
    document.dispatchEvent(new Event('visibilitychange'));
  }, state);
