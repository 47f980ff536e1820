import {HOUR_MS, type PaymentInput} from '@physio/contract';
import {sql} from 'kysely';
import type {Change} from '../platform/change';
import {later} from '../platform/clock';
import type {Context} from '../platform/context';
import {isAnyOf} from '../platform/database/anyOf';
import type {Db, Row} from '../platform/database/schema';
import type {GatewayOutcome} from '../platform/gateway';

export type LedgerEntry = Row<'ledgerEntries'>;

/** An open entry is left to the request that made it for this long. */
const FIRST_RETRY_MS = 30_000;
export const LONGEST_RETRY_MS = HOUR_MS;

/** A booking's one charge that is open or has succeeded, if there is one. */
export function activeCharge(
  db: Db,
  bookingId: string,
): Promise<LedgerEntry | undefined> {
  return db
    .selectFrom('ledgerEntries')
    .selectAll()
    .where('appointmentId', '=', bookingId)
    .where(sql<boolean>`kind = 'charge' and status <> 'failed'`)
    .executeTakeFirst();
}

/** Stores the intent to charge for visits of one booking. The gateway is called only after this commits. */
export function openCharge(
  {trx, now}: Change,
  visits: Row<'appointments'>[],
  {clientId, paymentToken}: PaymentInput,
): Promise<LedgerEntry> {
  const {bookingId, currency} = visits[0]!;
  return trx
    .insertInto('ledgerEntries')
    .values({
      appointmentId: bookingId,
      visitIds: visits.map(visit => visit.id),
      kind: 'charge',
      amountMinor: visits.reduce((sum, visit) => sum + visit.priceMinor, 0),
      currency,
      clientId,
      token: paymentToken,
      status: 'open',
      createdAt: now,
      dueAt: later(now, FIRST_RETRY_MS),
    })
    .returningAll()
    .executeTakeFirstOrThrow();
}

/**
 * Stores the intent to refund each visit's price. A charge is the sum of those
 * prices and a visit has one refund, so refunds cannot exceed their charge.
 */
export async function openRefunds(
  {trx, now}: Change,
  visitIds: string[],
  dueInMs = FIRST_RETRY_MS,
): Promise<LedgerEntry[]> {
  const {rows} = await sql<LedgerEntry>`
    insert into ledger_entries (appointment_id, visit_ids, kind, status, amount_minor,
      currency, charge_reference, created_at, due_at)
    select visit.id, array[visit.id], 'refund', 'open', visit.price_minor,
      visit.currency, charge.reference, ${now}, ${later(now, dueInMs)}
    from appointments visit
    join ledger_entries charge on charge.appointment_id = visit.booking_id
      and charge.kind = 'charge' and charge.status <> 'failed'
    where ${isAnyOf('visit.id', visitIds)}
    returning *
  `.execute(trx);
  return rows;
}

type Closing = Pick<LedgerEntry, 'id' | 'status' | 'reference'>;

/** With no outcome, the gateway never saw the entry. */
export function closingOf(id: string, outcome: GatewayOutcome | null): Closing {
  return {
    id,
    status: outcome?.status === 'succeeded' ? 'succeeded' : 'failed',
    reference: outcome?.reference ?? null,
  };
}

/** Returns those that no other request or process closed first. */
export async function closeEntries(
  {trx, now}: Change,
  closings: Closing[],
): Promise<LedgerEntry[]> {
  const {rows} = await sql<LedgerEntry>`
    update ledger_entries entry
    set status = closing.status, reference = closing.reference,
      token = null, due_at = null, settled_at = ${now}
    from json_to_recordset(${JSON.stringify(closings)}::text::json)
      as closing (id uuid, status text, reference text)
    where ${isAnyOf(
      'entry.id',
      closings.map(({id}) => id),
    )}
      and entry.id = closing.id and entry.status = 'open'
    returning entry.*
  `.execute(trx);
  return rows;
}

/** Takes entries that a crash or an outage left open, and sets their next try. */
export function claimOverdue({db, clock}: Context): Promise<LedgerEntry[]> {
  const now = clock.now();
  const waitMs = sql`least(${FIRST_RETRY_MS} * 2 ^ least(attempts, 20), ${LONGEST_RETRY_MS})`;
  return db
    .with(
      cte => cte('overdue').materialized(),
      query =>
        query
          .selectFrom('ledgerEntries')
          .select('id')
          .where('dueAt', '<=', now)
          .orderBy('dueAt')
          .limit(10)
          .forUpdate()
          .skipLocked(),
    )
    .updateTable('ledgerEntries')
    .set({
      attempts: sql`attempts + 1`,
      dueAt: sql`${now}::timestamptz + ${waitMs} * interval '1 millisecond'`,
    })
    .where('id', 'in', eb => eb.selectFrom('overdue').select('id'))
    .returningAll()
    .execute();
}
