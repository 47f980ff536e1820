import type {Context} from '../platform/context';
import type {Route} from '../platform/http/router';
import {countUnread, listInbox, markRead} from './inbox';
import {changeSettings, readSettings} from './settings';

export function notificationRoutes(route: Route, ctx: Context): void {
  route('listNotifications', ({caller, query}) =>
    listInbox(ctx, caller, query),
  );
  route('countUnreadNotifications', ({caller}) => countUnread(ctx, caller));
  route('readNotifications', ({caller, body}) => markRead(ctx, caller, body));
  route('getNotificationSettings', ({caller}) => readSettings(ctx, caller));
  route('updateNotificationSettings', async ({caller, body}) => {
    await changeSettings(ctx, caller, body);
    return readSettings(ctx, caller);
  });
}
