import type {NextVisitOptions} from '@physio/contract';
import {readBookingFacts} from '../appointments/bookingFacts';
import {
  findClashes,
  nearestStarts,
  viewFor,
  type Claim,
} from '../appointments/claims';
import {serviceOf} from '../appointments/move';
import {readOwnVisit} from '../appointments/store';
import {practiceDay} from '../diary/practiceDay';
import type {Caller, Context} from '../platform/context';
import {serviceToFollow} from './rebooking';

const WEEKS_AHEAD = [1, 2, 4];

/** "Book next". For a visit that is long past, the weeks count from its weekday in the last week. */
export async function suggestNextVisits(
  {db, clock}: Context,
  specialist: Caller,
  id: string,
): Promise<NextVisitOptions> {
  const now = clock.now();
  const visit = await readOwnVisit(db, specialist, id);
  const service = await serviceToFollow(db, visit);
  if (!service)
    return {
      service: null,
      durationMin: serviceOf(visit).durationMin,
      options: [],
    };
  const {durationMin} =
    service.id === visit.serviceId ? serviceOf(visit) : service;

  const {zone} = await practiceDay(db, specialist.id, now);
  const start = visit.startsAt.getTime();
  const weeksPassed = Math.max(
    0,
    Math.floor((zone.dayAt(now.getTime()) - zone.dayAt(start)) / 7),
  );
  const starts = WEEKS_AHEAD.map(weeks =>
    zone.daysAfter(start, 7 * (weeksPassed + weeks)),
  );
  const facts = await readBookingFacts(
    db,
    specialist,
    {patientId: visit.patientId, serviceId: service.id, starts},
    now,
  );
  const options = starts.map((wanted, index) => {
    const claim: Claim = {
      by: 'specialist',
      service: {mode: service.mode, durationMin},
      starts: [wanted],
    };
    const view = viewFor(facts, claim, now);
    const [free] =
      findClashes(view, claim).length === 0
        ? [wanted]
        : nearestStarts(view, claim, wanted);
    return {
      weeks: WEEKS_AHEAD[index]!,
      wanted: new Date(wanted).toISOString(),
      start: free === undefined ? null : new Date(free).toISOString(),
    };
  });
  return {service, durationMin, options};
}
