import {expect, onTestFinished, vi} from 'vitest';
import {at, refusal, test as base} from '../support/useWorld';

const test = base.extend({
  ana: ({people}, provide) => people.patient().then(provide),
  hold: async ({people, ana}, provide) =>
    provide(await ana.book(await people.specialist(), at('11 10:00'))),
});

test('whatever a gateway throws leaves the payment unsettled, and is logged without secrets', async ({
  world,
  ana,
  hold,
}) => {
  const lines = [];
  const write = vi
    .spyOn(process.stderr, 'write')
    .mockImplementation(line => lines.push(String(line)) > 0);
  onTestFinished(() => write.mockRestore());
  const real = world.ctx.gateway;
  for (const thrown of [
    null,
    undefined,
    'timed out',
    new Error('No such token: test_ok'),
    {status: 502, error: {code: 'upstream'}, headers: {key: 'secret'}},
  ]) {
    world.ctx.gateway = {...real, charge: () => Promise.reject(thrown)};
    expect(await ana.pay(hold)).toMatchObject(
      refusal(503, 'payment_unsettled'),
    );
  }
  const logged = lines.filter(line => line.includes('gateway failed'));
  expect(logged.map(line => JSON.parse(line).err.message)).toEqual([
    'null',
    'undefined',
    'timed out',
    'No such token: [token]',
    "{ status: 502, error: { code: 'upstream' }, headers: '…' }",
  ]);
  expect(logged.join()).not.toContain('test_ok');
});

test('a reference that the database cannot hold is paid, and goes back unchanged with the refund', async ({
  world,
  ana,
  hold,
}) => {
  const reference = 'ch_\0_\ud800_🦵';
  const succeed = async () => ({status: 'succeeded', reference}) as const;
  const refund = vi.fn(succeed);
  world.ctx.gateway = {...world.ctx.gateway, charge: succeed, refund};
  expect((await ana.pay(hold)).body.paymentStatus).toBe('paid');
  expect(
    (await ana.change(hold, {status: 'cancelled'})).body.paymentStatus,
  ).toBe('refunded');
  expect(refund).toHaveBeenCalledExactlyOnceWith(
    expect.objectContaining({chargeReference: reference}),
  );
});
