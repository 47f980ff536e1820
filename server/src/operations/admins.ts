import {randomBytes} from 'node:crypto';
import {registration, type Credentials} from '@physio/contract';
import type {Updateable} from 'kysely';
import {storedSpelling} from '../accounts/emails';
import {hashPassword} from '../accounts/passwords';
import {createUser} from '../accounts/users';
import type {Tables} from '../platform/database/schema';
import {OperatorError, Refusal} from '../platform/errors';
import {resetCount, RATE_LIMITS} from '../platform/rateLimit';
import {lastMigration} from './archive';
import type {Site} from './backup';

/** Generates the password if none was piped in. */
export function adminCredentials(email: string, piped?: string): Credentials {
  const password =
    piped?.replace(/\r?\n$/, '') ?? randomBytes(18).toString('base64url');
  const {data, error} = registration
    .pick({email: true, password: true})
    .safeParse({email, password});
  if (data) return data;
  throw new OperatorError(
    error.issues
      .map(({path, message}) => `${path.join()}: ${message}`)
      .join('\n'),
  );
}

async function requireTables({db}: Site): Promise<void> {
  if (!(await lastMigration(db))) {
    throw new OperatorError(
      'This database is empty. Check DATABASE_URL, or start the server once.',
    );
  }
}

export async function createAdmin(
  site: Site,
  admin: Credentials,
): Promise<void> {
  await requireTables(site);
  try {
    await createUser(site, {...admin, role: 'admin', displayName: 'Admin'});
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    throw new OperatorError(`${admin.email} already has an account`);
  }
}

/** Signs the admin out everywhere, with the change. */
async function changeAdmin(
  site: Site,
  email: string,
  values: Updateable<Tables['users']>,
): Promise<void> {
  await requireTables(site);
  await site.db.transaction().execute(async trx => {
    const {id} = await trx
      .updateTable('users')
      .set(values)
      .where('email', '=', await storedSpelling(trx, email))
      .where('role', '=', 'admin')
      .returning('id')
      .executeTakeFirstOrThrow(
        () => new OperatorError(`${email} is not an admin`),
      );
    await trx.deleteFrom('sessions').where('userId', '=', id).execute();
  });
}

export async function resetAdminPassword(
  site: Site,
  {email, password}: Credentials,
): Promise<void> {
  await changeAdmin(site, email, {passwordHash: await hashPassword(password)});
  // Guesses at the forgotten password must not lock out the new one.
  await resetCount(site, RATE_LIMITS.passwords, email);
}

/** The address is free again, and the record of decisions still says who made them. */
export function removeAdmin(site: Site, email: string): Promise<void> {
  const deletedAt = site.clock.now();
  return changeAdmin(site, email, {
    deletedAt,
    passwordHash: null,
    email: `${email} (removed ${deletedAt.toISOString()})`,
  });
}
