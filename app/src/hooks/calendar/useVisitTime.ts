import type {ApiError} from '@physio/contract';
import {useState} from 'react';
import {serverNow} from '@/api';
import {conflictsOf, type Conflicts} from '@/domain/calendar/conflicts';
import {
  diaryDay,
  freeStarts,
  type Diary,
  type DiaryDay,
} from '@/domain/calendar/diaryDay';
import {
  readTime,
  typedTime,
  type ReadTime,
  type TypedTime,
} from '@/domain/calendar/visitTime';
import {timeOn} from '@/domain/calendar/wallClock';
import {useDiary} from './useDiary';

export interface VisitTime extends ReadTime {
  typed: TypedTime;
  change: (change: Partial<TypedTime>) => void;
  /** Takes the day and the time of an instant, and keeps the length. */
  choose: (start: string) => void;
  diary: Diary | undefined;
  conflicts: Conflicts | undefined;
  /** The server's refusal of this time. It goes when the time changes. */
  refusal: ApiError | undefined;
  setRefusal: (error: ApiError | undefined) => void;
}

interface Options {
  start: string;
  /** A length to begin with, in place of the usual one. */
  durationMin?: number;
  usualMin: number;
  /** Until a time is chosen, it is the first on the chosen day at which the usual length is free. */
  findsTime?: boolean;
  /** The visit or the block that gives way. */
  leavingId?: string;
}

/** The time that a specialist enters for a visit, checked against the diary as it is typed. */
export function useVisitTime({
  start,
  durationMin,
  usualMin,
  findsTime = false,
  leavingId,
}: Options): VisitTime {
  const [entered, setTyped] = useState(() => typedTime(start, durationMin));
  const [chosenStart, setChosenStart] = useState(start);
  const [refusal, setRefusal] = useState<ApiError>();
  const [isFinding, setIsFinding] = useState(findsTime);
  const diary = useDiary(entered.day).currentData;
  // The day is looked at once, or a time that was just read out to a patient could shift unnoticed.
  const [seen, setSeen] = useState<DiaryDay>();
  if (isFinding && diary && seen?.day !== entered.day)
    setSeen(diaryDay(entered.day, diary, serverNow()));
  const [found] =
    isFinding && seen?.day === entered.day ? freeStarts(seen, usualMin) : [];
  const typed = found
    ? {...entered, time: timeOn(entered.day, found)}
    : entered;
  const read = readTime(typed, usualMin, found ?? chosenStart);

  function change(fields: Partial<TypedTime>): void {
    setTyped({...typed, ...fields});
    if ((fields.time ?? fields.length) !== undefined) setIsFinding(false);
    setRefusal(undefined);
  }

  return {
    ...read,
    typed,
    change,
    choose(instant) {
      const {day, time} = typedTime(instant);
      setChosenStart(instant);
      change({day, time});
    },
    diary,
    conflicts:
      diary && read.wanted && conflictsOf(diary, read.wanted, leavingId),
    refusal,
    setRefusal,
  };
}
