import {DAY_MS, MINUTE_MS} from '@physio/contract';

/** 'YYYY-MM-DD' as days since 1970. */
export function dayNumber(date: string): number {
  return Date.parse(date) / DAY_MS;
}

export function dateOfDay(day: number): string {
  return new Date(day * DAY_MS).toISOString().slice(0, 10);
}

/** 0 is Sunday. Day 0 was a Thursday. */
export function weekdayOf(day: number): number {
  return (((day + 4) % 7) + 7) % 7;
}

const TIME_SUFFIXES = Array.from({length: DAY_MS / MINUTE_MS}, (_, minute) =>
  new Date(minute * MINUTE_MS).toISOString().slice(10),
);

/** For whole minutes. A Date for each would cost more than finding them. */
export function toIsoMinutes(instants: Iterable<number>): string[] {
  const texts: string[] = [];
  let day = NaN;
  let date = '';
  for (const instant of instants) {
    if (day !== Math.floor(instant / DAY_MS)) {
      day = Math.floor(instant / DAY_MS);
      date = dateOfDay(day);
    }
    texts.push(date + TIME_SUFFIXES[(instant - day * DAY_MS) / MINUTE_MS]!);
  }
  return texts;
}
