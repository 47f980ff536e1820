import {submit, type GatewayAnswer} from '../payments/gatewayCalls';
import {
  closeEntries,
  closingOf,
  LONGEST_RETRY_MS,
  openRefunds,
  type LedgerEntry,
} from '../payments/ledger';
import {transact, type Change} from '../platform/change';
import type {Context} from '../platform/context';
import type {AppointmentRow} from './lifecycle';
import {amend, idsOf, partiesOf, readVisits} from './store';

/** A course's refunds go out with the request. More would crowd the database, so due work sends them. */
const REFUNDS_AT_ONCE = 24;

/** Owes each visit its share of its charge, and pays once the change commits. */
export async function oweRefunds(
  change: Change,
  visits: AppointmentRow[],
): Promise<void> {
  if (visits.length === 0) return;
  if (visits.length > REFUNDS_AT_ONCE) {
    await openRefunds(change, idsOf(visits), 0);
    return;
  }
  const refunds = await openRefunds(change, idsOf(visits));
  change.afterCommit(`refunds:${refunds[0]!.id}`, () =>
    settleRefunds(change.ctx, refunds, refund => submit(change.ctx, refund)),
  );
}

/** Short of success a refund stays owed, and due work tries it again. */
export async function settleRefunds(
  ctx: Context,
  refunds: LedgerEntry[],
  ask: (refund: LedgerEntry) => Promise<GatewayAnswer>,
): Promise<void> {
  const answers = await Promise.all(refunds.map(ask));
  const outcomes = refunds.flatMap(({id}, index) => {
    const answer = answers[index]!;
    return typeof answer === 'string' ? [] : [closingOf(id, answer)];
  });
  if (outcomes.length === 0) return;

  const visitIdsOf = (entries: LedgerEntry[]): string[] =>
    entries.map(entry => entry.appointmentId);
  const visits = await readVisits(ctx.db, visitIdsOf(refunds));
  await transact(ctx, visits.flatMap(partiesOf), async change => {
    const closed = await closeEntries(change, outcomes);
    const declined = closed.filter(refund => refund.status === 'failed');
    if (declined.length > 0) {
      ctx.log.error(
        {ledgerEntries: idsOf(declined)},
        'the gateway declined a refund',
      );
      // The same key would be declined for ever.
      await openRefunds(change, visitIdsOf(declined), LONGEST_RETRY_MS);
    }
    const refundedIds = visitIdsOf(
      closed.filter(refund => refund.status === 'succeeded'),
    );
    await amend(
      change,
      visits.filter(visit => refundedIds.includes(visit.id)),
      {paymentStatus: 'refunded'},
      {kind: 'refunded'},
    );
  });
}
