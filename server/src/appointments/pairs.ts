import {sql} from 'kysely';
import type {Change} from '../platform/change';
import type {AppointmentRow} from './lifecycle';

type Parties = Pick<AppointmentRow, 'patientId' | 'accountId' | 'specialistId'>;

/**
 * Puts the patient on the specialist's list, and opens their account's chat.
 * An unpaid hold never does, as anyone can make one. An account that is
 * `trusted` no longer counts towards its network's share of this diary.
 */
export async function linkParties(
  {trx, now}: Change,
  {patientId, accountId, specialistId}: Parties,
  {trusted}: {trusted: boolean},
): Promise<void> {
  await sql`
    with listed as (
      insert into caseloads values (${specialistId}, ${patientId}) on conflict do nothing
    ), uncounted as (
      update appointments set network_key = null
      where ${trusted} and account_id = ${accountId} and specialist_id = ${specialistId}
        and network_key is not null
    )
    insert into pairs (patient_id, specialist_id, linked_at, trusted)
    select id, ${specialistId}, ${now}, ${trusted} from users where id = ${accountId}
    on conflict (patient_id, specialist_id) do update set trusted = true
      where excluded.trusted and not pairs.trusted
  `.execute(trx);
}
