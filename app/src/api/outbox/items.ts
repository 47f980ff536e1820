import {endpoints} from '@physio/contract';
import {v4 as uuid} from 'uuid';
import {i18n} from '@/i18n';
import type {RequestParts} from '../http/types';
import type {
  OutboxItem,
  PhotoItem,
  PhotoTarget,
  WriteItem,
  WriteName,
  WriteNote,
  WriteRequest,
} from './types';

let lastPosition = 0;

/** Puts an item, new or refused, at the back of the queue. */
export function freshProgress(
  queue: readonly OutboxItem[],
): Pick<OutboxItem, 'position' | 'status' | 'serverErrors' | 'error'> {
  const behind = Math.max(lastPosition, queue.at(-1)?.position ?? 0);
  lastPosition = Math.max(Date.now(), behind + 1);
  return {
    position: lastPosition,
    status: 'waiting',
    serverErrors: 0,
    error: undefined,
  };
}

const UNSENT = {...freshProgress([]), mayHaveArrived: false};

export function writeItem<Name extends WriteName>(
  name: Name,
  request: WriteRequest<Name>,
  note: WriteNote,
): WriteItem {
  const appointmentId = endpoints[name].path.startsWith('/appointments/:id')
    ? (request as RequestParts).params?.id
    : undefined;
  const item = {...UNSENT, ...note, clientId: uuid(), appointmentId};
  return {...item, name, request} as unknown as WriteItem;
}

export function photoItem(file: string, target: PhotoTarget): PhotoItem {
  return {
    ...UNSENT,
    ...target,
    name: 'photo',
    summary: i18n.t('sync:photo'),
    clientId: uuid(),
    attachClientId: uuid(),
    file,
  };
}

/** Adds fields to a write's body, or to its query where it can have no body. */
export function withFields(item: WriteItem, fields: object): WriteItem {
  const request = item.request as RequestParts;
  const part = endpoints[item.name].method === 'DELETE' ? 'query' : 'body';
  return {
    ...item,
    request: {...request, [part]: {...request[part], ...fields}},
  } as WriteItem;
}

export function followsBooking(
  item: OutboxItem,
  clientId: string,
): item is PhotoItem {
  return item.name === 'photo' && item.bookingClientId === clientId;
}
