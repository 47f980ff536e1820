import {randomBytes} from 'node:crypto';
import type {AppRole} from '@physio/contract';
import {createSigner, createVerifier} from 'fast-jwt';
import type {Context} from '../platform/context';
import {Refusal} from '../platform/errors';
import {settle} from '../platform/settings';

export interface NewsReader {
  id: string;
  role: AppRole;
  pushEnabled: boolean;
}

export interface NewsTickets {
  issue(sessionId: string): string;
  /** Throws unless the ticket is ours and its session still lasts. */
  readerOf(ticket: string | undefined): Promise<NewsReader>;
}

function ended(): never {
  throw new Refusal(
    'forbidden',
    'This is no news ticket, or its session has ended',
  );
}

/**
 * A locked Android phone cannot read its session's tokens, so a background
 * refresh uses a ticket, which opens nothing but the news.
 */
export async function createNewsTickets({
  db,
  clock,
}: Context): Promise<NewsTickets> {
  // A key of their own, so that a ticket never passes for an access token.
  const key = await settle(db, 'news_key', randomBytes(32).toString('hex'));
  const sign = createSigner({key, algorithm: 'HS256', noTimestamp: true});
  const verify = createVerifier({key, algorithms: ['HS256']});

  function sessionIdIn(ticket = ''): string {
    try {
      return (verify(ticket) as {sessionId: string}).sessionId;
    } catch {
      return ended();
    }
  }

  return {
    issue: sessionId => sign({sessionId}),

    async readerOf(ticket) {
      const reader = await db
        .selectFrom('sessions')
        .innerJoin('users', 'users.id', 'userId')
        .select(['users.id', 'role', 'pushEnabled'])
        .where('sessions.id', '=', sessionIdIn(ticket))
        .where('expiresAt', '>', clock.now())
        .$narrowType<{role: AppRole}>()
        .executeTakeFirst();
      return reader ?? ended();
    },
  };
}
