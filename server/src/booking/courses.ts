import {randomUUID} from 'node:crypto';
import {
  courseLimits,
  type Appointment,
  type Course,
  type CourseInput,
  type PaymentInput,
} from '@physio/contract';
import {sql} from 'kysely';
import {visitsAhead} from '../appointments/cancel';
import {cancelAsParty} from '../appointments/change';
import {
  asOf,
  refundsOnCancel,
  type AppointmentRow,
} from '../appointments/lifecycle';
import {pay} from '../appointments/pay';
import {reserve} from '../appointments/reserve';
import {idsOf, isPartyOf, partiesOf} from '../appointments/store';
import {ownAppointments, presentAppointment} from '../appointments/views';
import {transactOnce} from '../platform/change';
import type {Caller, Context} from '../platform/context';
import {isAnyOf} from '../platform/database/anyOf';
import type {Db} from '../platform/database/schema';
import {invalidInput, notFound, Refusal} from '../platform/errors';
import {groupBy} from '../platform/groupBy';
import {toIsoMinutes} from '../scheduling/days';
import {zoneNamed} from '../scheduling/zones';
import {reservationFor, takeTurn} from './book';
import {commonest} from './commonest';

/** By start, cancelled ones too. */
export async function readCourseVisits(
  db: Db,
  caller: Caller,
  courseId: string,
): Promise<AppointmentRow[]> {
  const visits = await db
    .selectFrom('appointments')
    .selectAll()
    .where('courseId', '=', courseId)
    .where(isPartyOf(caller))
    .orderBy('startsAt')
    .execute();
  if (visits.length === 0) throw notFound('course');
  return visits;
}

/** The starts of a course to which `count` visits of this service and patient are to be added. */
export async function startsToExtend(
  db: Db,
  caller: Caller,
  courseId: string,
  added: {serviceId: string; patientId: string; count: number},
  now: Date,
): Promise<number[]> {
  const visits = await readCourseVisits(db, caller, courseId);
  const {serviceId, patientId} = visits[0]!;
  if (serviceId !== added.serviceId || patientId !== added.patientId)
    throw invalidInput({courseId: 'A course has one service and one patient'});
  const kept = visits.filter(visit => asOf(visit, now).status !== 'cancelled');
  if (kept.length + added.count > courseLimits.maxVisits) {
    throw new Refusal(
      'limit_reached',
      `A course has at most ${courseLimits.maxVisits} visits, and this one has ${kept.length}`,
    );
  }
  return kept.map(visit => visit.startsAt.getTime());
}

/** Returns the course's id. */
export async function bookCourse(
  ctx: Context,
  actor: Caller,
  input: CourseInput,
  networkAddress: string,
): Promise<string> {
  const {courseId} = input;
  const wanted = reservationFor(ctx, actor, input, networkAddress);
  const id = courseId ?? randomUUID();
  if (!courseId) {
    const reservation = {...wanted, course: {id, starts: []}};
    return takeTurn(ctx, reservation, async change => {
      await reserve(change, reservation);
      return id;
    });
  }
  const [first] = await readCourseVisits(ctx.db, actor, id);
  return transactOnce(ctx, actor, partiesOf(first!), async change => {
    const added = {...wanted, count: wanted.starts.length};
    const starts = await startsToExtend(
      change.trx,
      actor,
      id,
      added,
      change.now,
    );
    await reserve(change, {...wanted, course: {id, starts}});
    return id;
  });
}

/** The next time on each weekday that the course keeps. A date that was swapped sets no pattern. */
function nextStartsOf(visits: Appointment[], now: number): number[] {
  const zone = zoneNamed(visits[0]!.timeZone);
  const starts = visits.map(visit => Date.parse(visit.start));
  const kept = visits.filter(visit => visit.status !== 'cancelled');
  const lastDay = zone.dayAt(
    Math.max(now, ...kept.map(visit => Date.parse(visit.start))),
  );
  const byWeekday = [
    ...groupBy(starts, start => zone.dayAt(start) % 7).values(),
  ];
  const regular = byWeekday.filter(ofWeekday => ofWeekday.length > 1);
  return (regular.length > 0 ? regular : byWeekday)
    .map(ofWeekday => {
      const minute = commonest(ofWeekday.map(start => zone.minuteAt(start)));
      const daysAhead =
        7 - ((((lastDay - zone.dayAt(ofWeekday[0]!)) % 7) + 7) % 7);
      return zone.instantAt(lastDay + daysAhead, minute);
    })
    .sort((a, b) => a - b);
}

export async function viewCourse(
  {db, clock}: Context,
  caller: Caller,
  id: string,
): Promise<Course> {
  const now = clock.now();
  const rows = await ownAppointments(db, caller)
    .where('courseId', '=', id)
    .orderBy('startsAt')
    .execute();
  if (rows.length === 0) throw notFound('course');
  const appointments = rows.map(row => presentAppointment(row, caller, now));
  return {
    id,
    appointments,
    nextStarts: toIsoMinutes(nextStartsOf(appointments, now.getTime())),
  };
}

/** Pays for the latest booking that is held, or else answers for the latest one. A repeat finds the booking that it paid for. */
export async function payCourse(
  ctx: Context,
  account: Caller,
  id: string,
  payment: PaymentInput,
): Promise<void> {
  const visits = await readCourseVisits(ctx.db, account, id);
  const earlier = await ctx.db
    .selectFrom('ledgerEntries')
    .select('appointmentId as bookingId')
    .where(isAnyOf('appointment_id', idsOf(visits)))
    .where('clientId', '=', payment.clientId)
    .where(sql<boolean>`kind = 'charge' and status <> 'failed'`)
    .executeTakeFirst();
  const latestFirst = visits.sort(
    (a, b) => b.createdAt.getTime() - a.createdAt.getTime(),
  );
  const {bookingId} =
    earlier ??
    latestFirst.find(visit => visit.paymentStatus === 'pending') ??
    latestFirst.find(visit => visit.paymentMethod === 'online') ??
    latestFirst[0]!;
  const booking = visits.filter(visit => visit.bookingId === bookingId);
  const kept = booking.find(visit => visit.status !== 'cancelled');
  await pay(ctx, account, (kept ?? booking.at(-1)!).id, payment);
}

export async function cancelRestOfCourse(
  ctx: Context,
  by: Caller,
  id: string,
  expectedRefundMinor = 0,
): Promise<void> {
  const parties = partiesOf((await readCourseVisits(ctx.db, by, id))[0]!);
  await transactOnce(ctx, by, parties, async change => {
    const rest = (await visitsAhead(change, by.id)).filter(
      visit => visit.courseId === id,
    );
    const refundMinor = rest
      .filter(visit => refundsOnCancel(visit, by.role, change.now))
      .reduce((sum, visit) => sum + visit.priceMinor, 0);
    if (rest.length > 0 && refundMinor < expectedRefundMinor) {
      throw new Refusal(
        'refund_changed',
        'Less would come back than you were shown. Nothing was cancelled',
      );
    }
    await cancelAsParty(change, rest, by);
  });
}
