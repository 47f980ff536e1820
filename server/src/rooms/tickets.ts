import {randomBytes} from 'node:crypto';
import type {AppRole, Endpoints, ReplyOf} from '@physio/contract';
import {createSigner, createVerifier} from 'fast-jwt';
import {
  allowedActions,
  requireAllowed,
  roomIdOf,
} from '../appointments/lifecycle';
import {partiesOf, readOwnVisit, readVisit} from '../appointments/store';
import type {Caller, Context} from '../platform/context';
import {settle} from '../platform/settings';

interface Claims {
  userId: string;
  appointmentId: string;
  roomId: string;
}

/** One person's place in one room. */
export interface Seat {
  roomId: string;
  role: AppRole;
  otherName: string;
}

export interface Tickets {
  issue(caller: Caller, id: string): Promise<ReplyOf<Endpoints['joinRoom']>>;
  /** Null unless the visit, as it stands now, lets the ticket's holder in. */
  seatFor(ticket: unknown): Promise<Seat | null>;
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

  return {
    async issue(caller, appointmentId) {
      const visit = await readOwnVisit(db, caller, appointmentId);
      requireAllowed({action: 'join'}, visit, caller.role, clock.now());
      const roomId = roomIdOf(visit)!;
      const claims: Claims = {userId: caller.id, appointmentId, roomId};
      // Browsers send a fragment to no one, so the ticket reaches no log.
      return {roomId, joinUrl: `${ctx.publicUrl()}/app/room/#${sign(claims)}`};
    },

    async seatFor(ticket) {
      const claims = readClaims(ticket);
      if (!claims) return null;
      const {userId, appointmentId, roomId} = claims;
      const visit = await readVisit(db, appointmentId);
      const role = userId === visit.accountId ? 'patient' : 'specialist';
      const isOpen = allowedActions(visit, role, clock.now()).includes('join');
      if (!isOpen || roomIdOf(visit) !== roomId) return null;
      const parties = await db
        .selectFrom('users')
        .select(['id', 'displayName', 'deletedAt'])
        .where('id', 'in', partiesOf(visit))
        .execute();
      if (parties.some(party => party.deletedAt)) return null;
      const other = parties.find(party => party.id !== userId)!;
      return {roomId, role, otherName: other.displayName};
    },
  };
}
