import {
  ADHERENCE_DAYS,
  adherenceOf,
  foldText,
  id,
  isLowAdherence,
  matchesPatient,
  PAIN_TREND_POINTS,
  shiftDate,
  type LinkedPatient,
  type Page,
  type PatientDetail,
  type PatientQuery,
} from '@physio/contract';
import {sql} from 'kysely';
import {z} from 'zod';
import {idsOf} from '../appointments/store';
import type {Caller, Context} from '../platform/context';
import {isAnyOf} from '../platform/database/anyOf';
import type {Db} from '../platform/database/schema';
import {found} from '../platform/errors';
import {groupBy} from '../platform/groupBy';
import {readCursor, toPage} from '../platform/paging';
import {dateIn, patientsToday, plansOf, statusOn} from '../workouts/planViews';
import {invitationOf} from './invitations';

type Person = Omit<LinkedPatient, keyof Progress | keyof VisitDates>;
type Progress = Pick<LinkedPatient, 'activePlans' | 'adherence'>;
type VisitDates = Pick<
  LinkedPatient,
  'nextVisitAt' | 'lastVisitAt' | 'lastServiceId'
>;

const NO_PLANS: Progress = {
  activePlans: 0,
  adherence: {completedItems: 0, scheduledItems: 0, percent: null},
};

/** The specialist's whole caseload, or the one patient of it. */
function readPeople(
  db: Db,
  specialist: Caller,
  patientId?: string,
): Promise<Person[]> {
  return db
    .selectFrom('caseloads')
    .innerJoin('patients', 'patients.id', 'patientId')
    .leftJoin('users as account', 'account.id', 'accountId')
    .select([
      'patients.id',
      'kind',
      'patients.displayName',
      'patients.birthYear',
      'accountId',
    ])
    .select('account.displayName as accountName')
    .select(eb =>
      eb.fn
        .coalesce('patients.phone', 'account.phone', 'recordPhone')
        .as('phone'),
    )
    .where('specialistId', '=', specialist.id)
    .where('erasedAt', 'is', null)
    .$if(patientId !== undefined, query =>
      query.where('patientId', '=', patientId!),
    )
    .execute();
}

/** Of those among `people` who have a plan in the last week or to come. */
async function progressOf(
  {db, clock}: Context,
  specialist: Caller,
  people: Person[],
): Promise<Map<string, Progress>> {
  const now = clock.now();
  // No zone's date is more than a day behind UTC's.
  const from = shiftDate(dateIn('UTC', now), -ADHERENCE_DAYS);
  const plans = await plansOf(db, specialist, {from, to: 'infinity'})
    .where(isAnyOf('patientId', idsOf(people)))
    .execute();
  return new Map(
    [...groupBy(plans, plan => plan.patientId)].map(([id, own]) => {
      const today = dateIn(own[0]!.timeZone, now);
      const active = own.filter(plan => statusOn(today, plan) === 'active');
      return [
        id,
        {activePlans: active.length, adherence: adherenceOf(own, today)},
      ];
    }),
  );
}

async function withVisitDates<Patient extends Person>(
  {db, clock}: Context,
  specialist: Caller,
  people: Patient[],
): Promise<(Patient & VisitDates)[]> {
  const now = clock.now();
  const visits = sql`appointments
    where patient_id = person and specialist_id = ${specialist.id}
      and status <> 'cancelled' and hold_reason is null`;
  const {rows} = await sql<{
    next: Date | null;
    last: Date | null;
    lastServiceId: string | null;
  }>`
    select (select min(starts_at) from ${visits} and starts_at > ${now}) as next,
      (select max(starts_at) from ${visits} and starts_at <= ${now}) as last,
      (select service_id from ${visits} order by starts_at desc limit 1) as last_service_id
    from unnest(${idsOf(people)}::uuid[]) with ordinality listed (person, place) order by place
  `.execute(db);
  return people.map((person, index) => {
    const {next, last, lastServiceId} = rows[index]!;
    return {
      ...person,
      nextVisitAt: next?.toISOString() ?? null,
      lastVisitAt: last?.toISOString() ?? null,
      lastServiceId,
    };
  });
}

const sortKey = z.tuple([z.int().min(0).max(2), z.string(), id]);
type SortKey = z.output<typeof sortKey>;

/** Those who fall behind come first, then those who have a plan, each by name. */
function sortKeyOf({
  id: patientId,
  displayName,
  activePlans,
  adherence,
}: Person & Progress): SortKey {
  const rank = isLowAdherence(adherence) ? 0 : activePlans > 0 ? 1 : 2;
  return [rank, foldText(displayName), patientId];
}

function compareKeys(a: SortKey, b: SortKey): number {
  const place = a.findIndex((part, index) => part !== b[index]);
  return place < 0 ? 0 : a[place]! < b[place]! ? -1 : 1;
}

/** The order hangs on adherence and the search on folded text, and neither has a second copy in SQL. */
export async function listPatients(
  ctx: Context,
  specialist: Caller,
  {search = '', ...request}: PatientQuery,
): Promise<Page<LinkedPatient>> {
  const after = readCursor(request, sortKey);
  const people = (await readPeople(ctx.db, specialist)).filter(
    person => !search || matchesPatient(person, search),
  );
  const progress = await progressOf(ctx, specialist, people);
  const ranked = people
    .map(person => ({...person, ...(progress.get(person.id) ?? NO_PLANS)}))
    .map(patient => ({patient, key: sortKeyOf(patient)}))
    .filter(({key}) => !after || compareKeys(key, after) > 0)
    .sort((a, b) => compareKeys(a.key, b.key));
  const page = toPage(
    ranked,
    request,
    ({key}) => key,
    ({patient}) => patient,
  );
  return {...page, items: await withVisitDates(ctx, specialist, page.items)};
}

export async function viewLinkedPatient(
  ctx: Context,
  specialist: Caller,
  patientId: string,
): Promise<LinkedPatient> {
  const people = await readPeople(ctx.db, specialist, patientId);
  const [person] = await withVisitDates(ctx, specialist, people);
  const progress = await progressOf(ctx, specialist, people);
  return {
    ...found(person, 'patient'),
    ...(progress.get(patientId) ?? NO_PLANS),
  };
}

export async function getPatient(
  ctx: Context,
  specialist: Caller,
  patientId: string,
): Promise<PatientDetail> {
  const {db} = ctx;
  const now = ctx.clock.now();
  const patient = await viewLinkedPatient(ctx, specialist, patientId);
  const latestPain = await db
    .selectFrom('sessionLogs')
    .select(eb => ['date', eb.fn.max('pain').as('pain')])
    .where('patientId', '=', patientId)
    .where('specialistId', '=', specialist.id)
    .groupBy('date')
    .orderBy('date', 'desc')
    .limit(PAIN_TREND_POINTS)
    .execute();
  return {
    ...patient,
    invitation: await invitationOf(db, patientId, now),
    today: await patientsToday(db, patientId, now),
    painTrend: latestPain.reverse(),
  };
}
