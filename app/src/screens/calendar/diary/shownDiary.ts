import {useMemo} from 'react';
import {diaryDay, type Diary, type DiaryDay} from '@/domain/calendar/diaryDay';
import type {QueryResult} from '@/hooks';
import type {Routes} from '@/navigation/routes';
import type {OnEntryPress} from './EntryBox';

/** What the day, week and month views share. */
export interface ShownDiary {
  day: string;
  today: string;
  now: number;
  query: QueryResult<Diary>;
  /** Draws to scale. Otherwise the same facts are a list. */
  toScale: boolean;
  show: (place: NonNullable<Routes['Calendar']>) => void;
  onEntryPress: OnEntryPress;
}

/** These dates as the diary has them, or nothing until it has loaded. */
export function useDiaryDays(
  {query: {currentData: diary}, now}: ShownDiary,
  dates: readonly string[],
): DiaryDay[] {
  const key = dates.join();
  return useMemo(
    () => (diary ? key.split(',').map(date => diaryDay(date, diary, now)) : []),
    [diary, key, now],
  );
}
