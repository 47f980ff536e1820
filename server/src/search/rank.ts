import {id, MINUTE_MS, type SearchQuery} from '@physio/contract';
import {sql, type RawBuilder} from 'kysely';
import {z} from 'zod';
import {planEachTime} from '../platform/database/driver';
import type {Db} from '../platform/database/schema';
import {pageSize, readCursor} from '../platform/paging';
import {weekHoursOf} from '../scheduling/openings';
import {cityKey} from '../specialists/cityKey';
import {hasPreference, type SuitableWindow} from './suitableWindows';

type Sql = RawBuilder<unknown>;

export interface Ranked {
  id: string;
  /** What the order goes by, lowest first. */
  rank: number;
}

const EARTH_RADIUS_KM = 6371;
/** Ranks those with no free time, or no place on the map, after all others. */
const LAST = sql.lit(2 ** 31 - 1);

const all = (conditions: (Sql | false)[]): Sql =>
  sql.join(
    [sql`true`, ...conditions.filter(condition => condition !== false)],
    sql` and `,
  );

/** The haversine formula. Null for a practice with no coordinates. */
export function distanceKm({lat, lng}: SearchQuery): RawBuilder<number | null> {
  if (lat === undefined) return sql`null::float8`;
  const halfChord = sql`sqrt(
    sin(radians(profile.lat - ${lat}) / 2) ^ 2 + cos(radians(profile.lat))
    * cos(radians(${lat})) * sin(radians(profile.lng - ${lng}) / 2) ^ 2)`;
  return sql`case when profile.lat is not null
    then ${sql.lit(2 * EARTH_RADIUS_KM)} * asin(least(1, ${halfChord})) end`;
}

function profileFilter(query: SearchQuery): Sql {
  const {specialty, city, minRating, lat = 0, radiusKm} = query;
  const degrees = ((radiusKm ?? 0) / EARTH_RADIUS_KM) * (180 / Math.PI);
  return all([
    sql`bookable`,
    specialty !== undefined && sql`specialty = ${specialty}`,
    !!city && sql`city_key = (select ${cityKey(city)})`,
    minRating !== undefined && sql`-rating_avg <= ${-minRating}`,
    radiusKm !== undefined &&
      sql`lat between ${lat - degrees} and ${lat + degrees}
        and ${distanceKm(query)} <= ${radiusKm}`,
  ]);
}

/**
 * The first indexed start within a window. `width_bucket` is a binary search,
 * and `coalesce` stops at the first window that has one.
 */
function firstSuitableMinute(windows: SuitableWindow[]): Sql {
  const minute = (time: number): number => Math.ceil(time / MINUTE_MS);
  const tries = windows.map(({start, end, overBy}) => {
    const first = `starts[width_bucket(${minute(start) - 1}, starts) + 1]`;
    const limit =
      overBy === Infinity
        ? minute(end)
        : `least(${minute(end)}, ${minute(overBy) + 1} - duration_min)`;
    return `nullif(least(${first}, ${limit}), ${limit})`;
  });
  return sql.raw(`coalesce(${[...tries, 'null::int'].join(', ')})`);
}

/** One page of matches in order, and one more. It reads no diary. */
export async function rankSpecialists(
  db: Db,
  query: SearchQuery,
  windows: SuitableWindow[],
): Promise<Ranked[]> {
  const {mode, currency, maxPriceMinor, sort = 'rating'} = query;
  const needsTime = hasPreference(query);
  const needsService = needsTime || Boolean(mode ?? currency);
  const soonest = firstSuitableMinute(windows);
  const serviceFilter = all([
    sql`specialist_id = user_id`,
    mode !== undefined && sql`mode = ${mode}`,
    currency !== undefined && sql`currency = ${currency}`,
    maxPriceMinor !== undefined && sql`price_minor <= ${maxPriceMinor}`,
    // Spares the windows for services that are never open at such an hour.
    needsTime &&
      sql`bit_count(week_hours & ${weekHoursOf(windows)}::bit(168)) > 0`,
  ]);
  const suitable = all([
    serviceFilter,
    needsTime && sql`${soonest} is not null`,
  ]);

  const byProfile = (rank: Sql): Sql => sql`
    select user_id as id, ${rank} as rank from specialist_profiles profile
    where ${all([
      profileFilter(query),
      needsService && sql`exists (select from openings where ${suitable})`,
    ])}`;
  const byService = (rank: Sql, filter: Sql): Sql => sql`
    select user_id as id, coalesce(min(${rank}), ${LAST}) as rank
    from specialist_profiles profile
    ${sql.raw(needsService ? 'join' : 'left join')} openings on ${filter}
    where ${profileFilter(query)}
    group by user_id
    having ${needsTime ? sql`min(${rank}) is not null` : sql`true`}`;
  const matches = {
    rating: byProfile(sql`-rating_avg`),
    distance: byProfile(sql`coalesce(${distanceKm(query)}, ${LAST})`),
    price: byService(sql`price_minor`, suitable),
    soonest: byService(soonest, serviceFilter),
  }[sort];

  const after = readCursor(query, z.tuple([z.number(), id]));
  const {rows} = await sql<Ranked>`${planEachTime}
    select id, rank from (${matches}) match
    where ${after ? sql`(rank, id) > (${after[0]}::float8, ${after[1]}::uuid)` : sql`true`}
    order by rank, id limit ${sql.lit(pageSize(query) + 1)}
  `.execute(db);
  return rows;
}
