import type {Appointment} from '@physio/contract';
import {useOutbox} from '@/hooks';

export function useHasUnsentChange(): (visit: Appointment) => boolean {
  const changes = useOutbox({names: ['changeAppointment'], status: 'waiting'});
  return visit => changes.some(change => change.appointmentId === visit.id);
}
