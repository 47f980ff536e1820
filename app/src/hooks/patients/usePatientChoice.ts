import type {LinkedPatient} from '@physio/contract';
import {useState} from 'react';
import {Keyboard} from 'react-native';
import {recordValues} from '@/domain/patients/recordForm';
import {useRecordForm, type RecordForm} from './useRecordForm';

export interface PatientChoice {
  search: string;
  setSearch: (typed: string) => void;
  chosen: LinkedPatient | undefined;
  choose: (patient: LinkedPatient) => void;
  /** The form of a new record, while one is being typed. */
  newRecord: {form: RecordForm; refusal: string | undefined} | undefined;
  startNew: () => void;
  /** The chosen patient. A new one is added first, and stays chosen if their booking is refused. */
  resolve: () => Promise<LinkedPatient | undefined>;
}

/** Whom a specialist books: someone they have, or a new practice record. */
export function usePatientChoice(
  initial?: LinkedPatient,
  initialSearch = '',
): PatientChoice {
  const [search, setSearch] = useState(initialSearch);
  const [choice, setChoice] = useState<LinkedPatient | 'new' | undefined>(
    initial,
  );
  const record = useRecordForm();

  return {
    search,
    setSearch(typed) {
      setSearch(typed);
      setChoice(undefined);
    },
    chosen: choice === 'new' ? undefined : choice,
    choose(patient) {
      Keyboard.dismiss();
      setChoice(patient);
    },
    newRecord: choice === 'new' ? record : undefined,
    startNew() {
      record.form.reset(recordValues(search));
      setChoice('new');
    },
    async resolve() {
      if (choice !== 'new') return choice;
      const added = await record.save();
      if (added) setChoice(added);
      return added;
    },
  };
}
