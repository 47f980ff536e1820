import {randomUUID} from 'node:crypto';
import {describe, expect} from 'vitest';
import {
  at,
  clockTimes,
  onDay,
  refusal,
  test as base,
} from '../support/useWorld';

const test = base.extend({
  maya: ({people}, provide) => people.specialist().then(provide),
  ana: ({people}, provide) => people.patient().then(provide),
  /** Paid for, on Monday the 11th at 10:00. */
  paid: ({ana, maya}, provide) =>
    ana.bookAndPay(maya, at('11 10:00')).then(provide),
  /** Free of charge and not yet answered, on Tuesday the 12th at 10:00. */
  async request({ana, maya}, provide) {
    const {id: serviceId} = await maya.addService({priceMinor: 0});
    await provide(await ana.book(maya, at('12 10:00'), {serviceId}));
  },
});

const NOT_ALLOWED = refusal(409, 'action_not_allowed');

const history = async (person, {id}) =>
  (await person.ok('getHistory', {params: {id}})).items.map(
    ({kind, by}) => `${kind} by ${by}`,
  );

describe('an unpaid hold', () => {
  test('lasts until a moment before 15 minutes', async ({
    world,
    people,
    ana,
    maya,
  }) => {
    const hold = await ana.book(maya, at('11 10:00'));
    world.clock.set(at('06 09:14:59.999'));
    expect(await (await people.patient()).slots(maya)).not.toContain(
      hold.start,
    );
    expect((await ana.pay(hold)).body).toMatchObject({
      status: 'confirmed',
      paymentStatus: 'paid',
      holdExpiresAt: null,
    });
  });

  test('ends at 15 minutes, though no job has run', async ({
    world,
    people,
    ana,
    maya,
  }) => {
    const hold = await ana.book(maya, at('11 10:00'));
    const tom = await people.patient();
    expect(await tom.slots(maya)).not.toContain(hold.start);
    world.clock.set(at('06 09:15'));
    expect(await tom.slots(maya)).toContain(hold.start);
    expect(await ana.appointment(hold)).toMatchObject({
      status: 'cancelled',
      cancelReason: 'payment_expired',
      paymentStatus: 'none',
      actions: ['book_again'],
    });
    expect(await ana.pay(hold)).toMatchObject(refusal(409, 'hold_expired'));
    await tom.book(maya, hold.start);
    expect(await history(ana, hold)).toEqual([
      'booked by patient',
      'cancelled by system',
    ]);
  });

  test("that has ended does not block its patient's booking elsewhere", async ({
    world,
    people,
    ana,
    maya,
  }) => {
    const owen = await people.specialist();
    await ana.book(maya, at('11 10:00'));
    world.clock.set(at('06 09:15'));
    expect((await ana.tryToBook(owen, at('11 10:00'))).status).toBe(201);
  });

  test('keeps its deadline after a declined card, and only payment confirms it', async ({
    world,
    ana,
    maya,
  }) => {
    const hold = await ana.book(maya, at('11 10:00'));
    world.clock.set(at('06 09:05'));
    expect(await ana.pay(hold, 'test_declined')).toMatchObject(
      refusal(402, 'card_declined'),
    );
    expect(await maya.change(hold, {status: 'confirmed'})).toMatchObject(
      NOT_ALLOWED,
    );
    expect(await ana.appointment(hold)).toMatchObject({
      status: 'requested',
      holdExpiresAt: at('06 09:15'),
      changesAt: at('06 09:15'),
    });
    expect((await ana.pay(hold)).body.status).toBe('confirmed');
  });
});

describe('a request', () => {
  test('is confirmed by the specialist alone', async ({
    world,
    ana,
    maya,
    request,
  }) => {
    expect(request).toMatchObject({
      paymentMethod: 'free',
      paymentStatus: 'none',
      holdExpiresAt: null,
    });
    expect(await ana.pay(request)).toMatchObject(NOT_ALLOWED);
    expect(await ana.change(request, {status: 'confirmed'})).toMatchObject(
      refusal(403, 'forbidden'),
    );
    expect(
      (await maya.change(request, {status: 'confirmed'})).body.status,
    ).toBe('confirmed');
    world.clock.set(request.start);
    await world.runDueWork();
    expect((await ana.appointment(request)).status).toBe('confirmed');
  });

  test('can be declined', async ({maya, request}) => {
    expect(
      (await maya.change(request, {status: 'cancelled'})).body,
    ).toMatchObject({cancelReason: 'declined', cancelledBy: maya.id});
    expect(await maya.change(request, {status: 'confirmed'})).toMatchObject(
      NOT_ALLOWED,
    );
  });

  test('that is unanswered at its start is cancelled', async ({
    world,
    maya,
    request,
  }) => {
    world.clock.set(at('12 09:59:59.999'));
    await world.runDueWork();
    expect((await maya.appointment(request)).actions).toContain('confirm');
    world.clock.set(request.start);
    expect(await maya.change(request, {status: 'confirmed'})).toMatchObject(
      NOT_ALLOWED,
    );
    await world.runDueWork();
    expect(
      await world.query('select status, cancel_reason from appointments'),
    ).toEqual([{status: 'cancelled', cancelReason: 'unanswered'}]);
  });
});

describe('cancelling', () => {
  test.for([
    ['24 hours ahead refunds', '10 10:00', 'refunded'],
    ['a moment later does not', '10 10:00:00.001', 'paid'],
  ])(
    'by the patient %s',
    async ([, now, paymentStatus], {world, ana, maya, paid}) => {
      world.clock.set(at(now));
      expect((await ana.appointment(paid)).refundOnCancel).toBe(
        paymentStatus === 'refunded',
      );
      expect(
        (await ana.change(paid, {status: 'cancelled'})).body,
      ).toMatchObject({
        status: 'cancelled',
        cancelReason: 'by_patient',
        paymentStatus,
        refundPending: false,
      });
      expect(await ana.slots(maya)).toContain(paid.start);
    },
  );

  test('asks again when the refund deadline passed meanwhile', async ({
    world,
    ana,
    paid,
  }) => {
    world.clock.set(at('10 10:01'));
    expect(
      await ana.change(paid, {status: 'cancelled', expectRefund: true}),
    ).toMatchObject(refusal(409, 'refund_changed'));
    expect((await ana.appointment(paid)).status).toBe('confirmed');
  });

  test('after the start is for the specialist alone, and refunds', async ({
    world,
    ana,
    maya,
    paid,
  }) => {
    world.clock.set(paid.start);
    expect(await ana.change(paid, {status: 'cancelled'})).toMatchObject(
      NOT_ALLOWED,
    );
    expect(
      (await maya.change(paid, {status: 'cancelled'})).body.paymentStatus,
    ).toBe('refunded');
  });

  test('from both sides at once refunds once', async ({
    world,
    ana,
    maya,
    paid,
  }) => {
    await Promise.all(
      [ana, maya, ana].map(party => party.change(paid, {status: 'cancelled'})),
    );
    expect(
      await world.query(
        `select amount_minor from test_gateway_records where kind = 'refund'`,
      ),
    ).toEqual([{amountMinor: 4800}]);
  });

  test('is refused when the visit has moved since the caller saw it', async ({
    ana,
    maya,
    paid,
  }) => {
    await maya.change(paid, {start: at('12 10:00')});
    expect(
      await ana.change(paid, {status: 'cancelled', expectedStart: paid.start}),
    ).toMatchObject(NOT_ALLOWED);
  });
});

describe('moving', () => {
  test('keeps the appointment, its payment and its stored length', async ({
    people,
    ana,
    maya,
    paid,
  }) => {
    await maya.ok('updateService', {
      params: {id: maya.service.id},
      body: {durationMin: 180, archived: true},
    });
    await people.judge(maya, {subscription: 'past_due'});
    expect(
      clockTimes(await ana.slots(maya, {movingId: paid.id, ...onDay('11')})),
    ).toEqual(
      ['09', '10', '11', '12', '13', '14', '15', '16'].map(
        hour => `${hour}:00`,
      ),
    );
    expect(
      (await ana.change(paid, {start: at('11 16:00')})).body,
    ).toMatchObject({
      id: paid.id,
      end: at('11 17:00'),
      status: 'confirmed',
      paymentStatus: 'paid',
    });
  });

  test('is not blocked by the visit itself or its buffer', async ({
    ana,
    maya,
    paid,
  }) => {
    await maya.ok('setBuffer', {body: {bufferMin: 30}});
    expect((await ana.change(paid, {start: at('11 11:00')})).status).toBe(200);
  });

  test('to a taken time leaves the old one', async ({
    people,
    ana,
    maya,
    paid,
  }) => {
    await (await people.patient()).book(maya, at('11 11:00'));
    expect(await ana.change(paid, {start: at('11 11:00')})).toMatchObject(
      refusal(409, 'slot_taken', {
        alternatives: [at('11 12:00'), at('11 09:00'), at('11 13:00')],
      }),
    );
    expect((await ana.appointment(paid)).start).toBe(paid.start);
  });

  test("by the specialist respects the patient's other visits", async ({
    people,
    ana,
    maya,
    paid,
  }) => {
    await ana.book(await people.specialist(), at('11 14:00'));
    expect(await maya.slots(maya, {movingId: paid.id})).not.toContain(
      at('11 14:00'),
    );
    expect(await maya.change(paid, {start: at('11 14:00')})).toMatchObject(
      refusal(409, 'patient_busy'),
    );
  });

  test.for([
    ['10 10:00', 200],
    ['10 10:00:00.001', 409],
  ])(
    'by the patient at %s gives %i',
    async ([now, status], {world, ana, paid}) => {
      world.clock.set(at(now as string));
      expect((await ana.change(paid, {start: at('20 10:00')})).status).toBe(
        status,
      );
    },
  );

  test('by either party keeps a confirmed visit confirmed', async ({
    ana,
    maya,
    request,
  }) => {
    await maya.change(request, {status: 'confirmed'});
    expect(
      (await maya.change(request, {start: at('13 10:00')})).body.status,
    ).toBe('confirmed');
    expect(
      (await ana.change(request, {start: at('14 10:00')})).body.status,
    ).toBe('confirmed');
  });

  test('by the specialist lets the patient cancel with a refund until the start', async ({
    world,
    ana,
    maya,
    paid,
  }) => {
    await maya.change(paid, {start: at('12 10:00')});
    world.clock.set(at('12 09:59'));
    expect(
      (await ana.change(paid, {status: 'cancelled'})).body.paymentStatus,
    ).toBe('refunded');
  });

  test('again by the patient gives that right up', async ({
    world,
    ana,
    maya,
    paid,
  }) => {
    await maya.change(paid, {start: at('12 10:00')});
    await ana.change(paid, {start: at('13 10:00')});
    world.clock.set(at('13 08:00'));
    expect(
      (await ana.change(paid, {status: 'cancelled'})).body.paymentStatus,
    ).toBe('paid');
  });

  test('that is sent again does not undo a later move', async ({
    ana,
    maya,
    paid,
  }) => {
    const move = {clientId: randomUUID(), start: at('12 10:00')};
    await ana.change(paid, move);
    await maya.change(paid, {start: at('13 10:00')});
    expect((await ana.change(paid, move)).body.start).toBe(at('13 10:00'));
  });
});

test('a visit is marked only from its start, and a no-show can be corrected', async ({
  world,
  ana,
  maya,
  paid,
}) => {
  world.clock.set(at('11 09:59:59.999'));
  expect(await maya.change(paid, {status: 'completed'})).toMatchObject(
    NOT_ALLOWED,
  );
  expect(await maya.change(paid, {status: 'no_show'})).toMatchObject(
    NOT_ALLOWED,
  );
  world.clock.set(paid.start);
  expect((await ana.change(paid, {status: 'completed'})).status).toBe(403);
  expect((await maya.change(paid, {status: 'no_show'})).body.status).toBe(
    'no_show',
  );
  expect((await maya.change(paid, {status: 'completed'})).body.status).toBe(
    'completed',
  );
  expect(await maya.change(paid, {status: 'no_show'})).toMatchObject(
    NOT_ALLOWED,
  );
  expect(await history(ana, paid)).toEqual([
    'booked by patient',
    'paid by patient',
    'no_show by specialist',
    'completed by specialist',
  ]);
});

test("notes are the specialist's alone, in the history too", async ({
  ana,
  maya,
  paid,
}) => {
  expect(
    (await maya.change(paid, {notes: 'Suspect the meniscus'})).body.notes,
  ).toBe('Suspect the meniscus');
  expect((await ana.change(paid, {notes: 'Mine'})).status).toBe(403);
  expect(await ana.appointment(paid)).toEqual(paid);
  expect(await history(maya, paid)).toContain('notes_edited by specialist');
  expect(await history(ana, paid)).toEqual([
    'booked by patient',
    'paid by patient',
  ]);
});

test('rejecting a specialist cancels and refunds future visits; a lapsed subscription does not', async ({
  people,
  ana,
  maya,
  paid,
}) => {
  await people.judge(maya, {subscription: 'past_due'});
  expect((await ana.appointment(paid)).status).toBe('confirmed');
  expect(await ana.tryToBook(maya, at('12 10:00'))).toMatchObject(
    refusal(409, 'not_bookable'),
  );
  await people.judge(maya, {status: 'rejected'});
  expect(await ana.appointment(paid)).toMatchObject({
    cancelReason: 'specialist_removed',
    paymentStatus: 'refunded',
  });
});

test('lists are paged, and sorted into views', async ({
  world,
  ana,
  maya,
  paid,
  request,
}) => {
  const dropped = await ana.bookAndPay(maya, at('13 10:00'));
  const ids = async (person, query) =>
    (await person.ok('listAppointments', {query})).items.map(visit => visit.id);
  const {items, nextCursor} = await ana.ok('listAppointments', {
    query: {limit: 2},
  });
  expect(items.map(visit => visit.id)).toEqual([paid.id, request.id]);
  expect(await ids(ana, {cursor: nextCursor})).toEqual([dropped.id]);
  expect(await ids(maya, onDay('12'))).toEqual([request.id]);

  world.clock.set(at('11 12:00'));
  await maya.change(dropped, {status: 'cancelled'});
  expect(await ids(ana, {view: 'past'})).toEqual([paid.id]);
  expect(await ids(ana, {view: 'upcoming'})).toEqual([request.id]);
  const waitingPage = (cursor?: string) =>
    maya.ok('listAppointments', {
      query: {view: 'needs_action', limit: 1, cursor},
    });
  const first = await waitingPage();
  const waiting = {requests: 1, toMark: 1};
  expect(first).toMatchObject({items: [{id: request.id}], waiting});
  expect(await waitingPage(first.nextCursor)).toMatchObject({
    items: [{id: paid.id}],
    nextCursor: null,
    waiting,
  });
  expect(await ids(ana, {view: 'needs_action'})).toEqual([dropped.id]);
  const hold = await ana.book(maya, at('14 10:00'));
  expect(await ids(ana, {view: 'needs_action'})).toEqual([hold.id]);
});

test('the calendar file keeps its UID, rises on a move, and tells nothing of health', async ({
  ana,
  maya,
  paid,
}) => {
  await maya.ok('updateMe', {body: {displayName: 'Maya; Okafor,\nEND:VEVENT'}});
  const read = async person =>
    String(await person.ok('getCalendarFile', {params: {id: paid.id}}));
  const sequence = file => Number(/SEQUENCE:(\d+)/.exec(file)[1]);
  const before = await read(ana);
  await ana.change(paid, {start: at('12 10:00')});
  const after = await read(ana);
  for (const file of [before, after])
    expect(file).toContain(`UID:${paid.id}\r\n`);
  expect(sequence(after)).toBeGreaterThan(sequence(before));
  expect(after).toContain('DTSTART:20270112T100000Z');
  expect(after).toContain(
    'SUMMARY:Appointment with Maya\\; Okafor\\, END:VEVENT\r\n',
  );
  expect(after + (await read(maya))).not.toMatch(/knee|stairs|Follow-up|Ana/i);
});

test('a completed visit takes one review, which counts towards the rating', async ({
  world,
  ana,
  maya,
  paid,
}) => {
  const review = (visit, stars) =>
    ana.call('createReview', {body: {appointmentId: visit.id, stars}});
  const second = await ana.bookAndPay(maya, at('11 11:00'));
  expect(await review(paid, 4)).toMatchObject(NOT_ALLOWED);
  world.clock.set(at('11 12:00'));
  for (const visit of [paid, second])
    await maya.change(visit, {status: 'completed'});
  const replies = await Promise.all([
    review(paid, 4),
    review(paid, 4),
    review(second, 5),
  ]);
  expect(replies.map(reply => reply.status).sort()).toEqual([201, 201, 409]);
  const params = {id: maya.id};
  expect(await ana.ok('getSpecialist', {params})).toMatchObject({
    ratingAvg: 4.5,
    reviewCount: 2,
  });
  expect(
    (await ana.ok('listReviews', {params})).items.map(item => item.author),
  ).toEqual(['Ana', 'Ana']);
  expect((await ana.appointment(paid)).actions).toEqual(['book_again']);
});
