import {addDays, dayOf} from '@/components/kit';
import {i18n} from '@/i18n';
import {formatStart, formatStartTime} from '@/domain/picker/practiceClock';

/** "Today, 14:30", "Tomorrow, 09:00" or "Wed 13 Jan, 14:30" */
export function formatSoon(start: string, today: string): string {
  const day = dayOf(start);
  if (day > addDays(today, 1)) return formatStart(start);
  return i18n.t('format.dateTime', {
    date: i18n.t(day === today ? 'today' : 'tomorrow'),
    time: formatStartTime(start),
  });
}
