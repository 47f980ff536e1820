import {ROOM_NAMESPACE} from '@physio/contract';
import {io} from 'socket.io-client';
import {expect, onTestFinished} from 'vitest';
import {PASSWORD} from '../support/people';
import {postOffice} from '../support/postOffice';
import {at, refusal, test} from '../support/useWorld';
import {World} from '../support/world';

const ONLINE = {service: {mode: 'online'}};
const NOT_ALLOWED = refusal(409, 'action_not_allowed');

/** Access tokens end as the clock moves. */
async function travel(world, time, ...people) {
  world.clock.set(time);
  for (const person of people) person.session = await person.signIn();
}

const join = (person, {id}) => person.call('joinRoom', {params: {id}});
const ticketOf = async (person, visit) =>
  new URL((await join(person, visit)).body.joinUrl).hash.slice(1);

async function enter(world, ticket) {
  const socket = io(world.url + ROOM_NAMESPACE, {
    transports: ['websocket'],
    auth: {ticket},
    reconnection: false,
    forceNew: true,
  });
  onTestFinished(() => void socket.close());
  const heard = [];
  const admission = await new Promise((resolve, reject) =>
    socket.once('admitted', resolve).once('connect_error', reject),
  );
  socket.onAny((...event) => heard.push(event));
  return {socket, id: socket.id, admission, heard};
}

const expectClosed = (world, ticket) =>
  expect(enter(world, ticket)).rejects.toThrow('room_closed');

test('a room is open to its two parties from 10 minutes before the visit until 30 after', async ({
  world,
  people,
}) => {
  const maya = await people.specialist(ONLINE);
  const [ana, tom] = [await people.patient(), await people.patient()];
  const visit = await ana.bookAndPay(maya, at('11 10:00'));
  expect(visit.roomOpensAt).toBe(at('11 09:50'));

  await travel(world, at('11 09:49:59.999'), ana, maya, tom);
  expect(await join(ana, visit)).toMatchObject(NOT_ALLOWED);
  expect(await ana.appointment(visit)).toMatchObject({
    actions: expect.not.arrayContaining(['join']),
    changesAt: at('11 09:50'),
  });

  world.clock.set(at('11 09:50'));
  expect(await maya.appointment(visit)).toMatchObject({
    actions: expect.arrayContaining(['join']),
    roomOpensAt: null,
  });
  const {body: room} = await join(ana, visit);
  expect(room.roomId).toBe(visit.roomId);
  expect(room.joinUrl.split('#')[0]).toBe(`${world.url}/app/room/`);
  expect(await join(tom, visit)).toMatchObject(refusal(404, 'not_found'));
  const ticket = await ticketOf(ana, visit);
  expect((await enter(world, ticket)).admission).toEqual({
    role: 'patient',
    otherName: 'Maya Okafor',
    iceServers: [],
  });

  for (const wrong of [undefined, {}, `${ticket}x`, ana.session.accessToken])
    await expectClosed(world, wrong);
  tom.session = {accessToken: ticket};
  expect((await join(tom, visit)).status).toBe(401);

  await travel(world, at('11 11:29:59.999'), ana, maya);
  await maya.change(visit, {status: 'completed'});
  expect((await join(maya, visit)).status).toBe(200);
  expect((await ana.appointment(visit)).changesAt).toBe(at('11 11:30'));
  const late = await enter(world, ticket);

  world.clock.set(at('11 11:30'));
  expect(await join(maya, visit)).toMatchObject(NOT_ALLOWED);
  await expectClosed(world, ticket);
  // As the next ping's answer would, within 25 seconds.
  world.ctx.live.of(ROOM_NAMESPACE).sockets.get(late.id).conn.emit('heartbeat');
  await expect.poll(() => late.socket.connected).toBe(false);
  expect(late.heard).toEqual([['closed']]);
});

test('visits in person and unconfirmed ones have no room to join', async ({
  world,
  people,
}) => {
  const maya = await people.specialist();
  const omar = await people.specialist({
    service: {mode: 'online', priceMinor: 0},
  });
  const [ana, tom] = [await people.patient(), await people.patient()];
  const inPerson = await ana.bookAndPay(maya, at('11 10:00'));
  const request = await tom.book(omar, at('11 10:00'));
  expect(inPerson).toMatchObject({roomId: null, roomOpensAt: null});
  expect(request.roomOpensAt).toBeNull();
  await travel(world, at('11 09:55'), ana, tom);
  expect(await join(ana, inPerson)).toMatchObject(NOT_ALLOWED);
  expect(await join(tom, request)).toMatchObject(NOT_ALLOWED);
});

test('a ticket ends with a move, a cancellation or a deleted account', async ({
  world,
  people,
}) => {
  const maya = await people.specialist(ONLINE);
  const ana = await people.patient();
  const visit = await ana.bookAndPay(maya, at('11 10:00'));
  const next = await ana.bookAndPay(maya, at('12 10:00'));

  await travel(world, at('11 09:55'), ana, maya);
  const beforeMove = await ticketOf(ana, visit);
  await maya.change(visit, {start: at('11 14:00')});
  await travel(world, at('11 13:55'), ana, maya);
  await expectClosed(world, beforeMove);

  const afterMove = await ticketOf(ana, visit);
  await enter(world, afterMove);
  await maya.change(visit, {status: 'cancelled'});
  await expectClosed(world, afterMove);

  await travel(world, at('12 10:05'), ana, maya);
  const tickets = [await ticketOf(ana, next), await ticketOf(maya, next)];
  await ana.ok('deleteAccount', {body: {currentPassword: PASSWORD}});
  for (const ticket of tickets) await expectClosed(world, ticket);
});

test.for([
  ['is rejected', (maya, people) => people.judge(maya, {status: 'rejected'})],
  [
    'leaves',
    maya => maya.ok('deleteAccount', {body: {currentPassword: PASSWORD}}),
  ],
])(
  'when a specialist %s, their rooms close and a call that is under way is refunded',
  async ([, act], {world, people}) => {
    const maya = await people.specialist(ONLINE);
    const ana = await people.patient();
    const over = await ana.bookAndPay(maya, at('11 09:00'));
    const visit = await ana.bookAndPay(maya, at('11 10:00'));
    await travel(world, at('11 10:05'), ana, maya, await people.admin());
    const tickets = [await ticketOf(maya, over), await ticketOf(maya, visit)];
    await act(maya, people);

    expect.soft(await ana.appointment(visit)).toMatchObject({
      status: 'cancelled',
      paymentStatus: 'refunded',
    });
    expect.soft(await ana.appointment(over)).toMatchObject({
      status: 'confirmed',
      actions: expect.not.arrayContaining(['join']),
    });
    for (const ticket of tickets) await expectClosed(world, ticket);
    expect(await join(ana, over)).toMatchObject(NOT_ALLOWED);
  },
);

test('a new password or a sign-out ends the tickets and calls that came before it', async ({
  world,
  people,
}) => {
  const [maya, ana] = [await people.specialist(ONLINE), await people.patient()];
  const visit = await ana.bookAndPay(maya, at('11 10:00'));
  await travel(world, at('11 09:55'), ana, maya);
  const onBorrowedPhone = await ticketOf(ana, visit);
  ana.session = await ana.signIn();
  const onOwnPhone = await ticketOf(ana, visit);
  const mayas = await ticketOf(maya, visit);
  const [intruder, specialist] = [
    await enter(world, onBorrowedPhone),
    await enter(world, mayas),
  ];

  await ana.ok('setPassword', {
    body: {currentPassword: PASSWORD, password: PASSWORD},
  });
  await expect.poll(() => intruder.socket.connected).toBe(false);
  expect(intruder.heard).toEqual([['closed']]);
  for (const ticket of [onBorrowedPhone, onOwnPhone])
    await expectClosed(world, ticket);
  await enter(world, await ticketOf(ana, visit));
  expect(specialist.socket.connected).toBe(true);

  await maya.ok('logout', {body: {refreshToken: maya.session.refreshToken}});
  await expect.poll(() => specialist.socket.connected).toBe(false);
  await expectClosed(world, mayas);
});

test('signals reach the other seat only, on any server, and a second tab takes the seat', async ({
  world: first,
}) => {
  const iceServers = [{urls: 'stun:127.0.0.1'}];
  const {databaseUrl} = first.ctx.config;
  // The embedded database allows one server.
  let second = first;
  if (databaseUrl) {
    const env = {
      DATABASE_URL: databaseUrl,
      ICE_SERVERS: JSON.stringify(iceServers),
    };
    second = await World.start({env, clock: first.clock});
    onTestFinished(() => second.stop());
  }
  const maya = await first.people.specialist(ONLINE);
  const [ana, tom] = [
    await first.people.patient(),
    await first.people.patient(),
  ];
  const visit = await ana.bookAndPay(maya, at('11 10:00'));
  const next = await tom.bookAndPay(maya, at('11 11:00'));
  await travel(first, at('11 10:55'), ana, maya, tom);

  const patient = await enter(first, await ticketOf(ana, visit));
  const specialist = await enter(second, await ticketOf(maya, visit));
  const nextPatient = await enter(first, await ticketOf(tom, next));
  expect(specialist.admission).toMatchObject({
    iceServers: databaseUrl ? iceServers : [],
  });

  // Longer than one PostgreSQL notification, as real offers are.
  const offer = {kind: 'offer', attempt: 1, sdp: 'v=0\n'.repeat(3000)};
  specialist.socket.emit('signal', {kind: 'offer'});
  specialist.socket.emit('signal', offer);
  await expect
    .poll(() => patient.heard)
    .toEqual([['signal', offer, specialist.id]]);

  const secondTab = await enter(second, await ticketOf(ana, visit));
  await expect.poll(() => patient.socket.connected).toBe(false);
  await expect.poll(() => specialist.heard).toEqual([['left', patient.id]]);
  expect(secondTab.socket.connected).toBe(true);
  expect(nextPatient.heard).toEqual([]);
});

test('the other party is told of a wait, by mail too once the visit has begun, until it ends', async ({
  world,
  people,
}) => {
  const [maya, ana] = [await people.specialist(ONLINE), await people.patient()];
  const visit = await ana.bookAndPay(maya, at('11 10:00'));
  const office = await postOffice(world);
  await travel(world, at('11 09:52'), ana, maya);
  const waits = async () =>
    (await maya.ok('listNotifications')).items.filter(
      it => it.event === 'waiting_in_call',
    );
  async function wait() {
    const {socket} = await enter(world, await ticketOf(ana, visit));
    socket.emit('waiting').emit('waiting');
    await expect
      .poll(waits)
      .toMatchObject([{refId: visit.id, fromName: 'Ana Silva'}]);
    return socket;
  }
  async function mailedAt(time: string) {
    world.clock.set(at(`11 ${time}`));
    await world.runDueWork();
    return office.mails.filter(mail => mail.subject.includes('waiting'));
  }

  (await wait()).close();
  await expect.poll(waits).toEqual([]);

  await wait();
  expect(await mailedAt('10:01:59')).toEqual([]);
  expect(await mailedAt('10:02')).toMatchObject([{to: maya.email}]);
  await enter(world, await ticketOf(maya, visit));
  await expect.poll(waits).toEqual([]);
});
