import {DAY_MS} from '@physio/contract';
import {sql} from 'kysely';
import {later} from './clock';
import type {Caller, Context} from './context';
import type {Db} from './database/schema';
import {Refusal} from './errors';

type Task = () => unknown;

/** A transaction that holds the locks of every user whose data it changes. */
export interface Change {
  ctx: Context;
  trx: Db;
  /** Read once the locks are held. */
  now: Date;
  /** Starts the change again if it lacks one of these users' locks. */
  requireLocks(userIds: string[]): void;
  /** Whether a locked user's account is deleted. */
  isDeleted(userId: string): boolean;
  /** Tasks with one key run once. */
  beforeCommit(key: string, task: Task): void;
  afterCommit(key: string, task: Task): void;
}

class LocksMissing extends Error {
  constructor(readonly userIds: string[]) {
    super('more locks are needed');
  }
}

/**
 * One order for everyone, or racing writes deadlock on the constraints.
 * Returns those of them whose accounts are deleted.
 */
async function lockUsers(trx: Db, userIds: Set<string>): Promise<Set<string>> {
  const {rows} = await sql<{id: string; deletedAt: Date | null}>`
    select id, deleted_at from users where id = any(${[...userIds]}::uuid[])
    order by id for no key update
  `.execute(trx);
  return new Set(rows.filter(user => user.deletedAt).map(user => user.id));
}

/** `work` may run more than once, so it must act only through the change. */
export async function transact<Result>(
  ctx: Context,
  userIds: string[],
  work: (change: Change) => Promise<Result>,
): Promise<Result> {
  const locked = new Set(userIds);
  const before = new Map<string, Task>();
  const after = new Map<string, Task>();
  let result: Result;
  try {
    result = await ctx.db.transaction().execute(async trx => {
      const deleted = await lockUsers(trx, locked);
      const value = await work({
        ctx,
        trx,
        now: ctx.clock.now(),
        requireLocks(needed) {
          if (needed.some(id => !locked.has(id))) {
            throw new LocksMissing(needed);
          }
        },
        isDeleted: userId => deleted.has(userId),
        beforeCommit: (key, task) => void before.set(key, task),
        afterCommit: (key, task) => void after.set(key, task),
      });
      for (const task of before.values()) await task();
      return value;
    });
  } catch (error) {
    if (!(error instanceof LocksMissing)) throw error;
    return transact(ctx, [...userIds, ...error.userIds], work);
  }
  await Promise.all(
    [...after].map(async ([key, task]) => {
      try {
        await task();
      } catch (err) {
        ctx.log.error({err, task: key}, 'a task failed after its commit');
      }
    }),
  );
  return result;
}

/**
 * A change that a caller asked for. With a clientId it happens once: a repeat
 * gets the first result, which must be JSON. A failure is not remembered.
 */
export function transactOnce<Result>(
  ctx: Context,
  caller: Caller,
  otherUserIds: string[],
  work: (change: Change) => Promise<Result>,
): Promise<Result> {
  return transact(ctx, [caller.id, ...otherUserIds], async change => {
    // The account can go while a request that was let in waits for its lock.
    if (change.isDeleted(caller.id)) {
      throw new Refusal('unauthenticated', 'This account has been deleted');
    }
    if (!caller.receipt) return work(change);
    const {clientId, fingerprint} = caller.receipt;
    const earlier = await change.trx
      .selectFrom('writeReceipts')
      .select(['fingerprint', 'result'])
      .where('userId', '=', caller.id)
      .where('clientId', '=', clientId)
      .executeTakeFirst();
    if (earlier?.fingerprint === fingerprint) return earlier.result as Result;
    if (earlier) {
      throw new Refusal(
        'client_id_reused',
        'This clientId was already used for a different request',
      );
    }
    const result = await work(change);
    await change.trx
      .insertInto('writeReceipts')
      .values({
        userId: caller.id,
        clientId,
        fingerprint,
        result: JSON.stringify(result),
        createdAt: change.now,
      })
      .execute();
    return result;
  });
}

/** Far longer than a session can lie idle, so longer than a write can wait. */
const RECEIPT_LIFE_MS = 365 * DAY_MS;

export async function forgetOldReceipts({db, clock}: Context): Promise<void> {
  await db
    .deleteFrom('writeReceipts')
    .where('createdAt', '<', later(clock.now(), -RECEIPT_LIFE_MS))
    .execute();
}
