import type {SuitableTimes} from '@physio/contract';
import {useMe, useOutbox} from '@/hooks';

/** The times that suit the user, with a change that waits to be sent. */
export function useSuitableTimes(): SuitableTimes {
  const saved = useMe().suitableTimes;
  const waiting = useOutbox({names: ['updateMe'], status: 'waiting'}).flatMap(
    item => item.request.body?.suitableTimes ?? [],
  );
  return waiting.at(-1) ?? saved;
}
