import {z} from 'zod';
import {APP_ROLES, ROLES, type Endpoint, type Role} from './endpoint';
import {
  clearable,
  clientId,
  idOut,
  instantOut,
  line,
  phone,
  timeZone,
} from './fields';
import {limits} from './limits';
import {suitableTimes} from './suitableTimes';

const EMAIL_MESSAGE = 'Enter an e-mail address, such as ana@example.com';
// Many scripts spell a domain with combining marks, joiners or a middle dot.
const DOMAIN_LABEL = /^([\p{L}\p{M}\p{N}·・-]|\u200C|\u200D)+$/u;

function hasDomainName(address: string): boolean {
  const labels = address.replace(/^.*@/, '').split('.');
  return labels.length > 1 && labels.every(label => DOMAIN_LABEL.test(label));
}

/** The server also takes a domain's Unicode and punycode spellings as one. */
export const email = z
  .string(EMAIL_MESSAGE)
  .trim()
  .normalize('NFC')
  .toLowerCase()
  // Keyboards for Chinese and Japanese type these for @ and the dot.
  .overwrite(value =>
    value
      .replace('＠', '@')
      .replace(/@.*/, domain => domain.replace(/[。．｡]/g, '.')),
  )
  .max(254, {error: EMAIL_MESSAGE, abort: true})
  .regex(/^[^\s\p{C}@",;:<>()[\]\\]+@[^\s@]+$/u, {
    error: EMAIL_MESSAGE,
    abort: true,
  })
  .refine(hasDomainName, EMAIL_MESSAGE);

const password = z
  .string('Enter your password')
  .normalize('NFC')
  .max(
    limits.maxPasswordChars,
    `Use at most ${limits.maxPasswordChars} characters`,
  );

const newPassword = password.min(
  limits.minPasswordChars,
  `Use at least ${limits.minPasswordChars} characters`,
);

export const displayName = line(limits.nameChars).min(1, 'Enter your name');

/** A specialist's new name needs a new check. Mending capitals makes no new name. */
export function isNewName(name: string, formerName: string): boolean {
  return name.toLowerCase() !== formerName.toLowerCase();
}

export const birthYear = z
  .int('Enter the year that you were born, such as 1975')
  .min(1900)
  .max(2099);

export const user = z.object({
  id: idOut,
  role: z.enum(ROLES),
  /** Null once an admin has freed the address. */
  email: z.string().nullable(),
  emailConfirmed: z.boolean(),
  /** The address is unconfirmed, and this server can mail a code. */
  needsCode: z.boolean(),
  displayName: z.string(),
  birthYear: z.number().nullable(),
  city: z.string().nullable(),
  /** A patient's. Only the specialists whom they book see it. */
  phone: z.string().nullable(),
  /** The device's, for reminders and for counting the user's own days. */
  timeZone: z.string(),
  pushEnabled: z.boolean(),
  suitableTimes,
  /** A patient has given a birth year; a specialist has saved a profile. */
  onboarded: z.boolean(),
  createdAt: instantOut,
});
export type User = z.output<typeof user>;

export const session = z.object({
  accessToken: z.string(),
  refreshToken: z.string(),
  user,
});
export type Session = z.output<typeof session>;

export interface AccessClaims {
  /** The user's id. */
  sub: string;
  /** The session's id. */
  sid: string;
  role: Role;
  /** Seconds since 1970. */
  exp: number;
}

export const registration = z.object({
  email,
  password: newPassword,
  role: z.enum(APP_ROLES, 'Choose patient or specialist'),
  displayName,
  /** A patient who gives it has no onboarding left to do. */
  birthYear: birthYear.optional(),
});
export type Registration = z.output<typeof registration>;

export const credentials = z.object({
  email,
  password: password.min(1, 'Enter your password'),
});
export type Credentials = z.output<typeof credentials>;

export const userChange = z.object({
  clientId: clientId.optional(),
  displayName: displayName.optional(),
  birthYear: birthYear.optional(),
  city: clearable(line(limits.nameChars)),
  phone: clearable(phone),
  timeZone: timeZone.optional(),
  pushEnabled: z.boolean().optional(),
  suitableTimes: suitableTimes.optional(),
});
export type UserChange = z.output<typeof userChange>;

export const passwordChange = z.object({
  currentPassword: password.optional(),
  password: newPassword,
});
export type PasswordChange = z.output<typeof passwordChange>;

const passwordStatus = z.object({
  hasPassword: z.boolean(),
  /** The session has just begun with a link, and needs no current password. */
  provenByLink: z.boolean(),
});
export type PasswordStatus = z.output<typeof passwordStatus>;

const refreshToken = z.string().max(200);

export const accountEndpoints = {
  register: {
    method: 'POST',
    path: '/auth/register',
    summary: 'Create an account, and mail a code that confirms its address',
    access: 'public',
    body: registration,
    reply: session,
    status: 201,
  },
  login: {
    method: 'POST',
    path: '/auth/login',
    summary: 'Sign in with a password',
    access: 'public',
    body: credentials,
    reply: session,
  },
  refresh: {
    method: 'POST',
    path: '/auth/refresh',
    summary:
      'Trade a refresh token for new tokens. A spent token ends its session, unless it comes with the clientId that spent it.',
    access: 'public',
    body: z.object({refreshToken, clientId: clientId.optional()}),
    reply: session,
  },
  logout: {
    method: 'POST',
    path: '/auth/logout',
    summary: 'End a session',
    access: 'public',
    body: z.object({refreshToken}),
    status: 204,
  },
  getMe: {
    method: 'GET',
    path: '/me',
    summary: 'The signed-in user',
    access: ROLES,
    reply: user,
  },
  updateMe: {
    method: 'PATCH',
    path: '/me',
    summary:
      "Change the signed-in user. A specialist's new name waits for verification.",
    access: APP_ROLES,
    body: userChange,
    reply: user,
  },
  getPasswordStatus: {
    method: 'GET',
    path: '/me/password',
    summary: 'What this session must show to set a password',
    access: APP_ROLES,
    reply: passwordStatus,
  },
  setPassword: {
    method: 'PUT',
    path: '/me/password',
    summary:
      'Set a password and end all other sessions, sign-in links and room tickets. It needs the current one, except just after a sign-in link.',
    access: APP_ROLES,
    body: passwordChange,
    status: 204,
  },
} as const satisfies Record<string, Endpoint>;
