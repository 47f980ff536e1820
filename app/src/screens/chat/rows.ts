import type {ChatMessage} from '@physio/contract';
import type {Conversation} from '@/api/chat/conversation';
import {dayOf} from '@/components/kit';
import type {Unsent} from '@/hooks/chat/useUnsent';

export type Row = {key: string} & (
  | {unsent: Unsent; message?: undefined}
  | {message: ChatMessage; startsDay: boolean; unsent?: undefined}
);

/** Newest first: what waits in the outbox, then what the server has. */
export function rowsOf(
  {messages}: Conversation,
  unsent: readonly Unsent[],
  myId: string,
): Row[] {
  const delivered = messages.map((message, index) => {
    const previous = messages[index + 1];
    return {
      key: message.senderId === myId ? message.clientId : message.id,
      message,
      startsDay: !previous || dayOf(previous.sentAt) !== dayOf(message.sentAt),
    };
  });
  // A message can arrive although its ack was lost.
  const arrived = new Set(delivered.map(row => row.key));
  const waiting = unsent
    .filter(item => !arrived.has(item.clientId))
    .map(item => ({key: item.clientId, unsent: item}));
  return [...waiting.reverse(), ...delivered];
}
