import type {Course} from '@physio/contract';

/** Whether more of a course's visits were cancelled than have been added singly since. */
export function isShortOfVisits({appointments}: Course): boolean {
  const cancelled = appointments.filter(visit => visit.status === 'cancelled');
  const addedSingly = appointments.filter(visit =>
    appointments.every(
      other => other === visit || other.bookingId !== visit.bookingId,
    ),
  );
  return cancelled.length > addedSingly.length;
}
