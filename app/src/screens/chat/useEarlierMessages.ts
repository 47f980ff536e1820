import {useState} from 'react';
import {call} from '@/api';
import {withOlder, type Conversation} from '@/api/chat/conversation';
import {MESSAGES_PER_PAGE} from '@/api/chat/queries';
import {changeConversation} from '@/store/chat';

export interface EarlierMessages {
  state: 'none' | 'more' | 'loading' | 'failed';
  load: () => void;
}

export function useEarlierMessages({
  thread: {id},
  messages,
}: Conversation): EarlierMessages {
  const [attempt, setAttempt] = useState<'loading' | 'failed'>();
  const before = messages.at(-1)?.seq ?? 1;
  const state = before === 1 ? 'none' : (attempt ?? 'more');

  async function load(): Promise<void> {
    if (state === 'none' || state === 'loading') return;
    setAttempt('loading');
    const query = {before, limit: MESSAGES_PER_PAGE};
    const {data} = await call('listMessages', {params: {id}, query});
    if (data) changeConversation(id, known => withOlder(known, data));
    setAttempt(data ? undefined : 'failed');
  }

  return {state, load: () => void load()};
}
