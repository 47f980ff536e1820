import {MINUTE_MS} from '@physio/contract';
import ical from 'node-ical';
import {expect} from 'vitest';
import {PASSWORD} from '../support/people';
import {postOffice} from '../support/postOffice';
import {at, onDay, test} from '../support/useWorld';

/** ical.js writes the files, and node-ical reads them here. */
function parse(file: string) {
  const parts = ical.parseICS(file);
  const events = Object.values(parts)
    .filter(part => part.type === 'VEVENT')
    .map(event => ({
      ...event,
      sequence: Number(event.sequence),
      start: event.start.toISOString(),
      end: event.end.toISOString(),
    }));
  return {method: parts.vcalendar.method, events};
}

const eventsAt = async (url: string) =>
  parse(await (await fetch(url)).text()).events;

test('a feed follows the visits of an account, with initials and nothing of health', async ({
  world,
  people,
}) => {
  const address =
    'Flat 2; “Ångström” House, 12 Park Row, behind the old tannery, Leeds 🏥';
  const maya = await people.specialist({profile: {address}});
  const [ana, ben] = [
    await people.patient(),
    await people.patient({name: 'Ben Cole'}),
  ];
  const noah = await ana.addDependant();
  const online = await maya.addService({mode: 'online', priceMinor: 0});
  const own = await ana.bookAndPay(maya, at('11 09:00'));
  const asked = await ana.book(maya, at('11 10:00'), {
    patientId: noah.id,
    serviceId: online.id,
  });
  await ana.book(maya, at('11 11:00'));
  const {body: phoned} = await maya.enter(
    await maya.addRecord(),
    '2027-12-20T09:00:00Z',
  );
  await maya.change(own, {notes: 'Left knee'});

  expect(await ana.ok('getCalendarFeed')).toEqual({url: null});
  const [{url}, again] = await Promise.all([
    ana.ok('makeCalendarFeed'),
    ana.ok('makeCalendarFeed'),
  ]);
  expect([again, await ana.ok('getCalendarFeed')]).toEqual([{url}, {url}]);
  const [diary, bens] = await Promise.all(
    [maya, ben].map(async person => (await person.ok('makeCalendarFeed')).url),
  );
  const before = await eventsAt(url);
  expect(before).toMatchObject([
    {
      uid: own.id,
      start: own.start,
      end: own.end,
      summary: 'Appointment with M.O.',
      location: address,
      status: 'CONFIRMED',
    },
    {
      uid: asked.id,
      summary: 'Appointment for N.S. with M.O. (not confirmed)',
      location: 'Online',
      status: 'TENTATIVE',
    },
  ]);
  expect((await eventsAt(diary)).map(event => event.summary)).toEqual([
    'Patient A.S.',
    'Patient N.S. (not confirmed)',
    'Patient D.P.',
  ]);
  for (const response of await Promise.all([fetch(url), fetch(diary)])) {
    expect(response.headers.get('content-type')).toContain('text/calendar');
    expect(await response.text()).not.toMatch(
      /knee|stairs|Follow-up|Silva|Okafor|Pratt/i,
    );
  }

  await ben.ok('joinWaitlist', {
    body: {
      clientId: crypto.randomUUID(),
      serviceId: maya.service.id,
      ...onDay('11'),
    },
  });
  await ana.change(own, {start: at('12 09:00')});
  await ana.change(asked, {status: 'cancelled'});
  await world.runDueWork();
  expect((await ben.ok('listWaitlist')).items[0].offer).not.toBeNull();
  expect(await eventsAt(bens)).toEqual([]);
  expect(await eventsAt(diary)).toMatchObject([
    {uid: own.id, start: at('12 09:00'), sequence: before[0].sequence + 1},
    {uid: phoned.id},
  ]);

  await ana.ok('revokeCalendarFeed');
  expect((await ana.ok('makeCalendarFeed')).url).not.toBe(url);
  await maya.ok('setPassword', {
    body: {currentPassword: PASSWORD, password: PASSWORD},
  });
  expect((await maya.news()).at(-1)).toBe('feed_ended');
  await ben.ok('deleteAccount', {body: {currentPassword: PASSWORD}});
  for (const ended of [url, diary, bens])
    expect((await fetch(ended)).status).toBe(404);
});

async function mailedFiles(world) {
  const office = await postOffice(world);
  /** The files that have reached this person since the last call. */
  return async ({email}) => {
    await world.runDueWork();
    return office.mails
      .splice(0)
      .filter(mail => mail.to === email)
      .flatMap(({text, attachments}) =>
        attachments.map(({content, headers}) => ({
          text,
          file: String(content),
          type: headers.get('content-type'),
          ...parse(String(content)),
        })),
      );
  };
}

test("booking mail keeps a patient's calendar right, whoever moves or cancels", async ({
  world,
  people,
}) => {
  const filesFor = await mailedFiles(world);
  const [maya, ana] = [await people.specialist(), await people.patient()];
  const visit = await ana.bookAndPay(maya, at('11 09:00'));
  const files = await filesFor(ana);
  for (const [actor, change] of [
    [maya, {start: at('12 09:00')}],
    [ana, {start: at('13 09:00')}],
    [ana, {status: 'cancelled'}],
  ]) {
    await actor.change(visit, change);
    files.push(...(await filesFor(ana)));
  }
  const first = files[0].events[0].sequence;
  expect(files).toMatchObject(
    [
      ['PUBLISH', 'CONFIRMED', '11'],
      ['PUBLISH', 'CONFIRMED', '12'],
      ['PUBLISH', 'CONFIRMED', '13'],
      ['CANCEL', 'CANCELLED', '13'],
    ].map(([method, status, day], index) => ({
      method,
      type: {value: 'text/calendar', params: {method}},
      events: [
        {
          uid: visit.id,
          sequence: first + index,
          status,
          start: at(`${day} 09:00`),
          summary: 'Appointment with Maya Okafor',
          organizer: {val: 'mailto:demo@demo.test'},
        },
      ],
    })),
  );
  expect(files[2].text).toContain(
    'You have moved your appointment with Maya Okafor',
  );
  expect(await ana.news()).toEqual(['confirmed', 'moved']);
});

test('a course has one file, which names nobody to an unconfirmed address', async ({
  world,
  people,
}) => {
  const filesFor = await mailedFiles(world);
  const [maya, ana] = [
    await people.specialist(),
    await people.patient({confirmed: false}),
  ];
  const starts = [at('11 09:00'), at('18 09:00'), at('25 09:00')];
  const {body: course} = await ana.bookCourse(maya, starts, {
    patientId: (await ana.addDependant()).id,
  });
  await ana.pay(course.appointments[0]);
  const booked = await filesFor(ana);
  await maya.ok('cancelCourse', {
    params: {id: course.id},
    body: {clientId: crypto.randomUUID()},
  });
  const files = [...booked, ...(await filesFor(ana))];
  expect(files).toMatchObject(
    ['CONFIRMED', 'CANCELLED'].map(status => ({
      method: 'PUBLISH',
      events: course.appointments.map(({id, start}) => ({
        uid: id,
        start,
        status,
        summary: 'Appointment',
      })),
    })),
  );
  expect(files.map(({file}) => file).join()).not.toMatch(
    /Maya|Okafor|Silva|Noah/,
  );
});

test('a lapse raises the sequence once, before and after it is stored', async ({
  world,
  people,
}) => {
  const [maya, ana] = [await people.specialist(), await people.patient()];
  const hold = await ana.book(maya, at('11 09:00'));
  const read = async () =>
    parse(String(await ana.ok('getCalendarFile', {params: {id: hold.id}})))
      .events;
  const [{sequence}] = await read();
  world.clock.advance(15 * MINUTE_MS);
  const lapsed = [{status: 'CANCELLED', sequence: sequence + 1}];
  expect(await read()).toMatchObject(lapsed);
  await world.runDueWork();
  expect(await read()).toMatchObject(lapsed);
});
