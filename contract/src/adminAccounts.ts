import {z} from 'zod';
import {email, user} from './accounts';
import {MAX_ADMIN_SEARCH_CHARS} from './backOffice';
import {APP_ROLES, type Endpoint} from './endpoint';
import {byId, instantOut, line, pageOf, pageQuery} from './fields';

export const MIN_ACCOUNT_SEARCH_CHARS = 2;
export const ADMIN_LINK_MIN = 60;

/** What an admin needs to tell whose account it is, and no health data. */
export const accountSummary = user
  .pick({
    id: true,
    displayName: true,
    email: true,
    emailConfirmed: true,
    birthYear: true,
    city: true,
    createdAt: true,
  })
  .extend({role: z.enum(APP_ROLES), comingVisits: z.number()});
export type AccountSummary = z.output<typeof accountSummary>;

const accountQuery = pageQuery.extend({
  /** A part of the name or the e-mail address. */
  search: line(MAX_ADMIN_SEARCH_CHARS)
    .min(
      MIN_ACCOUNT_SEARCH_CHARS,
      `Use at least ${MIN_ACCOUNT_SEARCH_CHARS} characters`,
    )
    .optional(),
});
export type AccountQuery = z.output<typeof accountQuery>;

const emailDecision = z.object({
  /** Null frees the address. */
  email: email.nullable(),
  /** The address that the admin saw. If it differs by now, nothing is done. */
  seenEmail: z.string().max(MAX_ADMIN_SEARCH_CHARS).nullish(),
});
export type EmailDecision = z.output<typeof emailDecision>;

const issuedLink = z.object({url: z.string(), expiresAt: instantOut});
export type IssuedLink = z.output<typeof issuedLink>;

export const adminAccountEndpoints = {
  listAccounts: {
    method: 'GET',
    path: '/admin/accounts',
    summary:
      'The patients and specialists who match a search, oldest first. With no search, those who have no e-mail address.',
    access: ['admin'],
    query: accountQuery,
    reply: pageOf(accountSummary),
  },
  setAccountEmail: {
    method: 'PUT',
    path: '/admin/accounts/:id/email',
    summary:
      "Correct an account's address, or free it with null. Its password, sessions and visits stay.",
    access: ['admin'],
    params: byId,
    body: emailDecision,
    reply: accountSummary,
  },
  issueSignInLink: {
    method: 'POST',
    path: '/admin/accounts/:id/sign-in-link',
    summary: `A link that opens the account once within ${ADMIN_LINK_MIN} minutes. It replaces any that was issued before.`,
    access: ['admin'],
    params: byId,
    reply: issuedLink,
    status: 201,
  },
} as const satisfies Record<string, Endpoint>;
