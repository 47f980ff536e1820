import {z} from 'zod';
import {user} from './accounts';
import {OBSTACLES} from './diary';
import type {Endpoint} from './endpoint';
import {
  byId,
  id,
  idOut,
  instantOut,
  line,
  pageOf,
  pageQuery,
  text,
} from './fields';
import {review} from './reviews';
import {
  profileStatus,
  specialistProfile,
  specialty,
  subscriptionState,
} from './specialists';

export const MAX_ADMIN_SEARCH_CHARS = 254;

export const specialistDossier = specialistProfile.extend({
  ...user.pick({email: true, needsCode: true, createdAt: true}).shape,
  /** The name under which the profile was last verified, until it is verified again. */
  formerName: z.string().nullable(),
  /** Why patients see no times. Empty when the specialist can be booked. */
  obstacles: z.array(z.enum(OBSTACLES)),
});
export type SpecialistDossier = z.output<typeof specialistDossier>;

export const dossierQuery = pageQuery.extend({
  status: profileStatus.optional(),
  /** A part of the name, the e-mail address or the NPI. */
  search: line(MAX_ADMIN_SEARCH_CHARS).optional(),
});
export type DossierQuery = z.output<typeof dossierQuery>;

const reason = text(500);

/** The back office asks for a reason, which the API lets be left out. */
export const rejection = z.object({
  reason: reason.min(1, 'Say what is wrong, so that they can correct it'),
});

export const judgement = z
  .object({
    status: profileStatus.optional(),
    subscription: subscriptionState.optional(),
    /** With a rejection. The specialist reads it. */
    reason: reason.optional(),
    /** What the admin checked. If the profile differs by now, nothing is done. */
    seen: z
      .object({
        specialty,
        npi: z.string().max(10).nullable(),
        displayName: z.string().optional(),
      })
      .optional(),
  })
  .refine(change => change.status ?? change.subscription, {
    path: ['status'],
    error: 'Give a status or a subscription',
  })
  .refine(({status, reason}) => !reason || status === 'rejected', {
    path: ['reason'],
    error: 'Only a rejection takes a reason',
  });
export type Judgement = z.output<typeof judgement>;

export const moderatedReview = review.extend({
  specialistId: idOut,
  specialistName: z.string(),
  hidden: z.boolean(),
});
export type ModeratedReview = z.output<typeof moderatedReview>;

export const moderationQuery = pageQuery.extend({
  specialistId: id.optional(),
  state: z.enum(['shown', 'hidden']).optional(),
});
export type ModerationQuery = z.output<typeof moderationQuery>;

export const adminAction = z.object({
  id: z.number(),
  at: instantOut,
  adminEmail: z.string(),
  kind: z.enum([
    'status_pending',
    'status_verified',
    'status_rejected',
    'subscription_none',
    'subscription_active',
    'subscription_past_due',
    'review_hidden',
    'review_restored',
    'email_corrected',
    'email_freed',
    'link_issued',
  ]),
  /** For a decision on a profile or a review. */
  specialistId: idOut.nullable(),
  specialistName: z.string().nullable(),
  reason: z.string().nullable(),
  /** For help with an account. The addresses go when the account is deleted. */
  accountId: idOut.nullable(),
  accountName: z.string().nullable(),
  formerEmail: z.string().nullable(),
  email: z.string().nullable(),
  review: review.pick({id: true, stars: true, text: true}).nullable(),
});
export type AdminAction = z.output<typeof adminAction>;

export const backOfficeEndpoints = {
  listDossiers: {
    method: 'GET',
    path: '/admin/specialists',
    summary: 'Specialists with what is needed to judge them, oldest first',
    access: ['admin'],
    query: dossierQuery,
    reply: pageOf(specialistDossier),
  },
  judgeSpecialist: {
    method: 'PATCH',
    path: '/admin/specialists/:id',
    summary:
      'Verify or reject a profile, or set its subscription, and tell the specialist. Rejection cancels and refunds future visits.',
    access: ['admin'],
    params: byId,
    body: judgement,
    reply: specialistDossier,
  },
  listModeratedReviews: {
    method: 'GET',
    path: '/admin/reviews',
    summary: 'Reviews, hidden ones too, newest first',
    access: ['admin'],
    query: moderationQuery,
    reply: pageOf(moderatedReview),
  },
  moderateReview: {
    method: 'PATCH',
    path: '/admin/reviews/:id',
    summary: "Hide or restore a review, and recount its specialist's rating",
    access: ['admin'],
    params: byId,
    body: z.object({hidden: z.boolean('Give true or false')}),
    reply: moderatedReview,
  },
  listAdminActions: {
    method: 'GET',
    path: '/admin/actions',
    summary: 'What admins did, newest first',
    access: ['admin'],
    query: pageQuery,
    reply: pageOf(adminAction),
  },
} as const satisfies Record<string, Endpoint>;
