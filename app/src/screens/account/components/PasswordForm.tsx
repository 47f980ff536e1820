import {zodResolver} from '@hookform/resolvers/zod';
import {limits, passwordChange} from '@physio/contract';
import KeyRound from 'lucide-react-native/icons/key-round';
import type {ReactElement} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {call} from '@/api';
import {Banner, Button, FormTextField, showToast, Text} from '@/components/kit';
import {useRefusal} from '@/hooks';

interface Props {
  asksCurrent: boolean;
  onSaved: () => void;
}

/** A password is never stored on the device, so this write is not queued. */
export function PasswordForm({asksCurrent, onSaved}: Props): ReactElement {
  const {t} = useTranslation('account');
  const form = useForm({
    resolver: zodResolver(passwordChange),
    defaultValues: {
      password: '',
      ...(asksCurrent && {currentPassword: ''}),
    },
  });
  const refusal = useRefusal(form);
  const save = form.handleSubmit(async body => {
    const {error} = await call('setPassword', {body});
    if (error) return refusal.show(error);
    showToast(t('password.saved'));
    onSaved();
  });

  return (
    <>
      {asksCurrent && (
        <FormTextField
          password
          control={form.control}
          name="currentPassword"
          label={t('password.current')}
          icon={KeyRound}
          autoComplete="current-password"
          enterKeyHint="next"
          onSubmitEditing={() => form.setFocus('password')}
        />
      )}
      <FormTextField
        password
        control={form.control}
        name="password"
        label={t('password.new')}
        hint={t('field.passwordHint', {count: limits.minPasswordChars})}
        icon={KeyRound}
        autoComplete="new-password"
        enterKeyHint="done"
        onSubmitEditing={() => void save()}
      />
      <Text variant="detail">{t('password.endsOthers')}</Text>
      {refusal.message && <Banner tone="danger" message={refusal.message} />}
      <Button
        label={t('password.save')}
        busy={form.formState.isSubmitting}
        onPress={() => void save()}
      />
    </>
  );
}
