import {BODY_AREAS, limits, type SurveyInput} from '@physio/contract';
import type {ReactElement} from 'react';
import type {Control} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {FormSelectField, FormSliderField, FormTextField} from '@/components';
import {OnsetField} from './OnsetField';

interface Props {
  control: Control<SurveyInput>;
  today: string;
}

export function SurveyFields({control, today}: Props): ReactElement {
  const {t} = useTranslation(['booking', 'common']);
  return (
    <>
      <FormSelectField
        control={control}
        name="bodyArea"
        label={t('survey.bodyArea')}
        options={BODY_AREAS.map(value => ({
          value,
          label: t(`common:bodyArea.${value}`),
        }))}
      />
      <OnsetField control={control} today={today} />
      <FormSliderField
        control={control}
        name="pain"
        label={t('survey.pain')}
        hint={t('survey.painHint')}
      />
      <FormTextField
        multiline
        counter
        control={control}
        name="description"
        label={t('survey.description')}
        hint={t('survey.descriptionHint')}
        maxLength={limits.surveyChars}
      />
    </>
  );
}
