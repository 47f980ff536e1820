import type {Kysely, Selectable} from 'kysely';
import type {AppointmentTables} from './tables/appointments';
import type {BackOfficeTables} from './tables/backOffice';
import type {BookingTables} from './tables/booking';
import type {CalendarTables} from './tables/calendars';
import type {ChatTables} from './tables/chat';
import type {DiaryTables} from './tables/diary';
import type {NotificationTables} from './tables/notifications';
import type {PatientTables} from './tables/patients';
import type {SignInLinkTables} from './tables/signInLinks';
import type {WaitlistTables} from './tables/waitlist';
import type {WorkoutTables} from './tables/workouts';

/** Names are snake_case in SQL. Dates are 'YYYY-MM-DD' and times 'HH:mm'. */
export type Tables = BookingTables &
  DiaryTables &
  CalendarTables &
  AppointmentTables &
  PatientTables &
  WaitlistTables &
  SignInLinkTables &
  BackOfficeTables &
  WorkoutTables &
  ChatTables &
  NotificationTables;

export type Db = Kysely<Tables>;
export type Row<Table extends keyof Tables> = Selectable<Tables[Table]>;
