import {DAY_MS, type Rebooking} from '@physio/contract';
import {sql} from 'kysely';
import type {Caller, Context} from '../platform/context';
import {
  currentDiary,
  patientRange,
  patientVisits,
} from '../scheduling/diaryStore';
import {findSlots} from '../scheduling/slots';
import {zoneNamed} from '../scheduling/zones';
import {readOwnVisit} from './store';

const WEEK_MS = 7 * DAY_MS;
const SUGGESTIONS = 3;
const REMEMBERED_VISITS = 8;

/** The commonest value. Of equals, the one that comes first. */
function commonest(values: number[]): number {
  const count = (value: number): number =>
    values.filter(other => other === value).length;
  return values.reduce((best, value) =>
    count(value) > count(best) ? value : best,
  );
}

export async function suggestRebooking(
  {db, clock}: Context,
  patient: Caller,
  id: string,
): Promise<Rebooking> {
  const now = clock.now();
  const visit = await readOwnVisit(db, patient, id);
  const offer = await db
    .selectFrom('services')
    .innerJoin('specialistProfiles', 'userId', 'specialistId')
    .selectAll('services')
    .select([
      'diaryVersion',
      patientVisits(patient.id, patientRange(now)).as('ownVisits'),
    ])
    .where('id', '=', visit.serviceId)
    .where(sql<boolean>`bookable and not archived`)
    .executeTakeFirst();
  if (!offer) return {service: null, suggestions: []};

  const recent = await db
    .selectFrom('appointments')
    .select('startsAt')
    .where('patientId', '=', patient.id)
    .where('specialistId', '=', visit.specialistId)
    .where('status', '<>', 'cancelled')
    .where('id', '<>', id)
    .orderBy('startsAt', 'desc')
    .limit(REMEMBERED_VISITS)
    .execute();
  const diary = await currentDiary(db, offer, now);
  const zone = zoneNamed(diary.timeZone);
  const timeOfWeek = (start: number): number =>
    zone.wallTimeAt(start) % WEEK_MS;
  const usual = commonest(
    [visit, ...recent].map(({startsAt}) => timeOfWeek(startsAt.getTime())),
  );
  const offBy = (start: number): number => {
    const gap = Math.abs(timeOfWeek(start) - usual);
    return Math.min(gap, WEEK_MS - gap);
  };

  const slots = [
    ...findSlots(diary, {
      durationMin: offer.durationMin,
      now: now.getTime(),
      patientVisits: offer.ownVisits,
    }),
  ];
  const firstUsual = slots.filter(start => offBy(start) === 0).slice(0, 1);
  // The usual time may be weeks away, so the others are from the first week.
  const nearby = slots
    .filter(start => start < slots[0]! + WEEK_MS && offBy(start) > 0)
    .sort((a, b) => offBy(a) - offBy(b));
  return {
    service: offer,
    suggestions: [...firstUsual, ...nearby]
      .slice(0, SUGGESTIONS)
      .map(start => ({
        start: new Date(start).toISOString(),
        usual: offBy(start) === 0,
        practiceOffsetMin: zone.offsetMinAt(start),
      })),
  };
}
