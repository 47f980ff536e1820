import {z} from 'zod';
import type {Context} from '../platform/context';
import {describeThrown} from '../platform/errors';
import type {GatewayOutcome, PaymentGateway} from '../platform/gateway';
import type {LedgerEntry} from './ledger';

const TIMEOUT_MS = 10_000;

/** PostgreSQL's text holds neither a NUL nor half of a surrogate pair. */
const UNSTORABLE = /[\0\p{Surrogate}]/u;
const ESCAPED = 'physio-booking-json:';

/** The money has moved, so the answer counts whatever its reference holds. */
function toStored(reference: string): string {
  return UNSTORABLE.test(reference) || reference.startsWith(ESCAPED)
    ? ESCAPED + JSON.stringify(reference)
    : reference;
}

function fromStored(reference: string): string {
  return reference.startsWith(ESCAPED)
    ? (JSON.parse(reference.slice(ESCAPED.length)) as string)
    : reference;
}

const answer = z
  .object({
    status: z.enum(['succeeded', 'declined']),
    reference: z.string().transform(toStored),
  })
  .nullable();

/** A vendor's error may quote the card's token, which no log may hold. */
function loggable(thrown: unknown, {token}: LedgerEntry): Error {
  const redact = (text = ''): string =>
    token ? text.replaceAll(token, '[token]') : text;
  const error = new Error(redact(describeThrown(thrown)));
  error.stack = redact(thrown instanceof Error ? thrown.stack : '');
  return error;
}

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
  } catch (thrown) {
    log.error(
      {err: loggable(thrown, entry), ledgerEntry: entry.id},
      'the payment gateway failed',
    );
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
      : gateway.refund({
          ...request,
          chargeReference: fromStored(entry.chargeReference!),
        }),
  );
}

export function lookUp(
  ctx: Context,
  entry: LedgerEntry,
): Promise<GatewayAnswer> {
  return ask(ctx, entry, gateway => gateway.lookUp(entry.id));
}
