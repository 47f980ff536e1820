import type {Plan} from '@physio/contract';
import {useTranslation} from 'react-i18next';
import type {ButtonProps} from '@/components/kit';
import {
  doneEarlier,
  stageOf,
  workoutOn,
  type TrackedPlan,
} from '@/domain/workouts/workoutDays';
import {formatDate, joinParts} from '@/i18n/format';
import {useAppNavigation} from '@/navigation/routes';
import {useUnfinishedWorkout} from './unfinishedWorkout';
import {useDependantNote} from './useDependantNote';

interface Start {
  button: ButtonProps;
  /** Something of today's workout is left, or an earlier one waits to be saved. */
  isDue: boolean;
}

/** Undefined where there is nothing to play. */
export function useStartButton(
  plan: TrackedPlan<Plan>,
  today: string,
): Start | undefined {
  const {t} = useTranslation('workouts');
  const navigation = useAppNavigation();
  const unfinished = useUnfinishedWorkout()(plan);
  const subject = joinParts(plan.title, useDependantNote(plan));
  if (!unfinished && stageOf(plan, today) !== 'running') return undefined;
  const {state} = workoutOn(plan, today, today);

  function labelOf(): string {
    if (unfinished?.isOver)
      return t('rateEarlier', {date: formatDate(unfinished.date)});
    if (unfinished) return t('resume');
    const done = doneEarlier(plan, today).length;
    if (done > 0) return t('finish', {count: plan.itemCount - done});
    return t(state === 'done' ? 'again' : 'start');
  }

  const label = labelOf();
  return {
    button: {
      label,
      'aria-label': t('named', {name: label, subject}),
      onPress: () => navigation.navigate('Player', {planId: plan.id}),
    },
    isDue: unfinished !== undefined || state === 'todo' || state === 'partial',
  };
}
