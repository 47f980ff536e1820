import type {Kysely, Selectable} from 'kysely';
import type {BackOfficeTables} from './tables/backOffice';
import type {BookingTables} from './tables/booking';
import type {ChatTables} from './tables/chat';
import type {NotificationTables} from './tables/notifications';
import type {SignInLinkTables} from './tables/signInLinks';
import type {WorkoutTables} from './tables/workouts';

/** Names are snake_case in SQL. Dates are 'YYYY-MM-DD' and times 'HH:mm'. */
export type Tables = BookingTables &
  SignInLinkTables &
  BackOfficeTables &
  WorkoutTables &
  ChatTables &
  NotificationTables;

export type Db = Kysely<Tables>;
export type Row<Table extends keyof Tables> = Selectable<Tables[Table]>;
