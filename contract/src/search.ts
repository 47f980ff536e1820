import {z} from 'zod';
import {APP_ROLES, type Endpoint} from './endpoint';
import {
  commaList,
  currency,
  instantOut,
  latitude,
  line,
  longitude,
  pageOf,
  pageQuery,
  queryNumber,
  timeZone,
  weekday,
  wholeNumber,
} from './fields';
import {limits} from './limits';
import {mode, priceMinor, service} from './services';
import {specialistCard, specialty} from './specialists';
import {
  DAY_PARTS,
  dayPart,
  MAX_SUITABLE_WINDOWS,
  windowFromQuery,
} from './suitableTimes';

export const SEARCH_SORTS = ['soonest', 'rating', 'distance', 'price'] as const;
export type SearchSort = (typeof SEARCH_SORTS)[number];

export const searchQuery = pageQuery
  .extend({
    limit: queryNumber(wholeNumber(1, 100)).optional(),
    /** Words of a name, a specialty or a city. The closest matches come first. */
    q: line(limits.nameChars).optional(),
    /** Keeps the specialists who have accepted a visit of the caller's. */
    returning: z
      .union([z.boolean(), z.stringbool()], 'Use true or false')
      .optional(),
    specialty: specialty.optional(),
    mode: mode.optional(),
    city: line(limits.nameChars).optional(),
    lat: queryNumber(latitude).optional(),
    lng: queryNumber(longitude).optional(),
    radiusKm: queryNumber(z.number().positive().max(20_000)).optional(),
    maxPriceMinor: queryNumber(priceMinor).optional(),
    currency: currency.optional(),
    minRating: queryNumber(z.number().min(0).max(5)).optional(),
    /** With `dayParts`: keeps only those with such a time free. */
    weekdays: commaList(queryNumber(weekday)).optional(),
    dayParts: commaList(dayPart).optional(),
    /** Further suitable times, such as `12345_17:30_24:00,6_05:00_12:00`. */
    windows: commaList(
      windowFromQuery,
      MAX_SUITABLE_WINDOWS + DAY_PARTS.length,
    ).optional(),
    /** The zone in which the suitable times are meant. */
    timeZone: timeZone.optional(),
    /** `rating` unless given. */
    sort: z.enum(SEARCH_SORTS).optional(),
  })
  .superRefine((query, context) => {
    const demand = (field: keyof typeof query, reason: string): void => {
      if (query[field] === undefined) {
        const message = `Give ${field} to ${reason}`;
        context.addIssue({code: 'custom', path: [field], message});
      }
    };
    const place = query.lat ?? query.lng ?? query.radiusKm;
    if (place !== undefined || query.sort === 'distance') {
      demand('lat', 'measure distance');
      demand('lng', 'measure distance');
    }
    if (query.maxPriceMinor !== undefined || query.sort === 'price') {
      demand('currency', 'compare prices');
    }
    if (
      query.weekdays?.length ||
      query.dayParts?.length ||
      query.windows?.length
    ) {
      demand('timeZone', 'match days and times');
    }
  });
export type SearchQuery = z.output<typeof searchQuery>;

export const searchResult = specialistCard.extend({
  distanceKm: z.number().nullable(),
  /** The lowest price among the matching services that are likeliest for the caller. */
  fromPrice: service.pick({priceMinor: true, currency: true}).nullable(),
  /** The first start that the caller can take, of the likeliest matching services that have one. */
  earliestSlot: instantOut.nullable(),
  /** The service of `earliestSlot`; the cheapest, if several start then. */
  earliestService: service.nullable(),
});
export type SearchResult = z.output<typeof searchResult>;

const city = z.object({
  name: z.string(),
  /**
   * `same`: as a filter, the typed text finds this city. `begun`: its words
   * begin with those typed. `alike`: no city does either, and it is spelt alike.
   */
  match: z.enum(['same', 'begun', 'alike']),
});
export type City = z.output<typeof city>;

export const searchEndpoints = {
  searchSpecialists: {
    method: 'GET',
    path: '/specialists',
    summary: 'Find verified, subscribed specialists',
    access: APP_ROLES,
    query: searchQuery,
    reply: pageOf(searchResult),
  },
  suggestCities: {
    method: 'GET',
    path: '/cities',
    summary: 'Up to six cities that have specialists, for what has been typed',
    access: APP_ROLES,
    query: z.object({q: searchQuery.shape.q}),
    reply: z.object({items: z.array(city)}),
  },
} as const satisfies Record<string, Endpoint>;
