import type {Appointment, AppointmentAction} from '@physio/contract';
import {phaseOf} from './visitState';

/** The actions that need no form of the visit's own page. */
export type DirectAction = Exclude<
  AppointmentAction,
  'edit_notes' | 'edit_photos' | 'review' | 'book_next'
>;

export type ShownAction = DirectAction | 'review';

const STEPS = [
  'join',
  'pay',
  'confirm',
  'complete',
  'fill_survey',
  'review',
] as const;

const ORDER = [
  ...STEPS,
  'mark_paid',
  'no_show',
  'reschedule',
  'add_to_calendar',
  'book_again',
  'undo_mark',
  'undo_paid',
  'decline',
  'cancel',
  'block_account',
] as const satisfies ShownAction[];

interface ActionLayout {
  /** The one step that the visit waits for. */
  main: ShownAction | undefined;
  others: ShownAction[];
}

/** Arranges what the server allows, and adds nothing to it. */
export function layOutActions(visit: Appointment): ActionLayout {
  const allowed = ORDER.filter(action => visit.actions.includes(action));
  const candidates: readonly ShownAction[] = ['held', 'booked'].includes(
    phaseOf(visit),
  )
    ? STEPS
    : ['review', 'book_again'];
  const main = candidates.find(action => allowed.includes(action));
  return {main, others: allowed.filter(action => action !== main)};
}
