import type {DiaryEdit} from '@physio/contract';
import {visitsAhead} from '../appointments/cancel';
import {cancelMany} from '../appointments/cancelMany';
import type {AppointmentRow} from '../appointments/lifecycle';
import {idsOf} from '../appointments/store';
import {viewAppointments} from '../appointments/views';
import type {Change} from '../platform/change';
import type {Caller} from '../platform/context';
import {Refusal} from '../platform/errors';
import {loadDiary} from '../scheduling/diaryStore';
import {workingWindows, type Diary} from '../scheduling/slots';
import {overlaps, spanOf, subtract, type Span} from '../scheduling/spans';

async function resolveCovered(
  change: Change,
  specialist: Caller,
  {overVisits = 'keep', cancelVisitIds = [], keepVisitIds = []}: DiaryEdit,
  covered: AppointmentRow[],
): Promise<string[]> {
  const ids = idsOf(covered);
  if (ids.length === 0 || overVisits === 'keep') return ids;
  const decided = new Set([...cancelVisitIds, ...keepVisitIds]);
  if (overVisits === 'ask' || ids.some(id => !decided.has(id))) {
    throw new Refusal(
      'visits_affected',
      'This covers booked visits. Keep them, or cancel and refund them',
      {visits: await viewAppointments(change.trx, specialist, ids, change.now)},
    );
  }
  const kept = new Set(keepVisitIds);
  await cancelMany(
    change,
    specialist.id,
    covered.filter(visit => !kept.has(visit.id)),
  );
  return ids;
}

/** For time off and blocks. Returns the ids of the visits in the closed time that have not started. */
export async function closeTime(
  change: Change,
  specialist: Caller,
  edit: DiaryEdit,
  closed: Span[],
): Promise<string[]> {
  const visits = await visitsAhead(change, specialist.id);
  const covered = visits.filter(visit =>
    closed.some(span => overlaps(spanOf(visit), span)),
  );
  return resolveCovered(change, specialist, edit, covered);
}

function timeOutsideHours(diary: Diary, visit: AppointmentRow): number {
  const span = spanOf(visit);
  const windows = [...workingWindows(diary, span, visit.mode)];
  return [...subtract([span], windows)].reduce(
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
  const visits = await visitsAhead(change, specialist.id);
  const range = {
    start: now.getTime(),
    end: (visits.at(-1)?.endsAt ?? now).getTime(),
  };
  const before = await loadDiary(trx, specialist.id, range);
  await write();
  const after = await loadDiary(trx, specialist.id, range);
  const covered = visits.filter(
    visit => timeOutsideHours(after, visit) > timeOutsideHours(before, visit),
  );
  return resolveCovered(change, specialist, edit, covered);
}
