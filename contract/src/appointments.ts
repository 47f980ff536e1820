import {z} from 'zod';
import {idOut, instantOut} from './fields';
import {mode, service} from './services';
import {survey} from './surveys';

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
  'edit_notes',
  'edit_photos',
  'add_to_calendar',
  'review',
  'book_again',
] as const;
export type AppointmentAction = (typeof APPOINTMENT_ACTIONS)[number];

export const appointment = z.object({
  id: idOut,
  patientId: idOut,
  patientName: z.string(),
  specialistId: idOut,
  specialistName: z.string(),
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
  paymentMethod,
  paymentStatus,
  /** A refund is owed, and the gateway has not confirmed it yet. */
  refundPending: z.boolean(),
  /** While payment is awaited: when the slot is released. */
  holdExpiresAt: instantOut.nullable(),
  cancelledBy: idOut.nullable(),
  cancelReason: cancelReason.nullable(),
  /** Of an online visit. A move gives it another. */
  roomId: z.string().nullable(),
  /** While the video room has yet to open: when it does. */
  roomOpensAt: instantOut.nullable(),
  /** Always null for the patient. */
  notes: z.string().nullable(),
  /** Null once the patient has deleted their account. */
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
  /** Up to three free starts, the patient's usual weekday and time first. */
  suggestions: z.array(
    z.object({
      start: instantOut,
      usual: z.boolean(),
      practiceOffsetMin: z.number(),
    }),
  ),
});
export type Rebooking = z.output<typeof rebooking>;
