import {calendarAttachment} from '../calendars/mailAttachment';
import {sendDueMail} from '../notifications/mailOutbox';
import type {Job} from '../platform/dueWork';
import {sendVisitReminders} from './visitReminders';
import {sendWorkoutReminders} from './workoutReminders';

export const NOTIFICATION_JOBS: Job[] = [
  {name: 'visit reminders', everyMs: 5000, run: sendVisitReminders},
  {name: 'workout reminders', everyMs: 5000, run: sendWorkoutReminders},
  {
    name: 'mail outbox',
    everyMs: 2000,
    run: ctx => sendDueMail(ctx, calendarAttachment),
  },
];
