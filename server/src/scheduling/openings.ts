import {DAY_MS, HOUR_MS, MINUTE_MS} from '@physio/contract';
import {sql} from 'kysely';
import {transact} from '../platform/change';
import {later} from '../platform/clock';
import type {Context} from '../platform/context';
import type {Db} from '../platform/database/schema';
import {DIARY_REACH_MS, loadDiaries} from './diaryStore';
import {steppedStarts} from './slots';
import type {Span} from './spans';

const WEEK_HOURS = 7 * 24;

/** One bit for each hour of the UTC week that the spans touch. */
export function weekHoursOf(spans: Span[]): string {
  const bits = new Array<number>(WEEK_HOURS).fill(0);
  for (const {start, end} of spans) {
    for (let hour = Math.floor(start / HOUR_MS); hour * HOUR_MS < end; hour++) {
      bits[hour % WEEK_HOURS] = 1;
    }
  }
  return bits.join('');
}

/**
 * Rewrites Search's index for these specialists: for each service on offer,
 * its free starts in order, as minutes since 1970.
 */
export async function writeOpenings(
  db: Db,
  specialistIds: string[],
  now: Date,
): Promise<void> {
  const ofThese = sql<boolean>`specialist_id = any(${specialistIds}::uuid[])`;
  await db.deleteFrom('openings').where(ofThese).execute();
  const services = await db
    .selectFrom('services')
    .innerJoin('specialistProfiles', 'userId', 'specialistId')
    .select(['id as serviceId', 'specialistId', 'mode', 'durationMin'])
    .select(['priceMinor', 'currency'])
    .where(ofThese)
    .where(sql<boolean>`bookable and not archived`)
    .execute();
  if (services.length === 0) return;
  const range = {start: now.getTime(), end: now.getTime() + DIARY_REACH_MS};
  const diaries = await loadDiaries(db, specialistIds, range);
  const rows = diaries.flatMap(diary =>
    services
      .filter(service => service.specialistId === diary.specialistId)
      .map(service => {
        const starts = [
          ...steppedStarts(diary, service.durationMin, range, range.start),
        ];
        return {
          ...service,
          weekHours: weekHoursOf(
            starts.map(start => ({start, end: start + 1})),
          ),
          starts: sql<
            number[]
          >`${`{${starts.map(start => start / MINUTE_MS).join()}}`}`,
        };
      }),
  );
  await db.insertInto('openings').values(rows).execute();
}

const BATCH = 20;

/** Carries each index forward once a day, so that it always reaches day 60. */
export async function extendOpenings(ctx: Context): Promise<boolean> {
  const due = await ctx.db
    .selectFrom('specialistProfiles')
    .select('userId')
    .where('openingsDueAt', '<=', ctx.clock.now())
    .orderBy('openingsDueAt')
    .limit(BATCH)
    .execute();
  if (due.length === 0) return false;
  const dueIds = due.map(row => row.userId);
  await transact(ctx, dueIds, async ({trx, now}) => {
    const claimed = await trx
      .updateTable('specialistProfiles')
      .set({openingsDueAt: later(now, DAY_MS)})
      .where(sql<boolean>`user_id = any(${dueIds}::uuid[])`)
      .where('openingsDueAt', '<=', now)
      .returning('userId')
      .execute();
    await writeOpenings(
      trx,
      claimed.map(row => row.userId),
      now,
    );
  });
  return true;
}

/** For data that was loaded in bulk, while no server is running on it. */
export async function rebuildOpenings(db: Db, now: Date): Promise<void> {
  const profiles = await db
    .updateTable('specialistProfiles')
    // Spread over a day, so that they do not all fall due together.
    .set({
      openingsDueAt: sql`${now}::timestamptz + random() * interval '1 day'`,
    })
    .returning('userId')
    .execute();
  const ids = profiles.map(profile => profile.userId);
  for (let from = 0; from < ids.length; from += BATCH) {
    await writeOpenings(db, ids.slice(from, from + BATCH), now);
  }
}
