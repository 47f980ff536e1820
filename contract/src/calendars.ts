import {z} from 'zod';
import {APP_ROLES, type Endpoint} from './endpoint';
import {
  byId,
  clearable,
  clientId,
  idOut,
  instantOut,
  line,
  pageOf,
} from './fields';

export const calendarLimits = {
  busyCalendars: 3,
  megabytes: 10,
  readSec: 10,
  refreshMin: 5,
  addressChars: 2000,
  nameChars: 40,
  /** How far back the feed reaches. */
  feedPastDays: 30,
} as const;

const calendarFeed = z.object({
  /** Whoever has it can read the feed. */
  url: z.string(),
});

/** Why an outside calendar could not be read. */
export const READ_FAILURES = [
  'not_https',
  'not_public',
  'unknown_host',
  'no_connection',
  'bad_certificate',
  'bad_redirect',
  'not_found',
  'needs_sign_in',
  'host_error',
  'too_large',
  'too_slow',
  'web_page',
  'not_a_calendar',
  'incomplete',
  'too_complex',
] as const;
export type ReadFailureCause = (typeof READ_FAILURES)[number];

const busyCalendar = z.object({
  id: idOut,
  name: z.string().nullable(),
  /** All that is ever shown of the address, which is a secret. */
  host: z.string(),
  /** When the busy times in the diary were read. */
  readAt: instantOut,
  /** The stretches of busy time that lay ahead at that read. */
  busyCount: z.number(),
  /** Events whose dates or rules made no sense, so that they close no time. */
  unreadableCount: z.number(),
  /** Null unless the latest read failed. */
  failure: z
    .object({
      cause: z.enum(READ_FAILURES),
      message: z.string(),
      since: instantOut,
    })
    .nullable(),
});
export type BusyCalendar = z.output<typeof busyCalendar>;

export const ADDRESS_MESSAGE =
  'Paste the calendar’s address. It starts with https:// or webcal://';

/** As people paste it: in quotes or brackets, broken over lines, or with no scheme. */
const calendarAddress = z
  .string(ADDRESS_MESSAGE)
  .refine(pasted => pasted.length <= calendarLimits.addressChars, {
    error: `Use at most ${calendarLimits.addressChars} characters`,
    abort: true,
  })
  .overwrite(pasted =>
    pasted
      .replace(/\s*[\r\n]\s*|\p{Cf}/gu, '')
      .replace(/^[\s<"“'‘]+|[\s>"”'’]+$/g, '')
      .replace(/^(?=[\w-]+(\.[\w-]+)+(:\d+)?\/)/, 'https://'),
  )
  .regex(/^(https?|webcals?):\/\/[^\s/]/i, ADDRESS_MESSAGE);

export const busyCalendarInput = z.object({
  clientId: clientId.optional(),
  url: calendarAddress,
  name: clearable(line(calendarLimits.nameChars)),
});
export type BusyCalendarInput = z.output<typeof busyCalendarInput>;

export const calendarEndpoints = {
  getCalendarFeed: {
    method: 'GET',
    path: '/me/calendar-feed',
    summary: "The address of the account's private feed, or null",
    access: APP_ROLES,
    reply: z.object({url: calendarFeed.shape.url.nullable()}),
  },
  makeCalendarFeed: {
    method: 'POST',
    path: '/me/calendar-feed',
    summary:
      "Make the account's private feed. If it has one, the reply is its address",
    access: APP_ROLES,
    reply: calendarFeed,
    status: 201,
  },
  revokeCalendarFeed: {
    method: 'DELETE',
    path: '/me/calendar-feed',
    summary: "End the account's private feed. Its address never works again",
    access: APP_ROLES,
    status: 204,
  },
  readCalendarFeed: {
    method: 'GET',
    path: '/calendar-feeds/:token/appointments.ics',
    summary: 'A private feed, as text/calendar',
    access: 'public',
    params: z.object({token: line(100)}),
  },
  listBusyCalendars: {
    method: 'GET',
    path: '/me/busy-calendars',
    summary: 'The outside calendars whose busy times are cut from the slots',
    access: ['specialist'],
    reply: pageOf(busyCalendar),
  },
  addBusyCalendar: {
    method: 'POST',
    path: '/me/busy-calendars',
    summary:
      'Read an outside calendar, and from then on cut its busy times from the slots',
    access: ['specialist'],
    body: busyCalendarInput,
    reply: busyCalendar,
    status: 201,
  },
  refreshBusyCalendar: {
    method: 'POST',
    path: '/me/busy-calendars/:id/refresh',
    summary:
      'Read an outside calendar now. If that fails, the reply has `failure`',
    access: ['specialist'],
    params: byId,
    reply: busyCalendar,
  },
  removeBusyCalendar: {
    method: 'DELETE',
    path: '/me/busy-calendars/:id',
    summary: 'Forget an outside calendar and its busy times',
    access: ['specialist'],
    params: byId,
    status: 204,
  },
} as const satisfies Record<string, Endpoint>;
