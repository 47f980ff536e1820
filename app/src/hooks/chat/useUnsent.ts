import type {ItemOf} from '@/api';
import {useObservable} from '@/hooks/useObservable';
import {outbox} from '@/store/sync';

export type Unsent = ItemOf<'sendMessage'>;

/** Oldest first. Unlike `useOutbox`, it keeps a message in view during its retry. */
export function useUnsent(threadId: string): Unsent[] {
  return useObservable(outbox.items).filter(
    (item): item is Unsent =>
      item.name === 'sendMessage' &&
      item.request.params.id === threadId &&
      item.status !== 'done',
  );
}
