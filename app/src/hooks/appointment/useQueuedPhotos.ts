import type {PhotoItem} from '@/api';
import {useOutbox} from '@/hooks';

/** A visit's photos that wait or were refused. */
export function useQueuedPhotos(appointmentId: string): PhotoItem[] {
  return useOutbox({names: ['attachPhoto'], appointmentId}).filter(
    item => item.status !== 'done',
  );
}
