import {zodResolver} from '@hookform/resolvers/zod';
import {credentials, type AccountSummary} from '@physio/contract';
import type {ReactElement} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {api} from '../api/queries';
import {Dialog} from './Dialog';
import {DialogButtons} from './DialogButtons';
import {Field} from './Field';
import {announce} from './Toast';

interface Props {
  account: AccountSummary;
  onClose: () => void;
}

export function CorrectEmailDialog({account, onClose}: Props): ReactElement {
  const {t} = useTranslation();
  const {id, displayName: name, email: seenEmail} = account;
  const [setEmail] = api.useSetEmailMutation();
  const {register, handleSubmit, setError, formState} = useForm({
    resolver: zodResolver(credentials.pick({email: true})),
    defaultValues: {email: seenEmail ?? ''},
  });
  const submit = handleSubmit(async ({email}) => {
    const result = await setEmail({id, email, seenEmail});
    if (result.error) return setError('email', {message: result.error.message});
    announce(
      result,
      t('accounts.correct.done', {name, email: result.data.email}),
    );
    onClose();
  });

  return (
    <Dialog
      title={t('accounts.correct.title', {name})}
      message={t('accounts.correct.message')}
      onClose={onClose}>
      <form className="stack" noValidate onSubmit={submit}>
        <Field
          label={t('signIn.email')}
          error={formState.errors.email?.message}>
          {aria => (
            <input
              inputMode="email"
              autoComplete="off"
              autoCapitalize="none"
              {...aria}
              {...register('email')}
            />
          )}
        </Field>
        <DialogButtons
          action={t('accounts.correct.action')}
          busy={formState.isSubmitting}
          onCancel={onClose}
        />
      </form>
    </Dialog>
  );
}
