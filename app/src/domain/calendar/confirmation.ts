import type {Appointment} from '@physio/contract';
import {i18n} from '@/i18n';
import {formatLongDate, formatTimeRange} from '@/i18n/format';
import type {Shared} from '@/lib/share';

/** Whether only the specialist can tell the patient of this visit: it lies ahead, and they have no account. */
export function needsPassingOn(visit: Appointment, now: number): boolean {
  return (
    visit.patientKind === 'record' &&
    !visit.patientErased &&
    Date.parse(visit.start) > now
  );
}

const whenOf = ({
  start,
  end,
  timeZone,
}: Appointment): {date: string; time: string} => ({
  date: formatLongDate(start, timeZone),
  time: formatTimeRange(start, end, timeZone),
});

/**
 * On the practice's clock, with the `later` visits of a course. It names no
 * service, since it leaves the app.
 */
export function confirmationOf(
  visit: Appointment,
  practicePhone?: string | null,
  later: readonly Appointment[] = [],
): Shared {
  const t = i18n.getFixedT(null, 'calendar', 'confirmation');
  const {specialistName: name, address, status} = visit;
  const isOff = status === 'cancelled';
  const lines = [
    t(isOff ? 'cancelled' : 'booked', {name, ...whenOf(visit)}),
    later.length > 0 && t('later'),
    ...later.map(each => t('laterVisit', whenOf(each))),
    !isOff && address,
    practicePhone && t(isOff ? 'rebook' : 'phone', {phone: practicePhone}),
  ];
  return {title: t('title', {name}), text: lines.filter(Boolean).join('\n')};
}
