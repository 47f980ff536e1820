import {
  HOUR_MS,
  limits,
  MINUTE_MS,
  roomLimits,
  type AppointmentAction,
  type AppointmentStatus,
  type CancelReason,
  type Role,
} from '@physio/contract';
import {later} from '../platform/clock';
import type {Row} from '../platform/database/schema';
import {Refusal} from '../platform/errors';

export type AppointmentRow = Row<'appointments'>;

interface Condition {
  holds(visit: AppointmentRow, now: Date): boolean;
  otherwise: string;
}

const noticeDeadline = (visit: AppointmentRow): Date =>
  later(visit.startsAt, -limits.freeCancellationHours * HOUR_MS);

const roomOpening = (visit: AppointmentRow): Date =>
  later(visit.startsAt, -roomLimits.opensBeforeMin * MINUTE_MS);
const roomClosing = (visit: AppointmentRow): Date =>
  later(visit.endsAt, roomLimits.closesAfterMin * MINUTE_MS);

const awaitsPayment: Condition = {
  holds: visit => visit.paymentStatus === 'pending',
  otherwise: 'There is nothing to pay online for this visit',
};
const awaitsAnswer: Condition = {
  holds: visit => visit.paymentStatus !== 'pending',
  otherwise: "Only the patient's payment confirms this visit",
};
const notStarted: Condition = {
  holds: (visit, now) => now < visit.startsAt,
  otherwise: 'This visit has already started',
};
const started: Condition = {
  holds: (visit, now) => now >= visit.startsAt,
  otherwise: 'This visit has not started yet',
};
const withNotice: Condition = {
  holds: (visit, now) => now <= noticeDeadline(visit),
  otherwise: `A visit can be moved only until ${limits.freeCancellationHours} hours before it starts`,
};
/** A practice record's patient has no account to join with. */
const hasRoom = (visit: AppointmentRow): boolean =>
  visit.mode === 'online' && visit.accountId !== null;

const roomIsOpen: Condition = {
  holds: (visit, now) =>
    hasRoom(visit) && now >= roomOpening(visit) && now < roomClosing(visit),
  otherwise: `An online visit can be joined from ${roomLimits.opensBeforeMin} minutes before its start until ${roomLimits.closesAfterMin} minutes after its end`,
};

const notReviewed: Condition = {
  holds: visit => !visit.reviewed,
  otherwise: 'The patient has reviewed this visit, so it stays completed',
};
const owedAtVisit: Condition = {
  holds: visit =>
    visit.paymentMethod === 'at_visit' && visit.paymentStatus === 'none',
  otherwise: 'Nothing is owed at this visit',
};
const paidAtVisit: Condition = {
  holds: visit =>
    visit.paymentMethod === 'at_visit' && visit.paymentStatus === 'paid',
  otherwise: 'This visit is not marked as paid',
};

/** Only a visit that nobody has paid for or accepted by hand counts against its network. */
const ofStranger: Condition = {
  holds: visit => visit.networkKey !== null,
  otherwise: 'This account is known to the practice',
};

const OPEN = ['requested', 'confirmed'] as const;
const ACCEPTED = ['confirmed', 'completed', 'no_show'] as const;
const ANY = [...OPEN, 'cancelled', 'completed', 'no_show'] as const;

type Rule = [
  action: AppointmentAction,
  by: Role,
  from: readonly AppointmentStatus[],
  to: AppointmentStatus | null,
  when?: Condition,
];

/** Everything that a party may do, and the status that it leads to. */
const RULES: Rule[] = [
  ['pay', 'patient', ['requested'], null, awaitsPayment],
  ['confirm', 'specialist', ['requested'], 'confirmed', awaitsAnswer],
  ['decline', 'specialist', ['requested'], 'cancelled', awaitsAnswer],
  ['cancel', 'specialist', ['requested'], 'cancelled', awaitsPayment],
  ['cancel', 'specialist', ['confirmed'], 'cancelled'],
  ['cancel', 'patient', OPEN, 'cancelled', notStarted],
  ['reschedule', 'specialist', OPEN, null, notStarted],
  ['reschedule', 'patient', OPEN, null, withNotice],
  ['join', 'patient', ['confirmed', 'completed'], null, roomIsOpen],
  ['join', 'specialist', ['confirmed', 'completed'], null, roomIsOpen],
  ['complete', 'specialist', ['confirmed', 'no_show'], 'completed', started],
  ['no_show', 'specialist', ['confirmed'], 'no_show', started],
  [
    'undo_mark',
    'specialist',
    ['completed', 'no_show'],
    'confirmed',
    notReviewed,
  ],
  ['mark_paid', 'specialist', ACCEPTED, null, owedAtVisit],
  ['undo_paid', 'specialist', ANY, null, paidAtVisit],
  ['edit_notes', 'specialist', ANY, null],
  ['fill_survey', 'patient', OPEN, null, notStarted],
  ['edit_photos', 'patient', OPEN, null],
  ['add_to_calendar', 'patient', OPEN, null, notStarted],
  ['add_to_calendar', 'specialist', OPEN, null, notStarted],
  ['review', 'patient', ['completed'], null],
  ['book_again', 'patient', ANY, null, awaitsAnswer],
  ['book_next', 'specialist', [...ACCEPTED, 'cancelled'], null],
  ['block_account', 'specialist', ['requested'], null],
  ['block_account', 'specialist', ['confirmed'], null, ofStranger],
];

const STATUS_NAMES: Record<AppointmentStatus, string> = {
  requested: 'not confirmed',
  confirmed: 'confirmed',
  cancelled: 'cancelled',
  completed: 'completed',
  no_show: 'marked as a no-show',
};

function applies(
  [, , from, , when]: Rule,
  visit: AppointmentRow,
  now: Date,
): boolean {
  return from.includes(visit.status) && (when?.holds(visit, now) ?? true);
}

export function allowedActions(
  visit: AppointmentRow,
  role: Role,
  now: Date,
): AppointmentAction[] {
  return RULES.filter(
    rule => rule[1] === role && applies(rule, visit, now),
  ).map(([action]) => action);
}

/** What a caller asks for: an action, or a status however it is reached. */
export type Asked = {action: AppointmentAction} | {status: AppointmentStatus};

export function rulesFor(asked: Asked, role: Role): Rule[] {
  const rules = RULES.filter(
    ([action, by, , to]) =>
      by === role &&
      ('action' in asked ? action === asked.action : to === asked.status),
  );
  if (rules.length === 0) {
    throw new Refusal('forbidden', `A ${role} cannot do this`);
  }
  return rules;
}

/** The action that does what was asked, or a refusal that says why none does. */
export function requireAllowed(
  asked: Asked,
  visit: AppointmentRow,
  role: Role,
  now: Date,
): AppointmentAction {
  const rules = rulesFor(asked, role);
  const granted = rules.find(rule => applies(rule, visit, now));
  if (granted) return granted[0];
  const unmet = rules.find(([, , from]) => from.includes(visit.status))?.[4];
  throw new Refusal(
    'action_not_allowed',
    unmet?.otherwise ??
      `This cannot be done for a visit that is ${STATUS_NAMES[visit.status]}`,
  );
}

export function lapseReason(
  visit: Pick<AppointmentRow, 'lapsesAt' | 'holdExpiresAt'>,
  now: Date,
): CancelReason | null {
  if (!visit.lapsesAt || now < visit.lapsesAt) return null;
  return visit.holdExpiresAt ? 'payment_expired' : 'unanswered';
}

/** The visit as it stands now, whether or not its lapse is stored yet. */
export function asOf<Visit extends AppointmentRow>(
  visit: Visit,
  now: Date,
): Visit {
  const reason = lapseReason(visit, now);
  if (!reason) return visit;
  return {
    ...visit,
    status: 'cancelled',
    cancelReason: reason,
    holdExpiresAt: null,
    paymentStatus: 'none',
  };
}

export function freeCancelUntil(visit: AppointmentRow): Date {
  return visit.movedBySpecialist ? visit.startsAt : noticeDeadline(visit);
}

export function isPaidOnline(visit: AppointmentRow): boolean {
  return visit.paymentMethod === 'online' && visit.paymentStatus === 'paid';
}

export function refundsOnCancel(
  visit: AppointmentRow,
  role: Role,
  now: Date,
): boolean {
  return (
    isPaidOnline(visit) &&
    visit.status === 'confirmed' &&
    (role !== 'patient' || now <= freeCancelUntil(visit))
  );
}

/** The start is part of it, so that a move leaves earlier links behind. */
export function roomIdOf(visit: AppointmentRow): string | null {
  return visit.mode === 'online'
    ? `${visit.id}-${visit.startsAt.getTime().toString(36)}`
    : null;
}

/** Null unless only time stands between the parties and their room. */
export function roomOpensAt(visit: AppointmentRow, now: Date): Date | null {
  if (!hasRoom(visit) || visit.status !== 'confirmed') return null;
  return now < roomOpening(visit) ? roomOpening(visit) : null;
}

/** When the table above next gives another answer, with no one acting. */
export function nextChangeAt(visit: AppointmentRow, now: Date): Date | null {
  const isOpen = visit.status === 'requested' || visit.status === 'confirmed';
  const canJoin = allowedActions(visit, 'patient', now).includes('join');
  const times = [
    ...(isOpen
      ? [visit.lapsesAt, later(noticeDeadline(visit), 1), visit.startsAt]
      : []),
    canJoin ? roomClosing(visit) : roomOpensAt(visit, now),
  ]
    .map(time => time?.getTime() ?? 0)
    .filter(time => time > now.getTime());
  return times.length > 0 ? new Date(Math.min(...times)) : null;
}
