import type {Drafts} from '@/store/drafts';

/** How far the plan's workout had got on that day when the app was closed. */
export function unfinishedWorkout(
  {workout}: Drafts,
  planId: string,
  date: string,
): Drafts['workout'] {
  return workout?.planId === planId && workout.date === date
    ? workout
    : undefined;
}
