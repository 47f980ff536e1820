import type {AppointmentChange} from '@physio/contract';
import type {Change} from '../platform/change';
import type {Caller, Context} from '../platform/context';
import {Refusal} from '../platform/errors';
import {cancel} from './cancel';
import {
  isPaidOnline,
  refundsOnCancel,
  requireAllowed,
  rulesFor,
  type AppointmentRow,
} from './lifecycle';
import {move} from './move';
import {linkParties} from './pairs';
import {amend, requestedWith} from './store';
import {withOwnVisit} from './withOwnVisit';

/** Only a specialist chooses a length, or a time that is closed. */
export function requireOwnChoices(
  {role}: Caller,
  {
    durationMin,
    outsideHours,
  }: Pick<AppointmentChange, 'durationMin' | 'outsideHours'>,
): void {
  if (role !== 'specialist' && (durationMin !== undefined || outsideHours))
    throw new Refusal(
      'forbidden',
      'Only the specialist can set a length, or a time outside their hours',
    );
}

/** Cancels visits for one of their parties, and refunds each by its own deadline. */
export async function cancelAsParty(
  change: Change,
  visits: AppointmentRow[],
  by: Caller,
): Promise<void> {
  const reason = by.role === 'patient' ? 'by_patient' : 'by_specialist';
  await cancel(change, visits, {
    reason,
    by,
    refund: visit => refundsOnCancel(visit, by.role, change.now),
  });
}

async function setStatus(
  change: Change,
  visit: AppointmentRow,
  by: Caller,
  status: NonNullable<AppointmentChange['status']>,
  expectRefund: boolean | undefined,
): Promise<void> {
  const {trx, now} = change;
  rulesFor({status}, by.role);
  if (visit.status === status) return;
  const action = requireAllowed({status}, visit, by.role, now);
  switch (action) {
    // One answer holds for all the visits that were asked for in one step.
    case 'confirm':
      await amend(
        change,
        await requestedWith(trx, visit),
        {status},
        {kind: 'confirmed', by},
      );
      return linkParties(change, visit, {trusted: true});
    case 'decline':
      return cancel(change, await requestedWith(trx, visit), {
        reason: 'declined',
        by,
      });
    case 'cancel':
      if (
        expectRefund &&
        isPaidOnline(visit) &&
        !refundsOnCancel(visit, by.role, now)
      ) {
        throw new Refusal(
          'refund_changed',
          'The deadline for a refund has passed. Nothing was cancelled',
        );
      }
      return cancelAsParty(change, [visit], by);
    default:
      await amend(
        change,
        [visit],
        {status},
        {kind: action === 'undo_mark' ? 'mark_undone' : status, by},
      );
  }
}

/** The money changes hands at the practice, so the ledger and the gateway never see it. */
async function setPaidAtVisit(
  change: Change,
  visit: AppointmentRow,
  by: Caller,
  isPaid: boolean,
): Promise<void> {
  const action = isPaid ? 'mark_paid' : 'undo_paid';
  const paymentStatus = isPaid ? 'paid' : 'none';
  rulesFor({action}, by.role);
  if (
    visit.paymentMethod === 'at_visit' &&
    visit.paymentStatus === paymentStatus
  )
    return;
  requireAllowed({action}, visit, by.role, change.now);
  await amend(
    change,
    [visit],
    {paymentStatus},
    {kind: isPaid ? 'paid' : 'paid_undone', by},
  );
}

async function setNotes(
  change: Change,
  visit: AppointmentRow,
  by: Caller,
  {notes, expectedNotes}: AppointmentChange,
): Promise<void> {
  requireAllowed({action: 'edit_notes'}, visit, by.role, change.now);
  const stored = visit.notes ?? '';
  if ((expectedNotes ?? stored) !== stored && notes !== stored) {
    throw new Refusal(
      'notes_changed',
      'These notes were changed on another device, so yours are not saved yet',
      {notes: stored},
    );
  }
  await amend(
    change,
    [visit],
    {notes: notes || null},
    {kind: 'notes_edited', by},
  );
}

export async function changeAppointment(
  ctx: Context,
  by: Caller,
  id: string,
  input: AppointmentChange,
): Promise<void> {
  const {status, start, expectedStart, paidAtVisit, notes} = input;
  await withOwnVisit(ctx, by, id, async (change, visit) => {
    requireOwnChoices(by, input);
    if (
      expectedStart &&
      Date.parse(expectedStart) !== visit.startsAt.getTime()
    ) {
      throw new Refusal(
        'action_not_allowed',
        'This visit has moved since you saw it. Check its new time first',
      );
    }
    if (status) return setStatus(change, visit, by, status, input.expectRefund);
    if (paidAtVisit !== undefined)
      return setPaidAtVisit(change, visit, by, paidAtVisit);
    if (notes !== undefined) return setNotes(change, visit, by, input);
    return move(change, visit, by, {
      ...input,
      start: new Date(start ?? visit.startsAt).getTime(),
    });
  });
}
