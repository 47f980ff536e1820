import {useCallback, useState} from 'react';
import {addDays, clampDay, weekOf, weekStart} from '@/components/kit';
import {
  firstFreeDay,
  landingDay,
  type DayAim,
  type SlotDays,
} from '@/domain/picker/slotDays';
import type {LoadedDays} from './useSlotDays';

interface ShownDay {
  day: string;
  /** The day's times, or else the next free day, are not known yet. */
  isPending: boolean;
  /** The week on show needs days that are not loaded. */
  needsMore: boolean;
  show: (day: string) => void;
  /** Shows this day if it is free, or else its week's first free day. */
  showWeekOf: (day: string) => void;
}

const exactly = (day: string): DayAim => ({day, from: day, to: day});

/** Opens on `wanted` if it is free, or else on the first free day from its week on, and seeks one again when `filterKey` changes. */
export function useShownDay(
  {today, lastDay, isLoaded, query}: LoadedDays,
  days: SlotDays,
  filterKey: string,
  wanted = today,
): ShownDay {
  const [aim, setAim] = useState({
    day: wanted,
    from: weekStart(wanted),
    to: lastDay,
  });
  const [aimedFor, setAimedFor] = useState(filterKey);
  const show = useCallback((chosen: string) => setAim(exactly(chosen)), []);
  // Until the day aimed at is loaded, a nearer one must not stand in for it.
  const isAimLoaded = isLoaded(clampDay(aim.day, today, lastDay));
  const day = clampDay(
    isAimLoaded ? landingDay(days, aim) : aim.day,
    today,
    lastDay,
  );

  if (aimedFor !== filterKey) {
    setAimedFor(filterKey);
    setAim({day, from: today, to: lastDay});
  } else if (aim.from !== aim.to && days.has(day) && !query.isFetching) {
    // Once landed, a live update must not turn the day under the patient's thumb.
    setAim(exactly(day));
  }

  const isPending = !firstFreeDay(days, day) && !isLoaded(lastDay);
  return {
    day,
    isPending,
    needsMore: isPending || !weekOf(day).every(isLoaded),
    show,
    showWeekOf: chosen => {
      const from = weekStart(chosen);
      setAim({day: chosen, from, to: addDays(from, 6)});
    },
  };
}
