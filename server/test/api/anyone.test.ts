import {expect} from 'vitest';
import {mailbox} from '../support/mailbox';
import {hours, PASSWORD, SURVEY} from '../support/people';
import {postOffice} from '../support/postOffice';
import {at, clockTimes, onDay, refusal, test} from '../support/useWorld';

const FREE = {service: {priceMinor: 0}};
const tokenOf = ({url}) => url.split('/').at(-1);
const of = ({id}, body?) => ({params: {id}, body});

test("a specialist books any free minute, is asked about closed time, and never books over anyone's visit", async ({
  people,
}) => {
  const maya = await people.specialist({profile: {bufferMin: 10}});
  const [ana, tom] = [
    await people.patient(),
    await people.specialist({name: 'Tom Reyes'}),
  ];
  const doris = await maya.addRecord();
  const hold = await ana.book(maya, at('11 09:00'));
  await ana.bookAndPay(tom, at('12 09:00'));
  await ana.bookAndPay(maya, at('15 09:00'));
  await maya.ok('addBlock', {
    body: {start: at('11 14:00'), end: at('11 15:00')},
  });
  await maya.ok('addTimeOff', {
    body: {startDate: '2027-01-13', endDate: '2027-01-13'},
  });

  expect(
    await maya.enter(doris, at('11 11:07'), {durationMin: 25}),
  ).toMatchObject({
    status: 201,
    body: {
      end: at('11 11:32'),
      status: 'confirmed',
      paymentMethod: 'at_visit',
      accountId: null,
      survey: null,
    },
  });
  const override = {outsideHours: true};
  expect(await maya.enter(doris, hold.start, override)).toMatchObject(
    refusal(409, 'slot_taken'),
  );
  const busy = await maya.enter(ana, at('12 09:30'), override);
  expect(busy).toMatchObject(refusal(409, 'patient_busy'));
  expect(JSON.stringify(busy.body)).not.toMatch(/Reyes|Park Row/);
  for (const [start, reason] of [
    ['11 10:05', 'buffer'],
    ['11 14:00', 'block'],
    ['13 10:00', 'time_off'],
    ['11 19:00', 'hours'],
  ]) {
    expect(await maya.enter(doris, at(start))).toMatchObject(
      refusal(409, 'outside_hours', {reason}),
    );
    expect((await maya.enter(doris, at(start), override)).status).toBe(201);
  }

  const statusAt = async start =>
    (await maya.enter(doris, start, override)).status;
  expect(await statusAt(at('06 07:00')), 'earlier today').toBe(201);
  expect(await statusAt(at('05 10:00')), 'yesterday').toBe(409);
  expect(await statusAt('2027-12-20T10:00:00Z')).toBe(201);
  expect(await statusAt('2028-01-20T10:00:00Z')).toBe(409);
  expect(
    (await maya.enter(await people.patient(), at('14 10:00'))).status,
    'a stranger',
  ).toBe(404);
  expect((await ana.tryToBook(maya, at('14 19:00'), override)).status).toBe(
    403,
  );

  const {body: visit} = await maya.enter(ana, at('14 14:00'));
  expect((await ana.news()).at(-1)).toBe('scheduled');
  expect(
    (await maya.change(visit, {start: at('14 14:15'), durationMin: 30})).body
      .end,
  ).toBe(at('14 14:45'));
  await ana.ok('fillSurvey', of(visit, SURVEY));
  expect((await maya.appointment(visit)).survey).toMatchObject(SURVEY);
});

test('a block turns into a visit, and the next visit is offered at the same time or the nearest', async ({
  people,
}) => {
  const maya = await people.specialist();
  const doris = await maya.addRecord();
  const block = await maya.ok('addBlock', {
    body: {start: at('11 10:00'), end: at('11 11:00')},
  });
  const {body: visit} = await maya.enter(doris, block.start, {
    replacesBlock: {id: block.id},
  });
  expect((await maya.ok('getDiary', {query: onDay('11')})).blocks).toEqual([]);

  const weekly = {start: at('12 10:00'), end: at('12 11:00')};
  const repeat = {everyWeeks: 1};
  const {id} = await maya.ok('addBlock', {body: {...weekly, repeat}});
  await maya.enter(doris, weekly.start, {replacesBlock: {id}});
  expect(
    (await maya.ok('getDiary', {query: onDay('19')})).blocks,
    'a visit takes one date of a repeating block',
  ).toHaveLength(1);

  await maya.enter(
    await maya.addRecord({displayName: 'Li Wen'}),
    at('25 09:30'),
  );
  expect(
    (await maya.ok('getNextVisitOptions', of(visit))).options,
  ).toMatchObject([
    {weeks: 1, start: at('18 10:00')},
    {weeks: 2, wanted: at('25 10:00'), start: at('25 10:30')},
    {weeks: 4, start: '2027-02-08T10:00:00.000Z'},
  ]);
});

test('two children see two specialists at one time, in the account of their parent, who reviews without their names', async ({
  people,
  world,
}) => {
  const [ana, maya, tom] = [
    await people.patient({phone: '07700 900123'}),
    await people.specialist(),
    await people.specialist({name: 'Tom Reyes'}),
  ];
  const [noah, mia] = [
    await ana.addDependant(),
    await ana.addDependant({displayName: 'Mia Silva'}),
  ];
  const visit = await ana.bookAndPay(maya, at('06 12:00'), {
    patientId: noah.id,
  });
  expect(
    await ana.tryToBook(tom, visit.start, {patientId: noah.id}),
  ).toMatchObject(refusal(409, 'patient_busy'));
  await ana.bookAndPay(tom, visit.start, {patientId: mia.id});
  expect((await maya.ok('listPatients')).items).toMatchObject([
    {
      id: noah.id,
      kind: 'dependant',
      accountName: 'Ana Silva',
      phone: '07700 900123',
    },
  ]);
  expect((await maya.call('getPatient', of(mia))).status).toBe(404);

  const coming = await ana.bookAndPay(maya, at('11 12:00'), {
    patientId: noah.id,
  });
  world.clock.set(visit.end);
  await maya.change(visit, {status: 'completed'});
  await ana.ok('createReview', {body: {appointmentId: visit.id, stars: 5}});
  expect(JSON.stringify(await tom.ok('listReviews', of(maya)))).not.toContain(
    'Noah',
  );

  await ana.ok('eraseDependant', of(noah));
  expect(await maya.appointment(coming)).toMatchObject({
    status: 'cancelled',
    paymentStatus: 'refunded',
    survey: null,
    patientErased: true,
  });
  expect(
    await world.query(
      `select from patients item where item::text like '%Noah%'`,
    ),
  ).toEqual([]);
  expect((await ana.ok('listDependants')).items).toMatchObject([{id: mia.id}]);
});

test("a dependant's visit that is cancelled by an erasure is still news, without their name", async ({
  people,
  world,
}) => {
  const mail = await mailbox(world);
  const [ana, maya] = [await people.patient(), await people.specialist()];
  const [noah, mia] = [
    await ana.addDependant(),
    await ana.addDependant({displayName: 'Mia Silva'}),
  ];
  await ana.bookAndPay(maya, at('11 10:00'), {patientId: noah.id});
  const {body: past} = await maya.enter(noah, at('06 09:00'));
  await ana.bookAndPay(maya, at('11 11:00'), {patientId: mia.id});
  const mailsSince = async (act: () => Promise<unknown>) => {
    await world.runDueWork();
    mail.office.mails.length = 0;
    await act();
    await world.runDueWork();
    expect(mail.office.mails.map(({text}) => text).join()).not.toMatch(
      /Noah|Mia\b|It is for/,
    );
    return mail.office.mails.map(({to, subject}) => `${to} ${subject}`).sort();
  };
  const cancelled = ({email}) => `${email} Your appointment is cancelled`;

  expect(await mailsSince(() => ana.ok('eraseDependant', of(noah)))).toEqual(
    [cancelled(ana), cancelled(maya)].sort(),
  );
  expect(
    await mailsSince(() => maya.change(past, {status: 'completed'})),
  ).toHaveLength(1);
  expect(
    await mailsSince(() =>
      ana.ok('deleteAccount', {body: {currentPassword: PASSWORD}}),
    ),
  ).toEqual([cancelled(maya)]);
  expect(await maya.news()).toEqual(['cancelled', 'cancelled']);
});

test('patients are found whatever the case, accents, script or spacing', async ({
  people,
}) => {
  const maya = await people.specialist();
  await maya.addRecord({displayName: 'Νίκος Παπάς', phone: '+44 113 496 0123'});
  await maya.addRecord({displayName: 'Zoë O’Brien-Łukasz'});
  const found = async search =>
    (await maya.ok('listPatients', {query: {search}})).items.map(
      ({displayName}) => displayName[0],
    );
  for (const typed of ['ΝΙΚΟΣ', 'παπας νικ', '01134960123', '(0113) 496-01'])
    expect(await found(typed), typed).toEqual(['Ν']);
  expect(await found("lukasz o'brien ZOE")).toEqual(['Z']);
  expect(
    await maya.call('createRecord', {
      body: {displayName: 'Doris', phone: 'ask her son'},
    }),
  ).toMatchObject(
    refusal(400, 'invalid_input', {fields: {phone: expect.any(String)}}),
  );
});

test('an invitation is used once, shows nothing until it is approved, and its merge waits while two visits overlap', async ({
  people,
  world,
}) => {
  const [maya, tom] = [
    await people.specialist(),
    await people.specialist({name: 'Tom Reyes'}),
  ];
  const [ana, ben] = [
    await people.patient(),
    await people.patient({name: 'Ben Cole'}),
  ];
  const record = await maya.addRecord({phone: '0113 496 0123'});
  const {body: visit} = await maya.enter(record, at('18 10:00'));
  const {body: dropped} = await maya.enter(record, at('19 10:00'));
  await maya.change(dropped, {status: 'cancelled'});
  await maya.change(visit, {notes: 'Private'});
  const elsewhere = await ana.bookAndPay(tom, at('18 10:00'));
  const claim = (person, invitation) =>
    person.call('claimInvitation', {body: {token: tokenOf(invitation)}});
  const merge = into => maya.call('mergeRecord', of(record, {intoId: into.id}));

  const old = await maya.ok('inviteRecord', of(record));
  world.clock.set(at('13 09:01'));
  expect((await claim(ana, old)).status).toBe(404);
  const invitation = await maya.ok('inviteRecord', of(record));
  expect((await merge(ana)).status, 'before anyone has answered').toBe(404);
  expect((await claim(ana, invitation)).status).toBe(200);
  expect((await claim(ben, invitation)).status).toBe(404);
  expect((await ana.call('getAppointment', of(visit))).status).toBe(404);
  expect(
    (await maya.ok('getPatient', of(record))).invitation.claimant,
  ).toMatchObject({id: ana.id, email: ana.email});
  expect(await maya.news()).toEqual(['invitation_claimed']);

  expect(await merge(ana)).toMatchObject(refusal(409, 'patient_busy'));
  await ana.change(elsewhere, {start: at('18 14:00')});
  expect((await merge(ana)).status).toBe(200);
  expect(await ana.appointment(visit)).toMatchObject({
    patientId: ana.id,
    notes: null,
    actions: expect.arrayContaining(['fill_survey', 'cancel']),
  });
  expect(
    (await ana.ok('listAppointments', {query: {view: 'needs_action'}})).items,
    'what was cancelled by phone is no news',
  ).toEqual([]);
  const phonesAt = async (specialist, appointment) => [
    ...(await specialist.ok('listPatients')).items.map(({phone}) => phone),
    (await specialist.appointment(appointment)).otherPhone,
  ];
  expect(await phonesAt(maya, visit)).toEqual(Array(2).fill(record.phone));
  expect(await phonesAt(tom, elsewhere)).toEqual([null, null]);
  await ana.ok('updateMe', {body: {phone: '07700 900123'}});
  expect(await phonesAt(maya, visit)).toEqual(Array(2).fill('07700 900123'));
  expect((await maya.ok('listPatients')).items).toMatchObject([{id: ana.id}]);
  world.clock.set(at('17 10:00'));
  await world.runDueWork();
  expect(await ana.news()).toEqual(
    expect.arrayContaining(['record_merged', 'visit_in_a_day']),
  );
});

test.for([
  ['withdrawInvitation', of],
  ['eraseRecord', of],
  ['deleteAccount', () => ({body: {currentPassword: PASSWORD}})],
])(
  'whoever has answered an invitation is told when %s ends it',
  async ([action, partsFor], {people, world}) => {
    const [maya, ana] = [await people.specialist(), await people.patient()];
    const record = await maya.addRecord();
    const invitation = await maya.ok('inviteRecord', of(record));
    await ana.ok('claimInvitation', {body: {token: tokenOf(invitation)}});
    const office = await postOffice(world);

    await maya.ok(action, partsFor(record));
    await world.runDueWork();
    expect(await ana.news()).toEqual(['invitation_ended']);
    expect(office.mails).toMatchObject([
      {to: ana.email, subject: 'An invitation was not approved'},
    ]);
  },
);

test('an account that a merge alone has linked is guarded while it waits, and takes its chat entries with it', async ({
  people,
  world,
}) => {
  const mail = await mailbox(world);
  const [maya, ana] = [
    await people.specialist(),
    await people.patient({confirmed: false}),
  ];
  const record = await maya.addRecord();
  const invitation = await maya.ok('inviteRecord', of(record));
  await ana.ok('claimInvitation', {body: {token: tokenOf(invitation)}});
  const token = await mail.tokenFor(ana.email);
  expect(
    await mail.visitor.call('previewSignInLink', {body: {token}}),
  ).toMatchObject(refusal(403, 'forbidden'));

  await maya.ok('mergeRecord', of(record, {intoId: ana.id}));
  const [thread] = (await ana.ok('listThreads')).items;
  await ana.ok(
    'sendMessage',
    of(thread, {clientId: crypto.randomUUID(), text: 'Hello'}),
  );
  await ana.ok('deleteAccount', {body: {currentPassword: PASSWORD}});
  expect(await maya.news()).not.toContain('message');
});

test('two records merge, one is erased alone, and the rest go with the specialist', async ({
  people,
  world,
}) => {
  const maya = await people.specialist();
  const [doris, twin, li] = [
    await maya.addRecord(),
    await maya.addRecord({displayName: 'D. Pratt', phone: '0113 496 0123'}),
    await maya.addRecord({displayName: 'Li Wen'}),
  ];
  const {body: visit} = await maya.enter(twin, at('11 10:00'));
  await maya.change(visit, {notes: 'Pratt has a stick'});
  const [ana, ben] = [await people.patient(), await people.patient()];
  for (const [person, record] of [
    [ana, twin],
    [ben, li],
  ]) {
    const token = tokenOf(await maya.ok('inviteRecord', of(record)));
    await person.ok('claimInvitation', {body: {token}});
  }
  await maya.ok('inviteRecord', of(doris));
  expect
    .soft(await maya.call('inviteRecord', of(li)), 'on a second device')
    .toMatchObject(refusal(409, 'action_not_allowed'));
  expect(
    await maya.call('mergeRecord', of(li, {intoId: twin.id})),
    'two people have answered',
  ).toMatchObject(refusal(409, 'action_not_allowed'));
  expect(
    await maya.ok('mergeRecord', of(twin, {intoId: doris.id})),
  ).toMatchObject({
    id: doris.id,
    phone: '0113 496 0123',
    nextVisitAt: visit.start,
  });

  expect(
    (await maya.ok('getPatient', of(doris))).invitation.claimant,
  ).toMatchObject({id: ana.id});
  expect((await maya.ok('listNotifications')).items).toMatchObject([
    {event: 'invitation_claimed', refId: li.id},
    {event: 'invitation_claimed', refId: doris.id},
  ]);

  const holding = word =>
    world.query(
      `select from patients item where item::text like '%${word}%' union all select from appointments item where item::text like '%${word}%'`,
    );
  const online = await maya.addService({mode: 'online'});
  const {body: call} = await maya.enter(li, at('06 09:00'), {
    serviceId: online.id,
  });
  expect(
    await maya.call('joinRoom', of(call)),
    'a record has no video room',
  ).toMatchObject(refusal(409, 'action_not_allowed'));
  await maya.ok('eraseRecord', of(doris));
  expect([await holding('Pratt'), await holding('0123')]).toEqual([[], []]);
  expect((await maya.enter(li, visit.start)).status).toBe(201);
  await maya.ok('deleteAccount', {body: {currentPassword: PASSWORD}});
  expect(await holding('Li Wen')).toEqual([]);
});

test('hours for one mode are joined only for its services', async ({
  people,
}) => {
  const rules = [
    {...hours([1], '09:00', '10:30')[0], mode: 'in_person'},
    ...hours([1], '10:30', '12:00'),
    {...hours([1], '18:00', '19:00')[0], mode: 'online'},
  ];
  const [maya, ana] = [
    await people.specialist({rules}),
    await people.patient(),
  ];
  const online = await maya.addService({mode: 'online'});
  expect(clockTimes(await ana.slots(maya, onDay('11')))).toEqual([
    '09:00',
    '10:00',
    '11:00',
  ]);
  expect(
    clockTimes(await ana.slots(maya, {...onDay('11'), serviceId: online.id})),
  ).toEqual(['10:30', '18:00']);
  expect(await ana.tryToBook(maya, at('11 18:00'))).toMatchObject(
    refusal(409, 'slot_unavailable'),
  );
});

test("a repeating block keeps the practice's clock, and is edited for one date or from a date on", async ({
  people,
  world,
}) => {
  const maya = await people.specialist();
  const starts = async (from: string, to: string) =>
    (
      await maya.ok('getDiary', {
        query: {from: `2027-${from}T00:00:00Z`, to: `2027-${to}T00:00:00Z`},
      })
    ).blocks.map(({start}) => start.slice(5, 16));
  world.clock.set('2027-03-01T09:00:00Z');
  const span = (day: string, hour: number) => ({
    start: `2027-${day}T${hour}:00:00Z`,
    end: `2027-${day}T${hour + 1}:00:00Z`,
  });
  const block = await maya.ok('addBlock', {
    body: {...span('03-10', 12), repeat: {everyWeeks: 1, until: '2027-04-14'}},
  });
  expect(await starts('03-20', '04-30')).toEqual([
    '03-24T12:00',
    '03-31T11:00',
    '04-07T11:00',
    '04-14T11:00',
  ]);
  const renamed = {
    ...span('03-10', 12),
    label: 'Team',
    repeat: {everyWeeks: 1},
  };
  expect((await maya.ok('editBlock', of(block, renamed))).id).toBe(block.id);
  const ana = await people.patient();
  expect(await ana.tryToBook(maya, '2027-03-31T11:00:00Z')).toMatchObject(
    refusal(409, 'slot_unavailable'),
  );

  await maya.ok(
    'editBlock',
    of(block, {...renamed, ...span('03-17', 15), date: '2027-03-17'}),
  );
  await maya.ok('removeBlock', {...of(block), query: {date: '2027-03-31'}});
  await maya.ok(
    'editBlock',
    of(block, {
      ...span('04-07', 13),
      date: '2027-04-07',
      scope: 'following',
      repeat: {everyWeeks: 2},
    }),
  );
  expect(await starts('03-09', '04-22')).toEqual([
    '03-10T12:00',
    '03-17T15:00',
    '03-24T12:00',
    '04-07T13:00',
    '04-21T13:00',
  ]);
  await ana.book(maya, '2027-03-31T11:00:00Z');

  const longSunday = {start: '2027-10-30T23:00Z', end: '2027-11-01T00:00Z'};
  await maya.ok('addBlock', {body: {...longSunday, repeat: {everyWeeks: 1}}});
  expect(await starts('11-06', '11-09')).toEqual(['11-07T00:00']);
});

test('requests are accepted automatically from nobody, from returning patients or from everyone', async ({
  people,
}) => {
  const maya = await people.specialist(FREE);
  const [ana, tom] = [await people.patient(), await people.patient()];
  const slots = await ana.slots(maya);
  await maya.change(await ana.book(maya, slots.pop()), {status: 'confirmed'});
  const statuses = async autoAccept => {
    await maya.ok('updateBookingSettings', {body: {autoAccept}});
    return [
      (await ana.book(maya, slots.pop())).status,
      (await tom.book(maya, slots.pop())).status,
    ];
  };
  expect(await statuses('never')).toEqual(['requested', 'requested']);
  expect(await statuses('returning')).toEqual(['confirmed', 'requested']);
  expect(await statuses('everyone')).toEqual(['confirmed', 'confirmed']);
  expect((await maya.news()).at(-1)).toBe('booked');

  await maya.ok('updateBookingSettings', {body: {autoAccept: 'never'}});
  expect(
    await maya.change(await ana.book(maya, slots.pop()), {
      start: at('06 09:00'),
    }),
    'a request would lapse the moment that it is moved into the past',
  ).toMatchObject(refusal(409, 'action_not_allowed'));
});

test('a price at the visit is marked paid and unpaid, and never meets the gateway', async ({
  people,
  world,
}) => {
  const maya = await people.specialist();
  const doris = await maya.addRecord();
  const [{body: first}] = [
    await maya.enter(doris, at('06 10:00')),
    await maya.enter(doris, at('06 11:00')),
  ];
  world.clock.set(at('06 12:00'));
  const owed = async () =>
    (await maya.ok('listAppointments', {query: {view: 'owed'}})).owed;
  expect(await owed()).toEqual([{priceMinor: 9600, currency: 'GBP'}]);
  await maya.change(first, {paidAtVisit: true});
  expect(await owed()).toEqual([{priceMinor: 4800, currency: 'GBP'}]);
  expect((await maya.change(first, {status: 'cancelled'})).body).toMatchObject({
    paymentStatus: 'paid',
    refundPending: false,
  });
  expect(
    (await maya.change(first, {paidAtVisit: false})).body.paymentStatus,
  ).toBe('none');
  expect(await world.query('select from ledger_entries')).toEqual([]);
});
