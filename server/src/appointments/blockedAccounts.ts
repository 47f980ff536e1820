import type {BlockedAccount, Page} from '@physio/contract';
import {transactOnce} from '../platform/change';
import type {Caller, Context} from '../platform/context';
import type {Db} from '../platform/database/schema';
import {found} from '../platform/errors';
import {pageByTime, type PageRequest} from '../platform/paging';
import {diaryChanged} from '../scheduling/diaryChanges';
import {cancel, visitsAhead} from './cancel';
import {idsOf, isPartyOf} from './store';

export function listBlockedAccounts(
  db: Db,
  specialist: Caller,
  page: PageRequest,
): Promise<Page<BlockedAccount>> {
  const query = db
    .selectFrom('blockedAccounts')
    .innerJoin('users', 'id', 'accountId')
    .select(['id', 'displayName', 'blockedAt'])
    .where('specialistId', '=', specialist.id);
  return pageByTime(
    query,
    page,
    ['blockedAt', 'id'],
    row => ({...row, blockedAt: row.blockedAt.toISOString()}),
    'desc',
  );
}

/** Returns the ids of the requests and unpaid holds that it declines. */
export function blockAccount(
  ctx: Context,
  specialist: Caller,
  accountId: string,
): Promise<string[]> {
  return transactOnce(ctx, specialist, [accountId], async change => {
    const {trx, now} = change;
    const known = await trx
      .selectFrom('appointments')
      .select('id')
      .where(isPartyOf(specialist))
      .where('accountId', '=', accountId)
      .limit(1)
      .executeTakeFirst();
    found(known, 'account');
    await trx
      .insertInto('blockedAccounts')
      .values({specialistId: specialist.id, accountId, blockedAt: now})
      .onConflict(conflict => conflict.doNothing())
      .execute();
    const requests = (await visitsAhead(change, accountId)).filter(
      visit =>
        visit.specialistId === specialist.id && visit.status === 'requested',
    );
    await cancel(change, requests, {reason: 'declined', by: specialist});
    // This wakes the waitlist, which passes on any time that is held for the account.
    await diaryChanged(change, specialist.id);
    return idsOf(requests);
  });
}

export function unblockAccount(
  ctx: Context,
  specialist: Caller,
  accountId: string,
): Promise<void> {
  return transactOnce(ctx, specialist, [], async ({trx}) => {
    const removed = await trx
      .deleteFrom('blockedAccounts')
      .where('specialistId', '=', specialist.id)
      .where('accountId', '=', accountId)
      .returning('accountId')
      .executeTakeFirst();
    found(removed, 'blocked account');
  });
}
