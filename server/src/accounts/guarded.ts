import {sql} from 'kysely';
import type {Db} from '../platform/database/schema';

/**
 * Whether an account has visits, other patients, a claim on a practice record or
 * a verified profile, and an unconfirmed address. That address may be a
 * stranger's, so it must open nothing.
 */
export async function isGuarded(db: Db, userId: string): Promise<boolean> {
  const user = await db
    .selectFrom('users')
    .select('id')
    .where('id', '=', userId)
    .where('emailVerifiedAt', 'is', null)
    .where(
      sql<boolean>`(
        exists (select from appointments where account_id = users.id) or
        exists (select from patients where account_id = users.id and id <> users.id) or
        exists (select from invitations where claimant_id = users.id) or
        exists (select from caseloads where users.id in (specialist_id, patient_id)) or
        exists (select from appointments where specialist_id = users.id) or
        exists (select from specialist_profiles
          where user_id = users.id and status = 'verified'))`,
    )
    .executeTakeFirst();
  return user !== undefined;
}
