import {z} from 'zod';
import type {Endpoint} from './endpoint';
import {
  byId,
  clientId,
  id,
  idOut,
  instantOut,
  pageOf,
  pageQuery,
} from './fields';

const blockedAccount = z.object({
  /** The account's id. */
  id: idOut,
  displayName: z.string(),
  blockedAt: instantOut,
});
export type BlockedAccount = z.output<typeof blockedAccount>;

export const blockedAccountEndpoints = {
  listBlockedAccounts: {
    method: 'GET',
    path: '/me/blocked-accounts',
    summary: 'The accounts that cannot book the caller, latest first',
    access: ['specialist'],
    query: pageQuery,
    reply: pageOf(blockedAccount),
  },
  blockAccount: {
    method: 'POST',
    path: '/me/blocked-accounts',
    summary:
      "Decline all of an account's requests and unpaid holds, and refuse its bookings and messages. Confirmed visits stay.",
    access: ['specialist'],
    body: z.object({clientId: clientId.optional(), accountId: id}),
    reply: z.object({declinedVisitIds: z.array(idOut)}),
    status: 201,
  },
  unblockAccount: {
    method: 'DELETE',
    path: '/me/blocked-accounts/:id',
    summary: 'Let a blocked account book again',
    access: ['specialist'],
    params: byId,
    query: z.object({clientId: clientId.optional()}),
    status: 204,
  },
} as const satisfies Record<string, Endpoint>;
