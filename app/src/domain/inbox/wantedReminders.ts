import {
  awaitsWorkout,
  limits,
  MAX_REMINDERS,
  VISIT_REMINDERS,
  WORKOUT_REMINDER_HOUR,
  type AppRole,
  type NotificationSettings,
  type ReminderSources,
} from '@physio/contract';
import dayjs from 'dayjs';
import {addDays, dayOf} from '@/components/kit/days/days';
import {stateOf} from '@/domain/appointment/visitState';
import {i18n} from '@/i18n';
import {formatDateTime} from '@/i18n/format';
import type {Reminder} from '@/lib/push/types';

export type Toggles = NotificationSettings & {pushEnabled: boolean};

type Visit = ReminderSources['visits'][number];
type Plan = ReminderSources['plans'][number];

/**
 * A request can be confirmed while the app is closed, so a patient's gets its
 * reminders too, in words that hold whatever the answer was.
 */
function wordingOf(
  visit: Visit,
  role: AppRole,
): 'confirmed' | 'requested' | undefined {
  const state = stateOf(visit);
  if (state === 'confirmed') return state;
  const mayBeConfirmed = state === 'requested' || state === 'paymentUnsettled';
  return mayBeConfirmed && role === 'patient' ? 'requested' : undefined;
}

function forVisit(visit: Visit, role: AppRole): Reminder[] {
  const {id, start} = visit;
  const wording = wordingOf(visit, role);
  if (!wording) return [];
  return VISIT_REMINDERS.map(({event, leadMs}) => {
    const at = Date.parse(start) - leadMs;
    return {
      id: `${event}:${id}:${at}`,
      at,
      title: i18n.t(`inbox:reminder.${wording}.${event}`),
      body: i18n.t(`inbox:reminder.${wording}.body`, {
        start: formatDateTime(start),
      }),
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
  {role, toggles, visits, plans}: ReminderSources,
  now: number,
): Reminder[] {
  if (!toggles.pushEnabled) return [];
  const ofVisits = toggles.visitReminders
    ? visits.flatMap(visit => forVisit(visit, role))
    : [];
  const ofPlans = toggles.workoutReminders ? forPlans(plans, now) : [];
  return [...ofVisits.sort((a, b) => a.at - b.at), ...ofPlans]
    .filter(({at}) => at > now)
    .slice(0, MAX_REMINDERS);
}
