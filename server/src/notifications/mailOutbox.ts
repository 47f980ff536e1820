import {DAY_MS, HOUR_MS, MINUTE_MS} from '@physio/contract';
import {sql} from 'kysely';
import {later} from '../platform/clock';
import type {Context} from '../platform/context';
import type {Db, Row} from '../platform/database/schema';
import {readFailure, type Attachment, type Mail} from '../platform/mail';
import {mailFor} from './entryMail';

type Claim = Row<'mailOutbox'>;

/** Longer than any attempt. Only a crash makes a mail wait this out. */
export const CLAIM_MS = 15 * MINUTE_MS;
export const FIRST_MAIL_RETRY_MS = 30_000;
const LONGEST_RETRY_MS = HOUR_MS;
export const GIVE_UP_MS = 3 * DAY_MS;

export function claimMail(db: Db, now: Date): Promise<Claim | undefined> {
  return db
    .updateTable('mailOutbox')
    .set({attempts: sql`attempts + 1`, dueAt: later(now, CLAIM_MS)})
    .where('notificationId', '=', eb =>
      eb
        .selectFrom('mailOutbox')
        .select('notificationId')
        .where('dueAt', '<=', now)
        .orderBy('dueAt')
        .limit(1)
        .forUpdate()
        .skipLocked(),
    )
    .returningAll()
    .executeTakeFirst();
}

async function isStale(
  db: Db,
  {notificationId}: Claim,
  now: Date,
): Promise<boolean> {
  const fresh = await db
    .selectFrom('notifications')
    .select('id')
    .where('id', '=', notificationId)
    .where('sentAt', '>', later(now, -GIVE_UP_MS))
    .executeTakeFirst();
  return !fresh;
}

export function retryTime(now: Date, attempts: number): Date {
  const waitMs = FIRST_MAIL_RETRY_MS * 2 ** (attempts - 1);
  return later(now, Math.min(waitMs, LONGEST_RETRY_MS));
}

/** False if the mail should be tried again. */
export async function deliver(ctx: Context, mail: Mail): Promise<boolean> {
  try {
    await ctx.sendMail?.(mail);
    return true;
  } catch (error) {
    const {fault, ...codes} = readFailure(error);
    const level = fault === 'settings' ? 'error' : 'warn';
    ctx.log[level]({fault, ...codes}, 'a mail was not accepted');
    return fault === 'address';
  }
}

/** Sends one mail. After a failure it rests, as the next would fail too. */
export async function sendDueMail(
  ctx: Context,
  attachmentFor?: (
    ctx: Context,
    notificationId: string,
  ) => Promise<Attachment | undefined>,
): Promise<boolean> {
  const {db, clock} = ctx;
  const claim = ctx.sendMail && (await claimMail(db, clock.now()));
  if (!claim) return false;
  const mail = (await isStale(db, claim, clock.now()))
    ? undefined
    : await mailFor(ctx, claim.notificationId, claim.attempts > 1);
  if (mail) mail.attachment = await attachmentFor?.(ctx, claim.notificationId);
  if (!mail || (await deliver(ctx, mail))) {
    await db
      .deleteFrom('mailOutbox')
      .where('notificationId', '=', claim.notificationId)
      .execute();
    return true;
  }
  await db
    .updateTable('mailOutbox')
    .set({dueAt: retryTime(clock.now(), claim.attempts)})
    .where('notificationId', '=', claim.notificationId)
    .execute();
  return false;
}
