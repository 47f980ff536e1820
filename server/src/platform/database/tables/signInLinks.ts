export type SignInLinkTables = Record<never, never>;
