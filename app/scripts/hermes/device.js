// Stands in for the native modules of a British phone in `settings.zone`.
export const getTimeZone = () => globalThis.settings.zone;
export const getLocales = () => [
  {languageTag: 'en-GB', languageCode: 'en', countryCode: 'GB'},
];
export const getCountry = () => 'GB';
export const getCurrencies = () => ['GBP'];
export const uses24HourClock = () => true;
export const usesMetricSystem = () => true;

export const hasNetwork = () => true;
export const discardPhoto = async () => undefined;

export function createAsyncStorage() {
  const rows = new Map();
  return {
    setItem: async (key, text) => void rows.set(key, text),
    removeItem: async key => void rows.delete(key),
    getAllKeys: async () => [...rows.keys()],
    getMany: async keys =>
      Object.fromEntries(keys.map(key => [key, rows.get(key)])),
  };
}
