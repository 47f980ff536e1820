import {submit, type GatewayAnswer} from '../payments/gatewayCalls';
import {
  closeEntry,
  LONGEST_RETRY_MS,
  openEntry,
  standingCharge,
  type LedgerEntry,
} from '../payments/ledger';
import {transact, type Change} from '../platform/change';
import type {Context} from '../platform/context';
import type {AppointmentRow} from './lifecycle';
import {amend, partiesOf, readVisit} from './store';

/** More than this in one change would crowd the database, so due work sends the rest. */
const REFUNDS_AT_ONCE = 20;
const refundsSent = new WeakMap<Change, number>();

function openRefund(
  change: Change,
  {appointmentId, amountMinor, currency}: LedgerEntry,
  chargeReference: string | null,
  retryMs?: number,
): Promise<LedgerEntry> {
  const entry = {appointmentId, amountMinor, currency, chargeReference};
  return openEntry(change, {...entry, kind: 'refund'}, retryMs);
}

/** Owes the patient the whole charge, and pays it once the change commits. */
export async function oweRefund(
  change: Change,
  visit: AppointmentRow,
): Promise<void> {
  const charge = (await standingCharge(change.trx, visit.id))!;
  const refund = await openRefund(change, charge, charge.reference);
  const sent = refundsSent.get(change) ?? 0;
  if (sent === REFUNDS_AT_ONCE) return;
  refundsSent.set(change, sent + 1);
  change.afterCommit(`refund:${refund.id}`, async () =>
    settleRefund(change.ctx, refund, await submit(change.ctx, refund)),
  );
}

/** Short of success the refund stays owed, and due work tries it again. */
export async function settleRefund(
  ctx: Context,
  refund: LedgerEntry,
  answer: GatewayAnswer,
): Promise<void> {
  if (typeof answer === 'string') return;
  const status = answer.status === 'succeeded' ? 'succeeded' : 'failed';
  const {appointmentId} = refund;
  const parties = partiesOf(await readVisit(ctx.db, appointmentId));
  await transact(ctx, parties, async change => {
    if (!(await closeEntry(change, refund, status, answer.reference))) return;
    if (status === 'failed') {
      ctx.log.error({ledgerEntry: refund.id}, 'the gateway declined a refund');
      // The same key would be declined for ever.
      await openRefund(
        change,
        refund,
        refund.chargeReference,
        LONGEST_RETRY_MS,
      );
      return;
    }
    const visit = await readVisit(change.trx, appointmentId);
    await amend(change, visit, {paymentStatus: 'refunded'}, {kind: 'refunded'});
  });
}
