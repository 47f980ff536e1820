import type {Tag} from '../baseApi';

export const INBOX_STALE_TAGS = {
  readNotifications: ['Inbox'],
  updateNotificationSettings: ['Account'],
} satisfies Record<string, Tag[]>;

export const INBOX_KEPT_RESULTS = {
  getNotificationSettings: 1,
  countUnreadNotifications: 1,
  listNotifications: 1,
};
