import {randomUUID} from 'node:crypto';
import {describe, expect} from 'vitest';
import {EVERY_DAY, hours, PROFILE} from '../support/people';
import {at, onDay, refusal, test as base} from '../support/useWorld';

const test = base.extend({
  maya: ({people}, provide) => people.specialist().then(provide),
  ana: ({people}, provide) => people.patient().then(provide),
  visit: ({ana, maya}, provide) =>
    ana.bookAndPay(maya, at('11 10:00')).then(provide),
});

const MONDAY = {startDate: '2027-01-11', endDate: '2027-01-11'};

const EDITS = [
  ['addTimeOff', MONDAY],
  ['addBlock', {start: at('11 10:55'), end: at('11 12:00')}],
  ['putAvailability', {rules: hours(EVERY_DAY, '10:30', '17:00')}],
  ['putMyProfile', {...PROFILE, timeZone: 'America/New_York'}],
] as const;

describe.for(EDITS)('%s over a visit', ([name, edit]) => {
  test('keeps and lists it by default', async ({ana, maya, visit}) => {
    expect((await maya.ok(name, {body: edit})).affectedVisitIds).toEqual([
      visit.id,
    ]);
    expect((await ana.appointment(visit)).status).toBe('confirmed');
  });

  test('asks and saves nothing, then cancels and refunds in one step', async ({
    ana,
    maya,
    visit,
  }) => {
    await ana.bookAndPay(maya, at('12 15:00'));
    const before = await ana.slots(maya);
    expect(
      await maya.call(name, {body: {...edit, overVisits: 'ask'}}),
    ).toMatchObject(
      refusal(409, 'visits_affected', {
        visits: [{id: visit.id, patientName: 'Ana Silva'}],
      }),
    );
    expect(await ana.slots(maya)).toEqual(before);
    await maya.ok(name, {
      body: {...edit, overVisits: 'cancel', cancelVisitIds: [visit.id]},
    });
    expect(await ana.appointment(visit)).toMatchObject({
      cancelReason: 'by_specialist',
      paymentStatus: 'refunded',
    });
    expect(await ana.slots(maya)).not.toContain(visit.start);
  });
});

test('a visit that was booked after the question is never cancelled unseen', async ({
  people,
  maya,
  visit,
}) => {
  const late = await (await people.patient()).bookAndPay(maya, at('11 14:00'));
  const body = {...MONDAY, overVisits: 'cancel', cancelVisitIds: [visit.id]};
  expect(await maya.call('addTimeOff', {body})).toMatchObject(
    refusal(409, 'visits_affected', {
      visits: [{id: visit.id, status: 'confirmed'}, {id: late.id}],
    }),
  );
});

test('removing extra hours asks about the visits within them', async ({
  ana,
  maya,
}) => {
  const {id} = await maya.ok('addExtraHours', {
    body: {date: '2027-01-11', startTime: '18:00', endTime: '19:00'},
  });
  const visit = await ana.bookAndPay(maya, at('11 18:00'));
  expect(
    (
      await maya.call('removeExtraHours', {
        params: {id},
        query: {overVisits: 'ask'},
      })
    ).status,
  ).toBe(409);
  expect((await maya.ok('listExtraHours')).items).toHaveLength(1);
  await maya.ok('removeExtraHours', {
    params: {id},
    query: {overVisits: 'cancel', cancelVisitIds: [visit.id]},
  });
  expect((await maya.ok('listExtraHours')).items).toEqual([]);
  expect((await ana.appointment(visit)).paymentStatus).toBe('refunded');
});

test('removing extra hours names the visits that it keeps, also when sent again', async ({
  ana,
  maya,
}) => {
  const {id} = await maya.ok('addExtraHours', {
    body: {date: '2027-01-11', startTime: '18:00', endTime: '19:00'},
  });
  const visit = await ana.bookAndPay(maya, at('11 18:00'));
  const query = {overVisits: 'keep', clientId: randomUUID()};
  const remove = () => maya.ok('removeExtraHours', {params: {id}, query});
  expect(await remove()).toEqual({affectedVisitIds: [visit.id]});
  expect(await remove()).toEqual({affectedVisitIds: [visit.id]});
  expect((await ana.appointment(visit)).status).toBe('confirmed');
});

test('an edit that is sent again is saved once, and can be removed', async ({
  ana,
  maya,
}) => {
  const body = {...MONDAY, clientId: randomUUID()};
  const [first, second] = await Promise.all(
    [1, 2].map(() => maya.ok('addTimeOff', {body})),
  );
  expect(second).toEqual(first);
  expect((await maya.ok('listTimeOff')).items).toEqual([
    {id: first.id, specialistId: maya.id, ...MONDAY},
  ]);
  await maya.ok('removeTimeOff', {params: {id: first.id}});
  expect(await ana.slots(maya, onDay('11'))).toHaveLength(8);
});

test('the day view shows free stretches around visits, buffers and blocks', async ({
  world,
  maya,
  visit: _visit,
}) => {
  await maya.ok('setBuffer', {body: {bufferMin: 10}});
  await maya.ok('addBlock', {
    body: {
      start: at('11 13:00'),
      end: at('11 14:00'),
      label: ' Phone  booking ',
    },
  });
  world.clock.set(at('11 09:07'));
  expect(await maya.ok('getDiary', {query: onDay('11')})).toMatchObject({
    free: [
      {start: at('11 09:10'), end: at('11 09:50')},
      {start: at('11 11:10'), end: at('11 13:00')},
      {start: at('11 14:00'), end: at('11 17:00')},
    ],
    blocks: [{label: 'Phone booking'}],
  });
});

test('a specialist is told why patients see no times, and can preview them', async ({
  people,
  ana,
}) => {
  const maya = await people.specialist({
    service: null,
    rules: [],
    verified: false,
    subscribed: false,
  });
  const obstacles = async () => (await maya.ok('getBookability')).obstacles;
  expect(await obstacles()).toEqual([
    'not_verified',
    'no_subscription',
    'no_services',
    'no_hours',
  ]);
  maya.service = await maya.addService();
  await maya.ok('putAvailability', {
    body: {rules: hours([1], '09:00', '09:45')},
  });
  expect(await obstacles()).toContain('service_too_long');
  await maya.ok('putAvailability', {
    body: {rules: hours([1], '09:00', '10:00')},
  });
  expect(await maya.slots(maya, onDay('11'))).toEqual([at('11 09:00')]);
  await expect(ana.slots(maya)).rejects.toThrow('404');
  await people.judge(maya, {status: 'verified', subscription: 'active'});
  expect(await obstacles()).toEqual([]);
  await maya.ok('addTimeOff', {
    body: {startDate: '2027-01-01', endDate: '2027-12-31'},
  });
  expect(await obstacles()).toEqual(['no_free_time']);
});

test('a new specialty or NPI needs verifying again, and other edits do not', async ({
  maya,
}) => {
  const save = async changes =>
    (await maya.ok('putMyProfile', {body: {...PROFILE, ...changes}})).status;
  expect(await save({bio: 'New words', npi: ''})).toBe('verified');
  expect(await save({npi: '1234 567 893'})).toBe('pending');
  expect((await maya.ok('getMyProfile')).npi).toBe('1234567893');
});

test.for([
  ['putAvailability', {rules: hours([1], '12:00', '09:00')}, 'rules.0.endTime'],
  ['putAvailability', {rules: hours([7], '09:00', '12:00')}, 'rules.0.weekday'],
  ['putAvailability', {rules: hours([1], '09:00', '24:30')}, 'rules.0.endTime'],
  ['addTimeOff', {startDate: '2027-01-12', endDate: '2027-01-11'}, 'endDate'],
  ['addTimeOff', {startDate: '2026-01-12', endDate: '2026-01-13'}, 'endDate'],
  ['addBlock', {start: at('11 10:00'), end: at('11 10:00')}, 'end'],
  ['addBlock', {start: '2027-01-11 10:00', end: at('11 11:00')}, 'start'],
  [
    'addExtraHours',
    {date: '2027-01-05', startTime: '09:00', endTime: '10:00'},
    'date',
  ],
  ['putMyProfile', {...PROFILE, timeZone: 'Europe/Atlantis'}, 'timeZone'],
  ['putMyProfile', {...PROFILE, address: '  '}, 'address'],
  ['putMyProfile', {...PROFILE, modes: ['online']}, 'modes'],
  ['putMyProfile', {...PROFILE, lat: 53.8}, 'lng'],
  ['putMyProfile', {...PROFILE, npi: '1234567890'}, 'npi'],
  ['setBuffer', {bufferMin: 61}, 'bufferMin'],
  [
    'createService',
    {
      name: 'A',
      mode: 'online',
      durationMin: 14,
      priceMinor: 0,
      currency: 'EUR',
    },
    'durationMin',
  ],
  [
    'createService',
    {
      name: 'A',
      mode: 'online',
      durationMin: 15,
      priceMinor: 0,
      currency: 'ZZZ',
    },
    'currency',
  ],
] as const)(
  '%s names its bad field and changes nothing (%#)',
  async ([name, body, field], {ana, maya}) => {
    const state = () =>
      Promise.all([
        ana.slots(maya),
        maya.ok('getMyProfile'),
        maya.ok('listMyServices'),
      ]);
    const before = await state();
    const reply = await maya.call(name, {body});
    expect(reply.status).toBe(400);
    expect(reply.body.fields).toHaveProperty([field]);
    expect(await state()).toEqual(before);
  },
);
