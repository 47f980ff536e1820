import type {ReactElement, ReactNode} from 'react';
import type {FieldValues, UseFormReturn} from 'react-hook-form';
import type {Outcome} from '@/api';
import {Banner, Button, Sheet} from '@/components/kit';
import {announce, useConfirmDiscard, useOneAtATime, useRefusal} from '@/hooks';

interface Props<Values extends FieldValues, Output> {
  open: boolean;
  onClose: () => void;
  title: string;
  message: string;
  form: UseFormReturn<Values, unknown, Output>;
  submitLabel: string;
  doneMessage: string;
  send: (values: Output) => Promise<Outcome<unknown>>;
  children: ReactNode;
}

/** A form in a sheet that stays open on a refusal, and asks before losing input. */
export function WriteSheet<Values extends FieldValues, Output>({
  form,
  submitLabel,
  doneMessage,
  send,
  onClose,
  children,
  ...sheet
}: Props<Values, Output>): ReactElement {
  const refusal = useRefusal(form);
  const confirmDiscard = useConfirmDiscard();
  const [busy, start] = useOneAtATime<true>();
  const {isDirty} = form.formState;

  const submit = form.handleSubmit(async values => {
    const outcome = await send(values);
    if (announce(outcome, {done: doneMessage, onRefusal: refusal.show}))
      onClose();
  });

  async function askToClose(): Promise<void> {
    if (isDirty && !(await confirmDiscard())) return;
    form.reset();
    onClose();
  }

  return (
    <Sheet {...sheet} onClose={() => void askToClose()}>
      {children}
      {refusal.message !== undefined && (
        <Banner tone="danger" message={refusal.message} />
      )}
      {/* Still busy while sliding away, or a late second tap would send again. */}
      <Button
        label={submitLabel}
        busy={busy || !sheet.open}
        onPress={() => void start(true, submit)}
      />
    </Sheet>
  );
}
