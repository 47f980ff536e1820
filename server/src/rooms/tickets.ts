import {randomBytes} from 'node:crypto';
import type {AppRole, Endpoints, ReplyOf} from '@physio/contract';
import {createSigner, createVerifier} from 'fast-jwt';
import {isShutOut} from '../access/shutOut';
import {digest} from '../accounts/sessions';
import {
  allowedActions,
  requireAllowed,
  roomIdOf,
  type AppointmentRow,
} from '../appointments/lifecycle';
import {partiesOf, readOwnVisit, readVisit} from '../appointments/store';
import type {Context, Identity} from '../platform/context';
import type {Db} from '../platform/database/schema';
import {Refusal} from '../platform/errors';
import {settle} from '../platform/settings';

interface Claims {
  userId: string;
  sessionId: string;
  /** Stands for the password at the time, so that a new one ends the ticket. */
  stamp: string | undefined;
  appointmentId: string;
  roomId: string;
}

/** One person's place in one room. */
export interface Seat {
  appointmentId: string;
  roomId: string;
  userId: string;
  role: AppRole;
  otherUserId: string;
  otherName: string;
  sessionId: string;
}

export interface Tickets {
  issue(caller: Identity, id: string): Promise<ReplyOf<Endpoints['joinRoom']>>;
  /** Null unless the visit and the session, as they stand now, let the ticket's holder in. */
  seatFor(ticket: unknown): Promise<Seat | null>;
}

/** Null if one of them has left, or is a specialist who was rejected. */
async function partiesInRoom(
  db: Db,
  visit: AppointmentRow,
): Promise<{id: string; displayName: string}[] | null> {
  const parties = await db
    .selectFrom('users')
    .select(['id', 'displayName', 'deletedAt'])
    .select(isShutOut(visit.specialistId).as('isClosed'))
    .where('id', 'in', partiesOf(visit))
    .execute();
  return parties.some(it => it.deletedAt || it.isClosed) ? null : parties;
}

export async function createTickets(ctx: Context): Promise<Tickets> {
  const {db, clock} = ctx;
  // A key of their own, so that a ticket never passes for an access token.
  const key = await settle(db, 'room_key', randomBytes(32).toString('hex'));
  const sign = createSigner({key, algorithm: 'HS256', noTimestamp: true});
  const verify = createVerifier({key, algorithms: ['HS256']});

  function readClaims(ticket: unknown): Claims | null {
    try {
      return verify(ticket as string) as Claims;
    } catch {
      return null;
    }
  }

  /** Undefined once the session has ended. */
  async function stampOf(sessionId: string): Promise<string | undefined> {
    const session = await db
      .selectFrom('sessions')
      .innerJoin('users', 'users.id', 'userId')
      .select('passwordHash')
      .where('sessions.id', '=', sessionId)
      .executeTakeFirst();
    return session && digest(`${key}:${session.passwordHash}`);
  }

  return {
    async issue(caller, appointmentId) {
      const visit = await readOwnVisit(db, caller, appointmentId);
      requireAllowed({action: 'join'}, visit, caller.role, clock.now());
      if (!(await partiesInRoom(db, visit)))
        throw new Refusal('action_not_allowed', 'This video room has closed');
      const roomId = roomIdOf(visit)!;
      const {id: userId, sessionId} = caller;
      const stamp = await stampOf(sessionId);
      const claims: Claims = {userId, sessionId, stamp, appointmentId, roomId};
      // Browsers send a fragment to no one, so the ticket reaches no log.
      return {roomId, joinUrl: `${ctx.publicUrl()}/app/room/#${sign(claims)}`};
    },

    async seatFor(ticket) {
      const claims = readClaims(ticket);
      if (!claims?.stamp) return null;
      const {userId, sessionId, stamp, appointmentId, roomId} = claims;
      if (stamp !== (await stampOf(sessionId))) return null;
      const visit = await readVisit(db, appointmentId);
      const role = userId === visit.accountId ? 'patient' : 'specialist';
      const isOpen = allowedActions(visit, role, clock.now()).includes('join');
      if (!isOpen || roomIdOf(visit) !== roomId) return null;
      const parties = await partiesInRoom(db, visit);
      if (!parties) return null;
      const other = parties.find(party => party.id !== userId)!;
      return {
        appointmentId,
        roomId,
        userId,
        role,
        otherUserId: other.id,
        otherName: other.displayName,
        sessionId,
      };
    },
  };
}
