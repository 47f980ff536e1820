import type {Context} from '../platform/context';
import type {Route} from '../platform/http/router';
import type {Sessions} from './sessions';
import {checkCredentials, createUser, readUser, updateUser} from './users';

export function accountRoutes(
  route: Route,
  ctx: Context,
  sessions: Sessions,
): void {
  route('register', async ({body}) =>
    sessions.start(await createUser(ctx, body)),
  );
  route('login', async ({body}) =>
    sessions.start(await checkCredentials(ctx, body)),
  );
  route('refresh', ({body}) =>
    sessions.refresh(body.refreshToken, body.clientId),
  );
  route('logout', ({body}) => sessions.end(body.refreshToken));
  route('getMe', ({caller}) => readUser(ctx.db, caller.id));
  route('updateMe', async ({caller, body}) => {
    await updateUser(ctx, caller, body);
    return readUser(ctx.db, caller.id);
  });
}
