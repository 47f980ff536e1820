import {
  DAY_MS,
  limits,
  MINUTE_MS,
  type DiaryView,
  type Obstacle,
  type Stretch,
} from '@physio/contract';
import type {Context} from '../platform/context';
import type {Db} from '../platform/database/schema';
import {invalidInput} from '../platform/errors';
import {dateOfDay} from '../scheduling/days';
import {loadDiary, readDiary} from '../scheduling/diaryStore';
import {
  bookableRange,
  firstSlot,
  freeStretches,
  workingWindows,
  type Diary,
  type SlotService,
} from '../scheduling/slots';
import {spanOf, type Span} from '../scheduling/spans';
import {zoneNamed} from '../scheduling/zones';
import {blocksWithin} from './blocks';
import {requireProfile} from './editDiary';
import {spanOfTimeOff, TIME_OFF} from './timeOff';

/** Today's first free stretch begins on the next such mark, not at 10:07. */
const ROUNDING_MS = 5 * MINUTE_MS;

function presentSpan({start, end}: Span): Stretch {
  return {
    start: new Date(start).toISOString(),
    end: new Date(end).toISOString(),
  };
}

function cutTo(range: Span, spans: Iterable<Span>): Stretch[] {
  return [...spans]
    .map(({start, end}) => ({
      start: Math.max(start, range.start),
      end: Math.min(end, range.end),
    }))
    .filter(({start, end}) => start < end)
    .map(presentSpan);
}

async function offersWithin(
  db: Db,
  specialistId: string,
  range: Span,
  now: Date,
): Promise<DiaryView['offers']> {
  const holds = await db
    .selectFrom('appointments as hold')
    .innerJoin('waitlistOffers', 'holdId', 'hold.id')
    .innerJoin('patients', 'patients.id', 'patientId')
    .select([
      'entryId as id',
      'displayName as patientName',
      'hold.startsAt',
      'hold.endsAt',
      'holdExpiresAt',
    ])
    .where('specialistId', '=', specialistId)
    .where('holdExpiresAt', '>', now)
    .where('hold.startsAt', '>=', new Date(range.start))
    .where('hold.startsAt', '<', new Date(range.end))
    .execute();
  return holds.map(hold => ({
    ...hold,
    ...presentSpan(spanOf(hold)),
    expiresAt: hold.holdExpiresAt!.toISOString(),
  }));
}

export async function viewDiary(
  {db, clock}: Context,
  specialistId: string,
  {from, to}: {from: string; to: string},
): Promise<DiaryView> {
  const range = {start: Date.parse(from), end: Date.parse(to)};
  const days = (range.end - range.start) / DAY_MS;
  if (days <= 0 || days > limits.diaryViewDays) {
    throw invalidInput({
      to: `End after the start, and within ${limits.diaryViewDays} days of it`,
    });
  }
  await requireProfile(db, specialistId);
  const diary = await loadDiary(db, specialistId, range);
  const zone = zoneNamed(diary.timeZone);
  const now = clock.now().getTime();
  const ahead = {
    ...range,
    start: Math.max(range.start, Math.ceil(now / ROUNDING_MS) * ROUNDING_MS),
  };
  const timeOff = await db
    .selectFrom('timeOff')
    .select(TIME_OFF)
    .where('specialistId', '=', specialistId)
    .where('endDate', '>=', dateOfDay(zone.dayAt(range.start)))
    .where('startDate', '<=', dateOfDay(zone.dayAt(range.end)))
    .orderBy('startDate')
    .execute();
  return {
    free: cutTo(ahead, freeStretches(diary, range, now)),
    hours: cutTo(range, workingWindows(diary, range)),
    busy: cutTo(range, diary.busy),
    blocks: await blocksWithin(db, specialistId, zone, range),
    offers: await offersWithin(db, specialistId, range, clock.now()),
    timeOff: timeOff.map(entry => ({
      ...entry,
      ...presentSpan(spanOfTimeOff(zone, entry)),
    })),
    offsets: zone.offsetsOver(range),
  };
}

function diaryObstacle(
  diary: Diary,
  services: SlotService[],
  now: number,
): Obstacle | null {
  const firstDay = zoneNamed(diary.timeZone).dayAt(bookableRange(now).start);
  const hasHours =
    diary.rules.length > 0 || diary.extraHours.some(({day}) => day >= firstDay);
  if (!hasHours) return 'no_hours';
  const hasSlots = (within: Diary): boolean =>
    services.some(service => firstSlot(within, {service, now}) !== null);
  if (services.length === 0 || hasSlots(diary)) return null;
  const cleared = {...diary, timeOff: [], blocks: [], busy: [], visits: []};
  return hasSlots(cleared) ? 'no_free_time' : 'service_too_long';
}

/** Why patients see no times. Empty when they see some. */
export async function findObstacles(
  {db, clock}: Context,
  specialistId: string,
  serviceId: string | undefined,
): Promise<Obstacle[]> {
  await requireProfile(db, specialistId);
  const now = clock.now();
  const {status, subscription} = await db
    .selectFrom('specialistProfiles')
    .select(['status', 'subscription'])
    .where('userId', '=', specialistId)
    .executeTakeFirstOrThrow();
  const services = await db
    .selectFrom('services')
    .select(['durationMin', 'mode'])
    .where('specialistId', '=', specialistId)
    .where('archived', '=', false)
    .$if(serviceId !== undefined, query => query.where('id', '=', serviceId!))
    .execute();
  const obstacles: (Obstacle | null)[] = [
    status === 'verified' ? null : 'not_verified',
    subscription === 'active' ? null : 'no_subscription',
    services.length > 0 ? null : 'no_services',
    diaryObstacle(
      await readDiary(db, specialistId, now),
      services,
      now.getTime(),
    ),
  ];
  return obstacles.filter(obstacle => obstacle !== null);
}
