import type {PlanItem, PlanSchedule, User} from '@physio/contract';
import {WEEKDAYS} from '@/components/kit';
import {i18n} from '@/i18n';
import {formatDuration, formatWeekday, joinParts} from '@/i18n/format';
import type {WorkoutDay} from './workoutDays';

export type Dose = Pick<PlanItem, 'sets' | 'restSec'> &
  Partial<Pick<PlanItem, 'reps' | 'holdSec'>>;

const SECONDS_A_REP = 4;

export function formatPercent(percent: number): string {
  return i18n.t('workouts:percent', {percent});
}

/** "10 reps" or "30 s hold" */
export function describeSet({reps, holdSec}: Dose): string {
  return holdSec
    ? i18n.t('workouts:dose.hold', {seconds: holdSec})
    : i18n.t('workouts:dose.reps', {count: reps ?? 0});
}

/** "3 × 10 reps • 30 s rest" */
export function describeDose(dose: Dose): string {
  const {sets, restSec} = dose;
  return joinParts(
    i18n.t('workouts:dose.sets', {sets, set: describeSet(dose)}),
    restSec > 0 && i18n.t('workouts:dose.rest', {seconds: restSec}),
  );
}

/** "3 exercises • about 12 min" */
export function describeWorkout(items: readonly Dose[]): string {
  const seconds = items.reduce(
    (sum, {sets, reps, holdSec, restSec}) =>
      sum + sets * ((holdSec ?? (reps ?? 0) * SECONDS_A_REP) + restSec),
    0,
  );
  return joinParts(
    i18n.t('workouts:exercises', {count: items.length}),
    i18n.t('workouts:about', {
      duration: formatDuration(Math.ceil(seconds / 60)),
    }),
  );
}

/** "Mon, Wed, Fri" or "Every day" */
export function describeWeekdays(weekdays: readonly number[]): string {
  const days = WEEKDAYS.filter(day => weekdays.includes(day));
  return days.length === WEEKDAYS.length
    ? i18n.t('workouts:everyDay')
    : days.map(day => formatWeekday(day, 'short')).join(', ');
}

/** "Done", "2 of 3 done" or "Missed" */
export function describeDay({state, completed, total}: WorkoutDay): string {
  return i18n.t(`workouts:day.${state}`, {completed, total});
}

/** "For Noah Silva", to the account that looks after him. Nothing for the holder's own plan. */
export function dependantNoteOf(
  {patientId, patientName}: PlanSchedule,
  viewer: Pick<User, 'id' | 'role'>,
): string | undefined {
  return viewer.role === 'patient' && patientId !== viewer.id
    ? i18n.t('workouts:plan.for', {name: patientName})
    : undefined;
}
