import {call} from '@/api';
import {showToast} from '@/components/kit';
import {i18n} from '@/i18n';
import {openCalendarFile} from '@/lib/calendarFile';

export async function addToCalendar(
  endpoint: 'getCalendarFile' | 'getCourseCalendarFile',
  id: string,
): Promise<void> {
  const file = await call(endpoint, {params: {id}});
  if (file.error) return showToast(file.error.message, 'danger');
  await openCalendarFile(file.data).catch(() =>
    showToast(i18n.t('appointment:calendar.noApp'), 'danger'),
  );
}
