import {limits} from '@physio/contract';
import {sql} from 'kysely';
import {
  all,
  distanceKm,
  firstSuitableMinute,
  precedence,
  profileFilter,
  PROFILES,
  serviceFilter,
  type Search,
  type Sql,
} from './conditions';
import {hasPreference} from './suitableSpans';

// Each query here lists specialists as `id` and `rank`, in no order.

export interface Ranked {
  id: string;
  /** What the order goes by, lowest first. */
  rank: number;
}

/** Ranks those with no free time, or no place on the map, after all others. */
const LAST = limits.maxPriceMinor + 1;

export const BEFORE_ALL: Ranked = {
  rank: -LAST,
  id: '00000000-0000-0000-0000-000000000000',
};

function needsService({query}: Search): boolean {
  return hasPreference(query) || Boolean(query.mode ?? query.currency);
}

/** A condition on `openings`: the service passes the filters, and has a time if one must suit. */
function suitsSearch({query, windows}: Search): Sql {
  return all([
    serviceFilter(query),
    hasPreference(query) && sql`${firstSuitableMinute(windows)} is not null`,
  ]);
}

/** A condition on the column `id`. */
function hasSuitableService(search: Search): Sql {
  return needsService(search)
    ? sql`exists (select from openings where specialist_id = id and ${suitsSearch(search)})`
    : sql`true`;
}

function byRating(search: Search): Sql {
  return sql`
    select id, rank from (
      select user_id as id, -rating_avg as rank from ${PROFILES}
      where ${profileFilter(search)}) rated
    where ${hasSuitableService(search)}`;
}

/** `offset 0` sorts first, so that services are looked at only until the page is full. */
export function byDistance(
  search: Search,
  narrowing: Sql | false = false,
): Sql {
  return sql`
    select id, rank from (
      select user_id as id, coalesce(${distanceKm(search.query)}, ${sql.lit(LAST)}) as rank
      from ${PROFILES} where ${all([profileFilter(search), narrowing])}
      order by rank, id offset 0) measured
    where ${hasSuitableService(search)}`;
}

/** Lists each service that no other of its specialist's goes before, so the price index can give the order. */
function byPrice(search: Search): Sql {
  return sql`
    select user_id as id, price_minor as rank
    from ${PROFILES} join openings own on specialist_id = user_id
    where ${profileFilter(search)} and ${suitsSearch(search)} and not exists (
      select from openings
      where specialist_id = own.specialist_id and ${suitsSearch(search)}
        and (${precedence(search)}, price_minor, service_id)
          < (${precedence(search, 'own')}, own.price_minor, own.service_id))`;
}

/**
 * Ranks by the first time of the services that take precedence, among those
 * that have one. `offset 0` finds the times before the grouping, which then
 * carries no arrays.
 */
export function bySoonest(search: Search, narrowing: Sql | false = false): Sql {
  const {query, windows} = search;
  const last = sql.lit(LAST);
  return sql`
    select id, coalesce(min(precedence * ${last} + minute) % ${last}, ${last}) as rank
    from (
      select user_id as id, ${precedence(search)} as precedence, ${firstSuitableMinute(windows)} as minute
      from ${PROFILES}
      ${sql.raw(needsService(search) ? 'join' : 'left join')} openings
        on specialist_id = user_id and ${serviceFilter(query)}
      where ${all([profileFilter(search), narrowing])} offset 0) service
    where ${all([hasPreference(query) && sql`minute is not null`])}
    group by id`;
}

export function everyMatch(search: Search): Sql {
  switch (search.query.sort ?? 'rating') {
    case 'rating':
      return byRating(search);
    case 'distance':
      return byDistance(search);
    case 'price':
      return byPrice(search);
    case 'soonest':
      return bySoonest(search);
  }
}
