import {
  HOUR_MS,
  limits,
  waitlistLimits,
  type Page,
  type WaitlistEntry,
  type WaitlistInput,
} from '@physio/contract';
import {sql, type RawBuilder} from 'kysely';
import {requireNotShutOut} from '../access/shutOut';
import {readBookingFacts} from '../appointments/bookingFacts';
import {asOf, requireAllowed} from '../appointments/lifecycle';
import {emitWaitlistChanged} from '../appointments/offerHolds';
import {wakeWaitlist, type EntryRow} from '../appointments/openOffers';
import {isBlocked} from '../appointments/quotas';
import {requireBookable} from '../appointments/reserve';
import {idsOf, readOwnVisit} from '../appointments/store';
import {transactOnce, type Change} from '../platform/change';
import {later} from '../platform/clock';
import type {Caller, Context} from '../platform/context';
import {isAnyOf} from '../platform/database/anyOf';
import type {Db} from '../platform/database/schema';
import {found, invalidInput, Refusal} from '../platform/errors';
import {pageBySerial, type PageRequest} from '../platform/paging';
import {zoneNamed} from '../scheduling/zones';
import {endEntries, entriesWithVisits, isWaiting} from './store';

const nameOf = (
  table: 'users' | 'patients',
  column: string,
): RawBuilder<string> =>
  sql`(select display_name from ${sql.table(table)} where id = ${sql.ref(column)})`;

function ownEntries(db: Db, {id, role}: Caller, now: Date) {
  return entriesWithVisits(db)
    .leftJoin('waitlistOffers as offer', join =>
      join
        .onRef('offer.entryId', '=', 'entry.id')
        .on('offer.turn', 'is not', null),
    )
    .leftJoin('appointments as hold', join =>
      join
        .onRef('hold.id', '=', 'offer.holdId')
        .on('hold.holdExpiresAt', '>', now),
    )
    .innerJoin(
      'specialistProfiles as profile',
      'profile.userId',
      'entry.specialistId',
    )
    .selectAll('entry')
    .select([
      'service.name as serviceName',
      'profile.timeZone',
      'visit.startsAt as visitStart',
      'visit.paymentMethod',
    ])
    .select([
      'hold.startsAt as offerStart',
      'hold.endsAt as offerEnd',
      'hold.holdExpiresAt',
    ])
    .select(nameOf('users', 'entry.specialistId').as('specialistName'))
    .select(nameOf('patients', 'entry.patientId').as('patientName'))
    .where(
      role === 'patient' ? 'entry.accountId' : 'entry.specialistId',
      '=',
      id,
    )
    .where(isWaiting(now));
}

type OwnEntry = Awaited<
  ReturnType<ReturnType<typeof ownEntries>['executeTakeFirstOrThrow']>
>;

function presentEntry(row: OwnEntry, now: Date): WaitlistEntry {
  const {offerStart} = row;
  return {
    ...row,
    visitStart: row.visitStart?.toISOString() ?? null,
    isPrepaid: row.paymentMethod === 'online',
    from: row.fromAt?.toISOString() ?? null,
    to: row.toAt?.toISOString() ?? null,
    createdAt: row.createdAt.toISOString(),
    offer: offerStart && {
      start: offerStart.toISOString(),
      end: row.offerEnd!.toISOString(),
      expiresAt: row.holdExpiresAt!.toISOString(),
      practiceOffsetMin: zoneNamed(row.timeZone).offsetMinAt(
        offerStart.getTime(),
      ),
      isPastFreeCancel:
        now > later(offerStart, -limits.freeCancellationHours * HOUR_MS),
    },
  };
}

export async function listEntries(
  {db, clock}: Context,
  caller: Caller,
  page: PageRequest,
): Promise<Page<WaitlistEntry>> {
  const now = clock.now();
  await requireNotShutOut(db, caller);
  return pageBySerial(ownEntries(db, caller, now), page, 'entry.seq', row =>
    presentEntry(row, now),
  );
}

export async function viewEntry(
  {db, clock}: Context,
  caller: Caller,
  id: string,
): Promise<WaitlistEntry> {
  const now = clock.now();
  const row = await ownEntries(db, caller, now)
    .where('entry.id', '=', id)
    .executeTakeFirst();
  return presentEntry(found(row, 'waitlist entry'), now);
}

type Subject = Pick<EntryRow, 'specialistId' | 'patientId' | 'appointmentId'>;

async function subjectOf(
  {trx, now}: Change,
  account: Caller,
  input: WaitlistInput,
): Promise<Subject> {
  const {serviceId, appointmentId} = input;
  if (appointmentId) {
    const visit = asOf(await readOwnVisit(trx, account, appointmentId), now);
    if (visit.serviceId !== serviceId)
      throw invalidInput({serviceId: 'Give the service of that visit'});
    if (visit.patientId !== (input.patientId ?? visit.patientId))
      throw invalidInput({patientId: 'Give the patient of that visit'});
    requireAllowed({action: 'reschedule'}, visit, account.role, now);
    return {
      specialistId: visit.specialistId,
      patientId: visit.patientId,
      appointmentId,
    };
  }
  const wanted = {
    serviceId,
    patientId: input.patientId ?? account.id,
    starts: [now.getTime()],
  };
  const facts = await readBookingFacts(trx, account, wanted, now);
  requireBookable(facts, account);
  return {
    specialistId: facts.specialistId,
    patientId: wanted.patientId,
    appointmentId: null,
  };
}

/** Returns the entry's id. Joining again for the same thing keeps the place in the queue. */
export function joinWaitlist(
  ctx: Context,
  account: Caller,
  input: WaitlistInput,
): Promise<string> {
  return transactOnce(ctx, account, [], async change => {
    const {trx, now} = change;
    const {serviceId, from, to} = input;
    const subject = await subjectOf(change, account, input);
    const {specialistId} = subject;
    change.requireLocks([specialistId]);
    const {blocked} = await trx
      .selectNoFrom(isBlocked(account.id, specialistId).as('blocked'))
      .executeTakeFirstOrThrow();
    requireBookable({bookable: !blocked, archived: false}, account);
    const range = {
      fromAt: from ? new Date(from) : null,
      toAt: to ? new Date(to) : null,
    };
    if (range.toAt && range.toAt <= now)
      throw invalidInput({to: 'This time has passed'});

    const live = await ownEntries(trx, account, now).execute();
    await endEntries(
      change,
      sql`account_id = ${account.id} and not ${isAnyOf('id', idsOf(live))}`,
    );
    await wakeWaitlist(change, specialistId);
    emitWaitlistChanged(change, [account.id, specialistId]);
    const same = live.find(
      entry =>
        entry.serviceId === serviceId &&
        entry.patientId === subject.patientId &&
        entry.appointmentId === subject.appointmentId,
    );
    if (same) {
      await trx
        .updateTable('waitlistEntries')
        .set(range)
        .where('id', '=', same.id)
        .execute();
      return same.id;
    }
    if (live.length >= waitlistLimits.entries) {
      throw new Refusal(
        'limit_reached',
        `You can wait for at most ${waitlistLimits.entries} times at once. Stop waiting for one first`,
      );
    }
    const entry = await trx
      .insertInto('waitlistEntries')
      .values({
        ...subject,
        ...range,
        serviceId,
        accountId: account.id,
        createdAt: now,
      })
      .returning('id')
      .executeTakeFirstOrThrow();
    return entry.id;
  });
}

export function leaveWaitlist(
  ctx: Context,
  account: Caller,
  id: string,
): Promise<void> {
  return transactOnce(ctx, account, [], async change => {
    const [ended] = await endEntries(
      change,
      sql`id = ${id} and account_id = ${account.id}`,
    );
    found(ended, 'waitlist entry');
  });
}
