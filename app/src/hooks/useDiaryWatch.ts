import {useEffect} from 'react';
import {liveLink} from '@/store/sync';

/** While mounted, this specialist's slots and profile refetch as the diary changes. */
export function useDiaryWatch(specialistId: string | undefined): void {
  useEffect(
    () => (specialistId ? liveLink.watch(specialistId) : undefined),
    [specialistId],
  );
}
