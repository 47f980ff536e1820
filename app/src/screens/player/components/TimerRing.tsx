import {useEffect, useState, type ReactElement} from 'react';
import {View} from 'react-native';
import {Text} from '@/components/kit';
import {formatCountdown} from '@/domain/appointment/countdown';
import {Ring} from '@/components/workouts/Ring';
import type {Timer} from '../session';

export const RING_SIZE = 92;
const REDRAW_MS = 100;

interface Props {
  timer: Timer;
  label: string;
  onEnd: () => void;
}

export function TimerRing({timer, label, onEnd}: Props): ReactElement {
  const {kind, startsAt, endsAt} = timer;
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const interval = setInterval(() => {
      setNow(Date.now());
      if (Date.now() >= endsAt) onEnd();
    }, REDRAW_MS);
    return () => clearInterval(interval);
  }, [endsAt, onEnd]);

  const leftMs = endsAt - Math.max(now, startsAt);
  return (
    <View role="timer" aria-label={label}>
      <Ring
        size={RING_SIZE}
        percent={(100 * leftMs) / (endsAt - startsAt)}
        color={kind === 'rest' ? 'success' : 'accent'}>
        <Text variant="title" maxFontSizeMultiplier={1.1}>
          {formatCountdown(leftMs)}
        </Text>
      </Ring>
    </View>
  );
}
