import {DAY_MS, type PaymentInput} from '@physio/contract';
import {lookUp, submit} from '../payments/gatewayCalls';
import {
  activeCharge,
  claimOverdue,
  closeEntries,
  closingOf,
  openCharge,
  type LedgerEntry,
} from '../payments/ledger';
import {transact} from '../platform/change';
import {later} from '../platform/clock';
import type {Caller, Context} from '../platform/context';
import {Refusal} from '../platform/errors';
import type {GatewayOutcome} from '../platform/gateway';
import {cancelLapsed} from './cancel';
import {asOf, requireAllowed, type AppointmentRow} from './lifecycle';
import {linkParties} from './pairs';
import {oweRefunds, settleRefunds} from './refunds';
import {
  amend,
  emitVisitsChanged,
  partiesOf,
  readVisit,
  readVisits,
  recordEvent,
  requestedWith,
} from './store';
import {withOwnVisit} from './withOwnVisit';

const isPending = (visit: AppointmentRow): boolean =>
  visit.paymentStatus === 'pending';

/** `payer` is left out when due work learns the outcome, and so nobody has been shown it. */
async function settleCharge(
  ctx: Context,
  charge: LedgerEntry,
  outcome: GatewayOutcome | null,
  payer?: Caller,
): Promise<void> {
  const first = await readVisit(ctx.db, charge.appointmentId);
  const parties = partiesOf(first);
  await transact(ctx, parties, async change => {
    const [closed] = await closeEntries(change, [
      closingOf(charge.id, outcome),
    ]);
    if (!closed || !outcome) return;
    await cancelLapsed(change, parties);
    const visits = await readVisits(change.trx, charge.visitIds);
    if (closed.status === 'failed') {
      await recordEvent(change, visits, {kind: 'payment_declined', by: payer});
      return;
    }

    const paid = {
      kind: 'paid',
      by: {id: first.accountId!, role: 'patient'},
    } as const;
    const held = visits.filter(isPending);
    await amend(
      change,
      held,
      {status: 'confirmed', paymentStatus: 'paid', holdExpiresAt: null},
      paid,
    );
    if (held.length > 0) await linkParties(change, first, {trusted: true});
    // These were cancelled, or their hold ended, while the gateway worked.
    const gone = visits.filter(visit => !isPending(visit));
    await amend(change, gone, {paymentStatus: 'paid'}, paid);
    await oweRefunds(change, gone);
  });
}

/** The charge to send for a visit's booking: one already under way, or else a new one. */
function chargeFor(
  ctx: Context,
  account: Caller,
  id: string,
  payment: PaymentInput,
): Promise<LedgerEntry> {
  // The ledger's unique index makes a repeat safe, so no receipt is kept.
  const caller = {id: account.id, role: account.role};
  return withOwnVisit(ctx, caller, id, async (change, visit) => {
    const active = await activeCharge(change.trx, visit.bookingId);
    if (active && visit.status !== 'cancelled') return active;
    if (
      active?.clientId === payment.clientId &&
      active.status === 'succeeded'
    ) {
      return active;
    }
    if (visit.cancelReason === 'payment_expired') {
      throw new Refusal(
        'hold_expired',
        'The time to pay has run out, and the slot was released',
      );
    }
    requireAllowed({action: 'pay'}, visit, account.role, change.now);
    // The account's other devices must stop asking for a payment that is under way.
    const visits = await requestedWith(change.trx, visit);
    emitVisitsChanged(change, visits, () => [account.id]);
    return openCharge(change, visits, payment);
  });
}

/** Pays for a visit, and for those that were booked in one step with it. */
export async function pay(
  ctx: Context,
  account: Caller,
  id: string,
  payment: PaymentInput,
): Promise<void> {
  const charge = await chargeFor(ctx, account, id, payment);
  if (charge.status === 'succeeded') return;

  const answer = await submit(ctx, charge);
  if (typeof answer === 'string') {
    throw new Refusal(
      'payment_unsettled',
      'The payment has not been confirmed yet. You will not be charged twice if you try again',
    );
  }
  await settleCharge(ctx, charge, answer, account);
  if (answer.status === 'succeeded') return;
  // That was an earlier attempt's card, so this one has not been tried yet.
  if (charge.token !== payment.paymentToken)
    return pay(ctx, account, id, payment);
  throw new Refusal('card_declined', 'The card was declined. Try another one');
}

/** After this, a charge that the gateway has not seen is not still on its way. */
const CHARGE_IN_FLIGHT_MS = DAY_MS;

async function reconcileCharge(
  ctx: Context,
  charge: LedgerEntry,
): Promise<void> {
  let answer = await lookUp(ctx, charge);
  if (answer === 'never_received') {
    const now = ctx.clock.now();
    const visits = await readVisits(ctx.db, charge.visitIds);
    if (visits.some(visit => isPending(asOf(visit, now))))
      answer = await submit(ctx, charge);
    else if (now < later(charge.createdAt, CHARGE_IN_FLIGHT_MS)) return;
  }
  if (answer === 'unknown') return;
  await settleCharge(ctx, charge, answer === 'never_received' ? null : answer);
}

/** Finishes the charges and refunds that a crash or an outage interrupted, or that were too many to send at once. */
export async function reconcileLedger(ctx: Context): Promise<boolean> {
  const entries = await claimOverdue(ctx);
  const ofKind = (kind: LedgerEntry['kind']): LedgerEntry[] =>
    entries.filter(entry => entry.kind === kind);
  await Promise.all([
    ...ofKind('charge').map(charge => reconcileCharge(ctx, charge)),
    settleRefunds(ctx, ofKind('refund'), async refund => {
      const answer = await lookUp(ctx, refund);
      return answer === 'never_received' ? submit(ctx, refund) : answer;
    }),
  ]);
  return entries.length > 0;
}
