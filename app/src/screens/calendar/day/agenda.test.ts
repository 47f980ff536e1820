import type {Appointment} from '@physio/contract';
import {timeOn} from '@/domain/calendar/wallClock';
import {agendaFor, timeOffOn} from './agenda';

const DAY = '2027-01-13';
const EARLIER = Date.parse('2027-01-01T00:00Z');
const between = (start: string, end: string) => ({
  start: `${DAY}T${start}Z`,
  end: `${DAY}T${end}Z`,
});
const visit = (start: string, end: string, status = 'confirmed') =>
  ({...between(start, end), status}) as Appointment;

function lines(
  day: string,
  diary: Partial<Parameters<typeof agendaFor>[1]>,
  now = EARLIER,
) {
  return agendaFor(day, {visits: [], blocks: [], free: [], ...diary}, now).map(
    ({kind, start, end}) => `${kind} ${timeOn(day, start)}-${timeOn(day, end)}`,
  );
}

test('visits, blocks and free time stand in time order, without cancelled visits', () => {
  expect(
    lines(DAY, {
      visits: [visit('09:30', '10:15'), visit('08:00', '09:00', 'cancelled')],
      blocks: [{id: 'b', label: null, ...between('10:15', '11:00')}],
      free: [between('11:00', '12:00'), between('08:00', '09:30')],
    }),
  ).toEqual([
    'free 08:00-09:30',
    'visit 09:30-10:15',
    'block 10:15-11:00',
    'free 11:00-12:00',
  ]);
});

test("what crosses the device's midnight shows on both days", () => {
  const free = [{start: `${DAY}T22:00Z`, end: '2027-01-14T02:00Z'}];
  expect(lines(DAY, {free})).toEqual(['free 22:00-24:00']);
  expect(lines('2027-01-14', {free})).toEqual(['free 00:00-02:00']);
  expect(lines('2027-01-15', {free})).toEqual([]);
});

test('a day of 25 hours keeps its last hour', () => {
  const free = [{start: '2027-10-31T23:00Z', end: '2027-11-01T00:00Z'}];
  expect(lines('2027-10-31', {free})).toEqual(['free 23:00-24:00']);
});

test('free time that has passed since it was read is left out', () => {
  const free = [between('08:00', '09:00'), between('10:00', '12:00')];
  expect(lines(DAY, {free}, Date.parse(`${DAY}T10:41:07Z`))).toEqual([
    'free 10:45-12:00',
  ]);
});

test('time off includes both of its ends', () => {
  const entries = [{id: 't', startDate: '2027-01-12', endDate: '2027-01-13'}];
  const days = ['2027-01-11', '2027-01-12', '2027-01-13', '2027-01-14'];
  expect(days.map(day => timeOffOn(day, entries).length)).toEqual([0, 1, 1, 0]);
});
