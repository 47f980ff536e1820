import {id} from '@physio/contract';
import {sql} from 'kysely';
import {z} from 'zod';
import {planEachTime} from '../platform/database/driver';
import type {Db} from '../platform/database/schema';
import {pageSize, readCursor} from '../platform/paging';
import type {Search, Sql} from './conditions';
import {BEFORE_ALL, everyMatch, type Ranked} from './orders';
import {shortcuts} from './shortcuts';
import {textMatches} from './typedText';

export interface Match extends Ranked {
  /** Which of `textMatches` found it. Each group is listed whole before the next. */
  group: number;
}

/** Fewer than this are quicker to rank than to look for with a shortcut. */
const MANY = 500;

const cursorShape = z.tuple([
  z.number().min(BEFORE_ALL.rank).max(-BEFORE_ALL.rank),
  id,
  z.int().min(0).default(0),
]);

export const cursorOf = (match: Match): unknown => [
  match.rank,
  match.id,
  match.group,
];

/** It stops counting at `MANY`. */
async function countMatches(db: Db, text: Sql): Promise<number> {
  const {rows} = await sql<{count: number}>`
    select count(*) from (select from search_terms where ${text} limit ${sql.lit(MANY)}) match
  `.execute(db);
  return rows[0]!.count;
}

async function rankGroup(
  db: Db,
  search: Search,
  after: Ranked,
  wanted: number,
): Promise<Ranked[]> {
  const count = search.text ? await countMatches(db, search.text) : MANY;
  if (count === 0) return [];
  const ways = [
    ...(count < MANY ? [] : shortcuts(search, after)),
    everyMatch(search),
  ];
  let rows: Ranked[] = [];
  for (const matches of ways) {
    ({rows} = await sql<Ranked>`${planEachTime}
      select id, rank from (${matches}) match
      where (rank, id) > (${after.rank}::float8, ${after.id}::uuid)
      order by rank, id limit ${sql.lit(wanted)}
    `.execute(db));
    if (rows.length === wanted) break;
  }
  return rows;
}

/** One page of matches in order, and one more. It reads no diary. */
export async function rankSpecialists(
  db: Db,
  search: Search,
): Promise<Match[]> {
  const {query} = search;
  const [rank, lastId, firstGroup] = readCursor(query, cursorShape) ?? [
    BEFORE_ALL.rank,
    BEFORE_ALL.id,
    0,
  ];
  const texts = query.q ? textMatches(query.q) : [undefined];
  const matches: Match[] = [];
  for (let group = firstGroup; group < texts.length; group++) {
    const wanted = pageSize(query) + 1 - matches.length;
    if (wanted === 0) break;
    const after = group === firstGroup ? {rank, id: lastId} : BEFORE_ALL;
    const rows = await rankGroup(
      db,
      {...search, text: texts[group]},
      after,
      wanted,
    );
    matches.push(...rows.map(row => ({...row, group})));
  }
  return matches;
}
