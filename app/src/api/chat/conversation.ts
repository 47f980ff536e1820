import type {ChatMessage, ChatThread, Page} from '@physio/contract';

/** The part of a thread that this device has. */
export interface Conversation {
  thread: ChatThread;
  /** Newest first. A live message that overtook another leaves a hole until the catch-up. */
  messages: ChatMessage[];
}

export const KEPT_CONVERSATIONS = 30;
const KEPT_MESSAGES = 200;

/** The newest message that follows the oldest with no hole between them. */
export function unbrokenThrough(messages: readonly ChatMessage[]): number {
  const oldest = messages.at(-1)?.seq ?? 1;
  const unbroken = messages.find(
    ({seq}, index) => seq - oldest === messages.length - 1 - index,
  );
  return unbroken?.seq ?? 0;
}

export function isBehind({thread, messages}: Conversation): boolean {
  const newest = Math.max(thread.lastSeq, messages[0]?.seq ?? 0);
  return unbrokenThrough(messages) < newest;
}

export function withMessages(
  {thread, messages}: Conversation,
  added: readonly ChatMessage[],
): Conversation {
  const bySeq = new Map([...messages, ...added].map(it => [it.seq, it]));
  return {thread, messages: [...bySeq.values()].sort((a, b) => b.seq - a.seq)};
}

/** Marks only move forward, in whatever order answers and events arrive. */
export function withThread(
  {thread: known, messages}: Conversation,
  news: Partial<ChatThread>,
): Conversation {
  const furthest = (mark: 'lastSeq' | 'readSeq' | 'otherReadSeq'): number =>
    Math.max(known[mark], news[mark] ?? 0);
  const thread = {
    ...known,
    ...news,
    lastSeq: furthest('lastSeq'),
    readSeq: furthest('readSeq'),
    otherReadSeq: furthest('otherReadSeq'),
  };
  if (thread.otherName !== null) return {thread, messages};
  // What a deleted account wrote is erased on the server, so it goes here too.
  const erased = messages.map(it =>
    it.senderId === thread.otherUserId
      ? {...it, text: null, imageUrl: null}
      : it,
  );
  return {thread, messages: erased};
}

/** Adds the newest messages. If they do not reach the known ones, those are paged in anew. */
export function caughtUp(
  known: Conversation,
  news: Conversation,
): Conversation {
  const merged = withMessages(withThread(known, news.thread), news.messages);
  const first = news.messages.at(-1)?.seq ?? 0;
  return first > unbrokenThrough(known.messages) + 1
    ? {...merged, messages: merged.messages.filter(({seq}) => seq >= first)}
    : merged;
}

/** Adds an older page, unless a catch-up has meanwhile moved the point where it fits. */
export function withOlder(
  known: Conversation,
  {items}: Page<ChatMessage>,
): Conversation {
  const oldest = known.messages.at(-1)?.seq ?? 0;
  return items[0]?.seq === oldest - 1 ? withMessages(known, items) : known;
}

/** What stays on the device between launches. */
export function shortened(whole: Conversation): Conversation {
  const {thread, messages} = whole;
  return messages.length > KEPT_MESSAGES
    ? {thread, messages: messages.slice(0, KEPT_MESSAGES)}
    : whole;
}
