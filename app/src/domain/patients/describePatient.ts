import type {LinkedPatient} from '@physio/contract';
import {formatStart} from '@/domain/picker/practiceClock';
import {i18n} from '@/i18n';
import {formatDateWithYear, joinParts} from '@/i18n/format';

const t = i18n.getFixedT(null, 'patients');

/** A patient of whom the server's own account is not at hand, such as a record that waits in the outbox. */
export function patientFrom(
  known: Pick<LinkedPatient, 'id' | 'displayName'> & Partial<LinkedPatient>,
): LinkedPatient {
  return {
    kind: 'record',
    birthYear: null,
    phone: null,
    accountId: null,
    accountName: null,
    nextVisitAt: null,
    lastVisitAt: null,
    lastServiceId: null,
    activePlans: 0,
    adherence: {completedItems: 0, scheduledItems: 0, percent: null},
    ...known,
  };
}

/** "Next visit Wed 13 Jan, 10:45", or else when they were last seen. */
export function describeVisits({
  nextVisitAt,
  lastVisitAt,
}: LinkedPatient): string {
  if (nextVisitAt) return t('nextVisit', {when: formatStart(nextVisitAt)});
  return lastVisitAt
    ? t('lastSeen', {date: formatDateWithYear(lastVisitAt)})
    : t('noVisits');
}

/** "Booked by Ana Silva" or "No account". Nothing for someone with an account of their own. */
export function describeKind({
  kind,
  accountName: name,
}: LinkedPatient): string | undefined {
  return kind === 'holder' ? undefined : t(`kind.${kind}`, {name});
}

/** What tells two patients of one name apart. */
export function identifyPatient(patient: LinkedPatient): string {
  const {phone, birthYear, kind} = patient;
  return joinParts(
    phone ?? undefined,
    birthYear !== null && t('born', {birthYear}),
    kind === 'dependant' && describeKind(patient),
    describeVisits(patient),
  );
}

/** The last word of a name, or the one before its comma. */
export function surnameOf(name: string): string {
  return name.split(',')[0]!.trim().split(' ').at(-1)!;
}
