import type {Appointment, SurveyInput} from '@physio/contract';
import {dayOf} from '@/components/kit';

/** An earlier booking's answers that still hold. Its pain was that of its own day. */
export function earlierAnswers(
  {survey, createdAt}: Pick<Appointment, 'survey' | 'createdAt'>,
  today: string,
): Partial<SurveyInput> | undefined {
  if (!survey) return undefined;
  const {bodyArea, onsetDate, description, pain} = survey;
  return {
    bodyArea,
    onsetDate,
    description,
    pain: dayOf(createdAt) === today ? pain : undefined,
  };
}
