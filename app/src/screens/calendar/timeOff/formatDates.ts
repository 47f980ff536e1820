import {serverNow} from '@/api';
import {dayOf} from '@/components/kit';
import {i18n} from '@/i18n';
import {formatDateRange, formatDateWithYear} from '@/i18n/format';

/** Time off's dates. Beyond this year they show theirs, so that a mistyped one is seen. */
export function formatDates(startDate: string, endDate: string): string {
  const thisYear = dayOf(serverNow()).slice(0, 4);
  if (endDate.startsWith(thisYear)) return formatDateRange(startDate, endDate);
  const [from, to] = [
    formatDateWithYear(startDate),
    formatDateWithYear(endDate),
  ];
  return from === to ? from : i18n.t('format.dateRange', {from, to});
}
