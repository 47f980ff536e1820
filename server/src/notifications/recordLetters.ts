import {screenPath, type NotificationEvent} from '@physio/contract';
import type {Letter} from './letter';

/** `fromName` is null until the reader's address is confirmed. */
export function recordLetter(
  event: NotificationEvent<'record'>,
  refId: string,
  fromName: string | null,
): Letter {
  switch (event) {
    case 'invitation_claimed':
      return {
        subject: 'An invitation was answered',
        paragraphs: [
          `${fromName ?? 'A patient'} has answered your invitation. Check who they are, and approve.`,
        ],
        path: screenPath('Patient', {patientId: refId}),
      };
    case 'invitation_ended':
      return {
        subject: 'An invitation was not approved',
        paragraphs: [
          'The practice has ended an invitation that you answered. If your visits are missing, ask them for a new one.',
        ],
        path: screenPath('Calendar'),
      };
    case 'record_merged':
      return {
        subject: 'Your appointments are in the app',
        paragraphs: [
          `${fromName ?? 'Your specialist'} has added the appointments that the practice booked for you.`,
        ],
        path: screenPath('Calendar'),
      };
  }
}
