import {DAY_MS, MINUTE_MS} from '@physio/contract';
import {
  keepStarts,
  rankStarts,
  SUGGESTIONS,
  type Preference,
} from '../scheduling/suggestions';
import {zoneNamed} from '../scheduling/zones';
import {
  areTooClose,
  findClashes,
  freeStartsWithin,
  type Claim,
  type ClaimView,
} from './claims';

const NEAR_DAYS = [-1, 1, -2, 2, -3, 3];

/**
 * What to suggest in place of one date of a course: other times on that day,
 * then the same time on a near day. The last place is kept for another day.
 */
export function courseAlternatives(
  view: ClaimView,
  claim: Claim,
  wanted: number,
): number[] {
  const zone = zoneNamed(view.diary.timeZone);
  const day = zone.dayAt(wanted);
  const minute = zone.minuteAt(wanted);
  const others = claim.starts.filter(start => start !== wanted);
  const courseDays = new Set(
    [...others, ...(claim.courseStarts ?? [])].map(start => zone.dayAt(start)),
  );

  const thatDay = {
    start: zone.instantAt(day, 0),
    end: zone.instantAt(day + 1, 0),
  };
  const sameDay = keepStarts(
    freeStartsWithin(view, claim, thatDay),
    start =>
      start !== wanted &&
      !others.some(other => areTooClose(view, claim, other, start)),
  );
  const sameTime = others.filter(start => zone.minuteAt(start) === minute);
  const nearDays = NEAR_DAYS.filter(shift => !courseDays.has(day + shift))
    .map(shift => zone.instantAt(day + shift, minute))
    .filter(start => start % MINUTE_MS === 0 && start >= view.request.now)
    .filter(start => {
      const starts = [...sameTime, start].sort((a, b) => a - b);
      return !findClashes(view, {...claim, starts}).some(
        clash => clash.start === start,
      );
    });

  const preference: Preference = {
    suits: view.suits,
    distance: start =>
      Math.abs(start - wanted) + (zone.dayAt(start) === day ? 0 : DAY_MS),
  };
  const ofThatDay = rankStarts(
    sameDay,
    preference,
    SUGGESTIONS - Math.min(1, nearDays.length),
  );
  return rankStarts(
    {
      slots: [...ofThatDay, ...nearDays],
      best: sameDay.best.filter(start => ofThatDay.includes(start)),
    },
    preference,
  );
}
