import type {LinkedPatient} from '@physio/contract';
import {patientFrom} from '@/domain/patients/describePatient';
import {useOutbox} from '@/hooks/useOutbox';

/** The practice records that wait in the outbox. They can be booked already. */
export function useUnsentRecords(): LinkedPatient[] {
  return useOutbox({names: ['createRecord'], status: 'waiting'}).map(
    ({request: {body}}) =>
      patientFrom({
        id: body.id!,
        displayName: body.displayName,
        phone: body.phone ?? null,
      }),
  );
}
