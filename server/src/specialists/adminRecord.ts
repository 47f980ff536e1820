import type {AdminAction} from '@physio/contract';
import type {Change} from '../platform/change';
import type {Caller} from '../platform/context';

interface Action {
  kind: AdminAction['kind'];
  specialistId: string;
  reviewId?: string;
}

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
