import type {SurveyInput} from '@physio/contract';
import {useEffect, useState} from 'react';
import type {UseFormReturn} from 'react-hook-form';
import useLatestCallback from 'use-latest-callback';
import {saveSurveyDraft, todaysSurveyDraft} from '@/hooks/booking/surveyDraft';
import {BLANK_SURVEY, useSurveyForm} from '@/hooks/booking/useSurveyForm';
import {changeDrafts} from '@/store/drafts';

/** Where the answers on show came from, unless the patient typed them here. */
export type AnswerSource = 'earlierVisit' | 'draft' | 'otherSpecialist';

interface BookingAnswers {
  form: UseFormReturn<SurveyInput>;
  source: AnswerSource | undefined;
  clear: () => void;
  /** Undefined until someone is chosen. */
  patientId: string | undefined;
  choosePatient: (id: string) => void;
}

interface Start {
  specialistId: string;
  againFromId?: string;
  patientId?: string;
  prefill?: Partial<SurveyInput>;
}

/** Who a booking is for, and their survey. It starts from the draft or an earlier visit, and keeps the draft current. */
export function useBookingAnswers(
  today: string,
  {specialistId, againFromId, prefill, ...given}: Start,
): BookingAnswers {
  const [draft] = useState(() => todaysSurveyDraft({againFromId, ...given}));
  const [patientId, setPatientId] = useState(
    given.patientId ?? draft?.patientId,
  );
  const [source, setSource] = useState<AnswerSource | undefined>(
    draft
      ? draft.specialistId === specialistId
        ? 'draft'
        : 'otherSpecialist'
      : prefill && 'earlierVisit',
  );
  const form = useSurveyForm(today, draft?.answers ?? prefill);

  const save = useLatestCallback((about: string | undefined = patientId) =>
    saveSurveyDraft({
      answers: {...form.getValues()},
      specialistId,
      againFromId,
      patientId: about,
    }),
  );
  const {subscribe} = form;
  useEffect(
    // Only an edit names its field. A submit must not bring back a sent draft.
    () =>
      subscribe({
        formState: {values: true},
        callback: ({name}) => name && save(),
      }),
    [subscribe, save],
  );

  function clear(): void {
    form.reset(BLANK_SURVEY);
    setSource(undefined);
    changeDrafts({survey: undefined});
  }

  function choosePatient(id: string): void {
    // One person's earlier injury must not go out under another's name.
    if (source && patientId !== undefined && id !== patientId) clear();
    else if (form.formState.isDirty) save(id);
    setPatientId(id);
  }

  return {form, source, clear, patientId, choosePatient};
}
