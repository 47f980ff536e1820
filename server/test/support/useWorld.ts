import {test as base, inject} from 'vitest';
import {createDatabase} from './postgres';
import {World} from './world';

/** The settings for a new database of the kind that this run is on. */
export async function databaseEnv() {
  return process.env.TEST_DATABASE === 'postgres'
    ? {DATABASE_URL: await createDatabase(inject('postgresUrl'))}
    : {};
}

export const test = base.extend<{
  server: World;
  world: World;
  people: World['people'];
}>({
  server: [
    // oxlint-disable-next-line no-empty-pattern
    async ({}, provide) => {
      const server = await World.start({env: await databaseEnv()});
      await provide(server);
      await server.stop();
    },
    {scope: 'worker'},
  ],
  async world({server}, provide) {
    await server.reset();
    await provide(server);
  },
  people: ({world}, provide) => provide(world.people),
});

/** `at('11 09:00')` is that day and time of January 2027, in UTC. */
export const at = (dayAndTime: string) =>
  new Date(`2027-01-${dayAndTime.replace(' ', 'T')}Z`).toISOString();

export const onDay = (day: string) => ({
  from: at(`${day} 00:00`),
  to: new Date(Date.parse(at(`${day} 00:00`)) + 86_400_000).toISOString(),
});

export const clockTimes = (slots: string[]) =>
  slots.map(slot => slot.slice(11, 16));

export const refusal = (status: number, code: string, more = {}) => ({
  status,
  body: {code, ...more},
});
