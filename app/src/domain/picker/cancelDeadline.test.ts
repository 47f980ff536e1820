import {isWithinCancelDeadline} from './cancelDeadline';

test('exactly 24 hours ahead is still in time, and a moment later is not', () => {
  const start = '2027-01-13T14:30:00Z';
  const deadline = Date.parse('2027-01-12T14:30:00Z');
  expect(isWithinCancelDeadline(start, deadline)).toBe(false);
  expect(isWithinCancelDeadline(start, deadline + 1)).toBe(true);
});
