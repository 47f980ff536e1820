import {
  limits,
  type Appointment,
  type Block,
  type DiaryView,
  type Stretch,
  type TimeOff,
} from '@physio/contract';
import {
  cutTo,
  minutesAfter,
  minutesOf,
  nextMark,
  overlaps,
  stretchFrom,
  subtract,
  totalMinutes,
} from './stretches';
import {instantAt, wholeDay} from './wallClock';

/** Free time that is under way starts at the next round time. */
const ROUND_MIN = 5;

export type HeldOffer = DiaryView['offers'][number];

/** Time that a booking, a move or a block will take once it leaves the outbox. */
export interface UnsentTime extends Stretch {
  title: string;
}

export interface Diary extends DiaryView {
  visits: readonly Appointment[];
  unsent: readonly UnsentTime[];
  /** The visits that have a change in the outbox. */
  changingIds: readonly string[];
}

type Subject =
  | {
      kind: 'visit';
      visit: Appointment;
      isOverBusy: boolean;
      isChanging: boolean;
    }
  | {kind: 'block'; block: Block}
  | {kind: 'offer'; offer: HeldOffer}
  | {kind: 'unsent'; title: string}
  | {kind: 'busy'}
  | {kind: 'free'};

/** One thing in a day of the diary. Its times are cut to that day. */
export type DiaryEntry = Stretch & Subject;

export interface DiaryDay {
  day: string;
  /** In time order. */
  entries: DiaryEntry[];
  hours: Stretch[];
  timeOff: TimeOff[];
  visitCount: number;
  bookedMin: number;
  freeMin: number;
}

/** What a day of the device's calendar holds. */
export function diaryDay(day: string, diary: Diary, now: number): DiaryDay {
  const bounds = wholeDay(day);
  const noon = stretchFrom(instantAt(day, '12:00'), 1);
  const ahead = cutTo(bounds, {
    start: nextMark(now, ROUND_MIN),
    end: bounds.end,
  });
  const inDay = <Item extends Stretch>(items: readonly Item[]): Item[] =>
    items.filter(item => overlaps(item, bounds));
  const entriesOf = <Item extends Stretch>(
    items: readonly Item[],
    subjectOf: (item: Item) => Subject,
  ): DiaryEntry[] =>
    inDay(items).map(item => ({...subjectOf(item), ...cutTo(bounds, item)}));

  const busy = inDay(diary.busy);
  const standing = inDay(diary.visits).filter(
    visit => visit.status !== 'cancelled',
  );
  const visits = entriesOf(standing, visit => ({
    kind: 'visit',
    visit,
    isOverBusy:
      Date.parse(visit.end) > now && busy.some(time => overlaps(time, visit)),
    isChanging: diary.changingIds.includes(visit.id),
  }));
  const free = subtract(inDay(diary.free), diary.unsent)
    .map(stretch => cutTo(ahead, stretch))
    .filter(stretch => minutesOf(stretch) >= limits.minDurationMin);

  return {
    day,
    entries: [
      ...visits,
      ...entriesOf(diary.unsent, ({title}) => ({kind: 'unsent', title})),
      ...entriesOf(diary.offers, offer => ({kind: 'offer', offer})),
      ...entriesOf(diary.blocks, block => ({kind: 'block', block})),
      ...entriesOf(busy, () => ({kind: 'busy'})),
      ...entriesOf(free, () => ({kind: 'free'})),
    ].sort((a, b) => Date.parse(a.start) - Date.parse(b.start)),
    hours: inDay(diary.hours).map(stretch => cutTo(bounds, stretch)),
    // From another zone, time off reaches into two days. It belongs to the one that it mostly covers.
    timeOff: diary.timeOff.filter(entry => overlaps(entry, noon)),
    visitCount: visits.length,
    bookedMin: totalMinutes(visits),
    freeMin: totalMinutes(free),
  };
}

/** No hours, no time off, and nothing booked. */
export function isClosed({hours, timeOff, entries}: DiaryDay): boolean {
  return hours.length + timeOff.length === 0 && !entries.some(holdsPatient);
}

export function holdsPatient({kind}: DiaryEntry): boolean {
  return kind === 'visit' || kind === 'offer' || kind === 'unsent';
}

/** From 0 to 1. Time that has passed is no longer free, so up to today it goes by the hours. */
export function fullnessOf(
  {day, bookedMin, freeMin, hours}: DiaryDay,
  today: string,
): number {
  const room = day > today ? bookedMin + freeMin : totalMinutes(hours);
  return bookedMin && bookedMin / Math.max(bookedMin, room);
}

/** The starts at which a visit of this length fits the day's free time, stepping through each gap. */
export function freeStarts({entries}: DiaryDay, durationMin: number): string[] {
  return entries
    .filter(entry => entry.kind === 'free')
    .flatMap(gap =>
      Array.from(
        {length: Math.floor(minutesOf(gap) / durationMin)},
        (_, step) => minutesAfter(gap.start, step * durationMin),
      ),
    );
}
