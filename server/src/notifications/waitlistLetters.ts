import {screenPath, type NotificationEvent} from '@physio/contract';
import type {Letter} from './letter';
import {formatInZone} from './visitLetters';

export interface WaitlistNews {
  event: NotificationEvent<'waitlist'>;
  timeZone: string;
  /** Null until the reader's address is confirmed. */
  fromName: string | null;
  startsAt: Date | null;
  /** Null unless a time is held for the entry now. */
  heldUntil: Date | null;
}

/** Nothing for an offer that has ended before its mail could go. */
export function waitlistLetter({
  event,
  timeZone,
  fromName,
  startsAt,
  heldUntil,
}: WaitlistNews): Letter | undefined {
  if (event === 'offered' && !heldUntil) return undefined;
  const whom = fromName ?? 'your specialist';
  const [start, until] = [startsAt, heldUntil].map(
    time => time && formatInZone(time, timeZone),
  );
  const wordings: Record<typeof event, [subject: string, body: string]> = {
    offered: [
      'A time has opened for you',
      `${start} has come free with ${whom}. It is held for you until ${until}. Nothing changes unless you take it.`,
    ],
    time_free: [
      'A time has opened at short notice',
      `${start} has come free with ${whom}. It is too soon to hold, so the first to book it has it.`,
    ],
    offer_withdrawn: [
      'A time is no longer held for you',
      `${start} with ${whom} is no longer on offer. You are still on the waitlist.`,
    ],
    waitlist_ended: [
      'You are no longer on the waitlist',
      `Your wait for a time with ${whom} has ended, so no more times will be offered. If you still need one, look for it in the app.`,
    ],
  };
  const [subject, body] = wordings[event];
  return {
    subject,
    paragraphs: start
      ? [body, `Times are in the time zone ${timeZone}.`]
      : [body],
    path: screenPath('Home'),
  };
}
