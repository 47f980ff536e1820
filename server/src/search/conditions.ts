import {MINUTE_MS, type SearchQuery} from '@physio/contract';
import {sql, type RawBuilder} from 'kysely';
import {cityKey} from '../specialists/cityKey';
import type {SuitableSpan} from './suitableSpans';

// Pieces of SQL over `specialist_profiles profile` and `openings`.

export type Sql = RawBuilder<unknown>;

export interface Search {
  query: SearchQuery;
  windows: SuitableSpan[];
  now: number;
}

const EARTH_RADIUS_KM = 6371;

export const all = (conditions: (Sql | false)[]): Sql =>
  sql.join(
    [sql`true`, ...conditions.filter(condition => condition !== false)],
    sql` and `,
  );

export const minuteOf = (time: number): number => Math.ceil(time / MINUTE_MS);

/** The haversine formula. Null with no place to visit, as it may be a home. */
export function distanceKm({lat, lng}: SearchQuery): RawBuilder<number | null> {
  if (lat === undefined) return sql`null::float8`;
  const halfChord = sql`sqrt(
    sin(radians(profile.lat - ${lat}) / 2) ^ 2 + cos(radians(profile.lat))
    * cos(radians(${lat})) * sin(radians(profile.lng - ${lng}) / 2) ^ 2)`;
  return sql`case when profile.lat is not null and 'in_person' = any(modes)
    then ${sql.lit(2 * EARTH_RADIUS_KM)} * asin(least(1, ${halfChord})) end`;
}

export function isWithinKm(query: SearchQuery, radiusKm: number): Sql {
  const degrees = (radiusKm / EARTH_RADIUS_KM) * (180 / Math.PI);
  return sql`lat between ${query.lat! - degrees} and ${query.lat! + degrees}
    and ${distanceKm(query)} <= ${radiusKm}`;
}

export function profileFilter({query}: Search): Sql {
  const {specialty, city, minRating, radiusKm} = query;
  return all([
    sql`bookable`,
    specialty !== undefined && sql`specialty = ${specialty}`,
    !!city && sql`city_key = (select ${cityKey(city)})`,
    minRating !== undefined && sql`-rating_avg <= ${-minRating}::float8`,
    radiusKm !== undefined && isWithinKm(query, radiusKm),
  ]);
}

export function serviceFilter(query: SearchQuery): Sql {
  const {mode, currency, maxPriceMinor} = query;
  return all([
    mode !== undefined && sql`mode = ${mode}`,
    currency !== undefined && sql`currency = ${currency}`,
    maxPriceMinor !== undefined && sql`price_minor <= ${maxPriceMinor}`,
  ]);
}

/**
 * The first indexed start within a window. `width_bucket` is a binary search,
 * and `coalesce` stops at the first window that has one.
 */
export function firstSuitableMinute(windows: SuitableSpan[]): Sql {
  const tries = windows.map(({start, end, overBy}) => {
    const first = `starts[width_bucket(${minuteOf(start) - 1}, starts) + 1]`;
    const limit =
      overBy === Infinity
        ? minuteOf(end)
        : `least(${minuteOf(end)}, ${minuteOf(overBy) + 1} - duration_min)`;
    return `nullif(least(${first}, ${limit}), ${limit})`;
  });
  return sql.raw(`coalesce(${[...tries, 'null::int'].join(', ')})`);
}
