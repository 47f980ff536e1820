import type {AppRole, MakerAnswers} from '@physio/contract';
import {sql} from 'kysely';
import type {Change} from '../platform/change';
import type {Context} from '../platform/context';
import type {Db} from '../platform/database/schema';
import {Refusal} from '../platform/errors';
import {RateLimited, spend, type RateLimit} from '../platform/rateLimit';
import {diaryChanged} from '../scheduling/diaryChanges';
import {endSessions} from './sessions';

/** The answers are far easier to guess than a password. */
const ANSWERS: RateLimit = {name: 'answers', max: 5, windowMin: 30 * 24 * 60};

/**
 * An account with appointments whose address was never confirmed. The address
 * may be mistyped, so its mailbox alone must not open the health data.
 */
export interface GuardedAccount {
  id: string;
  role: AppRole;
  birthYear: number | null;
}

export function findGuardedAccount(
  db: Db,
  email: string,
): Promise<GuardedAccount | undefined> {
  return db
    .selectFrom('users')
    .select(['id', 'role', 'birthYear'])
    .where('email', '=', email)
    .where('emailVerifiedAt', 'is', null)
    .where(
      sql<boolean>`(
        exists (select from appointments where patient_id = users.id) or
        exists (select from appointments where specialist_id = users.id))`,
    )
    .$narrowType<{role: AppRole}>()
    .executeTakeFirst();
}

async function contactNames(
  db: Db,
  {id, role}: GuardedAccount,
): Promise<string[]> {
  const [own, other] =
    role === 'patient'
      ? (['patientId', 'specialistId'] as const)
      : (['specialistId', 'patientId'] as const);
  const visits = db
    .selectFrom('appointments as visit')
    .innerJoin('users as contact', 'contact.id', `visit.${other}`)
    .select('contact.displayName')
    .where(`visit.${own}`, '=', id)
    .where('contact.deletedAt', 'is', null);
  // Anyone can book a specialist, and then give their own name as the answer.
  const rows = await (
    role === 'patient'
      ? visits.distinct()
      : visits.where('visit.status', '=', 'completed').union(
          sql<{
            displayName: string;
          }>`${visits.orderBy('visit.createdAt').limit(1)}`,
        )
  ).execute();
  return rows.map(row => row.displayName);
}

function wordsOf(name: string): string[] {
  const plain = name.normalize('NFD').replace(/\p{M}/gu, '').toLowerCase();
  return [...new Set(plain.match(/[\p{L}\p{N}]+/gu))];
}

/** Forgives a title or a middle name, but takes no list of guesses. */
function isSameName(name: string, typed: string): boolean {
  const [known, given] = [wordsOf(name), wordsOf(typed)];
  const shared = given.filter(word => known.includes(word)).length;
  const needed = known.length > 1 ? 2 : 1;
  return shared >= needed && given.length <= shared + 1;
}

export async function checkAnswers(
  ctx: Context,
  account: GuardedAccount,
  {contactName, birthYear}: MakerAnswers,
): Promise<void> {
  await spend(ctx, ANSWERS, account.id).catch((error: unknown) => {
    if (!(error instanceof RateLimited)) throw error;
    throw new Refusal(
      'limit_reached',
      'Too many wrong answers. Sign in with your password, or ask whoever runs this service',
    );
  });
  const names = await contactNames(ctx.db, account);
  const knowsName =
    names.length === 0 || names.some(name => isSameName(name, contactName));
  const knowsYear =
    account.role !== 'patient' || [null, birthYear].includes(account.birthYear);
  if (!knowsName || !knowsYear) {
    throw new Refusal('forbidden', 'This does not match the account');
  }
}

/** Frees the address. Nothing is erased, since the account may be a real person's. */
export async function setAside(
  change: Change,
  {id, role}: GuardedAccount,
): Promise<void> {
  await endSessions(change, id);
  // With no @, no one can sign in with this address, and no mail goes to it.
  await change.trx
    .updateTable('users')
    .set({email: id, passwordHash: null})
    .where('id', '=', id)
    .execute();
  if (role === 'patient') return;
  // Nobody is left to answer a booking.
  await change.trx
    .updateTable('specialistProfiles')
    .set({status: 'pending'})
    .where('userId', '=', id)
    .where('status', '=', 'verified')
    .execute();
  await diaryChanged(change, id);
}
