import type {Context} from '../platform/context';
import type {Route} from '../platform/http/router';
import {
  readProfile,
  saveProfile,
  updateBookingSettings,
  viewSpecialist,
} from './profiles';
import {createService, listServices, updateService} from './services';
import {subscribe} from './standing';

export function specialistRoutes(route: Route, ctx: Context): void {
  route('getMyProfile', ({caller}) => readProfile(ctx.db, caller.id));
  route('putMyProfile', async ({caller, body}) => {
    const affectedVisitIds = await saveProfile(ctx, caller, body);
    return {...(await readProfile(ctx.db, caller.id)), affectedVisitIds};
  });
  route('setBuffer', async ({caller, body}) => {
    await updateBookingSettings(ctx, caller, body);
    return readProfile(ctx.db, caller.id);
  });
  route('updateBookingSettings', async ({caller, body}) => {
    await updateBookingSettings(ctx, caller, body);
    return readProfile(ctx.db, caller.id);
  });
  route('subscribe', async ({caller, body}) => {
    await subscribe(ctx, caller, body.receipt);
    return readProfile(ctx.db, caller.id);
  });
  route('getSpecialist', ({caller, params}) =>
    viewSpecialist(ctx, caller, params.id),
  );
  route('listMyServices', ({caller, query}) =>
    listServices(ctx, caller.id, query),
  );
  route('createService', ({caller, body}) => createService(ctx, caller, body));
  route('updateService', ({caller, params, body}) =>
    updateService(ctx, caller, params.id, body),
  );
}
