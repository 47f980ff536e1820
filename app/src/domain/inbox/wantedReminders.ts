import {
  awaitsWorkout,
  limits,
  VISIT_REMINDERS,
  WORKOUT_REMINDER_HOUR,
  type Appointment,
  type NotificationSettings,
  type Timetable,
} from '@physio/contract';
import dayjs from 'dayjs';
import {addDays, dayOf} from '@/components/kit/days/days';
import {i18n} from '@/i18n';
import {formatDateTime} from '@/i18n/format';
import type {Reminder} from '@/lib/push/types';

/** iOS keeps only 64 pending notifications. */
export const MAX_REMINDERS = 50;

export type Toggles = NotificationSettings & {pushEnabled: boolean};
type Visit = Pick<Appointment, 'id' | 'status' | 'start'>;
type Plan = Timetable & {id: string};

export interface ReminderSources {
  toggles: Omit<Toggles, 'email'>;
  visits: readonly Visit[];
  plans: readonly Plan[];
}

function forVisit({id, status, start}: Visit): Reminder[] {
  if (status !== 'confirmed') return [];
  return VISIT_REMINDERS.map(({event, leadMs}) => {
    const at = Date.parse(start) - leadMs;
    return {
      id: `${event}:${id}:${at}`,
      at,
      title: i18n.t(`inbox:reminder.${event}`),
      body: formatDateTime(start),
      subject: {kind: 'reminder', refId: id},
    };
  });
}

/** One a day, however many plans fall on it. */
function forPlans(plans: readonly Plan[], now: number): Reminder[] {
  const reminders: Reminder[] = [];
  for (let ahead = 0; ahead <= limits.bookingHorizonDays; ahead++) {
    const date = addDays(dayOf(now), ahead);
    const plan = plans.find(it => awaitsWorkout(it, date));
    if (!plan) continue;
    reminders.push({
      id: `workout_due:${date}`,
      at: dayjs(date).hour(WORKOUT_REMINDER_HOUR).valueOf(),
      title: i18n.t('inbox:reminder.workout_due'),
      body: i18n.t('inbox:reminder.workoutBody'),
      subject: {kind: 'workout', refId: plan.id},
    });
  }
  return reminders;
}

/** The reminders that should exist. They name no person, service or plan. */
export function wantedReminders(
  {toggles, visits, plans}: ReminderSources,
  now: number,
): Reminder[] {
  if (!toggles.pushEnabled) return [];
  const ofVisits = toggles.visitReminders ? visits.flatMap(forVisit) : [];
  const ofPlans = toggles.workoutReminders ? forPlans(plans, now) : [];
  return [...ofVisits.sort((a, b) => a.at - b.at), ...ofPlans]
    .filter(({at}) => at > now)
    .slice(0, MAX_REMINDERS);
}
