import {
  ADHERENCE_DAYS,
  DAY_MS,
  HOUR_MS,
  MINUTE_MS,
  type Plan,
} from '@physio/contract';
import {useSyncExternalStore} from 'react';
import {dayOf} from '@/components/kit';
import {useServerNow} from '@/hooks/useServerNow';
import {drafts, type Drafts, type WorkoutDraft} from '@/store/drafts';

/** A workout may run past midnight. After a longer pause, its day is over. */
const LONGEST_PAUSE_MS = 3 * HOUR_MS;

export interface UnfinishedWorkout extends WorkoutDraft {
  /** Its day has passed or its plan was stopped, so all that is left is to rate it. */
  isOver: boolean;
}

/** The plan's workout that was neither saved nor given up, if it is still of use. */
export function unfinishedWorkout(
  {workouts}: Drafts,
  plan: Plan,
  now: number,
): UnfinishedWorkout | undefined {
  const draft = workouts?.[plan.id];
  if (!draft) return undefined;
  const isPast = draft.date < dayOf(now) && now - draft.at > LONGEST_PAUSE_MS;
  if (!isPast && plan.status !== 'archived') return {...draft, isOver: false};

  const done = plan.items.filter(
    (item, index) => draft.setsDone[index] === item.sets,
  );
  const addsToItsDay = done.length > (plan.completedByDate[draft.date] ?? 0);
  const isRecent = now - draft.at < ADHERENCE_DAYS * DAY_MS;
  return addsToItsDay && isRecent ? {...draft, isOver: true} : undefined;
}

export function useUnfinishedWorkout(): (
  plan: Plan,
) => UnfinishedWorkout | undefined {
  // Other drafts change with every key that is typed.
  const workouts = useSyncExternalStore(
    drafts.subscribe,
    () => drafts.get().workouts,
  );
  const now = useServerNow(MINUTE_MS);
  return plan => unfinishedWorkout({workouts}, plan, now);
}
