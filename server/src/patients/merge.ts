import {sql} from 'kysely';
import {emitPatientsChanged, type PatientRow} from '../access/patients';
import {cancelLapsed} from '../appointments/cancel';
import {passOnOffers} from '../appointments/openOffers';
import {linkParties} from '../appointments/pairs';
import {emitVisitsChanged, idsOf, partiesOf} from '../appointments/store';
import {viewAppointments} from '../appointments/views';
import {inboxChanged, notify} from '../notifications/notify';
import {transactOnce, type Change} from '../platform/change';
import type {Caller, Context} from '../platform/context';
import type {Db} from '../platform/database/schema';
import {invalidInput, Refusal} from '../platform/errors';
import {carryInvitation} from './invitations';
import {readKept} from './people';

/** Another record of the specialist's, or the patient who has claimed this one. */
async function readTarget(
  db: Db,
  specialist: Caller,
  recordId: string,
  intoId: string,
): Promise<PatientRow> {
  if (intoId === recordId)
    throw invalidInput({intoId: 'Choose another patient'});
  const claimant = await db
    .selectFrom('invitations')
    .innerJoin('patients', 'id', 'claimantId')
    .selectAll('patients')
    .where('recordId', '=', recordId)
    .where('claimantId', '=', intoId)
    .executeTakeFirst();
  return claimant ?? readKept(db, specialist, intoId);
}

/** The refusal lists the record's own visits, and says nothing of where the other patient is. */
async function makeRoom(
  change: Change,
  specialist: Caller,
  recordId: string,
  intoId: string,
): Promise<void> {
  const {trx, now} = change;
  const {rows} = await sql<{id: string; offerHoldId: string | null}>`
    select own.id, case when other.hold_reason = 'offer' then other.id end as offer_hold_id
    from appointments own
    join appointments other on other.patient_id = ${intoId} and other.status <> 'cancelled'
      and tstzrange(other.starts_at, other.ends_at) && tstzrange(own.starts_at, own.ends_at)
    where own.patient_id = ${recordId} and own.status <> 'cancelled'
  `.execute(trx);
  const clashing = rows.filter(row => !row.offerHoldId);
  if (clashing.length === 0)
    return passOnOffers(
      change,
      rows.map(row => row.offerHoldId!),
    );
  throw new Refusal(
    'patient_busy',
    'The patient has another visit at the same time. Move or cancel this one, and then merge',
    {visits: await viewAppointments(trx, specialist, idsOf(clashing), now)},
  );
}

/** Gives a record's visits, with their notes, to another patient, and deletes the record. */
export function mergeRecord(
  ctx: Context,
  specialist: Caller,
  recordId: string,
  intoId: string,
): Promise<void> {
  return transactOnce(ctx, specialist, [], async change => {
    const {trx} = change;
    const record = await readKept(trx, specialist, recordId);
    const target = await readTarget(trx, specialist, recordId, intoId);
    const parties = {
      patientId: intoId,
      accountId: target.accountId,
      specialistId: specialist.id,
    };
    change.requireLocks(partiesOf(parties));
    await cancelLapsed(change, partiesOf(parties));
    await makeRoom(change, specialist, recordId, intoId);
    if (!target.accountId) await carryInvitation(change, recordId, intoId);

    // What the practice cancelled by phone is no news on the patient's Home.
    const visits = await trx
      .updateTable('appointments')
      .set({patientId: intoId, accountId: target.accountId, noticeUntil: null})
      .where('patientId', '=', recordId)
      .returningAll()
      .execute();
    await linkParties(change, parties, {trusted: true});
    await trx
      .deleteFrom('caseloads')
      .where('patientId', '=', recordId)
      .execute();
    await trx.deleteFrom('patients').where('id', '=', recordId).execute();
    if (target.accountId) {
      // An account need not have a number, and the practice must not lose the one that it had.
      if (record.phone)
        await trx
          .updateTable('caseloads')
          .set({recordPhone: record.phone})
          .where('specialistId', '=', specialist.id)
          .where('patientId', '=', intoId)
          .execute();
      await notify(change, {
        kind: 'record',
        event: 'record_merged',
        refId: intoId,
        userId: target.accountId,
        fromId: specialist.id,
        byMail: true,
      });
    } else {
      await trx
        .updateTable('patients')
        .set({
          phone: target.phone ?? record.phone,
          birthYear: target.birthYear ?? record.birthYear,
        })
        .where('id', '=', intoId)
        .execute();
    }
    emitVisitsChanged(change, visits);
    emitPatientsChanged(change, ...partiesOf(parties));
    inboxChanged(change, specialist.id);
  });
}
