import {MINUTE_MS, type SearchQuery} from '@physio/contract';
import {sql, type RawBuilder} from 'kysely';
import {isAnyOf} from '../platform/database/anyOf';
import type {SuitableSpan} from './suitableSpans';
import {isInCity} from './typedText';

// Pieces of SQL over `PROFILES` and `openings`.

export type Sql = RawBuilder<unknown>;

export interface Search {
  query: SearchQuery;
  windows: SuitableSpan[];
  now: number;
  /** The specialists for whom the caller is a returning patient. */
  returningTo: string[];
  /** One of the conditions that `query.q` gives. */
  text?: Sql;
}

/** The planner leaves the terms out of a query that does not use them. */
export const PROFILES = sql`specialist_profiles profile left join search_terms using (user_id)`;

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

export function profileFilter({query, returningTo, text}: Search): Sql {
  const {specialty, city, minRating, radiusKm, returning} = query;
  return all([
    sql`bookable`,
    specialty !== undefined && sql`specialty = ${specialty}`,
    text ?? false,
    !!city && isInCity(city),
    !!returning && isAnyOf('userId', returningTo),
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

/** How well a service suits the caller as a new or a returning patient, lowest first. */
export function precedence({returningTo}: Search, table = 'openings'): Sql {
  return sql`case when ${isAnyOf(`${table}.specialistId`, returningTo)}
    then ${sql.ref(`${table}.returningPrecedence`)} else ${sql.ref(`${table}.newPrecedence`)} end`;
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
