import {sql} from 'kysely';
import {endSessions} from '../accounts/sessions';
import {cancelLapsed} from '../appointments/cancel';
import {cancelFutureVisits} from '../appointments/cancelFuture';
import {idsOf, isPartyOf} from '../appointments/store';
import {transactOnce} from '../platform/change';
import type {Caller, Context} from '../platform/context';
import type {Db} from '../platform/database/schema';
import {rooms} from '../platform/live';
import {diaryChanged} from '../scheduling/diaryChanges';
import {dismissEntries} from '../waitlist/store';
import {announceErasedPlans} from '../workouts/planEndings';
import {erasePatients} from './erasePatients';
import {ERASURE} from './tables';

/** Everyone with whom the user has had an appointment, or has a chat. A merged record can bring a chat and no visit. */
async function contactsOf(db: Db, user: Caller): Promise<string[]> {
  const isPatient = user.role === 'patient';
  const rows = await db
    .selectFrom('appointments')
    .select(eb => eb.ref(isPatient ? 'specialistId' : 'accountId').as('id'))
    .where(isPartyOf(user))
    .union(
      db
        .selectFrom('pairs')
        .select(eb => eb.ref(isPatient ? 'specialistId' : 'patientId').as('id'))
        .where(isPatient ? 'patientId' : 'specialistId', '=', user.id),
    )
    .execute();
  return rows.flatMap(row => row.id ?? []);
}

/** One transaction, so an account is either whole or gone. */
export async function deleteAccount(ctx: Context, user: Caller): Promise<void> {
  await transactOnce(ctx, user, [], async change => {
    const {trx, now} = change;
    const contacts = await contactsOf(trx, user);
    change.requireLocks(contacts);

    await cancelLapsed(change, [user.id]);
    await cancelFutureVisits(change, user.id, 'account_deleted', user);
    await announceErasedPlans(change, user.id);
    await endSessions(change, user.id);

    await dismissEntries(change, sql`specialist_id = ${user.id}`);
    const patients = await trx
      .selectFrom('patients')
      .select('id')
      .where(user.role === 'patient' ? 'accountId' : 'ownerId', '=', user.id)
      .execute();
    await erasePatients(change, idsOf(patients));

    const {email} = await trx
      .selectFrom('users')
      .select('email')
      .where('id', '=', user.id)
      .executeTakeFirstOrThrow();
    for (const fate of Object.values(ERASURE)) {
      if (typeof fate === 'string') continue;
      await fate({id: user.id, email, contacts, now}).execute(trx);
    }
    if (user.role === 'specialist') await diaryChanged(change, user.id);

    // An empty list of rooms would mean every socket.
    if (contacts.length === 0) return;
    change.afterCommit('contact:deleted', () =>
      ctx.live.to(contacts.map(rooms.user)).emit('contact:deleted'),
    );
  });
}
