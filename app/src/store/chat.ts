import type {ChatMessage, ChatThread, ReadReceipt} from '@physio/contract';
import {original} from '@reduxjs/toolkit';
import {baseApi} from '@/api/baseApi';
import {
  KEPT_CONVERSATIONS,
  unbrokenThrough,
  withMessages,
  withThread,
  type Conversation,
} from '@/api/chat/conversation';
import {chatApi} from '@/api/chat/queries';
import {store} from './store';
import {takingTurns} from './takingTurns';

/** Does nothing to a conversation that the device does not have. */
export function changeConversation(
  threadId: string,
  change: (known: Conversation) => Conversation,
): void {
  store.dispatch(
    chatApi.util.updateQueryData('getConversation', threadId, draft =>
      change(original(draft) ?? draft),
    ),
  );
}

export function cacheMessage(message: ChatMessage): void {
  const {threadId} = message;
  changeConversation(threadId, known => withMessages(known, [message]));
  // Fetches a thread that was never opened here, so that it can be read offline.
  void store.dispatch(chatApi.util.prefetch('getConversation', threadId, {}));
  store.dispatch(baseApi.util.invalidateTags(['Threads']));
}

export function cacheReceipt({threadId, readerId, seq}: ReadReceipt): void {
  const isOwn = readerId === store.getState().cacheOwner;
  changeConversation(threadId, known =>
    withThread(known, isOwn ? {readSeq: seq} : {otherReadSeq: seq}),
  );
  if (isOwn) store.dispatch(baseApi.util.invalidateTags(['Threads']));
}

function knownConversation(threadId: string): Conversation | undefined {
  return chatApi.endpoints.getConversation.select(threadId)(store.getState())
    .data;
}

const inTurn = takingTurns('Chats were not fetched');

/** Brings the latest threads' messages onto the device, so that they can be read offline. */
export function keepConversations(
  threads: readonly ChatThread[],
): Promise<void> {
  for (const closed of threads.filter(it => it.otherName === null))
    changeConversation(closed.id, known => withThread(known, closed));

  const {cacheOwner} = store.getState();
  return inTurn(async () => {
    // The cache keeps those that were fetched last, so the latest thread comes last.
    for (const thread of threads.slice(0, KEPT_CONVERSATIONS).reverse()) {
      if (store.getState().cacheOwner !== cacheOwner) return;
      const known = knownConversation(thread.id);
      if (unbrokenThrough(known?.messages ?? []) >= thread.lastSeq) continue;
      const {error} = await store.dispatch(
        chatApi.endpoints.getConversation.initiate(thread.id, {
          subscribe: false,
          forceRefetch: true,
        }),
      );
      if (error) return;
    }
  });
}
