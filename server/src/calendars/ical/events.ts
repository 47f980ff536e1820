import {DAY_MS} from '@physio/contract';
import ICAL from 'ical.js';
import {groupBy} from '../../platform/groupBy';
import {UTC, type Clock} from './clocks';

// Many producers write a date without VALUE=DATE.
ICAL.design.strict = false;

export interface Time {
  wall: number;
  clock: Clock;
  isDate: boolean;
}

/** A day lasts 23 to 25 hours, so a length has a part on the wall clock and an exact part. */
export interface Length {
  wallMs: number;
  exactMs: number;
}

export interface Occurrence {
  start: Time;
  length: Length;
}

export interface Rule {
  /** An RRULE's value, less its UNTIL. */
  text: string;
  until?: Time;
}

export interface CalendarEvent extends Occurrence {
  uid: string | undefined;
  sequence: number;
  isBusy: boolean;
  rules: Rule[];
  additions: Occurrence[];
  exceptions: Time[];
  /** For an override, the occurrence of its series whose place it takes. */
  replaces?: {time: Time; andLater: boolean};
}

export interface Reader {
  /** Dates and floating times are on this clock. */
  practiceClock: Clock;
  findClock(tzid: string): Clock | undefined;
  /** In lower case. */
  ownAddresses: string[];
}

type Params = Record<string, string | undefined>;
type Value = string | [start: string, endOrDuration: string];

/** A property as jCal (RFC 7265) has it, which ical.js gives. */
type Property = [
  name: string,
  params: Params,
  type: string,
  ...values: Value[],
];

const parseLine = (line: string): Property =>
  ICAL.parse.property(line.trim(), ICAL.design.icalendar) as Property;

function timeOf(text: string, clock: Clock): Time {
  const isDate = text.length === 10;
  const isUtc = text.endsWith('Z');
  const wall = Date.parse(isDate || isUtc ? text : `${text}Z`);
  if (Number.isNaN(wall)) throw new RangeError('A date makes no sense');
  return {wall, isDate, clock: isUtc ? UTC : clock};
}

function lengthUntil(start: Time, end: Time): Length {
  return start.clock === end.clock
    ? {wallMs: end.wall - start.wall, exactMs: 0}
    : {wallMs: 0, exactMs: end.clock(end.wall) - start.clock(start.wall)};
}

function lengthOf(duration: string): Length {
  const parsed = ICAL.Duration.fromString(duration);
  const wallMs =
    (parsed.isNegative ? -1 : 1) * (parsed.weeks * 7 + parsed.days) * DAY_MS;
  return {wallMs, exactMs: parsed.toSeconds() * 1000 - wallMs};
}

function periodOf([from, to]: [string, string], clock: Clock): Occurrence {
  const start = timeOf(from, clock);
  return {
    start,
    length: ICAL.Duration.isValueString(to)
      ? lengthOf(to)
      : lengthUntil(start, timeOf(to, clock)),
  };
}

const RULE_PART =
  /^(FREQ|COUNT|INTERVAL|WKST|RSCALE|SKIP|BY(SECOND|MINUTE|HOUR|DAY|MONTHDAY|YEARDAY|WEEKNO|MONTH|SETPOS))=/;

/** Exchange puts spaces in its lists, and some producers write COUNT=-1 for no end. */
function ruleOf(line: string, clock: Clock): Rule {
  const parts = line
    .slice(line.indexOf(':') + 1)
    .toUpperCase()
    .replace(/\s/g, '')
    .split(';');
  const until = parts.find(part => part.startsWith('UNTIL='));
  const others = parts.filter(
    part => part !== until && !/^(COUNT=-|X-|$)/.test(part),
  );
  // The library passes over a misspelt end, and the series would never stop.
  if (!others.every(part => RULE_PART.test(part)))
    throw new RangeError('A rule makes no sense');
  return {
    text: others.join(';'),
    until: until
      ? timeOf(parseLine(until.replace('UNTIL=', 'DTEND:'))[3] as string, clock)
      : undefined,
  };
}

function isBusy(
  properties: Map<string, Property[]>,
  {ownAddresses}: Reader,
): boolean {
  const has = (name: string, value: string): boolean =>
    String(properties.get(name)?.[0]?.[3]).toUpperCase() === value;
  const hasDeclined = properties.get('attendee')?.some(
    ([, {partstat, email}, , address]) =>
      partstat?.toUpperCase() === 'DECLINED' &&
      // iCloud puts an id in the value, and the address in EMAIL.
      [String(address).replace(/^mailto:/i, ''), email ?? ''].some(each =>
        ownAddresses.includes(each.toLowerCase()),
      ),
  );
  return !(
    hasDeclined ||
    has('status', 'CANCELLED') ||
    has('transp', 'TRANSPARENT') ||
    has('x-microsoft-cdo-busystatus', 'FREE')
  );
}

const PLAIN_EVENT = {
  uid: undefined,
  sequence: 0,
  isBusy: true,
  rules: [],
  additions: [],
  exceptions: [],
};

/** One event for a VEVENT, and one for each busy period of a VFREEBUSY. It throws if the lines make no sense. */
export function parseEvents(lines: string[], reader: Reader): CalendarEvent[] {
  const isRule = (line: string): boolean => /^RRULE/i.test(line);
  const properties = groupBy(
    lines.filter(line => !isRule(line)).map(parseLine),
    ([name]) => name,
  );
  const first = (name: string): Property | undefined =>
    properties.get(name)?.[0];

  if (first('freebusy') || !first('dtstart'))
    return (properties.get('freebusy') ?? [])
      .filter(([, {fbtype}]) => fbtype?.toUpperCase() !== 'FREE')
      .flatMap(([, , , ...periods]) => periods as [string, string][])
      .map(period => ({...PLAIN_EVENT, ...periodOf(period, UTC)}));

  const {practiceClock} = reader;
  const clockOf = ({tzid}: Params, floating: Clock): Clock =>
    (tzid && reader.findClock(tzid)) || floating;
  const timesOf = (name: string, floating: Clock): Time[] =>
    (properties.get(name) ?? []).flatMap(([, params, , ...values]) =>
      (values as string[]).map(text =>
        timeOf(
          text,
          text.length === 10 ? practiceClock : clockOf(params, floating),
        ),
      ),
    );

  const start = timesOf('dtstart', practiceClock)[0]!;
  const [end] = timesOf('dtend', start.clock);
  const length = end
    ? lengthUntil(start, end)
    : lengthOf(String(first('duration')?.[3] ?? 'PT0S'));
  if (start.isDate && length.wallMs === 0 && length.exactMs === 0)
    length.wallMs = DAY_MS;
  const [replaced] = timesOf('recurrence-id', start.clock);
  return [
    {
      uid: first('uid')?.[3] as string | undefined,
      sequence: Number(first('sequence')?.[3] ?? 0),
      isBusy: isBusy(properties, reader),
      start,
      length,
      rules: lines
        .filter(isRule)
        .map(line => ruleOf(line, start.clock))
        .filter(rule => rule.text),
      additions: (properties.get('rdate') ?? []).flatMap(
        ([, params, , ...values]) =>
          values.map(value =>
            Array.isArray(value)
              ? periodOf(value, clockOf(params, start.clock))
              : {start: timeOf(value, clockOf(params, start.clock)), length},
          ),
      ),
      exceptions: timesOf('exdate', start.clock),
      replaces: replaced && {
        time: replaced,
        andLater:
          first('recurrence-id')![1].range?.toUpperCase() === 'THISANDFUTURE',
      },
    },
  ];
}
