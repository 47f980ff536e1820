import type {Credentials, Role, User, UserChange} from '@physio/contract';
import {planWorkoutReminders} from '../notifications/reminderTimes';
import {transactOnce} from '../platform/change';
import type {Caller, Context} from '../platform/context';
import type {Db} from '../platform/database/schema';
import {invalidInput, Refusal} from '../platform/errors';
import {rooms} from '../platform/live';
import {requestedZone} from '../scheduling/zones';
import {hashPassword} from './passwords';

export async function readUser(db: Db, id: string): Promise<User> {
  const {profileId, createdAt, ...user} = await db
    .selectFrom('users')
    .leftJoin('specialistProfiles as profile', 'profile.userId', 'users.id')
    .select(['id', 'role', 'email', 'displayName', 'birthYear', 'users.city'])
    .select(['users.timeZone', 'pushEnabled', 'suitableTimes', 'createdAt'])
    .select('profile.userId as profileId')
    .where('id', '=', id)
    .executeTakeFirstOrThrow();
  return {
    ...user,
    onboarded: (user.role === 'patient' ? user.birthYear : profileId) !== null,
    createdAt: createdAt.toISOString(),
  };
}

export async function createUser(
  {db, clock}: Pick<Context, 'db' | 'clock'>,
  {password, ...details}: Credentials & {role: Role; displayName: string},
): Promise<string> {
  const user = await db
    .insertInto('users')
    .values({
      ...details,
      passwordHash: await hashPassword(password),
      createdAt: clock.now(),
    })
    .onConflict(conflict => conflict.column('email').doNothing())
    .returning('id')
    .executeTakeFirst();
  if (!user) {
    const message = 'This address already has an account. Sign in instead';
    throw new Refusal('email_taken', message, {fields: {email: message}});
  }
  return user.id;
}

export async function updateUser(
  ctx: Context,
  caller: Caller,
  {clientId: _clientId, suitableTimes, timeZone, ...details}: UserChange,
): Promise<void> {
  await transactOnce(ctx, caller, [], async change => {
    if ((details.birthYear ?? 0) > change.now.getUTCFullYear()) {
      throw invalidInput({birthYear: 'This year is in the future'});
    }
    await change.trx
      .updateTable('users')
      .set({
        // Keeps the statement valid when nothing else is given.
        role: caller.role,
        ...details,
        timeZone: timeZone && requestedZone(timeZone).name,
        suitableTimes: suitableTimes && JSON.stringify(suitableTimes),
      })
      .where('id', '=', caller.id)
      .execute();
    if (timeZone && caller.role === 'patient') {
      await planWorkoutReminders(change, caller.id);
    }
    change.afterCommit('account', () =>
      ctx.live.to(rooms.user(caller.id)).emit('account:changed'),
    );
  });
}
