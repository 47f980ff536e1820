import {HOUR_MS, waitlistLimits} from '@physio/contract';
import type {Zone} from '../scheduling/zones';

const NIGHT = {fromMin: 20 * 60, untilMin: 8 * 60, offersEndMin: 10 * 60};

/** When an offer that is made now ends. If that is not after now, the time is too near to hold. */
export function offerDeadline(
  patientsZone: Zone,
  start: number,
  now: number,
): number {
  const minute = patientsZone.minuteAt(now);
  const isEvening = minute >= NIGHT.fromMin;
  const usual =
    isEvening || minute < NIGHT.untilMin
      ? patientsZone.instantAt(
          patientsZone.dayAt(now) + Number(isEvening),
          NIGHT.offersEndMin,
        )
      : now + waitlistLimits.offerHours * HOUR_MS;
  return Math.min(usual, start - waitlistLimits.noticeHours * HOUR_MS);
}
