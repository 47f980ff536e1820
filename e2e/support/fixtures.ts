import {
  test as base,
  expect,
  type BrowserContext,
  type BrowserContextOptions,
  type Page,
} from '@playwright/test';
import type {People, Person} from '../../server/test/support/people';
import {TestClock, World} from '../../server/test/support/world';
import {storageWith} from './storage';

export {expect};
export {
  EVERY_DAY,
  hours,
  PASSWORD,
  SURVEY,
} from '../../server/test/support/people';

const PHONE: BrowserContextOptions = {
  viewport: {width: 390, height: 844},
  locale: 'en-GB',
  timezoneId: 'Europe/London',
};

interface Fixtures {
  /** The real server, emptied for each test. Its clock starts on Wed 6 Jan 2027, 09:00 UTC. */
  world: World;
  people: People;
  /** The app on a phone of its own, signed in if a person is given. `at` is a screen's path. */
  open(
    person?: Person | null,
    options?: BrowserContextOptions & {at?: string},
  ): Promise<Page>;
  /** Moves the server's and every phone's clock, and runs due work. */
  travelTo(time: string): Promise<void>;
  phones: BrowserContext[];
}

export const test = base.extend<Fixtures, {server: World}>({
  server: [
    // oxlint-disable-next-line no-empty-pattern
    async ({}, provide) => {
      const env = {APP_DIR: process.env.APP_DIR ?? 'dist/app'};
      const server = await World.start({env, clock: new TestClock(true)});
      await provide(server);
      await server.stop();
    },
    {scope: 'worker', timeout: 120_000},
  ],

  async world({server}, provide) {
    await server.reset();
    await provide(server);
  },

  people: ({world}, provide) => provide(world.people),

  async phones({world: _world}, provide) {
    const phones: BrowserContext[] = [];
    await provide(phones);
    await Promise.all(phones.map(phone => phone.close()));
  },

  async open({browser, world, phones}, provide) {
    const crashes: Error[] = [];
    await provide(async (person, {at = '', ...options} = {}) => {
      const phone = await browser.newContext({
        ...PHONE,
        storageState: storageWith(world.url, await person?.signIn()),
        ...options,
      });
      phones.push(phone);
      await phone.clock.setSystemTime(world.clock.now());
      const page = await phone.newPage();
      page.on('pageerror', error => crashes.push(error));
      await page.goto(`${world.url}/app/${at}`);
      return page;
    });
    expect(crashes, 'uncaught errors in the app').toEqual([]);
  },

  travelTo: ({world, phones}, provide) =>
    provide(async time => {
      world.clock.set(time);
      await Promise.all(phones.map(phone => phone.clock.setSystemTime(time)));
      await world.runDueWork();
    }),
});
