import {
  chatEvents,
  type Ack,
  type ApiError,
  type ChatEventName,
  type ChatEventOf,
  type ChatReplies,
} from '@physio/contract';
import type {Socket} from 'socket.io';
import {requireNotShutOut} from '../access/shutOut';
import type {Caller, Context} from '../platform/context';
import {invalidInput} from '../platform/errors';
import {toRefusal} from '../platform/http/errorReplies';
import {RATE_LIMITS, spend} from '../platform/rateLimit';
import {markRead, sendMessage} from './messages';
import {readThread} from './threads';

const HANDLERS: {
  [Name in ChatEventName]: (
    ctx: Context,
    caller: Caller,
    event: ChatEventOf<Name>,
  ) => Promise<ChatReplies[Name]>;
} = {
  // Events go to the users' own rooms. This says from where they carry on.
  'thread:join': ({db}, caller, {threadId}) => readThread(db, caller, threadId),
  'message:send': sendMessage,
  'message:read': markRead,
};

function validated<Name extends ChatEventName>(
  name: Name,
  event: unknown,
): ChatEventOf<Name> {
  const {data, error} = chatEvents[name].safeParse(event);
  if (!error) return data as ChatEventOf<Name>;
  const fields: Record<string, string> = {};
  for (const {path, message} of error.issues)
    fields[path.join('.') || 'event'] ??= message;
  throw invalidInput(fields);
}

function describe({log}: Context, err: Error): ApiError {
  const refusal = toRefusal(err);
  if (refusal !== err) log.error({err}, 'chat event failed');
  return {code: refusal.code, message: refusal.message, ...refusal.details};
}

async function answer<Name extends ChatEventName>(
  ctx: Context,
  caller: Caller,
  name: Name,
  event: unknown,
): Promise<Ack<ChatReplies[Name]>> {
  try {
    await spend(ctx, RATE_LIMITS.writes, caller.id);
    await requireNotShutOut(ctx.db, caller);
    return {data: await HANDLERS[name](ctx, caller, validated(name, event))};
  } catch (error) {
    return {error: describe(ctx, error as Error)};
  }
}

export function serveChat(ctx: Context): void {
  ctx.live.on('connection', socket => {
    // One event at a time keeps a sender's order, and its share of the database.
    let earlier = Promise.resolve();
    for (const name of Object.keys(HANDLERS) as ChatEventName[]) {
      (socket as Socket).on(name, (...args: unknown[]) => {
        const ack = args.at(-1);
        earlier = earlier.then(async () => {
          if (!socket.connected) return;
          const reply = await answer(ctx, socket.data.user, name, args[0]);
          if (typeof ack === 'function') ack(reply);
        });
      });
    }
  });
}
