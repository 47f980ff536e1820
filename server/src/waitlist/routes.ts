import {viewAppointment} from '../appointments/views';
import type {Context} from '../platform/context';
import type {Route} from '../platform/http/router';
import {acceptOffer, declineOffer, withdrawOffer} from './answers';
import {joinWaitlist, leaveWaitlist, listEntries, viewEntry} from './entries';

export function waitlistRoutes(route: Route, ctx: Context): void {
  route('joinWaitlist', async ({caller, body}) =>
    viewEntry(ctx, caller, await joinWaitlist(ctx, caller, body)),
  );
  route('listWaitlist', ({caller, query}) => listEntries(ctx, caller, query));
  route('leaveWaitlist', ({caller, params}) =>
    leaveWaitlist(ctx, caller, params.id),
  );
  route('acceptOffer', async ({caller, params, body}) => {
    const movedId = await acceptOffer(
      ctx,
      caller,
      params.id,
      body.expectedStart,
    );
    return movedId
      ? viewAppointment(ctx, caller, movedId)
      : viewEntry(ctx, caller, params.id);
  });
  route('declineOffer', async ({caller, params, body}) => {
    await declineOffer(ctx, caller, params.id, body.expectedStart);
    return viewEntry(ctx, caller, params.id);
  });
  route('withdrawOffer', ({caller, params}) =>
    withdrawOffer(ctx, caller, params.id),
  );
}
