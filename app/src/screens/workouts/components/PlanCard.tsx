import type {Plan} from '@physio/contract';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button, Card} from '@/components/kit';
import {DayBadges} from '@/components/workouts/DayBadges';
import {PlanSummary} from '@/components/workouts/PlanSummary';
import {workoutOn, type TrackedPlan} from '@/domain/workouts/workoutDays';
import {useDependantNote} from '@/hooks/workouts/useDependantNote';
import {useStartButton} from '@/hooks/workouts/useStartButton';
import {joinParts} from '@/i18n/format';
import {useAppNavigation} from '@/navigation/routes';

interface Props {
  plan: TrackedPlan<Plan>;
  today: string;
}

export function PlanCard({plan, today}: Props): ReactElement {
  const {t} = useTranslation(['workouts', 'home']);
  const navigation = useAppNavigation();
  const start = useStartButton(plan, today);
  const name = joinParts(plan.title, useDependantNote(plan));
  const day = workoutOn(plan, today, today);
  const details = t('home:details');
  return (
    <Card role="group" aria-label={name} className="gap-3">
      <PlanSummary
        plan={plan}
        today={today}
        detail={joinParts(
          t('plan.from', {name: plan.specialistName}),
          t('exercises', {count: plan.itemCount}),
        )}
      />
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <View className="max-w-full flex-row flex-wrap gap-2">
          {start?.isDue && <Button variant="tinted" {...start.button} />}
          <Button
            variant="tinted"
            label={details}
            aria-label={t('named', {name: details, subject: name})}
            onPress={() => navigation.navigate('Plan', {planId: plan.id})}
          />
        </View>
        {start && day.state !== 'todo' && <DayBadges day={day} />}
      </View>
    </Card>
  );
}
