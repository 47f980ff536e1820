import {limits, waitlistLimits} from '@physio/contract';
import {
  sql,
  type Nullable,
  type RawBuilder,
  type SelectQueryBuilder,
} from 'kysely';
import {emitWaitlistChanged} from '../appointments/offerHolds';
import {
  closeOffer,
  openOffers,
  tellEntry,
  type EntryRow,
} from '../appointments/openOffers';
import {idsOf} from '../appointments/store';
import {notify} from '../notifications/notify';
import type {Change} from '../platform/change';
import {isAnyOf} from '../platform/database/anyOf';
import type {Db, Tables} from '../platform/database/schema';

/** When an entry ends by time alone. It needs its visit joined as `visit`. */
export const ENDS_AT = sql<Date>`least(
  entry.created_at + interval '${sql.lit(waitlistLimits.days * 24)} hours', entry.to_at,
  visit.starts_at - interval '${sql.lit(limits.freeCancellationHours)} hours')`;

/** A condition on an entry, joined as in `entriesWithVisits`. */
export function isWaiting(now: Date): RawBuilder<boolean> {
  return sql`(${ENDS_AT} > ${now} and lapsed_offers < ${sql.lit(waitlistLimits.offers)}
    and case when entry.appointment_id is null then not service.archived
      else visit.status in ('requested', 'confirmed') end
    and not exists (select from blocked_accounts blocked
      where blocked.specialist_id = entry.specialist_id and blocked.account_id = entry.account_id)
    and not exists (select from specialist_profiles where user_id = entry.specialist_id and shut_out))`;
}

interface Joined {
  entry: Tables['waitlistEntries'];
  service: Tables['services'];
  visit: Nullable<Tables['appointments']>;
}

export function entriesWithVisits(
  db: Db,
): SelectQueryBuilder<Tables & Joined, keyof Joined, object> {
  return db
    .selectFrom('waitlistEntries as entry')
    .innerJoin('services as service', 'service.id', 'entry.serviceId')
    .leftJoin(
      'appointments as visit',
      'visit.id',
      'entry.appointmentId',
    ) as never;
}

/** Deletes entries, and passes on any time that is held for them. A specialist's lock guards their waitlist. */
export async function endEntries(
  change: Change,
  which: RawBuilder<boolean>,
): Promise<EntryRow[]> {
  const entries = await change.trx
    .selectFrom('waitlistEntries')
    .selectAll()
    .where(which)
    .execute();
  if (entries.length === 0) return [];
  change.requireLocks(entries.map(entry => entry.specialistId));
  const ofThese = isAnyOf('id', idsOf(entries));
  for (const offer of await openOffers(change.trx, ofThese))
    await closeOffer(change, offer, {passesOn: true});
  await change.trx.deleteFrom('waitlistEntries').where(ofThese).execute();
  emitWaitlistChanged(
    change,
    entries.flatMap(entry => [entry.accountId, entry.specialistId]),
  );
  return entries;
}

/** Ends entries that their patients have not left, and tells them. */
export async function dismissEntries(
  change: Change,
  which: RawBuilder<boolean>,
): Promise<void> {
  // An entry that ends with its visit, or with its last day for moving, is no news.
  const unexpected = (await endEntries(change, which)).filter(
    entry =>
      !entry.appointmentId || entry.lapsedOffers >= waitlistLimits.offers,
  );
  await notify(
    change,
    ...unexpected.map(entry => tellEntry(entry, 'waitlist_ended')),
  );
}
