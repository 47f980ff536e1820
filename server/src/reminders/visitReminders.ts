import {partiesOf} from '../appointments/store';
import {notify, type Notice} from '../notifications/notify';
import {aboutVisit} from '../notifications/visitNotices';
import {transact} from '../platform/change';
import type {Context} from '../platform/context';
import type {Row} from '../platform/database/schema';

const BATCH = 50;

type Due = Row<'visitReminders'> &
  Pick<
    Row<'appointments'>,
    'id' | 'patientId' | 'accountId' | 'specialistId' | 'startsAt'
  >;

/** After an outage, one that is over half its lead late would only mislead. */
function isFresh({dueAt, startsAt}: Due, now: Date): boolean {
  return now.getTime() <= (dueAt.getTime() + startsAt.getTime()) / 2;
}

function toBothParties(due: Due): Notice[] {
  const {event, accountId, specialistId} = due;
  const reminder = {kind: 'reminder', event, ...aboutVisit(due)} as const;
  const toSpecialist = {
    ...reminder,
    userId: specialistId,
    fromId: accountId ?? undefined,
  };
  if (!accountId) return [toSpecialist];
  // A closed app may never have learnt that the visit was confirmed, so this one is mailed too.
  const byMail = event === 'visit_in_a_day';
  return [
    {...reminder, userId: accountId, fromId: specialistId, byMail},
    toSpecialist,
  ];
}

/** A reminder's row goes in the commit that writes it, so it is written once. */
export async function sendVisitReminders(ctx: Context): Promise<boolean> {
  const visits = await ctx.db
    .selectFrom('visitReminders')
    .innerJoin('appointments', 'id', 'appointmentId')
    .select(['id', 'accountId', 'specialistId'])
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
      .returning(['id', 'patientId', 'accountId', 'specialistId', 'startsAt'])
      .execute();
    const fresh = due.filter(reminder => isFresh(reminder, change.now));
    await notify(change, ...fresh.flatMap(toBothParties));
  });
  return true;
}
