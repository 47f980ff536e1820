import {windowsOf} from '@physio/contract';
import {describeTimes} from './describeTimes';
import {
  ANY_TIME,
  isAnyTime,
  rulesOf,
  suitsStart,
  timesOf,
} from './suitableTimes';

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

test('"after 17:30, plus Saturday morning" is saved, matched and shown again as entered', () => {
  const rules = [
    {weekdays: [1, 2], dayParts: [], exact: {from: '17:30', to: '24:00'}},
    {weekdays: [6], dayParts: ['morning']},
  ];
  const times = timesOf(rules);
  expect(rulesOf(times)).toEqual(rules);
  expect(describeTimes(times)).toBe(
    'Mon, Tue • From 17:30, plus Sat • Morning',
  );
  const starts = ['11T17:15', '11T17:30', '13T18:00', '16T09:00', '16T18:00'];
  expect(
    starts.filter(start =>
      suitsStart(windowsOf(times), `2027-01-${start}:00Z`),
    ),
  ).toEqual(['11T17:30', '16T09:00']);
});

test('a setting from release 0.1.0 is saved again in its own form', () => {
  const saved = {weekdays: [2, 4], dayParts: ['morning', 'evening']};
  expect(timesOf(rulesOf(saved))).toEqual(saved);
});
