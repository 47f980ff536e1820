import {DAY_MS, MINUTE_MS, precedenceOf} from '@physio/contract';
import {sql} from 'kysely';
import {transact} from '../platform/change';
import {later} from '../platform/clock';
import type {Context} from '../platform/context';
import type {Db} from '../platform/database/schema';
import {bookableReach, reloadDiaries} from './diaryStore';
import {startsWithin} from './slots';

/** How far ahead `near_openings` is written. It is carried forward daily. */
const NEAR_REACH_MS = 9 * DAY_MS;

/** How far ahead it is sure to be whole: a week, so every weekday once. */
export const NEAR_MS = 7 * DAY_MS;

interface ServiceStarts {
  specialistId: string;
  minutes: number[];
}

/** Touches only the rows that differ, since one booking changes few. */
async function writeNearOpenings(
  db: Db,
  specialistIds: string[],
  services: ServiceStarts[],
  now: Date,
): Promise<void> {
  const lastMinute = (now.getTime() + NEAR_REACH_MS) / MINUTE_MS;
  const near = Object.fromEntries(
    specialistIds.map(id => [
      id,
      services
        .filter(service => service.specialistId === id)
        .flatMap(({minutes}) => minutes.filter(minute => minute < lastMinute)),
    ]),
  );
  await sql`
    with wanted as (
      select distinct minute::int, key::uuid as specialist_id
      from json_each(${JSON.stringify(near)}), json_array_elements_text(value) minute
    ), stored as (
      select minute, specialist_id from near_openings
      where specialist_id = any(${specialistIds}::uuid[])
    ), gone as (
      delete from near_openings
      where specialist_id = any(${specialistIds}::uuid[])
        and (minute, specialist_id) not in (table wanted)
    )
    insert into near_openings table wanted except table stored
  `.execute(db);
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
  const services = await db
    .selectFrom('services')
    .innerJoin('specialistProfiles', 'userId', 'specialistId')
    .select(['id as serviceId', 'specialistId', 'mode', 'durationMin'])
    .select(['priceMinor', 'currency', 'audience'])
    .where(ofThese)
    .where(sql<boolean>`bookable and not archived`)
    .execute();
  const range = bookableReach(now);
  const diaries = await reloadDiaries(db, specialistIds, now);
  const indexed = services.map(service => {
    const diary = diaries.find(
      one => one.specialistId === service.specialistId,
    )!;
    const {slots: starts} = startsWithin(
      diary,
      {service, now: range.start},
      range,
    );
    return {
      ...service,
      minutes: starts.map(start => start / MINUTE_MS),
    };
  });

  await writeNearOpenings(db, specialistIds, indexed, now);
  await db.deleteFrom('openings').where(ofThese).execute();
  if (indexed.length === 0) return;
  const rows = indexed.map(({minutes, audience, ...row}) => ({
    ...row,
    newPrecedence: precedenceOf({...row, audience}, false),
    returningPrecedence: precedenceOf({...row, audience}, true),
    starts: sql<number[]>`${`{${minutes.join()}}`}`,
  }));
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
