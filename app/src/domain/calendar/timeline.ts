import type {Stretch} from '@physio/contract';
import {holdsPatient, type DiaryDay, type DiaryEntry} from './diaryDay';
import {minutesAfter, minutesOf} from './stretches';

const USUAL_HOURS = {from: 9 * 60, to: 17 * 60};
/** A block this long closes the day, and does not stretch its drawing. */
const LONG_BLOCK_MIN = 8 * 60;
const TAP_STEP_MIN = 30;
/** A tap near a gap's end still leaves room for a usual visit. */
const TAP_ROOM_MIN = 45;

/** Minutes on the device's clock since the day's midnight. */
export interface Minutes {
  from: number;
  to: number;
}

/** An entry's place: when, and which of the lanes that entries which overlap share. */
export interface Placed extends Minutes {
  entry: DiaryEntry;
  lane: number;
  lanes: number;
}

export function clockMinutes(instant: string | number): number {
  const date = new Date(instant);
  return date.getHours() * 60 + date.getMinutes();
}

function onClock(stretch: Stretch): Minutes {
  const [from, to] = [
    clockMinutes(stretch.start),
    clockMinutes(stretch.end) || 24 * 60,
  ];
  // Across the hour that repeats in autumn, an end can read earlier than its start.
  return {from, to: to > from ? to : from + minutesOf(stretch)};
}

/** The whole hours that hold these days' working time and appointments. */
export function hoursToDraw(days: readonly DiaryDay[]): Minutes {
  const shapesDay = (entry: DiaryEntry): boolean =>
    holdsPatient(entry) ||
    (entry.kind === 'block' && minutesOf(entry) < LONG_BLOCK_MIN);
  const spans = days
    .flatMap(({hours, entries}) => [...hours, ...entries.filter(shapesDay)])
    .map(onClock);
  if (spans.length === 0) return USUAL_HOURS;
  return {
    from: Math.floor(Math.min(...spans.map(span => span.from)) / 60) * 60,
    to: Math.ceil(Math.max(...spans.map(span => span.to)) / 60) * 60,
  };
}

/** Entries that overlap stand side by side, so that none hides another. */
export function placeEntries(
  entries: readonly DiaryEntry[],
  drawn: Minutes,
): Placed[] {
  const placed = entries
    .map(entry => {
      const {from, to} = onClock(entry);
      return {
        entry,
        from: Math.max(from, drawn.from),
        to: Math.min(to, drawn.to),
        lane: 0,
        lanes: 1,
      };
    })
    .filter(({from, to}) => from < to)
    .sort((a, b) => a.from - b.from);

  let group: Placed[] = [];
  let laneEnds: number[] = [];
  for (const next of placed) {
    if (laneEnds.every(end => end <= next.from)) [group, laneEnds] = [[], []];
    const freeLane = laneEnds.findIndex(end => end <= next.from);
    next.lane = freeLane < 0 ? laneEnds.length : freeLane;
    laneEnds[next.lane] = next.to;
    group.push(next);
    for (const member of group) member.lanes = laneEnds.length;
  }
  return placed;
}

/** The start that a tap so many minutes into a gap means: the half hour above it, or the gap's own start. */
export function tappedStart(gap: Stretch, minutesIn: number): string {
  const {from, to} = onClock(gap);
  const latest = Math.min(from + minutesIn, to - TAP_ROOM_MIN);
  const mark = Math.floor(latest / TAP_STEP_MIN) * TAP_STEP_MIN;
  // A sliver before the visit would be of no use to anyone.
  return mark - from < TAP_STEP_MIN
    ? gap.start
    : minutesAfter(gap.start, mark - from);
}
