import type {EmailChange} from '@physio/contract';
import {transact, type Change} from '../platform/change';
import type {Context, Identity} from '../platform/context';
import {sqlState} from '../platform/database/driver';
import {Refusal} from '../platform/errors';
import {accountChanged} from './accountChanged';
import {requireProof} from './credentials';
import {endCode} from './emailCodes';
import {emailTaken, storedSpelling} from './emails';
import {isGuarded} from './guarded';
import {endLinks} from './links';
import {signedOut} from './sessions';

const UNIQUE_VIOLATION = '23505';

/** The new address is unconfirmed, and what was sent to the old one stops working. */
export async function replaceEmail(
  change: Change,
  userId: string,
  email: string | null,
): Promise<void> {
  const {trx} = change;
  await endLinks(trx, userId);
  await endCode(trx, userId);
  await trx
    .updateTable('users')
    // With no @, nobody can sign in with the id, and no mail goes to it.
    .set({email: email ?? userId, emailVerifiedAt: null})
    .where('id', '=', userId)
    .execute()
    .catch((error: unknown) => {
      const isTaken = sqlState(error) === UNIQUE_VIOLATION;
      throw isTaken ? emailTaken('Another account has this address') : error;
    });
  accountChanged(change, userId);
}

export async function changeOwnEmail(
  ctx: Context,
  identity: Identity,
  {email: typed, currentPassword}: EmailChange,
): Promise<void> {
  const {id} = identity;
  // With the new address, a borrowed phone's holder could replace the password.
  if (await isGuarded(ctx.db, id)) {
    await requireProof(ctx, identity, currentPassword);
  }
  await transact(ctx, [id], async change => {
    if (change.isDeleted(id)) throw signedOut();
    const email = await storedSpelling(change.trx, typed);
    const before = await change.trx
      .selectFrom('users')
      .select(['email', 'emailVerifiedAt'])
      .where('id', '=', id)
      .executeTakeFirstOrThrow();
    if (email === before.email) return;
    if (before.emailVerifiedAt) {
      throw new Refusal(
        'action_not_allowed',
        'Your address is confirmed, so only an administrator can change it',
      );
    }
    await replaceEmail(change, id, email);
  });
}
