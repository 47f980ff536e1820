import {identityOf, requireProof} from '../accounts/credentials';
import type {Context} from '../platform/context';
import type {Route} from '../platform/http/router';
import {deleteAccount} from './deleteAccount';
import {erasePerson} from './erasePatients';

export function erasureRoutes(route: Route, ctx: Context): void {
  route('eraseRecord', ({caller, params}) =>
    erasePerson(ctx, caller, params.id),
  );
  route('eraseDependant', ({caller, params}) =>
    erasePerson(ctx, caller, params.id),
  );
  route('deleteAccount', async ({caller, body, request}) => {
    await requireProof(ctx, identityOf(request), body.currentPassword);
    await deleteAccount(ctx, caller);
  });
}
