import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Card, FormTextField} from '@/components/kit';
import {useMe} from '@/hooks';
import type {PersonForm} from '../usePersonForm';
import {BirthYearField} from './BirthYearField';

export function PersonFields({
  form: {control},
}: {
  form: PersonForm;
}): ReactElement {
  const {t} = useTranslation('account');
  const {role, onboarded} = useMe();
  return (
    <Card className="gap-3">
      <FormTextField
        control={control}
        name="displayName"
        label={t('field.name')}
        autoComplete="name"
        autoCapitalize="words"
      />
      {role === 'patient' && (
        <>
          <BirthYearField control={control} />
          <FormTextField
            control={control}
            name="city"
            label={t('field.optionalCity')}
            hint={t('field.cityHint')}
            autoCapitalize="words"
          />
          {onboarded && (
            <FormTextField
              control={control}
              name="phone"
              label={t('field.ownPhone')}
              hint={t('field.ownPhoneHint')}
              inputMode="tel"
              autoComplete="tel"
            />
          )}
        </>
      )}
    </Card>
  );
}
