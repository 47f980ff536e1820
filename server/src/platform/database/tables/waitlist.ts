import type {Generated, GeneratedAlways} from 'kysely';
import type {Owned} from './booking';

export interface WaitlistTables {
  waitlistEntries: Owned & {
    /** The order of joining. */
    seq: GeneratedAlways<number>;
    accountId: string;
    patientId: string;
    serviceId: string;
    appointmentId: string | null;
    fromAt: Date | null;
    toAt: Date | null;
    lapsedOffers: Generated<number>;
    createdAt: Date;
  };
  waitlistOffers: {
    entryId: string;
    startsAt: Date;
    endsAt: Date;
    /** Null once the offer is closed. */
    turn: number | null;
    holdId: string | null;
  };
  waitlists: {specialistId: string; dueAt: Date};
  freedTimes: {
    id: Generated<number>;
    specialistId: string;
    startsAt: Date;
    endsAt: Date;
    offersMade: Generated<number>;
  };
}
