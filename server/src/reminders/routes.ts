import {identityOf} from '../accounts/credentials';
import type {Context} from '../platform/context';
import {bearerTokenOf} from '../platform/http/admission';
import type {Route} from '../platform/http/router';
import {newsFor} from './news';
import {createNewsTickets} from './newsTickets';

export async function newsRoutes(route: Route, ctx: Context): Promise<void> {
  const tickets = await createNewsTickets(ctx);

  route('createNewsTicket', async ({request}) => ({
    ticket: tickets.issue(identityOf(request).sessionId),
  }));
  route('getNews', async ({request, query}) =>
    newsFor(ctx, await tickets.readerOf(bearerTokenOf(request)), query.since),
  );
}
