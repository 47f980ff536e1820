import {
  MINUTE_MS,
  type LinkPreview,
  type LinkSession,
  type LinkSignIn,
} from '@physio/contract';
import {whomToAsk} from '../notifications/accountLetters';
import {transact, type Change} from '../platform/change';
import {later} from '../platform/clock';
import type {Context} from '../platform/context';
import type {Db, Row} from '../platform/database/schema';
import {invalidInput, Refusal} from '../platform/errors';
import {dropAccessMail} from './accessMail';
import {markConfirmed} from './emailCodes';
import {EMAIL} from './emails';
import {isGuarded} from './guarded';
import {endLinks} from './links';
import {digest, endSessions, type Sessions} from './sessions';

/** How long a link's session can set a password without the current one. */
const PROOF_MS = 30 * MINUTE_MS;

type Account = Pick<Row<'users'>, 'id' | 'passwordHash' | 'emailVerifiedAt'> & {
  email: string | null;
};

interface Link {
  /** Null for a link that an admin issued. */
  mailedTo: string | null;
  account?: Account;
}

interface Entry {
  userId: string;
  password: LinkSession['password'];
}

const deadLink = (): Refusal =>
  new Refusal('wrong_credentials', 'This link has expired or was already used');

/** Refuses a link that can open nothing. */
async function readLink(ctx: Context, db: Db, token: string): Promise<Link> {
  const {email: mailedTo, userId} = await db
    .selectFrom('signInLinks')
    .select(['email', 'userId'])
    .where('tokenHash', '=', digest(token))
    .where('expiresAt', '>', ctx.clock.now())
    .executeTakeFirstOrThrow(deadLink);
  const account = await db
    .selectFrom('users')
    .select(['id', 'role', 'passwordHash', 'emailVerifiedAt', 'deletedAt'])
    .select(EMAIL.as('email'))
    .where(eb => (userId ? eb('id', '=', userId) : eb('email', '=', mailedTo)))
    .executeTakeFirst();
  if (account?.role === 'admin' || account?.deletedAt) throw deadLink();
  if (mailedTo && account && (await isGuarded(db, account.id))) {
    throw new Refusal(
      'forbidden',
      `This address was never confirmed, so a link cannot open its account. Sign in with your password. If you forgot it, or did not make the account, ask ${whomToAsk(ctx.config)}`,
    );
  }
  return {mailedTo, account};
}

export async function previewLink(
  ctx: Context,
  token: string,
): Promise<LinkPreview> {
  const {mailedTo, account} = await readLink(ctx, ctx.db, token);
  return {email: account ? account.email : mailedTo, isNew: !account};
}

async function createAccount(
  {trx, now}: Change,
  email: string,
  {role, displayName}: LinkSignIn,
): Promise<Entry> {
  if (!role) throw invalidInput({role: 'Choose patient or specialist'});
  if (!displayName) throw invalidInput({displayName: 'Enter your name'});
  // A conflict means that the same link was used a moment ago.
  const {id} = await trx
    .insertInto('users')
    .values({email, role, displayName, createdAt: now, emailVerifiedAt: now})
    .onConflict(conflict => conflict.column('email').doNothing())
    .returning('id')
    .executeTakeFirstOrThrow(deadLink);
  return {userId: id, password: 'none'};
}

async function openAccount(
  change: Change,
  {id: userId, passwordHash, emailVerifiedAt}: Account,
  isMailed: boolean,
): Promise<Entry> {
  change.requireLocks([userId]);
  // An admin's link says nothing of the mailbox, so it confirms no address.
  if (!isMailed) return {userId, password: passwordHash ? 'kept' : 'needed'};
  if (emailVerifiedAt)
    return {userId, password: passwordHash ? 'kept' : 'none'};
  // Anyone could have registered this address. Only its owner has the link.
  await endSessions(change, userId);
  await change.trx
    .updateTable('users')
    .set({passwordHash: null})
    .where('id', '=', userId)
    .execute();
  await markConfirmed(change, userId);
  return {userId, password: 'dropped'};
}

export async function signInByLink(
  ctx: Context,
  sessions: Sessions,
  input: LinkSignIn,
): Promise<LinkSession> {
  const {userId, password} = await transact(ctx, [], async change => {
    const {mailedTo, account} = await readLink(ctx, change.trx, input.token);
    const entry = account
      ? await openAccount(change, account, mailedTo !== null)
      : await createAccount(change, mailedTo!, input);
    await endLinks(change.trx, entry.userId);
    if (mailedTo) await dropAccessMail(change.trx, 'sign_in_link', mailedTo);
    return entry;
  });
  const provenUntil = later(ctx.clock.now(), PROOF_MS);
  return {...(await sessions.start(userId, {provenUntil})), password};
}
