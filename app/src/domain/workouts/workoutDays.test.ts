import type {PlanSchedule} from '@physio/contract';
import {
  doneEarlier,
  nextWorkoutDate,
  stageOf,
  withUnsentLogs,
  workoutOn,
} from './workoutDays';

// Monday to Thursday, for two weeks.
const plan = {
  id: 'knee',
  status: 'active',
  startDate: '2027-01-04',
  endDate: '2027-01-17',
  weekdays: [1, 2, 3, 4],
  assignedOn: '2027-01-04',
  archivedOn: null,
  itemCount: 3,
  completedByDate: {'2027-01-04': 3},
} as unknown as PlanSchedule;

it('shows the best log of each day, sent or not', () => {
  const tracked = withUnsentLogs(plan, [
    {planId: 'knee', date: '2027-01-04', completedItems: 1},
    {planId: 'knee', date: '2027-01-06', completedItems: 2},
    {planId: 'other', date: '2027-01-07', completedItems: 3},
  ]);
  const week = [4, 5, 6, 7, 8].map(date =>
    workoutOn(tracked, `2027-01-0${date}`, '2027-01-07'),
  );
  expect(week.map(({state, unsent}) => [state, unsent])).toEqual([
    ['done', true],
    ['missed', false],
    ['partial', true],
    ['todo', false],
    ['rest', false],
  ]);
});

it("adds up a day's sessions by their exercises", () => {
  const date = '2027-01-05';
  const after = (...sessions: number[][]) =>
    withUnsentLogs(
      plan,
      sessions.map(doneItems => ({
        planId: 'knee',
        date,
        completedItems: doneItems.length,
        doneItems,
      })),
    );

  expect(doneEarlier(after([0], [0], [2]), date)).toEqual([0, 2]);
  expect(workoutOn(after([0, 1], [2]), date, date).state).toBe('done');
  expect(doneEarlier(after([0, 1], [2]), date)).toEqual([]);
});

it('ends a cached plan by its dates', () => {
  expect(stageOf(plan, '2027-01-17')).toBe('running');
  expect(stageOf(plan, '2027-01-18')).toBe('finished');
});

it('finds the next workout, before the start too', () => {
  expect(nextWorkoutDate(plan, '2026-12-01')).toBe('2027-01-04');
  expect(nextWorkoutDate(plan, '2027-01-07')).toBe('2027-01-11');
  expect(nextWorkoutDate(plan, '2027-01-14')).toBeUndefined();
});
