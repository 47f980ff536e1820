import type {ChatMessage, ReadReceipt} from '@physio/contract';
import {original} from '@reduxjs/toolkit';
import {baseApi} from '@/api/baseApi';
import {
  withMessages,
  withThread,
  type Conversation,
} from '@/api/chat/conversation';
import {chatApi} from '@/api/chat/queries';
import {store} from './store';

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
