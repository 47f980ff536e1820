import type {DiaryEdit} from '@physio/contract';
import {cancelAndRefund, visitsAhead} from '../appointments/cancel';
import type {AppointmentRow} from '../appointments/lifecycle';
import {viewAppointments} from '../appointments/views';
import {transactOnce, type Change} from '../platform/change';
import type {Caller, Context} from '../platform/context';
import type {Db} from '../platform/database/schema';
import {Refusal} from '../platform/errors';
import {diaryChanged} from '../scheduling/diaryChanges';
import {readDiary} from '../scheduling/diaryStore';
import {workingWindows, type Diary} from '../scheduling/slots';
import {
  merge,
  overlaps,
  spanOf,
  subtract,
  type Span,
} from '../scheduling/spans';

export async function requireProfile(db: Db, userId: string): Promise<void> {
  const profile = await db
    .selectFrom('specialistProfiles')
    .select('userId')
    .where('userId', '=', userId)
    .executeTakeFirst();
  if (!profile)
    throw new Refusal('profile_required', 'Save your profile first');
}

/** A change to a specialist's own offer, after which slots are worked out anew. */
export function changeOffer<Result>(
  ctx: Context,
  specialist: Caller,
  work: (change: Change) => Promise<Result>,
): Promise<Result> {
  return transactOnce(ctx, specialist, [], async change => {
    await requireProfile(change.trx, specialist.id);
    const result = await work(change);
    await diaryChanged(change, specialist.id);
    return result;
  });
}

async function resolveCovered(
  change: Change,
  specialist: Caller,
  {overVisits = 'keep', cancelVisitIds}: DiaryEdit,
  covered: AppointmentRow[],
): Promise<string[]> {
  const ids = covered.map(visit => visit.id);
  if (ids.length === 0 || overVisits === 'keep') return ids;
  if (overVisits === 'ask' || ids.some(id => !cancelVisitIds?.includes(id))) {
    throw new Refusal(
      'visits_affected',
      'This covers booked visits. Keep them, or cancel and refund them',
      {visits: await viewAppointments(change.trx, specialist, ids, change.now)},
    );
  }
  await cancelAndRefund(change, covered, 'by_specialist', specialist);
  return ids;
}

/** For time off and blocks. Returns the ids of the visits in the closed time. */
export async function closeTime(
  change: Change,
  specialist: Caller,
  edit: DiaryEdit,
  closed: Span,
): Promise<string[]> {
  const visits = await visitsAhead(change, specialist.id);
  const covered = visits.filter(visit => overlaps(spanOf(visit), closed));
  return resolveCovered(change, specialist, edit, covered);
}

function timeOutsideHours(diary: Diary, visit: Span): number {
  const windows = merge([...workingWindows(diary, visit)]);
  return [...subtract([visit], windows)].reduce(
    (total, {start, end}) => total + end - start,
    0,
  );
}

/** For hours. Returns the ids of the visits that `write` leaves outside them. */
export async function reshapeHours(
  change: Change,
  specialist: Caller,
  edit: DiaryEdit,
  write: () => Promise<unknown>,
): Promise<string[]> {
  const {trx, now} = change;
  const before = await readDiary(trx, specialist.id, now);
  await write();
  await diaryChanged(change, specialist.id);
  const after = await readDiary(trx, specialist.id, now);
  const covered = (await visitsAhead(change, specialist.id)).filter(visit => {
    const span = spanOf(visit);
    return timeOutsideHours(after, span) > timeOutsideHours(before, span);
  });
  return resolveCovered(change, specialist, edit, covered);
}
