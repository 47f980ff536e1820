import {randomUUID} from 'node:crypto';
import {describe, expect} from 'vitest';
import {EVERY_DAY, hours, SURVEY} from '../support/people';
import {at, clockTimes, onDay, refusal, test} from '../support/useWorld';

const MONDAY_MORNING = hours([1], '09:00', '12:00');
const FREE = {priceMinor: 0};

describe('slots', () => {
  test('come from the hours, less time off, blocks and visits', async ({
    people,
  }) => {
    const maya = await people.specialist({rules: MONDAY_MORNING});
    const [ana, tom] = [await people.patient(), await people.patient()];
    expect(await ana.slots(maya)).toEqual(
      ['11', '18'].flatMap(day =>
        ['09', '10', '11'].map(hour => at(`${day} ${hour}:00`)),
      ),
    );
    await tom.book(maya, at('11 10:00'));
    await maya.ok('addBlock', {
      body: {start: at('11 11:30'), end: at('11 11:45')},
    });
    await maya.ok('addTimeOff', {
      body: {startDate: '2027-01-18', endDate: '2027-01-18'},
    });
    await maya.ok('addExtraHours', {
      body: {date: '2027-01-12', startTime: '23:00', endTime: '24:00'},
    });
    expect(await ana.slots(maya)).toEqual([at('11 09:00'), at('12 23:00')]);
  });

  test("carry the practice's offsets and the next start beyond the range", async ({
    world,
    people,
  }) => {
    const maya = await people.specialist({
      rules: MONDAY_MORNING,
      profile: {timeZone: 'america/new_york'},
    });
    const ana = await people.patient();
    world.clock.set('2027-03-01T20:00:00Z');
    const query = {
      serviceId: maya.service.id,
      from: '2027-03-09T00:00:00Z',
      to: '2027-03-10T00:00:00Z',
    };
    expect(await ana.ok('getSlots', {params: {id: maya.id}, query})).toEqual({
      timeZone: 'America/New_York',
      slots: [],
      best: [],
      nextSlot: '2027-03-15T13:00:00.000Z',
      offsets: [
        {from: '2027-03-01T00:00:00.000Z', offsetMin: -300},
        {from: '2027-03-14T07:00:00.000Z', offsetMin: -240},
      ],
    });
  });

  test("leave out the patient's own visits elsewhere, and move no other start", async ({
    people,
  }) => {
    const maya = await people.specialist({rules: MONDAY_MORNING});
    const owen = await people.specialist({service: {durationMin: 30}});
    const ana = await people.patient();
    await ana.book(owen, at('11 09:30'));
    expect(clockTimes(await ana.slots(maya, onDay('11')))).toEqual([
      '10:00',
      '11:00',
    ]);
    expect(await ana.tryToBook(maya, at('11 09:00'))).toMatchObject(
      refusal(409, 'patient_busy'),
    );
  });

  test('keep a buffer around visits, whose starts count as taken', async ({
    people,
  }) => {
    const maya = await people.specialist({
      rules: hours([1], '09:00', '13:00'),
      profile: {bufferMin: 15},
    });
    const [ana, tom] = [await people.patient(), await people.patient()];
    await tom.book(maya, at('11 10:00'));
    expect(clockTimes(await ana.slots(maya, onDay('11')))).toEqual(['11:15']);
    expect(await ana.tryToBook(maya, at('11 11:00'))).toMatchObject(
      refusal(409, 'slot_taken'),
    );
  });

  test.for([
    ['2 hours ahead', '2027-01-11T07:00:00.000Z', true],
    ['a moment under 2 hours ahead', '2027-01-11T07:00:00.001Z', false],
    ['60 days ahead', '2026-11-12T09:00:00.000Z', true],
    ['a moment over 60 days ahead', '2026-11-12T08:59:59.999Z', false],
  ])('at %s', async ([, now, bookable], {world, people}) => {
    const maya = await people.specialist();
    const ana = await people.patient();
    world.clock.set(now as string);
    expect((await ana.slots(maya, onDay('11'))).includes(at('11 09:00'))).toBe(
      bookable,
    );
    const survey = {...SURVEY, onsetDate: '2026-10-01'};
    expect(await ana.tryToBook(maya, at('11 09:00'), {survey})).toMatchObject(
      bookable ? {status: 201} : refusal(409, 'slot_unavailable'),
    );
  });
});

describe('a booking', () => {
  test('keeps its own copy of the service and address', async ({people}) => {
    const maya = await people.specialist();
    const ana = await people.patient();
    const visit = await ana.book(maya, '2027-01-11T11:00:00+01:00');
    await maya.ok('updateService', {
      params: {id: maya.service.id},
      body: {name: 'Other', priceMinor: 9900, durationMin: 30, archived: true},
    });
    expect(await maya.appointment(visit)).toMatchObject({
      patientName: 'Ana Silva',
      serviceName: 'Follow-up visit',
      start: at('11 10:00'),
      end: at('11 11:00'),
      address: '12 Park Row, Leeds',
      priceMinor: 4800,
      status: 'requested',
      paymentStatus: 'pending',
      holdExpiresAt: at('06 09:15'),
      survey: {...SURVEY, photoUrls: []},
    });
    expect(await ana.tryToBook(maya, at('12 10:00'))).toMatchObject(
      refusal(409, 'not_bookable'),
    );
  });

  test('that loses gets the three nearest times', async ({people}) => {
    const maya = await people.specialist();
    const [ana, tom] = [await people.patient(), await people.patient()];
    const replies = await Promise.all(
      [ana, tom].map(patient => patient.tryToBook(maya, at('11 10:00'))),
    );
    expect(replies.map(reply => reply.status).sort()).toEqual([201, 409]);
    expect(replies.find(reply => reply.status === 409).body).toEqual({
      code: 'slot_taken',
      message: 'Slot just taken',
      alternatives: [at('11 09:00'), at('11 11:00'), at('11 12:00')],
    });
  });

  test('by one patient with two specialists at once happens once', async ({
    people,
  }) => {
    const specialists = [await people.specialist(), await people.specialist()];
    const ana = await people.patient();
    const replies = await Promise.all(
      specialists.map(one => ana.tryToBook(one, at('11 10:00'))),
    );
    expect(replies.map(reply => reply.body.code).sort()).toEqual([
      'patient_busy',
      undefined,
    ]);
  });

  test('needs a start that the picker could have offered', async ({people}) => {
    const maya = await people.specialist({
      rules: hours([1], '09:00', '15:00'),
      service: FREE,
    });
    const short = await maya.addService({durationMin: 20, ...FREE});
    const [ana, tom] = [await people.patient(), await people.patient()];
    for (const start of [
      '11 09:07',
      '11 09:20',
      '11 08:00',
      '11 15:00',
      '12 09:00',
      '11 09:00:30',
    ]) {
      expect(await ana.tryToBook(maya, at(start))).toMatchObject(
        refusal(409, 'slot_unavailable'),
      );
    }
    const other = await tom.book(maya, at('11 09:00'), {serviceId: short.id});
    expect(await ana.slots(maya)).not.toContain(at('11 10:00'));
    const stillFree = await ana.book(maya, at('11 10:00'));
    await ana.change(stillFree, {status: 'cancelled'});
    await tom.change(other, {start: at('18 09:00')});
    await ana.book(maya, at('11 10:20'));
  });

  test('may use a start stepped from a block that is gone', async ({
    people,
  }) => {
    const maya = await people.specialist();
    const ana = await people.patient();
    const block = await maya.ok('addBlock', {
      body: {start: at('11 09:00'), end: at('11 09:25')},
    });
    await maya.ok('removeBlock', {params: {id: block.id}});
    expect((await ana.tryToBook(maya, at('11 10:25'))).status).toBe(201);
    expect((await ana.tryToBook(maya, at('12 10:25'))).status).toBe(409);
  });

  test('sent again returns the appointment as it now stands', async ({
    people,
  }) => {
    const maya = await people.specialist();
    const [ana, tom] = [await people.patient(), await people.patient()];
    const once = {clientId: randomUUID()};
    const visits = await Promise.all(
      [1, 2, 3, 4].map(() => ana.book(maya, at('11 10:00'), once)),
    );
    expect(new Set(visits.map(visit => visit.id)).size).toBe(1);
    await ana.change(visits[0], {status: 'cancelled'});
    expect(await ana.book(maya, at('11 10:00'), once)).toMatchObject({
      id: visits[0].id,
      status: 'cancelled',
    });
    expect(await ana.tryToBook(maya, at('11 11:00'), once)).toMatchObject(
      refusal(409, 'client_id_reused'),
    );
    expect((await tom.book(maya, at('11 11:00'), once)).patientId).toBe(tom.id);
  });

  test('that failed is not remembered', async ({people}) => {
    const maya = await people.specialist();
    const ana = await people.patient();
    const clientId = randomUUID();
    expect(
      await ana.tryToBook(maya, at('11 10:00'), {
        clientId,
        expectedPriceMinor: 4000,
      }),
    ).toMatchObject(
      refusal(409, 'price_changed', {
        price: {priceMinor: 4800, currency: 'GBP'},
      }),
    );
    expect(
      (
        await ana.tryToBook(maya, at('11 10:00'), {
          clientId,
          expectedPriceMinor: 4800,
        })
      ).status,
    ).toBe(201);
  });

  test('is limited to 3 unpaid holds and 10 unconfirmed visits', async ({
    world,
    people,
  }) => {
    const maya = await people.specialist({
      rules: hours(EVERY_DAY, '00:00', '24:00'),
    });
    const serviceId = (await maya.addService(FREE)).id;
    const ana = await people.patient();
    for (const hour of [10, 11, 12]) await ana.book(maya, at(`11 ${hour}:00`));
    expect(await ana.tryToBook(maya, at('11 13:00'))).toMatchObject(
      refusal(409, 'limit_reached'),
    );
    for (let hour = 10; hour < 17; hour++)
      await ana.book(maya, at(`12 ${hour}:00`), {serviceId});
    expect(
      await ana.tryToBook(maya, at('13 10:00'), {serviceId}),
    ).toMatchObject(refusal(409, 'limit_reached'));
    world.clock.set(at('06 09:15'));
    expect((await ana.tryToBook(maya, at('11 13:00'))).status).toBe(201);
  });

  test.for([
    [{pain: 11}, 'survey.pain'],
    [{pain: 2.5}, 'survey.pain'],
    [{bodyArea: 'ear'}, 'survey.bodyArea'],
    [{onsetDate: '2027-02-30'}, 'survey.onsetDate'],
    [{onsetDate: '2027-01-08'}, 'survey.onsetDate'],
    [{description: 'x'.repeat(1001)}, 'survey.description'],
    [{description: 'a\u0000b'}, 'survey.description'],
  ])(
    'with a bad survey names the field and stores nothing (%#)',
    async ([fault, field], {world, people}) => {
      const [maya, ana] = [await people.specialist(), await people.patient()];
      const reply = await ana.tryToBook(maya, at('11 10:00'), {
        survey: {...SURVEY, ...(fault as object)},
      });
      expect(reply.status).toBe(400);
      expect(Object.keys(reply.body.fields)).toEqual([field]);
      expect(await world.query('select id from appointments')).toEqual([]);
    },
  );

  test('keeps any text as it was typed', async ({people}) => {
    const [maya, ana] = [await people.specialist(), await people.patient()];
    const description = `'); drop table users; -- <b>$1</b>\n\\ ${'🦵'.repeat(950)}`;
    const visit = await ana.book(maya, at('11 10:00'), {
      survey: {...SURVEY, description},
    });
    expect((await maya.appointment(visit)).survey.description).toBe(
      description,
    );
  });
});

describe('the database itself', () => {
  const copy = (visit, {patientId, specialistId}, shift: string) => `
    insert into appointments (booking_id, patient_id, specialist_id, service_id, service_name, mode, price_minor,
      currency, starts_at, ends_at, status, payment_method, payment_status, created_at)
    select id, '${patientId}', '${specialistId}', service_id, service_name, mode, 0, currency,
      starts_at + interval '${shift}', ends_at + interval '${shift}', 'confirmed', 'free', 'none', created_at
    from appointments where id = '${visit.id}' returning id`;

  test('refuses an overlap that is inserted past the code', async ({
    world,
    people,
  }) => {
    const [maya, owen] = [await people.specialist(), await people.specialist()];
    const [ana, tom] = [await people.patient(), await people.patient()];
    const visit = await ana.book(maya, at('11 10:00'));
    const sameSpecialist = {patientId: tom.id, specialistId: maya.id};
    await expect(
      world.query(copy(visit, sameSpecialist, '59 min')),
    ).rejects.toThrow('specialist_has_one_visit_at_a_time');
    await expect(
      world.query(
        copy(visit, {patientId: ana.id, specialistId: owen.id}, '-1 min'),
      ),
    ).rejects.toThrow('patient_has_one_visit_at_a_time');
    expect(
      await world.query(copy(visit, sameSpecialist, '60 min')),
    ).toHaveLength(1);
  });
});

describe('booking again', () => {
  test("offers the usual weekday and time first, on the practice's clock", async ({
    world,
    people,
  }) => {
    const maya = await people.specialist();
    const [ana, tom] = [await people.patient(), await people.patient()];
    await ana.bookAndPay(maya, at('13 14:00'));
    await ana.bookAndPay(maya, at('20 14:00'));
    const last = await ana.bookAndPay(maya, at('22 09:00'));
    world.clock.set('2027-03-26T09:00:00Z');
    await tom.bookAndPay(maya, '2027-03-31T13:00:00Z');
    const {service, suggestions} = await ana.ok('getRebooking', {
      params: {id: last.id},
    });
    expect(service).toEqual(maya.service);
    expect(suggestions).toEqual([
      {start: '2027-04-07T13:00:00.000Z', usual: true, practiceOffsetMin: 60},
      {start: '2027-03-31T12:00:00.000Z', usual: false, practiceOffsetMin: 60},
      {start: '2027-03-31T14:00:00.000Z', usual: false, practiceOffsetMin: 60},
    ]);
    await people.judge(maya, {subscription: 'past_due'});
    expect(await ana.ok('getRebooking', {params: {id: last.id}})).toMatchObject(
      {
        service: null,
        suggestions: [],
      },
    );
  });
});
