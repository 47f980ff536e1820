import type {Appointment, AppointmentAction} from '@physio/contract';

/** The actions that need no form. */
export type DirectAction = Exclude<
  AppointmentAction,
  'edit_notes' | 'edit_photos' | 'review'
>;
export type ShownAction = DirectAction | 'review';

const STEPS = ['join', 'pay', 'confirm', 'complete', 'review'] as const;
const ORDER = [
  ...STEPS,
  'no_show',
  'reschedule',
  'add_to_calendar',
  'book_again',
  'decline',
  'cancel',
] as const satisfies ShownAction[];

interface ActionLayout {
  /** The one step that the visit waits for. */
  main: ShownAction | undefined;
  others: ShownAction[];
}

/** Arranges what the server allows, and adds nothing to it. */
export function layOutActions({
  actions,
  status,
}: Pick<Appointment, 'actions' | 'status'>): ActionLayout {
  const allowed = ORDER.filter(action => actions.includes(action));
  const open = status === 'requested' || status === 'confirmed';
  const candidates: readonly ShownAction[] = open
    ? STEPS
    : ['review', 'book_again'];
  const main = candidates.find(action => allowed.includes(action));
  return {main, others: allowed.filter(action => action !== main)};
}
