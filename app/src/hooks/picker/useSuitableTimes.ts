import type {SuitableTimes} from '@physio/contract';
import {ANY_TIME} from '@/domain/picker/suitableTimes';
import {useOutbox} from '@/hooks';
import {useMeIfSignedIn} from '@/hooks/useMe';

/** The times that suit the user, with a change that waits to be sent. */
export function useSuitableTimes(): SuitableTimes {
  const saved = useMeIfSignedIn()?.suitableTimes ?? ANY_TIME;
  const waiting = useOutbox({names: ['updateMe'], status: 'waiting'}).flatMap(
    item => item.request.body?.suitableTimes ?? [],
  );
  return waiting.at(-1) ?? saved;
}
