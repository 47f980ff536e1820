import type {SearchSort} from '@physio/contract';
import {skipToken} from '@reduxjs/toolkit/query';
import {useEffect, useEffectEvent, useRef, useState} from 'react';
import {useFindOwnCityQuery} from '@/api/search/queries';
import {useMe} from '@/hooks';
import {locate} from '@/lib/location';
import {changeDrafts, drafts} from '@/store/drafts';
import {
  FIRST_CRITERIA,
  needsPosition,
  withFilters,
  withoutDistance,
  withSort,
  type Criteria,
  type Filters,
} from './filters';

export type LocationNews = 'finding' | 'denied' | 'unavailable';

interface CriteriaState {
  criteria: Criteria;
  /** False until it is known which city or position to open on. */
  isKnown: boolean;
  /** The patient's own city, if it has specialists. */
  homeCity: string | undefined;
  location: LocationNews | null;
  /** Both answer false when distance was wanted, and no city can stand in for it. */
  setFilters: (filters: Filters) => Promise<boolean>;
  setSort: (sort: SearchSort, currency: string) => Promise<boolean>;
}

/** About 100 m, which is all that a search needs to give away. */
const coarse = (degrees: number): number => Number(degrees.toFixed(3));

/** The filters and the order outlast a restart. The position is never stored with them. */
export function useCriteria(): CriteriaState {
  const ownCity = useMe().city;
  const lookup = useFindOwnCityQuery(ownCity ?? skipToken);
  const hasSpecialists = lookup.currentData?.items.some(
    city => city.match === 'same',
  );
  const homeCity = ownCity && hasSpecialists ? ownCity : undefined;
  const [chosen, setChosen] = useState<
    (Criteria & {ownCity: string | null}) | undefined
  >(drafts.get().search);
  const [location, setLocation] = useState<LocationNews | null>(null);

  const isCityChosen = chosen?.ownCity === ownCity;
  const {filters, sort, position} = chosen ?? FIRST_CRITERIA;
  const criteria = {
    filters: isCityChosen ? filters : {...filters, city: homeCity},
    sort,
    position,
  };
  const awaitsCity =
    !isCityChosen &&
    ownCity !== null &&
    lookup.currentData === undefined &&
    !lookup.error;
  const awaitsPosition = needsPosition(criteria) && !position;
  const latest = useRef<Criteria>(criteria);

  function choose(next: Criteria, news: LocationNews | null = null): void {
    setLocation(news);
    setChosen({...next, ownCity});
    changeDrafts({search: {filters: next.filters, sort: next.sort, ownCity}});
  }

  async function apply(next: Criteria): Promise<boolean> {
    latest.current = next;
    if (!needsPosition(next)) {
      choose(next);
      return true;
    }
    setLocation('finding');
    const place = await locate();
    // Finding a position can take longer than a change of mind.
    if (latest.current !== next) return true;
    if (place.status === 'found') {
      choose({
        ...next,
        position: {lat: coarse(place.lat), lng: coarse(place.lng)},
      });
      return true;
    }
    const byCity = withoutDistance(next, ownCity);
    choose(byCity, place.status);
    return byCity.filters.city !== undefined;
  }

  const locateAgain = useEffectEvent(() => void apply(criteria));
  useEffect(() => {
    if (awaitsPosition) locateAgain();
  }, [awaitsPosition]);

  return {
    criteria,
    isKnown: !awaitsCity && !awaitsPosition,
    homeCity,
    location,
    setFilters: next => apply(withFilters(criteria, next)),
    setSort: (next, currency) => apply(withSort(criteria, next, currency)),
  };
}
