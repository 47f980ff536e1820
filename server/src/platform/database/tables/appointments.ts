import type {
  AppointmentEvent,
  AppointmentStatus,
  BodyArea,
  CancelReason,
  Mode,
  PaymentMethod,
  PaymentStatus,
} from '@physio/contract';
import type {Generated, GeneratedAlways} from 'kysely';
import type {Owned} from './booking';

export interface AppointmentTables {
  appointments: Owned & {
    patientId: string;
    accountId: string | null;
    bookingId: string;
    courseId: string | null;
    serviceId: string;
    serviceName: string;
    mode: Mode;
    address: string | null;
    priceMinor: number;
    currency: string;
    priceUnclear: Generated<boolean>;
    startsAt: Date;
    endsAt: Date;
    status: AppointmentStatus;
    paymentMethod: PaymentMethod;
    paymentStatus: PaymentStatus;
    holdExpiresAt: Date | null;
    holdReason: GeneratedAlways<'payment' | 'offer' | null>;
    lapsesAt: GeneratedAlways<Date | null>;
    movedBySpecialist: Generated<boolean>;
    revision: Generated<number>;
    cancelledAt: Date | null;
    cancelledBy: string | null;
    cancelReason: CancelReason | null;
    noticeUntil: Date | null;
    replacesId: string | null;
    networkKey: string | null;
    reviewed: Generated<boolean>;
    notes: string | null;
    createdAt: Date;
  };
  /** An account and a specialist. `patientId` is the account's holder. */
  pairs: Owned & {
    patientId: string;
    linkedAt: Date;
    trusted: Generated<boolean>;
  };
  blockedAccounts: {specialistId: string; accountId: string; blockedAt: Date};
  dueCancellations: {
    appointmentId: string;
    specialistId: string;
    startsAt: Date;
  };
  injurySurveys: {
    /** The booking's first visit. */
    appointmentId: string;
    bodyArea: BodyArea;
    onsetDate: string;
    pain: number;
    description: string;
  };
  appointmentEvents: {
    id: Generated<number>;
    appointmentId: string;
    kind: AppointmentEvent['kind'];
    at: Date;
    actorId: string | null;
    actorRole: AppointmentEvent['by'];
    fromStart: Date | null;
    toStart: Date | null;
  };
  ledgerEntries: {
    id: Generated<string>;
    /** For a charge the booking's first visit, and for a refund its own visit. */
    appointmentId: string;
    visitIds: string[];
    kind: 'charge' | 'refund';
    status: 'open' | 'succeeded' | 'failed';
    amountMinor: number;
    currency: string;
    clientId: string | null;
    token: string | null;
    chargeReference: string | null;
    reference: string | null;
    attempts: Generated<number>;
    dueAt: Date | null;
    createdAt: Date;
    settledAt: Date | null;
  };
  testGatewayRecords: {
    idempotencyKey: string;
    kind: 'charge' | 'refund';
    status: 'succeeded' | 'declined';
    amountMinor: number;
    currency: string;
    reference: Generated<string>;
    chargeReference: string | null;
  };
}
