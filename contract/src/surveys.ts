import {z} from 'zod';
import {calendarDate, dateOut, idOut, text, wholeNumber} from './fields';
import {limits} from './limits';

export const BODY_AREAS = [
  'neck',
  'shoulder',
  'elbow',
  'wrist_hand',
  'upper_back',
  'lower_back',
  'hip',
  'knee',
  'ankle_foot',
  'other',
] as const;
export type BodyArea = (typeof BODY_AREAS)[number];
export const bodyArea = z.enum(BODY_AREAS, 'Choose a body area');

export const painScore = wholeNumber(0, 10);

export const surveyInput = z.object({
  bodyArea,
  onsetDate: calendarDate,
  pain: painScore,
  description: text(limits.surveyChars),
});
export type SurveyInput = z.output<typeof surveyInput>;

export const survey = z.object({
  /** The same as `appointmentId`, since a visit has one survey. */
  id: idOut,
  appointmentId: idOut,
  bodyArea,
  onsetDate: dateOut,
  pain: z.number(),
  description: z.string(),
  /** Paths on this server. A download needs the bearer token. */
  photoUrls: z.array(z.string()),
});
export type Survey = z.output<typeof survey>;
