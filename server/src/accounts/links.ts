import {randomBytes} from 'node:crypto';
import {
  ADMIN_LINK_MIN,
  MINUTE_MS,
  SIGN_IN_LINK_MIN,
  signInLink,
  type IssuedLink,
} from '@physio/contract';
import {later} from '../platform/clock';
import type {Context} from '../platform/context';
import type {Db} from '../platform/database/schema';
import {digest} from './sessions';

/** Stores a link for whoever reads a mailbox or, from an admin, for an account. */
export async function createLink(
  ctx: Context,
  db: Db,
  target: {email: string} | {userId: string},
): Promise<IssuedLink> {
  const token = randomBytes(32).toString('base64url');
  const lifeMin = 'email' in target ? SIGN_IN_LINK_MIN : ADMIN_LINK_MIN;
  const expiresAt = later(ctx.clock.now(), lifeMin * MINUTE_MS);
  await db
    .insertInto('signInLinks')
    .values({...target, tokenHash: digest(token), expiresAt})
    .execute();
  return {
    url: signInLink(`${ctx.publicUrl()}/app/`, token),
    expiresAt: expiresAt.toISOString(),
  };
}

/** Ends every link that would open an account, mailed or issued. */
export async function endLinks(db: Db, userId: string): Promise<void> {
  const email = db.selectFrom('users').select('email').where('id', '=', userId);
  await db
    .deleteFrom('signInLinks')
    .where(eb => eb('userId', '=', userId).or('email', '=', email))
    .execute();
}
