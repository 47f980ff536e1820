import {zodResolver} from '@hookform/resolvers/zod';
import {credentials} from '@physio/contract';
import type {ReactElement} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {signIn} from '../api/session';
import {Field} from '../components/Field';

const FIELDS = [
  {name: 'email', autoComplete: 'username'},
  {name: 'password', autoComplete: 'current-password'},
] as const;

export function SignInPage(): ReactElement {
  const {t} = useTranslation(['office', 'common']);
  const {register, handleSubmit, setError, formState} = useForm({
    resolver: zodResolver(credentials),
  });
  const {errors, isSubmitting} = formState;
  const submit = handleSubmit(async values => {
    const message = await signIn(values);
    if (message) setError('root', {message});
  });

  return (
    <main className="sign-in stack">
      <h1>{t('common:appName')}</h1>
      <form className="card stack" noValidate onSubmit={submit}>
        <h2>{t('title')}</h2>
        {FIELDS.map(({name, autoComplete}) => (
          <Field
            key={name}
            label={t(`signIn.${name}`)}
            error={errors[name]?.message}>
            {aria => (
              <input
                type={name}
                autoComplete={autoComplete}
                {...aria}
                {...register(name)}
              />
            )}
          </Field>
        ))}
        {errors.root && (
          <p className="banner danger" role="alert">
            {errors.root.message}
          </p>
        )}
        <button className="filled" disabled={isSubmitting}>
          {t('signIn.action')}
        </button>
      </form>
    </main>
  );
}
