import type {WriteName, ItemOf, OutboxItem} from '@/api';
import {outbox} from '@/store/sync';
import {useObservable} from './useObservable';

export interface OutboxFilter<Name extends WriteName = WriteName> {
  names?: readonly Name[];
  appointmentId?: string;
  status?: OutboxItem['status'];
}

/** Writes that wait, or whose late outcome has not been dismissed. Oldest first. */
export function useOutbox<Name extends WriteName = WriteName>({
  names,
  appointmentId,
  status,
}: OutboxFilter<Name> = {}): ItemOf<Name>[] {
  // A first attempt shows as its screen's busy button, not as "Not sent yet".
  const awaited = useObservable(outbox.awaited);
  return useObservable(outbox.items).filter(
    (item): item is ItemOf<Name> =>
      !awaited.includes(item.clientId) &&
      (!names || names.some(name => name === item.name)) &&
      (!appointmentId || item.appointmentId === appointmentId) &&
      (!status || item.status === status),
  );
}
