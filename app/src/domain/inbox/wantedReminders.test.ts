import {DAY_MS} from '@physio/contract';
import {MAX_REMINDERS, wantedReminders} from './wantedReminders';

const NOW = Date.parse('2027-03-26T19:00:00Z');
const ON = {pushEnabled: true, visitReminders: true, workoutReminders: true};
const PLAN = {
  id: 'plan',
  startDate: '2027-03-01',
  endDate: '2027-03-30',
  weekdays: [5, 6, 0, 2],
  archivedOn: null,
  itemCount: 3,
  completedByDate: {},
};
const visit = (start: string | number, status = 'confirmed') => ({
  id: `visit ${start}`,
  status,
  start: new Date(start).toISOString(),
});
const wanted = sources =>
  wantedReminders({toggles: ON, visits: [], plans: [], ...sources}, NOW);
const times = sources =>
  wanted(sources).map(({at}) => new Date(at).toISOString().slice(8, 16));

it('reminds of confirmed visits only, and never in the past', () => {
  const visits = [
    visit('2027-03-29T10:00Z'),
    visit('2027-03-27T10:00Z'),
    visit('2027-03-30T10:00Z', 'requested'),
  ];
  expect(times({visits})).toEqual(['27T09:00', '28T10:00', '29T09:00']);
});

it('reminds once at 18:00 on each plan day, across the change of the clocks', () => {
  expect(times({plans: [PLAN, {...PLAN, id: 'other'}]})).toEqual([
    '27T18:00',
    '28T17:00',
    '30T17:00',
  ]);
  const plan = {
    ...PLAN,
    completedByDate: {'2027-03-27': 1},
    archivedOn: '2027-03-30',
  };
  expect(times({plans: [plan]})).toEqual(['28T17:00']);
});

it('keeps the nearest 50, visits first', () => {
  const visits = Array.from({length: 30}, (_, day) =>
    visit(NOW + (40 - day) * DAY_MS),
  );
  const reminders = wanted({visits, plans: [PLAN]});
  expect(reminders).toHaveLength(MAX_REMINDERS);
  expect(new Set(reminders.map(it => it.subject.refId))).toEqual(
    new Set(visits.slice(5).map(({id}) => id)),
  );
});

it.each([
  ['pushEnabled', []],
  ['visitReminders', ['workout']],
  ['workoutReminders', ['reminder']],
])('obeys %s', (toggle, kinds) => {
  const reminders = wanted({
    toggles: {...ON, [toggle]: false},
    visits: [visit('2027-03-29T10:00Z')],
    plans: [PLAN],
  });
  expect([...new Set(reminders.map(it => it.subject.kind))]).toEqual(kinds);
});
