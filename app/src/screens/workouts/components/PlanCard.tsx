import type {Plan} from '@physio/contract';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button, Card} from '@/components/kit';
import {joinParts} from '@/i18n/format';
import {useAppNavigation} from '@/navigation/routes';
import {useStartButton} from '@/hooks/workouts/useStartButton';
import {workoutOn, type TrackedPlan} from '@/domain/workouts/workoutDays';
import {DayBadges} from '@/components/workouts/DayBadges';
import {PlanSummary} from '@/components/workouts/PlanSummary';

interface Props {
  plan: TrackedPlan<Plan>;
  today: string;
}

export function PlanCard({plan, today}: Props): ReactElement {
  const {t} = useTranslation(['workouts', 'home']);
  const navigation = useAppNavigation();
  const start = useStartButton()(plan, today);
  const day = workoutOn(plan, today, today);
  const isDue = day.state === 'todo' || day.state === 'partial';
  const details = t('home:details');
  return (
    <Card role="group" aria-label={plan.title} className="gap-3">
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
          {start && isDue && <Button variant="tinted" {...start} />}
          <Button
            variant="tinted"
            label={details}
            aria-label={t('named', {name: details, subject: plan.title})}
            onPress={() => navigation.navigate('Plan', {planId: plan.id})}
          />
        </View>
        {start && day.state !== 'todo' && <DayBadges day={day} />}
      </View>
    </Card>
  );
}
