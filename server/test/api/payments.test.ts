import {randomUUID} from 'node:crypto';
import {expect} from 'vitest';
import {at, refusal, test as base} from '../support/useWorld';

const test = base.extend({
  maya: ({people}, provide) => people.specialist().then(provide),
  ana: ({people}, provide) => people.patient().then(provide),
  hold: ({ana, maya}, provide) => ana.book(maya, at('11 10:00')).then(provide),
});

/** Puts `replacement` in front of one of the gateway's methods, for one call. */
function once(world, method: string, replacement) {
  const real = world.ctx.gateway;
  world.ctx.gateway = {
    ...real,
    [method]: request => {
      world.ctx.gateway = real;
      return replacement(() => real[method](request));
    },
  };
}

const loseRequest = () => Promise.reject(new Error('expected: request lost'));
const loseAnswer = call => call().then(loseRequest);

const moneyMoved = async world =>
  (
    await world.query(
      `select kind from test_gateway_records where status = 'succeeded' order by kind`,
    )
  ).map(row => row.kind);

async function waitForDueWork(world, minutes: number) {
  world.clock.advance(minutes * 60_000);
  await world.runDueWork();
}

test('payments that race charge once, whatever their clientIds', async ({
  world,
  ana,
  hold,
}) => {
  const replies = await Promise.all([1, 2, 3, 4, 5].map(() => ana.pay(hold)));
  expect(replies.map(reply => reply.body.paymentStatus)).toEqual(
    Array(5).fill('paid'),
  );
  expect(await moneyMoved(world)).toEqual(['charge']);
});

test('a payment sent again after a refund charges nothing', async ({
  world,
  ana,
  hold,
}) => {
  const clientId = randomUUID();
  await ana.pay(hold, 'test_ok', clientId);
  await ana.change(hold, {status: 'cancelled'});
  expect((await ana.pay(hold, 'test_ok', clientId)).body.paymentStatus).toBe(
    'refunded',
  );
  expect(await ana.pay(hold)).toMatchObject(refusal(409, 'action_not_allowed'));
  expect(await moneyMoved(world)).toEqual(['charge', 'refund']);
});

test.for([
  ['request', loseRequest],
  ['answer', loseAnswer],
])(
  'a charge whose %s is lost is finished by due work',
  async ([, fault], {world, ana, hold}) => {
    once(world, 'charge', fault);
    expect(await ana.pay(hold)).toMatchObject(
      refusal(503, 'payment_unsettled'),
    );
    expect((await ana.appointment(hold)).paymentStatus).toBe('pending');
    await waitForDueWork(world, 1);
    expect(await ana.appointment(hold)).toMatchObject({
      status: 'confirmed',
      paymentStatus: 'paid',
    });
    expect(await moneyMoved(world)).toEqual(['charge']);
    expect(await world.query('select token from ledger_entries')).toEqual([
      {token: null},
    ]);
  },
);

test('a second card is tried after an unsettled one turns out declined', async ({
  world,
  ana,
  hold,
}) => {
  once(world, 'charge', loseAnswer);
  await ana.pay(hold, 'test_declined');
  expect((await ana.pay(hold)).body.paymentStatus).toBe('paid');
  expect(await moneyMoved(world)).toEqual(['charge']);
});

test('a charge that never arrived is not sent once the hold has ended', async ({
  world,
  ana,
  hold,
}) => {
  once(world, 'charge', loseRequest);
  await ana.pay(hold);
  await waitForDueWork(world, 15);
  await waitForDueWork(world, 24 * 60);
  expect(await moneyMoved(world)).toEqual([]);
  expect(await world.query('select status from ledger_entries')).toEqual([
    {status: 'failed'},
  ]);
});

test('a charge that lands after the hold has ended is refunded', async ({
  world,
  people,
  ana,
  maya,
  hold,
}) => {
  const tom = await people.patient();
  once(world, 'charge', async call => {
    world.clock.set(at('06 09:15'));
    await tom.book(maya, hold.start);
    return call();
  });
  expect((await ana.pay(hold)).body).toMatchObject({
    status: 'cancelled',
    paymentStatus: 'refunded',
  });
  expect(await moneyMoved(world)).toEqual(['charge', 'refund']);
  expect(
    (await ana.ok('listNotifications')).items,
    'the lost booking is still news',
  ).toMatchObject([{event: 'payment_expired', readAt: null}]);
});

test('a charge that lands after a cancellation is refunded', async ({
  world,
  ana,
  maya,
  hold,
}) => {
  once(world, 'charge', call =>
    maya.change(hold, {status: 'cancelled'}).then(call),
  );
  expect((await ana.pay(hold)).body.paymentStatus).toBe('refunded');
  expect(await moneyMoved(world)).toEqual(['charge', 'refund']);
});

test.for([
  ['request', loseRequest],
  ['answer', loseAnswer],
])(
  'a refund whose %s is lost shows only once it is true',
  async ([, fault], {world, ana, hold}) => {
    await ana.pay(hold);
    once(world, 'refund', fault);
    expect((await ana.change(hold, {status: 'cancelled'})).body).toMatchObject({
      status: 'cancelled',
      paymentStatus: 'paid',
      refundPending: true,
    });
    await waitForDueWork(world, 1);
    expect(await ana.appointment(hold)).toMatchObject({
      paymentStatus: 'refunded',
      refundPending: false,
    });
    expect(await moneyMoved(world)).toEqual(['charge', 'refund']);
  },
);

test('a card number is refused and never stored', async ({
  world,
  ana,
  hold,
}) => {
  expect((await ana.pay(hold, '4242424242424242')).body.fields).toHaveProperty(
    'paymentToken',
  );
  expect(await world.query('select id from ledger_entries')).toEqual([]);
});

test('a declined refund is tried again under a new key', async ({
  world,
  ana,
  hold,
}) => {
  await ana.pay(hold);
  once(world, 'refund', async () => ({
    status: 'declined',
    reference: 'no funds',
  }));
  expect((await ana.change(hold, {status: 'cancelled'})).body).toMatchObject({
    paymentStatus: 'paid',
    refundPending: true,
  });
  await waitForDueWork(world, 60);
  expect((await ana.appointment(hold)).paymentStatus).toBe('refunded');
  expect(
    await world.query(
      `select status from ledger_entries where kind = 'refund' order by status`,
    ),
  ).toEqual([{status: 'failed'}, {status: 'succeeded'}]);
});
