import {gzipSync} from 'node:zlib';
import {calendarLimits, HOUR_MS, MINUTE_MS} from '@physio/contract';
import {expect, onTestFinished, vi} from 'vitest';
import {refreshDueCalendar} from '../../src/calendars/refresh';
import {calendarHost, calendarOf, meeting} from '../support/calendars';
import {limitRates} from '../support/mailbox';
import {hours, PASSWORD} from '../support/people';
import {postOffice} from '../support/postOffice';
import {at, clockTimes, onDay, refusal, test} from '../support/useWorld';

/** Maya works on Mondays from 09:00 to 13:00, and her calendars are on a listed host. */
async function practice(world) {
  const site = await calendarHost();
  world.ctx.config.calendarHosts = [site.host];
  onTestFinished(() => {
    site.close();
    world.ctx.config.calendarHosts = [];
  });
  const maya = await world.people.specialist({
    rules: hours([1], '09:00', '13:00'),
  });
  const ana = await world.people.patient();
  return {
    ...{site, maya, ana},
    publish: (...events: string[]) =>
      site.publish('secret.ics', calendarOf(...events)),
    add: (url: string) => maya.call('addBusyCalendar', {body: {url}}),
    refresh: ({id}) => maya.ok('refreshBusyCalendar', {params: {id}}),
    list: async () => (await maya.ok('listBusyCalendars')).items,
    monday: async () => clockTimes(await ana.slots(maya, onDay('11'))),
  };
}

const redirectTo = (location: string) => response =>
  response.writeHead(302, {location}).end();

test('busy times are cut from the slots, follow their calendar, and go with it', async ({
  world,
}) => {
  const {site, maya, ana, publish, add, refresh, list, monday} =
    await practice(world);
  const url = publish(
    meeting('11 1002', '1027'),
    'DTSTART:20271224 DTEND:20280109',
  );
  // A double tap, with the address as a mail program quotes it.
  const [{status, body: calendar}, again] = await Promise.all([
    add(` <${url}>\n`),
    add(url),
  ]);
  expect(status).toBe(201);
  expect(await list()).toEqual([again.body]);
  expect(calendar).toMatchObject({
    host: '127.0.0.1',
    busyCount: 2,
    failure: null,
  });
  expect(JSON.stringify(calendar)).not.toContain('secret');
  expect(await monday()).toEqual(['09:00', '10:30', '11:30']);
  expect((await ana.tryToBook(maya, at('11 10:00'))).status).toBe(409);
  await maya.ok('addExtraHours', {
    body: {date: '2028-01-05', startTime: '09:00', endTime: '10:00'},
  });
  expect(
    await maya.enter(await maya.addRecord(), '2028-01-05T09:00:00Z'),
  ).toMatchObject(refusal(409, 'outside_hours', {reason: 'busy'}));

  const diary = await maya.ok('getDiary', {
    query: {from: '2028-01-05T06:00:00Z', to: '2028-01-05T12:00:00Z'},
  });
  expect(diary.busy).toEqual([
    {start: '2028-01-05T06:00:00.000Z', end: '2028-01-05T12:00:00.000Z'},
  ]);

  const written = () =>
    world.query(
      'select diary_version, busy_times.xmin::text from specialist_profiles, busy_times',
    );
  const before = await written();
  site.counts.requests = 0;
  await world.runDueWork();
  world.clock.advance(5 * MINUTE_MS);
  await Promise.all([1, 2, 3].map(() => refreshDueCalendar(world.ctx)));
  expect(site.counts.requests).toBe(1);
  expect(await written()).toEqual(before);
  expect(await list()).toMatchObject([{readAt: at('06 09:05')}]);

  publish(meeting('11 0900', '1300'));
  await refresh(calendar);
  expect(await monday()).toEqual([]);
  await ana.ok('joinWaitlist', {
    body: {
      clientId: crypto.randomUUID(),
      serviceId: maya.service.id,
      ...onDay('11'),
    },
  });
  publish(meeting('11 0900', '1200'));
  world.clock.advance(5 * MINUTE_MS);
  await world.runDueWork();
  await world.runDueWork();
  expect((await ana.ok('listWaitlist')).items).toMatchObject([
    {offer: {start: at('11 12:00')}},
  ]);

  await maya.ok('removeBusyCalendar', {params: {id: calendar.id}});
  expect(await monday()).toEqual(['09:00', '10:00', '11:00']);
  expect(await list()).toEqual([]);
});

test('a new busy time over visits cancels nothing and is told once, and a copy of a visit is not busy', async ({
  world,
}) => {
  const {site, maya, ana, publish, add, refresh} = await practice(world);
  const visits = [];
  for (const time of ['09:00', '10:00', '11:00', '12:00'])
    visits.push(await ana.bookAndPay(maya, at(`11 ${time}`)));
  const flags = async () =>
    (await maya.ok('listNotifications')).items.filter(
      ({kind}) => kind === 'calendar',
    );

  const feed = await (
    await fetch((await maya.ok('makeCalendarFeed')).url)
  ).text();
  // Another program's export of the same events.
  const copy = feed.replace(/PRODID:.*/, 'PRODID:-//Other//EN');
  for (const [path, file] of Object.entries({
    feed: feed.replaceAll('UID:', 'UID:x'),
    copy,
  }))
    expect((await add(site.publish(path, file))).body.busyCount).toBe(0);

  const {body: calendar} = await add(publish(meeting('11 1000', '1200')));
  expect(await flags()).toMatchObject([
    {event: 'busy_over_visit', refId: visits[1].id, visitCount: 2},
  ]);
  publish(meeting('11 1000', '1205'));
  await refresh(calendar);
  await refresh(calendar);
  expect(await flags()).toMatchObject([
    {refId: visits[3].id, visitCount: 1},
    {visitCount: 2},
  ]);
  expect((await maya.appointment(visits[1])).status).toBe('confirmed');
  expect(await add(site.publish('fourth', calendarOf()))).toMatchObject(
    refusal(409, 'limit_reached'),
  );
});

test('a failure keeps the last times, says since when, and is told after an hour', async ({
  world,
}) => {
  const {site, maya, publish, add, refresh, list, monday} =
    await practice(world);
  const office = await postOffice(world);
  const {body: calendar} = await add(publish(meeting('11 0900', '1200')));
  delete site.pages['secret.ics'];
  const told = [];
  for (const wait of [5 * MINUTE_MS, HOUR_MS, HOUR_MS]) {
    world.clock.advance(wait);
    await world.runDueWork();
    told.push(await maya.news());
  }
  expect(told).toEqual([[], ['calendar_failing'], ['calendar_failing']]);
  expect(office.mails.map(mail => mail.subject)).toEqual([
    'One of your calendars cannot be read',
  ]);
  expect(await list()).toMatchObject([
    {
      readAt: at('06 09:00'),
      failure: {cause: 'not_found', since: at('06 09:05')},
    },
  ]);
  expect(await monday()).toEqual(['12:00']);

  publish();
  expect(await refresh(calendar)).toMatchObject({failure: null, busyCount: 0});
  expect(await monday()).toHaveLength(4);
});

test('a read that ends late overwrites no later one, and revives no deleted account', async ({
  world,
}) => {
  const {site, maya, publish, add, refresh, monday} = await practice(world);
  const {body: calendar} = await add(publish());
  async function slowRead() {
    let held;
    site.publish('secret.ics', response => (held = response));
    world.clock.advance(5 * MINUTE_MS);
    const read = refreshDueCalendar(world.ctx);
    await vi.waitUntil(() => held, {timeout: 10_000});
    return () => {
      held.end(calendarOf(meeting('11 0900', '1300')));
      return read;
    };
  }

  const finishFirst = await slowRead();
  publish(meeting('11 0900', '1200'));
  await refresh(calendar);
  await finishFirst();
  expect(await monday()).toEqual(['12:00']);

  const finishSecond = await slowRead();
  await maya.ok('deleteAccount', {body: {currentPassword: PASSWORD}});
  await finishSecond();
  expect(
    await world.query(
      'select from busy_times union all select from busy_calendars',
    ),
  ).toEqual([]);
});

test('each address that cannot be read gets its cause, and no unlisted host on loopback is called', async ({
  world,
}) => {
  const {site, publish, add, list} = await practice(world);
  const unlisted = await calendarHost();
  onTestFinished(unlisted.close);
  const huge = calendarOf(`DESCRIPTION:${'x'.repeat(10 * 2 ** 20)}`);
  const whole = calendarOf(meeting('11 0900', '1000'));
  const serve = (page: Parameters<typeof site.publish>[1]) =>
    site.publish(`secret${Object.keys(site.pages).length}`, page);
  const causes = [
    ['my calendar', 'starts with https://'],
    ['file:///calendar.ics', 'starts with https://'],
    [`http://${site.host}/missing`, 'not found at this address (404)'],
    [serve(response => response.writeHead(401).end()), 'asks for a sign-in'],
    [
      serve(response => response.writeHead(503).end()),
      'answered with an error',
    ],
    [serve('<!DOCTYPE html><title>Sign in</title>'), 'a web page'],
    [serve(''), 'not a calendar'],
    [serve(whole.slice(0, -20)), 'breaks off'],
    [serve(response => response.destroy()), 'could not be reached'],
    [serve(huge), 'The limit is 10 MB'],
    [
      serve(response =>
        response
          .writeHead(200, {'content-encoding': 'gzip'})
          .end(gzipSync(huge)),
      ),
      'The limit is 10 MB',
    ],
    [
      serve(calendarOf(`${meeting('11 0900', '1000')} RRULE:FREQ=SECONDLY`)),
      'repeat too often',
    ],
    [site.publish('loop', redirectTo('/loop')), 'redirects too often'],
    [serve(redirectTo('file:///calendar.ics')), 'to no web address'],
    [`http://${unlisted.host}/`, 'not encrypted'],
    [serve(redirectTo(`http://${unlisted.host}/`)), 'not encrypted'],
    ...[
      'https://127.0.0.1',
      'webcal://localhost',
      'https://2130706433',
      'https://[::ffff:127.0.0.1]',
    ].flatMap(origin => [
      [`${origin}:${unlisted.port}/`, 'a private network'],
      [serve(redirectTo(`${origin}:${unlisted.port}/`)), 'a private network'],
    ]),
  ];
  for (const [url, cause] of causes) {
    const reply = await add(url);
    expect.soft(reply, url).toMatchObject(
      refusal(400, 'invalid_input', {
        fields: {url: expect.stringContaining(cause)},
      }),
    );
  }
  expect(unlisted.counts.connections).toBe(0);
  expect(await list()).toEqual([]);

  site.publish('marked', `\uFEFF${whole}`);
  const moved = serve(redirectTo('/marked')).replace('http:', 'WEBCAL:');
  expect((await add(moved)).body).toMatchObject({busyCount: 1});

  limitRates(world);
  await world.query(
    `insert into rate_limits select 'calendar-reads:' || user_id, 30, '2030-01-01' from specialist_profiles`,
  );
  expect(await add(publish())).toMatchObject(refusal(429, 'rate_limited'));
});

test('the time limit ends a download that drips and a parse that runs on', async ({
  world,
}) => {
  const {site, publish, add} = await practice(world);
  const timeLimit = vi
    .spyOn(calendarLimits, 'readSec', 'get')
    .mockReturnValue(0.5);
  onTestFinished(() => timeLimit.mockRestore());
  const heavy = Array(2000).fill(
    'DTSTART:19900101T090000Z RRULE:FREQ=HOURLY;BYMONTH=1;COUNT=20000',
  );
  for (const url of [
    site.publish('drip', response => response.write('BEGIN:VCALENDAR')),
    publish(...heavy),
  ])
    expect((await add(url)).body.message).toContain('took too long');
  timeLimit.mockRestore();
  expect((await add(publish())).status).toBe(201);
});
