import * as localize from 'react-native-localize';
import {
  formatClock,
  formatDate,
  formatDateRange,
  formatDateTime,
  formatDistance,
  formatDuration,
  formatPrice,
  formatTime,
  formatTimeRange,
  formatTimeWithZone,
  formatWeekday,
} from './format';

const device = jest.mocked(localize);
const nextDrawing = () => new Promise(setImmediate);

beforeEach(() => {
  device.getTimeZone.mockReturnValue('Europe/London');
  device.uses24HourClock.mockReturnValue(true);
  device.usesMetricSystem.mockReturnValue(true);
});

test('shows an instant in the device zone, or in a given one', () => {
  const start = '2027-01-13T14:30:00Z';
  expect(formatDateTime(start)).toMatch(/^Wed,? 13 Jan, 14:30$/);
  expect(formatTimeRange(start, '2027-01-13T15:15:00Z')).toBe('14:30–15:15');
  expect(formatDateTime(start, 'Australia/Sydney')).toMatch(/14 Jan, 01:30$/);
});

test('follows the device into another zone, where a plain day stays put', async () => {
  expect(formatTime('2027-01-13T00:00:00Z')).toBe('00:00');
  device.getTimeZone.mockReturnValue('America/Los_Angeles');
  await nextDrawing();
  expect(formatTime('2027-01-13T00:00:00Z')).toBe('16:00');
  expect(formatDate('2027-01-13')).toMatch(/13 Jan$/);
  expect(formatWeekday(0)).toBe('Sunday');
});

test('tells the two runs of a repeated hour apart', () => {
  expect(formatTimeWithZone('2027-10-31T00:30:00Z')).toBe('01:30 BST');
  expect(formatTimeWithZone('2027-10-31T01:30:00Z')).toBe('01:30 GMT');
});

test("follows the device's choice of clock and units", async () => {
  expect(formatClock('09:05')).toBe('09:05');
  expect(formatDistance(2.44)).toBe('2.4 km');
  device.uses24HourClock.mockReturnValue(false);
  device.usesMetricSystem.mockReturnValue(false);
  await nextDrawing();
  expect(formatClock('14:30')).toBe('2:30\u00a0pm');
  expect(formatDistance(40)).toBe('25 mi');
});

test('shows a one-day range as one date', () => {
  expect(formatDateRange('2027-01-13', '2027-01-13')).not.toContain('–');
  expect(formatDateRange('2027-01-13', '2027-01-15')).toContain('–');
});

test.each([
  [45, '45\u00a0min'],
  [120, '2\u00a0h'],
  [90, '1\u00a0h 30\u00a0min'],
])('%d minutes read "%s"', (minutes, text) => {
  expect(formatDuration(minutes)).toBe(text);
});

test.each([
  [4800, 'GBP', /^£48$/],
  [4550, 'GBP', /^£45\.50$/],
  [4800, 'JPY', /¥4,800$/],
  [4550, 'KWD', /\s4\.550$/],
])('prices %d %s by the digits of the currency', (minor, currency, text) => {
  expect(formatPrice(minor, currency)).toMatch(text);
});
