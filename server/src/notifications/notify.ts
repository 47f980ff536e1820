import type {NotificationEvent, NotificationKind} from '@physio/contract';
import {sql} from 'kysely';
import type {Change} from '../platform/change';
import {isAnyOf} from '../platform/database/anyOf';
import {rooms} from '../platform/live';

type KindAndEvent = {
  [Kind in NotificationKind]: {kind: Kind; event: NotificationEvent<Kind>};
}[NotificationKind];

export type Notice = KindAndEvent & {
  userId: string;
  refId: string;
  /** The other person, whom the inbox names. */
  fromId?: string;
  /** The person treated, unless that is an account's holder. */
  patientId?: string;
  /** The visits of one course, where the entry is about several. */
  visitIds?: string[];
  startsAt?: Date;
  formerStart?: Date;
  byMail?: boolean;
  /** For what the user has done themselves, which is no news for the inbox. */
  mailOnly?: boolean;
  /** Holds the mail back until then. */
  mailAt?: Date;
};

export function inboxChanged(change: Change, userId: string): void {
  change.afterCommit(`inbox:${userId}`, () =>
    change.ctx.live.to(rooms.user(userId)).emit('inbox:changed'),
  );
}

/**
 * Writes to inboxes and to the mail outbox in one statement, leaving out
 * deleted users and what a user has turned off. A thread that already has an
 * unread entry only moves it to the top, and gets no second mail.
 */
export async function notify(
  change: Change,
  ...notices: Notice[]
): Promise<void> {
  if (notices.length === 0) return;
  const {ctx, trx, now} = change;
  const {rows} = await sql<{userId: string}>`
    with wanted as (
      select gen_random_uuid() as id, notice.*, settings.email
      from json_to_recordset(${JSON.stringify(notices)}::text::json) as notice (
        "userId" uuid, kind text, event text, "refId" uuid, "fromId" uuid,
        "startsAt" timestamptz, "formerStart" timestamptz, "byMail" boolean,
        "patientId" uuid, "visitIds" uuid[], "mailOnly" boolean, "mailAt" timestamptz
      )
      left join notification_settings settings on user_id = "userId"
      where (select deleted_at is null from users where id = "userId")
        and (kind <> 'reminder' or visit_reminders is not false)
        and (event <> 'workout_due' or workout_reminders is not false)
    ), written as (
      insert into notifications
        (id, user_id, kind, event, ref_id, from_id, starts_at, former_start,
          patient_id, visit_ids, sent_at, mail_only, read_at)
      select id, "userId", kind, event, "refId", "fromId", "startsAt",
        "formerStart", "patientId", "visitIds", ${now}::timestamptz,
        "mailOnly" is true, case when "mailOnly" then ${now}::timestamptz end
      from wanted
      on conflict (user_id, ref_id) where read_at is null and kind = 'chat'
        do update set sent_at = excluded.sent_at, seq = excluded.seq
      returning id
    ), queued as (
      insert into mail_outbox (notification_id, user_id, due_at)
      select id, "userId", coalesce("mailAt", ${now}::timestamptz)
      from wanted join written using (id)
      where "byMail" and email is not false and ${ctx.sendMail !== null}
    )
    select "userId" from wanted
  `.execute(trx);
  for (const {userId} of rows) inboxChanged(change, userId);
}

/** The user has seen the thing itself, so its entries are no longer news. */
export async function markSeen(
  change: Change,
  userId: string,
  refIds: string[],
): Promise<void> {
  const {numUpdatedRows} = await change.trx
    .updateTable('notifications')
    .set({readAt: change.now})
    .where('userId', '=', userId)
    .where(isAnyOf('refId', refIds))
    .where('readAt', 'is', null)
    .executeTakeFirst();
  if (numUpdatedRows > 0) inboxChanged(change, userId);
}

/** Takes back unread news of these visits that is no longer true, with its mail if that still waits. */
export async function retract(
  {trx}: Change,
  visitIds: string[],
  events: NotificationEvent[],
): Promise<void> {
  await trx
    .deleteFrom('notifications')
    .using('appointments')
    .where(isAnyOf('appointments.id', visitIds))
    .whereRef('userId', '=', 'accountId')
    .whereRef('refId', '=', 'appointments.id')
    .where('readAt', 'is', null)
    .where('event', 'in', events)
    .execute();
}
