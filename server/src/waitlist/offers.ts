import {HOUR_MS, waitlistLimits} from '@physio/contract';
import {emitWaitlistChanged} from '../appointments/offerHolds';
import {tellEntry} from '../appointments/openOffers';
import {reserve} from '../appointments/reserve';
import {notify} from '../notifications/notify';
import {type Change} from '../platform/change';
import {insertMany} from '../platform/database/bulk';
import type {Row} from '../platform/database/schema';
import {groupBy} from '../platform/groupBy';
import {readDiary} from '../scheduling/diaryStore';
import {freeStretches, spanFrom} from '../scheduling/slots';
import {overlaps, spanOf, subtract} from '../scheduling/spans';
import {zoneNamed} from '../scheduling/zones';
import {matchesFor, readWaiters, type Match} from './matches';
import {offerDeadline} from './offerTimes';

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
export async function offerFreedTime(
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
