import {zodResolver} from '@hookform/resolvers/zod';
import {surveyInput, type SurveyInput} from '@physio/contract';
import {useForm, type UseFormReturn} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {z} from 'zod';

export const BLANK_SURVEY = {
  bodyArea: undefined,
  onsetDate: '',
  pain: undefined,
  description: '',
};

export function useSurveyForm(
  today: string,
  answers: Partial<SurveyInput> | undefined,
): UseFormReturn<SurveyInput> {
  const {t} = useTranslation('booking');
  const onsetDate = z
    .string()
    .min(1, t('survey.onsetMissing'))
    .pipe(surveyInput.shape.onsetDate)
    .refine(date => date <= today, t('survey.onsetFuture'));
  const pain = z.number(t('survey.painMissing')).pipe(surveyInput.shape.pain);
  return useForm<SurveyInput>({
    resolver: zodResolver(surveyInput.extend({onsetDate, pain})),
    defaultValues: {...BLANK_SURVEY, ...answers},
  });
}

/** The first thing to put right, for a banner, since its field may be scrolled out of view. */
export function firstProblem({
  formState: {errors},
}: UseFormReturn<SurveyInput>): string | undefined {
  return (
    errors.bodyArea ??
    errors.onsetDate ??
    errors.pain ??
    errors.description ??
    errors.root?.server
  )?.message;
}
