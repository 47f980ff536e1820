import {MINUTE_MS} from '@physio/contract';
import {dayOf} from '@/components/kit';
import {useServerNow} from '@/hooks';

export function useToday(): string {
  return dayOf(useServerNow(MINUTE_MS));
}
