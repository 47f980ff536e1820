import {searchQuery} from '@physio/contract';
import {z} from 'zod';
import {parsePrice, priceToText} from '@/i18n/parsePrice';
import type {Filters} from './filters';

/** The choice that leaves a filter open. Open numbers are 0. */
export const ANY = 'any';

const {specialty, mode, city} = searchQuery.shape;

export const filterForm = z
  .object({
    specialty: specialty.unwrap().or(z.literal(ANY)),
    mode: mode.unwrap().or(z.literal(ANY)),
    city: city.unwrap(),
    radiusKm: z.number(),
    maxPrice: z.string().trim(),
    currency: z.string(),
    minRating: z.number(),
  })
  .transform((values, context): Filters => {
    const {maxPrice, currency} = values;
    const limit = maxPrice ? parsePrice(maxPrice, currency) : undefined;
    if (limit && !limit.ok) {
      const {message} = limit;
      context.addIssue({code: 'custom', path: ['maxPrice'], message});
      return z.NEVER;
    }
    return {
      specialty: values.specialty === ANY ? undefined : values.specialty,
      mode: values.mode === ANY ? undefined : values.mode,
      city: values.city || undefined,
      radiusKm: values.radiusKm || undefined,
      price: {currency, maxMinor: limit?.minor},
      minRating: values.minRating || undefined,
    };
  });

export type FilterValues = z.input<typeof filterForm>;

export function toFilterValues(
  {price, ...filters}: Filters,
  currency: string,
): FilterValues {
  return {
    specialty: filters.specialty ?? ANY,
    mode: filters.mode ?? ANY,
    city: filters.city ?? '',
    radiusKm: filters.radiusKm ?? 0,
    maxPrice:
      price?.maxMinor === undefined
        ? ''
        : priceToText(price.maxMinor, price.currency),
    currency: price?.currency ?? currency,
    minRating: filters.minRating ?? 0,
  };
}
