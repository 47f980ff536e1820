import {MODES} from '@physio/contract';
import {transactOnce, type Change} from '../platform/change';
import type {Caller, Context} from '../platform/context';
import type {Db} from '../platform/database/schema';
import {Refusal} from '../platform/errors';
import {diaryChanged, type DiaryEffect} from '../scheduling/diaryChanges';
import {bookableReach, loadDiary, readDiary} from '../scheduling/diaryStore';
import {bookableRange, freeStretches, type Diary} from '../scheduling/slots';
import {merge, subtract} from '../scheduling/spans';

export async function requireProfile(db: Db, userId: string): Promise<void> {
  const profile = await db
    .selectFrom('specialistProfiles')
    .select('userId')
    .where('userId', '=', userId)
    .executeTakeFirst();
  if (!profile)
    throw new Refusal('profile_required', 'Save your profile first');
}

function vacatedBetween(before: Diary, after: Diary, now: number): DiaryEffect {
  const range = bookableRange(now);
  const endsOf = ({blocks, busy}: Diary): number[] =>
    [...blocks, ...busy].map(({end}) => end);
  const remaining = new Set(endsOf(after));
  return {
    formerEnds: endsOf(before)
      .filter(end => !remaining.has(end))
      .map(end => ({start: null, end, ofVisit: false})),
    // Visits report the time that they give back by themselves.
    freed: merge(
      MODES.flatMap(mode => [
        ...subtract(
          freeStretches({...after, visits: before.visits}, range, now, mode),
          [...freeStretches(before, range, now, mode)],
        ),
      ]),
    ),
  };
}

/**
 * Runs `work`, which may change anything that slots depend on but visits, and
 * then reports what it has done to the diary.
 */
export async function withDiaryEdit<Result>(
  change: Change,
  specialistId: string,
  work: () => Promise<Result>,
): Promise<Result> {
  const {trx, now} = change;
  change.requireLocks([specialistId]);
  const before = await readDiary(trx, specialistId, now);
  const result = await work();
  const after = await loadDiary(trx, specialistId, bookableReach(now));
  await diaryChanged(
    change,
    specialistId,
    vacatedBetween(before, after, now.getTime()),
  );
  return result;
}

/** A change that a specialist makes to their own hours, closures, services or settings. */
export function editDiary<Result>(
  ctx: Context,
  specialist: Caller,
  work: (change: Change) => Promise<Result>,
): Promise<Result> {
  return transactOnce(ctx, specialist, [], async change => {
    await requireProfile(change.trx, specialist.id);
    return withDiaryEdit(change, specialist.id, () => work(change));
  });
}
