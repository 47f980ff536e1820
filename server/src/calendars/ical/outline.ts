import {ReadFailure} from '../failures';

/** A calendar file as unfolded lines, which are parsed one event at a time. */
export interface Outline {
  header: string[];
  /** The lines of each VTIMEZONE, with its BEGIN and END. */
  zones: string[][];
  /** For each VEVENT or VFREEBUSY, only the lines that bear on its times. */
  events: string[][];
}

/** Titles and places are never parsed, so a malformed one cannot spoil its event. */
const BEARS_ON_TIME =
  /^((UID|SEQUENCE|DTSTART|DTEND|DURATION|RRULE|RDATE|EXDATE|RECURRENCE-ID|STATUS|TRANSP|FREEBUSY|X-MICROSOFT-CDO-BUSYSTATUS)[;:]|ATTENDEE;.*DECLINED)/i;

const EDGE = /^(BEGIN|END):(\S+)/i;

export function outlineOf(text: string): Outline {
  if (!/^\s*BEGIN:VCALENDAR/i.test(text))
    throw new ReadFailure(
      /^\s*<(!doctype html|html)/i.test(text) ? 'web_page' : 'not_a_calendar',
    );
  const outline: Outline = {header: [], zones: [], events: []};
  const open: string[] = [];
  for (const line of text
    .trim()
    .replace(/[\r\n]{1,3}[ \t]/g, '')
    .split(/[\r\n]+/)) {
    const [, edge, name] =
      EDGE.exec(line)?.map(part => part.toUpperCase()) ?? [];
    if (edge === 'BEGIN') open.push(name!);
    const [, part, inner] = open;
    if (part === 'VTIMEZONE') {
      if (edge === 'BEGIN' && !inner) outline.zones.push([]);
      outline.zones.at(-1)!.push(line);
    } else if (part === 'VEVENT' || part === 'VFREEBUSY') {
      if (edge === 'BEGIN' && !inner) outline.events.push([]);
      if (!inner && BEARS_ON_TIME.test(line)) outline.events.at(-1)!.push(line);
    } else if (!part) outline.header.push(line);
    if (edge === 'END') open.pop();
  }
  // What is missing from a file that was cut short must not count as free.
  if (open.length > 0) throw new ReadFailure('incomplete');
  return outline;
}

/** The value of a header line that has no parameters. */
export function headerValue(
  {header}: Outline,
  name: string,
): string | undefined {
  return header
    .find(line => line.toUpperCase().startsWith(`${name}:`))
    ?.slice(name.length + 1)
    .trim();
}
