import {sql, type RawBuilder} from 'kysely';
import type {Caller} from '../platform/context';
import type {Db} from '../platform/database/schema';
import {Refusal} from '../platform/errors';
import type {Route} from '../platform/http/router';

/** True from a specialist's rejection until they are verified. */
export function isShutOut(userId: string): RawBuilder<boolean> {
  return sql`exists (select from specialist_profiles where user_id = ${userId} and shut_out)`;
}

/** Guards what patients have written or done. A rejected specialist keeps only their own notes. */
export async function requireNotShutOut(
  db: Db,
  {id, role}: Caller,
): Promise<void> {
  if (role !== 'specialist') return;
  const {shutOut} = await db
    .selectNoFrom(isShutOut(id).as('shutOut'))
    .executeTakeFirstOrThrow();
  if (shutOut) {
    throw new Refusal(
      'forbidden',
      'Your profile was not approved, so patients’ surveys, plans and messages are closed to you',
    );
  }
}

/** Routes that are declared through the result refuse a rejected specialist. */
export function closedToShutOut(route: Route, db: Db): Route {
  return (name, handler) =>
    route(name, async input => {
      if (input.caller) await requireNotShutOut(db, input.caller);
      return handler(input);
    });
}
