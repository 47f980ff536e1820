import {blockInput, extraHoursInput, type Stretch} from '@physio/contract';
import type {z} from 'zod';
import {dayOf} from '@/components/kit';
import {instantAt, timeOn} from '@/domain/calendar/wallClock';

/** A block is typed as extra hours are, with a label. It is sent as instants. */
export const blockForm = extraHoursInput.safeExtend({
  label: blockInput.shape.label,
});
export type BlockValues = z.output<typeof blockForm>;

/**
 * The instants that the typed times stand for. An edge of `source` that was
 * left alone stays as it is, since a repeated hour has two of each time.
 */
export function stretchOf(
  {date, startTime, endTime}: BlockValues,
  source?: Stretch,
): Stretch {
  const edge = (time: string, original?: string): string =>
    original && dayOf(original) === date && timeOn(date, original) === time
      ? original
      : instantAt(date, time);
  return {
    start: edge(startTime, source?.start),
    end: edge(endTime, source?.end),
  };
}
