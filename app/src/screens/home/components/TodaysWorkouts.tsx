import {isPlanDay, type Plan} from '@physio/contract';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Card, ListRow} from '@/components/kit';
import {QueryState} from '@/components/sync/QueryState';
import {nextWorkoutDate, type TrackedPlan} from '@/domain/workouts/workoutDays';
import type {QueryResult} from '@/hooks';
import {useUnfinishedWorkout} from '@/hooks/workouts/unfinishedWorkout';
import {useToday} from '@/hooks/workouts/useToday';
import {formatDate} from '@/i18n/format';
import {useOpenTab} from '@/navigation/routes';
import {WorkoutCard} from './WorkoutCard';

interface Props {
  plans: QueryResult<TrackedPlan<Plan>[]>;
}

export function TodaysWorkouts({plans}: Props): ReactElement {
  const {t} = useTranslation(['home', 'workouts']);
  const openTab = useOpenTab();
  const today = useToday();
  const unfinished = useUnfinishedWorkout();

  function show(all: TrackedPlan<Plan>[]): ReactElement | ReactElement[] {
    const due = all.filter(plan => isPlanDay(plan, today) || unfinished(plan));
    if (due.length > 0)
      return due.map(plan => (
        <WorkoutCard key={plan.id} plan={plan} today={today} />
      ));
    const [next] = all
      .flatMap(plan => nextWorkoutDate(plan, today) ?? [])
      .sort();
    const row =
      all.length === 0
        ? {label: t('workouts:none.title'), detail: t('workouts:none.message')}
        : {
            label: t('workouts.noneToday'),
            detail: next && t('workouts.next', {date: formatDate(next)}),
            onPress: () => openTab('Workouts'),
          };
    return (
      <Card padding="rows">
        <ListRow icon={Dumbbell} {...row} />
      </Card>
    );
  }

  return <QueryState query={plans}>{show}</QueryState>;
}
