import {
  getCurrencies,
  getLocales,
  getTimeZone,
  uses24HourClock,
  usesMetricSystem,
} from 'react-native-localize';
import {getWeekStartByLocale} from 'weekstart';
import {forgetCachedOffsets} from './offsetCache';

// Read on every call: a traveller's zone changes while the app is open.

/** A BCP 47 tag such as "en-GB". */
export function deviceLocale(): string {
  return getLocales()[0]?.languageTag ?? 'en-US';
}

let zoneOfDate = getTimeZone();

/** An IANA name such as "Europe/London". Date agrees with it from then on. */
export function deviceTimeZone(): string {
  const zone = getTimeZone();
  if (zone !== zoneOfDate) forgetCachedOffsets();
  zoneOfDate = zone;
  return zone;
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
