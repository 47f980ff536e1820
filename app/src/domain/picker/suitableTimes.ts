import {DAY_PARTS, type SuitableTimes} from '@physio/contract';
import {WEEKDAYS} from '@/components/kit';
import {i18n} from '@/i18n';
import {formatWeekday} from '@/i18n/format';

export const ANY_TIME: SuitableTimes = {weekdays: [], dayParts: []};

/** Choosing every option is the same as choosing none. */
function narrowing<Value>(
  all: readonly Value[],
  chosen: readonly Value[],
): Value[] {
  const kept = all.filter(value => chosen.includes(value));
  return kept.length === all.length ? [] : kept;
}

export function tidyTimes({weekdays, dayParts}: SuitableTimes): SuitableTimes {
  return {
    weekdays: narrowing<number>(WEEKDAYS, weekdays),
    dayParts: narrowing(DAY_PARTS, dayParts),
  };
}

export function isAnyTime(times: SuitableTimes): boolean {
  const {weekdays, dayParts} = tidyTimes(times);
  return weekdays.length === 0 && dayParts.length === 0;
}

/** The same for two choices that mean the same. */
export function keyOfTimes(times: SuitableTimes): string {
  return JSON.stringify(tidyTimes(times));
}

/** "Mon, Wed • Evening" */
export function describeTimes(times: SuitableTimes): string {
  const {weekdays, dayParts} = tidyTimes(times);
  const separator = i18n.t('search:suitable.separator');
  const days = weekdays.map(day => formatWeekday(day, 'short'));
  const parts = dayParts.map(part => i18n.t(`search:dayPart.${part}`));
  return i18n.t('search:pair', {
    first: days.join(separator) || i18n.t('search:suitable.anyDay'),
    second: parts.join(separator) || i18n.t('search:suitable.anyTime'),
  });
}
