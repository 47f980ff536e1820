import type {ReactElement} from 'react';
import {WriteCard} from '@/components/sync/WriteCard';
import {useOutbox} from '@/hooks';

const NAMES = [
  'book',
  'updateRecord',
  'mergeRecord',
  'eraseRecord',
  'withdrawInvitation',
] as const;

/** The outbox's bookings for one patient, and its changes to their record. */
export function PatientWrites({patientId}: {patientId: string}): ReactElement {
  const items = useOutbox({names: NAMES}).filter(
    item =>
      patientId ===
      (item.name === 'book'
        ? item.request.body.patientId
        : item.request.params.id),
  );
  return (
    <>
      {items.map(item => (
        <WriteCard key={item.clientId} item={item} />
      ))}
    </>
  );
}
