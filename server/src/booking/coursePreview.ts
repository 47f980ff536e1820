import type {CoursePreview, CoursePreviewInput} from '@physio/contract';
import {NEAR_DAYS_MS, readBookingFacts} from '../appointments/bookingFacts';
import {requireOwnChoices} from '../appointments/change';
import {findClashes, viewFor} from '../appointments/claims';
import {courseAlternatives} from '../appointments/courseAlternatives';
import {claimOf, requireBookable} from '../appointments/reserve';
import type {Caller, Context} from '../platform/context';
import {toIsoMinutes} from '../scheduling/days';
import {zoneNamed, type Zone} from '../scheduling/zones';
import {patientIdFor} from './book';
import {startsToExtend} from './courses';

/** The first `count` starts of a weekly pattern, which keeps its times on the practice's clock. */
export function repeatWeekly(
  zone: Zone,
  firstStarts: number[],
  count: number,
  everyWeeks = 1,
): number[] {
  const starts = Array.from({length: count}, (_, round) =>
    firstStarts.map(first => zone.daysAfter(first, 7 * everyWeeks * round)),
  );
  return [...new Set(starts.flat())].sort((a, b) => a - b).slice(0, count);
}

export async function previewCourse(
  {db, clock}: Context,
  actor: Caller,
  input: CoursePreviewInput,
): Promise<CoursePreview> {
  const now = clock.now();
  const {serviceId, count, everyWeeks, courseId} = input;
  requireOwnChoices(actor, input);
  const patientId = patientIdFor(actor, input.patientId);
  const firstStarts = input.firstStarts.map(start => Date.parse(start));
  // The practice's zone is among the facts. UTC is near enough to say which days they must cover.
  const roughStarts = repeatWeekly(
    zoneNamed('UTC'),
    firstStarts,
    count,
    everyWeeks,
  );
  const facts = await readBookingFacts(
    db,
    actor,
    {serviceId, patientId, starts: roughStarts},
    now,
  );
  requireBookable(facts, actor);

  const zone = zoneNamed(facts.diary.timeZone);
  const starts = repeatWeekly(zone, firstStarts, count, everyWeeks);
  const courseStarts = courseId
    ? await startsToExtend(
        db,
        actor,
        courseId,
        {serviceId, patientId, count},
        now,
      )
    : [];
  const claim = {
    ...claimOf(facts, {...input, actor, patientId, starts}),
    courseStarts,
  };
  const view = viewFor(facts, claim, now);
  const clashing = findClashes(view, claim).map(clash => clash.start);
  return {
    visits: starts.map(start => ({
      start: new Date(start).toISOString(),
      free: !clashing.includes(start),
      alternatives: clashing.includes(start)
        ? toIsoMinutes(courseAlternatives(view, claim, start))
        : [],
    })),
    offsets: zone.offsetsOver({
      start: starts[0]! - NEAR_DAYS_MS,
      end: starts.at(-1)! + NEAR_DAYS_MS,
    }),
  };
}
