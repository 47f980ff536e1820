import type {Page, SearchQuery, SearchResult, Service} from '@physio/contract';
import {sql} from 'kysely';
import type {Caller, Context} from '../platform/context';
import {toPage} from '../platform/paging';
import {currentDiaries, readPatientVisits} from '../scheduling/diaryStore';
import {firstSlot} from '../scheduling/slots';
import {liveServices} from '../specialists/services';
import {distanceKm} from './conditions';
import {rankSpecialists} from './rank';
import {hasPreference, suitableSpans} from './suitableSpans';

function matchesFilters(service: Service, query: SearchQuery): boolean {
  return (
    (query.mode ?? service.mode) === service.mode &&
    (query.currency ?? service.currency) === service.currency &&
    service.priceMinor <= (query.maxPriceMinor ?? Infinity)
  );
}

/** The index picks the page. Each time shown is then worked out from the diary. */
export async function searchSpecialists(
  {db, clock}: Context,
  caller: Caller,
  query: SearchQuery,
): Promise<Page<SearchResult>> {
  const now = clock.now();
  const patientVisits = await readPatientVisits(db, caller.id, now);
  const windows = suitableSpans(query, patientVisits, now.getTime());
  const {items: ids, nextCursor} = toPage(
    await rankSpecialists(db, {query, windows, now: now.getTime()}),
    query,
    row => [row.rank, row.id],
    row => row.id,
  );

  const profiles = await db
    .selectFrom('specialistProfiles as profile')
    .innerJoin('users', 'id', 'userId')
    .select(['id', 'id as specialistId', 'diaryVersion', 'displayName'])
    .select([
      'specialty',
      'modes',
      'profile.city',
      'profile.timeZone',
      'photoUrl',
    ])
    .select(['ratingAvg', 'reviewCount', distanceKm(query).as('distanceKm')])
    .where(sql<boolean>`user_id = any(${ids}::uuid[])`)
    .orderBy(sql`array_position(${ids}::uuid[], user_id)`)
    .execute();
  const services = await liveServices(db, ids);
  const diaries = await currentDiaries(db, profiles, now);
  const suits = (start: number): boolean =>
    windows.some(window => window.start <= start && start < window.end);

  const items = profiles.map((profile, index): SearchResult => {
    const offered = services.filter(
      service =>
        service.specialistId === profile.id && matchesFilters(service, query),
    );
    const openings = offered.flatMap(service => {
      const request = {service, now: now.getTime(), patientVisits};
      const start = firstSlot(diaries[index]!, request, suits);
      return start === null ? [] : [{service, start}];
    });
    const [earliest] = openings.toSorted((a, b) => a.start - b.start);
    return {
      ...profile,
      fromPrice:
        (hasPreference(query) ? openings[0]?.service : offered[0]) ?? null,
      earliestSlot: earliest ? new Date(earliest.start).toISOString() : null,
      earliestService: earliest?.service ?? null,
    };
  });
  return {
    items: items.filter(item => item.earliestSlot || !hasPreference(query)),
    nextCursor,
  };
}
