import {ANY_TIME, describeTimes, isAnyTime} from './suitableTimes';

test('days read from Monday, whatever order they were stored in', () => {
  expect(describeTimes({weekdays: [0, 3, 1], dayParts: ['evening']})).toBe(
    'Mon, Wed, Sun • Evening',
  );
  expect(describeTimes(ANY_TIME)).toBe('Any day • Any time');
});

test('choosing everything narrows nothing', () => {
  expect(isAnyTime({weekdays: [0, 1, 2, 3, 4, 5, 6], dayParts: []})).toBe(true);
  expect(isAnyTime({weekdays: [], dayParts: ['morning']})).toBe(false);
});
