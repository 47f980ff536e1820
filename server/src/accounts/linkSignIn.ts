import {
  MINUTE_MS,
  type LinkPreview,
  type LinkSession,
  type LinkSignIn,
} from '@physio/contract';
import {transact, type Change} from '../platform/change';
import {later} from '../platform/clock';
import type {Context} from '../platform/context';
import {invalidInput, Refusal} from '../platform/errors';
import {digest, endSessions, type Sessions} from './sessions';
import {checkAnswers, findGuardedAccount, setAside} from './unconfirmed';

/** How long a link's session can set a password without the current one. */
const PROOF_MS = 30 * MINUTE_MS;

const deadLink = (): Refusal =>
  new Refusal('wrong_credentials', 'This link has expired or was already used');

export async function previewLink(
  {db, clock}: Context,
  token: string,
): Promise<LinkPreview> {
  const {email, userId} = await db
    .selectFrom('signInLinks as link')
    .leftJoin('users', 'users.email', 'link.email')
    .select(['link.email', 'users.id as userId'])
    .where('tokenHash', '=', digest(token))
    .where('expiresAt', '>', clock.now())
    .where('role', 'is distinct from', 'admin')
    .where('deletedAt', 'is', null)
    .executeTakeFirstOrThrow(deadLink);
  const guarded = await findGuardedAccount(db, email);
  return {email, isNew: userId === null, questionsFor: guarded?.role ?? null};
}

/** The address's other links end with it. */
async function spendLink(
  {trx}: Change,
  email: string,
  token: string,
): Promise<void> {
  const spent = await trx
    .deleteFrom('signInLinks')
    .where('email', '=', email)
    .returning('tokenHash')
    .execute();
  if (!spent.some(link => link.tokenHash === digest(token))) throw deadLink();
}

/** Gives the address's account, made now if there is none, to the link's reader. */
async function claimAccount(
  change: Change,
  email: string,
  {role, displayName}: LinkSignIn,
): Promise<{userId: string; password: LinkSession['password']}> {
  const {trx, now} = change;
  if (role && displayName) {
    await trx
      .insertInto('users')
      .values({email, role, displayName, createdAt: now, emailVerifiedAt: now})
      .onConflict(conflict => conflict.column('email').doNothing())
      .execute();
  }
  const user = await trx
    .selectFrom('users')
    .select(['id', 'role', 'passwordHash', 'emailVerifiedAt', 'deletedAt'])
    .where('email', '=', email)
    .executeTakeFirst();
  if (!user) {
    throw invalidInput(
      role
        ? {displayName: 'Enter your name'}
        : {role: 'Choose patient or specialist'},
    );
  }
  if (user.role === 'admin' || user.deletedAt) throw deadLink();
  const userId = user.id;
  if (user.emailVerifiedAt) {
    return {userId, password: user.passwordHash ? 'kept' : 'none'};
  }
  // Anyone could have registered this address. Only its owner has the link.
  await endSessions(change, userId);
  await trx
    .updateTable('users')
    .set({emailVerifiedAt: now, passwordHash: null})
    .where('id', '=', userId)
    .execute();
  return {userId, password: 'dropped'};
}

export async function signInByLink(
  ctx: Context,
  sessions: Sessions,
  input: LinkSignIn,
): Promise<LinkSession> {
  const {email} = await previewLink(ctx, input.token);
  const {answers, startAfresh} = input;
  // Outside the change, whose rollback would take back a wrong guess's count.
  const answered = answers && (await findGuardedAccount(ctx.db, email));
  if (answered) await checkAnswers(ctx, answered, answers);
  const {userId, password} = await transact(ctx, [], async change => {
    await spendLink(change, email, input.token);
    const guarded = await findGuardedAccount(change.trx, email);
    if (guarded && guarded.id !== answered?.id) {
      if (!startAfresh)
        throw invalidInput({
          answers: 'Open the link again, and answer its questions',
        });
      await setAside(change, guarded);
    }
    return claimAccount(change, email, input);
  });
  const provenUntil = later(ctx.clock.now(), PROOF_MS);
  return {...(await sessions.start(userId, {provenUntil})), password};
}
