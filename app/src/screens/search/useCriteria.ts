import type {SearchSort} from '@physio/contract';
import {useRef, useState} from 'react';
import {useMe} from '@/hooks';
import {locate} from '@/lib/location';
import {
  FIRST_CRITERIA,
  needsPosition,
  withFilters,
  withSort,
  withoutDistance,
  type Criteria,
  type Filters,
} from './filters';

export type LocationNews = 'finding' | 'denied' | 'unavailable';

interface CriteriaState {
  criteria: Criteria;
  location: LocationNews | null;
  /** Both answer false when distance was wanted, and no city can stand in for it. */
  setFilters: (filters: Filters) => Promise<boolean>;
  setSort: (sort: SearchSort, currency: string) => Promise<boolean>;
}

/** About 100 m, which is all that a search needs to give away. */
const coarse = (degrees: number): number => Number(degrees.toFixed(3));

export function useCriteria(): CriteriaState {
  const ownCity = useMe().city;
  const [criteria, setCriteria] = useState(FIRST_CRITERIA);
  const [location, setLocation] = useState<LocationNews | null>(null);
  const latest = useRef(criteria);

  async function apply(next: Criteria): Promise<boolean> {
    latest.current = next;
    if (!needsPosition(next)) {
      setLocation(null);
      setCriteria(next);
      return true;
    }
    setLocation('finding');
    const place = await locate();
    // Finding a position can take longer than a change of mind.
    if (latest.current !== next) return true;
    if (place.status === 'found') {
      const position = {lat: coarse(place.lat), lng: coarse(place.lng)};
      setLocation(null);
      setCriteria({...next, position});
      return true;
    }
    const byCity = withoutDistance(next, ownCity);
    setLocation(place.status);
    setCriteria(byCity);
    return byCity.filters.city !== undefined;
  }

  return {
    criteria,
    location,
    setFilters: filters => apply(withFilters(criteria, filters)),
    setSort: (sort, currency) => apply(withSort(criteria, sort, currency)),
  };
}
