import type {Appointment} from '@physio/contract';
import {v4 as uuid} from 'uuid';
import {
  call,
  type OutboxItem,
  type Outcome,
  type PhotoItem,
  type PhotoTarget,
  type Result,
} from '@/api';
import {photoItem} from '@/api/outbox/items';
import {tokenKeeper} from '@/api/session/TokenKeeper';
import {appointmentTags} from '@/api/tags';
import {locatePhoto} from '@/lib/photos/store';
import {cacheAppointment, refetch} from '@/store/cache';
import {outbox} from '@/store/sync';

/** Stores a photo for upload in the background. False if it could not be stored. */
export function queuePhoto(uri: string, target: PhotoTarget): Promise<boolean> {
  return outbox.add(photoItem(uri, target));
}

export function queuedPhotoUri(photo: PhotoItem): string {
  return locatePhoto(photo.file);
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
