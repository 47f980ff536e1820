import {
  limits,
  MINUTE_MS,
  type Mode,
  type SuitableTimes,
} from '@physio/contract';
import {sql} from 'kysely';
import type {EntryRow} from '../appointments/openOffers';
import type {Db} from '../platform/database/schema';
import {epochMs, listOf} from '../scheduling/diarySql';
import {
  findStarts,
  spanFrom,
  type Diary,
  type SlotService,
  type Starts,
} from '../scheduling/slots';
import {overlaps, type Span} from '../scheduling/spans';
import {keepStarts, rankStarts, suitsOf} from '../scheduling/suggestions';
import {zoneNamed} from '../scheduling/zones';
import {ENDS_AT, entriesWithVisits, isWaiting} from './store';

/** An entry with all that decides which times suit it. */
export interface Waiter extends EntryRow {
  service: SlotService;
  visitStart: Date | null;
  endsAt: Date;
  hasOffer: boolean;
  suitableTimes: SuitableTimes;
  timeZone: string;
  /** The patient's own visits, the times that those have left during the wait, and the times that their account has been offered before. */
  ruledOut: Span[];
}

/** Longest waiting first. `around` is the time that may be offered. */
export async function readWaiters(
  db: Db,
  specialistId: string,
  around: Span,
  now: Date,
): Promise<Waiter[]> {
  const reachMs = 2 * limits.maxDurationMin * MINUTE_MS;
  const reach = sql`${new Date(around.start - reachMs)} and ${new Date(around.end + reachMs)}`;
  const nearby = sql`starts_at between ${reach}`;
  const span = sql`${epochMs('starts_at')} as start, ${epochMs('ends_at')} as end`;
  const rows = await entriesWithVisits(db)
    .innerJoin('users', 'users.id', 'entry.accountId')
    .selectAll('entry')
    .select([
      'suitableTimes',
      'timeZone',
      'visit.startsAt as visitStart',
      ENDS_AT.as('endsAt'),
    ])
    .select([
      sql<Mode>`coalesce(visit.mode, service.mode)`.as('mode'),
      sql<number>`coalesce(date_part('epoch', visit.ends_at - visit.starts_at) / 60, service.duration_min)`.as(
        'durationMin',
      ),
      sql<boolean>`exists (select from waitlist_offers where entry_id = entry.id and turn is not null)`.as(
        'hasOffer',
      ),
      listOf<Span>(sql`
        select ${span} from appointments
        where patient_id = entry.patient_id and ${nearby} and (status <> 'cancelled'
          or (specialist_id = entry.specialist_id and cancelled_at >= entry.created_at))
        union all
        select ${epochMs('from_start')}, ${epochMs('from_start + (ends_at - starts_at)')}
        from appointments moved join appointment_events event on event.appointment_id = moved.id
        where patient_id = entry.patient_id and specialist_id = entry.specialist_id
          and starts_at >= entry.created_at and at >= entry.created_at and from_start between ${reach}
        union all
        select ${span} from waitlist_offers join waitlist_entries own on own.id = entry_id
        where own.account_id = entry.account_id and own.specialist_id = entry.specialist_id and ${nearby}`).as(
        'ruledOut',
      ),
    ])
    .where('entry.specialistId', '=', specialistId)
    .where(isWaiting(now))
    .orderBy('entry.seq')
    .execute();
  return rows.map(({mode, durationMin, ...row}) => ({
    ...row,
    service: {mode, durationMin},
  }));
}

export interface Match {
  waiter: Waiter;
  start: number;
}

/** Each waiter whom a start in the freed time suits, with that start, in their order. */
export function* matchesFor(
  diary: Diary,
  freed: Span,
  waiters: Waiter[],
  now: number,
): Generator<Match> {
  const zone = zoneNamed(diary.timeZone);
  const startsByService = new Map<string, Starts>();
  for (const waiter of waiters) {
    const {service, fromAt, toAt, visitStart, ruledOut} = waiter;
    const key = `${service.mode} ${service.durationMin}`;
    const range = {
      start: freed.start - service.durationMin * MINUTE_MS + 1,
      end: freed.end,
    };
    const starts =
      startsByService.get(key) ?? findStarts(diary, {service, now, range});
    startsByService.set(key, starts);

    const suits = suitsOf(waiter.suitableTimes, waiter.timeZone);
    const before = Math.min(
      toAt?.getTime() ?? Infinity,
      visitStart?.getTime() ?? Infinity,
    );
    const wanted = keepStarts(
      starts,
      start =>
        (fromAt?.getTime() ?? 0) <= start &&
        start < before &&
        suits(start) &&
        !ruledOut.some(span => overlaps(span, spanFrom(start, service))),
    );
    // An earlier day is what the patient waits for. Within a day, a best time goes first.
    const [start] = rankStarts(
      wanted,
      {suits, distance: each => zone.dayAt(each)},
      1,
    );
    if (start !== undefined) yield {waiter, start};
  }
}
