import {sql, type RawBuilder} from 'kysely';

/** `in` for a list of ids, with one parameter however long the list is, even if it is empty. */
export function isAnyOf(
  column: string,
  ids: readonly string[],
): RawBuilder<boolean> {
  return sql`${sql.ref(column)} = any(${ids}::uuid[])`;
}
