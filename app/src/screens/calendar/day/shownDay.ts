import type {QueryResult} from '@/hooks';
import type {Month} from '../useMonth';

/** What the parts of the day and month views share. */
export interface ShownDay {
  day: string;
  today: string;
  month: QueryResult<Month>;
  onDayChange: (day: string) => void;
}
