import {z} from 'zod';
import {appointmentStatus} from './appointments';
import {clientId, currency, id, instant, pageQuery, text} from './fields';
import {limits} from './limits';
import {priceMinor} from './services';
import {surveyInput} from './surveys';

export const bookingInput = z.object({
  clientId,
  serviceId: id,
  start: instant,
  survey: surveyInput.extend({
    // Unknown fields are ignored, which here would lose the photos unnoticed.
    photoUrls: z
      .array(z.string())
      .max(0, 'Add photos after booking, with POST /appointments/:id/photos')
      .optional(),
  }),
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
   * answer and then visits to mark; for a patient, unpaid holds and future
   * visits that the other side cancelled and that have no replacement yet.
   */
  view: z.enum(['upcoming', 'past', 'needs_action']).optional(),
});
export type AppointmentQuery = z.output<typeof appointmentQuery>;
