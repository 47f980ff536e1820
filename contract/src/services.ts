import {z} from 'zod';
import type {Endpoint} from './endpoint';
import {
  byId,
  clientId,
  currency,
  idOut,
  line,
  pageOf,
  pageQuery,
  wholeNumber,
} from './fields';
import {limits} from './limits';

export const MODES = ['in_person', 'online'] as const;
export type Mode = (typeof MODES)[number];
export const mode = z.enum(MODES, 'Choose in_person or online');

export const priceMinor = wholeNumber(0, limits.maxPriceMinor);

export const service = z.object({
  id: idOut,
  specialistId: idOut,
  name: z.string(),
  mode,
  durationMin: z.number(),
  priceMinor: z.number(),
  currency: z.string(),
  archived: z.boolean(),
});
export type Service = z.output<typeof service>;

export const serviceInput = z.object({
  clientId: clientId.optional(),
  name: line(limits.nameChars).min(1, 'Name the service'),
  mode,
  durationMin: wholeNumber(limits.minDurationMin, limits.maxDurationMin),
  priceMinor,
  currency,
});
export type ServiceInput = z.output<typeof serviceInput>;

export const serviceChange = serviceInput
  .extend({archived: z.boolean()})
  .partial();
export type ServiceChange = z.output<typeof serviceChange>;

export const serviceEndpoints = {
  listMyServices: {
    method: 'GET',
    path: '/services',
    summary: "The specialist's own services, archived ones too",
    access: ['specialist'],
    query: pageQuery,
    reply: pageOf(service),
  },
  createService: {
    method: 'POST',
    path: '/services',
    summary: 'Offer a service',
    access: ['specialist'],
    body: serviceInput,
    reply: service,
    status: 201,
  },
  updateService: {
    method: 'PATCH',
    path: '/services/:id',
    summary:
      'Edit, archive or restore a service. Booked visits keep their copy.',
    access: ['specialist'],
    params: byId,
    body: serviceChange,
    reply: service,
  },
} as const satisfies Record<string, Endpoint>;
