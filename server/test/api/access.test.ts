import {endpoints, SCREEN_PATHS} from '@physio/contract';
import {expect} from 'vitest';
import {accessTable} from '../support/accessTable';
import {Client} from '../support/client';
import {uploadPicture} from '../support/files';
import {completedVisit, linkedPair} from '../support/linkedPair';
import {newsReaderOf} from '../support/news';
import {test} from '../support/useWorld';

/** Built files and the API's description, which are the same for everyone. */
const PAGES = [
  '/',
  '/openapi.json',
  '/app',
  '/app/*',
  ...Object.values(SCREEN_PATHS).map(path => `/app/${path}`),
  '/backoffice',
  '/backoffice/*',
];

/** Read from the router itself, so a route outside the contract counts too. */
function servedRoutes(http): string[] {
  const parts = [];
  const lines = http.printRoutes().matchAll(/^(.*)── (\S+)(?: \((.+)\))?$/gm);
  return [...lines].flatMap(([, indent, part, methods = '']) => {
    parts.splice((indent.length - 1) / 4, Infinity, part);
    return methods
      .split(', ')
      .filter(method => method && method !== 'HEAD')
      .map(method => `${method} ${parts.join('')}`);
  });
}

test('every route, tried by outsiders against the records of a linked pair', async ({
  world,
  people,
}) => {
  const pair = await linkedPair(world);
  const {ana, maya} = pair;
  const online = await maya.addService({mode: 'online'});
  const call = await completedVisit(
    world,
    ana,
    maya,
    {serviceId: online.id},
    '16:00',
  );
  // Holds last 15 minutes, so the pair's own has ended by now.
  const hold = await ana.book(maya, pair.hold.start);
  const asker = await people.patient({name: 'Kim Lee'});
  await asker.book(maya, '2027-01-12T14:00:00Z');
  const admin = await people.admin();
  const table = accessTable(world, {
    ...pair,
    hold,
    call,
    admin,
    asker,
    entered: (await maya.enter(ana, '2027-01-12T12:00:00Z')).body,
    twin: await maya.addRecord(),
    newsReader: await newsReaderOf(ana),
    bystander: await people.specialist({name: 'Eva Novak'}),
    pending: await people.specialist({name: 'Li Wen', verified: false}),
    review: await ana.ok('createReview', {
      body: {appointmentId: call.id, stars: 5},
    }),
    unusedPhoto: await uploadPicture(maya),
    notification: (await maya.ok('listNotifications')).items[0],
  });
  const outsiders = {
    stranger: new Client(world.url),
    patient: await people.patient({name: 'Ben Cole'}),
    specialist: await people.specialist({name: 'Tom Reyes'}),
    admin,
  };

  const tried = table.map(
    ([name]) => `${endpoints[name].method} ${endpoints[name].path}`,
  );
  expect(new Set(servedRoutes(world.app.http))).toEqual(
    new Set([...tried, ...PAGES.map(page => `GET ${page}`)]),
  );

  async function attempt(caller, [name, , , request]) {
    const parts =
      typeof request === 'function' ? await request(caller) : request;
    const {status, body} = await caller.call(name, parts);
    const text = Buffer.isBuffer(body) ? body.toString() : JSON.stringify(body);
    return {answer: status < 300 ? 'ok' : status, text};
  }
  const privateReads = table.filter(
    ([name, owner]) =>
      endpoints[name].method === 'GET' &&
      [ana, maya].includes(owner) &&
      name !== 'searchSpecialists',
  );
  const pairsView = () =>
    Promise.all(privateReads.map(row => attempt(row[1], row)));
  const secrets = new RegExp(
    [
      'secret',
      'Silva',
      '900123',
      '496 0999',
      ana.id,
      ana.email,
      pair.feed.url,
      call.id,
      hold.id,
    ]
      .concat(
        [
          'past',
          'visit',
          'photo',
          'timeOff',
          'block',
          'extraHours',
          'weekly',
          'busyCalendar',
          'child',
          'course',
          'entry',
          'record',
          'phoned',
          'video',
          'exercise',
          'plan',
          'thread',
          'chatImage',
        ].map(record => pair[record].id),
      )
      .join('|'),
  );

  const before = await pairsView();
  for (const row of table) {
    const [name, , expected] = row;
    const answers = [];
    for (const [who, outsider] of Object.entries(outsiders)) {
      const {answer, text} = await attempt(outsider, row);
      answers.push(answer);
      expect.soft(text, `${name} as ${who}`).not.toMatch(secrets);
      if (outsider !== admin)
        expect
          .soft(text, `${name} as ${who}`)
          .not.toMatch(new RegExp(`${maya.email}|1234567893`));
    }
    expect.soft(answers, name).toEqual(expected);
  }
  expect(await pairsView(), 'what the pair sees').toEqual(before);

  // The same requests succeed for their owners, so none was refused as invalid.
  for (const row of table) {
    const [name, owner] = row;
    expect
      .soft(await attempt(owner, row), `${name} as its owner`)
      .toMatchObject({answer: 'ok'});
  }
});
