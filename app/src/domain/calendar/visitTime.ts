import {clockTime, durationMin, type Stretch} from '@physio/contract';
import {dayOf} from '@/components/kit';
import {i18n} from '@/i18n';
import {stretchFrom} from './stretches';
import {instantLike, timeOn} from './wallClock';

/** A visit's time as it is typed, on the device's clock. */
export interface TypedTime {
  day: string;
  time: string;
  /** Undefined while it follows the service. */
  length?: string;
}

export interface ReadTime {
  /** Undefined while a field is wrong. */
  wanted?: Stretch;
  /** What the length field shows. */
  length: string;
  errors: {time?: string; length?: string};
}

export function typedTime(start: string, durationMin?: number): TypedTime {
  const day = dayOf(start);
  return {day, time: timeOn(day, start), length: durationMin?.toString()};
}

/** `original` is the start that the fields began with. */
export function readTime(
  {day, time, ...typed}: TypedTime,
  usualMin: number,
  original: string,
): ReadTime {
  const length = typed.length ?? String(usualMin);
  const minutes = durationMin.safeParse(Number(length));
  const hasTime = clockTime.safeParse(time).success;
  return {
    length,
    wanted:
      hasTime && minutes.success
        ? stretchFrom(instantLike(original, day, time), minutes.data)
        : undefined,
    errors: {
      time: hasTime ? undefined : i18n.t('calendar:booking.noTime'),
      length: minutes.error?.issues[0]?.message,
    },
  };
}
