import type {Plan} from '@physio/contract';
import Check from 'lucide-react-native/icons/check';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button, Card, Icon, Text, Touchable} from '@/components/kit';
import {useAppNavigation} from '@/navigation/routes';
import {DayBadges} from '@/components/workouts/DayBadges';
import {Ring} from '@/components/workouts/Ring';
import {describeWorkout, formatPercent} from '@/domain/workouts/describe';
import {useStartButton} from '@/hooks/workouts/useStartButton';
import {workoutOn, type TrackedPlan} from '@/domain/workouts/workoutDays';

interface Props {
  plan: TrackedPlan<Plan>;
  today: string;
}

/** The ring shows how much of today's workout is done, and ends as a tick. */
export function WorkoutCard({plan, today}: Props): ReactElement {
  const {t} = useTranslation('home');
  const navigation = useAppNavigation();
  const start = useStartButton()(plan, today);
  const day = workoutOn(plan, today, today);
  const done = day.state === 'done';
  const percent = Math.floor((100 * day.completed) / day.total);
  return (
    <Card role="group" aria-label={t('workouts.today')} className="gap-3">
      <Touchable
        className="flex-row items-center gap-3"
        onPress={() => navigation.navigate('Plan', {planId: plan.id})}>
        <View className="flex-1 gap-0.5">
          <Text variant="label">{t('workouts.today')}</Text>
          <Text variant="heading">{plan.title}</Text>
          <Text variant="detail">{describeWorkout(plan.items)}</Text>
        </View>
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
      </Touchable>
      {day.state !== 'todo' && <DayBadges day={day} />}
      {start && !done && <Button variant="tinted" {...start} />}
    </Card>
  );
}
