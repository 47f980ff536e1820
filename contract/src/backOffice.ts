import {z} from 'zod';
import type {Endpoint} from './endpoint';
import {byId, id, idOut, instantOut, line, pageOf, pageQuery} from './fields';
import {review} from './reviews';
import {
  profileStatus,
  specialistProfile,
  specialty,
  subscriptionState,
} from './specialists';

export const MAX_ADMIN_SEARCH_CHARS = 254;

export const specialistDossier = specialistProfile.extend({
  email: z.string(),
  createdAt: instantOut,
});
export type SpecialistDossier = z.output<typeof specialistDossier>;

export const dossierQuery = pageQuery.extend({
  status: profileStatus.optional(),
  /** A part of the name, the e-mail address or the NPI. */
  search: line(MAX_ADMIN_SEARCH_CHARS).optional(),
});
export type DossierQuery = z.output<typeof dossierQuery>;

export const judgement = z
  .object({
    status: profileStatus.optional(),
    subscription: subscriptionState.optional(),
    /** What the admin checked. If the profile differs by now, nothing is done. */
    seen: z.object({specialty, npi: z.string().max(10).nullable()}).optional(),
  })
  .refine(change => change.status ?? change.subscription, {
    path: ['status'],
    error: 'Give a status or a subscription',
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
  ]),
  specialistId: idOut,
  specialistName: z.string(),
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
      'Verify or reject a profile, or set its subscription. Rejection cancels and refunds future visits.',
    access: ['admin'],
    params: byId,
    body: judgement,
    reply: specialistProfile,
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
