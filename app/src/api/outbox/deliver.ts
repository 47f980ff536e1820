import {locatePhoto} from '@/lib/photos/store';
import {call} from '../call';
import type {Result} from '../http/types';
import {uploadPhoto} from '../media/uploadPhoto';
import {tokenKeeper} from '../session/TokenKeeper';
import {withFields} from './items';
import type {OutboxItem} from './types';

/** One attempt. Every attempt at an item carries the same clientId. */
export async function deliver(item: OutboxItem): Promise<Result<unknown>> {
  if (item.name !== 'photo') {
    const {name, request} = withFields(item, {clientId: item.clientId});
    return call(name, request);
  }
  const sender = tokenKeeper.identity.get();
  const upload = await uploadPhoto(locatePhoto(item.file), item.clientId);
  if (upload.error || tokenKeeper.identity.get() !== sender) return upload;
  return call('attachPhoto', {
    params: {id: item.appointmentId ?? ''},
    body: {clientId: item.attachClientId, mediaId: upload.data.id},
  });
}
