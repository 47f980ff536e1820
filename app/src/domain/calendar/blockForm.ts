import {
  blockInput,
  blockPart,
  calendarDate,
  extraHoursInput,
  type Block,
  type BlockInput,
  type Stretch,
} from '@physio/contract';
import {z} from 'zod';
import {dayOf} from '@/components/kit';
import {i18n} from '@/i18n';
import {cutTo, stretchFrom} from './stretches';
import {instantLike, timeOn} from './wallClock';

const USUAL_LENGTH_MIN = 60;

/** A block is typed as extra hours are, with a label and a repeat. It is sent as instants. */
export const blockForm = extraHoursInput
  .safeExtend({
    label: blockInput.shape.label,
    /** 0 for a single block. */
    everyWeeks: z.number(),
    /** Null while it repeats for good. */
    until: calendarDate.nullable(),
    scope: blockPart.shape.scope,
  })
  .refine(
    ({everyWeeks, until, date, scope}) =>
      !everyWeeks || scope === 'one' || !until || until >= date,
    {
      path: ['until'],
      error: () => i18n.t('calendar:block.untilTooEarly'),
    },
  );
export type BlockValues = z.output<typeof blockForm>;

export function blockValues({
  start,
  end,
  label,
  repeat,
}: Stretch & Partial<Block>): BlockValues {
  const date = dayOf(start);
  return {
    date,
    startTime: timeOn(date, start),
    endTime: timeOn(date, end),
    label: label ?? '',
    everyWeeks: repeat?.everyWeeks ?? 0,
    until: repeat?.until ?? null,
    scope: repeat ? 'one' : undefined,
  };
}

/** An hour from `start`, or less where the free time ends sooner. */
export function likelyBlock(start: string, freeUntil?: string): Stretch {
  const hour = stretchFrom(start, USUAL_LENGTH_MIN);
  return freeUntil ? cutTo({start, end: freeUntil}, hour) : hour;
}

/** `source` is the time that the form began with. One date of a repeating block leaves its series. */
export function blockBody(
  {date, startTime, endTime, label, everyWeeks, until, scope}: BlockValues,
  source?: Stretch,
): Pick<BlockInput, 'start' | 'end' | 'label' | 'repeat'> {
  return {
    start: instantLike(source?.start, date, startTime),
    end: instantLike(source?.end, date, endTime),
    label,
    repeat: everyWeeks > 0 && scope !== 'one' ? {everyWeeks, until} : undefined,
  };
}
