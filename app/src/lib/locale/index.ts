import {
  getCurrencies,
  getLocales,
  getTimeZone,
  uses24HourClock,
  usesMetricSystem,
} from 'react-native-localize';
import {getWeekStartByLocale} from 'weekstart';

// Read on every call: a traveller's zone changes while the app is open.

/** A BCP 47 tag such as "en-GB". */
export function deviceLocale(): string {
  return getLocales()[0]?.languageTag ?? 'en-US';
}

/** An IANA name such as "Europe/London". */
export function deviceTimeZone(): string {
  return getTimeZone();
}

/** An ISO 4217 code such as "GBP". */
export function deviceCurrency(): string {
  return getCurrencies()[0] ?? 'USD';
}

/** Phones let their owner choose this apart from the language. */
export function deviceUses24HourClock(): boolean {
  return uses24HourClock();
}

export function deviceUsesMetricSystem(): boolean {
  return usesMetricSystem();
}

/** The weekday on which the locale's weeks begin. 0 is Sunday. */
export function deviceFirstWeekday(): number {
  return getWeekStartByLocale(deviceLocale());
}
