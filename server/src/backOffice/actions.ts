import type {AdminAction, Page} from '@physio/contract';
import {jsonObjectFrom} from 'kysely/helpers/postgres';
import type {Context} from '../platform/context';
import {pageBySerial, type PageRequest} from '../platform/paging';

export async function listAdminActions(
  {db}: Context,
  page: PageRequest,
): Promise<Page<AdminAction>> {
  const query = db
    .selectFrom('adminActions as action')
    .innerJoin('users as admin', 'admin.id', 'adminId')
    .leftJoin('users as specialist', 'specialist.id', 'specialistId')
    .leftJoin('users as account', 'account.id', 'accountId')
    .select(['action.id', 'at', 'kind', 'specialistId', 'reason'])
    .select(['accountId', 'formerEmail', 'action.email'])
    .select('account.displayName as accountName')
    .select('admin.email as adminEmail')
    .select('specialist.displayName as specialistName')
    .select(eb =>
      jsonObjectFrom(
        eb
          .selectFrom('reviews')
          .select(['reviews.id', 'stars', 'text'])
          .whereRef('reviews.id', '=', 'action.reviewId'),
      ).as('review'),
    );
  return pageBySerial(
    query,
    page,
    'action.id',
    row => ({...row, at: row.at.toISOString()}),
    'desc',
  );
}
