import type {DiaryEdit} from '@physio/contract';
import type {ReactElement, ReactNode} from 'react';
import {
  useFormState,
  type FieldValues,
  type UseFormReturn,
} from 'react-hook-form';
import type {Outcome} from '@/api';
import {Banner, Button, Sheet} from '@/components/kit';
import {useConfirmDiscard, useRefusal} from '@/hooks';
import {useDiaryEdit} from '@/components/calendar/useDiaryEdit';

interface Props<Values extends FieldValues, Output> {
  form: UseFormReturn<Values, unknown, Output>;
  open: boolean;
  onClose: () => void;
  title: string;
  message?: string;
  submitLabel: string;
  /** Shown once the server has saved it. */
  done: string;
  send: (values: Output, edit: DiaryEdit) => Promise<Outcome<unknown>>;
  /** Maps the server's field paths to the form's. */
  rename?: (path: string) => string;
  children: ReactNode;
}

/** A form that edits the diary. It closes once the edit is saved or queued. */
export function EditSheet<Values extends FieldValues, Output>({
  form,
  onClose,
  submitLabel,
  done,
  send,
  rename,
  children,
  ...sheet
}: Props<Values, Output>): ReactElement {
  const {isDirty, isSubmitting} = useFormState({control: form.control});
  const refusal = useRefusal(form, rename);
  const editor = useDiaryEdit();
  const confirmDiscard = useConfirmDiscard();

  const submit = form.handleSubmit(async values => {
    const accepted = await editor.save(edit => send(values, edit), {
      done,
      onRefusal: refusal.show,
    });
    if (accepted) onClose();
  });

  async function close(): Promise<void> {
    if (isSubmitting) return;
    if (!isDirty || (await confirmDiscard())) onClose();
  }

  return (
    <>
      <Sheet {...sheet} onClose={() => void close()}>
        {children}
        {refusal.message !== undefined && (
          <Banner tone="danger" message={refusal.message} />
        )}
        {/* Still busy while sliding away, or a double tap would save twice. */}
        <Button
          label={submitLabel}
          busy={isSubmitting || !sheet.open}
          onPress={() => void submit()}
        />
      </Sheet>
      {editor.sheet}
    </>
  );
}
