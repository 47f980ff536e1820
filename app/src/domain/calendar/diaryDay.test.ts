import {conflictsOf} from './conflicts';
import {practiceDateOf} from './dayOff';
import {describeEntry, describeLoad} from './describeEntry';
import {diaryDay, fullnessOf} from './diaryDay';
import {likelyService} from './likelyService';
import {hoursToDraw, placeEntries, tappedStart} from './timeline';
import {timeOn} from './wallClock';

// The device is in London.
const DAY = '2027-01-13';
const EARLIER = Date.parse('2027-01-01T00:00Z');
const at = (time: string, day = DAY) => `${day}T${time}:00.000Z`;
const between = (start: string, end: string, day = DAY) => ({
  start: at(start, day),
  end: at(end, day),
});
const visit = (start: string, end: string, details = {}) => ({
  id: start,
  ...between(start, end),
  status: 'confirmed',
  patientName: 'Doris Pratt',
  paymentMethod: 'at_visit',
  paymentStatus: 'none',
  priceMinor: 4800,
  currency: 'GBP',
  actions: [],
  ...details,
});
const diaryWith = parts => ({
  ...{visits: [], blocks: [], free: [], hours: [], busy: [], offers: []},
  ...{timeOff: [], offsets: [], unsent: [], changingIds: []},
  ...parts,
});
const dayWith = (parts, now = EARLIER, day = DAY) =>
  diaryDay(day, diaryWith(parts), now);
const lines = (day: string, parts, now = EARLIER) =>
  dayWith(parts, now, day).entries.map(
    ({kind, start, end}) => `${kind} ${timeOn(day, start)}-${timeOn(day, end)}`,
  );

test('entries stand in time order, and a booking in the outbox takes its free time', () => {
  expect(
    lines(DAY, {
      visits: [
        visit('09:30', '10:15'),
        visit('08:00', '09:00', {status: 'cancelled'}),
      ],
      blocks: [between('10:15', '11:00')],
      free: [between('11:00', '13:00'), between('08:00', '09:30')],
      unsent: [between('11:10', '12:00')],
    }),
  ).toEqual([
    'free 08:00-09:30',
    'visit 09:30-10:15',
    'block 10:15-11:00',
    'unsent 11:10-12:00',
    'free 12:00-13:00',
  ]);
});

test("what crosses the device's midnight shows on both days, and a day of 25 hours keeps its last", () => {
  const free = [{start: at('22:00'), end: at('02:00', '2027-01-14')}];
  expect(lines(DAY, {free})).toEqual(['free 22:00-24:00']);
  expect(lines('2027-01-14', {free})).toEqual(['free 00:00-02:00']);
  expect(lines('2027-01-15', {free})).toEqual([]);
  const late = [
    {start: at('23:00', '2027-10-31'), end: at('00:00', '2027-11-01')},
  ];
  expect(lines('2027-10-31', {free: late})).toEqual(['free 23:00-24:00']);
});

test('free time that has passed since it was read is left out', () => {
  const free = [between('08:00', '09:00'), between('10:00', '12:00')];
  expect(lines(DAY, {free}, Date.parse(`${DAY}T10:41:07Z`))).toEqual([
    'free 10:45-12:00',
  ]);
});

test('a visit under busy time is flagged, and stands beside it', () => {
  const day = dayWith({
    hours: [between('08:30', '17:00')],
    visits: [
      visit('09:00', '10:00'),
      visit('10:30', '11:00', {paymentStatus: 'paid'}),
      visit('18:00', '18:45', {priceUnclear: true}),
    ],
    busy: [between('09:30', '10:30'), between('21:00', '22:00')],
  });
  const drawn = hoursToDraw([day]);
  expect(drawn).toEqual({from: 8 * 60, to: 19 * 60});
  expect(
    placeEntries(day.entries, drawn).map(({entry, lane, lanes}) => [
      `${lane + 1} of ${lanes}`,
      ...describeEntry(entry).flags.map(flag => flag.label),
    ]),
  ).toEqual([
    ['1 of 2', 'Calendar clash', '£48 to pay'],
    ['2 of 2'],
    ['1 of 1', 'Paid'],
    ['1 of 1', 'Not paid yet'],
  ]);
});

test('a day says how full it is, and tells time off from closed', () => {
  const day = dayWith({
    hours: [between('09:00', '13:00')],
    visits: [visit('09:00', '10:00')],
    free: [between('10:00', '11:00')],
  });
  expect([
    fullnessOf(day, '2027-01-12'),
    fullnessOf(day, '2027-01-14'),
  ]).toEqual([0.5, 0.25]);
  const off = dayWith({
    timeOff: [{start: at('00:00'), end: at('00:00', '2027-01-14')}],
  });
  expect([day, off, dayWith({})].map(each => describeLoad([each]))).toEqual([
    '1 visit • 1\u00a0h free',
    'Time off',
    'Closed',
  ]);
});

test.each([
  [between('10:45', '11:30'), 40, '10:45'],
  [between('13:10', '17:00'), 25, '13:10'],
  [between('13:10', '17:00'), 125, '15:00'],
  [between('13:10', '17:00'), 225, '16:00'],
])('in the gap %j, a tap %i minutes down means %s', (gap, minutes, time) => {
  expect(tappedStart(gap, minutes)).toBe(at(time));
});

test('a time conflicts with all but what gives way to it', () => {
  const diary = diaryWith({
    hours: [between('09:00', '17:00')],
    visits: [visit('14:00', '15:00')],
    blocks: [{id: 'lunch', ...between('12:00', '13:00')}],
  });
  expect(conflictsOf(diary, between('14:15', '15:15')).taken?.title).toBe(
    'Doris Pratt',
  );
  expect(conflictsOf(diary, between('14:15', '15:15'), '14:00')).toEqual({
    offers: [],
  });
  expect(conflictsOf(diary, between('12:00', '12:45')).closed).toBe('block');
  expect(
    conflictsOf(diary, between('12:00', '12:45'), 'lunch').closed,
  ).toBeUndefined();
  expect(conflictsOf(diary, between('16:30', '17:15')).closed).toBe('hours');
});

test.each([
  ['Berlin', 60, '08:00', 8, DAY],
  ['Los Angeles, where the hours end at its midnight', -480, '17:00', 7, DAY],
  [
    'Auckland, whose Thursday morning is Wednesday night here',
    780,
    '19:00',
    4,
    '2027-01-14',
  ],
  ['Sydney, whose days are split over two here', 660, '22:00', 8, undefined],
])(
  'a day off with a practice in %s',
  (_, offsetMin, opens, length, expected) => {
    const hours = [11, 12, 13, 14, 15].map(date => {
      const start = at(opens, `2027-01-${date}`);
      return {
        start,
        end: new Date(Date.parse(start) + length * 3_600_000).toISOString(),
      };
    });
    const diary = diaryWith({
      hours,
      offsets: [{from: at('00:00', '2027-01-01'), offsetMin}],
    });
    const loaded = {
      start: at('00:00', '2027-01-04'),
      end: at('00:00', '2027-02-01'),
    };
    expect(practiceDateOf(DAY, diary, loaded)).toBe(expected);
  },
);

test('the likely service is the last one, but never a first visit twice', () => {
  const services = ['returning', 'new', 'anyone'].map(id => ({
    id,
    audience: id,
    priceMinor: 100,
    mode: 'in_person',
  }));
  expect(
    [null, 'new', 'anyone', 'archived'].map(
      lastServiceId => likelyService(services, {lastServiceId})?.id,
    ),
  ).toEqual(['new', 'returning', 'anyone', 'returning']);
});
