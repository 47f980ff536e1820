import {randomUUID} from 'node:crypto';
import {expect} from 'vitest';
import {drain} from '../../src/platform/dueWork';
import {NOTIFICATION_JOBS} from '../../src/reminders/jobs';
import {listenAs} from '../support/sockets';
import {at, refusal, test} from '../support/useWorld';
import {assignPlan, logFor} from '../support/workouts';

const FREE = {service: {priceMinor: 0}};

/** Oldest first. */
async function inbox(person, kind?: string) {
  const {items} = await person.ok('listNotifications', {query: {limit: 200}});
  return items.filter(entry => !kind || entry.kind === kind).reverse();
}
const events = async (person, kind?: string) =>
  (await inbox(person, kind)).map(({event}) => event);
const unread = async person =>
  (await person.ok('countUnreadNotifications')).unread;

/** Three workers look for the due work at once. */
async function travel(world, time: string) {
  world.clock.set(at(time));
  const workers = NOTIFICATION_JOBS.flatMap(job => [job, job, job]);
  await Promise.all(workers.map(job => drain(world.ctx, job)));
}

test('booking news goes to the other party, and an unpaid hold is none to the specialist', async ({
  people,
  world,
}) => {
  const [maya, ana] = [await people.specialist(FREE), await people.patient()];
  const listener = await listenAs(maya);
  const visit = await ana.book(maya, at('11 10:00'));
  await listener.watch();
  expect(listener.heard).toContainEqual(['inbox:changed']);
  expect(await inbox(maya)).toMatchObject([
    {refId: visit.id, fromName: 'Ana Silva', start: at('11 10:00')},
  ]);
  await maya.change(visit, {status: 'confirmed'});
  expect(await unread(maya), 'answering a request reads it').toBe(0);
  await maya.change(visit, {notes: 'Private'});
  await maya.change(visit, {start: at('11 11:00')});
  await ana.change(visit, {start: at('11 12:00')});
  await maya.change(visit, {status: 'cancelled'});
  expect(await events(maya)).toEqual(['requested', 'moved']);
  expect(await events(ana)).toEqual(['confirmed', 'moved', 'cancelled']);

  const [li, tom] = [await people.specialist(), await people.patient()];
  await tom.change(await tom.book(li, at('12 09:00')), {status: 'cancelled'});
  await tom.book(li, at('12 10:00'));
  await tom.book(maya, at('06 12:00'));
  await tom.change(await tom.bookAndPay(li, at('12 11:00')), {
    status: 'cancelled',
  });
  world.clock.set(at('06 12:00'));
  await world.runDueWork();
  expect(await events(li)).toEqual(['booked', 'cancelled']);
  expect(await events(tom)).toEqual([
    'confirmed',
    'payment_expired',
    'unanswered',
  ]);
});

test('the inbox holds all five kinds, in pages, and only its owner reads it', async ({
  people,
  world,
}) => {
  const [maya, ana] = [await people.specialist(), await people.patient()];
  const visit = await ana.bookAndPay(maya, at('06 12:00'));
  const [thread] = (await ana.ok('listThreads')).items;
  const say = (text: string) =>
    ana.ok('sendMessage', {
      params: {id: thread.id},
      body: {clientId: randomUUID(), text},
    });
  await say('Hello');
  await travel(world, '06 11:00');
  await travel(world, '06 13:00');
  await maya.change(visit, {status: 'completed'});
  await ana.ok('createReview', {body: {appointmentId: visit.id, stars: 5}});
  const plan = await assignPlan(maya, ana);
  await say('Thank you');
  expect(await inbox(ana, 'workout')).toMatchObject([{refId: plan.id}]);

  const page = cursor =>
    maya.ok('listNotifications', {query: {limit: 3, cursor}});
  const first = await page(undefined);
  const second = await page(first.nextCursor);
  expect([...first.items, ...second.items]).toMatchObject([
    {kind: 'chat', refId: thread.id, sentAt: at('06 13:00')},
    {kind: 'review', fromId: null, fromName: null},
    {kind: 'reminder'},
    {kind: 'booking'},
  ]);
  expect(second.nextCursor).toBeNull();
  expect(
    await maya.call('listNotifications', {query: {cursor: 'x'}}),
  ).toMatchObject({body: {fields: {cursor: expect.any(String)}}});

  const read = (person, body) => person.call('readNotifications', {body});
  const {id} = first.items[0];
  expect(await read(ana, {id})).toMatchObject(refusal(404, 'not_found'));
  expect((await read(maya, {})).body.fields).toHaveProperty('id');
  expect(await unread(maya)).toBe(4);
  await read(maya, {id});
  await read(maya, {until: at('06 11:00')});
  expect(await unread(maya)).toBe(1);
  expect(await unread(ana)).toBe(4);
  await say('One more thing');
  expect(await inbox(maya, 'chat')).toHaveLength(2);
});

test('check 11: each reminder is written once, and follows a move or a cancellation', async ({
  people,
  world,
}) => {
  const [maya, ana] = [await people.specialist(), await people.patient()];
  const reminders = async person =>
    (await inbox(person, 'reminder')).map(it => [it.refId, it.sentAt]);
  const kept = await ana.bookAndPay(maya, at('08 10:00'));
  const moved = await ana.bookAndPay(maya, at('08 11:00'));
  const cancelled = await ana.bookAndPay(maya, at('08 12:00'));
  const soon = await ana.bookAndPay(maya, at('06 15:00'));
  const unconfirmed = await people.specialist(FREE);
  await ana.book(unconfirmed, at('08 14:00'));
  await ana.change(moved, {start: at('09 11:00')});
  await ana.change(cancelled, {status: 'cancelled'});
  await maya.ok('updateNotificationSettings', {body: {visitReminders: false}});

  const times = ['06 09:01', '06 14:00', '07 09:59', '07 10:00', '07 13:00'];
  for (const time of [...times, '08 09:00', '08 11:00'])
    await travel(world, time);
  // The server was down from before the last one until the visit began.
  await travel(world, '09 11:00');

  expect(await reminders(ana)).toEqual([
    [soon.id, at('06 14:00')],
    [kept.id, at('07 10:00')],
    [kept.id, at('08 09:00')],
    [moved.id, at('08 11:00')],
  ]);
  expect(await reminders(maya)).toEqual([]);
  expect(await world.query('select from visit_reminders')).toEqual([]);
});

test("a workout reminder comes at 18:00 on the patient's clock, once on each plan day", async ({
  people,
  world,
}) => {
  const [maya, ana] = [await people.specialist(), await people.patient()];
  const setZone = (timeZone: string) => ana.ok('updateMe', {body: {timeZone}});
  const remind = (workoutReminders: boolean) =>
    ana.ok('updateNotificationSettings', {body: {workoutReminders}});
  await ana.bookAndPay(maya, at('30 10:00'));
  const days = {startDate: '2027-01-06', endDate: '2027-01-12'};
  const plan = await assignPlan(maya, ana, {
    ...days,
    weekdays: [3, 5, 6, 0, 1, 2],
  });
  await assignPlan(maya, ana, {...days, weekdays: [3]});

  await setZone('Europe/Berlin');
  await travel(world, '06 16:59');
  await travel(world, '06 17:00');
  await setZone('Europe/London');
  await travel(world, '06 18:00');
  await travel(world, '07 18:00'); // No plan has Thursdays.
  await travel(world, '08 12:00');
  await ana.ok('logSession', {body: logFor(plan, {date: '2027-01-08'})});
  await travel(world, '08 18:00');
  await remind(false);
  await travel(world, '09 18:00');
  await remind(true);
  await travel(world, '10 23:30'); // Too late, after an outage.
  await travel(world, '12 18:05');
  await travel(world, '13 18:00');

  const due = (await inbox(ana)).filter(it => it.event === 'workout_due');
  expect(due.map(it => it.sentAt)).toEqual([at('06 17:00'), at('12 18:05')]);
  expect(await world.query('select due_at from workout_reminders')).toEqual([
    {dueAt: null},
  ]);
});

test('an entry leaves the inbox after a year', async ({people, world}) => {
  const [maya, ana] = [await people.specialist(FREE), await people.patient()];
  const visit = await ana.book(maya, at('11 10:00'));
  world.clock.set(at('08 09:00'));
  await ana.change(visit, {status: 'cancelled'});
  expect(await inbox(maya)).toHaveLength(2);

  world.clock.set('2028-01-07T09:00:00Z');
  await world.runDueWork();
  maya.session = await maya.signIn();
  expect(await inbox(maya)).toMatchObject([{sentAt: at('08 09:00')}]);
});
