import type {AppointmentStatus} from '@physio/contract';
import ical, {ICalEventStatus} from 'ical-generator';
import type {Caller, Context} from '../platform/context';
import {asOf} from './lifecycle';
import {readOwnVisit} from './store';

const EVENT_STATUS: Partial<Record<AppointmentStatus, ICalEventStatus>> = {
  requested: ICalEventStatus.TENTATIVE,
  cancelled: ICalEventStatus.CANCELLED,
};

/** Calendars get shared, so it names no service, injury or patient. */
export async function calendarFile(
  {db, clock}: Context,
  caller: Caller,
  id: string,
): Promise<string> {
  const now = clock.now();
  const visit = asOf(await readOwnVisit(db, caller, id), now);
  const {displayName} = await db
    .selectFrom('users')
    .select('displayName')
    .where('id', '=', visit.specialistId)
    .executeTakeFirstOrThrow();
  const calendar = ical({prodId: '//Physio Booking//Appointments//EN'});
  calendar.createEvent({
    id: visit.id,
    sequence: visit.revision,
    stamp: now,
    start: visit.startsAt,
    end: visit.endsAt,
    summary:
      caller.role === 'patient'
        ? `Appointment with ${displayName}`
        : 'Patient appointment',
    location: visit.address ?? 'Online',
    status: EVENT_STATUS[visit.status] ?? ICalEventStatus.CONFIRMED,
  });
  return calendar.toString();
}
