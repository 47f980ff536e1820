import {HOUR_MS, type SurveyInput} from '@physio/contract';
import type {Change} from '../platform/change';
import {later} from '../platform/clock';
import type {Caller, Context} from '../platform/context';
import {invalidInput, Refusal} from '../platform/errors';
import {requireAllowed} from './lifecycle';
import {recordEvent} from './store';
import {withOwnVisit} from './withOwnVisit';

/** The patient's zone is unknown, and the furthest is this far ahead of UTC. */
const FURTHEST_ZONE_MS = 14 * HOUR_MS;

export function requirePastOnset(
  survey: SurveyInput,
  now: Date,
  field = 'survey.onsetDate',
): void {
  if (new Date(survey.onsetDate) > later(now, FURTHEST_ZONE_MS))
    throw invalidInput({[field]: 'This date is in the future'});
}

/** False if the booking has a survey already. */
export async function storeSurvey(
  {trx}: Change,
  bookingId: string,
  {bodyArea, onsetDate, pain, description}: SurveyInput,
): Promise<boolean> {
  const stored = await trx
    .insertInto('injurySurveys')
    .values({appointmentId: bookingId, bodyArea, onsetDate, pain, description})
    .onConflict(conflict => conflict.doNothing())
    .returning('appointmentId')
    .executeTakeFirst();
  return stored !== undefined;
}

/** For a visit that the specialist booked. */
export function fillSurvey(
  ctx: Context,
  account: Caller,
  id: string,
  survey: SurveyInput,
): Promise<void> {
  requirePastOnset(survey, ctx.clock.now(), 'onsetDate');
  return withOwnVisit(ctx, account, id, async (change, visit) => {
    requireAllowed({action: 'fill_survey'}, visit, account.role, change.now);
    if (!(await storeSurvey(change, visit.bookingId, survey)))
      throw new Refusal(
        'action_not_allowed',
        'This survey has been filled in already',
      );
    await recordEvent(change, [visit], {kind: 'survey_filled', by: account});
  });
}
