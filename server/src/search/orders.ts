import {limits} from '@physio/contract';
import {sql} from 'kysely';
import {
  all,
  distanceKm,
  firstSuitableMinute,
  profileFilter,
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
  rank: -10 * LAST,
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

function byProfile(
  search: Search,
  rank: Sql,
  narrowing: Sql | false = false,
): Sql {
  return sql`
    select user_id as id, ${rank} as rank from specialist_profiles profile
    where ${all([
      profileFilter(search),
      narrowing,
      needsService(search) &&
        sql`exists (select from openings where specialist_id = user_id and ${suitsSearch(search)})`,
    ])}`;
}

export function byDistance(search: Search, narrowing?: Sql): Sql {
  const rank = sql`coalesce(${distanceKm(search.query)}, ${sql.lit(LAST)})`;
  return byProfile(search, rank, narrowing);
}

/** Lists each service that no other of its specialist's goes before, so the price index can give the order. */
function byPrice(search: Search): Sql {
  return sql`
    select user_id as id, price_minor as rank
    from specialist_profiles profile join openings own on specialist_id = user_id
    where ${profileFilter(search)} and ${suitsSearch(search)} and not exists (
      select from openings
      where specialist_id = own.specialist_id and ${suitsSearch(search)}
        and (price_minor, service_id) < (own.price_minor, own.service_id))`;
}

/** `offset 0` finds each service's first time before the grouping, which then carries no arrays. */
export function bySoonest(search: Search, narrowing: Sql | false = false): Sql {
  const {query, windows} = search;
  return sql`
    select id, coalesce(min(minute), ${sql.lit(LAST)}) as rank from (
      select user_id as id, ${firstSuitableMinute(windows)} as minute
      from specialist_profiles profile
      ${sql.raw(needsService(search) ? 'join' : 'left join')} openings
        on specialist_id = user_id and ${serviceFilter(query)}
      where ${all([profileFilter(search), narrowing])} offset 0) service
    where ${all([hasPreference(query) && sql`minute is not null`])}
    group by id`;
}

export function everyMatch(search: Search): Sql {
  switch (search.query.sort ?? 'rating') {
    case 'rating':
      return byProfile(search, sql`-rating_avg`);
    case 'distance':
      return byDistance(search);
    case 'price':
      return byPrice(search);
    case 'soonest':
      return bySoonest(search);
  }
}
