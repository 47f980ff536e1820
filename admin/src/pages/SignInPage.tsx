import {zodResolver} from '@hookform/resolvers/zod';
import {credentials} from '@physio/contract';
import type {ReactElement} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {signIn} from '../api/session';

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
          <div key={name}>
            <label className="field">
              {t(`signIn.${name}`)}
              <input
                type={name}
                autoComplete={autoComplete}
                aria-invalid={name in errors}
                aria-describedby={`${name}-error`}
                {...register(name)}
              />
            </label>
            <p id={`${name}-error`} className="field-error">
              {errors[name]?.message}
            </p>
          </div>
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
