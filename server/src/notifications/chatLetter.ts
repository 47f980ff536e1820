import {screenPath} from '@physio/contract';
import type {Letter} from './letter';

/** It never holds the message. `fromName` is null until the reader's address is confirmed. */
export function chatLetter(threadId: string, fromName: string | null): Letter {
  return {
    subject: 'You have an unread message',
    paragraphs: [`${fromName ?? 'Someone'} has written to you in the app.`],
    path: screenPath('Thread', {threadId}),
  };
}
