import {
  formatStart,
  formatStartTime,
  offsetAt,
  practiceTime,
  practiceTimeNote,
} from './practiceClock';

describe('on a phone in London', () => {
  test('a practice on the same clock needs no second time', () => {
    expect(practiceTime('2027-01-13T14:30:00Z', 0)).toBeUndefined();
    expect(practiceTime('2027-07-13T14:30:00Z', 60)).toBeUndefined();
  });

  test("another clock is shown, with the weekday when the practice's date differs", () => {
    expect(practiceTimeNote('2027-01-13T14:30:00Z', 345)).toBe(
      '20:15 at the practice',
    );
    expect(practiceTime('2027-01-13T22:00:00Z', 660)).toBe('Thu 09:00');
    expect(practiceTime('2027-01-13T01:00:00Z', -480)).toBe('Tue 17:00');
  });

  test.each([
    ['2027-10-30T23:59:00Z', '00:59'],
    ['2027-10-31T00:00:00Z', '01:00 BST'],
    ['2027-10-31T00:59:00Z', '01:59 BST'],
    ['2027-10-31T01:00:00Z', '01:00 GMT'],
    ['2027-10-31T01:59:00Z', '01:59 GMT'],
    ['2027-10-31T02:00:00Z', '02:00'],
    ['2027-03-28T01:00:00Z', '02:00'],
  ])('%s reads %s', (instant, shown) => {
    expect(formatStartTime(instant)).toBe(shown);
  });

  test('a date and time tells a repeated hour apart too', () => {
    expect(formatStart('2027-10-31T01:30:00Z')).toBe('Sun 31 Oct, 01:30 GMT');
  });
});

test('an offset holds from its instant until the next one', () => {
  const offsets = [
    {from: '2027-03-01T00:00:00Z', offsetMin: -300},
    {from: '2027-03-14T07:00:00Z', offsetMin: -240},
  ];
  expect(offsetAt(offsets, '2027-03-14T06:59:00.000Z')).toBe(-300);
  expect(offsetAt(offsets, '2027-03-14T07:00:00.000Z')).toBe(-240);
  expect(offsetAt([], '2027-03-14T07:00:00Z')).toBeUndefined();
});
