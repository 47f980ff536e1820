import {z} from 'zod';
import {dateOut, idOut, instantOut} from './fields';
import {mode, service} from './services';
import {survey, surveyInput} from './surveys';

export const appointmentStatus = z.enum([
  'requested',
  'confirmed',
  'cancelled',
  'completed',
  'no_show',
]);
export type AppointmentStatus = z.output<typeof appointmentStatus>;

export const paymentStatus = z.enum(['none', 'pending', 'paid', 'refunded']);
export type PaymentStatus = z.output<typeof paymentStatus>;

export const paymentMethod = z.enum(['free', 'online', 'at_visit']);
export type PaymentMethod = z.output<typeof paymentMethod>;

export const cancelReason = z.enum([
  'by_patient',
  'by_specialist',
  'declined',
  'payment_expired',
  'unanswered',
  'specialist_removed',
  'account_deleted',
]);
export type CancelReason = z.output<typeof cancelReason>;

export const APPOINTMENT_ACTIONS = [
  'pay',
  'confirm',
  'decline',
  'cancel',
  'reschedule',
  'join',
  'complete',
  'no_show',
  'undo_mark',
  'mark_paid',
  'undo_paid',
  'edit_notes',
  'fill_survey',
  'edit_photos',
  'add_to_calendar',
  'review',
  'book_again',
  'book_next',
  'block_account',
] as const;
export type AppointmentAction = (typeof APPOINTMENT_ACTIONS)[number];

export const PATIENT_KINDS = ['holder', 'dependant', 'record'] as const;
export type PatientKind = (typeof PATIENT_KINDS)[number];

export const appointment = z.object({
  id: idOut,
  /** The person treated. */
  patientId: idOut,
  patientName: z.string(),
  patientKind: z.enum(PATIENT_KINDS),
  patientBirthYear: z.number().nullable(),
  patientErased: z.boolean(),
  /** The account that pays and is told. Null for a practice record. */
  accountId: idOut.nullable(),
  accountName: z.string().nullable(),
  specialistId: idOut,
  specialistName: z.string(),
  /** The number of the reader's other party. */
  otherPhone: z.string().nullable(),
  /** The same for the visits that were booked in one step, which share a survey and a charge. */
  bookingId: idOut,
  /** "Visit 3 of 12". Cancelled visits are not counted, and have no number. */
  course: z
    .object({id: idOut, number: z.number().nullable(), size: z.number()})
    .nullable(),
  serviceId: idOut,
  serviceName: z.string(),
  start: instantOut,
  end: instantOut,
  durationMin: z.number(),
  mode,
  address: z.string().nullable(),
  /** The practice's zone, and how far its clock is ahead of UTC at `start`. */
  timeZone: z.string(),
  practiceOffsetMin: z.number(),
  status: appointmentStatus,
  priceMinor: z.number(),
  currency: z.string(),
  /** The price is from release 0.1.0, in a currency whose unit is in doubt. */
  priceUnclear: z.boolean(),
  paymentMethod,
  paymentStatus,
  /** While payment is awaited: what has come of the latest card. */
  chargeState: z.enum(['unsettled', 'declined']).nullable(),
  /** A refund is owed, and the gateway has not confirmed it yet. */
  refundPending: z.boolean(),
  /** While payment is awaited: when the slot is released. */
  holdExpiresAt: instantOut.nullable(),
  cancelledBy: idOut.nullable(),
  cancelReason: cancelReason.nullable(),
  /** It is cancelled, and another visit has been booked in its place. */
  isMadeUpFor: z.boolean(),
  /** For the specialist, once it is cancelled: what has become of its time. */
  refill: z.enum(['offered', 'refilled']).nullable(),
  /** Of an online visit. A move gives it another. */
  roomId: z.string().nullable(),
  /** While the video room has yet to open: when it does. */
  roomOpensAt: instantOut.nullable(),
  /** Always null for the patient. */
  notes: z.string().nullable(),
  /** Null until it is filled in, once it is erased, and for a rejected specialist. */
  survey: survey.nullable(),
  /** What the caller may do now. */
  actions: z.array(z.enum(APPOINTMENT_ACTIONS)),
  /** Whether money would go back if the caller cancelled now. */
  refundOnCancel: z.boolean(),
  /** The patient's deadline for a refund. It may have passed. */
  freeCancelUntil: instantOut,
  /** When time alone next changes the status, the actions or the refund. */
  changesAt: instantOut.nullable(),
  createdAt: instantOut,
});
export type Appointment = z.output<typeof appointment>;

export const appointmentPage = z.object({
  items: z.array(appointment),
  nextCursor: z.string().nullable(),
  /** With a specialist's `needs_action`: how many there are on all pages. */
  waiting: z.object({requests: z.number(), toMark: z.number()}).optional(),
  /** With `owed`: the sum on all pages, in each currency. */
  owed: z.array(service.pick({priceMinor: true, currency: true})).optional(),
});
export type AppointmentPage = z.output<typeof appointmentPage>;

export const appointmentEvent = z.object({
  kind: z.enum([
    'booked',
    'paid',
    'payment_declined',
    'confirmed',
    'moved',
    'cancelled',
    'refunded',
    'completed',
    'no_show',
    'mark_undone',
    'paid_undone',
    'address_changed',
    'survey_filled',
    'notes_edited',
    'photo_added',
    'photo_removed',
  ]),
  at: instantOut,
  by: z.enum(['patient', 'specialist', 'admin', 'system']),
  /** With `moved`. */
  fromStart: instantOut.nullable(),
  toStart: instantOut.nullable(),
});
export type AppointmentEvent = z.output<typeof appointmentEvent>;

export const rebooking = z.object({
  /** As it is offered today. Null if it is archived or cannot be booked. */
  service: service.nullable(),
  /** The answers that were last entered for this patient, and when. */
  survey: surveyInput
    .extend({onsetDate: dateOut, enteredAt: instantOut})
    .nullable(),
  /** Up to three free starts: suitable times first, and among them the usual weekday and time. */
  suggestions: z.array(
    z.object({
      start: instantOut,
      usual: z.boolean(),
      practiceOffsetMin: z.number(),
    }),
  ),
});
export type Rebooking = z.output<typeof rebooking>;

export const nextVisitOptions = z.object({
  /** The visit's own service, or the likeliest one to follow it. Null if there is none. */
  service: service.nullable(),
  durationMin: z.number(),
  options: z.array(
    z.object({
      weeks: z.number(),
      /** The same time on the practice's clock. */
      wanted: instantOut,
      /** That time if it is free, and otherwise the nearest that is. */
      start: instantOut.nullable(),
    }),
  ),
});
export type NextVisitOptions = z.output<typeof nextVisitOptions>;
