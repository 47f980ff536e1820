import {
  DAY_MS,
  MAX_UNREAD_COUNT,
  type InboxEntry,
  type InboxReading,
  type Page,
} from '@physio/contract';
import {transact} from '../platform/change';
import {later} from '../platform/clock';
import type {Caller, Context} from '../platform/context';
import {found} from '../platform/errors';
import {pageBySerial, type PageRequest} from '../platform/paging';
import {REJECTION_REASON} from './accountLetters';
import {inboxChanged} from './notify';

const KEPT_MS = 365 * DAY_MS;

export async function listInbox(
  {db}: Context,
  caller: Caller,
  request: PageRequest,
): Promise<Page<InboxEntry>> {
  const query = db
    .selectFrom('notifications')
    .selectAll()
    .select(REJECTION_REASON.as('reason'))
    .select(eb =>
      eb
        .selectFrom('users')
        .select('displayName')
        .whereRef('users.id', '=', 'fromId')
        .as('fromName'),
    )
    .select(eb =>
      eb
        .selectFrom('patients')
        .select('displayName')
        .whereRef('patients.id', '=', 'patientId')
        .as('patientName'),
    )
    .where('userId', '=', caller.id)
    .where('mailOnly', '=', false);
  return pageBySerial(
    query,
    request,
    'seq',
    row => ({
      ...row,
      visitCount: row.visitIds?.length ?? 1,
      start: row.startsAt?.toISOString() ?? null,
      sentAt: row.sentAt.toISOString(),
      readAt: row.readAt?.toISOString() ?? null,
    }),
    'desc',
  );
}

export function countUnread(
  {db}: Context,
  caller: Caller,
): Promise<{unread: number}> {
  return db
    .selectFrom(
      db
        .selectFrom('notifications')
        .select('refId')
        .where('userId', '=', caller.id)
        .where('readAt', 'is', null)
        .limit(MAX_UNREAD_COUNT)
        .as('entries'),
    )
    .select(eb => eb.fn.countAll<number>().as('unread'))
    .executeTakeFirstOrThrow();
}

/** A repeat changes nothing, so no receipt is kept. */
export function markRead(
  ctx: Context,
  caller: Caller,
  {id, until}: InboxReading,
): Promise<void> {
  return transact(ctx, [caller.id], async change => {
    const own = change.trx
      .updateTable('notifications')
      .set(eb => ({readAt: eb.fn.coalesce('readAt', eb.val(change.now))}))
      .where('userId', '=', caller.id);
    if (id) {
      const entry = own.where('id', '=', id).returning('id');
      found(await entry.executeTakeFirst(), 'notification');
    } else {
      await own
        .where('readAt', 'is', null)
        .where('sentAt', '<=', new Date(until!))
        .execute();
    }
    inboxChanged(change, caller.id);
  });
}

export async function forgetOldEntries({db, clock}: Context): Promise<void> {
  await db
    .deleteFrom('notifications')
    .where('sentAt', '<', later(clock.now(), -KEPT_MS))
    .execute();
}
