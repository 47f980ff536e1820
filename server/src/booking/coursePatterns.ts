import {DAY_MS, type Pattern, type PatternQuery} from '@physio/contract';
import {readBookingFacts} from '../appointments/bookingFacts';
import {viewFor, type ClaimView} from '../appointments/claims';
import {claimOf, requireBookable} from '../appointments/reserve';
import type {Caller, Context} from '../platform/context';
import {groupBy} from '../platform/groupBy';
import {toIsoMinutes} from '../scheduling/days';
import {findStarts, type Starts} from '../scheduling/slots';
import {judgePatientStart} from '../scheduling/startCheck';
import {keepStarts, rankStarts, SUGGESTIONS} from '../scheduling/suggestions';
import {zoneNamed} from '../scheduling/zones';
import {repeatWeekly} from './coursePreview';

/** A pattern begins in one of this many weeks from the first suitable time. */
const FIRST_WEEKS = 3;

interface Candidate {
  firstStarts: number[];
  /** What the order goes by, lowest first. */
  score: number[];
}

function* choose<Item>(items: Item[], count: number): Generator<Item[]> {
  if (count === 0) yield [];
  for (let index = 0; count > 0 && index <= items.length - count; index++) {
    for (const rest of choose(items.slice(index + 1), count - 1))
      yield [items[index]!, ...rest];
  }
}

function byScore(a: Candidate, b: Candidate): number {
  return (
    a.score.map((value, index) => value - b.score[index]!).find(Boolean) ?? 0
  );
}

/** Lowest when the days lie evenly around the week. */
function unevenness(days: number[]): number {
  return days.reduce(
    (sum, day, index) => sum + ((days[index + 1] ?? days[0]! + 7) - day) ** 2,
    0,
  );
}

/** For each set of weekdays, its patterns from best to worst. `week` holds suitable starts only. */
function patternsFrom(
  view: ClaimView,
  week: Starts,
  {perWeek, count}: PatternQuery,
): Candidate[][] {
  const zone = zoneNamed(view.diary.timeZone);
  const verdicts = new Map<number, boolean>();
  const isLost = (start: number): boolean => {
    if (!verdicts.has(start))
      verdicts.set(
        start,
        judgePatientStart(view.diary, view.request, start).code !== 'free',
      );
    return verdicts.get(start)!;
  };
  const clashesOf = (firstStarts: number[], visits: number): number =>
    repeatWeekly(zone, firstStarts, visits).filter(isLost).length;

  const starts = [...new Set([...week.slots, ...week.best])].sort(
    (a, b) => a - b,
  );
  const clashes = new Map(
    starts.map(start => [
      start,
      clashesOf([start], Math.ceil(count / perWeek)),
    ]),
  );
  const byDay = groupBy(starts, start => zone.dayAt(start));
  const minutes = [...new Set(starts.map(start => zone.minuteAt(start)))];
  // On each day, the start with the fewest clashes that is nearest to each time of day.
  const nearest = new Map(
    [...byDay].map(([day, ofDay]) => {
      const choices = keepStarts(week, start => ofDay.includes(start));
      const pick = (minute: number): number =>
        rankStarts(
          choices,
          {
            suits: view.suits,
            distance: start =>
              clashes.get(start)! * DAY_MS +
              Math.abs(zone.minuteAt(start) - minute),
          },
          1,
        )[0]!;
      return [day, minutes.map(pick)];
    }),
  );

  return [...choose([...byDay.keys()], Math.min(perWeek, count))].map(days => {
    const distinct = new Map(
      minutes
        .map((_, index) => days.map(day => nearest.get(day)![index]!))
        .map(firstStarts => [firstStarts.join(), firstStarts]),
    );
    return [...distinct.values()]
      .map(firstStarts => ({
        firstStarts,
        score: [
          clashesOf(firstStarts, count),
          unevenness(days),
          new Set(firstStarts.map(start => zone.minuteAt(start))).size,
          firstStarts.filter(start => !week.best.includes(start)).length,
          firstStarts[0]!,
        ],
      }))
      .sort(byScore);
  });
}

/** "Find times for me". */
export async function suggestPatterns(
  {db, clock}: Context,
  account: Caller,
  query: PatternQuery,
): Promise<Pattern[]> {
  const now = clock.now();
  const wanted = {
    ...query,
    patientId: query.patientId ?? account.id,
    starts: [now.getTime()],
  };
  const facts = await readBookingFacts(db, account, wanted, now);
  requireBookable(facts, account);
  const view = viewFor(facts, claimOf(facts, {...wanted, actor: account}), now);
  const zone = zoneNamed(view.diary.timeZone);
  const suitable = keepStarts(findStarts(view.diary, view.request), view.suits);
  const firstDay = zone.dayAt(suitable.slots[0] ?? now.getTime());

  for (let weeksAhead = 0; weeksAhead < FIRST_WEEKS; weeksAhead++) {
    const week = keepStarts(
      suitable,
      start => Math.floor((zone.dayAt(start) - firstDay) / 7) === weeksAhead,
    );
    const byWeekdays = patternsFrom(view, week, query);
    if (byWeekdays.length === 0) continue;
    // Other weekdays are a more useful second choice than another time on the same ones.
    const leaders = byWeekdays.map(([best]) => best!).sort(byScore);
    const runnersUp = byWeekdays
      .flatMap(patterns => patterns.slice(1))
      .sort(byScore);
    return [...leaders, ...runnersUp]
      .slice(0, SUGGESTIONS)
      .sort(byScore)
      .map(({firstStarts, score}) => ({
        firstStarts: toIsoMinutes(firstStarts),
        clashes: score[0]!,
      }));
  }
  return [];
}
