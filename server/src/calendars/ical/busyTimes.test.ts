import {expect, test} from 'vitest';
import {calendarOf, meeting} from '../../../test/support/calendars';
import {busyTimesIn} from './busyTimes';

// New York's clocks go forward on 14 March 2027, and Europe's on 28 March.
const QUERY = {
  range: {start: Date.parse('2027-01-01'), end: Date.parse('2027-05-01')},
  timeZone: 'Europe/Berlin',
  email: 'maya@example.test',
  ownProduct: '-//Own//EN',
  visitIds: ['visit'],
};

const short = (time: number) => new Date(time).toISOString().slice(5, 16);
const busyIn = (text: string) =>
  busyTimesIn(text, QUERY)
    .spans.map(
      ({start, end}) =>
        `${short(start)}/${short(end).replace(short(start).slice(0, 6), '')}`,
    )
    .join(' ');

const HOUR = meeting('11 0900', '1000');
const WEEKLY = `UID:a ${HOUR} RRULE:FREQ=WEEKLY;COUNT=3`;
const invited = (answer: string, who = 'Maya@Example.test') =>
  `${HOUR} ATTENDEE;CN="Okafor:~M";PARTSTAT=${answer}:MAILTO:${who}`;
const weeklyIn = (zone: string, day: string) =>
  `DTSTART;TZID=${zone}:${day}T090000 DURATION:PT1H RRULE:FREQ=WEEKLY;COUNT=2`;
const CUSTOM_ZONE = `BEGIN:VTIMEZONE TZID:(UTC-05:00)~Here\\,~there
  BEGIN:STANDARD DTSTART:16010101T020000 TZOFFSETFROM:-0400 TZOFFSETTO:-0500 RRULE:FREQ=YEARLY;BYDAY=1SU;BYMONTH=11 END:STANDARD
  BEGIN:DAYLIGHT DTSTART:16010101T020000 TZOFFSETFROM:-0500 TZOFFSETTO:-0400 RRULE:FREQ=YEARLY;BYDAY=2SU;BYMONTH=3 END:DAYLIGHT
  END:VTIMEZONE`.replaceAll('\n', '');

// prettier-ignore
const CASES: [name: string, events: string[], busy: string][] = [
  ['odd minutes, rounded outwards and joined', [meeting('11 0902', '0931'), meeting('11 0938', '0941')], '01-11T09:00/09:45'],
  ['cancelled, transparent and free', ['STATUS:CANCELLED', 'TRANSP:TRANSPARENT', 'X-MICROSOFT-CDO-BUSYSTATUS:FREE'].map(line => `${HOUR} ${line}`), ''],
  ['declined', [invited('DECLINED'), `${HOUR} ATTENDEE;EMAIL=maya@example.test;PARTSTAT=DECLINED:/123/principal/`], ''],
  ['unanswered', [invited('NEEDS-ACTION')], '01-11T09:00/10:00'],
  ['declined by someone else', [invited('DECLINED', 'amaya@example.test')], '01-11T09:00/10:00'],
  ['a copy of a visit', [`UID:visit ${HOUR}`], ''],
  ['a moment with no length', ['DTSTART:20270111T090200Z'], ''],
  ["an alarm's own duration", ['DTSTART:20270111T090000Z BEGIN:VALARM DURATION:PT5M END:VALARM DURATION:PT2H'], '01-11T09:00/11:00'],
  ['a whole day, and one of 23 hours', ['DTSTART;VALUE=DATE:20270111', 'DTSTART:20270328 DTEND:20270329'], '01-10T23:00/01-11T23:00 03-27T23:00/03-28T22:00'],
  ['a floating time', ['DTSTART:20270111T090000 DTEND:20270111T100000'], '01-11T08:00/09:00'],
  ['a zone that nothing defines', [weeklyIn('Nowhere', '20270111')], '01-11T08:00/09:00 01-18T08:00/09:00'],
  ['a flight between zones', ['DTSTART;TZID=Europe/London:20270111T090000 DTEND;TZID=America/New_York:20270111T120000'], '01-11T09:00/17:00'],
  ['a series across a clock change', [weeklyIn('America/New_York', '20270308')], '03-08T14:00/15:00 03-15T13:00/14:00'],
  ["Outlook's zone name", [weeklyIn('GMT~Standard~Time', '20270322')], '03-22T09:00/10:00 03-29T08:00/09:00'],
  ['a zone that the file defines', [weeklyIn('"(UTC-05:00)~Here,~there"', '20270308'), CUSTOM_ZONE], '03-08T14:00/15:00 03-15T13:00/14:00'],
  ['a series from long ago', ['DTSTART:19900228T090000Z DURATION:PT1H RRULE:FREQ=MONTHLY;INTERVAL=6;BYDAY=MO,~TU;BYSETPOS=-1;'], '02-23T09:00/10:00'],
  ['an end and an exception in UTC', ['DTSTART;TZID=Asia/Tokyo:20270111T080000 DURATION:PT30M RRULE:FREQ=DAILY;UNTIL=20270112T230000Z EXDATE:20270111T230000Z'], '01-10T23:00/23:30 01-12T23:00/23:30'],
  ['an end and an exception as dates', [`${HOUR} RRULE:FREQ=DAILY;UNTIL=20270113 EXDATE;VALUE=DATE:20270112`], '01-11T09:00/10:00 01-13T09:00/10:00'],
  ['whole days that end in UTC', ['DTSTART:20270111 RRULE:FREQ=DAILY;UNTIL=20270111T230000Z', 'DTSTART:20270121 RRULE:FREQ=DAILY;UNTIL=20270121T235959Z'], '01-10T23:00/01-12T23:00 01-20T23:00/01-21T23:00'],
  ['added dates', [`${HOUR} RDATE:20270112T120000Z RDATE;VALUE=PERIOD:20270113T090000Z/PT3H`], '01-11T09:00/10:00 01-12T12:00/13:00 01-13T09:00/12:00'],
  ['a moved and a cancelled occurrence', [`UID:a RECURRENCE-ID;TZID=Europe/Berlin:20270118T100000 ${meeting('19 1400', '1430')}`, WEEKLY, `UID:a RECURRENCE-ID:20270125T090000Z ${meeting('25 0900', '1000')} STATUS:CANCELLED`], '01-11T09:00/10:00 01-19T14:00/14:30'],
  ['a change to this and later ones', [WEEKLY, `UID:a RECURRENCE-ID;RANGE=THISANDFUTURE:20270118T090000Z ${meeting('19 1400', '1430')}`], '01-11T09:00/10:00 01-19T14:00/14:30 01-26T14:00/14:30'],
  ['an override with no parent', [`RECURRENCE-ID:20270104T090000Z ${HOUR}`], '01-11T09:00/10:00'],
  ['an override that was deleted', [`${WEEKLY} EXDATE:20270118T090000Z,20270125T090000Z`, `UID:a RECURRENCE-ID:20270118T090000Z ${meeting('19 1400', '1430')}`], '01-11T09:00/10:00'],
  ['two versions of an event', [`UID:a SEQUENCE:2 ${HOUR}`, `UID:a SEQUENCE:1 ${meeting('12 0900', '1000')}`], '01-11T09:00/10:00'],
  ['published busy periods', ['BEGIN:VFREEBUSY DTSTART:20270101T000000Z DTEND:20270201T000000Z FREEBUSY:20270111T090000Z/PT1H FREEBUSY;FBTYPE=FREE:20270112T090000Z/PT1H END:VFREEBUSY'], '01-11T09:00/10:00'],
];

test.for(CASES)('%s', ([, events, busy]) => {
  expect(busyIn(calendarOf(...events))).toBe(busy);
  expect(busyTimesIn(calendarOf(...events), QUERY).unreadableCount).toBe(0);
});

test('line ends, folding, letter case and a broken title change nothing', () => {
  const file = calendarOf(HOUR);
  for (const variant of [
    `\n ${file.replaceAll('\r', '')}`,
    file.replaceAll('\n', ''),
    file.replace('T090000Z', 'T09\r\n\t0000Z'),
    file.replace(/^[A-Z]+:/gm, name => name.toLowerCase()),
    file.replace(' title', '\r\nno colon here\u2028END:VEVENT'),
  ])
    expect(busyIn(variant)).toBe('01-11T09:00/10:00');
});

test("the header can name the product's own feed, or the calendar's owner", () => {
  const withHeader = (line: string, event: string) =>
    calendarOf(event).replace('VERSION:2.0', line);
  expect(busyIn(withHeader('PRODID:-//Own//EN', HOUR))).toBe('');
  expect(
    busyIn(
      withHeader(
        'X-WR-CALNAME:m@home.test',
        invited('DECLINED', 'm@home.test'),
      ),
    ),
  ).toBe('');
});

test('faulty events are counted, and the others stay busy', () => {
  const other = meeting('12 0900', '1000');
  const file = calendarOf(
    'DTSTART:soon',
    `${other} RRULE:FREQ=SOMETIMES`,
    `${other} RRULE:FREQ=DAILY;UNTL=20270201`,
    HOUR,
  );
  expect(busyIn(file)).toBe('01-11T09:00/10:00');
  expect(busyTimesIn(file, QUERY).unreadableCount).toBe(3);
});

test('a rule that never matches ends, and one without bounds is refused', () => {
  expect(
    busyIn(calendarOf(`${HOUR} RRULE:FREQ=DAILY;BYMONTH=2;BYMONTHDAY=30`)),
  ).toBe('01-11T09:00/10:00');
  expect(() => busyIn(calendarOf(`${HOUR} RRULE:FREQ=SECONDLY`))).toThrow(
    'repeat too often',
  );
});
