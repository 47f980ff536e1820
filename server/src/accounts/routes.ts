import {sql} from 'kysely';
import type {Context} from '../platform/context';
import type {Route} from '../platform/http/router';
import {
  checkCredentials,
  identityOf,
  readPasswordStatus,
  setPassword,
} from './credentials';
import type {Sessions} from './sessions';
import {createUser, readUser, updateUser} from './users';

export function accountRoutes(
  route: Route,
  ctx: Context,
  sessions: Sessions,
): void {
  route('register', async ({body}) =>
    sessions.start(await createUser(ctx, body), {
      stillHolds: sql`email_verified_at is null`,
    }),
  );
  route('login', async ({body}) => {
    const {userId, ...proof} = await checkCredentials(ctx, body);
    return sessions.start(userId, proof);
  });
  route('refresh', ({body}) =>
    sessions.refresh(body.refreshToken, body.clientId),
  );
  route('logout', ({body}) => sessions.end(body.refreshToken));
  route('getMe', ({caller}) => readUser(ctx.db, caller.id));
  route('updateMe', async ({caller, body}) => {
    await updateUser(ctx, caller, body);
    return readUser(ctx.db, caller.id);
  });
  route('getPasswordStatus', ({request}) =>
    readPasswordStatus(ctx, identityOf(request)),
  );
  route('setPassword', ({request, body}) =>
    setPassword(ctx, identityOf(request), body),
  );
}
