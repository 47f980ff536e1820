import type {NotificationEvent} from '@physio/contract';
import type {Letter} from './letter';

const LETTERS: Record<NotificationEvent<'account'>, Letter> = {
  prices_to_check: {
    subject: 'Please check your prices',
    paragraphs: [
      'Devices read the prices of some of your services differently, so those services are archived. Enter each price again under Services, and patients can book it again.',
    ],
  },
};

export function accountLetter(event: NotificationEvent<'account'>): Letter {
  return LETTERS[event];
}
