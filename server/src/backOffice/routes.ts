import type {FastifyInstance} from 'fastify';
import type {Context} from '../platform/context';
import {serveBuild} from '../platform/http/builtFiles';
import type {Route} from '../platform/http/router';
import {listAdminActions} from './actions';
import {listDossiers} from './dossiers';
import {listModeratedReviews, moderateReview} from './moderation';

export async function backOfficeRoutes(
  http: FastifyInstance,
  route: Route,
  ctx: Context,
): Promise<void> {
  await serveBuild(http, '/backoffice', ctx.config.backOfficeDir);

  route('listDossiers', ({query}) => listDossiers(ctx, query));
  route('listModeratedReviews', ({query}) => listModeratedReviews(ctx, query));
  route('moderateReview', ({caller, params, body}) =>
    moderateReview(ctx, caller, params.id, body.hidden),
  );
  route('listAdminActions', ({query}) => listAdminActions(ctx, query));
}
