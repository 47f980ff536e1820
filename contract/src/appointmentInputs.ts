import {z} from 'zod';
import {appointmentStatus} from './appointments';
import {
  calendarDate,
  clientId,
  currency,
  id,
  instant,
  pageQuery,
  text,
} from './fields';
import {limits} from './limits';
import {durationMin, mode, priceMinor} from './services';
import {surveyInput} from './surveys';

const bookingSurvey = surveyInput.extend({
  // Unknown fields are ignored, which here would lose the photos unnoticed.
  photoUrls: z
    .array(z.string())
    .max(0, 'Add photos after booking, with POST /appointments/:id/photos')
    .optional(),
});

/** The terms that the patient saw. If the service's differ by now, nothing is booked. */
const expectedTerms = z.object({
  expectedPriceMinor: priceMinor.optional(),
  expectedCurrency: currency.optional(),
  expectedMode: mode.optional(),
  expectedDurationMin: durationMin.optional(),
});
export type ExpectedTerms = z.output<typeof expectedTerms>;

/** For a specialist, in their own diary. */
const specialistChoices = {
  /** In place of the service's length. */
  durationMin: durationMin.optional(),
  /** Allows a time outside the hours, or in time off, a block, a buffer or busy time. */
  outsideHours: z.boolean().optional(),
};

export const bookingInput = z.object({
  clientId,
  serviceId: id,
  start: instant,
  /** A patient must give it. A specialist may leave it to the patient. */
  survey: bookingSurvey.optional(),
  ...expectedTerms.shape,
  /** The account's holder unless given. A specialist must give it. */
  patientId: id.optional(),
  ...specialistChoices,
  /** The cancelled visit that this one makes up for. */
  replacesId: id.optional(),
  /** A block of the specialist's, or one date of it, which gives way to the visit. */
  replacesBlock: z.object({id, date: calendarDate.optional()}).optional(),
});
export type BookingInput = z.output<typeof bookingInput>;

export const appointmentChange = z
  .object({
    clientId: clientId.optional(),
    /** To decline a request, a specialist cancels it. To undo a mark, they confirm it. */
    status: appointmentStatus.exclude(['requested']).optional(),
    start: instant.optional(),
    notes: text(limits.notesChars).optional(),
    /** When true, a cancellation that would not be refunded is refused. */
    expectRefund: z.boolean().optional(),
    /** The start that the caller saw. If the visit has moved, nothing is done. */
    expectedStart: instant.optional(),
    /** The notes that the caller edited. If they have changed since, nothing is saved. */
    expectedNotes: text(limits.notesChars).optional(),
    /** Whether a price that is paid at the visit has been paid. */
    paidAtVisit: z.boolean().optional(),
    ...specialistChoices,
  })
  .refine(
    change =>
      [
        change.status,
        change.start ?? change.durationMin,
        change.notes,
        change.paidAtVisit,
      ].filter(value => value !== undefined).length === 1,
    {
      path: ['status'],
      error: 'Give exactly one of status, start, notes and paidAtVisit',
    },
  );
export type AppointmentChange = z.output<typeof appointmentChange>;

export const appointmentQuery = pageQuery.extend({
  /** Keeps those that start in this half-open range. */
  from: instant.optional(),
  to: instant.optional(),
  /**
   * `upcoming`: requested or confirmed, and not over. `past`: started and not
   * cancelled, newest first. `needs_action`: for a specialist, requests to
   * answer and then visits to mark; for a patient, unpaid holds and the
   * visits that have a notice. `owed`: started, and not yet paid at the visit.
   */
  view: z.enum(['upcoming', 'past', 'needs_action', 'owed']).optional(),
  patientId: id.optional(),
});
export type AppointmentQuery = z.output<typeof appointmentQuery>;

export const paymentInput = z.object({
  clientId,
  paymentToken: z
    .string('Give a payment token')
    .regex(/^[\x21-\x7e]{1,4000}$/, 'Give a payment token')
    .refine(
      token => !/^[\d-]{12,23}$/.test(token),
      'Send a token, never a card number',
    ),
});
export type PaymentInput = z.output<typeof paymentInput>;
