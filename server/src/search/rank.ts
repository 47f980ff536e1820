import {id, limits, type SearchQuery, type SearchSort} from '@physio/contract';
import {sql} from 'kysely';
import {z} from 'zod';
import {planEachTime} from '../platform/database/driver';
import type {Db} from '../platform/database/schema';
import {pageSize, readCursor} from '../platform/paging';
import {NEAR_MS} from '../scheduling/openings';
import {
  all,
  distanceKm,
  firstSuitableMinute,
  isWithinKm,
  minuteOf,
  profileFilter,
  serviceFilter,
  type Sql,
} from './conditions';
import {hasPreference, type SuitableSpan} from './suitableSpans';

export interface Ranked {
  id: string;
  /** What the order goes by, lowest first. */
  rank: number;
}

/** Ranks those with no free time, or no place on the map, after all others. */
const LAST = limits.maxPriceMinor + 1;
/** How many entries of an index a shortcut looks at before it gives up. */
const WALK_LIMIT = sql.lit(600);
const NEARBY_KM = [30, 300];
const LOWEST_ID = '00000000-0000-0000-0000-000000000000';

interface Search {
  query: SearchQuery;
  windows: SuitableSpan[];
  now: number;
  /** The last one shown. */
  after: Ranked;
}

/** The first free starts within the windows, of any specialist and service. */
function nearStarts(windows: SuitableSpan[], now: number, after: Ranked): Sql {
  const spans = windows
    .filter(({start}) => start < now + NEAR_MS)
    .map(({start, end}) => ({
      ...(after.rank < minuteOf(start)
        ? {opens: minuteOf(start), beyond: LOWEST_ID}
        : {opens: Math.floor(after.rank), beyond: after.id}),
      closes: minuteOf(Math.min(end, now + NEAR_MS)),
    }));
  return sql`
    select id, rank from (
      select id, rank
      from rows from (
        json_to_recordset(${JSON.stringify(spans)}) as (opens bigint, beyond uuid, closes int)
      ) with ordinality span, lateral (
        select specialist_id as id, minute as rank from near_openings
        where (minute, specialist_id) > (opens, beyond) and minute < closes
        order by minute, specialist_id limit ${WALK_LIMIT}) within_span
      order by ordinality limit 2 * ${WALK_LIMIT}) within_spans`;
}

/**
 * Queries for `id` and `rank`. The last one lists every match. Those before it
 * are shortcuts, whose cost does not grow with the platform: each lists the
 * matches that come first, with none missing, but perhaps too few for a page.
 */
function waysToRank({query, windows, now, after}: Search): Sql[] {
  const needsTime = hasPreference(query);
  const needsService = needsTime || Boolean(query.mode ?? query.currency);
  const soonest = firstSuitableMinute(windows);
  const offered = serviceFilter(query, windows);
  const suitable = all([offered, needsTime && sql`${soonest} is not null`]);
  const cursor = sql`(${Math.floor(after.rank)}::bigint, ${after.id}::uuid)`;

  const byProfile = (rank: Sql, narrowing: Sql | false = false): Sql => sql`
    select user_id as id, ${rank} as rank from specialist_profiles profile
    where ${all([
      profileFilter(query),
      narrowing,
      needsService &&
        sql`exists (select from openings where specialist_id = user_id and ${suitable})`,
    ])}`;

  // `offset 0` ranks each row first, so that grouping carries no arrays.
  const byService = (rank: Sql, filter: Sql): Sql => sql`
    select id, coalesce(min(rank), ${sql.lit(LAST)}) as rank from (
      select user_id as id, ${rank} as rank from specialist_profiles profile
      ${sql.raw(needsService ? 'join' : 'left join')} openings
        on specialist_id = user_id and ${filter}
      where ${profileFilter(query)} offset 0) service
    where ${needsTime ? sql`rank is not null` : sql`true`}
    group by id`;

  /** Keeps each entry that is its specialist's best. A place leaves too few. */
  const walking = (entries: Sql, rank: Sql, filter: Sql): Sql[] => {
    if (query.city || query.radiusKm) return [byService(rank, filter)];
    const walk = sql`
      select id, rank from (${entries} order by rank, id limit ${WALK_LIMIT}) entry
      where rank = (
        select min(${rank})
        from specialist_profiles profile join openings on specialist_id = user_id
        where user_id = entry.id and ${profileFilter(query)} and ${filter})`;
    return [walk, byService(rank, filter)];
  };

  const ways: Record<SearchSort, () => Sql[]> = {
    rating: () => [byProfile(sql`-rating_avg`)],
    distance() {
      const rank = sql`coalesce(${distanceKm(query)}, ${sql.lit(LAST)})`;
      const radii = NEARBY_KM.map(km => Math.max(0, after.rank) + km).filter(
        km => km < (query.radiusKm ?? LAST),
      );
      return [
        ...radii.map(km => byProfile(rank, isWithinKm(query, km))),
        byProfile(rank),
      ];
    },
    price: () =>
      walking(
        sql`select distinct price_minor as rank, specialist_id as id from openings
          where ${offered} and (price_minor, specialist_id) > ${cursor}`,
        sql`price_minor`,
        suitable,
      ),
    soonest: () => walking(nearStarts(windows, now, after), soonest, offered),
  };
  return ways[query.sort ?? 'rating']();
}

const cursorShape = z.tuple([z.number().min(-LAST).max(LAST), id]);

/** One page of matches in order, and one more. It reads no diary. */
export async function rankSpecialists(
  db: Db,
  query: SearchQuery,
  windows: SuitableSpan[],
  now: number,
): Promise<Ranked[]> {
  const [rank, lastId] = readCursor(query, cursorShape) ?? [-LAST, LOWEST_ID];
  const wanted = pageSize(query) + 1;
  let rows: Ranked[] = [];
  for (const matches of waysToRank({
    query,
    windows,
    now,
    after: {rank, id: lastId},
  })) {
    ({rows} = await sql<Ranked>`${planEachTime}
      select id, rank from (${matches}) match
      where (rank, id) > (${rank}::float8, ${lastId}::uuid)
      order by rank, id limit ${sql.lit(wanted)}
    `.execute(db));
    if (rows.length === wanted) break;
  }
  return rows;
}
