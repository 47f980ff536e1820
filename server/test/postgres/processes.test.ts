import {expect, onTestFinished, test} from 'vitest';
import {Client} from '../support/client';
import {Cluster} from '../support/cluster';
import {startPostgres} from '../support/postgres';
import {listenAs} from '../support/sockets';
import {at, refusal} from '../support/useWorld';

test('two processes behave as one, before and after the database restarts', async () => {
  const postgres = await startPostgres();
  onTestFinished(() => postgres.remove());
  const cluster = await Cluster.start({
    DATABASE_URL: postgres.url,
    RATE_LIMIT: 'on',
    LOG_LEVEL: 'silent',
  });
  const [first, second] = cluster.urls;
  const {people} = cluster;
  const [maya, ana, tom] = [
    await people.specialist(),
    await people.patient(),
    await people.patient(),
  ];
  tom.url = second;

  // A diary cached in one process follows a booking made through the other.
  const watcher = await listenAs(tom);
  await watcher.watch(maya);
  expect(await tom.slots(maya)).toContain(at('11 10:00'));
  const hold = await ana.book(maya, at('11 10:00'));
  expect(await tom.slots(maya)).not.toContain(hold.start);
  await expect
    .poll(() => watcher.heard)
    .toEqual([['diary:changed', {specialistId: maya.id}]]);

  // One allowance of password guesses.
  const guess = url =>
    new Client(url).call('login', {
      body: {email: maya.email, password: 'wrong'},
    });
  for (let count = 0; count < 10; count++)
    expect((await guess(cluster.urls[count % 2])).status).toBe(401);
  expect((await guess(first)).status).toBe(429);

  // Due work that both find happens once.
  await cluster.advance(14 * 60_000);
  await Promise.all(
    [ana, tom].map(async person => (person.session = await person.signIn())),
  );
  await cluster.advance(60_000);
  await cluster.runDueWork();
  expect(
    await cluster.query(
      `select count(*) from appointment_events where kind = 'cancelled'`,
    ),
  ).toEqual([{count: 1}]);

  // An outage is a 503, and ends by itself.
  const survivor = await listenAs(tom);
  await postgres.halt();
  for (const url of cluster.urls) {
    expect(await ana.call('getMe', {}, url)).toMatchObject(
      refusal(503, 'unavailable'),
    );
    expect((await ana.call('health', {}, url)).status).toBe(503);
  }
  await postgres.start();
  const visit = await ana.bookAndPay(maya, at('11 10:00'));
  expect(await tom.slots(maya)).not.toContain(visit.start);

  // Events may have been missed, so sockets are dropped and the app reads afresh.
  await expect.poll(() => survivor.socket.connected).toBe(false);
  const returned = await listenAs(tom);
  await returned.watch(maya);
  await ana.change(visit, {start: at('12 10:00')});
  await expect
    .poll(() => returned.heard)
    .toEqual([['diary:changed', {specialistId: maya.id}]]);

  // Signing out through one process ends the token and the socket in the other.
  await tom.ok(
    'logout',
    {body: {refreshToken: tom.session.refreshToken}},
    first,
  );
  expect((await tom.call('getMe')).status).toBe(401);
  await expect.poll(() => returned.socket.connected).toBe(false);
});
