import {createHash, createHmac, randomBytes, randomUUID} from 'node:crypto';
import {
  DAY_MS,
  id as idField,
  ROOM_NAMESPACE,
  type RoomServerEvents,
  type AccessClaims,
  type Session,
} from '@physio/contract';
import {createSigner, createVerifier} from 'fast-jwt';
import {sql, type RawBuilder} from 'kysely';
import type {Namespace} from 'socket.io';
import type {Change} from '../platform/change';
import {later} from '../platform/clock';
import type {Authenticate, Context} from '../platform/context';
import {precompiled} from '../platform/database/precompiled';
import {Refusal} from '../platform/errors';
import {rooms} from '../platform/live';
import {settle} from '../platform/settings';
import {endFeedWithSessions} from './calendarAccess';
import {readUser} from './users';

const ACCESS_TOKEN_SEC = 15 * 60;
const IDLE_SESSION_MS = 90 * DAY_MS;

/** How someone has shown who they are. */
export interface Proof {
  /** A condition on `users`, for a proof that may be overtaken by a change. */
  stillHolds?: RawBuilder<boolean>;
  provenUntil?: Date;
}

export interface Sessions {
  start(userId: string, proof?: Proof): Promise<Session>;
  refresh(refreshToken: string, clientId?: string): Promise<Session>;
  end(refreshToken: string): Promise<void>;
  authenticate: Authenticate;
}

export const signedOut = (): Refusal =>
  new Refusal('unauthenticated', 'Sign in to continue');

export const digest = (token: string): string =>
  createHash('sha256').update(token).digest('base64url');

/** A refresh token is `<session id>.<secret>`. */
const sessionIdOf = (refreshToken: string): string | undefined =>
  idField.safeParse(refreshToken.split('.')[0]).data;

const findSession = precompiled((db, {sid}: {sid: string}) =>
  db.selectFrom('sessions').select('id').where('id', '=', sid),
);

/** Ends the calls that were joined with these sessions' tickets. */
export function closeRoomSeats({live}: Context, sessionIds: string[]): void {
  const calls = live.of(
    ROOM_NAMESPACE,
  ) as unknown as Namespace<RoomServerEvents>;
  calls.to(sessionIds.map(rooms.session)).emit('closed');
}

function dropSockets(ctx: Context, sessionIds: string[]): void {
  ctx.live.in(sessionIds.map(rooms.session)).disconnectSockets(true);
  closeRoomSeats(ctx, sessionIds);
}

export async function createSessions(ctx: Context): Promise<Sessions> {
  const {db, clock} = ctx;
  const key = await settle(db, 'token_key', randomBytes(32).toString('hex'));
  const sign = createSigner({key, algorithm: 'HS256', noTimestamp: true});
  // Expiry is checked below, on our own clock.
  const verify = createVerifier({
    key,
    algorithms: ['HS256'],
    ignoreExpiration: true,
    cache: true,
  });

  async function issue(
    sid: string,
    userId: string,
    refreshToken: string,
  ): Promise<Session> {
    const user = await readUser(ctx, userId);
    const exp = Math.floor(clock.now().getTime() / 1000) + ACCESS_TOKEN_SEC;
    const claims: AccessClaims = {sub: userId, sid, role: user.role, exp};
    return {accessToken: sign(claims), refreshToken, user};
  }

  function readClaims(token: unknown): AccessClaims {
    try {
      return verify(token as string) as AccessClaims;
    } catch {
      throw signedOut();
    }
  }

  async function end(refreshToken: string): Promise<void> {
    const id = sessionIdOf(refreshToken);
    if (!id) return;
    const hash = digest(refreshToken);
    const ended = await db
      .deleteFrom('sessions')
      .where('id', '=', id)
      .where(eb => eb.or({refreshHash: hash, spentHash: hash}))
      .returning('id')
      .executeTakeFirst();
    if (ended) dropSockets(ctx, [id]);
  }

  return {
    end,

    async start(userId, {stillHolds = sql`true`, provenUntil = null} = {}) {
      const id = randomUUID();
      const refreshToken = `${id}.${randomBytes(32).toString('base64url')}`;
      const expiresAt = later(clock.now(), IDLE_SESSION_MS);
      // The lock orders this against a change that ends the user's sessions.
      const {rows} = await sql`
        insert into sessions (id, user_id, refresh_hash, expires_at, proven_until)
        select ${id}, id, ${digest(refreshToken)}, ${expiresAt}, ${provenUntil}
        from users where id = ${userId} and deleted_at is null and ${stillHolds}
        for share returning id
      `.execute(db);
      if (rows.length === 0) throw signedOut();
      return issue(id, userId, refreshToken);
    },

    async refresh(refreshToken, clientId) {
      const id = sessionIdOf(refreshToken);
      if (!id) throw signedOut();
      const hash = digest(refreshToken);
      // Derived, so that a repeat after a lost reply gets the same successor.
      const secret = createHmac('sha256', key).update(refreshToken);
      const successor = `${id}.${secret.digest('base64url')}`;
      const session = await db
        .updateTable('sessions')
        .set({
          refreshHash: digest(successor),
          spentHash: hash,
          spentByClientId: clientId ?? null,
          expiresAt: later(clock.now(), IDLE_SESSION_MS),
        })
        .where('id', '=', id)
        .where('expiresAt', '>', clock.now())
        .where(eb =>
          eb('refreshHash', '=', hash).or(
            eb('spentHash', '=', hash).and(
              'spentByClientId',
              '=',
              clientId ?? null,
            ),
          ),
        )
        .returning('userId')
        .executeTakeFirst();
      if (session) return issue(id, session.userId, successor);
      // A spent token in other hands means that it was copied.
      await end(refreshToken);
      throw signedOut();
    },

    async authenticate(token) {
      const {sub, sid, role, exp} = readClaims(token);
      const expiresAt = new Date(exp * 1000);
      if (expiresAt <= clock.now()) throw signedOut();
      const [session] = await findSession(db, {sid});
      if (!session) throw signedOut();
      return {id: sub, role, sessionId: sid, expiresAt};
    },
  };
}

/** Ends a user's sessions and calendar feed, and their sockets once the change commits. */
export async function endSessions(
  change: Change,
  userId: string,
  exceptSessionId?: string,
): Promise<void> {
  change.requireLocks([userId]);
  await endFeedWithSessions(change, userId);
  const ended = await change.trx
    .deleteFrom('sessions')
    .where('userId', '=', userId)
    .where('id', 'is distinct from', exceptSessionId ?? null)
    .returning('id')
    .execute();
  // An empty list of rooms would mean every socket.
  if (ended.length === 0) return;
  const ids = ended.map(({id}) => id);
  change.afterCommit(`sessions:${userId}`, () => dropSockets(change.ctx, ids));
}

export async function forgetIdleSessions({db, clock}: Context): Promise<void> {
  await db
    .deleteFrom('sessions')
    .where('expiresAt', '<=', clock.now())
    .execute();
}
