import {MINUTE_MS} from '@physio/contract';
import {useIsFocused} from '@react-navigation/native';
import {useEffect, useRef} from 'react';
import {AppState} from 'react-native';
import {refetch} from '@/store/cache';

/**
 * Reads the results again on each return to the screen, and every minute while
 * it shows. No live event covers so many diaries, and times also pass unbooked.
 */
export function useFreshResults(now: number): void {
  const minute = Math.floor(now / MINUTE_MS);
  const isFocused = useIsFocused();
  const hasOpened = useRef(false);
  useEffect(() => {
    if (
      hasOpened.current &&
      isFocused &&
      AppState.currentState !== 'background'
    )
      refetch(['Search']);
    hasOpened.current = true;
  }, [isFocused, minute]);
}
