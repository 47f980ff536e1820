import type {FastifyInstance} from 'fastify';
import type {Context} from '../platform/context';
import {serveBuild} from '../platform/http/builtFiles';
import type {Route} from '../platform/http/router';
import {setStanding} from '../specialists/standing';
import {issueSignInLink, setAccountEmail} from './accountHelp';
import {listAccounts} from './accountList';
import {listAdminActions} from './actions';
import {listDossiers, readDossier} from './dossiers';
import {listModeratedReviews, moderateReview} from './moderation';

export async function backOfficeRoutes(
  http: FastifyInstance,
  route: Route,
  ctx: Context,
): Promise<void> {
  await serveBuild(http, '/backoffice', ctx.config.backOfficeDir);

  route('listDossiers', ({query}) => listDossiers(ctx, query));
  route('judgeSpecialist', async ({caller, params, body}) => {
    await setStanding(ctx, caller, params.id, body);
    return readDossier(ctx, params.id);
  });
  route('listAccounts', ({query}) => listAccounts(ctx, query));
  route('setAccountEmail', ({caller, params, body}) =>
    setAccountEmail(ctx, caller, params.id, body),
  );
  route('issueSignInLink', ({caller, params}) =>
    issueSignInLink(ctx, caller, params.id),
  );
  route('listModeratedReviews', ({query}) => listModeratedReviews(ctx, query));
  route('moderateReview', ({caller, params, body}) =>
    moderateReview(ctx, caller, params.id, body.hidden),
  );
  route('listAdminActions', ({query}) => listAdminActions(ctx, query));
}
