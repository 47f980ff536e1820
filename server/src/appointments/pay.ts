import {DAY_MS} from '@physio/contract';
import {lookUp, submit, type GatewayAnswer} from '../payments/gatewayCalls';
import {
  claimOverdue,
  closeEntry,
  openEntry,
  standingCharge,
  type LedgerEntry,
} from '../payments/ledger';
import {transact} from '../platform/change';
import {later} from '../platform/clock';
import type {Caller, Context} from '../platform/context';
import {Refusal} from '../platform/errors';
import {diaryChanged} from '../scheduling/diaryChanges';
import {cancelLapsed} from './cancel';
import {withOwnVisit} from './change';
import {asOf, requireAllowed} from './lifecycle';
import {linkParties} from './pairs';
import {oweRefund, settleRefund} from './refunds';
import {amend, partiesOf, readVisit, record} from './store';

async function settleCharge(
  ctx: Context,
  charge: LedgerEntry,
  answer: Exclude<GatewayAnswer, 'unknown'>,
): Promise<void> {
  const outcome = answer === 'never_received' ? null : answer;
  const status = outcome?.status === 'succeeded' ? 'succeeded' : 'failed';
  const parties = partiesOf(await readVisit(ctx.db, charge.appointmentId));
  await transact(ctx, parties, async change => {
    if (
      !(await closeEntry(change, charge, status, outcome?.reference ?? null))
    ) {
      return;
    }
    if (!outcome) return;
    await cancelLapsed(change, parties);
    const visit = await readVisit(change.trx, charge.appointmentId);
    const by: Caller = {id: visit.patientId, role: 'patient'};
    if (status === 'failed') {
      await record(change, visit, {kind: 'payment_declined', by});
    } else if (visit.paymentStatus === 'pending') {
      await amend(
        change,
        visit,
        {status: 'confirmed', paymentStatus: 'paid', holdExpiresAt: null},
        {kind: 'paid', by},
      );
      await linkParties(change, visit);
      await diaryChanged(change, visit.specialistId);
    } else {
      // The hold ended while the gateway worked.
      await amend(change, visit, {paymentStatus: 'paid'}, {kind: 'paid', by});
      await oweRefund(change, visit);
    }
  });
}

interface Payment {
  clientId: string;
  paymentToken: string;
}

/** The charge to send: one already under way, or else a new one. */
function chargeFor(
  ctx: Context,
  patient: Caller,
  id: string,
  {clientId, paymentToken}: Payment,
): Promise<LedgerEntry> {
  // The ledger's unique index makes a repeat safe, so no receipt is kept.
  const caller = {id: patient.id, role: patient.role};
  return withOwnVisit(ctx, caller, id, async (change, visit) => {
    const standing = await standingCharge(change.trx, id);
    if (standing && visit.status !== 'cancelled') return standing;
    if (standing?.clientId === clientId && standing.status === 'succeeded') {
      return standing;
    }
    if (visit.cancelReason === 'payment_expired') {
      throw new Refusal(
        'hold_expired',
        'The time to pay has run out, and the slot was released',
      );
    }
    requireAllowed({action: 'pay'}, visit, patient.role, change.now);
    return openEntry(change, {
      appointmentId: id,
      kind: 'charge',
      amountMinor: visit.priceMinor,
      currency: visit.currency,
      clientId,
      token: paymentToken,
    });
  });
}

export async function pay(
  ctx: Context,
  patient: Caller,
  id: string,
  payment: Payment,
): Promise<void> {
  const charge = await chargeFor(ctx, patient, id, payment);
  if (charge.status === 'succeeded') return;
  const answer = await submit(ctx, charge);
  if (typeof answer === 'string') {
    throw new Refusal(
      'payment_unsettled',
      'The payment has not been confirmed yet. You will not be charged twice if you try again',
    );
  }
  await settleCharge(ctx, charge, answer);
  if (answer.status === 'succeeded') return;
  // That was an earlier attempt's card, so this one has not been tried yet.
  if (charge.token !== payment.paymentToken)
    return pay(ctx, patient, id, payment);
  throw new Refusal('card_declined', 'The card was declined. Try another one');
}

/** After this, a charge that the gateway has not seen is not still on its way. */
const CHARGE_IN_FLIGHT_MS = DAY_MS;

async function reconcile(ctx: Context, entry: LedgerEntry): Promise<void> {
  let answer = await lookUp(ctx, entry);
  if (entry.kind === 'refund') {
    if (answer === 'never_received') answer = await submit(ctx, entry);
    return settleRefund(ctx, entry, answer);
  }
  if (answer === 'never_received') {
    const now = ctx.clock.now();
    const visit = asOf(await readVisit(ctx.db, entry.appointmentId), now);
    if (visit.paymentStatus === 'pending') answer = await submit(ctx, entry);
    else if (now < later(entry.createdAt, CHARGE_IN_FLIGHT_MS)) return;
  }
  if (answer !== 'unknown') await settleCharge(ctx, entry, answer);
}

/** Finishes the charges and refunds that a crash or an outage interrupted. */
export async function reconcileLedger(ctx: Context): Promise<boolean> {
  const entries = await claimOverdue(ctx);
  await Promise.all(entries.map(entry => reconcile(ctx, entry)));
  return entries.length > 0;
}
