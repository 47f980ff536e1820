import type {
  AppointmentEvent,
  CancelReason,
  NotificationEvent,
} from '@physio/contract';
import type {Change} from '../platform/change';
import type {Caller} from '../platform/context';
import type {Row} from '../platform/database/schema';
import {markSeen, notify, type Notice} from './notify';
import {planVisitReminders} from './reminderTimes';

type Visit = Row<'appointments'>;
type News = NotificationEvent<'booking'>;

interface VisitEvent {
  kind: AppointmentEvent['kind'];
  by?: Caller;
  fromStart?: Date;
}

const CANCELLATIONS: Partial<Record<CancelReason, News>> = {
  declined: 'declined',
  unanswered: 'unanswered',
  payment_expired: 'payment_expired',
};

/** What each party is told. `visit` is as the event has left it. */
function newsOf(
  visit: Visit,
  {kind, by}: VisitEvent,
): {patient?: News; specialist?: News} {
  const isByPatient = by?.id === visit.patientId;
  switch (kind) {
    case 'booked':
      return {specialist: 'requested'};
    case 'paid':
      // A charge that outlasts its hold confirms nothing.
      return visit.status === 'confirmed'
        ? {patient: 'confirmed', specialist: 'booked'}
        : {};
    case 'confirmed':
      return {patient: 'confirmed'};
    case 'moved':
      if (!isByPatient) return {patient: 'moved'};
      return {
        specialist: visit.status === 'requested' ? 'move_requested' : 'moved',
      };
    case 'cancelled':
      return isByPatient
        ? {specialist: 'cancelled'}
        : {patient: CANCELLATIONS[visit.cancelReason!] ?? 'cancelled'};
    default:
      return {};
  }
}

function isUnpaidHold({paymentMethod, paymentStatus}: Visit): boolean {
  return paymentMethod === 'online' && paymentStatus !== 'paid';
}

/** Brings inboxes, mail and reminders in step with an event of a visit. */
export async function spreadNews(
  change: Change,
  visit: Visit,
  event: VisitEvent,
): Promise<void> {
  const {patient, specialist} = newsOf(visit, event);
  if (!patient && !specialist) return;
  if (event.kind !== 'booked') {
    await planVisitReminders(change, visit);
    if (event.by) await markSeen(change, event.by.id, visit.id);
  }
  const notices: Notice[] = [];
  const tell = (userId: string, fromId: string, news: News): void =>
    void notices.push({
      userId,
      fromId,
      kind: 'booking',
      event: news,
      refId: visit.id,
      startsAt: visit.startsAt,
      formerStart: event.fromStart,
      byMail: true,
    });
  if (patient) tell(visit.patientId, visit.specialistId, patient);
  if (specialist && !isUnpaidHold(visit)) {
    tell(visit.specialistId, visit.patientId, specialist);
  }
  await notify(change, ...notices);
}
