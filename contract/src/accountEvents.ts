/** What a user is told about their own account or profile. */
export const ACCOUNT_EVENTS = [
  'prices_to_check',
  'profile_verified',
  'profile_rejected',
  'profile_pending',
  'subscription_started',
  'subscription_lapsed',
  'email_corrected',
  'email_freed',
  'link_issued',
] as const;
