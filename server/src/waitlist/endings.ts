import {sql} from 'kysely';
import {serviceOf} from '../appointments/move';
import {
  closeOffer,
  openOffers,
  tellEntry,
  type OpenOffer,
} from '../appointments/openOffers';
import {readVisit} from '../appointments/store';
import {notify} from '../notifications/notify';
import {type Change} from '../platform/change';
import {readDiary} from '../scheduling/diaryStore';
import {withoutVisitAt, type Diary} from '../scheduling/slots';
import {judgePatientStart} from '../scheduling/startCheck';
import {
  dismissEntries,
  endEntries,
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

export async function closeLapsedOffers(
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
export async function withdrawSpoiltOffers(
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
export async function endServedEntries(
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

export async function endFinishedEntries(
  change: Change,
  specialistId: string,
): Promise<void> {
  const finished = entriesWithVisits(change.trx)
    .select('entry.id')
    .where('entry.specialistId', '=', specialistId)
    .where(sql<boolean>`not ${isWaiting(change.now)}`);
  await dismissEntries(change, sql`id in ${finished}`);
}
