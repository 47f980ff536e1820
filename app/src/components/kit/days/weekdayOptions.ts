import {formatWeekday} from '@/i18n/format';
import type {Option} from '../choices/option';
import {WEEKDAYS} from './days';

export function weekdayOptions(): Option<number>[] {
  return WEEKDAYS.map(value => ({
    value,
    label: formatWeekday(value, 'short'),
    'aria-label': formatWeekday(value),
  }));
}
