import type {Plan} from '@physio/contract';
import type {ReactElement} from 'react';
import {ActionBar} from '@/components/kit';
import type {TrackedPlan} from '@/domain/workouts/workoutDays';
import {useStartButton} from '@/hooks/workouts/useStartButton';

interface Props {
  plan: TrackedPlan<Plan>;
  today: string;
}

export function StartBar({plan, today}: Props): ReactElement | null {
  const start = useStartButton(plan, today);
  return start ? <ActionBar action={start.button} /> : null;
}
