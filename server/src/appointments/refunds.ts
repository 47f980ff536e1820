import {submit, type GatewayAnswer} from '../payments/gatewayCalls';
import {
  closeEntry,
  openEntry,
  standingCharge,
  type LedgerEntry,
} from '../payments/ledger';
import {transact, type Change} from '../platform/change';
import type {Context} from '../platform/context';
import type {AppointmentRow} from './lifecycle';
import {amend, partiesOf, readVisit} from './store';

/** Owes the patient the whole charge, and pays it once the change commits. */
export async function oweRefund(
  change: Change,
  visit: AppointmentRow,
): Promise<void> {
  const charge = (await standingCharge(change.trx, visit.id))!;
  const refund = await openEntry(change, {
    appointmentId: visit.id,
    kind: 'refund',
    amountMinor: charge.amountMinor,
    currency: charge.currency,
    chargeReference: charge.reference,
  });
  change.afterCommit(`refund:${refund.id}`, async () =>
    settleRefund(change.ctx, refund, await submit(change.ctx, refund)),
  );
}

/** Short of success the entry stays open, and due work tries it again. */
export async function settleRefund(
  ctx: Context,
  refund: LedgerEntry,
  answer: GatewayAnswer,
): Promise<void> {
  if (typeof answer === 'string') return;
  if (answer.status === 'declined') {
    ctx.log.error({ledgerEntry: refund.id}, 'the gateway declined a refund');
    return;
  }
  const {appointmentId} = refund;
  const parties = partiesOf(await readVisit(ctx.db, appointmentId));
  await transact(ctx, parties, async change => {
    if (!(await closeEntry(change, refund, 'succeeded', answer.reference))) {
      return;
    }
    const visit = await readVisit(change.trx, appointmentId);
    await amend(change, visit, {paymentStatus: 'refunded'}, {kind: 'refunded'});
  });
}
