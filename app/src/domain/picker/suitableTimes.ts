import {
  DAY_PART_TIMES,
  DAY_PARTS,
  EVERY_WEEKDAY,
  suits,
  WHOLE_DAY,
  windowsOf,
  type DayPart,
  type SuitableTimes,
  type SuitableWindow,
} from '@physio/contract';
import {WEEKDAYS} from '@/components/kit';

export const ANY_TIME: SuitableTimes = {weekdays: [], dayParts: []};

/** Some weekdays, with either parts of the day or exact times. An empty list leaves its side open. */
export interface TimeRule {
  weekdays: number[];
  dayParts: DayPart[];
  exact?: {from: string; to: string};
}

/** Choosing every option is the same as choosing none. */
function narrowing<Value>(
  all: readonly Value[],
  chosen: readonly Value[],
): Value[] {
  const kept = all.filter(value => chosen.includes(value));
  return kept.length === all.length ? [] : kept;
}

function spans(
  window: SuitableWindow,
  {from, to}: {from: string; to: string},
): boolean {
  return window.from === from && window.to === to;
}

/** Saved times as the form shows them: parts of the same days are one rule. */
export function rulesOf(times: SuitableTimes): TimeRule[] {
  const rules: TimeRule[] = [];
  for (const window of windowsOf(times)) {
    const weekdays = narrowing<number>(WEEKDAYS, window.weekdays);
    const part = DAY_PARTS.find(each => spans(window, DAY_PART_TIMES[each]));
    const sibling = rules.find(
      rule =>
        rule.dayParts.length > 0 && rule.weekdays.join() === weekdays.join(),
    );
    if (part && sibling) sibling.dayParts.push(part);
    else if (part) rules.push({weekdays, dayParts: [part]});
    else if (spans(window, WHOLE_DAY)) rules.push({weekdays, dayParts: []});
    else
      rules.push({
        weekdays,
        dayParts: [],
        exact: {from: window.from, to: window.to},
      });
  }
  return rules.map(rule => ({
    ...rule,
    dayParts: narrowing(DAY_PARTS, rule.dayParts),
  }));
}

function isOpen({weekdays, dayParts, exact}: TimeRule): boolean {
  return !exact && weekdays.length === 0 && dayParts.length === 0;
}

/** A lone rule with no exact times keeps the short form, which every client reads. */
export function timesOf(entered: readonly TimeRule[]): SuitableTimes {
  const rules = entered
    .map(({weekdays, dayParts, exact}) => ({
      weekdays: narrowing<number>(WEEKDAYS, weekdays),
      dayParts: exact ? [] : narrowing(DAY_PARTS, dayParts),
      exact,
    }))
    .filter(rule => !isOpen(rule));
  const [first, second] = rules;
  if (!first) return ANY_TIME;
  if (!second && !first.exact)
    return {weekdays: first.weekdays, dayParts: first.dayParts};
  const windows = rules.flatMap(({weekdays, dayParts, exact}) =>
    exact
      ? [{weekdays: weekdays.length > 0 ? weekdays : EVERY_WEEKDAY, ...exact}]
      : windowsOf({weekdays, dayParts}),
  );
  return {...ANY_TIME, windows};
}

export function isAnyTime(times: SuitableTimes): boolean {
  const rules = rulesOf(times);
  return rules.length === 0 || rules.some(isOpen);
}

/** The same for two choices that mean the same. */
export function keyOfTimes(times: SuitableTimes): string {
  return JSON.stringify(isAnyTime(times) ? [] : rulesOf(times));
}

/** On the device's clock. */
export function suitsStart(
  windows: readonly SuitableWindow[],
  start: string | number,
): boolean {
  const at = new Date(start);
  return suits(windows, at.getDay(), at.getHours() * 60 + at.getMinutes());
}
