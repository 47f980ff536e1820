import type {Context} from '../platform/context';
import type {Route} from '../platform/http/router';
import {requestLink} from './linkRequests';
import {previewLink, signInByLink} from './linkSignIn';
import type {Sessions} from './sessions';

export function signInLinkRoutes(
  route: Route,
  ctx: Context,
  sessions: Sessions,
): void {
  route('requestSignInLink', ({body, request}) =>
    requestLink(ctx, body.email, request.ip),
  );
  route('previewSignInLink', ({body}) => previewLink(ctx, body.token));
  route('signInByLink', ({body}) => signInByLink(ctx, sessions, body));
}
