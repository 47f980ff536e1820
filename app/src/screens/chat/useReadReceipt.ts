import {useIsFocused} from '@react-navigation/native';
import {useEffect, useSyncExternalStore} from 'react';
import {AppState} from 'react-native';
import {unbrokenThrough, type Conversation} from '@/api/chat/conversation';
import {useMe} from '@/hooks';
import {isInFront} from '@/lib/foreground';
import {markThreadRead} from '@/store/receipts';

function onAppStateChange(listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

/** Tells the sender once the app is in front and shows this thread's latest message. */
export function useReadReceipt(
  {thread, messages}: Conversation,
  showsLatest: boolean,
): void {
  const me = useMe();
  const isFocused = useIsFocused();
  const isShown = useSyncExternalStore(onAppStateChange, isInFront);
  const through = unbrokenThrough(messages);
  const seen = messages.find(
    it => it.seq <= through && it.senderId !== me.id,
  )?.seq;
  // Unread messages may also lie before the loaded ones.
  const seq = seen ?? (messages.at(-1)?.seq ?? 1) - 1;
  const isDue = isFocused && isShown && showsLatest && seq > thread.readSeq;

  useEffect(() => {
    if (isDue) markThreadRead(thread.id, seq);
  }, [isDue, thread.id, seq]);
}
