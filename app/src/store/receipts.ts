import type {Failure} from '@physio/client';
import {ERROR_STATUS} from '@physio/contract';
import {call} from '@/api';
import {Lane, type Step} from '@/api/outbox/Lane';
import {cacheReceipt} from './chat';
import {drafts, setDraft} from './drafts';
import {liveLink} from './sync';

/** A receipt that the server refuses would be refused again. */
function isWorthRepeating({code}: Failure): boolean {
  return (
    code === 'unreachable' ||
    code === 'rate_limited' ||
    ERROR_STATUS[code] >= 500
  );
}

async function sendNext(): Promise<Step> {
  const [next] = Object.entries(drafts.get().receipts ?? {});
  if (!next) return 'empty';
  const [threadId, seq] = next;
  const {data, error} = await liveLink.ask(
    'message:read',
    {threadId, seq},
    () => call('readThread', {params: {id: threadId}, body: {seq}}),
  );
  if (error && isWorthRepeating(error)) return 'stalled';
  if (data) cacheReceipt(data);
  if (drafts.get().receipts?.[threadId] === seq)
    setDraft('receipts', threadId, undefined);
  return 'advanced';
}

// Apart from the outbox, since a receipt is nothing to show, to withdraw or to warn of at sign-out.
const lane = new Lane(sendNext);

export function sendReceipts(): void {
  lane.wake();
}

/** Tells the sender, now or once the server can be reached, also after a restart. */
export function markThreadRead(threadId: string, seq: number): void {
  const waiting = drafts.get().receipts?.[threadId] ?? 0;
  setDraft('receipts', threadId, Math.max(seq, waiting));
  sendReceipts();
}
