import type {
  ChatEventName,
  ChatEventOf,
  ChatMessage,
  ChatReplies,
  ReadReceipt,
} from './chat';
import type {ApiError} from './errors';

/**
 * Socket.IO, over WebSocket only, with `auth: {token}`. The server drops a
 * socket when its token ends. Apart from chat, events only name what changed;
 * the app reads the change over HTTP, where access is checked.
 */
export interface ServerEvents {
  /** To the diary's watchers and its specialist. */
  'diary:changed': (event: {specialistId: string}) => void;
  /** To the parties that can see the change. It has no id if several have changed. */
  'appointment:changed': (event: {appointmentId?: string}) => void;
  /** The user's own account, profile, verification or subscription. */
  'account:changed': () => void;
  /** A plan or a session log of the user's, or of one of their patients. */
  'workouts:changed': () => void;
  'inbox:changed': () => void;
  /** The other party of an online visit is alone in its room. */
  'room:waiting': () => void;
  /** The account's feed, or one of the specialist's outside calendars. */
  'calendars:changed': () => void;
  /** An entry or an offer of the account's, or of those who wait for the specialist. */
  'waitlist:changed': () => void;
  /** A dependant of the account's, or a patient or practice record of the specialist's. */
  'patients:changed': () => void;
  /** Someone with whom the user had an appointment has deleted their account. */
  'contact:deleted': () => void;
  /** To every device of both parties. Events may overtake each other: go by `seq`. */
  'message:new': (message: ChatMessage) => void;
  'message:read': (receipt: ReadReceipt) => void;
}

export type Ack<Data> =
  | {data: Data; error?: undefined}
  | {error: ApiError; data?: undefined};

type ChatRequests = {
  [Name in ChatEventName]: (
    event: ChatEventOf<Name>,
    ack: (answer: Ack<ChatReplies[Name]>) => void,
  ) => void;
};

export interface ClientEvents extends ChatRequests {
  /** Replaces the diaries that this socket watches. Send it on each connect. */
  'diary:watch': (event: {specialistIds: string[]}, done?: () => void) => void;
}

export const MAX_WATCHED_DIARIES = 10;
