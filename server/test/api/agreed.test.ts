import {randomUUID} from 'node:crypto';
import {currencyDigits} from '@physio/contract';
import {expect} from 'vitest';
import {uploadPicture} from '../support/files';
import {limitRates, mailbox} from '../support/mailbox';
import {PROFILE} from '../support/people';
import {at, refusal, test} from '../support/useWorld';
import {logFor, planFor} from '../support/workouts';

const FREE = {service: {priceMinor: 0}};
const noticesOf = async patient =>
  (
    await patient.ok('listAppointments', {query: {view: 'needs_action'}})
  ).items.map(({id}) => id);

test('a price in rials or rupiahs reaches the gateway in ISO 4217 minor units', async ({
  people,
  world,
}) => {
  expect(
    ['COP', 'HUF', 'IDR', 'IRR', 'JPY', 'KWD', 'IQD'].map(currencyDigits),
  ).toEqual([2, 2, 2, 2, 0, 3, 3]);
  const maya = await people.specialist({
    service: {priceMinor: 9_000_000_000, currency: 'IRR'},
  });
  const {gateway} = world.ctx;
  const charged = [];
  world.ctx.gateway = {
    ...gateway,
    charge: request => (
      charged.push(request.amountMinor),
      gateway.charge(request)
    ),
  };
  await (await people.patient()).bookAndPay(maya, at('11 10:00'));
  expect(charged).toEqual([9_000_000_000]);
});

test('a booking is refused if its mode or length is no longer what the patient saw', async ({
  people,
}) => {
  const [ana, maya] = [await people.patient(), await people.specialist()];
  const seen = {
    expectedMode: 'in_person',
    expectedDurationMin: 60,
    expectedPriceMinor: 4800,
  };
  for (const body of [{mode: 'online'}, {mode: 'in_person', durationMin: 30}]) {
    await maya.ok('updateService', {params: {id: maya.service.id}, body});
    expect(await ana.tryToBook(maya, at('11 10:00'), seen)).toMatchObject(
      refusal(409, 'terms_changed', {terms: body}),
    );
  }
  await ana.book(maya, at('11 10:00'), {...seen, expectedDurationMin: 30});
  expect(await ana.tryToBook(maya, at('11 10:00'))).toMatchObject(
    refusal(409, 'slot_taken', {isOwnVisit: true}),
  );
});

test('coming visits follow a new address and their patients are mailed it, unless the specialist keeps them', async ({
  people,
  world,
}) => {
  const mail = await mailbox(world);
  const [ana, maya] = [await people.patient(), await people.specialist()];
  const past = await ana.bookAndPay(maya, at('06 12:00'));
  const coming = await ana.bookAndPay(maya, at('11 10:00'));
  world.clock.set(at('06 14:00'));
  const addressOf = async visit => (await ana.appointment(visit)).address;

  await maya.ok('putMyProfile', {body: {...PROFILE, address: '99 New Road'}});
  expect([await addressOf(past), await addressOf(coming)]).toEqual([
    PROFILE.address,
    '99 New Road',
  ]);
  expect((await ana.news()).at(-1)).toBe('address_changed');
  const {text} = (await mail.mailsTo(ana.email)).at(-1);
  expect(text).toContain('99 New Road');
  expect(text).toContain(`/app/visits/${coming.id}`);

  await maya.ok('putMyProfile', {
    body: {...PROFILE, address: '5 Third Lane', visitsKeepAddress: true},
  });
  expect(await addressOf(coming)).toBe('99 New Road');
  await ana.change(coming, {start: at('12 10:00')});
  expect(await addressOf(coming)).toBe('5 Third Lane');
});

test('a day off leaves the visit under way and the unticked one, and the rest keep a notice past their start', async ({
  people,
  world,
}) => {
  const [ana, maya] = [await people.patient(), await people.specialist()];
  const [begun, cancelled, kept] = [
    await ana.bookAndPay(maya, at('11 09:00')),
    await ana.bookAndPay(maya, at('11 10:00')),
    await ana.bookAndPay(maya, at('11 12:00')),
  ];
  world.clock.set(at('11 09:55'));
  const day = {startDate: '2027-01-11', endDate: '2027-01-11'};
  expect(
    await maya.call('addTimeOff', {body: {...day, overVisits: 'ask'}}),
  ).toMatchObject(
    refusal(409, 'visits_affected', {
      visits: [{id: cancelled.id}, {id: kept.id}],
    }),
  );
  await maya.ok('addTimeOff', {
    body: {
      ...day,
      overVisits: 'cancel',
      cancelVisitIds: [cancelled.id],
      keepVisitIds: [kept.id],
    },
  });
  await maya.ok('addTimeOff', {body: day});
  expect((await maya.ok('listTimeOff')).items).toHaveLength(1);
  expect((await ana.ok('listAppointments')).items).toMatchObject([
    {id: begun.id, paymentStatus: 'paid'},
    {status: 'cancelled', paymentStatus: 'refunded'},
    {status: 'confirmed'},
  ]);
  world.clock.set(at('11 11:30'));
  expect(await noticesOf(ana)).toEqual([cancelled.id]);

  // A replacement that is never paid for brings the notice back.
  await ana.book(maya, at('13 10:00'));
  expect(await noticesOf(ana)).not.toContain(cancelled.id);
  world.clock.set(at('11 12:00'));
  await world.runDueWork();
  expect(await noticesOf(ana)).toEqual([cancelled.id]);
  expect(
    (
      await maya.call('addExtraHours', {
        body: {date: '2027-01-10', startTime: '09:00', endTime: '10:00'},
      })
    ).status,
  ).toBe(400);
});

test('the patient hears of each mark, which can be undone until they review the visit', async ({
  people,
  world,
}) => {
  const [ana, maya] = [await people.patient(), await people.specialist()];
  const visit = await ana.bookAndPay(maya, at('06 12:00'));
  world.clock.set(visit.end);
  await maya.change(visit, {status: 'no_show'});
  expect((await ana.news()).at(-1)).toBe('no_show');
  await maya.change(visit, {status: 'completed'});
  expect((await maya.change(visit, {status: 'confirmed'})).body.status).toBe(
    'confirmed',
  );
  expect(await ana.news()).not.toContain('completed');
  await maya.change(visit, {status: 'completed'});
  expect((await ana.news()).at(-1)).toBe('completed');
  await ana.ok('createReview', {body: {appointmentId: visit.id, stars: 5}});
  expect(await maya.change(visit, {status: 'confirmed'})).toMatchObject(
    refusal(409, 'action_not_allowed'),
  );

  await maya.change(visit, {notes: 'From the desk', expectedNotes: ''});
  expect(
    await maya.change(visit, {notes: 'From the phone', expectedNotes: ''}),
  ).toMatchObject(refusal(409, 'notes_changed', {notes: 'From the desk'}));
});

test('a request that is confirmed while the app is closed gets its reminder by mail, and both sides hear of one that lapses', async ({
  people,
  world,
}) => {
  const mail = await mailbox(world);
  const [ana, maya] = [await people.patient(), await people.specialist(FREE)];
  const visit = await ana.book(maya, at('11 10:00'));
  await ana.book(maya, at('08 10:00'));
  await maya.change(visit, {status: 'confirmed'});
  await world.runDueWork();
  world.clock.set(at('10 10:00'));
  const mails = await mail.mailsTo(ana.email);
  expect(mails.filter(({subject}) => /reminder/i.test(subject))).toMatchObject([
    {text: expect.stringContaining(PROFILE.address)},
  ]);
  expect(await ana.news()).toContain('unanswered');
  expect(await maya.news()).toContain('request_lapsed');
});

test('a rejected specialist keeps their notes and nothing else, until they are verified again', async ({
  people,
  world,
}) => {
  const [ana, maya] = [await people.patient(), await people.specialist()];
  const visit = await ana.bookAndPay(maya, at('06 12:00'));
  const photo = await uploadPicture(ana);
  await ana.ok('attachPhoto', {
    params: {id: visit.id},
    body: {clientId: randomUUID(), mediaId: photo.id},
  });
  const coming = await ana.bookAndPay(maya, at('11 12:00'));
  world.clock.set(visit.end);
  await maya.change(visit, {notes: 'Mine'});
  const [thread] = (await maya.ok('listThreads')).items;
  const answers = async () =>
    (
      await Promise.all([
        maya.call('listPatientSurveys', {params: {id: ana.id}}),
        maya.call('downloadMedia', {params: {id: photo.id}}),
        maya.call('sendMessage', {
          params: {id: thread.id},
          body: {clientId: randomUUID(), text: 'Hello'},
        }),
        maya.call('createPlan', {body: planFor(ana)}),
        maya.enter(ana, at('12 10:00')),
      ])
    ).map(({status}) => status < 300);

  const plan = await maya.ok('createPlan', {body: planFor(ana)});
  await people.judge(maya, {status: 'rejected'});
  await ana.ok('logSession', {body: logFor(plan)});
  expect(await maya.news()).not.toContain('session_logged');
  expect(await maya.appointment(visit)).toMatchObject({
    survey: null,
    notes: 'Mine',
  });
  expect((await ana.appointment(coming)).actions).not.toContain('book_again');
  expect(await answers()).toEqual(Array(5).fill(false));
  expect(
    (await maya.ok('putMyProfile', {body: {...PROFILE, bio: 'Corrected'}}))
      .status,
  ).toBe('pending');
  expect(await answers()).toEqual(Array(5).fill(false));
  await people.judge(maya, {status: 'verified'});
  expect(await answers()).toEqual(Array(5).fill(true));
});

test('strangers on one network hold at most 30 of a diary’s visits, and a blocked account none', async ({
  people,
  world,
}) => {
  const maya = await people.specialist(FREE);
  const [known, ...strangers] = await Promise.all(
    Array.from({length: 5}, () => people.patient()),
  );
  const slots = await known.slots(maya);
  await maya.change(await known.book(maya, slots.pop()), {status: 'confirmed'});
  limitRates(world);
  for (const stranger of strangers.slice(0, 3))
    expect((await stranger.bookCourse(maya, slots.splice(0, 10))).status).toBe(
      201,
    );
  expect(await strangers[3].tryToBook(maya, slots[0])).toMatchObject(
    refusal(409, 'limit_reached'),
  );
  await known.book(maya, slots.pop());

  const [hoarder] = strangers;
  const {declinedVisitIds} = await maya.ok('blockAccount', {
    body: {accountId: hoarder.id},
  });
  expect(declinedVisitIds).toHaveLength(10);
  expect(await hoarder.tryToBook(maya, slots[0])).toMatchObject(
    refusal(409, 'not_bookable'),
  );
  await strangers[3].book(maya, slots[0]);
  await maya.ok('unblockAccount', {params: {id: hoarder.id}});
  await hoarder.book(maya, slots[1]);

  await maya.ok('updateBookingSettings', {body: {autoAccept: 'everyone'}});
  const offersBlock = async patient =>
    (
      await maya.appointment(await patient.book(maya, slots.pop()))
    ).actions.includes('block_account');
  expect([await offersBlock(hoarder), await offersBlock(known)]).toEqual([
    true,
    false,
  ]);
});

test('a sick leave over many visits cancels them all in batches, and after a failure due work finishes it', async ({
  people,
  world,
}) => {
  const [ana, maya] = [await people.patient(), await people.specialist()];
  const slots = await ana.slots(maya, {from: at('11 00:00')});
  for (let count = 0; count < 5; count++)
    await ana.pay(
      (await ana.bookCourse(maya, slots.splice(0, 12))).body.appointments[0],
    );
  const visits = () =>
    world.query(
      'select id, status, payment_status from appointments order by starts_at',
    );
  const ids = (await visits()).map(({id}) => id);
  const leave = (endDate, cancelVisitIds) =>
    maya.ok('addTimeOff', {
      body: {
        startDate: '2027-01-11',
        endDate,
        overVisits: 'cancel',
        cancelVisitIds,
      },
    });

  await leave('2027-01-14', ids);
  expect(
    (await visits()).filter(({status}) => status === 'cancelled'),
  ).toHaveLength(32);

  await world.query(
    `alter table appointment_events add constraint broken check (kind <> 'cancelled') not valid`,
  );
  await leave('2027-01-20', ids).finally(() =>
    world.query('alter table appointment_events drop constraint broken'),
  );
  await ana.change({id: ids.at(-1)}, {start: at('25 10:00')});
  await world.runDueWork();
  expect((await visits()).map(visit => visit.paymentStatus)).toEqual([
    ...Array(59).fill('refunded'),
    'paid',
  ]);
});
