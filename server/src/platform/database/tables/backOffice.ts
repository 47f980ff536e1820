import type {AdminAction} from '@physio/contract';
import type {Generated} from 'kysely';

export interface BackOfficeTables {
  /** Both stay until the profile is next verified. */
  specialistProfiles: {
    rejectionReason: string | null;
    /** The name under which the profile was last verified. */
    formerName: string | null;
  };
  /** Each is about either a specialist's profile or an account. */
  adminActions: {
    id: Generated<number>;
    at: Date;
    adminId: string;
    kind: AdminAction['kind'];
    specialistId: string | null;
    reviewId: string | null;
    reason: string | null;
    accountId: string | null;
    formerEmail: string | null;
    email: string | null;
  };
}
