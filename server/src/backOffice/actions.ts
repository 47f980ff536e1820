import type {AdminAction, Page} from '@physio/contract';
import {jsonObjectFrom} from 'kysely/helpers/postgres';
import {z} from 'zod';
import type {Context} from '../platform/context';
import {
  pageSize,
  readCursor,
  toPage,
  type PageRequest,
} from '../platform/paging';

export async function listAdminActions(
  {db}: Context,
  page: PageRequest,
): Promise<Page<AdminAction>> {
  const rows = await db
    .selectFrom('adminActions as action')
    .innerJoin('users as admin', 'admin.id', 'adminId')
    .innerJoin('users as specialist', 'specialist.id', 'specialistId')
    .select(['action.id', 'at', 'kind', 'specialistId'])
    .select('admin.email as adminEmail')
    .select('specialist.displayName as specialistName')
    .select(eb =>
      jsonObjectFrom(
        eb
          .selectFrom('reviews')
          .select(['reviews.id', 'stars', 'text'])
          .whereRef('reviews.id', '=', 'action.reviewId'),
      ).as('review'),
    )
    .where(
      'action.id',
      '<',
      readCursor(page, z.int()) ?? Number.MAX_SAFE_INTEGER,
    )
    .orderBy('action.id', 'desc')
    .limit(pageSize(page) + 1)
    .execute();
  return toPage(
    rows,
    page,
    row => row.id,
    row => ({...row, at: row.at.toISOString()}),
  );
}
