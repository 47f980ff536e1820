import {z} from 'zod';
import {ACCOUNT_EVENTS} from './accountEvents';
import {APP_ROLES, type Endpoint} from './endpoint';
import {
  clientId,
  id,
  idOut,
  instant,
  instantOut,
  pageOf,
  pageQuery,
} from './fields';
import {HOUR_MS} from './limits';
import {isPlanDay, type Timetable} from './planDays';

/** How long before a confirmed visit each of its reminders is due. */
export const VISIT_REMINDERS = [
  {event: 'visit_in_a_day', leadMs: 24 * HOUR_MS},
  {event: 'visit_in_an_hour', leadMs: HOUR_MS},
] as const;
export type VisitReminderEvent = (typeof VISIT_REMINDERS)[number]['event'];

/** On the patient's own clock. */
export const WORKOUT_REMINDER_HOUR = 18;

/** A session that was cut short may have hurt, so any log ends the reminding. */
export function awaitsWorkout(plan: Timetable, date: string): boolean {
  return isPlanDay(plan, date) && !(date in plan.completedByDate);
}

/** Counting stops here, and the app shows "99+". */
export const MAX_UNREAD_COUNT = 100;

/** What can happen, by kind. */
export const NOTIFICATION_EVENTS = {
  booking: [
    'requested',
    'booked',
    'confirmed',
    'scheduled',
    'moved',
    // Only entries from release 0.1.0 have it.
    'move_requested',
    'address_changed',
    'cancelled',
    'declined',
    'unanswered',
    'request_lapsed',
    'payment_expired',
    'payment_declined',
    'completed',
    'no_show',
    'mark_undone',
    'waiting_in_call',
  ],
  reminder: ['visit_in_a_day', 'visit_in_an_hour'],
  workout: [
    'plan_assigned',
    'plan_changed',
    'plans_erased',
    'session_logged',
    'workout_due',
  ],
  chat: ['message'],
  review: ['reviewed'],
  waitlist: ['offered', 'time_free', 'offer_withdrawn', 'waitlist_ended'],
  record: ['invitation_claimed', 'invitation_ended', 'record_merged'],
  calendar: ['busy_over_visit', 'calendar_failing', 'feed_ended'],
  account: ACCOUNT_EVENTS,
} as const;
export type NotificationKind = keyof typeof NOTIFICATION_EVENTS;
export type NotificationEvent<
  Kind extends NotificationKind = NotificationKind,
> = (typeof NOTIFICATION_EVENTS)[Kind][number];

export function isAccountEvent(
  event: NotificationEvent,
): event is NotificationEvent<'account'> {
  return ACCOUNT_EVENTS.some(each => each === event);
}

export const inboxEntry = z.object({
  id: idOut,
  userId: idOut,
  kind: z.enum(Object.keys(NOTIFICATION_EVENTS) as NotificationKind[]),
  event: z.enum(Object.values(NOTIFICATION_EVENTS).flat()),
  /**
   * An appointment for `booking` and `reminder`, a plan for `workout`, a thread
   * for `chat`, a review for `review`, an entry for `waitlist`, a patient for
   * `record`, and the user for `account` and for `plans_erased`. For `calendar`
   * it is the appointment, the outside calendar or the user.
   */
  refId: idOut,
  /** The other person. A review does not say who wrote it. */
  fromId: idOut.nullable(),
  fromName: z.string().nullable(),
  /** The person treated, where that is a dependant or a practice record. */
  patientId: idOut.nullable(),
  patientName: z.string().nullable(),
  /** How many visits of one course it is about. `refId` is the first. */
  visitCount: z.number(),
  /** The visit's start when this was sent. */
  start: instantOut.nullable(),
  /** The admin's words, with `profile_rejected`. */
  reason: z.string().nullable(),
  sentAt: instantOut,
  readAt: instantOut.nullable(),
});
export type InboxEntry = z.output<typeof inboxEntry>;

const unreadCount = z.object({unread: z.number()});

export const inboxReading = z
  .object({
    clientId: clientId.optional(),
    id: id.optional(),
    /** Marks every entry that was sent until then. */
    until: instant.optional(),
  })
  .refine(({id, until}) => !id !== !until, {
    path: ['id'],
    error: 'Give exactly one of id and until',
  });
export type InboxReading = z.output<typeof inboxReading>;

const toggle = z.boolean('Use true or false');
export const notificationSettings = z.object({
  visitReminders: toggle,
  workoutReminders: toggle,
  email: toggle,
});
export type NotificationSettings = z.output<typeof notificationSettings>;

const notificationSettingsChange = notificationSettings
  .partial()
  .extend({clientId: clientId.optional()});
export type NotificationSettingsChange = z.output<
  typeof notificationSettingsChange
>;

const shownSettings = notificationSettings.extend({
  /** False on a server that has no way to send mail. */
  sendsMail: z.boolean(),
});
export type ShownNotificationSettings = z.output<typeof shownSettings>;

export const notificationEndpoints = {
  listNotifications: {
    method: 'GET',
    path: '/notifications',
    summary: "The user's inbox, newest first",
    access: APP_ROLES,
    query: pageQuery,
    reply: pageOf(inboxEntry),
  },
  countUnreadNotifications: {
    method: 'GET',
    path: '/notifications/unread',
    summary: `How many inbox entries are unread, up to ${MAX_UNREAD_COUNT}`,
    access: APP_ROLES,
    reply: unreadCount,
  },
  readNotifications: {
    method: 'POST',
    path: '/notifications/read',
    summary: 'Mark one inbox entry as read, or all until a time',
    access: APP_ROLES,
    body: inboxReading,
    status: 204,
  },
  getNotificationSettings: {
    method: 'GET',
    path: '/me/notification-settings',
    summary: 'Which reminders and e-mail the user gets',
    access: APP_ROLES,
    reply: shownSettings,
  },
  updateNotificationSettings: {
    method: 'PATCH',
    path: '/me/notification-settings',
    summary: 'Turn reminders or e-mail on or off',
    access: APP_ROLES,
    body: notificationSettingsChange,
    reply: shownSettings,
  },
} as const satisfies Record<string, Endpoint>;
