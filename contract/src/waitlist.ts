import {z} from 'zod';
import {appointment} from './appointments';
import {APP_ROLES, type Endpoint} from './endpoint';
import {
  byId,
  clientId,
  id,
  idOut,
  instant,
  instantOut,
  pageOf,
  pageQuery,
} from './fields';

export const waitlistLimits = {
  entries: 5,
  days: 60,
  /** For one freed time, and lapsed ones for one entry. */
  offers: 3,
  offerHours: 2,
  /** An offer ends this long before its start at the latest. */
  noticeHours: 4,
} as const;

export const waitlistInput = z
  .object({
    clientId,
    serviceId: id,
    /** Waits for a time earlier than this visit. */
    appointmentId: id.optional(),
    patientId: id.optional(),
    /** Keeps the starts in this half-open range. */
    from: instant.optional(),
    to: instant.optional(),
  })
  .refine(({from, to}) => !from || !to || from < to, {
    path: ['to'],
    error: 'End after the start',
  });
export type WaitlistInput = z.output<typeof waitlistInput>;

const offer = z.object({
  start: instantOut,
  end: instantOut,
  expiresAt: instantOut,
  practiceOffsetMin: z.number(),
  /** The visit could then be neither moved again nor refunded. */
  isPastFreeCancel: z.boolean(),
});
export type Offer = z.output<typeof offer>;

export const waitlistEntry = z.object({
  id: idOut,
  serviceId: idOut,
  serviceName: z.string(),
  specialistId: idOut,
  specialistName: z.string(),
  patientId: idOut,
  patientName: z.string(),
  appointmentId: idOut.nullable(),
  /** The start of that visit, and whether it was paid online. */
  visitStart: instantOut.nullable(),
  isPrepaid: z.boolean(),
  from: instantOut.nullable(),
  to: instantOut.nullable(),
  createdAt: instantOut,
  offer: offer.nullable(),
});
export type WaitlistEntry = z.output<typeof waitlistEntry>;

const answer = {
  method: 'POST',
  access: ['patient'],
  params: byId,
  body: z.object({
    clientId,
    /** The offered start that the caller saw. If the offer is another by now, nothing is done. */
    expectedStart: instant.optional(),
  }),
} as const;
const removal = {
  method: 'DELETE',
  params: byId,
  query: z.object({clientId: clientId.optional()}),
  status: 204,
} as const;

export const waitlistEndpoints = {
  joinWaitlist: {
    method: 'POST',
    path: '/waitlist',
    summary:
      'Wait for any suitable time of a service, or for one earlier than a visit',
    access: ['patient'],
    body: waitlistInput,
    reply: waitlistEntry,
    status: 201,
  },
  listWaitlist: {
    method: 'GET',
    path: '/waitlist',
    summary:
      "An account's own entries, or those who wait for a specialist, longest waiting first",
    access: APP_ROLES,
    query: pageQuery,
    reply: pageOf(waitlistEntry),
  },
  acceptOffer: {
    ...answer,
    path: '/waitlist/:id/accept',
    summary:
      'Move the visit to the offered time. An entry with no visit comes back itself, with its time still held for POST /appointments.',
    reply: z.union([appointment, waitlistEntry]),
  },
  declineOffer: {
    ...answer,
    path: '/waitlist/:id/decline',
    summary: 'Pass the offered time on, and go on waiting',
    reply: waitlistEntry,
  },
  leaveWaitlist: {
    ...removal,
    path: '/waitlist/:id',
    summary: 'Stop waiting',
    access: ['patient'],
  },
  withdrawOffer: {
    ...removal,
    path: '/waitlist/:id/offer',
    summary: "Take back an entry's offer, in order to book its time",
    access: ['specialist'],
  },
} as const satisfies Record<string, Endpoint>;
