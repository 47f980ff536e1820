import {
  MINUTE_MS,
  type Appointment,
  type Block,
  type Stretch,
  type TimeOff,
} from '@physio/contract';
import {dayOf} from '@/components/kit';
import {END_OF_DAY, instantAt} from '@/domain/calendar/wallClock';

/** Free time that is under way starts at the next round time. */
const ROUND_MS = 5 * MINUTE_MS;

/** One line of the specialist's day. Its times are cut to that day. */
export type AgendaEntry = Stretch & {id: string} & (
    | {kind: 'visit'; visit: Appointment}
    | {kind: 'block'; block: Block}
    | {kind: 'free'}
  );

interface Diary {
  visits: readonly Appointment[];
  blocks: readonly Block[];
  free: readonly Stretch[];
}

function partWithin(
  {start, end}: Stretch,
  from: number,
  to: number,
): Stretch[] {
  const first = Math.max(Date.parse(start), from);
  const last = Math.min(Date.parse(end), to);
  return first < last
    ? [
        {
          start: new Date(first).toISOString(),
          end: new Date(last).toISOString(),
        },
      ]
    : [];
}

export function isCancelled(visit: Appointment): boolean {
  return visit.status === 'cancelled';
}

export function startingOn<Item extends {start: string}>(
  day: string,
  items: readonly Item[],
): Item[] {
  return items.filter(item => dayOf(item.start) === day);
}

export function timeOffOn(day: string, entries: readonly TimeOff[]): TimeOff[] {
  return entries.filter(
    ({startDate, endDate}) => startDate <= day && day <= endDate,
  );
}

/** What a day of the device's calendar holds, in time order. */
export function agendaFor(
  day: string,
  diary: Diary,
  now: number,
): AgendaEntry[] {
  const from = Date.parse(instantAt(day));
  const to = Date.parse(instantAt(day, END_OF_DAY));
  const freeFrom = Math.max(from, Math.ceil(now / ROUND_MS) * ROUND_MS);

  const entries: AgendaEntry[] = [
    ...diary.visits
      .filter(visit => !isCancelled(visit))
      .flatMap(visit =>
        partWithin(visit, from, to).map(part => ({
          kind: 'visit' as const,
          id: visit.id,
          visit,
          ...part,
        })),
      ),
    ...diary.blocks.flatMap(block =>
      partWithin(block, from, to).map(part => ({
        kind: 'block' as const,
        id: block.id,
        block,
        ...part,
      })),
    ),
    ...diary.free.flatMap(stretch =>
      partWithin(stretch, freeFrom, to).map(part => ({
        kind: 'free' as const,
        id: part.end,
        ...part,
      })),
    ),
  ];
  return entries.sort((a, b) => a.start.localeCompare(b.start));
}
