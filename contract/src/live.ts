/**
 * Socket.IO, over WebSocket only, with `auth: {token}`. The server drops a
 * socket when its token ends. Events only name what changed; the app reads the
 * change over HTTP, where access is checked.
 */
export interface ServerEvents {
  /** To the diary's watchers and its specialist. */
  'diary:changed': (event: {specialistId: string}) => void;
  /** To the parties that can see the change. */
  'appointment:changed': (event: {appointmentId: string}) => void;
  /** The user's own account, profile, verification or subscription. */
  'account:changed': () => void;
  /** A plan or a session log of the user's, or of one of their patients. */
  'workouts:changed': () => void;
  'inbox:changed': () => void;
}

export interface ClientEvents {
  /** Replaces the diaries that this socket watches. Send it on each connect. */
  'diary:watch': (event: {specialistIds: string[]}, done?: () => void) => void;
}

export const MAX_WATCHED_DIARIES = 10;
