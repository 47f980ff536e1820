import {windowsOf, type SlotQuery} from '@physio/contract';
import {skipToken} from '@reduxjs/toolkit/query';
import {useGetSlotsQuery} from '@/api';
import {allStarts} from '@/domain/picker/slotDays';
import {suitsStart} from '@/domain/picker/suitableTimes';
import {useSuitableTimes} from '@/hooks/picker/useSuitableTimes';

/** The free starts before `to` that suit the patient, soonest first. Undefined until they are known. */
export function useSuitableStarts(
  query: (SlotQuery & {specialistId: string; to: string}) | typeof skipToken,
): string[] | undefined {
  const windows = windowsOf(useSuitableTimes());
  const list = useGetSlotsQuery(query).currentData;
  return list && allStarts(list).filter(start => suitsStart(windows, start));
}
