import {z} from 'zod';
import {appointment} from './appointments';
import {instantOut} from './fields';
import {serviceTerms} from './services';

export const ERROR_STATUS = {
  invalid_input: 400,
  unauthenticated: 401,
  wrong_credentials: 401,
  card_declined: 402,
  forbidden: 403,
  not_found: 404,
  email_taken: 409,
  profile_required: 409,
  client_id_reused: 409,
  limit_reached: 409,
  slot_taken: 409,
  patient_busy: 409,
  slot_unavailable: 409,
  outside_hours: 409,
  not_bookable: 409,
  price_changed: 409,
  terms_changed: 409,
  notes_changed: 409,
  refund_changed: 409,
  hold_expired: 409,
  action_not_allowed: 409,
  visits_affected: 409,
  already_reviewed: 409,
  too_large: 413,
  unsupported_media: 415,
  rate_limited: 429,
  internal_error: 500,
  unavailable: 503,
  payment_unsettled: 503,
} as const;
export type ErrorCode = keyof typeof ERROR_STATUS;

/** Why a time that no visit has is still closed. */
export const CLOSED_REASONS = [
  'time_off',
  'block',
  'busy',
  'hours',
  'buffer',
] as const;
export type ClosedReason = (typeof CLOSED_REASONS)[number];

export const apiError = z.object({
  code: z.enum(Object.keys(ERROR_STATUS) as ErrorCode[]),
  /** A sentence that can be shown to the user. */
  message: z.string(),
  /** With bad input: a message for each field's dotted path. */
  fields: z.record(z.string(), z.string()).optional(),
  /** With a time that cannot be had: the nearest free starts, nearest first. */
  alternatives: z.array(instantOut).optional(),
  /** With a course: every start that cannot be had. */
  clashes: z
    .array(z.object({start: instantOut, alternatives: z.array(instantOut)}))
    .optional(),
  /** With `slot_taken`: the patient has a visit of their own at that time. */
  isOwnVisit: z.boolean().optional(),
  /** With `outside_hours`. */
  reason: z.enum(CLOSED_REASONS).optional(),
  /** With `price_changed` and `terms_changed`: the service as it is now. */
  terms: serviceTerms.optional(),
  /** With `notes_changed`: the notes as they are now. */
  notes: z.string().optional(),
  /** With `price_changed`. */
  price: z.object({priceMinor: z.number(), currency: z.string()}).optional(),
  /** With `visits_affected`. */
  visits: z.array(appointment).optional(),
});
export type ApiError = z.output<typeof apiError>;
