import {Observable} from '@physio/client';
import {useEffect, useSyncExternalStore, type ReactElement} from 'react';
import {View} from 'react-native';

const DOUBLE_TAP_MS = 350;
/** How far apart the two touches of a double tap may land. */
const REACH = 24;

const lastTap = new Observable<{x: number; y: number} | null>(null);

/** A press from a keyboard has no place, and cannot land on anything else. */
export function shieldTap(event?: {
  nativeEvent: {pageX: number; pageY: number};
}): void {
  const {pageX: x, pageY: y} = event?.nativeEvent ?? {};
  if (x && y) lastTap.set({x, y});
}

/**
 * Covers the place of the last tap for a moment. The second half of a double
 * tap then hits nothing, whichever screen or button the first half put there.
 */
export function TapShield(): ReactElement | null {
  const tap = useSyncExternalStore(lastTap.subscribe, lastTap.get);

  // The time counts from the drawing, which on a slow phone comes well after the tap.
  useEffect(() => {
    if (!tap) return undefined;
    const timer = setTimeout(() => lastTap.set(null), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, [tap]);

  if (!tap) return null;
  return (
    <View
      aria-hidden
      onStartShouldSetResponder={() => true}
      style={{
        position: 'absolute',
        left: tap.x - REACH,
        top: tap.y - REACH,
        width: 2 * REACH,
        height: 2 * REACH,
      }}
    />
  );
}
