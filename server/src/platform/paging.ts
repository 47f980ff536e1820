import {calendarDate, id, instant, limits, type Page} from '@physio/contract';
import {sql, type SelectQueryBuilder} from 'kysely';
import {z} from 'zod';
import {invalidInput} from './errors';

export interface PageRequest {
  cursor?: string;
  limit?: number;
}

export function pageSize({limit}: PageRequest): number {
  return limit ?? limits.pageSize;
}

/** The sort key of the last row that was shown, or null on the first page. */
export function readCursor<Key>(
  {cursor}: PageRequest,
  shape: z.ZodType<Key>,
): Key | null {
  if (!cursor) return null;
  try {
    return shape.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
  } catch {
    throw invalidInput({cursor: 'Use the nextCursor of the page before'});
  }
}

/** `rows` holds one more than the page when another page follows. */
export function toPage<Row, Item>(
  rows: Row[],
  request: PageRequest,
  keyOf: (row: Row) => unknown,
  present: (row: Row) => Item,
): Page<Item> {
  const shown = rows.slice(0, pageSize(request));
  const last = rows.length > shown.length ? shown.at(-1) : undefined;
  return {
    items: shown.map(present),
    nextCursor: last
      ? Buffer.from(JSON.stringify(keyOf(last))).toString('base64url')
      : null,
  };
}

const timeAndId = z.tuple([instant.or(calendarDate), id]);

/** A column that the query selects, with its table where that is needed. */
type Column<Row> = `${`${string}.` | ''}${keyof Row & string}`;

function valueIn<Row>(row: Row, column: Column<Row>): unknown {
  return row[column.replace(/^\w+\./, '') as keyof Row];
}

/** A page in the order of a date or time column and then an id column. */
export async function pageByTime<Schema, Table extends keyof Schema, Row, Item>(
  query: SelectQueryBuilder<Schema, Table, Row>,
  request: PageRequest,
  [timeColumn, idColumn]: [Column<Row>, Column<Row>],
  present: (row: Row) => Item,
  direction: 'asc' | 'desc' = 'asc',
): Promise<Page<Item>> {
  const [time, tie] = [sql.ref(timeColumn), sql.ref(idColumn)];
  const cursor = readCursor(request, timeAndId);
  const beyond = sql.raw(direction === 'asc' ? '>' : '<');
  const rest = cursor
    ? query.where(
        sql<boolean>`(${time}, ${tie}) ${beyond} (${cursor[0]}, ${cursor[1]})`,
      )
    : query;
  const rows = await rest
    .orderBy(time, direction)
    .orderBy(tie, direction)
    .limit(pageSize(request) + 1)
    .execute();
  const keyOf = (row: Row): unknown[] => [
    valueIn(row, timeColumn),
    valueIn(row, idColumn),
  ];
  return toPage(rows as Row[], request, keyOf, present);
}

/** A page in the order of a column that counts up from 1. */
export async function pageBySerial<
  Schema,
  Table extends keyof Schema,
  Row,
  Item,
>(
  query: SelectQueryBuilder<Schema, Table, Row>,
  request: PageRequest,
  column: Column<Row>,
  present: (row: Row) => Item,
  direction: 'asc' | 'desc' = 'asc',
): Promise<Page<Item>> {
  const serial = sql.ref(column);
  const cursor = readCursor(request, z.int());
  const rows = await query
    .where(
      direction === 'asc'
        ? sql<boolean>`${serial} > ${cursor ?? 0}`
        : sql<boolean>`${serial} < ${cursor ?? Number.MAX_SAFE_INTEGER}`,
    )
    .orderBy(serial, direction)
    .limit(pageSize(request) + 1)
    .execute();
  return toPage(rows as Row[], request, row => valueIn(row, column), present);
}
