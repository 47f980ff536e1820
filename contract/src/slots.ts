import {z} from 'zod';
import {APP_ROLES, type Endpoint} from './endpoint';
import {byId, id, instant, instantOut} from './fields';

/** The practice's clock is `offsetMin` ahead of UTC from `from` on. */
export const clockOffset = z.object({from: instantOut, offsetMin: z.number()});
export type ClockOffset = z.output<typeof clockOffset>;

export const slotList = z.object({
  timeZone: z.string(),
  slots: z.array(instantOut),
  /** The starts that touch a visit, and so keep the day compact. Some are not among `slots`. */
  best: z.array(instantOut),
  /** In order. They cover every slot, so the app needs no zone database. */
  offsets: z.array(clockOffset),
  /** The first free start at or after `to`, for an empty stretch of days. */
  nextSlot: instantOut.nullable(),
});
export type SlotList = z.output<typeof slotList>;

export const slotQuery = z.object({
  serviceId: id,
  from: instant.optional(),
  to: instant.optional(),
  /** An appointment of the caller's that is to be moved. */
  movingId: id.optional(),
  /** Whose own visits to leave out. The account's holder unless given. */
  patientId: id.optional(),
});
export type SlotQuery = z.output<typeof slotQuery>;

export const slotEndpoints = {
  getSlots: {
    method: 'GET',
    path: '/specialists/:id/slots',
    summary:
      'Free starts in a half-open range, by default the next 14 days. Specialists can preview their own before they are bookable.',
    access: APP_ROLES,
    admitsVisitors: true,
    params: byId,
    query: slotQuery,
    reply: slotList,
  },
} as const satisfies Record<string, Endpoint>;
