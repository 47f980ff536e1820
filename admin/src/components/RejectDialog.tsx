import {zodResolver} from '@hookform/resolvers/zod';
import {rejection, type SpecialistDossier} from '@physio/contract';
import type {ReactElement} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {api} from '../api/queries';
import {Dialog} from './Dialog';
import {DialogButtons} from './DialogButtons';
import {Field} from './Field';
import {announce} from './Toast';

interface Props {
  dossier: SpecialistDossier;
  onClose: () => void;
}

export function RejectDialog({dossier, onClose}: Props): ReactElement {
  const {t} = useTranslation();
  const {id, displayName: name} = dossier;
  const [judge] = api.useJudgeMutation();
  const {register, handleSubmit, setError, formState} = useForm({
    resolver: zodResolver(rejection),
  });
  const submit = handleSubmit(async ({reason}) => {
    const result = await judge({id, status: 'rejected', reason});
    if (result.error)
      return setError('reason', {message: result.error.message});
    announce(result, t('specialists.rejected', {name}));
    onClose();
  });

  return (
    <Dialog
      title={t('specialists.rejectTitle', {name})}
      message={t('specialists.rejectMessage')}
      onClose={onClose}>
      <form className="stack" noValidate onSubmit={submit}>
        <Field
          label={t('specialists.reason')}
          error={formState.errors.reason?.message}>
          {aria => <textarea rows={3} {...aria} {...register('reason')} />}
        </Field>
        <DialogButtons
          danger
          action={t('specialists.reject')}
          busy={formState.isSubmitting}
          onCancel={onClose}
        />
      </form>
    </Dialog>
  );
}
