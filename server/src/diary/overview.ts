import {
  DAY_MS,
  limits,
  MINUTE_MS,
  type DiaryView,
  type Obstacle,
} from '@physio/contract';
import type {Context} from '../platform/context';
import {invalidInput} from '../platform/errors';
import {dateOfDay} from '../scheduling/days';
import {loadDiaries, readDiary} from '../scheduling/diaryStore';
import {
  bookableRange,
  firstSlot,
  freeStretches,
  type Diary,
} from '../scheduling/slots';
import {zoneNamed} from '../scheduling/zones';
import {presentBlock, TIME_OFF} from './closures';
import {requireProfile} from './editDiary';

/** Today's first free stretch begins on the next such mark, not at 10:07. */
const ROUNDING_MS = 5 * MINUTE_MS;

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
  const diary = (await loadDiaries(db, [specialistId], range))[0]!;
  const zone = zoneNamed(diary.timeZone);
  const now = clock.now().getTime();
  const earliest = Math.max(
    range.start,
    Math.ceil(now / ROUNDING_MS) * ROUNDING_MS,
  );
  const blocks = await db
    .selectFrom('blocks')
    .selectAll()
    .where('specialistId', '=', specialistId)
    .where('endsAt', '>', new Date(from))
    .where('startsAt', '<', new Date(to))
    .orderBy('startsAt')
    .execute();
  return {
    free: [...freeStretches(diary, range, now)]
      .map(({start, end}) => ({
        start: Math.max(start, earliest),
        end: Math.min(end, range.end),
      }))
      .filter(({start, end}) => start < end)
      .map(({start, end}) => ({
        start: new Date(start).toISOString(),
        end: new Date(end).toISOString(),
      })),
    blocks: blocks.map(presentBlock),
    timeOff: await db
      .selectFrom('timeOff')
      .select(TIME_OFF)
      .where('specialistId', '=', specialistId)
      .where('endDate', '>=', dateOfDay(zone.dayAt(range.start)))
      .where('startDate', '<=', dateOfDay(zone.dayAt(range.end)))
      .orderBy('startDate')
      .execute(),
  };
}

function diaryObstacle(
  diary: Diary,
  durationsMin: number[],
  now: number,
): Obstacle | null {
  const firstDay = zoneNamed(diary.timeZone).dayAt(bookableRange(now).start);
  const hasHours =
    diary.rules.length > 0 || diary.extraHours.some(({day}) => day >= firstDay);
  if (!hasHours) return 'no_hours';
  if (durationsMin.length === 0) return null;
  const request = {durationMin: Math.min(...durationsMin), now};
  if (firstSlot(diary, request) !== null) return null;
  const cleared = {...diary, timeOff: [], blocks: [], visits: []};
  return firstSlot(cleared, request) === null
    ? 'service_too_long'
    : 'no_free_time';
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
    .select('durationMin')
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
      services.map(service => service.durationMin),
      now.getTime(),
    ),
  ];
  return obstacles.filter(obstacle => obstacle !== null);
}
