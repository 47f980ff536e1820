import type {PlanItem} from '@physio/contract';
import Check from 'lucide-react-native/icons/check';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Icon, Text} from '@/components/kit';
import {Ring} from '@/components/workouts/Ring';
import {describeSet} from '@/domain/workouts/describe';
import {isDone, type Session} from '../session';
import {RING_SIZE, TimerRing} from './TimerRing';

interface Props {
  item: PlanItem;
  session: Session;
  onTimerEnd: () => void;
}

/** A ring for the sets or the running timer, beside what to do now. */
export function SetStatus({item, session, onTimerEnd}: Props): ReactElement {
  const {t} = useTranslation('workouts');
  const {index, timer} = session;
  const setsDone = session.setsDone[index] ?? 0;
  const done = isDone(session, index);
  const place = {number: setsDone + 1, total: item.sets};
  const set = t('player.set', place);

  function words(): [title: string, detail?: string] {
    if (done) return [t('player.exerciseDone')];
    if (!timer) return [describeSet(item), set];
    if (timer.kind === 'hold') return [t('player.holding'), set];
    return [t('player.resting'), t('player.upNext', place)];
  }
  const [title, detail] = words();

  return (
    <View className="flex-row items-center gap-4">
      {timer ? (
        <TimerRing timer={timer} label={title} onEnd={onTimerEnd} />
      ) : (
        <View aria-hidden>
          <Ring
            size={RING_SIZE}
            percent={(100 * setsDone) / item.sets}
            color={done ? 'success' : 'accent'}>
            {done ? (
              <Icon icon={Check} color="success" size={36} />
            ) : (
              <Text variant="title" maxFontSizeMultiplier={1.1}>
                {`${setsDone}/${item.sets}`}
              </Text>
            )}
          </Ring>
        </View>
      )}
      <View role="status" aria-live="polite" className="flex-1">
        <Text variant="title" maxFontSizeMultiplier={1.5}>
          {title}
        </Text>
        {detail !== undefined && (
          <Text color="muted" maxFontSizeMultiplier={1.5}>
            {detail}
          </Text>
        )}
      </View>
    </View>
  );
}
