import {BODY_AREAS, limits, type SurveyInput} from '@physio/contract';
import type {ReactElement} from 'react';
import type {Control} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {FormSelectField, FormTextField} from '@/components/kit';
import {OnsetField} from './OnsetField';
import {PainField} from './PainField';

interface Props {
  control: Control<SurveyInput>;
  today: string;
  withPain: boolean;
}

export function SurveyFields({control, today, withPain}: Props): ReactElement {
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
      {withPain && <PainField control={control} />}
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
