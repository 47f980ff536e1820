import {currencyDigits, DAY_MS, HOUR_MS} from '@physio/contract';
import {
  deviceLocale,
  deviceTimeZone,
  deviceUses24HourClock,
  deviceUsesMetricSystem,
} from '@/lib/locale';
import {i18n} from './index';

/**
 * An instant, or a 'YYYY-MM-DD' day. A day is the same in every zone; an
 * instant is shown in the device's zone unless another is given.
 */
export type When = string | number | Date;

const PLAIN_DAY = /^\d{4}-\d{2}-\d{2}$/;
const KILOMETRES_PER_MILE = 1.609344;
const A_SUNDAY = Date.UTC(2023, 0, 1);

let settings: {locale: string; zone: string; is24Hour: boolean} | undefined;

/** Asked once for all that is drawn together, as each is a call into the system. */
function device(): NonNullable<typeof settings> {
  if (!settings) {
    settings = {
      locale: deviceLocale(),
      zone: deviceTimeZone(),
      is24Hour: deviceUses24HourClock(),
    };
    void Promise.resolve().then(() => (settings = undefined));
  }
  return settings;
}

/** Building a formatter costs far more than using one, most of all on Hermes. */
function cached<Options, Formatter>(
  create: (locale: string, options: Options) => Formatter,
): (options: Options) => Formatter {
  const formatters = new Map<string, Formatter>();
  return options => {
    const {locale} = device();
    const key = locale + JSON.stringify(options);
    const formatter = formatters.get(key) ?? create(locale, options);
    formatters.set(key, formatter);
    return formatter;
  };
}

const dateFormatter = cached(
  (locale, options: Intl.DateTimeFormatOptions) =>
    new Intl.DateTimeFormat(locale, options),
);
const numberFormatter = cached(
  (locale, options: Intl.NumberFormatOptions) =>
    new Intl.NumberFormat(locale, options),
);

function format(
  when: When,
  options: Intl.DateTimeFormatOptions,
  zone = device().zone,
): string {
  const timeZone =
    typeof when === 'string' && PLAIN_DAY.test(when) ? 'UTC' : zone;
  // The month grids and the date fields are Gregorian, whatever the locale's own calendar.
  return dateFormatter({...options, timeZone, calendar: 'gregory'}).format(
    new Date(when),
  );
}

function clockOptions(): Intl.DateTimeFormatOptions {
  return device().is24Hour
    ? {hour: '2-digit', minute: '2-digit', hourCycle: 'h23'}
    : {hour: 'numeric', minute: '2-digit', hourCycle: 'h12'};
}

/** "Wed 13 Jan" */
export function formatDate(when: When, zone?: string): string {
  return format(when, {weekday: 'short', day: 'numeric', month: 'short'}, zone);
}

/** "Wednesday 13 January" */
export function formatLongDate(when: When, zone?: string): string {
  return format(when, {weekday: 'long', day: 'numeric', month: 'long'}, zone);
}

/** "13 Jan 2027" */
export function formatDateWithYear(when: When, zone?: string): string {
  return format(when, {day: 'numeric', month: 'short', year: 'numeric'}, zone);
}

/** "13" for a 'YYYY-MM-DD' day, in the digits that the locale's dates have. */
export function formatDayNumber(day: string): string {
  return formatNumber(Number(day.slice(-2)));
}

/** "13 Jan" */
export function formatDayAndMonth(when: When): string {
  return format(when, {day: 'numeric', month: 'short'});
}

/** "January 2027" */
export function formatMonth(when: When, zone?: string): string {
  return format(when, {month: 'long', year: 'numeric'}, zone);
}

/** "Wed 13 Jan – Fri 15 Jan", or one date when both are the same day. */
export function formatDateRange(first: When, last: When): string {
  if (formatDateWithYear(first) === formatDateWithYear(last))
    return formatDate(first);
  return i18n.t('format.dateRange', {
    from: formatDate(first),
    to: formatDate(last),
  });
}

/** "14:30", or "2:30 PM" with a space that never breaks. */
export function formatTime(when: When, zone?: string): string {
  return format(when, clockOptions(), zone).replace(/\s/g, '\u00a0');
}

/** "01:30 BST", which tells apart the two runs of a repeated hour. */
export function formatTimeWithZone(when: When, zone?: string): string {
  return format(when, {...clockOptions(), timeZoneName: 'short'}, zone);
}

/** A wall-clock 'HH:mm' in the device's style: "14:30" or "2:30 PM". */
export function formatClock(time: string): string {
  return formatTime(`2000-01-01T${time}:00Z`, 'UTC');
}

/** "14:00" or "2 PM", for the edge of a timeline. */
export function formatHour(hour: number): string {
  const options = clockOptions();
  const minute = device().is24Hour ? options.minute : undefined;
  return format(hour * HOUR_MS, {...options, minute}, 'UTC');
}

/** "14:30–15:15" */
export function formatTimeRange(start: When, end: When, zone?: string): string {
  return i18n.t('format.range', {
    from: formatTime(start, zone),
    to: formatTime(end, zone),
  });
}

/** "Wed 13 Jan, 14:30" */
export function formatDateTime(when: When, zone?: string): string {
  return i18n.t('format.dateTime', {
    date: formatDate(when, zone),
    time: formatTime(when, zone),
  });
}

/** "Wed 13 Jan, 14:30–15:15" */
export function formatDateTimeRange(
  start: When,
  end: When,
  zone?: string,
): string {
  return i18n.t('format.dateTime', {
    date: formatDate(start, zone),
    time: formatTimeRange(start, end, zone),
  });
}

/** Weekday 0 is Sunday. */
export function formatWeekday(
  weekday: number,
  length: 'long' | 'short' = 'long',
): string {
  return format(A_SUNDAY + weekday * DAY_MS, {weekday: length}, 'UTC');
}

/** "45 min", "2 h" or "1 h 30 min" */
export function formatDuration(totalMinutes: number): string {
  const rounded = Math.round(totalMinutes);
  const hours = Math.floor(rounded / 60);
  const minutes = rounded % 60;
  if (hours === 0) return i18n.t('format.minutes', {minutes});
  if (minutes === 0) return i18n.t('format.hours', {hours});
  return i18n.t('format.hoursMinutes', {hours, minutes});
}

export function formatNumber(value: number, decimals = 0): string {
  return numberFormatter({
    minimumFractionDigits: decimals,
    maximumFractionDigits: decimals,
  }).format(value);
}

/** "2.4 km" or "12 km"; in miles where the device uses them. */
export function formatDistance(kilometres: number): string {
  const metric = deviceUsesMetricSystem();
  const value = metric ? kilometres : kilometres / KILOMETRES_PER_MILE;
  const distance = numberFormatter({
    maximumFractionDigits: value < 10 ? 1 : 0,
  }).format(value);
  return i18n.t(metric ? 'format.kilometres' : 'format.miles', {distance});
}

/** "£48" or "£45.50" */
export function formatPrice(minor: number, currency: string): string {
  const digits = currencyDigits(currency);
  const amount = minor / 10 ** digits;
  const shown = Number.isInteger(amount) ? 0 : digits;
  return numberFormatter({
    style: 'currency',
    currency,
    minimumFractionDigits: shown,
    maximumFractionDigits: shown,
  }).format(amount);
}

/** "Knee • Pain 6", without the parts that do not apply. */
export function joinParts(...parts: (string | false | undefined)[]): string {
  return parts.filter(Boolean).join(i18n.t('format.separator'));
}
