import {randomUUID} from 'node:crypto';
import {expect} from 'vitest';
import {mailbox} from '../support/mailbox';
import {hours} from '../support/people';
import {at, clockTimes, refusal, test} from '../support/useWorld';

const preview = async (person, specialist, firstStarts, count, more = {}) =>
  (
    await person.ok('previewCourse', {
      body: {serviceId: specialist.service.id, firstStarts, count, ...more},
    })
  ).visits;
const startsOf = visits => visits.map(({start}) => start);
const payFor = (
  patient,
  {id},
  paymentToken = 'test_ok',
  clientId = randomUUID(),
) => patient.call('payCourse', {params: {id}, body: {clientId, paymentToken}});

test('a course is booked whole or not at all, with one charge, one entry, one mail and a refund for each visit', async ({
  people,
  world,
}) => {
  const mail = await mailbox(world);
  const [maya, ana, tom] = [
    await people.specialist(),
    await people.patient(),
    await people.patient(),
  ];
  const starts = startsOf(
    await preview(ana, maya, [at('11 10:00'), at('08 10:00')], 6),
  );
  expect(starts).toEqual(
    ['08', '11', '15', '18', '22', '25'].map(day => at(`${day} 10:00`)),
  );

  const lost = [
    await tom.book(maya, starts[2]),
    await tom.book(maya, starts[4]),
  ];
  expect(await ana.bookCourse(maya, starts)).toMatchObject({
    status: 409,
    body: {
      clashes: [
        {
          start: starts[2],
          alternatives: expect.arrayContaining([at('15 11:00')]),
        },
        {start: starts[4]},
      ],
    },
  });
  expect((await ana.ok('listAppointments')).items).toEqual([]);
  for (const hold of lost) await tom.change(hold, {status: 'cancelled'});

  const {body: course} = await ana.bookCourse(maya, starts);
  expect(
    (await ana.ok('listAppointments', {query: {view: 'needs_action'}})).items,
  ).toHaveLength(1);
  expect(await payFor(ana, course, 'test_declined')).toMatchObject(
    refusal(402, 'card_declined'),
  );
  const {appointments} = (await payFor(ana, course)).body;
  expect(appointments).toMatchObject(
    starts.map((start, index) => ({
      start,
      paymentStatus: 'paid',
      survey: {pain: 6},
      course: {number: index + 1, size: 6},
    })),
  );
  expect([await ana.news(), await maya.news()]).toEqual([
    ['confirmed'],
    ['booked'],
  ]);
  expect(await mail.mailsTo(maya.email)).toHaveLength(1);

  await maya.change(appointments[1], {status: 'cancelled'});
  expect((await ana.appointment(appointments[2])).course).toMatchObject({
    number: 2,
    size: 5,
  });
  world.clock.set(at('07 12:00'));
  const cancel = expectedRefundMinor =>
    ana.call('cancelCourse', {
      params: {id: course.id},
      body: {expectedRefundMinor},
    });
  expect(await cancel(5 * 4800)).toMatchObject(refusal(409, 'refund_changed'));
  expect(
    (await cancel(4 * 4800)).body.appointments.map(
      visit => visit.paymentStatus,
    ),
  ).toEqual(['paid', ...Array(5).fill('refunded')]);
  expect(
    await world.query(
      `select kind, count(*)::int, sum(amount_minor)::int from ledger_entries where status = 'succeeded' group by 1 order by 1`,
    ),
  ).toEqual([
    {kind: 'charge', count: 1, sum: 28_800},
    {kind: 'refund', count: 5, sum: 24_000},
  ]);
});

test('each booking of a course is paid for itself, and a mail names the dates that are cancelled', async ({
  people,
  world,
}) => {
  const mail = await mailbox(world);
  const [maya, ana] = [await people.specialist(), await people.patient()];
  const {body: course} = await ana.bookCourse(
    maya,
    ['08', '11', '13', '18'].map(day => at(`${day} 10:00`)),
  );
  await ana.change(course.appointments[0], {status: 'cancelled'});
  await payFor(ana, course);
  expect(
    (await maya.ok('listPatientSurveys', {params: {id: ana.id}})).items,
    'the survey outlasts the first visit',
  ).toMatchObject([{pain: 6}]);

  const extend = (day: string) =>
    ana.bookCourse(maya, [at(`${day} 10:00`)], {courseId: course.id});
  world.clock.set(at('06 09:01'));
  await extend('20');
  world.clock.set(at('06 09:20'));
  await world.runDueWork();
  expect(await payFor(ana, course)).toMatchObject(refusal(409, 'hold_expired'));

  await extend('22');
  world.clock.set(at('06 09:21'));
  await extend('25');
  const clientId = randomUUID();
  await payFor(ana, course, 'test_ok', clientId);
  const {body: repeated} = await payFor(ana, course, 'test_ok', clientId);
  expect(
    repeated.appointments.slice(-2).map(visit => visit.paymentStatus),
  ).toEqual(['pending', 'paid']);

  await world.runDueWork();
  await maya.ok('addTimeOff', {
    body: {
      startDate: '2027-01-11',
      endDate: '2027-01-13',
      overVisits: 'cancel',
      cancelVisitIds: course.appointments.map(({id}) => id),
    },
  });
  expect((await mail.mailsTo(ana.email)).at(-1).text).toMatch(
    /^These 2 appointments with Maya Okafor are cancelled:\nMonday,? 11 January 2027 at 10:00\nWednesday,? 13 January 2027 at 10:00\n\n/,
  );

  await extend('15');
  await ana.ok('cancelCourse', {params: {id: course.id}, body: {}});
  expect(
    (await maya.ok('listNotifications')).items[0],
    'an unpaid first date hides no paid one',
  ).toMatchObject({event: 'cancelled', start: at('18 10:00'), visitCount: 2});
});

test.for([
  [
    'forward',
    '2027-03-01',
    '2027-03-22T10:00:00Z',
    ['10:00', '09:00', '09:00'],
  ],
  ['back', '2027-10-01', '2027-10-25T09:00:00Z', ['09:00', '10:00', '10:00']],
])(
  "a course keeps the practice's 10:00 as its clock goes %s, for a patient in New York",
  async ([, today, first, utc], {people, world}) => {
    world.clock.set(`${today}T09:00:00Z`);
    const [maya, ana] = [
      await people.specialist(),
      await people.patient({timeZone: 'America/New_York'}),
    ];
    const starts = startsOf(await preview(ana, maya, [first], 3));
    expect(clockTimes(starts)).toEqual(utc);
    expect((await ana.bookCourse(maya, starts)).status).toBe(201);
  },
);

test('17:45 stays 17:45 where the steps give 17:30, and a clash offers suitable times first', async ({
  people,
}) => {
  const maya = await people.specialist({
    rules: hours([1, 2], '16:00', '20:00'),
    service: {durationMin: 45},
  });
  const ana = await people.patient({
    suitableTimes: {
      weekdays: [],
      dayParts: [],
      windows: [{weekdays: [1, 2], from: '17:30', to: '24:00'}],
    },
  });
  const doris = await maya.addRecord();
  await maya.enter(doris, at('11 17:00'));
  await maya.enter(doris, at('25 17:45'));
  const visits = await preview(ana, maya, [at('11 17:45')], 3);
  expect(visits).toEqual([
    {start: at('11 17:45'), free: true, alternatives: []},
    {start: at('18 17:45'), free: true, alternatives: []},
    {
      start: at('25 17:45'),
      free: false,
      alternatives: [at('25 18:30'), at('25 19:15'), at('26 17:45')],
    },
  ]);
  expect((await ana.tryToBook(maya, at('18 17:45'))).status).toBe(409);
  expect(
    (await ana.bookCourse(maya, [at('12 17:46'), at('19 17:46')])).status,
  ).toBe(409);
  expect(
    (
      await ana.bookCourse(maya, [
        at('11 17:45'),
        at('18 17:45'),
        at('26 17:45'),
      ])
    ).status,
  ).toBe(201);
  expect(
    (await preview(ana, maya, [at('12 16:00')], 10))
      .map(({free}) => free)
      .slice(-3),
    'past the 60 days',
  ).toEqual([true, false, false]);
});

test('patterns keep to suitable times, spread their days, and put the fewest clashes first', async ({
  people,
}) => {
  const maya = await people.specialist({
    rules: hours([1, 2, 4], '16:00', '19:00'),
  });
  const ana = await people.patient({
    suitableTimes: {weekdays: [], dayParts: ['evening']},
  });
  await maya.enter(await maya.addRecord(), at('18 17:00'));
  const {patterns} = await ana.ok('suggestPatterns', {
    query: {serviceId: maya.service.id, perWeek: 2, count: 8},
  });
  expect(patterns[0]).toEqual({
    firstStarts: [at('07 18:00'), at('11 18:00')],
    clashes: 0,
  });
  for (const {firstStarts, clashes} of patterns) {
    expect(clockTimes(firstStarts).every(time => time >= '17:00')).toBe(true);
    expect(
      (await preview(ana, maya, firstStarts, 8)).filter(({free}) => !free),
    ).toHaveLength(clashes);
  }
});

test("a dependant's requested course counts once and is answered once, and a specialist's is extended", async ({
  people,
  world,
}) => {
  world.ctx.gateway = null;
  const [maya, ana] = [await people.specialist(), await people.patient()];
  const patientId = (await ana.addDependant()).id;
  const starts = startsOf(
    await preview(ana, maya, [at('11 10:00'), at('14 10:00')], 12, {patientId}),
  );
  const {body: course} = await ana.bookCourse(maya, starts, {patientId});
  await ana.book(maya, at('12 10:00'));
  expect(
    (await maya.ok('listAppointments', {query: {view: 'needs_action'}})).waiting
      .requests,
  ).toBe(2);
  await maya.change(course.appointments[3], {status: 'confirmed'});
  const {appointments, nextStarts} = await ana.ok('getCourse', {
    params: {id: course.id},
  });
  expect(
    new Set(
      appointments.map(
        visit => `${visit.status} ${visit.paymentMethod} ${visit.patientName}`,
      ),
    ),
  ).toEqual(new Set(['confirmed at_visit Noah Silva']));
  expect(await ana.news()).toEqual(['confirmed']);

  expect(nextStarts).toEqual([
    '2027-02-22T10:00:00.000Z',
    '2027-02-25T10:00:00.000Z',
  ]);
  const longer = await maya.bookCourse(maya, nextStarts, {
    patientId,
    courseId: course.id,
    survey: undefined,
  });
  expect(longer.body.appointments.at(-1)).toMatchObject({
    status: 'confirmed',
    course: {number: 14, size: 14},
  });
  const file = await ana.ok('getCourseCalendarFile', {params: {id: course.id}});
  expect(String(file).match(/BEGIN:VEVENT/g)).toHaveLength(14);
  const [missed] = appointments;
  await ana.change(missed, {status: 'cancelled'});
  expect((await ana.appointment(missed)).isMadeUpFor).toBe(false);
  await ana.bookCourse(maya, ['2027-03-01T10:00:00Z'], {
    patientId,
    courseId: course.id,
    replacesId: missed.id,
  });
  expect((await maya.appointment(missed)).isMadeUpFor).toBe(true);
  for (const wrong of [[at('13 10:00')], [at('13 10:00'), at('13 10:00')]])
    expect((await ana.bookCourse(maya, wrong)).status).toBe(400);
});
