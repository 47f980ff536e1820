import type {ReactElement} from 'react';
import type {Control, FieldPath} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {FormTextField} from '@/components/kit';

export function BirthYearField<Values extends {birthYear: string}, Output>({
  control,
}: {
  control: Control<Values, unknown, Output>;
}): ReactElement {
  const {t} = useTranslation('account');
  return (
    <FormTextField
      control={control}
      name={'birthYear' as FieldPath<Values>}
      label={t('field.birthYear')}
      hint={t('field.birthYearHint')}
      inputMode="numeric"
      // The web's name, which React Native maps for both phones but leaves out of its types.
      autoComplete={'bday-year' as 'birthdate-year'}
    />
  );
}
