import {
  windowInQuery,
  windowsOf,
  type SearchQuery,
  type SearchSort,
  type SuitableTimes,
} from '@physio/contract';
import {isAnyTime} from '@/domain/picker/suitableTimes';
import {i18n} from '@/i18n';
import {formatDistance, formatNumber, formatPrice} from '@/i18n/format';
import {deviceTimeZone} from '@/lib/locale';
import type {SearchFilters} from '@/store/drafts';

export type Filters = SearchFilters;

export interface Criteria {
  filters: Filters;
  sort: SearchSort;
  position?: {lat: number; lng: number};
}

export interface ActiveFilter {
  name: keyof Filters;
  label: string;
}

export const FIRST_CRITERIA: Criteria = {filters: {}, sort: 'soonest'};

function priceLabel({
  currency,
  maxMinor,
}: NonNullable<Filters['price']>): string {
  return maxMinor === undefined
    ? i18n.t('search:filters.pricesIn', {currency})
    : i18n.t('search:filters.upTo', {price: formatPrice(maxMinor, currency)});
}

export function formatStars(stars: number): string {
  return formatNumber(stars, Number.isInteger(stars) ? 0 : 1);
}

export function activeFilters(filters: Filters): ActiveFilter[] {
  const {specialty, mode, city, radiusKm, price, minRating} = filters;
  const labels: [keyof Filters, string | 0 | undefined][] = [
    ['specialty', specialty && i18n.t(`specialty.${specialty}`)],
    ['mode', mode && i18n.t(`mode.${mode}`)],
    ['city', city],
    [
      'radiusKm',
      radiusKm &&
        i18n.t('search:filters.within', {distance: formatDistance(radiusKm)}),
    ],
    ['price', price && priceLabel(price)],
    [
      'minRating',
      minRating &&
        i18n.t('search:filters.rated', {stars: formatStars(minRating)}),
    ],
  ];
  return labels.flatMap(([name, label]) => (label ? [{name, label}] : []));
}

/** A currency with no limit serves only the sort by price, which needs one. */
function reconcile(criteria: Criteria): Criteria {
  const {sort, filters} = criteria;
  if (sort === 'price') {
    return filters.price ? criteria : {...criteria, sort: FIRST_CRITERIA.sort};
  }
  return filters.price?.maxMinor === undefined
    ? {...criteria, filters: {...filters, price: undefined}}
    : criteria;
}

export function withFilters(criteria: Criteria, filters: Filters): Criteria {
  return reconcile({...criteria, filters});
}

export function withSort(
  criteria: Criteria,
  sort: SearchSort,
  currency: string,
): Criteria {
  const price = criteria.filters.price ?? {currency};
  return reconcile({...criteria, sort, filters: {...criteria.filters, price}});
}

export function needsPosition({filters, sort}: Criteria): boolean {
  return sort === 'distance' || filters.radiusKm !== undefined;
}

/** With no position, a city stands in for distance: the patient's own unless one is set. */
export function withoutDistance(
  {filters, sort}: Criteria,
  ownCity: string | null,
): Criteria {
  const city = filters.city ?? ownCity ?? undefined;
  return {
    filters: {...filters, radiusKm: undefined, city},
    sort: sort === 'distance' ? FIRST_CRITERIA.sort : sort,
  };
}

export function toSearchQuery(
  criteria: Criteria,
  times: SuitableTimes,
): SearchQuery {
  const {filters, sort, position} = criteria;
  const {price, ...plain} = filters;
  const windows = isAnyTime(times)
    ? undefined
    : windowsOf(times).map(windowInQuery);
  return {
    ...plain,
    ...(needsPosition(criteria) && position),
    currency: price?.currency,
    maxPriceMinor: price?.maxMinor,
    windows,
    timeZone: windows && deviceTimeZone(),
    sort,
  };
}
