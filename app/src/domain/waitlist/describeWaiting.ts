import type {SuitableTimes} from '@physio/contract';
import {describeTimes} from '@/domain/picker/describeTimes';
import {isAnyTime} from '@/domain/picker/suitableTimes';
import {i18n} from '@/i18n';

/** Which times an entry is offered, for the line under its switch. */
export function describeWaiting(times: SuitableTimes): string {
  return isAnyTime(times)
    ? i18n.t('waitlist:switch.held')
    : i18n.t('waitlist:switch.heldWithin', {times: describeTimes(times)});
}
