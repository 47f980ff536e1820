import {useSyncExternalStore} from 'react';
import {drafts} from '@/store/drafts';

/** What the user has typed into a thread and not sent. It outlasts a restart. */
export function useMessageDraft(threadId: string): string {
  return useSyncExternalStore(
    drafts.subscribe,
    () => drafts.get().messages?.[threadId] ?? '',
  );
}
