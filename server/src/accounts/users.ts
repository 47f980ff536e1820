import {
  isNewName,
  type Registration,
  type Role,
  type User,
  type UserChange,
} from '@physio/contract';
import {planWorkoutReminders} from '../notifications/reminderTimes';
import {transactOnce} from '../platform/change';
import type {Caller, Context} from '../platform/context';
import {invalidInput} from '../platform/errors';
import {requestedZone} from '../scheduling/zones';
import {accountChanged} from './accountChanged';
import {EMAIL, emailTaken, storedSpelling} from './emails';
import {hashPassword} from './passwords';
import {reviewNewName} from './verification';

export async function readUser(
  {db, sendMail}: Context,
  id: string,
): Promise<User> {
  const {profileId, createdAt, emailVerifiedAt, ...user} = await db
    .selectFrom('users')
    .leftJoin('specialistProfiles as profile', 'profile.userId', 'users.id')
    .select([
      'id',
      'role',
      'displayName',
      'birthYear',
      'users.city',
      'users.phone',
    ])
    .select(['users.timeZone', 'pushEnabled', 'suitableTimes', 'createdAt'])
    .select([EMAIL.as('email'), 'emailVerifiedAt'])
    .select('profile.userId as profileId')
    .where('id', '=', id)
    .executeTakeFirstOrThrow();
  return {
    ...user,
    emailConfirmed: emailVerifiedAt !== null,
    needsCode: !emailVerifiedAt && sendMail !== null && user.role !== 'admin',
    onboarded: (user.role === 'patient' ? user.birthYear : profileId) !== null,
    createdAt: createdAt.toISOString(),
  };
}

function requireBorn(birthYear: number | undefined, now: Date): void {
  if ((birthYear ?? 0) > now.getUTCFullYear())
    throw invalidInput({birthYear: 'This year is in the future'});
}

export async function createUser(
  {db, clock}: Pick<Context, 'db' | 'clock'>,
  {password, ...details}: Omit<Registration, 'role'> & {role: Role},
): Promise<string> {
  requireBorn(details.birthYear, clock.now());
  const user = await db
    .insertInto('users')
    .values({
      ...details,
      email: await storedSpelling(db, details.email),
      passwordHash: await hashPassword(password),
      createdAt: clock.now(),
    })
    .onConflict(conflict => conflict.column('email').doNothing())
    .returning('id')
    .executeTakeFirst();
  if (!user) {
    throw emailTaken('This address already has an account. Sign in instead');
  }
  return user.id;
}

export async function updateUser(
  ctx: Context,
  caller: Caller,
  {clientId: _clientId, suitableTimes, timeZone, ...details}: UserChange,
): Promise<void> {
  await transactOnce(ctx, caller, [], async change => {
    requireBorn(details.birthYear, change.now);
    if (details.displayName && caller.role === 'specialist') {
      const {displayName} = await change.trx
        .selectFrom('users')
        .select('displayName')
        .where('id', '=', caller.id)
        .executeTakeFirstOrThrow();
      if (isNewName(details.displayName, displayName)) {
        await reviewNewName(change, caller.id, displayName);
      }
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
    accountChanged(change, caller.id);
  });
}
