import fastifyStatic from '@fastify/static';
import type {FastifyInstance} from 'fastify';
import type {Context} from '../platform/context';
import type {Route} from '../platform/http/router';
import {listAdminActions} from './actions';
import {listDossiers} from './dossiers';
import {listModeratedReviews, moderateReview} from './moderation';

export async function backOfficeRoutes(
  http: FastifyInstance,
  route: Route,
  ctx: Context,
): Promise<void> {
  await http.register(fastifyStatic, {
    root: ctx.config.backOfficeDir,
    prefix: '/backoffice',
    redirect: true,
    decorateReply: false,
  });

  route('listDossiers', ({query}) => listDossiers(ctx, query));
  route('listModeratedReviews', ({query}) => listModeratedReviews(ctx, query));
  route('moderateReview', ({caller, params, body}) =>
    moderateReview(ctx, caller, params.id, body.hidden),
  );
  route('listAdminActions', ({query}) => listAdminActions(ctx, query));
}
