import {screenPath} from '@physio/contract';
import type {Letter} from './letter';

/** Mail is read by others too, so it names no plan or exercise. */
export function planLetter(
  event: 'plan_changed' | 'plans_erased',
  planId: string,
  fromName: string | null,
): Letter {
  return event === 'plan_changed'
    ? {
        subject: 'A workout plan has been stopped',
        paragraphs: [
          `A workout plan from ${fromName ?? 'your specialist'} has been stopped. Please do not go on with its exercises.`,
        ],
        path: screenPath('Plan', {planId}),
      }
    : {
        subject: 'Workout plans have been removed',
        paragraphs: [
          'A specialist has deleted their account, and their workout plans went with it. Please ask another specialist before you go on with those exercises.',
        ],
        path: screenPath('Workouts'),
      };
}
