import type {FastifyInstance} from 'fastify';
import {identityOf} from '../accounts/credentials';
import type {Context} from '../platform/context';
import type {Route} from '../platform/http/router';
import {serveSignalling} from './signalling';
import {createTickets} from './tickets';

export async function roomRoutes(
  http: FastifyInstance,
  route: Route,
  ctx: Context,
): Promise<void> {
  const tickets = await createTickets(ctx);
  route('joinRoom', ({request, params}) =>
    tickets.issue(identityOf(request), params.id),
  );

  const {adapter} = serveSignalling(ctx, tickets);
  // The database's listener is released only when every namespace has closed.
  http.addHook('preClose', async () => adapter.close());
}
