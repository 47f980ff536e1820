import type {DossierQuery, Page, SpecialistDossier} from '@physio/contract';
import {sql, type SelectQueryBuilder} from 'kysely';
import {EMAIL, HAS_EMAIL} from '../accounts/emails';
import {findObstacles} from '../diary/overview';
import type {Context} from '../platform/context';
import type {Db, Row, Tables} from '../platform/database/schema';
import {found} from '../platform/errors';
import {pageByTime} from '../platform/paging';
import {matchesSearch} from './matchesSearch';

type DossierRow = Row<'specialistProfiles'> &
  Pick<Row<'users'>, 'id' | 'displayName' | 'emailVerifiedAt' | 'createdAt'> & {
    email: string | null;
  };

function dossierRows(
  db: Db,
): SelectQueryBuilder<Tables, 'specialistProfiles' | 'users', DossierRow> {
  return db
    .selectFrom('specialistProfiles')
    .innerJoin('users', 'id', 'userId')
    .selectAll('specialistProfiles')
    .select(['id', 'displayName', 'emailVerifiedAt', 'createdAt'])
    .select(EMAIL.as('email'))
    // Literals, so that a kept plan can use the partial indexes.
    .where('role', '=', sql.lit('specialist' as const))
    .where('deletedAt', 'is', null);
}

async function present(
  ctx: Context,
  row: DossierRow,
): Promise<SpecialistDossier> {
  return {
    ...row,
    needsCode: ctx.sendMail !== null && row.emailVerifiedAt === null,
    createdAt: row.createdAt.toISOString(),
    obstacles: await findObstacles(ctx, row.id, undefined),
  };
}

export async function readDossier(
  ctx: Context,
  id: string,
): Promise<SpecialistDossier> {
  const row = await dossierRows(ctx.db).where('id', '=', id).executeTakeFirst();
  return present(ctx, found(row, 'specialist'));
}

export async function listDossiers(
  ctx: Context,
  {status, search, ...request}: DossierQuery,
): Promise<Page<SpecialistDossier>> {
  let query = dossierRows(ctx.db);
  if (status) query = query.where('status', '=', sql.lit(status));
  // A profile with no address cannot be verified, so it does not wait for an admin.
  if (status === 'pending') query = query.where(HAS_EMAIL);
  if (search) {
    query = query.where(matchesSearch(['displayName', 'email', 'npi'], search));
  }
  const page = await pageByTime(
    query,
    request,
    ['createdAt', 'id'],
    row => row,
  );
  const items: SpecialistDossier[] = [];
  // In turn, so that one page does not take every connection.
  for (const row of page.items) items.push(await present(ctx, row));
  return {...page, items};
}
