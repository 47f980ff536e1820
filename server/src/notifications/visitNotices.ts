import type {
  AppointmentEvent,
  CancelReason,
  NotificationEvent,
} from '@physio/contract';
import type {Change} from '../platform/change';
import type {Caller} from '../platform/context';
import type {Row} from '../platform/database/schema';
import {groupBy} from '../platform/groupBy';
import {markSeen, notify, retract, type Notice} from './notify';
import {planVisitReminders} from './reminderTimes';

type Visit = Row<'appointments'>;
type News = NotificationEvent<'booking'>;

/** Something that happens to one or more visits at once. */
export interface VisitEvent {
  kind: AppointmentEvent['kind'];
  /** Left out when the server acts by itself. */
  by?: Caller;
  at?: Date;
  fromStart?: Date;
  toStart?: Date;
}

interface Told {
  patient?: News;
  specialist?: News;
}

const CANCELLATIONS: Partial<Record<CancelReason, Told>> = {
  declined: {patient: 'declined'},
  unanswered: {patient: 'unanswered', specialist: 'request_lapsed'},
  payment_expired: {patient: 'payment_expired'},
};

/** What each party is told. `visit` is as the event has left it. */
function newsOf(visit: Visit, {kind, by}: VisitEvent): Told {
  const isByPatient = by?.role === 'patient';
  const isConfirmed = visit.status === 'confirmed';
  switch (kind) {
    case 'booked':
      if (!isByPatient) return {patient: 'scheduled'};
      return isConfirmed
        ? {patient: 'confirmed', specialist: 'booked'}
        : {specialist: 'requested'};
    case 'paid':
      // A charge that outlasts its hold confirms nothing.
      return isByPatient && isConfirmed
        ? {patient: 'confirmed', specialist: 'booked'}
        : {};
    case 'payment_declined':
      // A patient who waited for the gateway has seen its answer.
      return !by && visit.status === 'requested' ? {patient: kind} : {};
    case 'moved':
      return isByPatient ? {specialist: kind} : {patient: kind};
    case 'cancelled':
      if (isByPatient) return {specialist: kind};
      return CANCELLATIONS[visit.cancelReason!] ?? {patient: kind};
    case 'confirmed':
    case 'address_changed':
    case 'completed':
    case 'no_show':
    case 'mark_undone':
      return {patient: kind};
    default:
      return {};
  }
}

/** A booking that was to be paid online, and is or ended as a mere hold. */
export function wasNeverPaid({paymentMethod, paymentStatus}: Visit): boolean {
  return (
    paymentMethod === 'online' &&
    (paymentStatus === 'pending' || paymentStatus === 'none')
  );
}

/** What an inbox entry says of the visit that it is about. */
export function aboutVisit(
  visit: Pick<Visit, 'id' | 'startsAt' | 'patientId' | 'accountId'>,
): Pick<Notice, 'refId' | 'startsAt' | 'patientId'> {
  const {id, startsAt, patientId, accountId} = visit;
  return {
    refId: id,
    startsAt,
    patientId: patientId === accountId ? undefined : patientId,
  };
}

/** One entry for each party, however many visits of one course it is about. */
function noticesFor(visits: Visit[], event: VisitEvent): Notice[] {
  const first = visits[0]!;
  const {accountId, specialistId} = first;
  const {patient, specialist} = newsOf(first, event);
  if (!accountId) return [];
  const common = {
    ...aboutVisit(first),
    kind: 'booking',
    visitIds: visits.length > 1 ? visits.map(visit => visit.id) : undefined,
    formerStart: event.fromStart,
    byMail: true,
  } as const;
  const notices: Notice[] = [];
  if (patient)
    notices.push({
      ...common,
      event: patient,
      userId: accountId,
      fromId: specialistId,
    });
  if (specialist && !wasNeverPaid(first))
    notices.push({
      ...common,
      event: specialist,
      userId: specialistId,
      fromId: accountId,
    });
  // Only a new calendar file corrects the one that an earlier mail brought.
  if (
    (specialist === 'moved' || specialist === 'cancelled') &&
    !wasNeverPaid(first)
  )
    notices.push({
      ...common,
      event: specialist,
      userId: accountId,
      fromId: specialistId,
      mailOnly: true,
    });
  return notices;
}

const RETIMING: readonly VisitEvent['kind'][] = [
  'paid',
  'confirmed',
  'moved',
  'cancelled',
];

/** Brings inboxes, mail and reminders in step with an event. The visits are in order of start. */
export async function notifyParties(
  change: Change,
  visits: Visit[],
  event: VisitEvent,
): Promise<void> {
  const {kind, by} = event;
  const ids = visits.map(visit => visit.id);
  const isBookedFirm = kind === 'booked' && visits[0]!.status === 'confirmed';
  if (RETIMING.includes(kind) || isBookedFirm)
    await planVisitReminders(change, visits);
  // A charge that outlasts its hold must not hide the news of the lost booking.
  const isLateCharge = kind === 'paid' && visits[0]!.status === 'cancelled';
  if (by && RETIMING.includes(kind) && !isLateCharge)
    await markSeen(change, by.id, ids);
  if (kind === 'mark_undone')
    await retract(change, ids, ['completed', 'no_show']);

  // A specialist hears nothing of unpaid holds, so those go apart from the rest of their course.
  const groups = groupBy(
    visits,
    visit => `${visit.courseId ?? visit.id} ${wasNeverPaid(visit)}`,
  );
  await notify(
    change,
    ...[...groups.values()].flatMap(group => noticesFor(group, event)),
  );
}
