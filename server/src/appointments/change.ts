import type {AppointmentChange} from '@physio/contract';
import {transactOnce, type Change} from '../platform/change';
import {later} from '../platform/clock';
import type {Caller, Context} from '../platform/context';
import {Refusal} from '../platform/errors';
import {diaryChanged, rememberEnd} from '../scheduling/diaryChanges';
import {cancel, cancelLapsed} from './cancel';
import {requireFreeToMove, requireRoomForRequest} from './claimTime';
import {
  refundsOnCancel,
  requireAllowed,
  rulesFor,
  type AppointmentRow,
} from './lifecycle';
import {amend, partiesOf, readOwnVisit, readVisit} from './store';

/** Runs `work` on the caller's own visit, as it stands under both locks. */
export async function withOwnVisit<Result>(
  ctx: Context,
  caller: Caller,
  id: string,
  work: (change: Change, visit: AppointmentRow) => Promise<Result>,
): Promise<Result> {
  const parties = partiesOf(await readOwnVisit(ctx.db, caller, id));
  return transactOnce(ctx, caller, parties, async change => {
    await cancelLapsed(change, parties);
    return work(change, await readVisit(change.trx, id));
  });
}

async function move(
  change: Change,
  visit: AppointmentRow,
  by: Caller,
  start: Date,
): Promise<void> {
  requireAllowed({action: 'reschedule'}, visit, by.role, change.now);
  const {specialistId, patientId, startsAt: leaving} = visit;
  if (start.getTime() === leaving.getTime()) return;
  const lengthMs = visit.endsAt.getTime() - leaving.getTime();
  await requireFreeToMove(change, visit, start);
  // Payment confirms any time; a specialist's word was for the old one.
  const asksAgain =
    by.role === 'patient' &&
    visit.status === 'confirmed' &&
    visit.paymentMethod !== 'online';
  if (asksAgain) await requireRoomForRequest(change, patientId, false);
  await amend(
    change,
    visit,
    {
      startsAt: start,
      endsAt: later(start, lengthMs),
      status: asksAgain ? 'requested' : visit.status,
      movedBySpecialist: by.role === 'specialist',
    },
    {kind: 'moved', by, fromStart: leaving, toStart: start},
  );
  await rememberEnd(change, visit, 'visit');
  await diaryChanged(change, specialistId);
}

async function setStatus(
  change: Change,
  visit: AppointmentRow,
  by: Caller,
  status: NonNullable<AppointmentChange['status']>,
  expectRefund: boolean | undefined,
): Promise<void> {
  rulesFor({status}, by.role);
  if (visit.status === status) return;
  const action = requireAllowed({status}, visit, by.role, change.now);
  if (status !== 'cancelled') {
    await amend(change, visit, {status}, {kind: status, by});
    // A confirmed visit no longer lapses.
    if (visit.lapsesAt) await diaryChanged(change, visit.specialistId);
    return;
  }
  const refund = refundsOnCancel(visit, by.role, change.now);
  if (expectRefund && !refund && visit.paymentStatus === 'paid') {
    throw new Refusal(
      'refund_changed',
      'The deadline for a refund has passed. Nothing was cancelled',
    );
  }
  const byWhom = by.role === 'patient' ? 'by_patient' : 'by_specialist';
  const reason = action === 'decline' ? 'declined' : byWhom;
  await cancel(change, visit, {reason, refund, by});
}

export async function changeAppointment(
  ctx: Context,
  by: Caller,
  id: string,
  {status, start, notes, expectRefund, expectedStart}: AppointmentChange,
): Promise<void> {
  await withOwnVisit(ctx, by, id, async (change, visit) => {
    if (
      expectedStart &&
      Date.parse(expectedStart) !== visit.startsAt.getTime()
    ) {
      throw new Refusal(
        'action_not_allowed',
        'This visit has moved since you saw it. Check its new time first',
      );
    }
    if (status) return setStatus(change, visit, by, status, expectRefund);
    if (start) return move(change, visit, by, new Date(start));
    requireAllowed({action: 'edit_notes'}, visit, by.role, change.now);
    await amend(
      change,
      visit,
      {notes: notes || null},
      {kind: 'notes_edited', by},
    );
  });
}
