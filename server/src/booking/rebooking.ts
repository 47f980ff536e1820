import {
  DAY_MS,
  likeliestFirst,
  type Rebooking,
  type Service,
} from '@physio/contract';
import {readBookingFacts} from '../appointments/bookingFacts';
import {viewFor} from '../appointments/claims';
import type {AppointmentRow} from '../appointments/lifecycle';
import {readOwnVisit} from '../appointments/store';
import type {Caller, Context} from '../platform/context';
import type {Db} from '../platform/database/schema';
import {findStarts} from '../scheduling/slots';
import {rankStarts} from '../scheduling/suggestions';
import {zoneNamed} from '../scheduling/zones';
import {liveServices} from '../specialists/services';
import {commonest} from './commonest';

const WEEK_MS = 7 * DAY_MS;
const REMEMBERED_VISITS = 8;
/** The usual time is worth waiting this long for, counted from the first that suits. */
const USUAL_WITHIN_MS = 2 * WEEK_MS;

async function latestSurvey(
  db: Db,
  {patientId, specialistId}: AppointmentRow,
): Promise<Rebooking['survey']> {
  const survey = await db
    .selectFrom('appointments')
    .innerJoin('injurySurveys', 'appointmentId', 'id')
    .select(['bodyArea', 'onsetDate', 'pain', 'description', 'createdAt'])
    .where('patientId', '=', patientId)
    .where('specialistId', '=', specialistId)
    .orderBy('createdAt', 'desc')
    .orderBy('startsAt', 'desc')
    .limit(1)
    .executeTakeFirst();
  return survey ? {...survey, enteredAt: survey.createdAt.toISOString()} : null;
}

/** The visit's own service, unless that is for new patients and another is for those who return. */
export async function serviceToFollow(
  db: Db,
  visit: AppointmentRow,
): Promise<Service | undefined> {
  const services = await liveServices(db, [visit.specialistId]);
  const own = services.find(service => service.id === visit.serviceId);
  if (own?.audience !== 'new' || visit.status === 'cancelled') return own;
  const alike = services.filter(service => service.mode === visit.mode);
  return likeliestFirst(alike, true)[0];
}

export async function suggestRebooking(
  {db, clock}: Context,
  account: Caller,
  id: string,
): Promise<Rebooking> {
  const now = clock.now();
  const visit = await readOwnVisit(db, account, id);
  const survey = await latestSurvey(db, visit);
  const service = await serviceToFollow(db, visit);
  const wanted = service && {
    patientId: visit.patientId,
    serviceId: service.id,
    starts: [now.getTime()],
  };
  const facts = wanted && (await readBookingFacts(db, account, wanted, now));
  if (!service || !facts?.bookable)
    return {service: null, survey, suggestions: []};

  const recent = await db
    .selectFrom('appointments')
    .select('startsAt')
    .where('patientId', '=', visit.patientId)
    .where('specialistId', '=', visit.specialistId)
    .where('status', '<>', 'cancelled')
    .where('id', '<>', id)
    .orderBy('startsAt', 'desc')
    .limit(REMEMBERED_VISITS)
    .execute();
  const zone = zoneNamed(facts.diary.timeZone);
  const timeOfWeek = (start: number): number =>
    zone.wallTimeAt(start) % WEEK_MS;
  const usual = commonest(
    [visit, ...recent].map(({startsAt}) => timeOfWeek(startsAt.getTime())),
  );
  const offBy = (start: number): number => {
    const gap = Math.abs(timeOfWeek(start) - usual);
    return Math.min(gap, WEEK_MS - gap);
  };

  const {diary, request, suits} = viewFor(
    facts,
    {by: 'patient', service, starts: []},
    now,
  );
  // Another visit belongs after the day of one that is still to come.
  const isAhead = visit.status !== 'cancelled' && visit.startsAt > now;
  const from = isAhead
    ? zone.instantAt(zone.dayAt(visit.startsAt.getTime()) + 1, 0)
    : 0;
  const starts = findStarts(diary, {
    ...request,
    range: {start: from, end: Infinity},
  });
  const first = starts.slots.find(suits) ?? starts.slots[0] ?? 0;
  const firstUsual = starts.slots.find(
    start => offBy(start) === 0 && start < first + USUAL_WITHIN_MS,
  );
  const distance = (start: number): number =>
    start === firstUsual
      ? -1
      : Math.max(0, Math.floor((start - first) / WEEK_MS)) * WEEK_MS +
        offBy(start);
  return {
    service,
    survey,
    suggestions: rankStarts(starts, {suits, distance}).map(start => ({
      start: new Date(start).toISOString(),
      usual: offBy(start) === 0,
      practiceOffsetMin: zone.offsetMinAt(start),
    })),
  };
}
