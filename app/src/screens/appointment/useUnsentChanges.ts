import type {OutboxItem} from '@/api';
import {useOutbox} from '@/hooks';

/** The outbox's writes about one visit, photos aside. */
export function useUnsentChanges(appointmentId: string): OutboxItem[] {
  return useOutbox({
    names: ['changeAppointment', 'fillSurvey', 'removePhoto', 'createReview'],
  }).filter(
    item =>
      appointmentId ===
      (item.name === 'createReview'
        ? item.request.body.appointmentId
        : item.appointmentId),
  );
}

/** Whether the server's list of actions will be out of date once this is sent. */
export function outdatesActions(item: OutboxItem): boolean {
  return (
    item.status === 'waiting' &&
    (item.name === 'createReview' ||
      item.name === 'fillSurvey' ||
      (item.name === 'changeAppointment' &&
        item.request.body?.notes === undefined))
  );
}
