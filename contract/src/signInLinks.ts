import {z} from 'zod';
import {email, registration, session} from './accounts';
import type {Endpoint} from './endpoint';

export const SIGN_IN_LINK_MIN = 15;

/** The phone app's own address. */
export const PHONE_SIGN_IN_URL = 'physiobooking://sign-in';

/** The token goes in the fragment, which no server, proxy or referrer sees. */
export function signInLink(base: string, token: string): string {
  return `${base}#token=${token}`;
}

export function tokenInLink(url: string): string | undefined {
  return /#token=([\w-]{1,200})/.exec(url)?.[1];
}

const token = z.string('Give the token in the link').max(200);

const linkRequest = z.object({email});

/** What someone with no account gives, besides the link. */
export const newcomer = registration.pick({role: true, displayName: true});

const linkSignIn = newcomer.partial().extend({token});
export type LinkSignIn = z.output<typeof linkSignIn>;

const linkPreview = z.object({
  /** Null for an admin's link to an account with no address. */
  email: z.string().nullable(),
  isNew: z.boolean(),
});
export type LinkPreview = z.output<typeof linkPreview>;

const linkSession = session.extend({
  /**
   * `dropped`: the address was unconfirmed, so its password and sessions ended.
   * `needed`: an admin's link has opened an account that has none.
   */
  password: z.enum(['none', 'kept', 'dropped', 'needed']),
});
export type LinkSession = z.output<typeof linkSession>;

export const signInLinkEndpoints = {
  requestSignInLink: {
    method: 'POST',
    path: '/auth/link',
    summary:
      'Mail a sign-in link. The reply is the same whether or not the address has an account.',
    access: 'public',
    body: linkRequest,
    status: 204,
  },
  previewSignInLink: {
    method: 'POST',
    path: '/auth/link/preview',
    summary: 'Whom a link would sign in. It does not spend the link.',
    access: 'public',
    body: z.object({token}),
    reply: linkPreview,
  },
  signInByLink: {
    method: 'POST',
    path: '/auth/link/session',
    summary:
      'Spend a link. An address with no account needs a role and a name too. A mailed link gets 403 for an unconfirmed account with visits or a verified profile.',
    access: 'public',
    body: linkSignIn,
    reply: linkSession,
  },
} as const satisfies Record<string, Endpoint>;
