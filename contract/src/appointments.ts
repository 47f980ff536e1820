import {z} from 'zod';
import {APP_ROLES, type Endpoint} from './endpoint';
import {
  byId,
  calendarDate,
  clientId,
  currency,
  dateOut,
  id,
  idOut,
  instant,
  instantOut,
  pageOf,
  pageQuery,
  text,
  wholeNumber,
} from './fields';
import {limits} from './limits';
import {mode, priceMinor, service} from './services';

export const BODY_AREAS = [
  'neck',
  'shoulder',
  'elbow',
  'wrist_hand',
  'upper_back',
  'lower_back',
  'hip',
  'knee',
  'ankle_foot',
  'other',
] as const;
export type BodyArea = (typeof BODY_AREAS)[number];
export const bodyArea = z.enum(BODY_AREAS, 'Choose a body area');

export const painScore = wholeNumber(0, 10);

export const surveyInput = z.object({
  bodyArea,
  onsetDate: calendarDate,
  pain: painScore,
  description: text(limits.surveyChars),
});
export type SurveyInput = z.output<typeof surveyInput>;

export const survey = z.object({
  bodyArea,
  onsetDate: dateOut,
  pain: z.number(),
  description: z.string(),
  /** Paths on this server. A download needs the bearer token. */
  photoUrls: z.array(z.string()),
});
export type Survey = z.output<typeof survey>;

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

export const bookingInput = z.object({
  clientId,
  serviceId: id,
  start: instant,
  survey: surveyInput,
  expectedPriceMinor: priceMinor.optional(),
  expectedCurrency: currency.optional(),
});
export type BookingInput = z.output<typeof bookingInput>;

export const appointmentChange = z
  .object({
    clientId: clientId.optional(),
    /** To decline a request, a specialist cancels it. */
    status: appointmentStatus.exclude(['requested']).optional(),
    start: instant.optional(),
    notes: text(limits.notesChars).optional(),
    /** When true, a cancellation that would not be refunded is refused. */
    expectRefund: z.boolean().optional(),
    /** The start that the caller saw. If the visit has moved, nothing is done. */
    expectedStart: instant.optional(),
  })
  .refine(
    ({status, start, notes}) =>
      [status, start, notes].filter(value => value !== undefined).length === 1,
    {path: ['status'], error: 'Give exactly one of status, start and notes'},
  );
export type AppointmentChange = z.output<typeof appointmentChange>;

export const appointmentQuery = pageQuery.extend({
  /** Keeps those that start in this half-open range. */
  from: instant.optional(),
  to: instant.optional(),
  /**
   * `upcoming`: requested or confirmed, and not over. `past`: started and not
   * cancelled, newest first. `needs_action`: for a specialist, requests to
   * answer and visits to mark; for a patient, unpaid holds and future visits
   * that the other side cancelled and that have no replacement yet.
   */
  view: z.enum(['upcoming', 'past', 'needs_action']).optional(),
});
export type AppointmentQuery = z.output<typeof appointmentQuery>;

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

export const appointmentEndpoints = {
  book: {
    method: 'POST',
    path: '/appointments',
    summary: 'Book a visit',
    access: ['patient'],
    body: bookingInput,
    reply: appointment,
    status: 201,
  },
  listAppointments: {
    method: 'GET',
    path: '/appointments',
    summary: "The caller's own appointments, by start",
    access: APP_ROLES,
    query: appointmentQuery,
    reply: pageOf(appointment),
  },
  getAppointment: {
    method: 'GET',
    path: '/appointments/:id',
    summary: 'One appointment',
    access: APP_ROLES,
    params: byId,
    reply: appointment,
  },
  changeAppointment: {
    method: 'PATCH',
    path: '/appointments/:id',
    summary: 'Change the status, the start or the notes',
    access: APP_ROLES,
    params: byId,
    body: appointmentChange,
    reply: appointment,
  },
  pay: {
    method: 'POST',
    path: '/appointments/:id/pay',
    summary:
      'Pay for a held slot. A charge that lands after the hold is refunded, and the reply is then a cancelled appointment.',
    access: ['patient'],
    params: byId,
    body: z.object({
      clientId,
      paymentToken: z
        .string('Give a payment token')
        .regex(/^[\x21-\x7e]{1,4000}$/, 'Give a payment token')
        .refine(
          token => !/^[\d-]{12,23}$/.test(token),
          'Send a token, never a card number',
        ),
    }),
    reply: appointment,
  },
  getHistory: {
    method: 'GET',
    path: '/appointments/:id/history',
    summary: 'Who changed what, and when, oldest first',
    access: APP_ROLES,
    params: byId,
    query: pageQuery,
    reply: pageOf(appointmentEvent),
  },
  getCalendarFile: {
    method: 'GET',
    path: '/appointments/:id/calendar.ics',
    summary: 'The visit as an iCalendar file, with no health details',
    access: APP_ROLES,
    params: byId,
  },
  getRebooking: {
    method: 'GET',
    path: '/appointments/:id/rebooking',
    summary: 'The service and the times to offer for booking this visit again',
    access: ['patient'],
    params: byId,
    reply: rebooking,
  },
  attachPhoto: {
    method: 'POST',
    path: '/appointments/:id/photos',
    summary: "Add one of the patient's own uploads to the survey",
    access: ['patient'],
    params: byId,
    body: z.object({clientId: clientId.optional(), mediaId: id}),
    reply: appointment,
  },
  removePhoto: {
    method: 'DELETE',
    path: '/appointments/:id/photos/:mediaId',
    summary: 'Take a photo off the survey',
    access: ['patient'],
    params: z.object({id, mediaId: id}),
    query: z.object({clientId: clientId.optional()}),
    reply: appointment,
  },
} as const satisfies Record<string, Endpoint>;
