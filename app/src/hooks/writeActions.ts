import type {Result} from '@physio/client';
import type {Appointment} from '@physio/contract';
import {v4 as uuid} from 'uuid';
import {
  call,
  type LocalFiles,
  type OutboxItem,
  type Outcome,
  type WriteName,
  type WriteNote,
  type WriteRequest,
} from '@/api';
import {photoItem, writeItem} from '@/api/outbox/items';
import {tokenKeeper} from '@/api/session/TokenKeeper';
import {appointmentTags} from '@/api/tags';
import {locatePhoto} from '@/lib/photos/store';
import {cacheAppointment, refetch} from '@/store/cache';
import {outbox} from '@/store/sync';

/** Stores a write that no screen waits for. False if it could not be stored. */
export function queueWrite<
  Name extends WriteName,
  Fields extends string = never,
>(
  name: Name,
  request: WriteRequest<Name, NoInfer<Fields>>,
  note: WriteNote,
  files?: LocalFiles<Fields>,
): Promise<boolean> {
  return outbox.add(writeItem<Name, Fields>(name, request, note, files));
}

export function queuePhoto(
  uri: string,
  appointmentId: string,
): Promise<boolean> {
  return outbox.add(photoItem(uri, appointmentId));
}

/** Where a waiting write's file can be shown from: that of `field`, or its first. */
export function queuedFileUri(
  {files}: OutboxItem,
  field?: string,
): string | undefined {
  const file = files?.find(it => field === undefined || it.field === field);
  return file && locatePhoto(file.uri);
}

/** Sends an item again. `fields` change a refused write's body, or a DELETE's query. */
export function retryWrite<Item extends OutboxItem>(
  item: Item,
  fields?: object,
): Promise<Outcome<NonNullable<Item['reply']>>> {
  return outbox.retry(item.clientId, fields) as Promise<
    Outcome<NonNullable<Item['reply']>>
  >;
}

export function dismissWrite(item: OutboxItem): Promise<void> {
  return outbox.remove(item.clientId);
}

/** Never queued. Pass the same clientId again after a try that got no clear answer. */
export async function payForAppointment(
  id: string,
  paymentToken: string,
  clientId = uuid(),
): Promise<Result<Appointment>> {
  const payer = tokenKeeper.identity.get();
  const body = {clientId, paymentToken};
  const result = await call('pay', {params: {id}, body});
  if (tokenKeeper.identity.get() !== payer) return result;
  if (result.data) cacheAppointment(result.data);
  refetch(appointmentTags(id));
  return result;
}
