import {expect} from 'vitest';
import {Client} from '../support/client';
import {listenAs} from '../support/sockets';
import {at, test} from '../support/useWorld';

test('a watcher hears that the diary changed, and nothing of the patient', async ({
  people,
}) => {
  const [maya, ana, tom] = [
    await people.specialist(),
    await people.patient(),
    await people.patient(),
  ];
  const [watcher, owner] = [await listenAs(tom), await listenAs(maya)];
  await watcher.watch(maya);
  const visit = await ana.book(maya, at('11 10:00'));
  await Promise.all([watcher.watch(), owner.watch()]);
  expect(watcher.heard).toEqual([['diary:changed', {specialistId: maya.id}]]);
  expect(owner.heard).toContainEqual([
    'appointment:changed',
    {appointmentId: visit.id},
  ]);

  await ana.change(visit, {status: 'cancelled'});
  await watcher.watch();
  expect(watcher.heard).toHaveLength(1);
});

test('a patient hears of a move but not of notes', async ({people}) => {
  const [maya, ana] = [await people.specialist(), await people.patient()];
  const visit = await ana.bookAndPay(maya, at('11 10:00'));
  const {heard, watch} = await listenAs(ana);
  await maya.change(visit, {notes: 'Private'});
  await maya.change(visit, {start: at('11 11:00')});
  await watch();
  expect([...heard].sort()).toEqual([
    ['appointment:changed', {appointmentId: visit.id}],
    ['inbox:changed'],
  ]);
});

test('a socket needs a token, and ends with it or with its session', async ({
  world,
  people,
}) => {
  await expect(listenAs(new Client(world.url))).rejects.toThrow(
    'unauthenticated',
  );
  const [ana, tom] = [await people.patient(), await people.patient()];
  const signedOut = await listenAs(ana);
  await ana.ok('logout', {body: {refreshToken: ana.session.refreshToken}});
  await expect.poll(() => signedOut.socket.connected).toBe(false);
  world.clock.advance(15 * 60_000 - 500);
  const expiring = await listenAs(tom);
  await expect.poll(() => expiring.socket.connected).toBe(false);
});

test('a socket that floods the server is closed', async ({people}) => {
  const {socket} = await listenAs(await people.patient());
  for (let count = 0; count < 400; count++)
    socket.emit('diary:watch', {specialistIds: []});
  await expect.poll(() => socket.connected).toBe(false);
});
