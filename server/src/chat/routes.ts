import {closedToShutOut} from '../access/shutOut';
import type {Context} from '../platform/context';
import type {Route} from '../platform/http/router';
import {listMessages, markRead, sendMessage} from './messages';
import {serveChat} from './sockets';
import {listThreads, readThread, unreadChatsOf} from './threads';

export function chatRoutes(anyonesRoute: Route, ctx: Context): void {
  const {db} = ctx;
  const route = closedToShutOut(anyonesRoute, db);
  serveChat(ctx);

  route('listThreads', ({caller, query}) => listThreads(db, caller, query));
  route('getUnreadChats', ({caller}) => unreadChatsOf(db, caller));
  route('getThread', ({caller, params}) => readThread(db, caller, params.id));
  route('listMessages', ({caller, params, query}) =>
    listMessages(db, caller, params.id, query),
  );
  route('sendMessage', ({caller, params, body}) =>
    sendMessage(ctx, caller, {...body, threadId: params.id}),
  );
  route('readThread', ({caller, params, body}) =>
    markRead(ctx, caller, {...body, threadId: params.id}),
  );
}
