import type {Mode} from '@physio/contract';
import type {ColumnType} from 'kysely';
import type {Owned} from './booking';

interface HoursColumns {
  startTime: string;
  endTime: string;
  mode: Mode | null;
}

export interface DiaryTables {
  availabilityRules: Owned & HoursColumns & {weekday: number};
  extraHours: Owned & HoursColumns & {date: string};
  timeOff: Owned & {startDate: string; endDate: string};
  blocks: Owned & {startsAt: Date; endsAt: Date; label: string | null};
  repeatingBlocks: Owned & {
    firstDate: string;
    lastDate: string | null;
    everyWeeks: number;
    startMin: number;
    endMin: number;
    skippedDates: ColumnType<never, string[] | undefined, string[]>;
    label: string | null;
  };
  busyTimes: {calendarId: string; specialistId: string; minutes: number[]};
  formerEnds: {
    specialistId: string;
    startsAt: Date | null;
    endsAt: Date;
    ofVisit: boolean;
  };
  openings: {
    serviceId: string;
    specialistId: string;
    mode: Mode;
    durationMin: number;
    priceMinor: number;
    currency: string;
    newPrecedence: number;
    returningPrecedence: number;
    starts: number[];
  };
  nearOpenings: {minute: number; specialistId: string};
}
