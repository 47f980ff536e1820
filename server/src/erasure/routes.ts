import {identityOf, requireProof} from '../accounts/credentials';
import type {Context} from '../platform/context';
import type {Route} from '../platform/http/router';
import {deleteAccount} from './deleteAccount';

export function erasureRoutes(route: Route, ctx: Context): void {
  route('deleteAccount', async ({caller, body, request}) => {
    await requireProof(ctx, identityOf(request), body.currentPassword);
    await deleteAccount(ctx, caller);
  });
}
