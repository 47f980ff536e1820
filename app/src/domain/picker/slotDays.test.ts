import {groupByDay, keepSuitable, landingDay} from './slotDays';

// Summer time: the phone's clock in London is an hour ahead of these.
const days = groupByDay(
  [
    '2027-07-05T10:59:00Z',
    '2027-07-05T11:00:00Z',
    '2027-07-05T16:00:00Z',
    '2027-07-06T23:30:00Z',
    '2027-07-15T18:00:00Z',
  ],
  new Set(['2027-07-05T16:00:00Z']),
);

test("slots fall on the days and parts of the device's clock", () => {
  const parts = [...days].map(([day, slots]) => [day, slots.map(s => s.part)]);
  expect(parts).toEqual([
    ['2027-07-05', ['morning', 'afternoon', 'evening']],
    ['2027-07-07', ['morning']],
    ['2027-07-15', ['evening']],
  ]);
});

test('a slot must suit by both weekday and part of the day', () => {
  const kept = keepSuitable(days, {weekdays: [1, 3], dayParts: ['evening']});
  expect([...kept]).toEqual([
    [
      '2027-07-05',
      [{start: '2027-07-05T16:00:00Z', part: 'evening', isBest: true}],
    ],
  ]);
  expect(keepSuitable(days, {weekdays: [], dayParts: []})).toEqual(days);
});

test.each([
  ['a free day stays', '2027-07-07', '2027-07-05', '2027-07-11', '2027-07-07'],
  ['a full one yields', '2027-07-14', '2027-07-12', '2027-07-18', '2027-07-15'],
  ['not to a later', '2027-07-09', '2027-07-08', '2027-07-11', '2027-07-09'],
])('landing: %s', (_, day, from, to, expected) => {
  expect(landingDay(days, {day, from, to})).toBe(expected);
});

test('half past midnight is no morning', () => {
  const kept = keepSuitable(days, {weekdays: [], dayParts: ['morning']});
  expect([...kept.keys()]).toEqual(['2027-07-05']);
});
