import {searchQuery} from '@physio/contract';
import {ANY_TIME} from '@/domain/picker/suitableTimes';
import {
  FIRST_CRITERIA,
  activeFilters,
  toSearchQuery,
  withFilters,
  withSort,
  withoutDistance,
  type Filters,
} from './filters';

const position = {lat: 53.8, lng: -1.55};
const everything: Filters = {
  specialty: 'osteopath',
  mode: 'online',
  city: 'Leeds',
  radiusKm: 5,
  price: {currency: 'GBP', maxMinor: 4550},
  minRating: 4.5,
};

test('every filter has a label and reaches the query', () => {
  expect(activeFilters(everything).map(filter => filter.label)).toEqual([
    'Osteopath',
    'Online',
    'Leeds',
    'Within 5 km',
    'Up to £45.50',
    'Rated 4.5 or more',
  ]);
  const query = toSearchQuery(
    {filters: everything, sort: 'soonest', position},
    {weekdays: [1], dayParts: []},
  );
  expect(searchQuery.parse(query)).toEqual({
    ...position,
    specialty: 'osteopath',
    mode: 'online',
    city: 'Leeds',
    radiusKm: 5,
    currency: 'GBP',
    maxPriceMinor: 4550,
    minRating: 4.5,
    windows: ['1_00:00_24:00'],
    timeZone: 'Europe/London',
    sort: 'soonest',
  });
});

test('the position leaves the device only while distance matters', () => {
  expect(toSearchQuery({...FIRST_CRITERIA, position}, ANY_TIME)).toEqual({
    sort: 'soonest',
  });
});

test('sorting by price brings a currency, and takes it away again', () => {
  const byPrice = withSort(FIRST_CRITERIA, 'price', 'EUR');
  expect(activeFilters(byPrice.filters)).toEqual([
    {name: 'price', label: 'Prices in EUR'},
  ]);
  expect(withSort(byPrice, 'rating', 'EUR').filters).toEqual({});
  expect(withFilters(byPrice, {}).sort).toBe('soonest');
});

test('a price limit outlasts a change of sort', () => {
  const limited = withFilters(FIRST_CRITERIA, everything);
  const sorted = withSort(withSort(limited, 'price', 'EUR'), 'rating', 'EUR');
  expect(sorted.filters).toEqual(everything);
});

test("without a position, the city typed or else the patient's own stands in", () => {
  const near = {filters: {radiusKm: 5}, sort: 'distance'} as const;
  expect(withoutDistance(near, 'York')).toEqual({
    filters: {city: 'York'},
    sort: 'soonest',
  });
  const typed = {...near, filters: everything};
  expect(withoutDistance(typed, 'York').filters.city).toBe('Leeds');
});
