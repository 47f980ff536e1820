import {randomBytes} from 'node:crypto';
import {
  APP_BASE_PATH,
  DAY_MS,
  recordLimits,
  screenPath,
  type InvitationPreview,
  type PatientDetail,
} from '@physio/contract';
import {sql} from 'kysely';
import {jsonObjectFrom} from 'kysely/helpers/postgres';
import {emitPatientsChanged, readOwnPatient} from '../access/patients';
import {digest} from '../accounts/sessions';
import {markSeen, notify, type Notice} from '../notifications/notify';
import {transactOnce, type Change} from '../platform/change';
import {later} from '../platform/clock';
import type {Caller, Context} from '../platform/context';
import {isAnyOf} from '../platform/database/anyOf';
import type {Db} from '../platform/database/schema';
import {Refusal} from '../platform/errors';
import {readKept} from './people';

export async function inviteRecord(
  ctx: Context,
  specialist: Caller,
  recordId: string,
): Promise<{url: string; expiresAt: string}> {
  const token = randomBytes(18).toString('base64url');
  const expiresAt = await transactOnce(ctx, specialist, [], async change => {
    await readKept(change.trx, specialist, recordId);
    if ((await invitationOf(change.trx, recordId, change.now))?.claimant)
      throw new Refusal(
        'action_not_allowed',
        'Someone has answered the last invitation. Approve them or turn them down first',
      );
    const values = {
      tokenHash: digest(token),
      expiresAt: later(change.now, recordLimits.invitationDays * DAY_MS),
      claimantId: null,
    };
    await change.trx
      .insertInto('invitations')
      .values({recordId, ...values})
      .onConflict(conflict => conflict.column('recordId').doUpdateSet(values))
      .execute();
    emitPatientsChanged(change, specialist.id);
    return values.expiresAt.toISOString();
  });
  return {
    url: ctx.publicUrl() + APP_BASE_PATH + screenPath('Invitation', {token}),
    expiresAt,
  };
}

/** Call it before these records' invitations are deleted, since whoever has answered one is waiting. */
export async function tellClaimants(
  change: Change,
  recordIds: string[],
): Promise<void> {
  const claims = await change.trx
    .selectFrom('invitations')
    .innerJoin('patients', 'patients.id', 'claimantId')
    .innerJoin('users', 'users.id', 'accountId')
    .select(['users.id as userId', 'patients.id as refId'])
    .distinct()
    .where(isAnyOf('recordId', recordIds))
    .execute();
  change.requireLocks(claims.map(claim => claim.userId));
  await notify(
    change,
    ...claims.map((claim): Notice => ({
      ...claim,
      kind: 'record',
      event: 'invitation_ended',
      byMail: true,
    })),
  );
}

export function withdrawInvitation(
  ctx: Context,
  specialist: Caller,
  recordId: string,
): Promise<void> {
  return transactOnce(ctx, specialist, [], async change => {
    await readKept(change.trx, specialist, recordId);
    await tellClaimants(change, [recordId]);
    await change.trx
      .deleteFrom('invitations')
      .where('recordId', '=', recordId)
      .execute();
    await markSeen(change, specialist.id, [recordId]);
    emitPatientsChanged(change, specialist.id);
  });
}

/** For two records that become one. An invitation that was answered outranks one that was not. */
export async function carryInvitation(
  {trx, now}: Change,
  recordId: string,
  intoId: string,
): Promise<void> {
  const own = await invitationOf(trx, recordId, now);
  const other = await invitationOf(trx, intoId, now);
  if (own?.claimant && other?.claimant && own.claimant.id !== other.claimant.id)
    throw new Refusal(
      'action_not_allowed',
      'Two people have answered the invitations of these records. Turn one down, and then merge',
    );
  if (!own || other?.claimant || (other && !own.claimant)) return;
  await trx.deleteFrom('invitations').where('recordId', '=', intoId).execute();
  await trx
    .updateTable('invitations')
    .set({recordId: intoId})
    .where('recordId', '=', recordId)
    .execute();
  await trx
    .updateTable('notifications')
    .set({refId: intoId, patientId: intoId})
    .where('patientId', '=', recordId)
    .where('event', '=', 'invitation_claimed')
    .execute();
}

interface Invitation extends InvitationPreview {
  recordId: string;
  specialistId: string;
}

/** Once it is claimed, only the account that claimed it still finds it. */
export async function readInvitation(
  db: Db,
  account: Caller,
  token: string,
  now: Date,
): Promise<Invitation> {
  const invitation = await db
    .selectFrom('invitations')
    .innerJoin('patients as record', 'record.id', 'recordId')
    .innerJoin('users', 'users.id', 'record.ownerId')
    .leftJoin('patients as claimant', 'claimant.id', 'claimantId')
    .select([
      'recordId',
      'users.id as specialistId',
      'users.displayName as specialistName',
    ])
    .select(sql<boolean>`claimant_id is not null`.as('isClaimed'))
    .where('tokenHash', '=', digest(token))
    .where(
      sql<boolean>`coalesce(claimant.account_id = ${account.id}, expires_at > ${now})`,
    )
    .executeTakeFirst();
  if (!invitation)
    throw new Refusal(
      'not_found',
      'This invitation has expired or was already used. Ask the practice for a new one',
    );
  return invitation;
}

export async function claimInvitation(
  ctx: Context,
  account: Caller,
  token: string,
  patientId = account.id,
): Promise<InvitationPreview> {
  return transactOnce(ctx, account, [], async change => {
    const {trx, now} = change;
    const {recordId, specialistId, specialistName, isClaimed} =
      await readInvitation(trx, account, token, now);
    change.requireLocks([specialistId]);
    if (!isClaimed) {
      await readOwnPatient(trx, account, patientId);
      await trx
        .updateTable('invitations')
        .set({claimantId: patientId})
        .where('recordId', '=', recordId)
        .execute();
      await notify(change, {
        kind: 'record',
        event: 'invitation_claimed',
        refId: recordId,
        userId: specialistId,
        fromId: account.id,
        patientId: recordId,
        byMail: true,
      });
      emitPatientsChanged(change, specialistId);
    }
    return {specialistName, isClaimed: true};
  });
}

/** A claim waits for its specialist however long that takes. */
export async function invitationOf(
  db: Db,
  recordId: string,
  now: Date,
): Promise<PatientDetail['invitation']> {
  const invitation = await db
    .selectFrom('invitations')
    .select('expiresAt')
    .select(eb =>
      jsonObjectFrom(
        eb
          .selectFrom('patients')
          .innerJoin('users', 'users.id', 'accountId')
          .select(['patients.id', 'email'])
          .select([
            sql<string>`patients.display_name`.as('name'),
            sql<number | null>`patients.birth_year`.as('year'),
            sql<string>`users.display_name`.as('account'),
          ])
          .whereRef('patients.id', '=', 'claimantId'),
      ).as('claimant'),
    )
    .where('recordId', '=', recordId)
    .where(sql<boolean>`(claimant_id is not null or expires_at > ${now})`)
    .executeTakeFirst();
  if (!invitation) return null;
  const {expiresAt, claimant} = invitation;
  return {
    expiresAt: expiresAt.toISOString(),
    claimant: claimant && {
      ...claimant,
      displayName: claimant.name,
      birthYear: claimant.year,
      accountName: claimant.account,
    },
  };
}
