import type {ReactElement} from 'react';
import {useFormState, type FieldValues} from 'react-hook-form';
import {Sheet} from '@/components/kit';
import {useGuardedClose} from '@/hooks/calendar/useGuardedClose';
import {EditForm, type EditFormProps} from './EditForm';

interface Props<Values extends FieldValues, Output> extends EditFormProps<
  Values,
  Output
> {
  title: string;
  message?: string;
}

/** A sheet with a form that edits the diary. */
export function EditSheet<Values extends FieldValues, Output>({
  title,
  message,
  ...edit
}: Props<Values, Output>): ReactElement {
  const close = useGuardedClose(
    useFormState({control: edit.form.control}),
    edit.onClose,
  );
  return (
    <Sheet open={edit.open} title={title} message={message} onClose={close}>
      <EditForm {...edit} />
    </Sheet>
  );
}
