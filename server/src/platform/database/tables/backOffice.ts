import type {AdminAction} from '@physio/contract';
import type {Generated} from 'kysely';

export interface BackOfficeTables {
  adminActions: {
    id: Generated<number>;
    at: Date;
    adminId: string;
    kind: AdminAction['kind'];
    specialistId: string;
    reviewId: string | null;
  };
}
