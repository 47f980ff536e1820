import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Banner, FormTextField} from '@/components/kit';
import type {RecordForm} from '@/hooks/patients/useRecordForm';

interface Props {
  form: RecordForm;
  refusal: string | undefined;
}

export function RecordFields({form: {control}, refusal}: Props): ReactElement {
  const {t} = useTranslation('patients');
  return (
    <>
      <FormTextField
        control={control}
        name="displayName"
        label={t('record.name')}
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
      />
      <View className="flex-row flex-wrap gap-2">
        <FormTextField
          control={control}
          name="phone"
          label={t('record.phone')}
          inputMode="tel"
          autoComplete="off"
          className="min-w-40 flex-[3]"
        />
        <FormTextField
          control={control}
          name="birthYear"
          label={t('record.birthYear')}
          inputMode="numeric"
          className="min-w-32 flex-[2]"
        />
      </View>
      {refusal !== undefined && <Banner tone="danger" message={refusal} />}
    </>
  );
}
