import type {
  Page,
  Plan,
  PlanQuery,
  PlanSchedule,
  PlanStatus,
  ScheduleQuery,
} from '@physio/contract';
import {sql, type RawBuilder, type SelectQueryBuilder} from 'kysely';
import {timeZoneOf} from '../access/patients';
import {idsOf} from '../appointments/store';
import type {Caller, Context} from '../platform/context';
import {isAnyOf} from '../platform/database/anyOf';
import type {Db, Row, Tables} from '../platform/database/schema';
import {found} from '../platform/errors';
import {pageByTime} from '../platform/paging';
import {dateOfDay} from '../scheduling/days';
import {zoneNamed} from '../scheduling/zones';
import {presentExercise} from './exercises';

type PlanRow = Row<'workoutPlans'> &
  Pick<
    PlanSchedule,
    'patientName' | 'specialistName' | 'itemCount' | 'completedByDate'
  > & {timeZone: string};

export function dateIn(timeZone: string, now: Date): string {
  return dateOfDay(zoneNamed(timeZone).dayAt(now.getTime()));
}

/** The date on a patient's calendar. */
export async function patientsToday(
  db: Db,
  patientId: string,
  now: Date,
): Promise<string> {
  const {timeZone} = await db
    .selectNoFrom(timeZoneOf(patientId).as('timeZone'))
    .executeTakeFirstOrThrow();
  return dateIn(timeZone, now);
}

/** A condition on `workout_plans` or `session_logs`. */
export function isPlanOf({id, role}: Caller): RawBuilder<boolean> {
  return role === 'patient'
    ? sql`patient_id = any(array(select id from patients where account_id = ${id}))`
    : sql`specialist_id = ${id}`;
}

/** With a range, only the plans that reach into it, and only its results. */
export function plansOf(
  db: Db,
  caller: Caller,
  range?: {from: string; to: string},
): SelectQueryBuilder<Tables, 'workoutPlans', PlanRow> {
  const inRange = range && sql`date between ${range.from} and ${range.to}`;
  const query = db
    .selectFrom('workoutPlans')
    .selectAll()
    .select([
      sql<string>`(select display_name from patients where id = patient_id)`.as(
        'patientName',
      ),
      timeZoneOf(sql.ref('patient_id')).as('timeZone'),
      sql<string>`(select display_name from users where id = specialist_id)`.as(
        'specialistName',
      ),
      sql<number>`(
        select count(*) from plan_items where plan_id = workout_plans.id
      )`.as('itemCount'),
      sql<Record<string, number>>`(
        select coalesce(json_object_agg(date, best), '{}') from (
          -- Sessions that name their exercises add up. Of the others, the best counts.
          select date, greatest(max(completed_items), count(distinct item)) as best
          from session_logs left join lateral unnest(done_items) item
            on completed_items < total_items
          where plan_id = workout_plans.id
            and date between start_date and end_date and ${inRange ?? sql`true`}
          group by date) days
      )`.as('completedByDate'),
    ])
    .where(isPlanOf(caller));
  return range
    ? query
        .where('endDate', '>=', range.from)
        .where('startDate', '<=', range.to)
    : query;
}

export function statusOn(
  today: string,
  plan: Pick<PlanRow, 'archivedOn' | 'endDate'>,
): PlanStatus {
  if (plan.archivedOn) return 'archived';
  return today > plan.endDate ? 'finished' : 'active';
}

/** `statusOn` as a condition on `workout_plans`. */
export function isActiveOn(today: string): RawBuilder<boolean> {
  return sql`(archived_on is null and end_date >= ${today})`;
}

function present({timeZone, ...plan}: PlanRow, now: Date): PlanSchedule {
  const status = statusOn(dateIn(timeZone, now), plan);
  return {...plan, status, createdAt: plan.createdAt.toISOString()};
}

/** By plan and date, the exercises of the sessions that were cut short. */
async function partlyDoneDays(
  db: Db,
  planIds: string[],
): Promise<{planId: string; date: string; doneItems: number[]}[]> {
  const {rows} = await sql<{planId: string; date: string; doneItems: number[]}>`
    select plan_id, date, array_agg(distinct item) as done_items
    from session_logs, unnest(done_items) item
    where ${isAnyOf('plan_id', planIds)} and completed_items < total_items
    group by plan_id, date
  `.execute(db);
  return rows;
}

async function withItems(db: Db, plans: PlanSchedule[]): Promise<Plan[]> {
  const rows = await db
    .selectFrom('planItems')
    .innerJoin('exercises', 'exercises.id', 'exerciseId')
    .selectAll('exercises')
    .select(['planItems.id as itemId', 'planId', 'position'])
    .select(['sets', 'reps', 'holdSec', 'restSec'])
    .where(isAnyOf('planId', idsOf(plans)))
    .orderBy('position')
    .execute();
  const days = await partlyDoneDays(db, idsOf(plans));
  return plans.map(plan => ({
    ...plan,
    doneItemsByDate: Object.fromEntries(
      days
        .filter(day => day.planId === plan.id)
        .filter(day => (plan.completedByDate[day.date] ?? 0) < plan.itemCount)
        .map(day => [day.date, day.doneItems]),
    ),
    items: rows
      .filter(row => row.planId === plan.id)
      .map(row => ({
        id: row.itemId,
        planId: plan.id,
        exerciseId: row.id,
        order: row.position,
        sets: row.sets,
        reps: row.reps,
        holdSec: row.holdSec,
        restSec: row.restSec,
        exercise: presentExercise(row),
      })),
  }));
}

export async function getPlan(
  {db, clock}: Context,
  caller: Caller,
  id: string,
): Promise<Plan> {
  const row = await plansOf(db, caller).where('id', '=', id).executeTakeFirst();
  const [plan] = await withItems(db, [
    present(found(row, 'plan'), clock.now()),
  ]);
  return plan!;
}

async function newestFirst(
  query: ReturnType<typeof plansOf>,
  request: PlanQuery,
  now: Date,
): Promise<Page<PlanSchedule>> {
  return pageByTime(
    query,
    request,
    ['createdAt', 'id'],
    row => present(row, now),
    'desc',
  );
}

export async function listPlans(
  {db, clock}: Context,
  caller: Caller,
  request: PlanQuery,
): Promise<Page<Plan>> {
  const {patientId, stage} = request;
  const now = clock.now();
  let query = plansOf(db, caller);
  if (patientId) query = query.where('patientId', '=', patientId);
  if (patientId && stage) {
    const isActive = isActiveOn(await patientsToday(db, patientId, now));
    query = query.where(isActive, '=', stage === 'active');
  }
  const page = await newestFirst(query, request, now);
  return {...page, items: await withItems(db, page.items)};
}

export function listPlanSchedules(
  {db, clock}: Context,
  caller: Caller,
  request: ScheduleQuery,
): Promise<Page<PlanSchedule>> {
  return newestFirst(plansOf(db, caller, request), request, clock.now());
}
