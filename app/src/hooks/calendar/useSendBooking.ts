import type {
  Appointment,
  Block,
  LinkedPatient,
  Stretch,
} from '@physio/contract';
import {useTranslation} from 'react-i18next';
import type {Outcome} from '@/api';
import type {Conflicts} from '@/domain/calendar/conflicts';
import {minutesOf} from '@/domain/calendar/stretches';
import {formatStart} from '@/domain/picker/practiceClock';
import {announce} from '@/hooks/announce';
import {useWrite} from '@/hooks/useWrite';
import {useClaimTime} from './useClaimTime';

export interface Booking {
  patient: Pick<LinkedPatient, 'id' | 'displayName'>;
  serviceId: string;
  wanted: Stretch;
  /** Gives way to the visit. */
  block?: Block;
}

/** Books a patient into the specialist's own diary. The caller shows a refusal. */
export function useSendBooking(): (
  booking: Booking,
  conflicts?: Conflicts,
) => Promise<Outcome<Appointment> | null> {
  const {t} = useTranslation('calendar');
  const write = useWrite();
  const claimTime = useClaimTime();

  return async ({patient, serviceId, wanted, block}, conflicts) => {
    const name = patient.displayName;
    const body = {
      serviceId,
      patientId: patient.id,
      start: wanted.start,
      durationMin: minutesOf(wanted),
      replacesBlock: block && {id: block.id, date: block.repeat?.date},
    };
    const outcome = await claimTime('book', conflicts, outsideHours =>
      write(
        'book',
        {body: {...body, outsideHours}},
        {summary: t('booking.submit', {name}), patientName: name},
      ),
    );
    // A practice record's booking has a notice of its own, with the confirmation to pass on.
    if (
      outcome?.status === 'queued' ||
      (outcome?.status === 'done' && outcome.reply.accountId)
    )
      announce(outcome, {
        done: t('booking.told', {name, when: formatStart(wanted.start)}),
      });
    return outcome;
  };
}
