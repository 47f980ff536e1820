import {i18n} from '@/i18n';
import {formatTime} from '@/i18n/format';
import {formatStart} from '@/domain/picker/practiceClock';

/** "Wed 13 Jan, 14:30–15:15", with a repeated hour told apart. */
export function formatSpan(start: string, end: string | number): string {
  return i18n.t('format.range', {
    from: formatStart(start),
    to: formatTime(end),
  });
}
