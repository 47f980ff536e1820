import {useTranslation} from 'react-i18next';
import type {ButtonProps} from '@/components';
import {useAppNavigation} from '@/navigation/routes';
import {stageOf, workoutOn, type TrackedPlan} from './workoutDays';

/** Undefined outside the plan's dates. */
export function useStartButton(): (
  plan: TrackedPlan,
  today: string,
) => ButtonProps | undefined {
  const {t} = useTranslation('workouts');
  const navigation = useAppNavigation();
  return (plan, today) => {
    if (stageOf(plan, today) !== 'running') return undefined;
    const done = workoutOn(plan, today, today).state === 'done';
    const label = t(done ? 'again' : 'start');
    return {
      label,
      'aria-label': t('named', {name: label, subject: plan.title}),
      onPress: () => navigation.navigate('Player', {planId: plan.id}),
    };
  };
}
