import {useEffect, useState} from 'react';
import type {Routes, ScreenProps} from '@/navigation/routes';

type Place = NonNullable<Routes['Calendar']>;

/** Long enough for the new page to be drawn first. */
const ADDRESS_DELAY_MS = 150;

/**
 * The day, view and layout that the diary shows. The route holds them, so that
 * other screens and a reload can open any. It is told a moment late, because a
 * change of route redraws every navigator.
 */
export function useDiaryPlace({
  route: {params},
  navigation,
}: ScreenProps<'Calendar'>): [Place, (change: Place) => void] {
  const [turned, setTurned] = useState<{from: typeof params; to: Place}>();
  // Once the route has changed, by this hook or by another screen, it is right again.
  const ahead = turned && turned.from === params ? turned.to : undefined;

  useEffect(() => {
    if (!ahead) return undefined;
    const timer = setTimeout(
      () => navigation.setParams(ahead),
      ADDRESS_DELAY_MS,
    );
    return () => clearTimeout(timer);
  }, [ahead, navigation]);

  const place = ahead ?? params ?? {};
  return [
    place,
    change => setTurned({from: params, to: {...place, ...change}}),
  ];
}
