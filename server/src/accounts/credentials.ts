import type {
  Credentials,
  PasswordChange,
  PasswordStatus,
} from '@physio/contract';
import type {FastifyRequest} from 'fastify';
import {sql} from 'kysely';
import {transact} from '../platform/change';
import type {Context, Identity} from '../platform/context';
import {invalidInput, Refusal} from '../platform/errors';
import {resetCount, RATE_LIMITS, spend} from '../platform/rateLimit';
import {storedSpelling} from './emails';
import {endLinks} from './links';
import {hashPassword, passwordMatches} from './passwords';
import {closeRoomSeats, endSessions, signedOut, type Proof} from './sessions';

/** The caller of a signed-in route, with their session. */
export function identityOf(request: FastifyRequest): Identity {
  return request.getDecorator<Identity>('caller');
}

export async function checkCredentials(
  ctx: Context,
  {email: typed, password}: Credentials,
): Promise<Proof & {userId: string}> {
  const email = await storedSpelling(ctx.db, typed);
  await spend(ctx, RATE_LIMITS.passwords, email);
  const user = await ctx.db
    .selectFrom('users')
    .select(['id', 'passwordHash'])
    .where('email', '=', email)
    .where('deletedAt', 'is', null)
    .executeTakeFirst();
  if (!(await passwordMatches(user?.passwordHash, password)) || !user) {
    throw new Refusal('wrong_credentials', 'Wrong e-mail address or password');
  }
  await resetCount(ctx, RATE_LIMITS.passwords, email);
  return {
    userId: user.id,
    stillHolds: sql`password_hash = ${user.passwordHash}`,
  };
}

async function readProof(
  {db, clock}: Context,
  {sessionId}: Identity,
): Promise<{passwordHash: string | null; provenByLink: boolean}> {
  const row = await db
    .selectFrom('sessions')
    .innerJoin('users', 'users.id', 'userId')
    .select(['passwordHash', 'provenUntil'])
    .where('sessions.id', '=', sessionId)
    .executeTakeFirstOrThrow(signedOut);
  const {passwordHash, provenUntil} = row;
  return {
    passwordHash,
    provenByLink: provenUntil !== null && provenUntil > clock.now(),
  };
}

export async function readPasswordStatus(
  ctx: Context,
  identity: Identity,
): Promise<PasswordStatus> {
  const {passwordHash, provenByLink} = await readProof(ctx, identity);
  return {hasPassword: passwordHash !== null, provenByLink};
}

/** For steps that a borrowed phone must not take: a fresh link, or the password. */
export async function requireProof(
  ctx: Context,
  identity: Identity,
  currentPassword: string | undefined,
): Promise<void> {
  const {passwordHash, provenByLink} = await readProof(ctx, identity);
  if (provenByLink) return;
  if (passwordHash === null) {
    throw new Refusal('forbidden', 'Open a new sign-in link first');
  }
  if (!currentPassword) {
    throw invalidInput({currentPassword: 'Enter your current password'});
  }
  await spend(ctx, RATE_LIMITS.passwords, identity.id);
  if (!(await passwordMatches(passwordHash, currentPassword))) {
    throw invalidInput({currentPassword: 'This is not your current password'});
  }
  await resetCount(ctx, RATE_LIMITS.passwords, identity.id);
}

export async function setPassword(
  ctx: Context,
  identity: Identity,
  {currentPassword, password}: PasswordChange,
): Promise<void> {
  await requireProof(ctx, identity, currentPassword);
  const passwordHash = await hashPassword(password);
  const {id, sessionId} = identity;
  const {email} = await transact(ctx, [id], async change => {
    // The session may have been ended while the password was being hashed.
    await change.trx
      .updateTable('sessions')
      .set({provenUntil: null})
      .where('id', '=', sessionId)
      .returning('id')
      .executeTakeFirstOrThrow(signedOut);
    await endSessions(change, id, sessionId);
    await endLinks(change.trx, id);
    change.afterCommit('own seats', () => closeRoomSeats(ctx, [sessionId]));
    return change.trx
      .updateTable('users')
      .set({passwordHash})
      .where('id', '=', id)
      .returning('email')
      .executeTakeFirstOrThrow();
  });
  // Guesses at the forgotten password must not lock out the new one.
  await resetCount(ctx, RATE_LIMITS.passwords, email);
}
