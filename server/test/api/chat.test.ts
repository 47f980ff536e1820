import {randomUUID} from 'node:crypto';
import {expect} from 'vitest';
import {RATE_LIMITS} from '../../src/platform/rateLimit';
import {Cluster} from '../support/cluster';
import {uploadPicture} from '../support/files';
import {postOffice} from '../support/postOffice';
import {listenAs} from '../support/sockets';
import {at, databaseEnv, refusal, test} from '../support/useWorld';

async function linkedPair(people) {
  const [maya, ana] = await Promise.all([
    people.specialist(),
    people.patient(),
  ]);
  await ana.bookAndPay(maya, at('11 10:00'));
  const {items} = await ana.ok('listThreads');
  return {maya, ana, threadId: items[0].id, params: {id: items[0].id}};
}

async function chatAs(person, threadId: string, url = person.url) {
  const {socket, heard} = await listenAs(person, url);
  const ask = (name: string, event = {}) =>
    socket.emitWithAck(name, {threadId, ...event});
  return {
    socket,
    ask,
    say: (text: string, more = {}) =>
      ask('message:send', {clientId: randomUUID(), text, ...more}),
    heard: (name: string) =>
      heard.filter(([event]) => event === name).map(([, payload]) => payload),
  };
}

test('a thread opens with a real appointment, and carries messages and receipts', async ({
  people,
}) => {
  const {maya, ana, threadId, params} = await linkedPair(people);
  const tom = await people.patient({name: 'Tom Reyes'});
  const hold = await tom.book(maya, at('12 10:00'));
  expect((await tom.ok('listThreads')).items).toEqual([]);
  await tom.pay(hold);
  const [patient, specialist] = [
    await chatAs(ana, threadId),
    await chatAs(maya, threadId),
  ];

  const body = {clientId: randomUUID(), text: 'It is swollen'};
  const {data: first} = await patient.ask('message:send', body);
  expect(first).toMatchObject({...body, seq: 1, senderId: ana.id});
  expect(await patient.ask('message:send', body)).toEqual({data: first});
  expect(await ana.ok('sendMessage', {params, body})).toEqual(first);
  expect(
    (await patient.say('Other', {clientId: body.clientId})).error.code,
  ).toBe('client_id_reused');
  const {data: second} = await patient.say('And warm');
  expect((await specialist.ask('thread:join')).data).toMatchObject({
    otherName: 'Ana Silva',
    lastMessage: second,
    unreadCount: 2,
  });
  expect(specialist.heard('message:new')).toEqual([first, second]);

  // Only the recipient reads, and only as far as they have seen.
  await patient.ask('message:read', {seq: 2});
  await specialist.ask('message:read', {seq: 1});
  expect(await maya.ok('getUnreadChats')).toMatchObject({
    count: 1,
    threads: [{id: threadId, readSeq: 1}],
  });
  const chatAlerts = async () =>
    (await maya.ok('listNotifications')).items.filter(it => it.kind === 'chat');
  expect(await chatAlerts()).toMatchObject([{refId: threadId, readAt: null}]);
  await maya.ok('readThread', {params, body: {seq: 99}});
  await patient.say('Thanks');
  expect(patient.heard('message:read').map(({seq}) => seq)).toEqual([1, 2]);
  expect((await ana.ok('getThread', {params})).otherReadSeq).toBe(2);

  const page = await maya.ok('listThreads', {query: {limit: 1}});
  const rest = await maya.ok('listThreads', {query: {cursor: page.nextCursor}});
  expect([...page.items, ...rest.items].map(it => it.otherName).sort()).toEqual(
    ['Ana Silva', 'Tom Reyes'],
  );
  expect(
    (await maya.ok('listThreads', {query: {otherUserId: tom.id}})).items,
  ).toMatchObject([{patientId: tom.id, lastMessage: null}]);
});

test('a thread and its images belong to its pair, and close with an account', async ({
  world,
  people,
}) => {
  const {maya, ana, threadId, params} = await linkedPair(people);
  const patient = await chatAs(ana, threadId);
  const others = [await people.patient(), await people.admin()];
  const strangers = await Promise.all(others.map(it => chatAs(it, threadId)));
  const photo = await uploadPicture(ana);
  const download = person =>
    person.call('downloadMedia', {params: {id: photo.id}});
  expect((await download(maya)).status).toBe(404);
  expect((await patient.say('', {mediaId: photo.id})).data).toMatchObject({
    text: null,
    imageUrl: photo.url,
  });
  expect((await download(maya)).status).toBe(200);

  for (const [index, stranger] of strangers.entries()) {
    for (const {error} of [
      await stranger.ask('thread:join'),
      await stranger.say('Hello'),
      await stranger.ask('message:read', {seq: 1}),
    ])
      expect(error.code).toBe('not_found');
    expect(stranger.heard('message:new')).toEqual([]);
    expect((await others[index].call('listMessages', {params})).status).toBe(
      404,
    );
    expect((await download(others[index])).status).toBe(404);
  }
  const mayasPhoto = await uploadPicture(maya);
  expect((await patient.say('', {mediaId: mayasPhoto.id})).error.code).toBe(
    'not_found',
  );

  for (const text of ['  ', 'x'.repeat(2001), 'a\u0000b'])
    expect((await patient.say(text)).error.fields).toHaveProperty('text');
  patient.socket.emit('message:send', null, 'not a function');
  expect((await patient.socket.emitWithAck('thread:join')).error.code).toBe(
    'invalid_input',
  );
  expect((await patient.say('Still here')).data.seq).toBe(2);

  await world.query(
    `update users set deleted_at = created_at where id = '${maya.id}'`,
  );
  expect(
    await ana.call('sendMessage', {
      params,
      body: {clientId: randomUUID(), text: 'Hello?'},
    }),
  ).toMatchObject(refusal(409, 'action_not_allowed'));
  expect((await ana.ok('getThread', {params})).otherName).toBeNull();
  expect((await ana.ok('listMessages', {params})).items).toHaveLength(2);
});

test('messages that lie unread for 15 minutes are mailed about once, without their text', async ({
  world,
  people,
}) => {
  const {maya, ana, threadId, params} = await linkedPair(people);
  const office = await postOffice(world);
  const say = (person, text: string) =>
    person.ok('sendMessage', {params, body: {clientId: randomUUID(), text}});
  async function mailedAt(time: string) {
    world.clock.set(at(`06 ${time}`));
    await world.runDueWork();
    return office.mails.filter(mail => mail.subject.includes('unread'));
  }

  await say(ana, 'It is swollen');
  await say(maya, 'Ice it');
  await ana.ok('readThread', {params, body: {seq: 2}});
  expect(await mailedAt('09:14:59')).toEqual([]);
  await say(ana, 'And warm');
  const [mail, ...others] = await mailedAt('09:15');
  expect([mail.to, others]).toEqual([maya.email, []]);
  expect(mail.text).toContain(`/app/chat/${threadId}`);
  expect(mail.text).not.toMatch(/swollen|warm/);
  await say(ana, 'Hello?');
  expect(await mailedAt('10:00')).toHaveLength(1);

  await maya.ok('readThread', {params, body: {seq: 4}});
  await say(ana, 'Better now');
  expect(await mailedAt('10:15')).toHaveLength(2);
});

test('socket events share the allowance of HTTP writes', async ({
  world,
  people,
  onTestFinished,
}) => {
  const {ana, threadId} = await linkedPair(people);
  const patient = await chatAs(ana, threadId);
  world.ctx.config.rateLimit = true;
  onTestFinished(() => void (world.ctx.config.rateLimit = false));
  await ana.ok('updateMe', {body: {city: 'York'}});
  await world.query(
    `update rate_limits set count = ${RATE_LIMITS.writes.max - 1}`,
  );

  expect((await patient.say('One')).data.seq).toBe(1);
  expect((await patient.say('Two')).error.code).toBe('rate_limited');
});

test.runIf(process.env.TEST_DATABASE === 'postgres')(
  'two processes give one order, and a catch-up with no gap or duplicate',
  async () => {
    const cluster = await Cluster.start(await databaseEnv());
    const [first, second] = cluster.urls;
    const {maya, ana, threadId, params} = await linkedPair(cluster.people);
    const patient = await chatAs(ana, threadId, first);
    const specialist = await chatAs(maya, threadId, second);
    const bodies = (name: string) =>
      Array.from({length: 15}, (_, n) => ({
        clientId: randomUUID(),
        text: `${name} ${n}`,
      }));
    const [anas, mayas] = [bodies('Ana'), bodies('Maya')];

    // Each of the specialist's messages also races its own repeat in the other process.
    await Promise.all([
      ...anas.map(body => patient.ask('message:send', body)),
      ...mayas.map(body => specialist.ask('message:send', body)),
      ...mayas.map(body => maya.ok('sendMessage', {params, body}, first)),
    ]);
    const history = (
      await ana.ok('listMessages', {params, query: {limit: 200}})
    ).items.reverse();
    expect(history.map(({seq}) => seq)).toEqual(
      Array.from({length: 30}, (_, n) => n + 1),
    );
    expect(history.filter(it => it.senderId === ana.id)).toMatchObject(anas);
    for (const side of [patient, specialist])
      await expect
        .poll(() => side.heard('message:new').sort((a, b) => a.seq - b.seq))
        .toEqual(history);

    await cluster.servers[1].kill();
    for (const text of ['One', 'Two', 'Three']) await patient.say(text);
    const query = {after: 30, limit: 2};
    const newest = await maya.ok('listMessages', {params, query});
    const rest = await maya.ok('listMessages', {
      params,
      query: {...query, cursor: newest.nextCursor},
    });
    expect([...newest.items, ...rest.items].map(({text}) => text)).toEqual([
      'Three',
      'Two',
      'One',
    ]);
    expect(rest.nextCursor).toBeNull();
  },
);
