import {HOUR_MS, waitlistLimits} from '@physio/contract';
import {sql} from 'kysely';
import {cancelLapsed} from '../appointments/cancel';
import {serviceOf} from '../appointments/move';
import {emitWaitlistChanged} from '../appointments/offerHolds';
import {
  closeOffer,
  openOffers,
  tellEntry,
  type OpenOffer,
} from '../appointments/openOffers';
import {reserve} from '../appointments/reserve';
import {readVisit} from '../appointments/store';
import {notify} from '../notifications/notify';
import {transact, type Change} from '../platform/change';
import type {Context} from '../platform/context';
import {insertMany} from '../platform/database/bulk';
import type {Row} from '../platform/database/schema';
import {groupBy} from '../platform/groupBy';
import {readDiary} from '../scheduling/diaryStore';
import {
  freeStretches,
  spanFrom,
  withoutVisitAt,
  type Diary,
} from '../scheduling/slots';
import {overlaps, spanOf, subtract} from '../scheduling/spans';
import {judgePatientStart} from '../scheduling/startCheck';
import {zoneNamed} from '../scheduling/zones';
import {matchesFor, readWaiters, type Match} from './matches';
import {offerDeadline} from './offerTimes';
import {
  dismissEntries,
  endEntries,
  ENDS_AT,
  entriesWithVisits,
  isWaiting,
} from './store';

/** Whether the diary and the patient's visit still allow what was offered. */
async function stillHolds(
  {trx, now}: Change,
  diary: Diary,
  offer: OpenOffer,
): Promise<boolean> {
  const hold = await readVisit(trx, offer.holdId!);
  const visit =
    offer.appointmentId && (await readVisit(trx, offer.appointmentId));
  const start = hold.startsAt.getTime();
  const others = {...diary, visits: withoutVisitAt(diary.visits, start)};
  const verdict = judgePatientStart(
    others,
    {service: serviceOf(hold), now: now.getTime()},
    start,
  );
  return verdict.code === 'free' && (!visit || hold.startsAt < visit.startsAt);
}

const offersOf = ({trx}: Change, specialistId: string): Promise<OpenOffer[]> =>
  openOffers(trx, sql`specialist_id = ${specialistId}`);

async function closeLapsedOffers(
  change: Change,
  specialistId: string,
): Promise<void> {
  for (const offer of await offersOf(change, specialistId)) {
    if (offer.holdId) continue;
    await closeOffer(change, offer, {passesOn: true});
    await change.trx
      .updateTable('waitlistEntries')
      .set({lapsedOffers: offer.lapsedOffers + 1})
      .where('id', '=', offer.id)
      .execute();
  }
}

/** Their patients are told that they still wait, so finished entries must have gone. */
async function withdrawSpoiltOffers(
  change: Change,
  specialistId: string,
  isBookable: boolean,
): Promise<void> {
  const {trx, now} = change;
  for (const offer of await offersOf(change, specialistId)) {
    if (
      isBookable &&
      (await stillHolds(change, await readDiary(trx, specialistId, now), offer))
    )
      continue;
    await closeOffer(change, offer, {passesOn: true});
    await notify(change, tellEntry(offer, 'offer_withdrawn', offer.startsAt));
  }
}

/** A time that was not held, or no longer, is taken by an ordinary booking. Whoever waited for any time then has theirs. */
async function endServedEntries(
  change: Change,
  specialistId: string,
): Promise<void> {
  await endEntries(
    change,
    sql`id in (
      select entry.id from waitlist_entries entry
      join waitlist_offers told on told.entry_id = entry.id
      join appointments visit on visit.patient_id = entry.patient_id and visit.starts_at = told.starts_at
      where entry.specialist_id = ${specialistId} and entry.appointment_id is null
        and visit.service_id = entry.service_id and visit.status <> 'cancelled' and visit.hold_reason is null)`,
  );
}

async function endFinishedEntries(
  change: Change,
  specialistId: string,
): Promise<void> {
  const finished = entriesWithVisits(change.trx)
    .select('entry.id')
    .where('entry.specialistId', '=', specialistId)
    .where(sql<boolean>`not ${isWaiting(change.now)}`);
  await dismissEntries(change, sql`id in ${finished}`);
}

function deadlineOf({waiter, start}: Match, now: Date): Date {
  return new Date(
    Math.min(
      offerDeadline(zoneNamed(waiter.timeZone), start, now.getTime()),
      waiter.endsAt.getTime(),
    ),
  );
}

function offerRow({
  waiter,
  start,
}: Match): Pick<Row<'waitlistOffers'>, 'entryId' | 'startsAt' | 'endsAt'> {
  return {
    entryId: waiter.id,
    startsAt: new Date(start),
    endsAt: new Date(spanFrom(start, waiter.service).end),
  };
}

async function makeOffer(
  change: Change,
  match: Match,
  freed: Row<'freedTimes'>,
): Promise<void> {
  const {trx, now} = change;
  const {waiter, start} = match;
  const {accountId, patientId, serviceId, specialistId, service} = waiter;
  const [hold] = await reserve(change, {
    actor: {id: accountId, role: 'patient'},
    ...{patientId, serviceId},
    starts: [start],
    offer: {until: deadlineOf(match, now), service},
  });
  const {offersMade} = freed;
  await trx
    .insertInto('waitlistOffers')
    .values({...offerRow(match), turn: offersMade + 1, holdId: hold!.id})
    .execute();
  // What the offer leaves of the freed time may suit somebody else.
  for (const rest of subtract([spanOf(freed)], [spanOf(hold!)])) {
    await trx
      .insertInto('freedTimes')
      .values({
        specialistId,
        offersMade,
        startsAt: new Date(rest.start),
        endsAt: new Date(rest.end),
      })
      .execute();
  }
  await notify(change, tellEntry(waiter, 'offered', hold!.startsAt));
  emitWaitlistChanged(change, [accountId, specialistId]);
}

/** A time that is too near to hold goes to whoever books it first. */
async function tellAll(change: Change, matches: Match[]): Promise<void> {
  const onePerAccount = [
    ...groupBy(matches, match => match.waiter.accountId).values(),
  ].map(([first]) => first!);
  await insertMany(change.trx, 'waitlistOffers', onePerAccount.map(offerRow));
  await notify(
    change,
    ...onePerAccount.map(({waiter, start}) =>
      tellEntry(waiter, 'time_free', new Date(start)),
    ),
  );
  emitWaitlistChanged(
    change,
    onePerAccount.map(match => match.waiter.accountId),
  );
}

/** Deals with the time that came free first. False if there is none. */
async function offerFreedTime(
  change: Change,
  specialistId: string,
  isBookable: boolean,
): Promise<boolean> {
  const {trx, now} = change;
  const freed = await trx
    .deleteFrom('freedTimes')
    .where('id', '=', eb =>
      eb
        .selectFrom('freedTimes')
        .select(eb.fn.min('id').as('id'))
        .where('specialistId', '=', specialistId),
    )
    .returningAll()
    .executeTakeFirst();
  if (!freed || !isBookable) return freed !== undefined;

  const span = spanOf(freed);
  const diary = await readDiary(trx, specialistId, now);
  // Time that is closed, or taken again, costs no reading of a long waitlist.
  if (
    ![...freeStretches(diary, span, now.getTime())].some(free =>
      overlaps(free, span),
    )
  )
    return true;
  const waiters = await readWaiters(trx, specialistId, span, now);
  const holdable = {
    ...span,
    start: Math.max(
      span.start,
      now.getTime() + waitlistLimits.noticeHours * HOUR_MS + 1,
    ),
  };
  const near = {...span, end: Math.min(span.end, holdable.start)};
  const isNear = (match: Match): boolean => deadlineOf(match, now) <= now;
  const told =
    near.start < near.end
      ? [...matchesFor(diary, near, waiters, now.getTime())].filter(isNear)
      : [];
  await tellAll(change, told);

  const unserved = waiters.filter(
    waiter => !waiter.hasOffer && !told.some(match => match.waiter === waiter),
  );
  for (const match of matchesFor(diary, holdable, unserved, now.getTime())) {
    if (isNear(match)) continue;
    await makeOffer(change, match, freed);
    break;
  }
  return true;
}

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
