import type {Appointment, AppRole} from '@physio/contract';
import {i18n} from '@/i18n';

export function otherPartyName(visit: Appointment, viewer: AppRole): string {
  return viewer === 'patient' ? visit.specialistName : visit.patientName;
}

/** "for Noah" to the account that booked, and "with Ana Silva" to the specialist. */
export function dependantNote(
  visit: Appointment,
  viewer: AppRole,
): string | undefined {
  if (visit.patientKind !== 'dependant') return undefined;
  return viewer === 'patient'
    ? i18n.t('appointment:party.for', {name: visit.patientName})
    : i18n.t('appointment:party.with', {name: visit.accountName});
}

/** "visit 3 of 12" */
export function courseNote({course}: Appointment): string | undefined {
  return course?.number
    ? i18n.t('appointment:course.place', {
        number: course.number,
        size: course.size,
      })
    : undefined;
}
