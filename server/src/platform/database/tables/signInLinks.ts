export interface SignInLinkTables {
  users: {emailVerifiedAt: Date | null};
  sessions: {provenUntil: Date | null};
  /** By address, since its owner may have no account yet. */
  signInLinks: {tokenHash: string; email: string; expiresAt: Date};
}
