import {
  precedenceOf,
  type Page,
  type SearchQuery,
  type SearchResult,
  type Service,
} from '@physio/contract';
import {sql} from 'kysely';
import {isReturning} from '../appointments/quotas';
import type {Caller, Context} from '../platform/context';
import {isAnyOf} from '../platform/database/anyOf';
import type {Db} from '../platform/database/schema';
import {toPage} from '../platform/paging';
import {currentDiaries, readPatientVisits} from '../scheduling/diaryStore';
import {firstSlot, type BookedSpan, type Diary} from '../scheduling/slots';
import {liveServices} from '../specialists/services';
import {distanceKm, type Search} from './conditions';
import {cursorOf, rankSpecialists} from './rank';
import {hasPreference, suitableSpans} from './suitableSpans';

async function readReturningTo(db: Db, accountId: string): Promise<string[]> {
  const pairs = await db
    .selectFrom('pairs')
    .select('specialistId')
    .where('patientId', '=', accountId)
    .where(isReturning(accountId, sql`pairs.specialist_id`))
    .execute();
  return pairs.map(pair => pair.specialistId);
}

function matchesFilters(service: Service, query: SearchQuery): boolean {
  return (
    (query.mode ?? service.mode) === service.mode &&
    (query.currency ?? service.currency) === service.currency &&
    service.priceMinor <= (query.maxPriceMinor ?? Infinity)
  );
}

/** The price and the time on a card. `services` come cheapest first, which settles a tie. */
function leadOfCard(
  {query, windows, now, returningTo}: Search,
  services: Service[],
  diary: Diary,
  ownVisits: BookedSpan[],
): Pick<SearchResult, 'fromPrice' | 'earliestSlot' | 'earliestService'> {
  const suits = (start: number): boolean =>
    windows.some(window => window.start <= start && start < window.end);
  const offered = services
    .filter(service => matchesFilters(service, query))
    .map(service => ({
      service,
      precedence: precedenceOf(
        service,
        returningTo.includes(service.specialistId),
      ),
      start: firstSlot(diary, {service, now, patientVisits: ownVisits}, suits),
    }))
    .toSorted((a, b) => a.precedence - b.precedence);
  const free = offered.filter(({start}) => start !== null);
  const [earliest] = free.toSorted(
    (a, b) => a.precedence - b.precedence || a.start! - b.start!,
  );
  return {
    fromPrice: (hasPreference(query) ? free : offered)[0]?.service ?? null,
    earliestSlot: earliest ? new Date(earliest.start!).toISOString() : null,
    earliestService: earliest?.service ?? null,
  };
}

/** The index picks the page. Each time shown is then worked out from the diary. */
export async function searchSpecialists(
  {db, clock}: Context,
  caller: Caller,
  query: SearchQuery,
): Promise<Page<SearchResult>> {
  const now = clock.now();
  const [ownVisits, returningTo] = await Promise.all([
    readPatientVisits(db, caller.id, now),
    readReturningTo(db, caller.id),
  ]);
  const windows = suitableSpans(query, ownVisits, now.getTime());
  const search = {query, windows, now: now.getTime(), returningTo};
  const {items: ids, nextCursor} = toPage(
    await rankSpecialists(db, search),
    query,
    cursorOf,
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
    .where(isAnyOf('userId', ids))
    .orderBy(sql`array_position(${ids}::uuid[], user_id)`)
    .execute();
  const services = await liveServices(db, ids);
  const diaries = await currentDiaries(db, profiles, now);

  const items = profiles.map((profile, index): SearchResult => {
    const own = services.filter(
      ({specialistId}) => specialistId === profile.id,
    );
    return {...profile, ...leadOfCard(search, own, diaries[index]!, ownVisits)};
  });
  return {
    items: items.filter(item => item.earliestSlot || !hasPreference(query)),
    nextCursor,
  };
}
