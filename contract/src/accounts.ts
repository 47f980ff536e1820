import {z} from 'zod';
import {APP_ROLES, ROLES, type Endpoint, type Role} from './endpoint';
import {clearable, clientId, idOut, instantOut, line, timeZone} from './fields';
import {limits} from './limits';
import {suitableTimes} from './suitableTimes';

const EMAIL_MESSAGE = 'Enter an e-mail address, such as ana@example.com';
export const email = z
  .string(EMAIL_MESSAGE)
  .trim()
  .normalize('NFC')
  .toLowerCase()
  .max(254, EMAIL_MESSAGE)
  .regex(
    /^[^\s\p{C}@",;:<>()[\]\\]+@[\p{L}\p{N}-]+(\.[\p{L}\p{N}-]+)+$/u,
    EMAIL_MESSAGE,
  );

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

export const birthYear = z
  .int('Enter the year that you were born, such as 1975')
  .min(1900)
  .max(2099);

export const user = z.object({
  id: idOut,
  role: z.enum(ROLES),
  email: z.string(),
  displayName: z.string(),
  birthYear: z.number().nullable(),
  city: z.string().nullable(),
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
    summary: 'Create an account',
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
    summary: 'Change the signed-in user',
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
      'Set a password and end all other sessions. It needs the current one, except just after a sign-in link.',
    access: APP_ROLES,
    body: passwordChange,
    status: 204,
  },
} as const satisfies Record<string, Endpoint>;
