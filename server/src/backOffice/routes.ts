import type {FastifyInstance} from 'fastify';
import type {Context} from '../platform/context';
import type {Route} from '../platform/http/router';

export async function backOfficeRoutes(
  _http: FastifyInstance,
  _route: Route,
  _ctx: Context,
): Promise<void> {}
