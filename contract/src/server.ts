import {z} from 'zod';
import type {Endpoint} from './endpoint';

export const TEST_PAYMENT_TOKENS = {
  approved: 'test_ok',
  declined: 'test_declined',
} as const;

export const LOCAL_RECEIPT = 'local';

export const serverFeatures = z.object({
  /** `at_visit` means that the server has no gateway. */
  payments: z.enum(['test_cards', 'gateway', 'at_visit']),
  /** `local` accepts the local receipt. Otherwise an admin sets the state. */
  subscriptions: z.enum(['local', 'by_admin']),
  /** False on a server that cannot send mail. */
  signInLinks: z.boolean(),
  /** Whom to ask when locked out. */
  contact: z.string().nullable(),
});
export type ServerFeatures = z.output<typeof serverFeatures>;

export const serverEndpoints = {
  health: {
    method: 'GET',
    path: '/health',
    summary: '200 while the database answers and takes writes',
    access: 'public',
    reply: z.object({status: z.literal('ok')}),
  },
  getFeatures: {
    method: 'GET',
    path: '/features',
    summary: 'How this server handles payments, subscriptions and sign-in',
    access: 'public',
    reply: serverFeatures,
  },
} as const satisfies Record<string, Endpoint>;
