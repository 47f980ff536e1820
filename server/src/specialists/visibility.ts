import {sql, type RawBuilder} from 'kysely';
import type {Caller} from '../platform/context';

/**
 * A condition on `specialist_profiles`. One who cannot be booked is hidden,
 * except from their own patients.
 */
export function visibleTo(caller: Caller | null): RawBuilder<boolean> {
  if (!caller) return sql`bookable`;
  return sql`(bookable or user_id = ${caller.id} or exists (
    select from appointments
    where account_id = ${caller.id} and specialist_id = user_id))`;
}
