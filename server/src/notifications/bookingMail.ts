import type {NotificationEvent, Role} from '@physio/contract';
import type {Mail} from '../platform/mail';

/** Mail is read by others too, so it names no service, specialty or injury. */
export interface BookingNews {
  event: NotificationEvent<'booking'>;
  email: string;
  timeZone: string;
  /** Null until the address is confirmed, since it may be a stranger's. */
  fromName: string | null;
  fromRole: Role;
  startsAt: Date;
  formerStart: Date | null;
}

interface Words {
  /** Starts a sentence. */
  name: string;
  /** The same person within a sentence. */
  whom: string;
  start: string;
  former: string;
}

const LETTERS: Record<
  BookingNews['event'],
  [subject: string, body: (words: Words) => string]
> = {
  requested: [
    'New appointment request',
    ({name, start}) =>
      `${name} asks for an appointment on ${start}. Please confirm or decline it.`,
  ],
  booked: [
    'New appointment',
    ({name, start}) =>
      `${name} has booked and paid for an appointment on ${start}.`,
  ],
  confirmed: [
    'Your appointment is confirmed',
    ({whom, start}) =>
      `Your appointment with ${whom} on ${start} is confirmed.`,
  ],
  moved: [
    'Your appointment has moved',
    ({name, start, former}) =>
      `${name} has moved your appointment to ${start}. It was on ${former}.`,
  ],
  move_requested: [
    'Request for a new time',
    ({name, start, former}) =>
      `${name} asks for ${start} in place of ${former}. Please confirm or decline the new time.`,
  ],
  cancelled: [
    'Your appointment is cancelled',
    ({whom, start}) =>
      `Your appointment with ${whom} on ${start} is cancelled.`,
  ],
  declined: [
    'Your request was declined',
    ({name, start}) =>
      `${name} cannot see you on ${start}. You can choose another time.`,
  ],
  unanswered: [
    'Your request was not answered',
    ({name, start}) =>
      `${name} did not answer your request for ${start}, so it is cancelled.`,
  ],
  payment_expired: [
    'Your booking was not completed',
    ({whom, start}) =>
      `The time to pay for your appointment with ${whom} on ${start} ran out, so it is not booked.`,
  ],
};

export function bookingMail(news: BookingNews, appUrl: string): Mail {
  const {email, timeZone, fromName, fromRole, startsAt, formerStart} = news;
  const clock = new Intl.DateTimeFormat('en-GB', {
    dateStyle: 'full',
    timeStyle: 'short',
    timeZone,
  });
  const [subject, body] = LETTERS[news.event];
  const paragraphs = [
    body({
      name: fromName ?? `A ${fromRole}`,
      whom: fromName ?? `a ${fromRole}`,
      start: clock.format(startsAt),
      former: clock.format(formerStart ?? startsAt),
    }),
    `Times are in the time zone ${timeZone}.`,
    `See the details in the app, or at ${appUrl}`,
    'To stop these e-mails, open Settings and then Notifications in the app.',
  ];
  return {to: email, subject, text: paragraphs.join('\n\n')};
}
