import {zodResolver} from '@hookform/resolvers/zod';
import {surveyInput, type SurveyInput} from '@physio/contract';
import {useEffect} from 'react';
import {useForm, type UseFormReturn} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {z} from 'zod';
import {draftAnswers, draftedAnswers} from '@/hooks/useSurveyDraft';

const BLANK = {onsetDate: '', description: ''};

interface Options {
  today: string;
  /** The visit that is being booked again, and the answers taken from it. */
  againFromId?: string;
  prefill?: Partial<SurveyInput>;
}

/** The survey. It starts from the draft or the earlier visit, and keeps the draft current. */
export function useSurveyForm({
  today,
  againFromId,
  prefill,
}: Options): UseFormReturn<SurveyInput> {
  const {t} = useTranslation('booking');
  const onsetDate = z
    .string()
    .min(1, t('survey.onsetMissing'))
    .pipe(surveyInput.shape.onsetDate)
    .refine(date => date <= today, t('survey.onsetFuture'));
  const pain = z.number(t('survey.painMissing')).pipe(surveyInput.shape.pain);
  const form = useForm<SurveyInput>({
    resolver: zodResolver(surveyInput.extend({onsetDate, pain})),
    defaultValues: {...BLANK, ...(draftedAnswers(againFromId) ?? prefill)},
  });

  const {subscribe} = form;
  useEffect(
    () =>
      subscribe({
        formState: {values: true},
        callback: ({values, name}) => {
          // Only an edit names its field. A submit must not bring back a sent draft.
          if (name) draftAnswers({...values}, againFromId);
        },
      }),
    [subscribe, againFromId],
  );
  return form;
}
