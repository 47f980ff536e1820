import {id} from '@physio/contract';
import {sql} from 'kysely';
import {z} from 'zod';
import {planEachTime} from '../platform/database/driver';
import type {Db} from '../platform/database/schema';
import {pageSize, readCursor} from '../platform/paging';
import type {Search} from './conditions';
import {BEFORE_ALL, everyMatch, type Ranked} from './orders';
import {shortcuts} from './shortcuts';

const cursorShape = z.tuple([
  z.number().min(BEFORE_ALL.rank).max(-BEFORE_ALL.rank),
  id,
]);

/** One page of matches in order, and one more. It reads no diary. */
export async function rankSpecialists(
  db: Db,
  search: Search,
): Promise<Ranked[]> {
  const cursor = readCursor(search.query, cursorShape);
  const after = cursor ? {rank: cursor[0], id: cursor[1]} : BEFORE_ALL;
  const wanted = pageSize(search.query) + 1;
  let rows: Ranked[] = [];
  for (const matches of [...shortcuts(search, after), everyMatch(search)]) {
    ({rows} = await sql<Ranked>`${planEachTime}
      select id, rank from (${matches}) match
      where (rank, id) > (${after.rank}::float8, ${after.id}::uuid)
      order by rank, id limit ${sql.lit(wanted)}
    `.execute(db));
    if (rows.length === wanted) break;
  }
  return rows;
}
