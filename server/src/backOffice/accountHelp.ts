import type {AccountSummary, EmailDecision, IssuedLink} from '@physio/contract';
import {queueAccessMail} from '../accounts/accessMail';
import {replaceEmail} from '../accounts/emailChanges';
import {storedSpelling} from '../accounts/emails';
import {createLink, endLinks} from '../accounts/links';
import {withdrawVerification} from '../accounts/verification';
import {notify} from '../notifications/notify';
import {transact, type Change} from '../platform/change';
import type {Caller, Context} from '../platform/context';
import {Refusal} from '../platform/errors';
import {recordAdminAction} from '../specialists/adminRecord';
import {readAccount} from './accountList';

type Help = 'email_corrected' | 'email_freed' | 'link_issued';

function tellInInbox(
  change: Change,
  userId: string,
  event: Help,
): Promise<void> {
  return notify(change, {kind: 'account', event, userId, refId: userId});
}

async function tellByMail(
  {ctx, trx}: Change,
  {id: userId, email}: Pick<AccountSummary, 'id' | 'email'>,
  kind: Help,
): Promise<void> {
  if (email) await queueAccessMail(ctx, trx, {kind, email, userId});
}

/**
 * Corrects or frees an address. The password and the sessions stay, so that the
 * owner keeps their visits and a mistake can be put right.
 */
export function setAccountEmail(
  ctx: Context,
  admin: Caller,
  id: string,
  {email: typed, seenEmail}: EmailDecision,
): Promise<AccountSummary> {
  return transact(ctx, [id], async change => {
    const {trx, now} = change;
    const before = await readAccount(trx, id, now);
    const email = typed && (await storedSpelling(trx, typed));
    if (email === before.email) return before;
    if (seenEmail !== undefined && seenEmail !== before.email) {
      throw new Refusal(
        'action_not_allowed',
        'The address has changed since you looked. Check the account again',
      );
    }
    await replaceEmail(change, id, email);
    // Nobody may be left to answer a booking.
    if (!email) await withdrawVerification(change, id);
    const kind = email ? 'email_corrected' : 'email_freed';
    await recordAdminAction(change, admin, {
      kind,
      accountId: id,
      formerEmail: before.email,
      email,
    });
    await tellInInbox(change, id, kind);
    await tellByMail(change, before, 'email_freed');
    await tellByMail(change, {id, email}, 'email_corrected');
    return readAccount(trx, id, now);
  });
}

export function issueSignInLink(
  ctx: Context,
  admin: Caller,
  id: string,
): Promise<IssuedLink> {
  return transact(ctx, [id], async change => {
    const account = await readAccount(change.trx, id, change.now);
    await endLinks(change.trx, id);
    await recordAdminAction(change, admin, {
      kind: 'link_issued',
      accountId: id,
    });
    await tellInInbox(change, id, 'link_issued');
    await tellByMail(change, account, 'link_issued');
    return createLink(ctx, change.trx, {userId: id});
  });
}
