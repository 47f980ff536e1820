import type {SurveyInput} from '@physio/contract';
import type {ReactElement} from 'react';
import type {Control} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {FormSliderField} from '@/components/kit';

interface Props {
  control: Control<SurveyInput>;
}

export function PainField({control}: Props): ReactElement {
  const {t} = useTranslation('booking');
  return (
    <FormSliderField
      control={control}
      name="pain"
      label={t('survey.pain')}
      hint={t('survey.painHint')}
    />
  );
}
