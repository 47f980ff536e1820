import {DAY_MS, MAX_REMINDERS} from '@physio/contract';
import {withUnsentChanges} from './unsentChanges';
import {wantedReminders} from './wantedReminders';

const NOW = Date.parse('2027-03-26T19:00:00Z');
const ON = {pushEnabled: true, visitReminders: true, workoutReminders: true};
const PLAN = {
  id: 'plan',
  startDate: '2027-03-01',
  endDate: '2027-03-30',
  weekdays: [5, 6, 0, 2],
  assignedOn: '2027-03-01',
  archivedOn: null,
  itemCount: 3,
  completedByDate: {},
};
const visit = (start: string | number, status = 'confirmed') => ({
  id: `visit ${start}`,
  status,
  actions: [],
  start: new Date(start).toISOString(),
});
const wanted = ({unsent = [], ...sources}) =>
  wantedReminders(
    withUnsentChanges(
      {role: 'patient', toggles: ON, visits: [], plans: [], ...sources},
      unsent.map(([name, request]) => ({name, request, status: 'waiting'})),
    ),
    NOW,
  );
const times = sources =>
  wanted(sources).map(({at}) => new Date(at).toISOString().slice(8, 16));

it('reminds of visits that are booked, and never in the past', () => {
  const visits = [
    visit('2027-03-29T10:00Z'),
    visit('2027-03-27T10:00Z'),
    {...visit('2027-03-30T10:00Z', 'requested'), paymentStatus: 'pending'},
  ];
  expect(times({visits})).toEqual(['27T09:00', '28T10:00', '29T09:00']);
});

it('reminds a patient of a request, and never calls it an appointment', () => {
  const visits = [visit('2027-03-29T10:00Z', 'requested')];
  expect(wanted({visits}).map(({title, body}) => `${title}: ${body}`)).toEqual([
    expect.stringMatching(
      /^The time you asked for is in 24 hours.*see if it is confirmed/,
    ),
    expect.stringMatching(
      /^The time you asked for is in 1 hour.*see if it is confirmed/,
    ),
  ]);
  expect(wanted({visits, role: 'specialist'})).toEqual([]);
});

describe('a change that waits in the outbox', () => {
  const visits = [
    {
      ...visit('2027-03-29T10:00Z'),
      id: 'v',
      patientId: 'noah',
      course: {id: 'c'},
    },
  ];
  const after = (...unsent) => times({visits, unsent});

  it.each([
    ['changeAppointment', {params: {id: 'v'}, body: {status: 'cancelled'}}],
    ['cancelCourse', {params: {id: 'c'}, body: {}}],
    ['eraseDependant', {params: {id: 'noah'}}],
    ['addTimeOff', {body: {cancelVisitIds: ['v']}}],
    ['removeExtraHours', {query: {cancelVisitIds: ['v']}}],
    ['updateNotificationSettings', {body: {visitReminders: false}}],
  ])('silences the visit with %s', (...write) => {
    expect(after(write)).toEqual([]);
  });

  it('moves the reminders with the visit, and leaves other visits alone', () => {
    const move = (id: string) => [
      'changeAppointment',
      {params: {id}, body: {start: '2027-03-31T12:00Z'}},
    ];
    expect(after(move('v'))).toEqual(['30T12:00', '31T11:00']);
    expect(wanted({visits, unsent: [move('v')]})[0].title).toMatch(/asked for/);
    expect(after(move('other'))).toEqual(['28T10:00', '29T09:00']);
  });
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
