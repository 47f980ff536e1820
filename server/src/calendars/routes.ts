import {sendCalendarFile} from '../appointments/calendarFile';
import type {Context} from '../platform/context';
import type {Route} from '../platform/http/router';
import {
  addBusyCalendar,
  listBusyCalendars,
  refreshBusyCalendar,
  removeBusyCalendar,
} from './busyCalendars';
import {findFeed, makeFeed, readFeed, revokeFeed} from './feed';

export function calendarRoutes(route: Route, ctx: Context): void {
  route('getCalendarFeed', async ({caller}) => ({
    url: await findFeed(ctx, caller),
  }));
  route('makeCalendarFeed', async ({caller}) => ({
    url: await makeFeed(ctx, caller),
  }));
  route('revokeCalendarFeed', ({caller}) => revokeFeed(ctx, caller));
  route('readCalendarFeed', async ({params, reply}) =>
    sendCalendarFile(reply, 'appointments', await readFeed(ctx, params.token)),
  );

  route('listBusyCalendars', async ({caller}) => ({
    items: await listBusyCalendars(ctx.db, caller),
    nextCursor: null,
  }));
  route('addBusyCalendar', ({caller, body}) =>
    addBusyCalendar(ctx, caller, body),
  );
  route('refreshBusyCalendar', ({caller, params}) =>
    refreshBusyCalendar(ctx, caller, params.id),
  );
  route('removeBusyCalendar', ({caller, params}) =>
    removeBusyCalendar(ctx, caller, params.id),
  );
}
