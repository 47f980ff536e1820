import type {PatientKind} from '@physio/contract';
import type {Generated, GeneratedAlways} from 'kysely';

export interface PatientTables {
  patients: {
    id: Generated<string>;
    accountId: string | null;
    /** The specialist whose practice record this is. */
    ownerId: string | null;
    kind: GeneratedAlways<PatientKind>;
    displayName: string;
    birthYear: number | null;
    /** Of a practice record. The others are reached at their account's number. */
    phone: string | null;
    createdAt: Date;
    erasedAt: Date | null;
  };
  invitations: {
    recordId: string;
    tokenHash: string;
    expiresAt: Date;
    claimantId: string | null;
  };
  caseloads: {
    specialistId: string;
    patientId: string;
    recordPhone: string | null;
  };
}
