import {HOUR_MS} from '@physio/contract';
import {sql} from 'kysely';
import type {Change} from '../platform/change';
import {later} from '../platform/clock';
import type {Context} from '../platform/context';
import type {Db, Row} from '../platform/database/schema';

export type LedgerEntry = Row<'ledgerEntries'>;

/** An open entry is left to the request that made it for this long. */
const FIRST_RETRY_MS = 30_000;
export const LONGEST_RETRY_MS = HOUR_MS;

/** The one charge that is open or has succeeded, if there is one. */
export function standingCharge(
  db: Db,
  appointmentId: string,
): Promise<LedgerEntry | undefined> {
  return db
    .selectFrom('ledgerEntries')
    .selectAll()
    .where('appointmentId', '=', appointmentId)
    .where(sql<boolean>`kind = 'charge' and status <> 'failed'`)
    .executeTakeFirst();
}

/** Stores the intent. The gateway is called only after this commits. */
export function openEntry(
  {trx, now}: Change,
  entry: Pick<
    LedgerEntry,
    'appointmentId' | 'kind' | 'amountMinor' | 'currency'
  > &
    Partial<Pick<LedgerEntry, 'clientId' | 'token' | 'chargeReference'>>,
  retryMs = FIRST_RETRY_MS,
): Promise<LedgerEntry> {
  return trx
    .insertInto('ledgerEntries')
    .values({
      ...entry,
      status: 'open',
      createdAt: now,
      dueAt: later(now, retryMs),
    })
    .returningAll()
    .executeTakeFirstOrThrow();
}

/** False if another request or process closed it first. */
export async function closeEntry(
  {trx, now}: Change,
  entry: LedgerEntry,
  status: 'succeeded' | 'failed',
  reference: string | null,
): Promise<boolean> {
  const closed = await trx
    .updateTable('ledgerEntries')
    .set({status, reference, token: null, dueAt: null, settledAt: now})
    .where('id', '=', entry.id)
    .where('status', '=', 'open')
    .returning('id')
    .executeTakeFirst();
  return closed !== undefined;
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
