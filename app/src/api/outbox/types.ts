import type {Reply, RequestOf} from '@physio/client';
import type {ApiError} from '@physio/contract';
import type {WRITES} from '@/store/writes';

/** Any other call that changes something needs a connection. */
export type WriteName = keyof typeof WRITES;

/** The outbox adds the clientId, and a media id for each of the file `Fields`. */
export type WriteRequest<
  Name extends WriteName,
  Fields extends string = never,
> = RequestOf<Name, 'clientId' | Fields>;

/** For fields of a write's body: the file whose media id goes there. */
export type LocalFiles<Fields extends string> = Record<
  Fields,
  string | undefined
>;

export interface QueuedFile {
  field: string;
  uri: string;
  /** Makes the upload once-only. */
  clientId: string;
}

export interface WriteNote {
  /** Names the write while it waits: "Cancel the visit on Wed 13 Jan". */
  summary: string;
  /** With a booking, so that a refusal can lead back to the picker. */
  specialistId?: string;
  /** With a specialist's booking or move, for the diary to show while it waits. */
  patientName?: string;
  /** With a booking: photos to attach to the visit that it becomes. */
  surveyPhotos?: readonly string[];
}

export type Outcome<Data> = {clientId: string} & (
  | {status: 'done'; reply: Data}
  // Unless the outbox has `kept` a refused write, its files are the caller's again.
  | {status: 'refused'; error: ApiError; kept?: boolean}
  | {status: 'queued'}
);

interface Progress<Data> extends WriteNote {
  clientId: string;
  /** Orders the items, and rises with the time at which each was made. */
  position: number;
  appointmentId?: string;
  /** Uploaded before the write is sent, and deleted when the item goes. */
  files?: QueuedFile[];
  /** It must not overtake an earlier write of its name that has files. */
  followsUpload?: boolean;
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

export type OutboxItem = WriteItem;
export type ItemOf<Name extends WriteName> = Extract<OutboxItem, {name: Name}>;
export type BookingItem = ItemOf<'book' | 'bookCourse'>;
export type PhotoItem = ItemOf<'attachPhoto'>;
