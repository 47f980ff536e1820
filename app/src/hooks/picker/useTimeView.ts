import type {DayPart, SuitableTimes} from '@physio/contract';
import {useCallback, useMemo, useState} from 'react';
import {ANY_TIME, isAnyTime, keyOfTimes} from '@/domain/picker/suitableTimes';
import {useSuitableTimes} from './useSuitableTimes';

export type TimeView = 'mine' | 'any' | DayPart;

interface ViewedTimes {
  view: TimeView;
  hasOwn: boolean;
  times: SuitableTimes;
  setView: (view: TimeView) => void;
}

/** Which times the picker shows: the patient's own, all, or one part of the day. */
export function useTimeView(): ViewedTimes {
  const saved = useSuitableTimes();
  // A view that was chosen by hand lasts until the saved times change.
  const basis = keyOfTimes(saved);
  const [chosen, setChosen] = useState<{view: TimeView; basis: string}>();
  const setView = useCallback(
    (view: TimeView) => setChosen({view, basis}),
    [basis],
  );
  const hasOwn = !isAnyTime(saved);
  const usual = hasOwn ? 'mine' : 'any';
  const view = chosen?.basis === basis ? chosen.view : usual;

  const times = useMemo(() => {
    if (view === 'mine') return saved;
    return view === 'any' ? ANY_TIME : {weekdays: [], dayParts: [view]};
  }, [view, saved]);
  return {view, hasOwn, times, setView};
}
