import {call} from '../call';
import type {Result} from '../http/types';
import {uploadFiles} from '../media/uploadFiles';
import {withFields} from './items';
import type {OutboxItem} from './types';

/** One attempt. Every attempt at an item carries the same clientId. */
export async function deliver(item: OutboxItem): Promise<Result<unknown>> {
  const {clientId, files = []} = item;
  const mediaIds = await uploadFiles(clientId, files);
  if (mediaIds.error) return mediaIds;
  const {name, request} = withFields(item, {...mediaIds.data, clientId});
  return call(name, request);
}
