import {DAY_MS} from '@physio/contract';
import {KEPT_CHARS, keptQueries} from './keptQueries';

const entry = (endpointName: string, ageMs = 0, data: unknown = {}) => ({
  endpointName,
  data,
  status: 'fulfilled',
  fulfilledTimeStamp: Date.now() - ageMs,
});
const keptKeys = (queries: object) => Object.keys(keptQueries(queries));

it('keeps a result whose refetch failed, without the failure', () => {
  const failed = {...entry('getDiary'), status: 'rejected', error: {}};
  expect(keptQueries({a: failed}).a).toMatchObject({
    status: 'fulfilled',
    error: undefined,
  });
});

it('drops a result that the server has since erased or withheld', () => {
  const error = {code: 'not_found'};
  const erased = {...entry('listPatientSurveys'), status: 'rejected', error};
  expect(keptKeys({erased})).toEqual([]);
});

it('keeps the five latest searches', () => {
  const ages = [6, 1, 5, 2, 4, 3, 7];
  const searches = ages.map(age => [
    `s${age}`,
    entry('searchSpecialists', age * 1000),
  ]);
  expect(keptKeys(Object.fromEntries(searches))).toEqual([
    's1',
    's2',
    's3',
    's4',
    's5',
  ]);
});

it('keeps only the first pages of a list that was scrolled far', () => {
  const pages = [1, 2, 3, 4, 5, 6, 7];
  const inbox = entry('listNotifications', 0, {pages, pageParams: pages});
  expect(keptQueries({inbox}).inbox.data).toEqual({
    pages: [1, 2, 3, 4, 5],
    pageParams: [1, 2, 3, 4, 5],
  });
});

it('drops free times, photos and very old results', () => {
  expect(
    keptKeys({
      slots: entry('getSlots'),
      photo: entry('getImage', 0, 'data:image/jpeg'),
      old: entry('getDiary', 61 * DAY_MS),
      recent: entry('getDiary', 59 * DAY_MS),
    }),
  ).toEqual(['recent']);
});

it('gives up searches before visits when room runs out', () => {
  const large = ['x'.repeat(KEPT_CHARS * 0.6)];
  expect(
    keptKeys({
      search: entry('searchSpecialists', 0, large),
      visits: entry('listAppointments', 1000, large),
    }),
  ).toEqual(['visits']);
});
