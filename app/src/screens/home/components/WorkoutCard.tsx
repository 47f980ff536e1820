import {isPlanDay, type Plan} from '@physio/contract';
import Check from 'lucide-react-native/icons/check';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button, Card, Icon, Text, Touchable} from '@/components/kit';
import {DayBadges} from '@/components/workouts/DayBadges';
import {Ring} from '@/components/workouts/Ring';
import {describeWorkout, formatPercent} from '@/domain/workouts/describe';
import {workoutOn, type TrackedPlan} from '@/domain/workouts/workoutDays';
import {useDependantNote} from '@/hooks/workouts/useDependantNote';
import {useStartButton} from '@/hooks/workouts/useStartButton';
import {joinParts} from '@/i18n/format';
import {useAppNavigation} from '@/navigation/routes';

interface Props {
  plan: TrackedPlan<Plan>;
  today: string;
}

/** The ring shows how much of today's workout is done, and ends as a tick. */
export function WorkoutCard({plan, today}: Props): ReactElement {
  const {t} = useTranslation(['home', 'workouts']);
  const navigation = useAppNavigation();
  const start = useStartButton(plan, today);
  const dependant = useDependantNote(plan);
  // On another day, the card is here for a workout that waits to be saved.
  const isToday = isPlanDay(plan, today);
  const label = isToday ? t('workouts.today') : t('workouts:unsaved');
  const day = workoutOn(plan, today, today);
  const done = day.state === 'done';
  const percent = Math.floor((100 * day.completed) / day.total);
  return (
    <Card
      role="group"
      aria-label={joinParts(label, dependant)}
      className="gap-3">
      <Touchable
        className="flex-row items-center gap-3"
        onPress={() => navigation.navigate('Plan', {planId: plan.id})}>
        <View className="flex-1 gap-0.5">
          <Text variant="label">{label}</Text>
          <Text variant="heading">{plan.title}</Text>
          {dependant && <Text variant="strong">{dependant}</Text>}
          <Text variant="detail">{describeWorkout(plan.items)}</Text>
        </View>
        {isToday && (
          <Ring size={62} percent={percent} color={done ? 'success' : 'accent'}>
            {done ? (
              <Icon icon={Check} color="success" size={28} />
            ) : (
              <Text
                variant="detail"
                color="ink"
                weight="medium"
                maxFontSizeMultiplier={1.3}>
                {formatPercent(percent)}
              </Text>
            )}
          </Ring>
        )}
      </Touchable>
      {isToday && day.state !== 'todo' && <DayBadges day={day} />}
      {start?.isDue && <Button variant="tinted" {...start.button} />}
    </Card>
  );
}
