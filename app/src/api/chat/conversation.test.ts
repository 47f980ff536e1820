import type {ChatMessage, ChatThread} from '@physio/contract';
import {
  caughtUp,
  isBehind,
  unbrokenThrough,
  withMessages,
  withOlder,
  withThread,
} from './conversation';

const numbered = (...seqs: number[]) => seqs.map(seq => ({seq}) as ChatMessage);
const holding = (...seqs: number[]) => ({
  thread: {lastSeq: seqs[0] ?? 0, readSeq: 0, otherReadSeq: 0} as ChatThread,
  messages: numbered(...seqs),
});

it('notices a message that overtook another, and mends the hole', () => {
  const overtaken = withMessages(holding(5, 4), numbered(7, 5));
  expect(unbrokenThrough(overtaken.messages)).toBe(5);
  expect(isBehind(overtaken)).toBe(true);

  const mended = caughtUp(overtaken, holding(7, 6));
  expect(mended.messages).toEqual(numbered(7, 6, 5, 4));
  expect(isBehind(mended)).toBe(false);
});

it('keeps a live message that came during a catch-up', () => {
  expect(caughtUp(holding(3, 1), holding(2)).messages).toEqual(
    numbered(3, 2, 1),
  );
});

it('starts again from the newest after a long absence, and pages back with no gap', () => {
  const returned = caughtUp(holding(4, 3), holding(9, 8));
  const page = (...seqs: number[]) => ({
    items: numbered(...seqs),
    nextCursor: null,
  });

  expect(withOlder(returned, page(2, 1)).messages).toEqual(numbered(9, 8));
  expect(withOlder(returned, page(7, 6)).messages).toEqual(
    numbered(9, 8, 7, 6),
  );
});

it('never takes a read receipt back', () => {
  const read = withThread(holding(2, 1), {otherReadSeq: 2});
  expect(caughtUp(read, holding(2, 1)).thread.otherReadSeq).toBe(2);
});

it('drops the words of an account that was deleted', () => {
  const known = withMessages(holding(), [
    {seq: 2, senderId: 'ana', text: 'Mine'},
    {seq: 1, senderId: 'maya', text: 'Theirs'},
  ] as ChatMessage[]);
  const {messages} = withThread(known, {otherUserId: 'maya', otherName: null});
  expect(messages.map(({text}) => text)).toEqual(['Mine', null]);
});
