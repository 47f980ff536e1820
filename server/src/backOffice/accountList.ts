import type {AccountQuery, AccountSummary, Page} from '@physio/contract';
import {sql, type SelectQueryBuilder} from 'kysely';
import {EMAIL, HAS_EMAIL} from '../accounts/emails';
import type {Context} from '../platform/context';
import type {Db, Tables} from '../platform/database/schema';
import {found} from '../platform/errors';
import {pageByTime} from '../platform/paging';
import {matchesSearch} from './matchesSearch';

type AccountRow = Omit<AccountSummary, 'createdAt'> & {createdAt: Date};

function accountRows(
  db: Db,
  now: Date,
): SelectQueryBuilder<Tables, 'users', AccountRow> {
  const comingVisits = sql<number>`(
    select count(*) from appointments
    where (account_id = users.id or specialist_id = users.id) and hold_reason is distinct from 'offer'
      and status in ('requested', 'confirmed') and starts_at > ${now})`;
  return db
    .selectFrom('users')
    .select(['id', 'role', 'displayName', 'birthYear', 'city', 'createdAt'])
    .select([EMAIL.as('email'), comingVisits.as('comingVisits')])
    .select(sql<boolean>`email_verified_at is not null`.as('emailConfirmed'))
    .where('role', '<>', 'admin')
    .where('deletedAt', 'is', null)
    .$narrowType<{role: AccountSummary['role']}>();
}

function present(row: AccountRow): AccountSummary {
  return {...row, createdAt: row.createdAt.toISOString()};
}

/** An admin's account and a deleted one are not found. */
export async function readAccount(
  db: Db,
  id: string,
  now: Date,
): Promise<AccountSummary> {
  const row = await accountRows(db, now)
    .where('id', '=', id)
    .executeTakeFirst();
  return present(found(row, 'account'));
}

/** Who is a patient is private, so accounts are looked up and not browsed. */
export function listAccounts(
  {db, clock}: Context,
  {search, ...page}: AccountQuery,
): Promise<Page<AccountSummary>> {
  const query = accountRows(db, clock.now()).where(
    search
      ? matchesSearch(['displayName', 'email'], search)
      : sql<boolean>`not (${HAS_EMAIL})`,
  );
  return pageByTime(query, page, ['createdAt', 'id'], present);
}
