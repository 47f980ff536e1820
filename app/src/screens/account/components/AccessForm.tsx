import {zodResolver} from '@hookform/resolvers/zod';
import {
  credentials,
  email,
  limits,
  registration,
  type AppRole,
  type Credentials,
  type Registration,
} from '@physio/contract';
import KeyRound from 'lucide-react-native/icons/key-round';
import Mail from 'lucide-react-native/icons/mail';
import {useEffect, type ReactElement} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {z} from 'zod';
import {MailLinkButton} from '@/components/account/MailLinkButton';
import {Banner, Button, FormTextField} from '@/components/kit';
import {useRefusal} from '@/hooks';
import {signIn, signUp} from '@/store/session';
import {parseDecimal} from '../forms';
import {BirthYearField} from './BirthYearField';
import {NewcomerFields} from './NewcomerFields';

export type AccessMode = 'signIn' | 'signUp';

/** Why a visitor needs an account, which is then a patient's. With `book`, signing in sends their booking. */
export type Purpose = 'browse' | 'book';

interface AccessValues extends Credentials {
  birthYear: string;
  displayName: string;
  role: AppRole | null;
}

/** One form for both modes, so that switching keeps what was typed. */
export function AccessForm({
  mode,
  purpose,
}: {
  mode: AccessMode;
  purpose?: Purpose;
}): ReactElement {
  const {t} = useTranslation('account');
  const isNew = mode === 'signUp';
  const form = useForm({
    resolver: zodResolver(
      z
        .transform((values: AccessValues): unknown => ({
          ...values,
          birthYear: purpose && (parseDecimal(values.birthYear) ?? NaN),
        }))
        .pipe(isNew ? registration : credentials),
    ),
    defaultValues: {
      role: purpose ? ('patient' as const) : null,
      displayName: '',
      birthYear: '',
      email: '',
      password: '',
    },
  });
  const {control, clearErrors, setFocus} = form;
  const refusal = useRefusal(form);
  useEffect(() => clearErrors(), [mode, clearErrors]);

  const submit = form.handleSubmit(async body => {
    const failure = await (isNew ? signUp(body as Registration) : signIn(body));
    if (failure) refusal.show(failure);
  });

  function addressForLink(): string | undefined {
    clearErrors();
    const {data, error} = email.safeParse(form.getValues('email'));
    if (error)
      form.setError(
        'email',
        {message: error.issues[0]?.message},
        {shouldFocus: true},
      );
    return data;
  }

  return (
    <>
      {isNew && (
        <NewcomerFields
          control={control}
          asksRole={!purpose}
          onNameDone={() => setFocus(purpose ? 'birthYear' : 'email')}
        />
      )}
      {isNew && purpose && <BirthYearField control={control} />}
      <FormTextField
        control={control}
        name="email"
        label={t('field.email')}
        icon={Mail}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="next"
        onSubmitEditing={() => setFocus('password')}
      />
      <FormTextField
        password
        control={control}
        name="password"
        label={t('field.password')}
        hint={
          isNew
            ? t('field.passwordHint', {count: limits.minPasswordChars})
            : undefined
        }
        icon={KeyRound}
        autoComplete={isNew ? 'new-password' : 'current-password'}
        enterKeyHint="go"
        onSubmitEditing={() => void submit()}
      />
      {refusal.message && <Banner tone="danger" message={refusal.message} />}
      <Button
        className="mt-1"
        label={t(
          purpose === 'book'
            ? `visitor.submit.${mode}`
            : `welcome.submit.${mode}`,
        )}
        busy={form.formState.isSubmitting}
        onPress={() => void submit()}
      />
      <MailLinkButton
        prompt={t(`welcome.link.${mode}`)}
        getAddress={addressForLink}
      />
    </>
  );
}
