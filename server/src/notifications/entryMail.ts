import {sql} from 'kysely';
import type {Context} from '../platform/context';
import type {Mail} from '../platform/mail';
import {accountLetter} from './accountLetters';
import {bookingMail, type BookingNews} from './bookingMail';

/** The mail for an inbox entry, or nothing if it is no longer worth sending. */
export async function mailFor(
  ctx: Context,
  notificationId: string,
  isRetry: boolean,
): Promise<Mail | undefined> {
  const entry = await ctx.db
    .selectFrom('notifications as entry')
    .innerJoin('users as reader', 'reader.id', 'entry.userId')
    .leftJoin('users as other', 'other.id', 'entry.fromId')
    .select(['kind', 'event', 'startsAt', 'formerStart'])
    .select(['reader.email', 'reader.timeZone'])
    .select('other.role as fromRole')
    .select(
      sql<string | null>`case when reader.email_verified_at is not null
        then other.display_name end`.as('fromName'),
    )
    .where('entry.id', '=', notificationId)
    // An account that is deleted, or whose address was freed, has no address.
    .where('reader.email', 'like', '%@%')
    // A retried "confirmed" must not arrive after the visit's "cancelled".
    .$if(isRetry, query =>
      query.where(sql<boolean>`not exists (
        select from notifications newer
        where newer.user_id = entry.user_id and newer.seq > entry.seq
          and newer.ref_id = entry.ref_id and newer.kind = 'booking'
      )`),
    )
    .executeTakeFirst();
  if (!entry) return undefined;
  const appUrl = `${ctx.publicUrl()}/app/`;
  if (entry.kind !== 'account')
    return bookingMail(entry as BookingNews, appUrl);
  const letter = await accountLetter(ctx.db, notificationId);
  if (!letter) return undefined;
  const {subject, paragraphs} = letter;
  return {to: entry.email, subject, text: [...paragraphs, appUrl].join('\n\n')};
}
