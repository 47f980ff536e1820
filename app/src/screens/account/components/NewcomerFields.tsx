import UserRound from 'lucide-react-native/icons/user-round';
import type {ReactElement} from 'react';
import {
  useController,
  type Control,
  type FieldPath,
  type FieldValues,
} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {FormTextField} from '@/components/kit';
import {RoleChoice} from './RoleChoice';

interface Props<Values extends FieldValues, Output> {
  /** Of a form with a `role` and a `displayName`. */
  control: Control<Values, unknown, Output>;
  asksRole?: boolean;
  onNameDone: () => void;
}

export function NewcomerFields<Values extends FieldValues, Output>({
  control,
  asksRole = true,
  onNameDone,
}: Props<Values, Output>): ReactElement {
  const {t} = useTranslation('account');
  const role = useController({control, name: 'role' as FieldPath<Values>});
  return (
    <>
      {asksRole && (
        <RoleChoice
          value={role.field.value}
          onChange={role.field.onChange}
          error={role.fieldState.error?.message}
        />
      )}
      <FormTextField
        control={control}
        name={'displayName' as FieldPath<Values>}
        label={t('field.name')}
        icon={UserRound}
        autoComplete="name"
        autoCapitalize="words"
        enterKeyHint="next"
        onSubmitEditing={onNameDone}
      />
    </>
  );
}
