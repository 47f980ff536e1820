import type {RequestParts} from '@physio/client';
import {endpoints, type Appointment, type Course} from '@physio/contract';
import {v4 as uuid, v5 as derivedUuid} from 'uuid';
import {i18n} from '@/i18n';
import type {
  BookingItem,
  LocalFiles,
  OutboxItem,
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

export function writeItem<
  Name extends WriteName,
  Fields extends string = never,
>(
  name: Name,
  request: WriteRequest<Name, NoInfer<Fields>>,
  note: WriteNote,
  localFiles?: LocalFiles<Fields>,
  clientId: string = uuid(),
): WriteItem {
  const appointmentId = endpoints[name].path.startsWith('/appointments/:id')
    ? (request as RequestParts).params?.id
    : undefined;
  const files = Object.entries<string | undefined>(localFiles ?? {}).flatMap(
    ([field, uri]) =>
      uri ? [{field, uri, clientId: derivedUuid(field, clientId)}] : [],
  );
  const item = {...UNSENT, ...note, clientId, appointmentId, files};
  return {...item, name, request} as unknown as WriteItem;
}

export function photoItem(
  uri: string,
  appointmentId: string,
  clientId?: string,
): WriteItem {
  return writeItem(
    'attachPhoto',
    {params: {id: appointmentId}},
    {summary: i18n.t('sync:photo')},
    {mediaId: uri},
    clientId,
  );
}

export function isBooking(item: OutboxItem): item is BookingItem {
  return item.name === 'book' || item.name === 'bookCourse';
}

export function startsOf({name, request}: BookingItem): string[] {
  return name === 'book' ? [request.body.start] : request.body.starts;
}

/** The visit that holds a booking's survey and takes its payment. */
export function firstVisitOf(
  reply: Appointment | Course | undefined,
): Appointment | undefined {
  if (!reply || !('appointments' in reply)) return reply;
  // Visits that were added to a course follow those of earlier bookings.
  return reply.appointments
    .filter(visit => visit.id === visit.bookingId)
    .sort((a, b) => a.createdAt.localeCompare(b.createdAt))
    .at(-1);
}

/** The photos of a booking that was made. A repeated booking gives the same items. */
export function followUps(item: OutboxItem): OutboxItem[] {
  const id = isBooking(item) ? firstVisitOf(item.reply)?.id : undefined;
  if (id === undefined) return [];
  return (item.surveyPhotos ?? []).map((uri, index) =>
    photoItem(uri, id, derivedUuid(`photo ${index}`, item.clientId)),
  );
}

export type Kind = 'write' | 'upload' | `thread ${string}`;

/** Items of one kind go out in order. */
export function kindOf(item: OutboxItem): Kind {
  if (item.name === 'sendMessage') return `thread ${item.request.params.id}`;
  return item.files?.length || item.followsUpload ? 'upload' : 'write';
}

/** The files on this device that the item still needs. */
export function filesOf({files = [], surveyPhotos = []}: OutboxItem): string[] {
  return [...files.map(file => file.uri), ...surveyPhotos];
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
