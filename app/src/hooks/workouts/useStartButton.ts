import {useTranslation} from 'react-i18next';
import type {ButtonProps} from '@/components/kit';
import {useObservable} from '@/hooks/useObservable';
import {useAppNavigation} from '@/navigation/routes';
import {drafts} from '@/store/drafts';
import {unfinishedWorkout} from './unfinishedWorkout';
import {
  stageOf,
  workoutOn,
  type TrackedPlan,
} from '@/domain/workouts/workoutDays';

/** Undefined outside the plan's dates. */
export function useStartButton(): (
  plan: TrackedPlan,
  today: string,
) => ButtonProps | undefined {
  const {t} = useTranslation('workouts');
  const navigation = useAppNavigation();
  const drafted = useObservable(drafts);
  return (plan, today) => {
    if (stageOf(plan, today) !== 'running') return undefined;
    const done = workoutOn(plan, today, today).state === 'done';
    const label = unfinishedWorkout(drafted, plan.id, today)
      ? t('resume')
      : t(done ? 'again' : 'start');
    return {
      label,
      'aria-label': t('named', {name: label, subject: plan.title}),
      onPress: () => navigation.navigate('Player', {planId: plan.id}),
    };
  };
}
