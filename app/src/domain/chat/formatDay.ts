import {serverNow} from '@/api';
import {addDays, dayOf} from '@/components/kit';
import {i18n} from '@/i18n';
import {formatDate, formatDateWithYear, formatTime} from '@/i18n/format';

/** "Today", "Yesterday", "Wed 13 Jan" or "13 Jan 2026" */
export function formatDay(sentAt: string): string {
  const [day, today] = [dayOf(sentAt), dayOf(serverNow())];
  if (day === today) return i18n.t('today');
  if (day === addDays(today, -1)) return i18n.t('chat:thread.yesterday');
  const sameYear = day.slice(0, 4) === today.slice(0, 4);
  return sameYear ? formatDate(sentAt) : formatDateWithYear(sentAt);
}

/** The time today, and the day before that. */
export function formatLatest(sentAt: string): string {
  const isToday = dayOf(sentAt) === dayOf(serverNow());
  return isToday ? formatTime(sentAt) : formatDay(sentAt);
}
