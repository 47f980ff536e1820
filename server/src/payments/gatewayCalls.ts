import {z} from 'zod';
import type {Context} from '../platform/context';
import type {GatewayOutcome, PaymentGateway} from '../platform/gateway';
import type {LedgerEntry} from './ledger';

const TIMEOUT_MS = 10_000;

const answer = z
  .object({status: z.enum(['succeeded', 'declined']), reference: z.string()})
  .nullable();

/** `unknown`: the call failed, so the money may or may not have moved. */
export type GatewayAnswer = GatewayOutcome | 'never_received' | 'unknown';

async function ask(
  {gateway, log}: Context,
  entry: LedgerEntry,
  call: (gateway: PaymentGateway) => Promise<GatewayOutcome | null>,
): Promise<GatewayAnswer> {
  let timer: NodeJS.Timeout | undefined;
  try {
    if (!gateway) throw new Error('PAYMENT_GATEWAY is not set');
    const timeout = new Promise((_resolve, reject) => {
      timer = setTimeout(reject, TIMEOUT_MS, new Error('no answer in time'));
    });
    const outcome = await Promise.race([call(gateway), timeout]);
    return answer.parse(outcome) ?? 'never_received';
  } catch (err) {
    log.error({err, ledgerEntry: entry.id}, 'the payment gateway failed');
    return 'unknown';
  } finally {
    clearTimeout(timer);
  }
}

/** Safe to repeat, since the entry's id is the idempotency key. */
export function submit(
  ctx: Context,
  entry: LedgerEntry,
): Promise<GatewayAnswer> {
  const {id: idempotencyKey, amountMinor, currency} = entry;
  const request = {idempotencyKey, amountMinor, currency};
  return ask(ctx, entry, gateway =>
    entry.kind === 'charge'
      ? gateway.charge({...request, token: entry.token!})
      : gateway.refund({...request, chargeReference: entry.chargeReference!}),
  );
}

export function lookUp(
  ctx: Context,
  entry: LedgerEntry,
): Promise<GatewayAnswer> {
  return ask(ctx, entry, gateway => gateway.lookUp(entry.id));
}
