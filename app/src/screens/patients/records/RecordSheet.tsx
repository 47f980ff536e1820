import type {LinkedPatient} from '@physio/contract';
import type {ReactElement} from 'react';
import {useFormState} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Button, Sheet} from '@/components/kit';
import {RecordFields} from '@/components/patients/RecordFields';
import {SimilarPatients} from '@/components/patients/SimilarPatients';
import {announce, useOneAtATime} from '@/hooks';
import {useGuardedClose} from '@/hooks/calendar/useGuardedClose';
import type {SheetProps} from '@/hooks/calendar/useSheetFor';
import {useRecordForm} from '@/hooks/patients/useRecordForm';

/** Its subject is the record to correct, or what was searched for before adding one. */
interface Props extends SheetProps<LinkedPatient | string> {
  /** Gets a record that was added, or an existing patient who was chosen instead. */
  onOpen?: (patient: LinkedPatient) => void;
}

export function RecordSheet({
  subject,
  onOpen,
  open,
  onClose,
}: Props): ReactElement {
  const {t} = useTranslation('patients');
  const isNew = typeof subject === 'string';
  const {form, refusal, save} = useRecordForm(subject);
  const state = useFormState({control: form.control});
  const close = useGuardedClose(state, onClose);
  const [busy, start] = useOneAtATime<true>();

  function finish(patient: LinkedPatient | undefined): void {
    if (!patient) return;
    onClose();
    onOpen?.(patient);
  }

  async function submit(): Promise<void> {
    finish(
      await save(outcome =>
        announce(outcome, {done: t(isNew ? 'record.added' : 'record.saved')}),
      ),
    );
  }

  return (
    <Sheet
      tall={isNew}
      open={open}
      title={t(isNew ? 'record.new' : 'record.edit')}
      onClose={close}>
      <RecordFields form={form} refusal={refusal} />
      {isNew && open && !busy && (
        <SimilarPatients form={form} onChoose={finish} />
      )}
      <Button
        label={t(isNew ? 'record.submitNew' : 'record.submitEdit')}
        busy={busy || !open}
        onPress={() => void start(true, submit)}
      />
    </Sheet>
  );
}
