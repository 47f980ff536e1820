import type {
  NotificationSettings,
  NotificationSettingsChange,
  ShownNotificationSettings,
} from '@physio/contract';
import {transactOnce} from '../platform/change';
import type {Caller, Context} from '../platform/context';
import {rooms} from '../platform/live';

const ALL_ON: NotificationSettings = {
  visitReminders: true,
  workoutReminders: true,
  email: true,
};

export async function readSettings(
  {db, sendMail}: Context,
  caller: Caller,
): Promise<ShownNotificationSettings> {
  const stored = await db
    .selectFrom('notificationSettings')
    .select(['visitReminders', 'workoutReminders', 'email'])
    .where('userId', '=', caller.id)
    .executeTakeFirst();
  return {...(stored ?? ALL_ON), sendsMail: sendMail !== null};
}

export function changeSettings(
  ctx: Context,
  caller: Caller,
  {clientId: _clientId, ...toggles}: NotificationSettingsChange,
): Promise<void> {
  return transactOnce(ctx, caller, [], async change => {
    const values = {userId: caller.id, ...toggles};
    await change.trx
      .insertInto('notificationSettings')
      .values(values)
      .onConflict(conflict => conflict.column('userId').doUpdateSet(values))
      .execute();
    if (toggles.email === false) {
      await change.trx
        .deleteFrom('mailOutbox')
        .where('userId', '=', caller.id)
        .execute();
    }
    change.afterCommit('account', () =>
      ctx.live.to(rooms.user(caller.id)).emit('account:changed'),
    );
  });
}
