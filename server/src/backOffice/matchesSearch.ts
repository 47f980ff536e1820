import {sql, type RawBuilder} from 'kysely';
import {spellingsOf} from '../accounts/emails';

/** Any part of these columns, whatever its case, accents or spelling of a domain. */
export function matchesSearch(
  columns: string[],
  search: string,
): RawBuilder<boolean> {
  const text = sql`lower(unaccent(concat_ws(' ', ${sql.join(columns.map(sql.ref))})))`;
  const matches = [...new Set([search, ...spellingsOf(search)])].map(
    part => sql`strpos(${text}, lower(unaccent(${part}::text))) > 0`,
  );
  return sql`(${sql.join(matches, sql` or `)})`;
}
