import {MINUTE_MS} from '@physio/contract';
import {sql} from 'kysely';
import {later} from './clock';
import type {Context} from './context';
import {Refusal} from './errors';

export interface RateLimit {
  name: string;
  max: number;
  windowMin: number;
}

export const RATE_LIMITS = {
  /** By network address, which a whole clinic may share. */
  signedOut: {name: 'signed-out', max: 120, windowMin: 1},
  /** By e-mail address, until a password is right. */
  passwords: {name: 'passwords', max: 10, windowMin: 15},
  writes: {name: 'writes', max: 300, windowMin: 1},
  uploads: {name: 'uploads', max: 60, windowMin: 10},
} satisfies Record<string, RateLimit>;

export class RateLimited extends Refusal {
  constructor(readonly retryAfterSec: number) {
    const minutes = Math.ceil(retryAfterSec / 60);
    super('rate_limited', `Too many attempts. Try again in ${minutes} min`);
  }
}

/** Counted in the database, so that all processes share one allowance. */
export async function spend(
  {config, clock, db}: Context,
  limit: RateLimit,
  subject: string,
): Promise<void> {
  if (!config.rateLimit) return;
  const now = clock.now();
  const isOver = sql`rate_limits.resets_at <= ${now}`;
  const {count, resetsAt} = await db
    .insertInto('rateLimits')
    .values({
      key: `${limit.name}:${subject}`,
      count: 1,
      resetsAt: later(now, limit.windowMin * MINUTE_MS),
    })
    .onConflict(conflict =>
      conflict.column('key').doUpdateSet({
        count: sql`case when ${isOver} then 1 else rate_limits.count + 1 end`,
        // After the clock has stepped back, the stored end is too far off.
        resetsAt: sql`case when ${isOver} then excluded.resets_at
          else least(rate_limits.resets_at, excluded.resets_at) end`,
      }),
    )
    .returning(['count', 'resetsAt'])
    .executeTakeFirstOrThrow();
  if (count > limit.max) {
    const waitMs = resetsAt.getTime() - now.getTime();
    throw new RateLimited(Math.ceil(waitMs / 1000));
  }
}

export async function resetCount(
  {db}: Pick<Context, 'db'>,
  limit: RateLimit,
  subject: string,
): Promise<void> {
  await db
    .deleteFrom('rateLimits')
    .where('key', '=', `${limit.name}:${subject}`)
    .execute();
}

export async function forgetOldCounts({db, clock}: Context): Promise<void> {
  await db
    .deleteFrom('rateLimits')
    .where('resetsAt', '<=', clock.now())
    .execute();
}
