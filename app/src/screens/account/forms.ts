import {
  displayName,
  profileInput,
  userChange,
  type Mode,
  type ProfileInput,
  type Specialty,
  type User,
} from '@physio/contract';
import {z} from 'zod';
import {serverNow} from '@/api/http/serverClock';
import {i18n} from '@/i18n';
import {deviceTimeZone} from '@/lib/locale';

export interface PersonValues {
  displayName: string;
  birthYear: string;
  city: string;
  phone: string;
}

export const PHOTO_UNCHANGED = '';

export interface PracticeValues {
  /** A new photo on this device, `PHOTO_UNCHANGED`, or null to remove the photo. */
  photo: string | null;
  specialty: Specialty | null;
  bio: string;
  modes: Mode[];
  phone: string;
  address: string;
  city: string;
  lat: string;
  lng: string;
  timeZone: string;
  npi: string;
}

/** Reads "53,8", "−1.55" or "53.8°". Blank is null, and anything else NaN. */
export function parseDecimal(text: string): number | null {
  const plain = text.replace(/[\s°]/g, '').replace('−', '-').replace(',', '.');
  if (plain === '') return null;
  return /^[+-]?(\d+\.?\d*|\.\d+)$/.test(plain) ? Number(plain) : NaN;
}

export function personValues(
  user: Pick<User, keyof PersonValues>,
): PersonValues {
  return {
    displayName: user.displayName,
    birthYear: String(user.birthYear ?? ''),
    city: user.city ?? '',
    phone: user.phone ?? '',
  };
}

export const patientSchema = z
  .transform((values: PersonValues): z.input<typeof userChange> => ({
    ...values,
    birthYear: parseDecimal(values.birthYear) ?? NaN,
  }))
  .pipe(userChange)
  .refine(
    ({birthYear = 0}) => birthYear <= new Date(serverNow()).getFullYear(),
    {path: ['birthYear'], error: () => i18n.t('account:field.futureYear')},
  );

/** A specialist's city belongs to the practice, and no birth year is asked. */
export const nameSchema = z
  .transform(({displayName}: PersonValues) => ({displayName}))
  .pipe(z.object({displayName}));

export function practiceValues(
  profile?: Partial<ProfileInput>,
): PracticeValues {
  return {
    photo: profile?.photoId === null ? null : PHOTO_UNCHANGED,
    specialty: profile?.specialty ?? null,
    bio: profile?.bio ?? '',
    modes: profile?.modes ?? ['in_person'],
    phone: profile?.phone ?? '',
    address: profile?.address ?? '',
    city: profile?.city ?? '',
    lat: String(profile?.lat ?? ''),
    lng: String(profile?.lng ?? ''),
    timeZone: profile?.timeZone ?? deviceTimeZone(),
    npi: profile?.npi ?? '',
  };
}

export const practiceSchema = z
  .transform(
    (values: PracticeValues) =>
      ({
        ...values,
        lat: parseDecimal(values.lat),
        lng: parseDecimal(values.lng),
      }) as z.input<typeof profileInput>,
  )
  .pipe(profileInput);
