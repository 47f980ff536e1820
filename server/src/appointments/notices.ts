import {sql, type RawBuilder} from 'kysely';
import {transactOnce} from '../platform/change';
import type {Caller, Context} from '../platform/context';
import {emitVisitsChanged, partiesOf, readOwnVisit} from './store';

export const IS_MADE_UP_FOR = sql<boolean>`exists (
  select from appointments replacement
  where replacement.replaces_id = appointments.id and replacement.status <> 'cancelled')`;

/** A condition on `appointments`: cancelled by the other side, and neither made up for nor dismissed. */
export function hasNotice(now: Date): RawBuilder<boolean> {
  return sql`(notice_until > ${now} and not ${IS_MADE_UP_FOR})`;
}

/** The one cancelled visit that a new one makes up for: the one named, or else the nearest. */
export function replacedBy(
  visit: {patientId: string; specialistId: string; startsAt: Date},
  namedId: string | undefined,
  now: Date,
): RawBuilder<string | null> {
  return sql`(
    select id from appointments
    where patient_id = ${visit.patientId} and status = 'cancelled'
      and (id = ${namedId ?? null} or (specialist_id = ${visit.specialistId} and ${hasNotice(now)}))
    order by id = ${namedId ?? null} desc, abs(extract(epoch from starts_at - ${visit.startsAt}))
    limit 1)`;
}

export function dismissNotice(
  ctx: Context,
  account: Caller,
  id: string,
): Promise<void> {
  return transactOnce(ctx, account, [], async change => {
    const visit = await readOwnVisit(change.trx, account, id);
    change.requireLocks(partiesOf(visit));
    await change.trx
      .updateTable('appointments')
      .set({noticeUntil: null})
      .where('id', '=', id)
      .execute();
    emitVisitsChanged(change, [visit], () => [account.id]);
  });
}
