import {zodResolver} from '@hookform/resolvers/zod';
import type {LinkedPatient} from '@physio/contract';
import {useForm, type UseFormReturn} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {v4 as uuid} from 'uuid';
import type {Outcome} from '@/api';
import {patientFrom} from '@/domain/patients/describePatient';
import {
  recordForm,
  recordValues,
  type RecordDetails,
  type RecordValues,
} from '@/domain/patients/recordForm';
import {useRefusal} from '@/hooks/useRefusal';
import {useWrite} from '@/hooks/useWrite';

export type RecordForm = UseFormReturn<RecordValues, unknown, RecordDetails>;

interface RecordEditor {
  form: RecordForm;
  /** What no field could show. */
  refusal: string | undefined;
  /** The record, once it is saved or queued. Undefined if the form shows why not. */
  save: (
    onOutcome?: (outcome: Outcome<unknown>) => void,
  ) => Promise<LinkedPatient | undefined>;
}

/** Corrects a practice record, or adds one that begins with what was searched for. */
export function useRecordForm(
  subject: LinkedPatient | string = '',
): RecordEditor {
  const record = typeof subject === 'string' ? undefined : subject;
  const {t} = useTranslation('patients');
  const write = useWrite();
  const form = useForm({
    resolver: zodResolver(recordForm),
    defaultValues: recordValues(subject),
  });
  const refusal = useRefusal(form);

  const save: RecordEditor['save'] = async onOutcome => {
    let saved: LinkedPatient | undefined;
    await form.handleSubmit(async details => {
      // The app picks a new record's id, so that a booking can follow it through the outbox.
      const id = record?.id ?? uuid();
      const name = details.displayName;
      const outcome = await (record
        ? write(
            'updateRecord',
            {params: {id}, body: details},
            {summary: t('record.summaryEdit', {name})},
          )
        : write(
            'createRecord',
            {body: {id, ...details}},
            {summary: t('record.summaryNew', {name})},
          ));
      if (outcome.status === 'refused') return refusal.show(outcome.error);
      onOutcome?.(outcome);
      saved = patientFrom({id, ...details, phone: details.phone ?? null});
    })();
    return saved;
  };

  return {form, refusal: refusal.message, save};
}
