/** What a user is told about their own account or profile. */
export const ACCOUNT_EVENTS = ['prices_to_check'] as const;
