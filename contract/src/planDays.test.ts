import {expect, test} from 'vitest';
import {
  adherenceOf,
  isLowAdherence,
  planDays,
  planProgress,
  type Timetable,
} from './planDays';

const WEDNESDAY = '2027-01-13';

/** Four exercises on Mondays, Wednesdays and Fridays of January 2027. */
const plan = (
  done: Record<string, number> = {},
  details: Partial<Timetable> = {},
): Timetable => ({
  startDate: '2027-01-01',
  endDate: '2027-01-31',
  weekdays: [1, 3, 5],
  assignedOn: '2027-01-01',
  archivedOn: null,
  itemCount: 4,
  completedByDate: Object.fromEntries(
    Object.entries(done).map(([day, count]) => [`2027-01-${day}`, count]),
  ),
  ...details,
});

test.for([
  ['today is not missed yet', [plan({'08': 4})], 4, 8],
  ['today counts once logged', [plan({13: 0})], 0, 12],
  ['a log of seven days ago is out', [plan({'06': 4})], 0, 8],
  ['six days ago is in', [plan({'07': 1}, {weekdays: [4]})], 1, 4],
  ['a log on a free day is out', [plan({12: 4})], 0, 8],
  ['a log of tomorrow waits', [plan({14: 4}, {weekdays: [4]})], 0, 4],
  ['a day gives at most its items', [plan({11: 9})], 4, 8],
  [
    'days before the start are out',
    [plan({}, {startDate: '2027-01-11'})],
    0,
    4,
  ],
  [
    'days after the end are out',
    [plan({11: 4}, {endDate: '2027-01-08'})],
    0,
    4,
  ],
  ['the day of archiving is out', [plan({}, {archivedOn: '2027-01-11'})], 0, 4],
  ['unless it was logged', [plan({11: 3}, {archivedOn: '2027-01-11'})], 3, 8],
  [
    'days before the assigning are out',
    [plan({}, {assignedOn: '2027-01-09'})],
    0,
    4,
  ],
  [
    'unless they were logged',
    [plan({'08': 3}, {assignedOn: '2027-01-09'})],
    3,
    8,
  ],
  ['plans add up by items', [plan({11: 4}), plan({}, {itemCount: 1})], 4, 10],
] as const)('adherence: %s', ([, plans, completedItems, scheduledItems]) => {
  expect(adherenceOf([...plans], WEDNESDAY)).toMatchObject({
    completedItems,
    scheduledItems,
  });
});

test('the flag is for less than half, and never for nothing scheduled', () => {
  const of = (...plans: Timetable[]) => {
    const adherence = adherenceOf(plans, WEDNESDAY);
    return [adherence.percent, isLowAdherence(adherence)];
  };
  expect(of(plan({11: 4}))).toEqual([50, false]);
  expect(of(plan({11: 199}, {itemCount: 200}))).toEqual([49, true]);
  expect(of(plan({}, {startDate: WEDNESDAY}))).toEqual([null, false]);
  expect(of()).toEqual([null, false]);
});

test('progress counts the days to come', () => {
  const short = plan({'01': 4, '04': 2}, {endDate: '2027-01-08'});
  expect(planDays(short).map(date => date.slice(8))).toEqual([
    '01',
    '04',
    '06',
    '08',
  ]);
  expect(planProgress(short).percent).toBe(37);
});

test('a plan that is archived after one workout is not complete', () => {
  const everyDay = {weekdays: [0, 1, 2, 3, 4, 5, 6], endDate: '2027-01-26'};
  const stopped = plan({'01': 4}, {...everyDay, archivedOn: '2027-01-02'});
  expect(planProgress(stopped).percent).toBe(3);
});
