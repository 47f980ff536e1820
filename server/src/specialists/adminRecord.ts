import type {Insertable} from 'kysely';
import type {Change} from '../platform/change';
import type {Caller} from '../platform/context';
import type {Tables} from '../platform/database/schema';

type Action = Omit<Insertable<Tables['adminActions']>, 'id' | 'at' | 'adminId'>;

/** Part of the change itself, so that neither can commit without the other. */
export async function recordAdminAction(
  {trx, now}: Change,
  admin: Caller,
  action: Action,
): Promise<void> {
  await trx
    .insertInto('adminActions')
    .values({...action, adminId: admin.id, at: now})
    .execute();
}
