import {
  ADHERENCE_DAYS,
  adherenceOf,
  isLowAdherence,
  PAIN_TREND_POINTS,
  shiftDate,
  type LinkedPatient,
  type Page,
  type PatientDetail,
  type PatientQuery,
} from '@physio/contract';
import {sql, type RawBuilder, type SelectQueryBuilder} from 'kysely';
import {z} from 'zod';
import type {Caller, Context} from '../platform/context';
import type {Db, Row, Tables} from '../platform/database/schema';
import {found} from '../platform/errors';
import {pageSize, readCursor, toPage} from '../platform/paging';
import {nameAndId} from './exercises';
import {dateIn, plansOf, statusOn} from './planViews';

type Person = Pick<
  Row<'users'>,
  'id' | 'displayName' | 'birthYear' | 'timeZone'
>;

type People = SelectQueryBuilder<Tables, 'pairs' | 'users', Person>;
type Standing = Pick<LinkedPatient, 'activePlans' | 'adherence'>;

const NO_PLANS: Standing = {
  activePlans: 0,
  adherence: {completedItems: 0, scheduledItems: 0, percent: null},
};

function linkedTo(db: Db, specialist: Caller): People {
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

/** Of those among `people` who have a plan in the last week or to come. */
async function standingsOf(
  {db, clock}: Context,
  specialist: Caller,
  people: People,
): Promise<Map<string, Standing>> {
  const now = clock.now();
  // No zone's date is more than a day behind UTC's.
  const from = shiftDate(dateIn('UTC', now), -ADHERENCE_DAYS);
  const plans = await plansOf(db, specialist, {from, to: 'infinity'})
    .where('patientId', 'in', people.clearSelect().select('users.id'))
    .execute();
  const byPatient = new Map<string, typeof plans>();
  for (const plan of plans)
    byPatient.set(plan.patientId, [
      ...(byPatient.get(plan.patientId) ?? []),
      plan,
    ]);
  return new Map(
    [...byPatient].map(([id, own]) => {
      const today = dateIn(own[0]!.timeZone, now);
      const active = own.filter(plan => statusOn(today, plan) === 'active');
      return [
        id,
        {activePlans: active.length, adherence: adherenceOf(own, today)},
      ];
    }),
  );
}

/** Those who fall behind come first, then those who have a plan. */
function rankBy(standings: Map<string, Standing>): RawBuilder<number> {
  const among = (holds: (standing: Standing) => boolean): RawBuilder<boolean> =>
    sql`users.id = any(${[...standings].flatMap(([id, it]) => (holds(it) ? [id] : []))}::uuid[])`;
  return sql`case
    when ${among(it => isLowAdherence(it.adherence))} then 0
    when ${among(it => it.activePlans > 0)} then 1
    else 2 end`;
}

const rankedKey = z.tuple([z.int().min(0).max(2), nameAndId]);

export async function listPatients(
  ctx: Context,
  specialist: Caller,
  {search = '', ...request}: PatientQuery,
): Promise<Page<LinkedPatient>> {
  const after = readCursor(request, rankedKey);
  let people = linkedTo(ctx.db, specialist);
  for (const word of search.split(' ').filter(Boolean)) {
    people = people.where(
      sql<boolean>`strpos(lower(unaccent(display_name)), lower(unaccent(${word}::text))) > 0`,
    );
  }
  // The order hangs on adherence, which has no second copy in SQL.
  const standings = await standingsOf(ctx, specialist, people);
  const rank = rankBy(standings);
  if (after) {
    const [lastRank, [name, id]] = after;
    people = people.where(
      sql<boolean>`(${rank}, lower(display_name), users.id) > (${lastRank}, lower(${name}), ${id})`,
    );
  }
  const rows = await people
    .select(rank.as('rank'))
    .orderBy('rank')
    .orderBy(sql`lower(display_name)`)
    .orderBy('users.id')
    .limit(pageSize(request) + 1)
    .execute();
  return toPage(
    rows,
    request,
    row => [row.rank, [row.displayName, row.id]],
    ({id, displayName}) => ({
      id,
      displayName,
      ...(standings.get(id) ?? NO_PLANS),
    }),
  );
}

export async function getPatient(
  ctx: Context,
  specialist: Caller,
  id: string,
): Promise<PatientDetail> {
  const person = await requireLinked(ctx.db, specialist, id);
  const standings = await standingsOf(
    ctx,
    specialist,
    linkedTo(ctx.db, specialist).where('patientId', '=', id),
  );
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
    ...person,
    ...(standings.get(person.id) ?? NO_PLANS),
    today: dateIn(person.timeZone, ctx.clock.now()),
    painTrend: latestPain.reverse(),
  };
}
