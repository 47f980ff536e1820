import {APP_BASE_PATH, type NotificationEvent} from '@physio/contract';
import {sql, type RawBuilder} from 'kysely';
import type {Context} from '../platform/context';
import type {Row} from '../platform/database/schema';
import type {Mail} from '../platform/mail';
import {epochMs, listOf} from '../scheduling/diarySql';
import {accountLetter} from './accountLetters';
import {CALENDAR_LETTERS} from './calendarLetters';
import {chatLetter} from './chatLetter';
import type {Letter} from './letter';
import {planLetter} from './planLetters';
import {recordLetter} from './recordLetters';
import {visitLetter, type VisitNews} from './visitLetters';
import {waitlistLetter, type WaitlistNews} from './waitlistLetters';

const ifConfirmed = (name: string): RawBuilder<string | null> =>
  sql`case when reader.email_verified_at is not null then ${sql.ref(name)} end`;

type Entry = Pick<Row<'notifications'>, 'kind' | 'event' | 'refId'> & {
  fromName: string | null;
};

/** These are mailed only to someone who has missed them in the app. */
const MAILED_IF_UNREAD: NotificationEvent[] = [
  'message',
  'waiting_in_call',
  'invitation_claimed',
];

function letterFor(entry: Entry): Letter | undefined {
  switch (entry.kind) {
    case 'record':
      return recordLetter(
        entry.event as NotificationEvent<'record'>,
        entry.refId,
        entry.fromName,
      );
    case 'calendar':
      return CALENDAR_LETTERS[entry.event];
    case 'chat':
      return chatLetter(entry.refId, entry.fromName);
    case 'workout':
      return planLetter(
        entry.event as 'plan_changed' | 'plans_erased',
        entry.refId,
        entry.fromName,
      );
    case 'waitlist':
      return waitlistLetter(entry as Entry & WaitlistNews);
    default:
      return visitLetter(entry as Entry & VisitNews);
  }
}

/**
 * A retried "confirmed" must not arrive after its visit's "cancelled". So this
 * gives an entry's subjects, less the visits that have newer news.
 */
const STILL_NEWS = sql<string[]>`array(
  select subject::text from unnest(coalesce(entry.visit_ids, array[entry.ref_id])) subject
  where not exists (
    select from notifications newer
    where newer.user_id = entry.user_id and newer.seq > entry.seq and newer.kind = 'booking'
      and subject = any(coalesce(newer.visit_ids, array[newer.ref_id]))))`;

type Subject = Pick<Row<'notifications'>, 'refId' | 'startsAt' | 'visitIds'> & {
  visits: {id: string; start: number}[];
};

/** What an entry about several visits says of these alone. */
function narrowTo(ids: string[], {visits}: Subject): Partial<Subject> {
  const kept = visits.filter(visit => ids.includes(visit.id));
  if (kept.length === visits.length) return {};
  const isSingle = kept.length === 1;
  return {
    refId: kept[0]!.id,
    startsAt: new Date(kept[0]!.start),
    visitIds: isSingle ? null : ids,
    visits: isSingle ? [] : kept,
  };
}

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
    .leftJoin('patients as patient', join =>
      join
        .onRef('patient.id', '=', 'entry.patientId')
        .on('patient.erasedAt', 'is', null),
    )
    .leftJoin('appointments as visit', 'visit.id', 'entry.refId')
    .select([
      'entry.kind',
      'event',
      'refId',
      'entry.startsAt',
      'formerStart',
      'visitIds',
      'mailOnly',
    ])
    .select(['reader.email', 'reader.timeZone', 'visit.address', 'visit.mode'])
    .select('other.role as fromRole')
    .select(
      listOf<Subject['visits'][number]>(sql`
        select id, ${epochMs('starts_at')} as start from appointments
        where id = any(entry.visit_ids) order by starts_at`).as('visits'),
    )
    .select(ifConfirmed('other.displayName').as('fromName'))
    .select(ifConfirmed('patient.displayName').as('patientName'))
    .select(
      sql<Date | null>`(
        select hold_expires_at from waitlist_offers offer join appointments on id = hold_id
        where entry_id = entry.ref_id and offer.starts_at = entry.starts_at)`.as(
        'heldUntil',
      ),
    )
    .where('entry.id', '=', notificationId)
    .where(eb =>
      eb('readAt', 'is', null).or('event', 'not in', MAILED_IF_UNREAD),
    )
    // An account that is deleted, or whose address was freed, has no address.
    .where('reader.email', 'like', '%@%')
    .$if(isRetry, query => query.select(STILL_NEWS.as('stillNews')))
    .executeTakeFirst();
  if (!entry || entry.stillNews?.length === 0) return undefined;
  if (entry.stillNews) Object.assign(entry, narrowTo(entry.stillNews, entry));
  const letter =
    entry.kind === 'account'
      ? await accountLetter(ctx.db, notificationId)
      : letterFor(entry);
  if (!letter) return undefined;
  const paragraphs = [
    ...letter.paragraphs,
    `Open it in the app: ${ctx.publicUrl()}${APP_BASE_PATH}${letter.path ?? ''}`,
    ...(entry.kind === 'account'
      ? []
      : [
          'To stop these e-mails, open Settings and then Notifications in the app.',
        ]),
  ];
  return {
    to: entry.email,
    subject: letter.subject,
    text: paragraphs.join('\n\n'),
  };
}
