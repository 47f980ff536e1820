import {
  firstNameOf,
  screenPath,
  type Mode,
  type NotificationEvent,
  type Role,
  type ScreenName,
} from '@physio/contract';
import type {Letter} from './letter';

type Event = Exclude<
  NotificationEvent<'booking' | 'reminder'>,
  'visit_in_an_hour'
>;

/** Mail is read by others too, so it names no service, specialty or injury. */
export interface VisitNews {
  event: Event;
  refId: string;
  /** The reader's. */
  timeZone: string;
  /** Both are null until the reader's address is confirmed, since it may be a stranger's. */
  fromName: string | null;
  patientName: string | null;
  fromRole: Role;
  startsAt: Date;
  formerStart: Date | null;
  visitIds: string[] | null;
  /** The visits that `visitIds` names, by start. */
  visits: {start: number}[];
  /** The reader has done this themselves. */
  mailOnly: boolean;
  /** Null for a visit online. */
  address: string | null;
  mode: Mode;
}

interface Words {
  /** Starts a sentence. */
  name: string;
  /** The same person within a sentence. */
  whom: string;
  /** "appointment", or "course of 12 appointments". */
  visit: string;
  /** "on Monday…", or "from Monday…" for a course. */
  when: string;
  start: string;
  former: string;
  /** Each start, where the news is of several visits. */
  starts: string[];
}

interface Wording {
  subject: string;
  body: (words: Words) => string;
  /** The visit is still to take place, so the mail says where. */
  isAhead?: true;
  screen?: ScreenName;
}

const WORDINGS: Record<Event, Wording> = {
  requested: {
    subject: 'New appointment request',
    body: ({name, visit, when}) =>
      `${name} asks for a new ${visit} ${when}. Please confirm or decline it.`,
    isAhead: true,
  },
  booked: {
    subject: 'New appointment',
    body: ({name, visit, when}) => `${name} has booked a new ${visit} ${when}.`,
    isAhead: true,
  },
  confirmed: {
    subject: 'Your appointment is confirmed',
    body: ({whom, visit, when}) =>
      `Your ${visit} with ${whom} ${when} is confirmed.`,
    isAhead: true,
  },
  scheduled: {
    subject: 'An appointment was booked for you',
    body: ({name, visit, when}) =>
      `${name} has booked you a new ${visit} ${when}. Please fill in the short survey before you come.`,
    isAhead: true,
  },
  moved: {
    subject: 'Your appointment has moved',
    body: ({name, start, former}) =>
      start === former
        ? `${name} has changed the length of your appointment on ${start}.`
        : `${name} has moved your appointment to ${start}. It was on ${former}.`,
    isAhead: true,
  },
  move_requested: {
    subject: 'Request for a new time',
    body: ({name, start, former}) =>
      `${name} asks for ${start} in place of ${former}. Please confirm or decline the new time.`,
    isAhead: true,
  },
  address_changed: {
    subject: 'Your appointment has a new address',
    body: ({whom, visit, when}) =>
      `Your ${visit} with ${whom} ${when} takes place at a new address.`,
    isAhead: true,
  },
  visit_in_a_day: {
    subject: 'Reminder of your appointment',
    body: ({whom, when}) => `You have an appointment with ${whom} ${when}.`,
    isAhead: true,
  },
  cancelled: {
    subject: 'Your appointment is cancelled',
    // The rest of their course may still stand, so each date is named.
    body: ({whom, when, starts}) =>
      starts.length > 0
        ? [
            `These ${starts.length} appointments with ${whom} are cancelled:`,
            ...starts,
          ].join('\n')
        : `Your appointment with ${whom} ${when} is cancelled.`,
  },
  declined: {
    subject: 'Your request was declined',
    body: ({name, when}) =>
      `${name} cannot see you ${when}. You can choose another time.`,
  },
  unanswered: {
    subject: 'Your request was not answered',
    body: ({name, start}) =>
      `${name} did not answer your request for ${start}, so it is cancelled.`,
  },
  request_lapsed: {
    subject: 'A request has lapsed',
    body: ({whom, start}) =>
      `The request of ${whom} for ${start} was not answered in time, so it is cancelled.`,
  },
  payment_expired: {
    subject: 'Your booking was not completed',
    body: ({whom, visit, when}) =>
      `The time to pay for your ${visit} with ${whom} ${when} ran out, so it is not booked.`,
  },
  payment_declined: {
    subject: 'Your card was declined',
    body: ({whom, visit, when}) =>
      `The payment for your ${visit} with ${whom} ${when} was declined. Try another card while the time is still held.`,
    screen: 'Payment',
  },
  completed: {
    subject: 'How was your appointment?',
    body: ({whom, when}) =>
      `Your appointment with ${whom} ${when} is completed. You can now leave a review.`,
  },
  no_show: {
    subject: 'You missed your appointment',
    body: ({name, when}) =>
      `${name} has marked your appointment ${when} as missed. If that is a mistake, send them a message.`,
  },
  waiting_in_call: {
    subject: 'Someone is waiting in your video call',
    body: ({name, when}) =>
      `${name} is waiting in the video call of your appointment ${when}.`,
  },
  mark_undone: {
    subject: 'A correction about your appointment',
    body: ({name, when}) =>
      `${name} has taken back how your appointment ${when} was marked.`,
  },
};

const OWN_MOVE: Wording = {
  ...WORDINGS.moved,
  body: ({whom, start, former}) =>
    `You have moved your appointment with ${whom} to ${start}. It was on ${former}.`,
};

export function formatInZone(time: Date, timeZone: string): string {
  return new Intl.DateTimeFormat('en-GB', {
    dateStyle: 'full',
    timeStyle: 'short',
    timeZone,
  }).format(time);
}

export function visitLetter(news: VisitNews): Letter {
  const {
    timeZone,
    fromName,
    fromRole,
    startsAt,
    formerStart,
    visitIds,
    patientName,
  } = news;
  const {
    subject,
    body,
    isAhead,
    screen = 'Appointment',
  } = news.mailOnly && news.event === 'moved' ? OWN_MOVE : WORDINGS[news.event];
  const start = formatInZone(startsAt, timeZone);
  const place = news.mode === 'online' ? 'online' : news.address;
  return {
    subject,
    paragraphs: [
      body({
        name: fromName ?? `A ${fromRole}`,
        whom: fromName ?? `a ${fromRole}`,
        visit: visitIds
          ? `course of ${visitIds.length} appointments`
          : 'appointment',
        when: `${visitIds ? 'from' : 'on'} ${start}`,
        start,
        former: formatInZone(formerStart ?? startsAt, timeZone),
        starts: news.visits.map(visit =>
          formatInZone(new Date(visit.start), timeZone),
        ),
      }),
      ...(patientName ? [`It is for ${firstNameOf(patientName)}.`] : []),
      ...(isAhead && place ? [`Where: ${place}`] : []),
      `Times are in the time zone ${timeZone}.`,
    ],
    path: screenPath(screen, {appointmentId: news.refId}),
  };
}
