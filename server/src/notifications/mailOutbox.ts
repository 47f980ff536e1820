import {DAY_MS, HOUR_MS, MINUTE_MS} from '@physio/contract';
import {sql} from 'kysely';
import {later} from '../platform/clock';
import type {Context} from '../platform/context';
import type {Db, Row} from '../platform/database/schema';
import {bookingMail, type BookingNews} from './bookingMail';

type Claim = Row<'mailOutbox'>;

/** Longer than any attempt. Only a crash makes a mail wait this out. */
export const CLAIM_MS = 15 * MINUTE_MS;
export const FIRST_MAIL_RETRY_MS = 30_000;
const LONGEST_RETRY_MS = HOUR_MS;
const GIVE_UP_MS = 3 * DAY_MS;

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

/** Nothing if the mail is no longer worth sending. */
function readNews(
  db: Db,
  {notificationId, attempts}: Claim,
  now: Date,
): Promise<BookingNews | undefined> {
  return (
    db
      .selectFrom('notifications as entry')
      .innerJoin('users as reader', 'reader.id', 'entry.userId')
      .innerJoin('users as other', 'other.id', 'entry.fromId')
      .select(['event', 'startsAt', 'formerStart'])
      .select(['reader.email', 'reader.timeZone'])
      .select('other.role as fromRole')
      .select(
        sql<string | null>`case when reader.email_verified_at is not null
          then other.display_name end`.as('fromName'),
      )
      .where('entry.id', '=', notificationId)
      // An account that is deleted or set aside has no address.
      .where('reader.email', 'like', '%@%')
      .where('sentAt', '>', later(now, -GIVE_UP_MS))
      // A retried "confirmed" must not arrive after the visit's "cancelled".
      .$if(attempts > 1, query =>
        query.where(sql<boolean>`not exists (
          select from notifications newer
          where newer.user_id = entry.user_id and newer.seq > entry.seq
            and newer.ref_id = entry.ref_id and newer.kind = 'booking'
        )`),
      )
      .$narrowType<Pick<BookingNews, 'event' | 'startsAt'>>()
      .executeTakeFirst()
  );
}

/** The fields of nodemailer's errors that cannot hold an address. */
interface SmtpFailure {
  code?: string;
  command?: string;
  responseCode?: number;
}

/** False if the mail should be tried again. */
async function attempt(ctx: Context, news: BookingNews): Promise<boolean> {
  try {
    await ctx.sendMail?.(bookingMail(news, `${ctx.publicUrl()}/app/`));
    return true;
  } catch (error) {
    const {code, command, responseCode = 0} = error as SmtpFailure;
    ctx.log.warn({code, command, responseCode}, 'a mail was not accepted');
    const isBadAddress = command === 'RCPT TO' && responseCode >= 500;
    return isBadAddress;
  }
}

/** Sends one mail. After a failure it rests, as the next would fail too. */
export async function sendDueMail(ctx: Context): Promise<boolean> {
  const {db, clock} = ctx;
  const claim = ctx.sendMail && (await claimMail(db, clock.now()));
  if (!claim) return false;
  const news = await readNews(db, claim, clock.now());
  if (!news || (await attempt(ctx, news))) {
    await db
      .deleteFrom('mailOutbox')
      .where('notificationId', '=', claim.notificationId)
      .execute();
    return true;
  }
  const waitMs = FIRST_MAIL_RETRY_MS * 2 ** (claim.attempts - 1);
  await db
    .updateTable('mailOutbox')
    .set({dueAt: later(clock.now(), Math.min(waitMs, LONGEST_RETRY_MS))})
    .where('notificationId', '=', claim.notificationId)
    .execute();
  return false;
}
