import type {InboxEntry} from '@physio/contract';

/** What a notification is about, and so what a tap on it opens. */
export type Subject = Pick<InboxEntry, 'kind' | 'refId'> &
  Partial<Pick<InboxEntry, 'event'>>;

export interface DeviceNotification {
  /** Using an id again replaces the earlier one. */
  id: string;
  /** Both can be read on the lock screen. */
  title: string;
  body: string;
  subject: Subject;
}

export interface Reminder extends DeviceNotification {
  /** Milliseconds since 1970, in the future. */
  at: number;
}

/** `inexact`: allowed, but Android may hold a reminder back for a while. */
export type PushAccess =
  | 'allowed'
  | 'inexact'
  | 'unasked'
  | 'denied'
  | 'unavailable';

/** A reminder that the system could not show in this time is dropped. */
export const LATE_REMINDER_MS = 30 * 60_000;

export interface Push {
  /** Makes the device ready for reminders, asking the user if need be. */
  registerDevice(): Promise<PushAccess>;
  show(notification: DeviceNotification): Promise<void>;
  schedule(reminder: Reminder): Promise<void>;
  cancel(id: string): Promise<void>;
  /** Also removes the ones that are showing. */
  cancelAll(): Promise<void>;
  scheduledIds(): Promise<string[]>;
  /** Never asks the user. */
  readAccess(): Promise<PushAccess>;
  /** Opens the system's switch for what is missing. A browser cannot. */
  openSettings?: (access: PushAccess) => Promise<void>;
  /** A tap that came before anyone listened is handed over at once. */
  onTap(listener: (subject: Subject) => void): () => void;
}
