import type {Context} from '../platform/context';
import {Refusal} from '../platform/errors';
import {spend, type RateLimit} from '../platform/rateLimit';
import {queueAccessMail} from './accessMail';
import {storedSpelling} from './emails';

const PER_MAILBOX: RateLimit = {name: 'links-to', max: 5, windowMin: 15};
const PER_NETWORK: RateLimit = {name: 'links-from', max: 30, windowMin: 15};

/** Every address costs the same queries, and the reply waits for no mail. */
export async function requestLink(
  ctx: Context,
  typed: string,
  networkAddress: string,
): Promise<void> {
  if (!ctx.sendMail) {
    throw new Refusal(
      'action_not_allowed',
      'This server sends no mail. Sign in with your password',
    );
  }
  const email = await storedSpelling(ctx.db, typed);
  await spend(ctx, PER_NETWORK, networkAddress);
  await spend(ctx, PER_MAILBOX, email);
  await queueAccessMail(ctx, ctx.db, {
    kind: 'sign_in_link',
    email,
    userId: null,
  });
}

export async function forgetExpiredLinks({db, clock}: Context): Promise<void> {
  await db
    .deleteFrom('signInLinks')
    .where('expiresAt', '<=', clock.now())
    .execute();
}
