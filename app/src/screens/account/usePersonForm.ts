import {zodResolver} from '@hookform/resolvers/zod';
import type {UserChange} from '@physio/contract';
import {useForm, type UseFormReturn} from 'react-hook-form';
import {useMe, useOutbox} from '@/hooks';
import {
  nameSchema,
  patientSchema,
  personValues,
  type PersonValues,
} from './forms';

export type PersonForm = UseFormReturn<
  PersonValues,
  unknown,
  Partial<UserChange>
>;

export function usePersonForm(): PersonForm {
  const me = useMe();
  const unsent = useOutbox({names: ['updateMe'], status: 'waiting'});
  return useForm<PersonValues, unknown, Partial<UserChange>>({
    resolver:
      me.role === 'patient'
        ? zodResolver(patientSchema)
        : zodResolver(nameSchema),
    defaultValues: personValues(
      unsent.reduce((user, {request}) => ({...user, ...request.body}), me),
    ),
  });
}
