import {z} from 'zod';
import {diaryEdit, editOutcome} from './diary';
import {APP_ROLES, type Endpoint} from './endpoint';
import {
  byId,
  clearable,
  clientId,
  id,
  idOut,
  latitude,
  line,
  longitude,
  phone,
  text,
  timeZone,
  wholeNumber,
} from './fields';
import {limits} from './limits';
import {mode, service} from './services';
import {slotList, slotQuery} from './slots';

export const SPECIALTIES = [
  'physiotherapist',
  'pediatric_physiotherapist',
  'massage_therapist',
  'osteopath',
  'orthopedist',
  'rheumatologist',
  'sports_doctor',
  'rehabilitation_doctor',
] as const;
export type Specialty = (typeof SPECIALTIES)[number];
export const specialty = z.enum(SPECIALTIES, 'Choose a specialty');

export const profileStatus = z.enum(['pending', 'verified', 'rejected']);
export type ProfileStatus = z.output<typeof profileStatus>;

export const subscriptionState = z.enum(['none', 'active', 'past_due']);
export type SubscriptionState = z.output<typeof subscriptionState>;

/** An NPI ends in a Luhn check digit, taken over the card prefix 80840 too. */
function hasNpiCheckDigit(npi: string): boolean {
  const sum = [...`80840${npi}`].reverse().reduce((total, digit, place) => {
    const value = Number(digit) * (place % 2 === 1 ? 2 : 1);
    return total + (value > 9 ? value - 9 : value);
  }, 0);
  return sum % 10 === 0;
}

const npi = z
  .string()
  .overwrite(value => value.replace(/[\s-]/g, ''))
  .regex(/^(\d{10})?$/, {error: 'An NPI has 10 digits', abort: true})
  .refine(
    value => value === '' || hasNpiCheckDigit(value),
    'This is not a valid NPI. Check it for a mistyped digit',
  );

export const profileInput = diaryEdit
  .extend({
    specialty,
    bio: text(limits.bioChars),
    modes: z.array(mode).min(1, 'Choose how you see patients').max(2),
    timeZone,
    city: clearable(line(limits.nameChars)),
    address: clearable(line(limits.addressChars)),
    lat: latitude.nullish(),
    lng: longitude.nullish(),
    npi: clearable(npi),
    /** An unused upload of the caller's. Null removes the photo. */
    photoId: id.nullish(),
    bufferMin: wholeNumber(0, limits.maxBufferMin).optional(),
    /** Coming visits in person take a new address unless this is true. */
    visitsKeepAddress: z.boolean().optional(),
    phone: clearable(phone),
  })
  .superRefine((input, context) => {
    const {modes, address, city, lat, lng} = input;
    const refuse = (field: keyof typeof input, message: string): void =>
      context.addIssue({code: 'custom', path: [field], message});
    // Either may be left out, which keeps what is stored, but not cleared.
    if (modes.includes('in_person')) {
      if (address === null)
        refuse('address', 'Visits in person need an address');
      if (city === null) refuse('city', 'Visits in person need a city');
    }
    if (lat != null && lng == null) refuse('lng', 'Give the longitude too');
    if (lng != null && lat == null) refuse('lat', 'Give the latitude too');
  });
export type ProfileInput = z.output<typeof profileInput>;

/** What anyone may see of a bookable specialist. `id` is the user's id. */
export const specialistCard = z.object({
  id: idOut,
  displayName: z.string(),
  specialty,
  modes: z.array(mode),
  city: z.string().nullable(),
  timeZone: z.string(),
  photoUrl: z.string().nullable(),
  /** 0 while `reviewCount` is 0. */
  ratingAvg: z.number(),
  reviewCount: z.number(),
});
export type SpecialistCard = z.output<typeof specialistCard>;

const publicProfile = specialistCard.extend({
  bio: z.string(),
  phone: z.string().nullable(),
  address: z.string().nullable(),
  lat: z.number().nullable(),
  lng: z.number().nullable(),
});

export const specialistDetail = publicProfile.extend({
  bookable: z.boolean(),
  /** Opens this profile with no account, and never changes. Null unless `bookable`. */
  bookingUrl: z.string().nullable(),
  /** Whether the caller has had a visit with them accepted. */
  isReturning: z.boolean(),
  /** Those that are not archived, cheapest first. */
  services: z.array(service),
});
export type SpecialistDetail = z.output<typeof specialistDetail>;

const openedLink = z.object({
  specialist: specialistDetail,
  /** Of the service that the caller most likely wants. They save a slow line a second request. */
  times: slotList.extend({serviceId: idOut}).nullable(),
});
export type OpenedLink = z.output<typeof openedLink>;

/** Whose requests are confirmed with no answer from the specialist. */
export const AUTO_ACCEPTS = ['never', 'returning', 'everyone'] as const;
export type AutoAccept = (typeof AUTO_ACCEPTS)[number];

const bookingSettings = z.object({
  autoAccept: z.enum(AUTO_ACCEPTS, 'Choose never, returning or everyone'),
  /** Whether patients are shown the times that keep the day compact. */
  marksBestTimes: z.boolean('Use true or false'),
});
export type BookingSettings = z.output<typeof bookingSettings>;

export const specialistProfile = publicProfile.extend({
  ...bookingSettings.shape,
  userId: idOut,
  npi: z.string().nullable(),
  bufferMin: z.number(),
  status: profileStatus,
  /** The admin's words, from a rejection until the next verification. */
  rejectionReason: z.string().nullable(),
  subscription: subscriptionState,
});
export type SpecialistProfile = z.output<typeof specialistProfile>;

export const specialistEndpoints = {
  getMyProfile: {
    method: 'GET',
    path: '/me/specialist-profile',
    summary: "The specialist's own profile",
    access: ['specialist'],
    reply: specialistProfile,
  },
  putMyProfile: {
    method: 'PUT',
    path: '/me/specialist-profile',
    summary:
      'Save the profile. Optional fields that are left out stay as they are. A new profile, specialty or NPI waits for verification.',
    access: ['specialist'],
    body: profileInput,
    reply: specialistProfile.extend(editOutcome),
  },
  setBuffer: {
    method: 'PUT',
    path: '/me/buffer',
    summary: 'Set the minutes kept free around every visit',
    access: ['specialist'],
    body: z.object({
      clientId: clientId.optional(),
      bufferMin: wholeNumber(0, limits.maxBufferMin),
    }),
    reply: specialistProfile,
  },
  updateBookingSettings: {
    method: 'PATCH',
    path: '/me/booking-settings',
    summary: 'Accept requests automatically, or switch best times off',
    access: ['specialist'],
    body: bookingSettings.partial().extend({clientId: clientId.optional()}),
    reply: specialistProfile,
  },
  subscribe: {
    method: 'POST',
    path: '/me/subscription',
    summary: 'Start the subscription from a receipt',
    access: ['specialist'],
    body: z.object({receipt: z.string().max(10_000)}),
    reply: z.object({subscription: subscriptionState}),
  },
  getSpecialist: {
    method: 'GET',
    path: '/specialists/:id',
    summary:
      'A bookable specialist, or one with whom the caller has an appointment',
    access: APP_ROLES,
    admitsVisitors: true,
    params: byId,
    reply: specialistDetail,
  },
  openBookingLink: {
    method: 'GET',
    path: '/booking-links/:code',
    summary:
      'The specialist whose `bookingUrl` ends in this code, with free times, by default of the next 14 days',
    access: APP_ROLES,
    admitsVisitors: true,
    params: z.object({code: line(100).toLowerCase()}),
    query: slotQuery.pick({from: true, to: true}),
    reply: openedLink,
  },
} as const satisfies Record<string, Endpoint>;
