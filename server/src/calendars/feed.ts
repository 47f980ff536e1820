import {randomBytes} from 'node:crypto';
import {calendarLimits, DAY_MS, endpoints} from '@physio/contract';
import {calendarsChanged, deleteFeed} from '../accounts/calendarAccess';
import {feedFile} from '../appointments/calendarFile';
import {transactOnce} from '../platform/change';
import {later} from '../platform/clock';
import type {Caller, Context} from '../platform/context';
import type {Db} from '../platform/database/schema';
import {found} from '../platform/errors';

const urlOf = (ctx: Context, token: string): string =>
  ctx.publicUrl() + endpoints.readCalendarFeed.path.replace(':token', token);

async function tokenOf(db: Db, userId: string): Promise<string | undefined> {
  const feed = await db
    .selectFrom('calendarFeeds')
    .select('token')
    .where('userId', '=', userId)
    .executeTakeFirst();
  return feed?.token;
}

export async function findFeed(
  ctx: Context,
  {id}: Caller,
): Promise<string | null> {
  const token = await tokenOf(ctx.db, id);
  return token ? urlOf(ctx, token) : null;
}

/** A feed that exists stays as it is, so that a second tap or device breaks no subscription. */
export function makeFeed(ctx: Context, caller: Caller): Promise<string> {
  return transactOnce(ctx, caller, [], async change => {
    let token = await tokenOf(change.trx, caller.id);
    if (!token) {
      token = randomBytes(24).toString('base64url');
      await change.trx
        .insertInto('calendarFeeds')
        .values({userId: caller.id, token})
        .execute();
      calendarsChanged(change, caller.id);
    }
    return urlOf(ctx, token);
  });
}

export async function revokeFeed(ctx: Context, caller: Caller): Promise<void> {
  await transactOnce(ctx, caller, [], change => deleteFeed(change, caller.id));
}

export async function readFeed(ctx: Context, token: string): Promise<string> {
  const owner = await ctx.db
    .selectFrom('calendarFeeds')
    .innerJoin('users', 'id', 'userId')
    .select(['id', 'role'])
    .where('token', '=', token)
    .executeTakeFirst();
  const since = later(ctx.clock.now(), -calendarLimits.feedPastDays * DAY_MS);
  return feedFile(ctx, found(owner, 'calendar feed'), since);
}
