import type {Change} from '../platform/change';
import type {AppointmentRow} from './lifecycle';

/** Opens chat and plans. An unpaid hold never does, as anyone can make one. */
export async function linkParties(
  {trx, now}: Change,
  {patientId, specialistId}: AppointmentRow,
): Promise<void> {
  await trx
    .insertInto('pairs')
    .values({patientId, specialistId, linkedAt: now})
    .onConflict(conflict => conflict.doNothing())
    .execute();
}
