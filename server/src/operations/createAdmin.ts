import {randomBytes} from 'node:crypto';
import {registration, type Credentials} from '@physio/contract';
import {createUser} from '../accounts/users';
import {OperatorError, Refusal} from '../platform/errors';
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

export async function createAdmin(
  site: Site,
  admin: Credentials,
): Promise<void> {
  if (!(await lastMigration(site.db))) {
    throw new OperatorError(
      'This database is empty. Check DATABASE_URL, or start the server once.',
    );
  }
  try {
    await createUser(site, {...admin, role: 'admin', displayName: 'Admin'});
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    throw new OperatorError(`${admin.email} already has an account`);
  }
}
