import {
  DAY_MS,
  HOUR_MS,
  limits,
  MINUTE_MS,
  type SlotList,
} from '@physio/contract';
import {skipToken} from '@reduxjs/toolkit/query';
import dayjs from 'dayjs';
import {useMemo, useState} from 'react';
import {useGetSlotsQuery} from '@/api';
import {addDays, dayOf} from '@/components/kit';
import {allStarts, groupByDay, type SlotDays} from '@/domain/picker/slotDays';
import {useDiaryWatch, useServerNow, type QueryResult} from '@/hooks';

export interface SlotSource {
  specialistId: string;
  serviceId: string;
  /** Whose own visits to leave out. The account's holder unless given. */
  patientId?: string;
  /** The visit being moved. Its present start is not offered. */
  moving?: {id: string; start: string};
}

export interface LoadedDays {
  days: SlotDays;
  offsets: SlotList['offsets'];
  today: string;
  lastDay: string;
  isLoaded: (day: string) => boolean;
  /** The latest request, for its loading and error states. */
  query: QueryResult<SlotList>;
  /** Extends the first days to every day that can be booked. */
  loadRest: (() => void) | null;
}

const midnight = (day: string): string => dayjs(day).toISOString();

/** The days that a picker asks for first. */
export function firstStretch(today: string): {from: string; to: string} {
  return {
    from: midnight(today),
    to: midnight(addDays(today, limits.defaultSlotRangeDays)),
  };
}

/** Free times by day, kept current while the diary changes and time passes. */
export function useSlotDays(source: SlotSource): LoadedDays {
  const {specialistId, serviceId, patientId, moving} = source;
  const now = useServerNow(MINUTE_MS);
  const today = dayOf(now);
  const lastDay = dayOf(now + limits.bookingHorizonDays * DAY_MS);
  const stretch = firstStretch(today);
  const firstStretchEnd = dayOf(stretch.to);
  const [wantsAll, setWantsAll] = useState(false);
  useDiaryWatch(specialistId);

  const request = {
    specialistId,
    serviceId,
    patientId,
    movingId: moving?.id,
    ...stretch,
  };
  const all = useGetSlotsQuery(
    wantsAll ? {...request, to: midnight(addDays(lastDay, 1))} : skipToken,
  );
  const first = useGetSlotsQuery(all.currentData ? skipToken : request);
  const list = all.currentData ?? first.currentData;
  const isComplete = all.currentData !== undefined || list?.nextSlot === null;

  const earliest = now + limits.minNoticeHours * HOUR_MS;
  const starts = useMemo(() => (list ? allStarts(list) : []), [list]);
  const firstOpen = starts.findIndex(at => Date.parse(at) >= earliest);
  const movingFrom = moving && Date.parse(moving.start);
  const days = useMemo(() => {
    const open = firstOpen === -1 ? [] : starts.slice(firstOpen);
    return groupByDay(
      open.filter(start => Date.parse(start) !== movingFrom),
      new Set(list?.best),
    );
  }, [list, starts, firstOpen, movingFrom]);

  return {
    days,
    offsets: list?.offsets ?? [],
    today,
    lastDay,
    isLoaded: day => isComplete || (!!list && day < firstStretchEnd),
    query: wantsAll && list ? all : first,
    loadRest: list && !isComplete && !wantsAll ? () => setWantsAll(true) : null,
  };
}
