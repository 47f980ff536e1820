import {sql, type RawBuilder} from 'kysely';

/** Equal for "Łódź" and "lodz", or "St. Albans" and "st albans". */
export function cityKey(city: string): RawBuilder<string> {
  const words = city.toLowerCase().match(/[\p{L}\p{M}\p{N}]+/gu) ?? [];
  return sql`unaccent(${words.join('')}::text)`;
}
