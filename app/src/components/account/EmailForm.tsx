import {zodResolver} from '@hookform/resolvers/zod';
import {emailChange} from '@physio/contract';
import KeyRound from 'lucide-react-native/icons/key-round';
import Mail from 'lucide-react-native/icons/mail';
import {useState, type ReactElement} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Banner, Button, FormTextField, Text} from '@/components/kit';
import {useRefusal} from '@/hooks';
import {changeEmail} from '@/store/session';
import {WhomToAsk} from './WhomToAsk';

interface Props {
  /** Null for an account whose address was freed. */
  email: string | null;
  onDone: () => void;
}

/** It may carry a password, so this write is not queued. */
export function EmailForm({email, onDone}: Props): ReactElement {
  const {t} = useTranslation('account');
  const [asksPassword, setAsksPassword] = useState(false);
  const form = useForm({
    resolver: zodResolver(emailChange),
    defaultValues: {email: email ?? '', currentPassword: ''},
  });
  const refusal = useRefusal(form);
  const save = form.handleSubmit(async body => {
    const failure = body.email === email ? null : await changeEmail(body);
    if (!failure) return onDone();
    // Only the server knows whether the account holds anything to protect.
    if (failure.code === 'invalid_input' && failure.fields?.currentPassword)
      setAsksPassword(true);
    refusal.show(failure);
  });

  return (
    <>
      {email === null && <Text>{t('email.freed')}</Text>}
      <FormTextField
        control={form.control}
        name="email"
        label={t('field.email')}
        hint={t('email.signsIn')}
        icon={Mail}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="done"
        onSubmitEditing={() => void save()}
      />
      {asksPassword && (
        <FormTextField
          password
          autoFocus
          control={form.control}
          name="currentPassword"
          label={t('password.current')}
          icon={KeyRound}
          autoComplete="current-password"
          enterKeyHint="done"
          onSubmitEditing={() => void save()}
        />
      )}
      {refusal.message && <Banner tone="danger" message={refusal.message} />}
      <Button
        label={t('email.save')}
        busy={form.formState.isSubmitting}
        onPress={() => void save()}
      />
      {email !== null && (
        <Button variant="tinted" label={t('email.keep')} onPress={onDone} />
      )}
      <WhomToAsk />
    </>
  );
}
