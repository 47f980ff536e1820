import type {PlanSchedule} from '@physio/contract';
import {dependantNoteOf} from '@/domain/workouts/describe';
import {useMe} from '@/hooks/useMe';

export function useDependantNote(plan: PlanSchedule): string | undefined {
  return dependantNoteOf(plan, useMe());
}
