import {getCurrencies, getLocales, getTimeZone} from 'react-native-localize';
import {deviceCurrency, deviceLocale, deviceTimeZone} from '.';

test("a traveller's new zone is seen without a restart", () => {
  expect(deviceTimeZone()).toBe('Europe/London');
  getTimeZone.mockReturnValueOnce('Asia/Tokyo');
  expect(deviceTimeZone()).toBe('Asia/Tokyo');
});

test("a new zone pushes Hermes's 32 cached spans of offsets out, and the same zone does not", () => {
  deviceTimeZone();
  const asked = jest.spyOn(Date.prototype, 'getTimezoneOffset');
  deviceTimeZone();
  expect(asked).not.toHaveBeenCalled();

  getTimeZone.mockReturnValueOnce('Asia/Tokyo');
  deviceTimeZone();
  const days = asked.mock.contexts.map(date => date.getTime() / 86_400_000);
  asked.mockRestore();
  const apart = days.filter((day, index) => day - days[index - 1] > 19);
  expect(apart.length).toBeGreaterThan(32);
});

test('a phone that names no locale or currency gets defaults', () => {
  expect([deviceLocale(), deviceCurrency()]).toEqual(['en-GB', 'GBP']);
  getLocales.mockReturnValueOnce([]);
  getCurrencies.mockReturnValueOnce([]);
  expect([deviceLocale(), deviceCurrency()]).toEqual(['en-US', 'USD']);
});
