import type {Generated} from 'kysely';

export interface SignInLinkTables {
  users: {emailVerifiedAt: Date | null};
  sessions: {provenUntil: Date | null};
  signInLinks: {
    tokenHash: string;
    /** For a mailed link, whose reader may have no account yet. */
    email: string | null;
    /** For a link that an admin issued. */
    userId: string | null;
    expiresAt: Date;
  };
  emailCodes: {
    userId: string;
    code: string;
    triesLeft: number;
    expiresAt: Date;
  };
  accessMail: {
    id: Generated<number>;
    kind:
      | 'sign_in_link'
      | 'code'
      | 'email_corrected'
      | 'email_freed'
      | 'link_issued';
    email: string;
    userId: string | null;
    attempts: Generated<number>;
    dueAt: Date;
    expiresAt: Date;
  };
}
