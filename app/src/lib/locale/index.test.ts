import {getCurrencies, getLocales, getTimeZone} from 'react-native-localize';
import {deviceCurrency, deviceLocale, deviceTimeZone} from '.';

test("a traveller's new zone is seen without a restart", () => {
  expect(deviceTimeZone()).toBe('Europe/London');
  getTimeZone.mockReturnValueOnce('Asia/Tokyo');
  expect(deviceTimeZone()).toBe('Asia/Tokyo');
});

test('a phone that names no locale or currency gets defaults', () => {
  expect([deviceLocale(), deviceCurrency()]).toEqual(['en-GB', 'GBP']);
  getLocales.mockReturnValueOnce([]);
  getCurrencies.mockReturnValueOnce([]);
  expect([deviceLocale(), deviceCurrency()]).toEqual(['en-US', 'USD']);
});
