import type {
  ApiError,
  Appointment,
  EndpointName,
  Endpoints,
} from '@physio/contract';
import type {Reply, RequestOf} from '../http/types';

type Changing = {
  [Name in EndpointName]: Endpoints[Name] extends
    {method: 'GET'} | {access: 'public' | readonly ['admin']}
    ? never
    : Name;
}[EndpointName];

/** These need a connection, and a file is uploaded as part of its own item. */
export type WriteName = Exclude<
  Changing,
  'pay' | 'setPassword' | 'deleteAccount' | 'joinRoom' | 'uploadMedia'
>;

/** The outbox adds the clientId. */
export type WriteRequest<Name extends WriteName> = RequestOf<Name, 'clientId'>;

export interface WriteNote {
  /** Names the write while it waits: "Cancel the visit on Wed 13 Jan". */
  summary: string;
  /** With a booking, so that a refusal can lead back to the picker. */
  specialistId?: string;
}

export type Outcome<Data> = {clientId: string} & (
  | {status: 'done'; reply: Data}
  | {status: 'refused'; error: ApiError}
  | {status: 'queued'}
);

interface Progress<Data> extends WriteNote {
  clientId: string;
  /** Orders the items, and rises with the time at which each was made. */
  position: number;
  appointmentId?: string;
  status: 'waiting' | 'refused' | 'done';
  /** An attempt went out and got no clear answer. */
  mayHaveArrived: boolean;
  serverErrors: number;
  error?: ApiError;
  reply?: Data;
}

export type WriteItem<Names extends WriteName = WriteName> = {
  [Name in Names]: Progress<Reply<Name>> & {
    name: Name;
    request: WriteRequest<Name>;
  };
}[Names];

/** A photo follows a visit, or a booking that is itself still in the outbox. */
export type PhotoTarget = {appointmentId: string} | {bookingClientId: string};

export interface PhotoItem extends Progress<Appointment> {
  name: 'photo';
  file: string;
  bookingClientId?: string;
  /** The item's own clientId goes with the upload. */
  attachClientId: string;
}

export type OutboxItem = WriteItem | PhotoItem;
export type ItemName = OutboxItem['name'];
export type ItemOf<Name extends ItemName> = Extract<OutboxItem, {name: Name}>;
