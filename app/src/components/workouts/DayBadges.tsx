import type {Tone} from '@physio/client';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Badge} from '@/components/kit';
import {describeDay} from '@/domain/workouts/describe';
import type {WorkoutDay} from '@/domain/workouts/workoutDays';

export const DAY_TONES = {
  done: 'success',
  partial: 'warning',
  missed: 'danger',
  todo: 'info',
  rest: 'neutral',
} as const satisfies Record<WorkoutDay['state'], Tone>;

export function DayBadges({day}: {day: WorkoutDay}): ReactElement {
  const {t} = useTranslation('sync');
  return (
    <View className="max-w-full flex-row flex-wrap gap-1.5">
      <Badge tone={DAY_TONES[day.state]} label={describeDay(day)} />
      {day.unsent && <Badge tone="warning" label={t('status.waiting')} />}
    </View>
  );
}
