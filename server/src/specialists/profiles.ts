import {
  APP_BASE_PATH,
  screenPath,
  type BookingSettings,
  type Mode,
  type ProfileInput,
  type SpecialistDetail,
  type SpecialistProfile,
} from '@physio/contract';
import {accountChanged} from '../accounts/accountChanged';
import {visitsAhead} from '../appointments/cancel';
import {isReturning} from '../appointments/quotas';
import {amend} from '../appointments/store';
import {reshapeHours} from '../diary/coveredVisits';
import {editDiary, withDiaryEdit} from '../diary/editDiary';
import {transactOnce, type Change} from '../platform/change';
import type {Caller, Context} from '../platform/context';
import type {Db} from '../platform/database/schema';
import {found, invalidInput, notFound} from '../platform/errors';
import {requestedZone} from '../scheduling/zones';
import {replacePhoto} from './photo';
import {writeSearchTerms} from './searchTerms';
import {liveServices} from './services';
import {visibleTo} from './visibility';

export async function readProfile(
  db: Db,
  userId: string,
): Promise<SpecialistProfile & {bookable: boolean; linkCode: string}> {
  const profile = await db
    .selectFrom('specialistProfiles')
    .innerJoin('users', 'id', 'userId')
    .selectAll('specialistProfiles')
    .select(['id', 'displayName'])
    .where('userId', '=', userId)
    .executeTakeFirst();
  return found(profile, 'specialist');
}

export async function requireVisible(
  db: Db,
  caller: Caller | null,
  specialistId: string,
): Promise<void> {
  const visible = await db
    .selectFrom('specialistProfiles')
    .select('userId')
    .where('userId', '=', specialistId)
    .where(visibleTo(caller))
    .executeTakeFirst();
  if (!visible) throw notFound('specialist');
}

async function readIsReturning(
  db: Db,
  caller: Caller,
  id: string,
): Promise<boolean> {
  const {yes} = await db
    .selectNoFrom(isReturning(caller.id, id).as('yes'))
    .executeTakeFirstOrThrow();
  return yes;
}

export async function viewSpecialist(
  {db, publicUrl}: Context,
  caller: Caller | null,
  id: string,
): Promise<SpecialistDetail> {
  await requireVisible(db, caller, id);
  const profile = await readProfile(db, id);
  return {
    ...profile,
    // Someone who only works online may have left a home address behind.
    ...(!profile.modes.includes('in_person') && {
      address: null,
      lat: null,
      lng: null,
    }),
    bookingUrl: profile.bookable
      ? publicUrl() +
        APP_BASE_PATH +
        screenPath('BookingLink', {code: profile.linkCode})
      : null,
    isReturning: caller !== null && (await readIsReturning(db, caller, id)),
    services: await liveServices(db, [id]),
  };
}

async function requireModesInUse(
  db: Db,
  userId: string,
  modes: Mode[],
): Promise<void> {
  const services = await liveServices(db, [userId]);
  const stranded = services.find(service => !modes.includes(service.mode));
  if (stranded) {
    throw invalidInput({
      modes: `The service "${stranded.name}" needs this mode. Archive it first`,
    });
  }
}

/** Gives the coming visits in person the practice's new address, and tells their patients. */
async function moveVisitsTo(
  change: Change,
  specialist: Caller,
  address: string,
): Promise<void> {
  const visits = (await visitsAhead(change, specialist.id)).filter(
    visit => visit.mode === 'in_person' && visit.address !== address,
  );
  await amend(
    change,
    visits,
    {address},
    {kind: 'address_changed', by: specialist},
  );
}

/** Returns the ids of the visits that a new zone leaves outside the hours. */
export function saveProfile(
  ctx: Context,
  specialist: Caller,
  input: ProfileInput,
): Promise<string[]> {
  const userId = specialist.id;
  const {specialty, bio, city, address, lat, lng, npi, bufferMin, phone} =
    input;
  const values = {
    ...{specialty, bio, city, address, lat, lng, npi, bufferMin, phone},
    modes: [...new Set(input.modes)],
    timeZone: requestedZone(input.timeZone).name,
  };
  return transactOnce(ctx, specialist, [], async change => {
    const {trx} = change;
    accountChanged(change, userId);
    change.beforeCommit('search terms', () => writeSearchTerms(trx, [userId]));
    const earlier = await trx
      .selectFrom('specialistProfiles')
      .select(['specialty', 'npi', 'photoUrl', 'address', 'status'])
      .where('userId', '=', userId)
      .executeTakeFirst();
    const photoUrl =
      input.photoId === undefined
        ? undefined
        : await replacePhoto(
            change,
            specialist,
            earlier?.photoUrl,
            input.photoId,
          );
    if (!earlier) {
      await trx
        .insertInto('specialistProfiles')
        .values({userId, ...values, photoUrl})
        .execute();
      return [];
    }
    await requireModesInUse(trx, userId, input.modes);
    const needsVerifying =
      earlier.status === 'rejected' ||
      specialty !== earlier.specialty ||
      (npi !== undefined && npi !== earlier.npi);
    const affectedVisitIds = await withDiaryEdit(change, userId, () =>
      reshapeHours(change, specialist, input, () =>
        trx
          .updateTable('specialistProfiles')
          .set({
            ...values,
            photoUrl,
            status: needsVerifying ? 'pending' : undefined,
          })
          .where('userId', '=', userId)
          .execute(),
      ),
    );
    if (address && address !== earlier.address && !input.visitsKeepAddress)
      await moveVisitsTo(change, specialist, address);
    return affectedVisitIds;
  });
}

export async function updateBookingSettings(
  ctx: Context,
  specialist: Caller,
  {
    autoAccept,
    marksBestTimes,
    bufferMin,
  }: Partial<BookingSettings & {bufferMin: number}>,
): Promise<void> {
  await editDiary(ctx, specialist, async change => {
    await change.trx
      .updateTable('specialistProfiles')
      // The id keeps the statement valid when nothing else is given.
      .set({userId: specialist.id, autoAccept, marksBestTimes, bufferMin})
      .where('userId', '=', specialist.id)
      .execute();
    accountChanged(change, specialist.id);
  });
}
