import type {ReactElement} from 'react';
import {useFormState, type Control, type FieldValues} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {ActionBar, Banner} from '@/components/kit';

export interface SaveBarProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  label: string;
  /** A refusal that belongs to no field. */
  refusal?: string;
  onSave: () => Promise<void>;
}

/** A form's main button. It says why a save failed, as the field may be out of view. */
export function SaveBar<Values extends FieldValues, Output>({
  control,
  label,
  refusal,
  onSave,
}: SaveBarProps<Values, Output>): ReactElement {
  const {t} = useTranslation('account');
  const {errors, isSubmitting} = useFormState({control});
  const invalid = Object.keys(errors).length > 0;
  return (
    <View className="gap-2">
      {invalid && (
        <Banner tone="danger" message={refusal ?? t('checkFields')} />
      )}
      <ActionBar
        action={{label, busy: isSubmitting, onPress: () => void onSave()}}
      />
    </View>
  );
}
