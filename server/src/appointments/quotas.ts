import {createHash} from 'node:crypto';
import {limits} from '@physio/contract';
import ipaddr from 'ipaddr.js';
import {sql, type RawBuilder} from 'kysely';
import type {Change} from '../platform/change';
import type {Context} from '../platform/context';
import {Refusal} from '../platform/errors';

/** Stands for a network in one diary. A home or a phone has a whole IPv6 /64 to itself. */
export function networkKeyOf(
  specialistId: string,
  networkAddress: string,
): string {
  const address = ipaddr.isValid(networkAddress)
    ? ipaddr.process(networkAddress)
    : null;
  const network = address?.toByteArray().slice(0, 8).join() ?? networkAddress;
  return createHash('sha256')
    .update(`${specialistId} ${network}`)
    .digest('base64url');
}

/** Whether an account has had a visit with this specialist accepted. */
export function isReturning(
  accountId: string,
  specialistId: RawBuilder<unknown> | string,
): RawBuilder<boolean> {
  return sql`exists (
    select from appointments
    where account_id = ${accountId} and specialist_id = ${specialistId}
      and status in ('confirmed', 'completed'))`;
}

export function isBlocked(
  accountId: string,
  specialistId: string,
): RawBuilder<boolean> {
  return sql`exists (
    select from blocked_accounts
    where account_id = ${accountId} and specialist_id = ${specialistId})`;
}

/** How an account stands with a specialist, and what it holds already. */
export interface AccountRecord {
  isBlocked: boolean;
  isTrusted: boolean;
  isReturning: boolean;
  /** Bookings with any specialist. A course is one. */
  unconfirmed: number;
  unpaid: number;
  /** Coming visits in this diary, booked by strangers on the account's network. */
  fromNetwork: number;
}

export async function readAccountRecord(
  {trx, now}: Change,
  accountId: string,
  specialistId: string,
  networkKey: string | null,
): Promise<AccountRecord> {
  const {rows} = await sql<AccountRecord>`
    select ${isBlocked(accountId, specialistId)} as is_blocked,
      ${isReturning(accountId, specialistId)} as is_returning,
      exists (select from pairs
        where patient_id = ${accountId} and specialist_id = ${specialistId} and trusted) as is_trusted,
      (select count(*) from appointments
        where network_key = ${networkKey} and ends_at > ${now}) as from_network,
      count(distinct booking_id) as unconfirmed,
      count(distinct booking_id) filter (where hold_reason = 'payment') as unpaid
    from appointments
    where account_id = ${accountId} and starts_at > ${now} and status = 'requested'
      and hold_reason is distinct from 'offer'
  `.execute(trx);
  return rows[0]!;
}

/** Stops an account, or a network of new ones, from keeping many times without committing to them. */
export function requireWithinQuotas(
  account: AccountRecord,
  {
    isHold,
    isRequest,
    visitCount,
  }: {isHold: boolean; isRequest: boolean; visitCount: number},
): void {
  const {unconfirmed, unpaid, fromNetwork, isTrusted} = account;
  if (isHold && unpaid >= limits.unpaidHolds) {
    throw new Refusal(
      'limit_reached',
      `You have ${unpaid} unpaid bookings. Pay for one or cancel one first`,
    );
  }
  if (isRequest && unconfirmed >= limits.unconfirmedAppointments) {
    throw new Refusal(
      'limit_reached',
      `You have ${unconfirmed} unconfirmed bookings. Wait for an answer or cancel one first`,
    );
  }
  if (
    !isTrusted &&
    fromNetwork + visitCount > limits.strangersVisitsPerNetwork
  ) {
    throw new Refusal(
      'limit_reached',
      'New patients on your network already hold many of this specialist’s times. Try again later or on another connection, or ask the practice to book you',
    );
  }
}

/** A network matters only while its visit is still to come. */
export async function forgetNetworks({db, clock}: Context): Promise<void> {
  await sql`
    update appointments set network_key = null where id in (
      select id from appointments
      where network_key is not null and ends_at < ${clock.now()} for no key update skip locked)
  `.execute(db);
}
