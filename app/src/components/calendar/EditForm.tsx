import type {DiaryEdit} from '@physio/contract';
import type {ReactElement, ReactNode} from 'react';
import {
  useFormState,
  type FieldValues,
  type UseFormReturn,
} from 'react-hook-form';
import type {Outcome} from '@/api';
import {Banner, Button} from '@/components/kit';
import {useRefusal} from '@/hooks';
import {useDiaryEdit} from './useDiaryEdit';

export interface EditFormProps<Values extends FieldValues, Output> {
  form: UseFormReturn<Values, unknown, Output>;
  /** Of the sheet around it. */
  open: boolean;
  onClose: () => void;
  submitLabel: string;
  /** Shown once the server has saved it. */
  done: string;
  send: (values: Output, edit: DiaryEdit) => Promise<Outcome<unknown>>;
  /** Maps the server's field paths to the form's. */
  rename?: (path: string) => string;
  children: ReactNode;
  /** Follows the button. */
  footer?: ReactNode;
}

/** A form that edits the diary. It closes its sheet once the edit is saved or queued. */
export function EditForm<Values extends FieldValues, Output>({
  form,
  open,
  onClose,
  submitLabel,
  done,
  send,
  rename,
  children,
  footer,
}: EditFormProps<Values, Output>): ReactElement {
  const {isSubmitting} = useFormState({control: form.control});
  const refusal = useRefusal(form, rename);
  const editor = useDiaryEdit();

  const submit = form.handleSubmit(async values => {
    const accepted = await editor.save(edit => send(values, edit), {
      done,
      onRefusal: refusal.show,
    });
    if (accepted) onClose();
  });

  return (
    <>
      {children}
      {refusal.message !== undefined && (
        <Banner tone="danger" message={refusal.message} />
      )}
      {/* Still busy while sliding away, or a double tap would save twice. */}
      <Button
        label={submitLabel}
        busy={isSubmitting || !open}
        onPress={() => void submit()}
      />
      {footer}
      {editor.sheet}
    </>
  );
}
