import {useIsFocused} from '@react-navigation/native';
import {useEffect, useSyncExternalStore} from 'react';
import {AppState} from 'react-native';
import {call} from '@/api';
import {unbrokenThrough, type Conversation} from '@/api/chat/conversation';
import {useMe, useOffline} from '@/hooks';
import {cacheReceipt} from '@/store/chat';
import {liveLink} from '@/store/sync';

function onAppStateChange(listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

const isAppInFront = (): boolean => AppState.currentState === 'active';

async function sendReceipt(threadId: string, seq: number): Promise<void> {
  const {data} = await liveLink.ask('message:read', {threadId, seq}, () =>
    call('readThread', {params: {id: threadId}, body: {seq}}),
  );
  if (data) cacheReceipt(data);
}

/** Tells the sender once the app is in front and shows this thread's latest message. */
export function useReadReceipt(
  {thread, messages}: Conversation,
  showsLatest: boolean,
): void {
  const me = useMe();
  const isFocused = useIsFocused();
  const isInFront = useSyncExternalStore(onAppStateChange, isAppInFront);
  const offline = useOffline();
  const through = unbrokenThrough(messages);
  const seen = messages.find(
    it => it.seq <= through && it.senderId !== me.id,
  )?.seq;
  // Unread messages may also lie before the loaded ones.
  const seq = seen ?? (messages.at(-1)?.seq ?? 1) - 1;
  const isDue =
    isFocused && isInFront && showsLatest && !offline && seq > thread.readSeq;

  useEffect(() => {
    if (isDue) void sendReceipt(thread.id, seq);
  }, [isDue, thread.id, seq]);
}
