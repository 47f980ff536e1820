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

export const durationMin = wholeNumber(
  limits.minDurationMin,
  limits.maxDurationMin,
);

/** Whom a service is meant for. It picks what is preselected, and refuses nobody. */
export const AUDIENCES = ['anyone', 'new', 'returning'] as const;
export type Audience = (typeof AUDIENCES)[number];
const audience = z.enum(AUDIENCES, 'Choose anyone, new or returning');

export const service = z.object({
  id: idOut,
  specialistId: idOut,
  name: z.string(),
  mode,
  durationMin: z.number(),
  priceMinor: z.number(),
  currency: z.string(),
  audience,
  archived: z.boolean(),
  /** The unit of a price from release 0.1.0 is in doubt, until the price is set again. */
  priceUnclear: z.boolean(),
});
export type Service = z.output<typeof service>;

/** What a patient agrees to in booking a service. */
export const serviceTerms = service.pick({
  mode: true,
  durationMin: true,
  priceMinor: true,
  currency: true,
});
export type ServiceTerms = z.output<typeof serviceTerms>;

type Candidate = Pick<Service, 'audience' | 'priceMinor' | 'mode'>;

/**
 * Lowest for the service that this patient most likely wants: priced visits
 * before free calls, and among them those that are meant for such a patient.
 */
export function precedenceOf(
  {audience, priceMinor, mode}: Candidate,
  isReturning: boolean,
): number {
  const order = isReturning
    ? ['returning', 'anyone', 'new']
    : ['new', 'anyone', 'returning'];
  const freeCall = priceMinor > 0 ? 0 : mode === 'online' ? 2 : 1;
  return freeCall * order.length + order.indexOf(audience);
}

export function likeliestFirst<Item extends Candidate>(
  services: readonly Item[],
  isReturning: boolean,
): Item[] {
  return [...services].sort(
    (a, b) => precedenceOf(a, isReturning) - precedenceOf(b, isReturning),
  );
}

export const serviceInput = z.object({
  clientId: clientId.optional(),
  name: line(limits.nameChars).min(1, 'Name the service'),
  mode,
  durationMin,
  priceMinor,
  currency,
  /** `anyone` unless given. */
  audience: audience.optional(),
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
