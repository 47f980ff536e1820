import type {Result} from '@physio/client';
import {call} from '../call';
import type {LiveLink} from '../live/LiveLink';
import {uploadFiles} from '../media/uploadFiles';
import {withFields} from './items';
import type {OutboxItem} from './types';

/** One attempt. Every attempt at an item carries the same clientId. */
export async function deliver(
  item: OutboxItem,
  live: LiveLink,
  withdrawn: AbortSignal,
): Promise<Result<unknown> | null> {
  const {clientId, files = []} = item;
  const mediaIds = await uploadFiles(clientId, files, withdrawn);
  // An upload takes long enough to be withdrawn, and alone it shows to no one.
  if (withdrawn.aborted) return null;
  if (mediaIds.error) return mediaIds;
  const write = withFields(item, {...mediaIds.data, clientId});
  const overHttp = (): Promise<Result<never>> =>
    call(write.name, write.request) as Promise<Result<never>>;
  if (write.name !== 'sendMessage') return overHttp();
  const {params, body} = write.request;
  const event = {...body, clientId, threadId: params.id};
  return live.ask('message:send', event, overHttp);
}
