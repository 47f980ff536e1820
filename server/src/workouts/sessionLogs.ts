import {
  calendarDate,
  shiftDate,
  type Page,
  type SessionLog,
  type SessionLogInput,
  type SessionLogQuery,
} from '@physio/contract';
import {sql, type SelectQueryBuilder} from 'kysely';
import {z} from 'zod';
import {isShutOut} from '../access/shutOut';
import {notify} from '../notifications/notify';
import {transactOnce} from '../platform/change';
import type {Caller, Context} from '../platform/context';
import type {Db, Tables} from '../platform/database/schema';
import {found, invalidInput} from '../platform/errors';
import {pageSize, readCursor, toPage} from '../platform/paging';
import {announce, dependantIn, lockPlan} from './plans';
import {isPlanOf} from './planViews';

function logsOf(
  db: Db,
  caller: Caller,
): SelectQueryBuilder<Tables, 'sessionLogs', SessionLog & {arrival: number}> {
  const title = sql<string>`(select title from workout_plans where id = plan_id)`;
  return db
    .selectFrom('sessionLogs')
    .selectAll()
    .select(title.as('planTitle'))
    .where(isPlanOf(caller));
}

/** A log can wait offline for any time, so the plan's state is not checked. */
export async function logSession(
  ctx: Context,
  patient: Caller,
  log: SessionLogInput,
): Promise<SessionLog> {
  const id = await transactOnce(ctx, patient, [], async change => {
    const plan = await lockPlan(change, patient, log.planId);
    // The device may have crossed into a zone that the server has not heard of.
    if (log.date > shiftDate(plan.today, 1))
      throw invalidInput({date: 'This day has not come yet'});
    const saved = await change.trx
      .insertInto('sessionLogs')
      .values({
        ...log,
        patientId: plan.patientId,
        specialistId: plan.specialistId,
      })
      .returning('id')
      .executeTakeFirstOrThrow();
    const {shutOut} = await change.trx
      .selectNoFrom(isShutOut(plan.specialistId).as('shutOut'))
      .executeTakeFirstOrThrow();
    if (!shutOut)
      await notify(change, {
        userId: plan.specialistId,
        kind: 'workout',
        event: 'session_logged',
        refId: log.planId,
        fromId: patient.id,
        patientId: dependantIn(plan),
      });
    announce(change, plan);
    return saved.id;
  });
  const row = await logsOf(ctx.db, patient)
    .where('sessionLogs.id', '=', id)
    .executeTakeFirst();
  return found(row, 'session log');
}

const dateAndArrival = z.tuple([calendarDate, z.int()]);

export async function listSessionLogs(
  {db}: Context,
  caller: Caller,
  request: SessionLogQuery,
): Promise<Page<SessionLog>> {
  const {planId, patientId} = request;
  let query = logsOf(db, caller);
  if (planId) query = query.where('planId', '=', planId);
  if (patientId) query = query.where('patientId', '=', patientId);
  const before = readCursor(request, dateAndArrival);
  if (before) {
    query = query.where(
      sql<boolean>`(date, arrival) < (${before[0]}, ${before[1]})`,
    );
  }
  const rows = await query
    .orderBy('date', 'desc')
    .orderBy('arrival', 'desc')
    .limit(pageSize(request) + 1)
    .execute();
  return toPage(
    rows,
    request,
    row => [row.date, row.arrival],
    row => row,
  );
}
