import {sql} from 'kysely';
import type {Context} from '../platform/context';
import type {Route} from '../platform/http/router';
import {
  checkCredentials,
  identityOf,
  readPasswordStatus,
  setPassword,
} from './credentials';
import {changeOwnEmail} from './emailChanges';
import {confirmEmail, mailFirstCode, requestCode} from './emailCodes';
import type {Sessions} from './sessions';
import {createUser, readUser, updateUser} from './users';

export function accountRoutes(
  route: Route,
  ctx: Context,
  sessions: Sessions,
): void {
  route('register', async ({body, request}) => {
    const userId = await createUser(ctx, body);
    await mailFirstCode(ctx, {userId, networkAddress: request.ip});
    return sessions.start(userId, {stillHolds: sql`email_verified_at is null`});
  });
  route('login', async ({body}) => {
    const {userId, ...proof} = await checkCredentials(ctx, body);
    return sessions.start(userId, proof);
  });
  route('refresh', ({body}) =>
    sessions.refresh(body.refreshToken, body.clientId),
  );
  route('logout', ({body}) => sessions.end(body.refreshToken));
  route('getMe', ({caller}) => readUser(ctx, caller.id));
  route('updateMe', async ({caller, body}) => {
    await updateUser(ctx, caller, body);
    return readUser(ctx, caller.id);
  });
  route('requestEmailCode', ({caller, body, request}) =>
    requestCode(ctx, {...body, userId: caller.id, networkAddress: request.ip}),
  );
  route('confirmEmail', async ({caller, body}) => {
    await confirmEmail(ctx, caller.id, body.code);
    return readUser(ctx, caller.id);
  });
  route('changeEmail', async ({caller, body, request}) => {
    await changeOwnEmail(ctx, identityOf(request), body);
    await mailFirstCode(ctx, {userId: caller.id, networkAddress: request.ip});
    return readUser(ctx, caller.id);
  });
  route('getPasswordStatus', ({request}) =>
    readPasswordStatus(ctx, identityOf(request)),
  );
  route('setPassword', ({request, body}) =>
    setPassword(ctx, identityOf(request), body),
  );
}
