import {sql} from 'kysely';
import {NEAR_MS} from '../scheduling/openings';
import {isWithinKm, minuteOf, type Search, type Sql} from './conditions';
import {BEFORE_ALL, byDistance, bySoonest, type Ranked} from './orders';

/** How many near starts the walk looks at before it gives up. */
const WALK_LIMIT = sql.lit(600);
const CIRCLES_KM = [30, 300];

/** The next free starts within the windows, of any specialist and service, in order. */
function nearStarts({windows, now}: Search, after: Ranked): Sql {
  const spans = windows
    .filter(({start}) => start < now + NEAR_MS)
    .map(({start, end}) => ({
      ...(after.rank < minuteOf(start)
        ? {opens: minuteOf(start), beyond: BEFORE_ALL.id}
        : {opens: Math.floor(after.rank), beyond: after.id}),
      closes: minuteOf(Math.min(end, now + NEAR_MS)),
    }));
  // The inner limit stops the reading of windows, and leaves room for a last one that is cut short.
  return sql`
    select id, rank from (
      select id, rank
      from rows from (
        json_to_recordset(${JSON.stringify(spans)}) as (opens bigint, beyond uuid, closes int)
      ) with ordinality span, lateral (
        select specialist_id as id, minute as rank from near_openings
        where (minute, specialist_id) > (opens, beyond) and minute < closes
        order by minute, specialist_id limit ${WALK_LIMIT}) within_span
      order by ordinality limit 2 * ${WALK_LIMIT}) within_spans
    order by rank, id limit ${WALK_LIMIT}`;
}

/** Walks through the near starts, and keeps each that is the one by which its specialist ranks. */
function soonestFirst(search: Search, after: Ranked): Sql {
  return sql`
    select id, rank from (${nearStarts(search, after)}) near
    where rank = (select rank from (${bySoonest(search, sql`user_id = near.id`)}) own)`;
}

/** Ever wider circles, which begin at the distance of the last one shown. */
function nearestFirst(search: Search, after: Ranked): Sql[] {
  const {query} = search;
  return CIRCLES_KM.map(km => Math.max(0, after.rank) + km)
    .filter(km => km < (query.radiusKm ?? Infinity))
    .map(km => byDistance(search, isWithinKm(query, km)));
}

/**
 * Cheaper queries to try before `everyMatch`. Each lists the matches that come
 * next, with none missing, but perhaps too few for a page. No result depends
 * on them, and docs/search.md says what each saves.
 */
export function shortcuts(search: Search, after: Ranked): Sql[] {
  const {returning, sort, city, radiusKm} = search.query;
  if (returning) return [];
  if (sort === 'distance') return nearestFirst(search, after);
  // A place leaves so few specialists that the walk would rarely meet one.
  if (sort === 'soonest' && !city && !radiusKm)
    return [soonestFirst(search, after)];
  return [];
}
