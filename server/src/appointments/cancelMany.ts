import {sql} from 'kysely';
import {transact, type Change} from '../platform/change';
import type {Caller, Context} from '../platform/context';
import {isAnyOf} from '../platform/database/anyOf';
import {cancel} from './cancel';
import {asOf, type AppointmentRow} from './lifecycle';
import {idsOf, partiesOf, readVisits} from './store';

/** The embedded database serves one transaction at a time, so each must be short. */
const VISITS_AT_ONCE = 25;

const asSpecialist = (id: string): Caller => ({id, role: 'specialist'});

/** Cancels one batch, of one specialist's if given. False if none is due. */
export async function cancelDueVisits(
  ctx: Context,
  specialistId?: string,
): Promise<boolean> {
  const due = await ctx.db
    .selectFrom('dueCancellations as due')
    .innerJoin('appointments', 'id', 'appointmentId')
    .select(['id', 'accountId', 'due.specialistId'])
    .$if(specialistId !== undefined, query =>
      query.where('due.specialistId', '=', specialistId!),
    )
    // A course's visits stay together, so that its patient gets one mail.
    .orderBy('due.specialistId')
    .orderBy('accountId')
    .orderBy('courseId')
    .limit(VISITS_AT_ONCE)
    .execute();
  const batch = due.filter(
    visit => visit.specialistId === due[0]!.specialistId,
  );
  if (batch.length === 0) return false;

  await transact(ctx, batch.flatMap(partiesOf), async change => {
    const taken = await change.trx
      .deleteFrom('dueCancellations')
      .where(isAnyOf('appointment_id', idsOf(batch)))
      .returningAll()
      .execute();
    // Its patient may have moved or cancelled a visit in the meantime.
    const visits = (await readVisits(change.trx, idsOf(batch))).filter(
      visit =>
        ['requested', 'confirmed'].includes(asOf(visit, change.now).status) &&
        taken.some(
          ({appointmentId, startsAt}) =>
            appointmentId === visit.id && +startsAt === +visit.startsAt,
        ),
    );
    await cancel(change, visits, {
      reason: 'by_specialist',
      by: asSpecialist(batch[0]!.specialistId),
    });
  });
  return true;
}

/**
 * Cancels and refunds a specialist's visits. Many are noted in this change and
 * cancelled in batches before the request is answered, or by due work after a crash.
 */
export async function cancelMany(
  change: Change,
  specialistId: string,
  visits: AppointmentRow[],
): Promise<void> {
  if (visits.length <= VISITS_AT_ONCE)
    return cancel(change, visits, {
      reason: 'by_specialist',
      by: asSpecialist(specialistId),
    });
  await sql`
    insert into due_cancellations
    select id, specialist_id, starts_at from appointments where ${isAnyOf('id', idsOf(visits))}
    on conflict (appointment_id) do update set starts_at = excluded.starts_at`.execute(
    change.trx,
  );
  change.afterCommit(`cancellations:${specialistId}`, async () => {
    while (await cancelDueVisits(change.ctx, specialistId));
  });
}
