import type {QueryResult} from '@/hooks';
import type {TrackedPlan} from '@/domain/workouts/workoutDays';
import type {Month} from '@/hooks/calendar/useMonth';

/** What the parts of the day and month views share. */
export interface ShownDay {
  day: string;
  today: string;
  month: QueryResult<Month>;
  plans: QueryResult<TrackedPlan[]>;
  onDayChange: (day: string) => void;
}
