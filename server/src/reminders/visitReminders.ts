import {partiesOf} from '../appointments/store';
import {notify, type Notice} from '../notifications/notify';
import {transact} from '../platform/change';
import type {Context} from '../platform/context';
import type {Row} from '../platform/database/schema';

const BATCH = 50;

type Due = Row<'visitReminders'> &
  Pick<Row<'appointments'>, 'patientId' | 'specialistId' | 'startsAt'>;

/** After an outage, one that is over half its lead late would only mislead. */
function isFresh({dueAt, startsAt}: Due, now: Date): boolean {
  return now.getTime() <= (dueAt.getTime() + startsAt.getTime()) / 2;
}

function toBothParties(due: Due): Notice[] {
  const {event, appointmentId: refId, startsAt, patientId, specialistId} = due;
  const reminder = {kind: 'reminder', event, refId, startsAt} as const;
  return [
    {...reminder, userId: patientId, fromId: specialistId},
    {...reminder, userId: specialistId, fromId: patientId},
  ];
}

/** A reminder's row goes in the commit that writes it, so it is written once. */
export async function sendVisitReminders(ctx: Context): Promise<boolean> {
  const visits = await ctx.db
    .selectFrom('visitReminders')
    .innerJoin('appointments', 'id', 'appointmentId')
    .select(['id', 'patientId', 'specialistId'])
    .where('dueAt', '<=', ctx.clock.now())
    .orderBy('dueAt')
    .limit(BATCH)
    .execute();
  if (visits.length === 0) return false;
  await transact(ctx, visits.flatMap(partiesOf), async change => {
    const ids = visits.map(({id}) => id);
    const due = await change.trx
      .deleteFrom('visitReminders')
      .using('appointments')
      .whereRef('id', '=', 'appointmentId')
      .where(eb => eb('appointmentId', '=', eb.fn.any(eb.val(ids))))
      .where('dueAt', '<=', change.now)
      .returning(['appointmentId', 'event', 'dueAt'])
      .returning(['patientId', 'specialistId', 'startsAt'])
      .execute();
    const fresh = due.filter(reminder => isFresh(reminder, change.now));
    await notify(change, ...fresh.flatMap(toBothParties));
  });
  return true;
}
