import {randomUUID} from 'node:crypto';
import {expect} from 'vitest';
import {mailbox} from '../support/mailbox';
import {hours, PASSWORD} from '../support/people';
import {at, clockTimes, onDay, refusal, test} from '../support/useWorld';

const join = (patient, {service}, more = {}) =>
  patient.ok('joinWaitlist', {
    body: {clientId: randomUUID(), serviceId: service.id, ...more},
  });
const answer = (patient, name, {id}) =>
  patient.call(name, {params: {id}, body: {clientId: randomUUID()}});

/** The offer of each patient's first entry, once due work has run. */
async function offers(world, ...patients) {
  await world.runDueWork();
  return Promise.all(
    patients.map(
      async patient =>
        (await patient.ok('listWaitlist')).items[0]?.offer?.start ?? null,
    ),
  );
}

/** Books a time for a practice record, and returns what frees it again. */
async function occupy(specialist, start: string) {
  const {body: visit} = await specialist.enter(
    await specialist.addRecord(),
    start,
  );
  return async () =>
    (await specialist.change(visit, {status: 'cancelled'})).body;
}

test('a cancelled time is held for the longest waiter whom it suits, and their move is offered on', async ({
  people,
  world,
}) => {
  const mail = await mailbox(world);
  const maya = await people.specialist();
  const evenings = await people.patient({
    suitableTimes: {weekdays: [], dayParts: ['evening']},
  });
  const [ana, tom, stranger] = [
    await people.patient(),
    await people.patient(),
    await people.patient(),
  ];
  const free = await occupy(maya, at('11 10:00'));
  const visit = await ana.bookAndPay(maya, at('18 10:00'));
  await join(evenings, maya);
  const entry = await join(ana, maya, {appointmentId: visit.id});
  await join(tom, maya);

  const cancelled = await free();
  expect(await offers(world, evenings, ana, tom)).toEqual([
    null,
    at('11 10:00'),
    null,
  ]);
  expect((await ana.ok('listWaitlist')).items[0].offer.expiresAt).toBe(
    at('06 11:00'),
  );
  expect((await mail.mailsTo(ana.email)).at(-1).text).toMatch(/\/app\/home/);
  expect(await stranger.tryToBook(maya, at('11 10:00'))).toMatchObject(
    refusal(409, 'slot_taken'),
  );
  expect((await ana.appointment(visit)).start, 'nothing moves untapped').toBe(
    at('18 10:00'),
  );
  expect((await ana.ok('listAppointments')).items).toHaveLength(1);
  expect((await maya.appointment(cancelled)).refill).toBe('offered');

  expect((await answer(ana, 'acceptOffer', entry)).body).toMatchObject({
    id: visit.id,
    start: at('11 10:00'),
    paymentStatus: 'paid',
  });
  expect((await maya.appointment(cancelled)).refill).toBe('refilled');
  expect(await offers(world, tom)).toEqual([at('18 10:00')]);
  expect((await ana.ok('listWaitlist')).items).toEqual([]);
});

test.for([
  ['books', (ana, omar) => ana.tryToBook(omar, at('11 10:00'))],
  ['moves a visit', (ana, _, own) => ana.change(own, {start: at('11 10:00')})],
  ['is booked', (ana, omar) => omar.enter(ana, at('11 10:30'))],
  [
    'has a record merged',
    async (ana, omar) => {
      const {id} = await omar.addRecord();
      await omar.enter({id}, at('11 10:30'));
      const {url} = await omar.ok('inviteRecord', {params: {id}});
      await ana.ok('claimInvitation', {body: {token: url.split('/').at(-1)}});
      return omar.call('mergeRecord', {params: {id}, body: {intoId: ana.id}});
    },
  ],
])(
  'an offer is no visit, and passes on when its patient %s elsewhere at its time',
  async ([, act], {people, world}) => {
    const [maya, omar] = [await people.specialist(), await people.specialist()];
    const [ana, tom] = [await people.patient(), await people.patient()];
    const own = await ana.bookAndPay(omar, at('18 10:00'));
    const free = await occupy(maya, at('11 10:00'));
    await join(ana, maya);
    await join(tom, maya);
    await free();
    expect(await offers(world, ana, tom)).toEqual([at('11 10:00'), null]);

    const {body} = await ana.tryToBook(maya, at('11 10:00'), {
      serviceId: (await maya.addService()).id,
    });
    expect
      .soft([body.code, body.isOwnVisit])
      .toEqual(['slot_taken', undefined]);
    expect.soft(await ana.slots(omar, onDay('11'))).toContain(at('11 10:00'));
    expect((await act(ana, omar, own)).status).toBeLessThan(300);
    expect(await offers(world, ana, tom)).toEqual([null, at('11 10:00')]);
    expect((await ana.ok('listWaitlist')).items).toHaveLength(1);
    expect(await ana.news()).toContain('offer_withdrawn');
  },
);

test('a time that a patient has left is offered to the next, and not back to them', async ({
  people,
  world,
}) => {
  const maya = await people.specialist();
  const [ana, tom] = [await people.patient(), await people.patient()];
  const visit = await ana.bookAndPay(maya, at('11 10:00'));
  await join(ana, maya, {appointmentId: visit.id});
  const entry = await join(tom, maya);
  await ana.change(visit, {start: at('18 10:00')});
  expect(await offers(world, ana, tom)).toEqual([null, at('11 10:00')]);

  await answer(tom, 'declineOffer', entry);
  await tom.change(await tom.bookAndPay(maya, at('20 10:00')), {
    status: 'cancelled',
  });
  expect(await offers(world, ana, tom)).toEqual([null, null]);
});

test.for([
  [
    'is blocked',
    (maya, ana) => maya.ok('blockAccount', {body: {accountId: ana.id}}),
  ],
  [
    'waits for a specialist who is rejected',
    (maya, _, people) => people.judge(maya, {status: 'rejected'}),
  ],
  [
    'waits for a specialist who leaves',
    maya => maya.ok('deleteAccount', {body: {currentPassword: PASSWORD}}),
  ],
])(
  'an account that %s loses its offer at once, and is told that its wait is over',
  async ([, act], {people, world}) => {
    const [maya, ana] = [await people.specialist(), await people.patient()];
    await ana.bookAndPay(maya, at('18 10:00'));
    const entry = await join(ana, maya);
    await (
      await occupy(maya, at('11 10:00'))
    )();
    expect(await offers(world, ana)).toEqual([at('11 10:00')]);

    await act(maya, ana, people);
    expect((await answer(ana, 'acceptOffer', entry)).body.code).toMatch(
      /^(hold_expired|not_found)$/,
    );
    await world.runDueWork();
    expect(
      await world.query(`select from appointments where hold_reason = 'offer'`),
    ).toEqual([]);
    expect((await ana.ok('listWaitlist')).items).toEqual([]);
    expect(
      (await ana.news()).filter(event => /offer|waitlist/.test(event)),
    ).toEqual(['offered', 'waitlist_ended']);
  },
);

test('a declined or lapsed offer passes on, and after three the time is public', async ({
  people,
  world,
}) => {
  const maya = await people.specialist();
  const patients = [];
  for (let count = 0; count < 4; count++) patients.push(await people.patient());
  const start = at('11 10:00');
  const free = await occupy(maya, start);
  const entries = [];
  for (const patient of patients) entries.push(await join(patient, maya));
  await free();

  expect(await offers(world, ...patients)).toEqual([start, null, null, null]);
  await answer(patients[0], 'declineOffer', entries[0]);
  expect(await offers(world, ...patients)).toEqual([null, start, null, null]);
  world.clock.set(at('06 11:00'));
  expect(await answer(patients[1], 'acceptOffer', entries[1])).toMatchObject(
    refusal(409, 'hold_expired'),
  );
  expect(await offers(world, ...patients)).toEqual([null, null, start, null]);
  await answer(patients[2], 'declineOffer', entries[2]);
  expect(await offers(world, ...patients)).toEqual([null, null, null, null]);

  await (
    await occupy(maya, start)
  )();
  expect(
    await offers(world, ...patients),
    'nobody is offered one time twice',
  ).toEqual([null, null, null, start]);
  await maya.ok('withdrawOffer', {params: {id: entries[3].id}});
  expect((await maya.enter(await maya.addRecord(), start)).status).toBe(201);
  expect((await patients[3].news()).at(-1)).toBe('offer_withdrawn');
});

test("an evening's offer lasts until 10:00 on the patient's clock, and a near time is told to all and held for none", async ({
  people,
  world,
}) => {
  const maya = await people.specialist();
  const [ana, tom] = [
    await people.patient({timeZone: 'Europe/Berlin'}),
    await people.patient(),
  ];
  const [freeFar, freeNear] = [
    await occupy(maya, at('11 10:00')),
    await occupy(maya, at('06 12:00')),
  ];
  await join(ana, maya);
  await join(tom, maya);
  await freeNear();
  expect(await offers(world, ana, tom)).toEqual([null, null]);
  expect([await ana.news(), await tom.news()]).toEqual([
    ['time_free'],
    ['time_free'],
  ]);

  await tom.bookAndPay(maya, at('06 12:00'));
  await world.runDueWork();
  expect((await tom.ok('listWaitlist')).items, 'he has his time').toEqual([]);

  world.clock.set(at('06 19:30'));
  await freeFar();
  await world.runDueWork();
  const [entry] = (await ana.ok('listWaitlist')).items;
  expect(entry.offer.expiresAt).toBe(at('07 09:00'));
  expect((await answer(ana, 'acceptOffer', entry)).body).toMatchObject({
    id: entry.id,
    offer: {start: at('11 10:00')},
  });
  await ana.bookAndPay(maya, at('11 10:00'));
  expect((await ana.ok('listWaitlist')).items).toEqual([]);
});

test('time comes free by a lapsed hold, a removed block and new hours, and an entry ends after three lapsed offers', async ({
  people,
  world,
}) => {
  const maya = await people.specialist({rules: hours([1], '09:00', '11:00')});
  const [ana, tom] = [await people.patient(), await people.patient()];
  await tom.book(maya, at('11 09:00'));
  const block = await maya.ok('addBlock', {
    body: {start: at('11 10:00'), end: at('11 11:00')},
  });
  await join(ana, maya, {to: at('13 00:00')});

  world.clock.set(at('06 09:15'));
  expect(await offers(world, ana)).toEqual([at('11 09:00')]);
  world.clock.set(at('06 12:00'));
  await maya.ok('removeBlock', {params: {id: block.id}});
  expect(await offers(world, ana)).toEqual([at('11 10:00')]);
  world.clock.set(at('06 15:00'));
  await maya.ok('putAvailability', {
    body: {rules: hours([1, 2], '09:00', '11:00')},
  });
  expect(await offers(world, ana)).toEqual([at('12 09:00')]);
  world.clock.set(at('06 18:00'));
  await world.runDueWork();
  expect((await ana.ok('listWaitlist')).items).toEqual([]);
  expect((await ana.news()).at(-1)).toBe('waitlist_ended');
  expect(await ana.slots(maya, {to: at('13 00:00')})).toHaveLength(4);

  const services = await Promise.all(
    Array.from({length: 6}, () => maya.addService()),
  );
  for (const service of services.slice(1)) await join(tom, {service});
  await expect(join(tom, {service: services[0]})).rejects.toThrow(
    /limit_reached/,
  );
});

test('best times touch a visit and can be booked, unless they are switched off', async ({
  people,
}) => {
  const maya = await people.specialist({
    rules: hours([1], '09:00', '14:00'),
    profile: {bufferMin: 10},
  });
  const ana = await people.patient();
  await maya.enter(await maya.addRecord(), at('11 11:30'));
  const list = async () => {
    const {slots, best} = await ana.ok('getSlots', {
      params: {id: maya.id},
      query: {serviceId: maya.service.id, ...onDay('11')},
    });
    return [clockTimes(slots), clockTimes(best)];
  };
  const [slots, best] = await list();
  expect(best).toEqual(['10:20', '12:40']);
  expect(slots).not.toContain('10:20');
  await ana.change(await ana.book(maya, at('11 10:20')), {status: 'cancelled'});

  await maya.ok('updateBookingSettings', {body: {marksBestTimes: false}});
  expect(await list()).toEqual([slots, []]);
  expect((await ana.tryToBook(maya, at('11 10:20'))).status).toBe(409);
});

test('every suggestion puts suitable times first, and booking again brings the latest answers', async ({
  people,
  world,
}) => {
  const maya = await people.specialist({
    rules: hours([2, 4, 5], '09:00', '19:00'),
    service: {priceMinor: 0},
  });
  const ana = await people.patient({
    suitableTimes: {weekdays: [2, 4], dayParts: ['evening']},
  });
  await occupy(maya, at('12 17:00'));
  const {body} = await ana.tryToBook(maya, at('12 17:00'));
  expect(body.alternatives).toEqual([
    at('12 18:00'),
    at('14 17:00'),
    at('14 18:00'),
  ]);

  const friday = await ana.book(maya, at('08 09:00'));
  await maya.change(friday, {status: 'confirmed'});
  world.clock.set(at('07 09:00'));
  await ana.book(maya, at('22 09:00'), {
    survey: {
      bodyArea: 'hip',
      onsetDate: '2027-01-05',
      pain: 3,
      description: 'Newer',
    },
  });
  const {survey, suggestions} = await ana.ok('getRebooking', {
    params: {id: friday.id},
  });
  expect(survey.description).toBe('Newer');
  expect(suggestions.map(({start}) => start).sort()).toEqual([
    at('12 18:00'),
    at('14 17:00'),
    at('14 18:00'),
  ]);
});
