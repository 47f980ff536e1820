import {z} from 'zod';
import {birthYear, email, registration, session} from './accounts';
import {APP_ROLES, type Endpoint} from './endpoint';
import {line} from './fields';
import {limits} from './limits';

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

/** What an account's maker knows, and someone who only reads its mail does not. */
export const makerAnswers = z.object({
  /** A specialist whom the patient has booked, or a patient of the specialist. */
  contactName: line(limits.nameChars).min(1, 'Enter their full name'),
  /** For a patient's account. */
  birthYear: birthYear.optional(),
});
export type MakerAnswers = z.output<typeof makerAnswers>;

const linkSignIn = newcomer.partial().extend({
  token,
  answers: makerAnswers.optional(),
  /** In place of `answers`: someone else made the account, so it loses the address. */
  startAfresh: z.boolean().optional(),
});
export type LinkSignIn = z.output<typeof linkSignIn>;

const linkPreview = z.object({
  email: z.string(),
  isNew: z.boolean(),
  /** The account's role, if the link opens it only together with `answers`. */
  questionsFor: z.enum(APP_ROLES).nullable(),
});
export type LinkPreview = z.output<typeof linkPreview>;

const linkSession = session.extend({
  /** `dropped`: the address was unverified, so its password and sessions ended. */
  password: z.enum(['none', 'kept', 'dropped']),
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
      'Spend a link. An address with no account needs a role and a name too. An unconfirmed account with appointments needs answers, or startAfresh with a role and a name.',
    access: 'public',
    body: linkSignIn,
    reply: linkSession,
  },
} as const satisfies Record<string, Endpoint>;
