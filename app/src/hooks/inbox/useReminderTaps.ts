import {
  useNavigationContainerRef,
  type NavigationContainerRefWithCurrent,
} from '@react-navigation/native';
import {useEffect, useState} from 'react';
import {push} from '@/lib/push';
import type {Routes} from '@/navigation/routes';
import {openSubject} from './openSubject';

interface ContainerProps {
  ref: NavigationContainerRefWithCurrent<Routes>;
  onReady: () => void;
}

/** Spread onto the navigation container, it opens what a reminder is about. */
export function useReminderTaps(): ContainerProps {
  const ref = useNavigationContainerRef<Routes>();
  const [isReady, setIsReady] = useState(false);
  useEffect(
    () => (isReady ? push.onTap(tap => openSubject(ref, tap)) : undefined),
    [isReady, ref],
  );
  return {ref, onReady: () => setIsReady(true)};
}
