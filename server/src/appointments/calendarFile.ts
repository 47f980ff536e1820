import type {AppointmentStatus} from '@physio/contract';
import type {FastifyReply} from 'fastify';
import ical, {ICalEventStatus} from 'ical-generator';
import type {Caller, Context} from '../platform/context';
import {asOf, type AppointmentRow} from './lifecycle';

const EVENT_STATUS: Partial<Record<AppointmentStatus, ICalEventStatus>> = {
  requested: ICalEventStatus.TENTATIVE,
  cancelled: ICalEventStatus.CANCELLED,
};

/** Visits with one specialist. Calendars get shared, so it names no service, injury or patient. */
export async function calendarFile(
  {db, clock}: Context,
  caller: Caller,
  visits: AppointmentRow[],
): Promise<string> {
  const now = clock.now();
  const {displayName} = await db
    .selectFrom('users')
    .select('displayName')
    .where('id', '=', visits[0]!.specialistId)
    .executeTakeFirstOrThrow();
  const calendar = ical({prodId: '//Physio Booking//Appointments//EN'});
  for (const visit of visits.map(stored => asOf(stored, now))) {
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
  }
  return calendar.toString();
}

export function sendCalendarFile(
  reply: FastifyReply,
  name: string,
  file: string,
): FastifyReply {
  return reply
    .type('text/calendar; charset=utf-8')
    .header('content-disposition', `attachment; filename="${name}.ics"`)
    .send(file);
}
