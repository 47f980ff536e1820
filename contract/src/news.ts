import {z} from 'zod';
import {appointment} from './appointments';
import {APP_ROLES, type Endpoint} from './endpoint';
import {instant} from './fields';
import {inboxEntry, notificationSettings} from './notifications';
import {planSchedule} from './plans';

/** iOS keeps only 64 pending notifications. */
export const MAX_REMINDERS = 50;

/** How many new inbox entries a device shows at one time. */
export const MAX_NEWS_ENTRIES = 5;

/** What a device's reminders are made from. */
export const reminderSources = z.object({
  role: z.enum(APP_ROLES),
  toggles: notificationSettings
    .omit({email: true})
    .extend({pushEnabled: z.boolean()}),
  /** The next visits that are requested or confirmed. */
  visits: z.array(
    appointment.pick({
      id: true,
      patientId: true,
      course: true,
      start: true,
      status: true,
      paymentStatus: true,
      chargeState: true,
      cancelReason: true,
      actions: true,
    }),
  ),
  /** A patient's plans that have not ended. */
  plans: z.array(
    planSchedule.pick({
      id: true,
      startDate: true,
      endDate: true,
      weekdays: true,
      assignedOn: true,
      archivedOn: true,
      itemCount: true,
      completedByDate: true,
    }),
  ),
});
export type ReminderSources = z.output<typeof reminderSources>;

/** Ids, times and states alone: no name, service, plan title or message. */
export const news = reminderSources.extend({
  /** Unread entries, newest first, without the reminders that a device sets itself. */
  entries: z.array(
    inboxEntry.pick({
      id: true,
      kind: true,
      event: true,
      refId: true,
      start: true,
      sentAt: true,
    }),
  ),
});
export type News = z.output<typeof news>;

export const newsEndpoints = {
  createNewsTicket: {
    method: 'POST',
    path: '/me/news-ticket',
    summary:
      'A ticket that reads `/news` alone, for as long as this session lasts',
    access: APP_ROLES,
    body: z.object({}),
    reply: z.object({ticket: z.string()}),
  },
  getNews: {
    method: 'GET',
    path: '/news',
    summary:
      'What a closed app needs for its notifications. Send a news ticket as the bearer token',
    access: 'public',
    query: z.object({
      /** Keeps the entries that were sent after it. */
      since: instant.optional(),
    }),
    reply: news,
  },
} as const satisfies Record<string, Endpoint>;
