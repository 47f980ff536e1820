import type {QueryResult} from '@/hooks';
import type {TrackedPlan} from '@/screens/workouts/workoutDays';
import type {Month} from '../useMonth';

/** What the parts of the day and month views share. */
export interface ShownDay {
  day: string;
  today: string;
  month: QueryResult<Month>;
  plans: QueryResult<TrackedPlan[]>;
  onDayChange: (day: string) => void;
}
