import {WHOLE_DAY, type SuitableTimes} from '@physio/contract';
import {i18n} from '@/i18n';
import {formatClock, formatWeekday, joinParts} from '@/i18n/format';
import {ANY_TIME, isAnyTime, rulesOf, type TimeRule} from './suitableTimes';

const t = i18n.getFixedT(null, 'search');

function describeExact({from, to}: NonNullable<TimeRule['exact']>): string {
  if (to === WHOLE_DAY.to)
    return t('suitable.after', {time: formatClock(from)});
  if (from === WHOLE_DAY.from)
    return t('suitable.before', {time: formatClock(to)});
  return i18n.t('format.range', {from: formatClock(from), to: formatClock(to)});
}

function describeRule({weekdays, dayParts, exact}: TimeRule): string {
  const separator = t('suitable.separator');
  const days = weekdays.map(day => formatWeekday(day, 'short'));
  const parts = dayParts.map(part => t(`dayPart.${part}`));
  return joinParts(
    days.join(separator) || t('suitable.anyDay'),
    exact
      ? describeExact(exact)
      : parts.join(separator) || t('suitable.anyTime'),
  );
}

/** "Mon, Wed • From 17:30, plus Sat • Morning" */
export function describeTimes(times: SuitableTimes): string {
  const rules = isAnyTime(times) ? [ANY_TIME] : rulesOf(times);
  return rules.map(describeRule).join(t('suitable.plus'));
}
