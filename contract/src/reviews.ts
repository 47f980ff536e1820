import {z} from 'zod';
import {APP_ROLES, type Endpoint} from './endpoint';
import {
  byId,
  clientId,
  id,
  idOut,
  instantOut,
  pageOf,
  pageQuery,
  text,
  wholeNumber,
} from './fields';
import {limits} from './limits';

export const review = z.object({
  id: idOut,
  /** The patient's first name. Null for a visitor, and once the account is deleted. */
  author: z.string().nullable(),
  stars: z.number(),
  text: z.string(),
  createdAt: instantOut,
});
export type Review = z.output<typeof review>;

export const reviewInput = z.object({
  clientId: clientId.optional(),
  appointmentId: id,
  stars: wholeNumber(1, 5),
  text: text(limits.reviewChars).optional(),
});
export type ReviewInput = z.output<typeof reviewInput>;

export const reviewEndpoints = {
  createReview: {
    method: 'POST',
    path: '/reviews',
    summary: 'Review a completed visit, once',
    access: ['patient'],
    body: reviewInput,
    reply: review,
    status: 201,
  },
  listReviews: {
    method: 'GET',
    path: '/specialists/:id/reviews',
    summary: "A specialist's reviews, newest first",
    access: APP_ROLES,
    admitsVisitors: true,
    params: byId,
    query: pageQuery,
    reply: pageOf(review),
  },
} as const satisfies Record<string, Endpoint>;
