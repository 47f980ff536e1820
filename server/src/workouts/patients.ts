import {
  ADHERENCE_DAYS,
  adherenceOf,
  PAIN_TREND_POINTS,
  shiftDate,
  type LinkedPatient,
  type Page,
  type PatientDetail,
  type VisitSurvey,
} from '@physio/contract';
import {sql, type SelectQueryBuilder} from 'kysely';
import type {Caller, Context} from '../platform/context';
import type {Db, Row, Tables} from '../platform/database/schema';
import {found} from '../platform/errors';
import {
  pageByTime,
  pageSize,
  readCursor,
  toPage,
  type PageRequest,
} from '../platform/paging';
import {nameAndId} from './exercises';
import {dateIn, plansOf, statusOn} from './planViews';

type Person = Pick<
  Row<'users'>,
  'id' | 'displayName' | 'birthYear' | 'timeZone'
>;

function linkedTo(
  db: Db,
  specialist: Caller,
): SelectQueryBuilder<Tables, 'pairs' | 'users', Person> {
  return db
    .selectFrom('pairs')
    .innerJoin('users', 'users.id', 'patientId')
    .select(['users.id', 'displayName', 'birthYear', 'timeZone'])
    .where('specialistId', '=', specialist.id)
    .where('deletedAt', 'is', null);
}

export async function requireLinked(
  db: Db,
  specialist: Caller,
  patientId: string,
): Promise<Person> {
  const person = await linkedTo(db, specialist)
    .where('patientId', '=', patientId)
    .executeTakeFirst();
  return found(person, 'patient');
}

/** Reads these people's plans in one query, and gives each one's standing. */
async function standings(
  {db, clock}: Context,
  specialist: Caller,
  people: Person[],
): Promise<(person: Person) => LinkedPatient & {today: string}> {
  const now = clock.now();
  // No zone's date is more than a day behind UTC's.
  const from = shiftDate(dateIn('UTC', now), -ADHERENCE_DAYS);
  const plans = await plansOf(db, specialist, {from, to: 'infinity'})
    .where(sql<boolean>`patient_id = any(${people.map(({id}) => id)}::uuid[])`)
    .execute();
  return ({id, displayName, timeZone}) => {
    const today = dateIn(timeZone, now);
    const own = plans.filter(plan => plan.patientId === id);
    const active = own.filter(plan => statusOn(today, plan) === 'active');
    const adherence = adherenceOf(own, today);
    return {id, displayName, today, activePlans: active.length, adherence};
  };
}

export async function listPatients(
  ctx: Context,
  specialist: Caller,
  request: PageRequest,
): Promise<Page<LinkedPatient>> {
  let query = linkedTo(ctx.db, specialist);
  const after = readCursor(request, nameAndId);
  if (after) {
    query = query.where(
      sql<boolean>`(lower(display_name), users.id) > (lower(${after[0]}), ${after[1]})`,
    );
  }
  const people = await query
    .orderBy(sql`lower(display_name)`)
    .orderBy('users.id')
    .limit(pageSize(request) + 1)
    .execute();
  const standingOf = await standings(ctx, specialist, people);
  return toPage(people, request, row => [row.displayName, row.id], standingOf);
}

export async function getPatient(
  ctx: Context,
  specialist: Caller,
  id: string,
): Promise<PatientDetail> {
  const person = await requireLinked(ctx.db, specialist, id);
  const standingOf = await standings(ctx, specialist, [person]);
  const latestPain = await ctx.db
    .selectFrom('sessionLogs')
    .select(eb => ['date', eb.fn.max('pain').as('pain')])
    .where('patientId', '=', id)
    .where('specialistId', '=', specialist.id)
    .groupBy('date')
    .orderBy('date', 'desc')
    .limit(PAIN_TREND_POINTS)
    .execute();
  return {
    ...standingOf(person),
    birthYear: person.birthYear,
    painTrend: latestPain.reverse(),
  };
}

export async function listPatientSurveys(
  {db}: Context,
  specialist: Caller,
  patientId: string,
  request: PageRequest,
): Promise<Page<VisitSurvey>> {
  await requireLinked(db, specialist, patientId);
  const query = db
    .selectFrom('appointments')
    .innerJoin('injurySurveys', 'appointmentId', 'appointments.id')
    .selectAll('injurySurveys')
    .select([
      'startsAt',
      sql<number>`(
        select count(*) from survey_photos where appointment_id = appointments.id
      )`.as('photoCount'),
    ])
    .where('patientId', '=', patientId)
    .where('specialistId', '=', specialist.id)
    // A hold that was never paid is not a visit.
    .where(
      sql<boolean>`(payment_method <> 'online' or payment_status in ('paid', 'refunded'))`,
    );
  const page = pageByTime(query, request, ['startsAt', 'id'], 'desc');
  return toPage(
    await page.execute(),
    request,
    row => [row.startsAt, row.appointmentId],
    row => ({...row, start: row.startsAt.toISOString()}),
  );
}
