import {
  getCurrencies,
  getLocales,
  getTimeZone,
  uses24HourClock,
  usesMetricSystem,
} from 'react-native-localize';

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
