import {sql} from 'kysely';
import {cancelLapsed} from '../appointments/cancel';
import {transact, type Change} from '../platform/change';
import type {Context} from '../platform/context';
import {
  closeLapsedOffers,
  endFinishedEntries,
  endServedEntries,
  withdrawSpoiltOffers,
} from './endings';
import {offerFreedTime} from './offers';
import {ENDS_AT, entriesWithVisits} from './store';

/** Sets when this waitlist next needs a look, or drops it if nobody waits. */
async function planNextLook(
  {trx, now}: Change,
  specialistId: string,
  hasMore: boolean,
): Promise<void> {
  const {dueAt} = await entriesWithVisits(trx)
    .select(sql<Date | null>`min(${ENDS_AT})`.as('dueAt'))
    .where('entry.specialistId', '=', specialistId)
    .executeTakeFirstOrThrow();
  if (!dueAt)
    await trx
      .deleteFrom('waitlists')
      .where('specialistId', '=', specialistId)
      .execute();
  // A hold that lapses is deleted by other due work, which wakes this waitlist as any diary change does.
  else
    await trx
      .updateTable('waitlists')
      .set({dueAt: hasMore ? now : dueAt})
      .where('specialistId', '=', specialistId)
      .execute();
}

/** Does one step for one specialist. Their lock makes it happen once, however many processes find it. */
export async function serveWaitlists(ctx: Context): Promise<boolean> {
  const due = await ctx.db
    .selectFrom('waitlists')
    .select('specialistId')
    .where('dueAt', '<=', ctx.clock.now())
    .orderBy('dueAt')
    .limit(1)
    .executeTakeFirst();
  if (!due) return false;
  const {specialistId} = due;
  await transact(ctx, [specialistId], async change => {
    const {bookable} = await change.trx
      .selectFrom('specialistProfiles')
      .select('bookable')
      .where('userId', '=', specialistId)
      .executeTakeFirstOrThrow();
    await cancelLapsed(change, [specialistId]);
    await closeLapsedOffers(change, specialistId);
    await endServedEntries(change, specialistId);
    await endFinishedEntries(change, specialistId);
    await withdrawSpoiltOffers(change, specialistId, bookable);
    await planNextLook(
      change,
      specialistId,
      await offerFreedTime(change, specialistId, bookable),
    );
  });
  return true;
}
