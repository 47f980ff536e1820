import {zodResolver} from '@hookform/resolvers/zod';
import type {ProfileInput, SpecialistProfile} from '@physio/contract';
import {useForm, type UseFormReturn} from 'react-hook-form';
import {useOutbox} from '@/hooks';
import {practiceSchema, practiceValues, type PracticeValues} from './forms';

export type PracticeForm = UseFormReturn<PracticeValues, unknown, ProfileInput>;

export function usePracticeForm(profile?: SpecialistProfile): PracticeForm {
  // Editing goes on from a save that still waits, or the next one would undo it.
  const unsent = useOutbox({names: ['putMyProfile'], status: 'waiting'}).at(-1);
  return useForm({
    resolver: zodResolver(practiceSchema),
    // A newer profile from the server fills the fields that were not touched.
    values: practiceValues(profile && (unsent?.request.body ?? profile)),
    resetOptions: {keepDirtyValues: true, keepErrors: true},
  });
}
