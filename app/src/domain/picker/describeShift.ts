import {MINUTE_MS} from '@physio/contract';
import dayjs from 'dayjs';
import {dayOf} from '@/components/kit';
import {i18n} from '@/i18n';
import {formatDuration} from '@/i18n/format';

/** How a start lies to the one wanted: "45 min later" or "2 days earlier". */
export function describeShift(wanted: string, start: string): string {
  const minutes = (Date.parse(start) - Date.parse(wanted)) / MINUTE_MS;
  const days = Math.abs(dayjs(dayOf(start)).diff(dayOf(wanted), 'day'));
  const amount =
    days === 0
      ? formatDuration(Math.abs(minutes))
      : i18n.t('search:alternatives.days', {count: days});
  const direction = minutes < 0 ? 'earlier' : 'later';
  return i18n.t(`search:alternatives.${direction}`, {amount});
}
