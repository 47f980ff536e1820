import {z} from 'zod';
import {APP_ROLES, type AppRole, type Endpoint} from './endpoint';
import {byId} from './fields';

export const roomLimits = {
  opensBeforeMin: 10,
  closesAfterMin: 30,
  /** Once the visit has begun, a wait of this long is mailed about. */
  mailAfterMin: 2,
} as const;

export const roomEndpoints = {
  joinRoom: {
    method: 'POST',
    path: '/appointments/:id/room',
    summary: `The caller's own link to an online visit, from ${roomLimits.opensBeforeMin} minutes before its start until ${roomLimits.closesAfterMin} after its end`,
    access: APP_ROLES,
    params: byId,
    reply: z.object({roomId: z.string(), joinUrl: z.string()}),
  },
} as const satisfies Record<string, Endpoint>;

/** Socket.IO, with `auth: {ticket}`. The ticket is the join URL's fragment. */
export const ROOM_NAMESPACE = '/rooms';

/** The message of a `connect_error` that trying again will not cure. */
export const ROOM_CLOSED = 'room_closed';

/** Counts the specialist's offers, since signals can overtake one another. */
const attempt = z.int();

/** What one call page tells the other. The server only passes it on. */
export const roomSignal = z.discriminatedUnion('kind', [
  z.object({kind: z.literal('hello')}),
  z.object({kind: z.enum(['offer', 'answer']), attempt, sdp: z.string()}),
  z.object({
    kind: z.literal('candidate'),
    attempt,
    candidate: z.object({
      candidate: z.string().optional(),
      sdpMid: z.string().nullish(),
      sdpMLineIndex: z.int().nullish(),
    }),
  }),
  z.object({
    kind: z.literal('devices'),
    microphone: z.boolean(),
    camera: z.boolean(),
  }),
]);
export type RoomSignal = z.output<typeof roomSignal>;

export interface Admission {
  role: AppRole;
  otherName: string;
  iceServers: {
    urls: string | string[];
    username?: string;
    credential?: string;
  }[];
}

export interface RoomServerEvents {
  admitted: (admission: Admission) => void;
  /** `from` names the sender's connection, which changes when they rejoin. */
  signal: (signal: RoomSignal, from: string) => void;
  left: (from: string) => void;
  /** Comes before the server drops the socket. A drop without it means that another tab took the seat. */
  closed: () => void;
}

export interface RoomClientEvents {
  signal: (signal: RoomSignal) => void;
  /** Nobody is in the other seat, so its owner is told. It counts once a connection. */
  waiting: () => void;
}
