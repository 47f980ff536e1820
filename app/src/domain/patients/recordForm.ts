import {
  looksLikePhone,
  recordInput,
  type LinkedPatient,
} from '@physio/contract';
import {z} from 'zod';
import {serverNow} from '@/api';
import {i18n} from '@/i18n';

/** The contract's practice record, with the year as it is typed. */
export const recordForm = recordInput
  .pick({displayName: true, phone: true})
  .extend({
    birthYear: z
      .string()
      .trim()
      .transform(year => (year === '' ? null : Number(year)))
      .refine(
        year => year === null || (Number.isInteger(year) && year >= 1900),
        {
          error: () => i18n.t('patients:record.badYear'),
        },
      )
      .refine(year => !year || year <= new Date(serverNow()).getFullYear(), {
        error: () => i18n.t('account:field.futureYear'),
      }),
  });
export type RecordValues = z.input<typeof recordForm>;
export type RecordDetails = z.output<typeof recordForm>;

/** A record's own details. A search that found nobody becomes a new record's name, or its number. */
export function recordValues(subject: LinkedPatient | string): RecordValues {
  if (typeof subject === 'string') {
    const field = looksLikePhone(subject) ? 'phone' : 'displayName';
    return {displayName: '', phone: '', birthYear: '', [field]: subject.trim()};
  }
  const {displayName, phone, birthYear} = subject;
  return {displayName, phone: phone ?? '', birthYear: String(birthYear ?? '')};
}
