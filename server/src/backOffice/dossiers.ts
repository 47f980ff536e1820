import type {DossierQuery, Page, SpecialistDossier} from '@physio/contract';
import {sql} from 'kysely';
import type {Context} from '../platform/context';
import {pageByTime} from '../platform/paging';

export async function listDossiers(
  {db}: Context,
  {status, search, ...page}: DossierQuery,
): Promise<Page<SpecialistDossier>> {
  let query = db
    .selectFrom('specialistProfiles')
    .innerJoin('users', 'id', 'userId')
    .selectAll('specialistProfiles')
    .select(['id', 'displayName', 'email', 'createdAt'])
    // Literals, so that a kept plan can use the partial indexes.
    .where('role', '=', sql.lit('specialist' as const))
    .where('deletedAt', 'is', null);
  if (status) query = query.where('status', '=', sql.lit(status));
  if (search) {
    query = query.where(sql<boolean>`strpos(
      lower(unaccent(concat_ws(' ', display_name, email, npi))),
      lower(unaccent(${search}::text))) > 0`);
  }
  return pageByTime(query, page, ['createdAt', 'id'], row => ({
    ...row,
    createdAt: row.createdAt.toISOString(),
  }));
}
