import {limits, type Service} from '@physio/contract';
import {isBooking, startsOf, type OutboxItem} from '@/api';
import {i18n} from '@/i18n';
import type {UnsentTime} from './diaryDay';
import {stretchFrom} from './stretches';

/** The times that waiting writes will take, so that they are not given away twice while offline. */
export function unsentTimes(
  waiting: readonly OutboxItem[],
  services: readonly Service[],
): UnsentTime[] {
  return waiting.flatMap(item => {
    const title = item.patientName ?? item.summary;
    if (isBooking(item)) {
      const {durationMin, serviceId} = item.request.body;
      const minutes =
        durationMin ??
        services.find(({id}) => id === serviceId)?.durationMin ??
        limits.minDurationMin;
      return startsOf(item).map(start => ({
        title,
        ...stretchFrom(start, minutes),
      }));
    }
    if (item.name === 'changeAppointment') {
      const {start, durationMin} = item.request.body ?? {};
      return start && durationMin
        ? [{title, ...stretchFrom(start, durationMin)}]
        : [];
    }
    if (item.name === 'addBlock' || item.name === 'editBlock') {
      const {start, end, label} = item.request.body;
      return [{title: label ?? i18n.t('calendar:block.blocked'), start, end}];
    }
    return [];
  });
}
