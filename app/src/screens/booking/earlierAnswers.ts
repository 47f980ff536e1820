import type {Appointment, Rebooking, SurveyInput} from '@physio/contract';
import {dayOf} from '@/components/kit';

/** The latest answers that still hold. Their pain was that of their own day. */
export function earlierAnswers(
  latest: Rebooking['survey'] | undefined,
  earlier: Appointment | undefined,
  today: string,
): Partial<SurveyInput> | undefined {
  // Offline, only the visit that is being booked again is at hand.
  const survey =
    latest ??
    (earlier?.survey && {...earlier.survey, enteredAt: earlier.createdAt});
  if (!survey) return undefined;
  const {bodyArea, onsetDate, description, pain, enteredAt} = survey;
  return {
    bodyArea,
    onsetDate,
    description,
    pain: dayOf(enteredAt) === today ? pain : undefined,
  };
}
