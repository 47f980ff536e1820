import type {ApiError} from '@physio/contract';
import {useState} from 'react';
import {conflictsOf, type Conflicts} from '@/domain/calendar/conflicts';
import type {Diary} from '@/domain/calendar/diaryDay';
import {
  readTime,
  typedTime,
  type ReadTime,
  type TypedTime,
} from '@/domain/calendar/visitTime';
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
  /** The visit or the block that gives way. */
  leavingId?: string;
}

/** The time that a specialist enters for a visit, checked against the diary as it is typed. */
export function useVisitTime({
  start,
  durationMin,
  usualMin,
  leavingId,
}: Options): VisitTime {
  const [typed, setTyped] = useState(() => typedTime(start, durationMin));
  const [chosenStart, setChosenStart] = useState(start);
  const [refusal, setRefusal] = useState<ApiError>();
  const diary = useDiary(typed.day).currentData;
  const read = readTime(typed, usualMin, chosenStart);

  function change(fields: Partial<TypedTime>): void {
    setTyped(before => ({...before, ...fields}));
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
