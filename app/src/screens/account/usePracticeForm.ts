import {zodResolver} from '@hookform/resolvers/zod';
import type {ProfileInput, SpecialistProfile} from '@physio/contract';
import {useForm, type UseFormReturn} from 'react-hook-form';
import {practiceSchema, practiceValues, type PracticeValues} from './forms';

export type PracticeForm = UseFormReturn<PracticeValues, unknown, ProfileInput>;

export function usePracticeForm(profile?: SpecialistProfile): PracticeForm {
  return useForm({
    resolver: zodResolver(practiceSchema),
    // A newer profile from the server fills the fields that were not touched.
    values: practiceValues(profile),
    resetOptions: {keepDirtyValues: true, keepErrors: true},
  });
}
