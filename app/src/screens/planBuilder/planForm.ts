import {
  planInput,
  shiftDate,
  type Exercise,
  type PlanItemInput,
} from '@physio/contract';
import {z} from 'zod';
import {WEEKDAYS} from '@/components/kit';

const USUAL_DAYS = 28;

/** An item as it is typed. Both amounts are kept, so that switching loses neither. */
export interface ItemValues {
  exercise: Exercise;
  measure: 'reps' | 'holdSec';
  sets: string;
  reps: string;
  holdSec: string;
  restSec: string;
}

export interface PlanValues {
  patientId: string;
  title: string;
  startDate: string;
  endDate: string;
  weekdays: number[];
  items: ItemValues[];
}

const typedNumber = (text: string): number =>
  /^\s*\d+\s*$/.test(text) ? Number(text) : NaN;

export function toItemInput(item: ItemValues): PlanItemInput {
  return {
    exerciseId: item.exercise.id,
    sets: typedNumber(item.sets),
    [item.measure]: typedNumber(item[item.measure]),
    restSec: typedNumber(item.restSec),
  };
}

export const planForm = z
  .custom<PlanValues>()
  .transform((plan): z.input<typeof planInput> => ({
    ...plan,
    items: plan.items.map(toItemInput),
  }))
  .pipe(planInput);

export function newPlan(patientId: string, today: string): PlanValues {
  return {
    patientId,
    title: '',
    startDate: today,
    endDate: shiftDate(today, USUAL_DAYS - 1),
    weekdays: [...WEEKDAYS],
    items: [],
  };
}

export function newItem(exercise: Exercise): ItemValues {
  return {
    exercise,
    measure: 'reps',
    sets: '3',
    reps: '10',
    holdSec: '20',
    restSec: '30',
  };
}
