import {screenPath, type NotificationEvent} from '@physio/contract';
import type {Letter} from './letter';

const path = screenPath('Calendars');

export const CALENDAR_LETTERS: Partial<Record<NotificationEvent, Letter>> = {
  calendar_failing: {
    subject: 'One of your calendars cannot be read',
    path,
    paragraphs: [
      'For an hour, one of your own calendars could not be read. Its earlier busy times stay closed, but patients can book over anything that you have added to it since.',
    ],
  },
  feed_ended: {
    subject: 'Your calendar link was turned off',
    path,
    paragraphs: [
      'Your password was changed or removed, so your private calendar link was turned off too. Your calendar app no longer follows your appointments until you make a new link and subscribe to it.',
    ],
  },
};
