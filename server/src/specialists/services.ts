import {
  limits,
  type Page,
  type Service,
  type ServiceChange,
  type ServiceInput,
} from '@physio/contract';
import {sql} from 'kysely';
import {editDiary} from '../diary/editDiary';
import type {Caller, Context} from '../platform/context';
import type {Db} from '../platform/database/schema';
import {found, invalidInput, Refusal} from '../platform/errors';
import {pageByTime, type PageRequest} from '../platform/paging';

const SERVICE = [
  'id',
  'specialistId',
  'name',
  'mode',
  'durationMin',
  'priceMinor',
  'currency',
  'audience',
  'archived',
  'priceUnclear',
] as const;

const CURRENCIES = new Set(Intl.supportedValuesOf('currency'));

/** Cheapest first. */
export function liveServices(
  db: Db,
  specialistIds: string[],
): Promise<Service[]> {
  return db
    .selectFrom('services')
    .select(SERVICE)
    .where(sql<boolean>`specialist_id = any(${specialistIds}::uuid[])`)
    .where('archived', '=', false)
    .orderBy('priceMinor')
    .orderBy('createdAt')
    .orderBy('id')
    .execute();
}

export async function listServices(
  {db}: Context,
  specialistId: string,
  page: PageRequest,
): Promise<Page<Service>> {
  const query = db
    .selectFrom('services')
    .selectAll()
    .where('specialistId', '=', specialistId);
  return pageByTime(query, page, ['createdAt', 'id'], row => row);
}

/** Judges a service as it was just written. A refusal rolls the write back. */
async function requireValidService(db: Db, service: Service): Promise<Service> {
  if (!CURRENCIES.has(service.currency)) {
    throw invalidInput({currency: 'Use a currency code such as EUR'});
  }
  if (service.archived) return service;
  if (service.priceUnclear)
    throw invalidInput({
      priceMinor: 'Enter the price again before you restore this service',
    });
  const {modes} = await db
    .selectFrom('specialistProfiles')
    .select('modes')
    .where('userId', '=', service.specialistId)
    .executeTakeFirstOrThrow();
  if (!modes.includes(service.mode)) {
    throw invalidInput({mode: 'Add this mode to your profile first'});
  }
  const live = await liveServices(db, [service.specialistId]);
  if (live.length > limits.liveServices) {
    throw new Refusal(
      'limit_reached',
      `You can offer at most ${limits.liveServices} services. Archive one first`,
    );
  }
  return service;
}

export function createService(
  ctx: Context,
  specialist: Caller,
  {clientId: _clientId, ...values}: ServiceInput,
): Promise<Service> {
  return editDiary(ctx, specialist, async ({trx, now}) => {
    const service = await trx
      .insertInto('services')
      .values({...values, specialistId: specialist.id, createdAt: now})
      .returning(SERVICE)
      .executeTakeFirstOrThrow();
    return requireValidService(trx, service);
  });
}

export function updateService(
  ctx: Context,
  specialist: Caller,
  id: string,
  {clientId: _clientId, ...values}: ServiceChange,
): Promise<Service> {
  return editDiary(ctx, specialist, async ({trx}) => {
    const service = await trx
      .updateTable('services')
      .set({
        ...values,
        priceUnclear:
          values.priceMinor === undefined ? sql`price_unclear` : false,
      })
      .where('id', '=', id)
      .where('specialistId', '=', specialist.id)
      .returning(SERVICE)
      .executeTakeFirst();
    return requireValidService(trx, found(service, 'service'));
  });
}
