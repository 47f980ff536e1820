import type {
  AppointmentEvent,
  AppointmentStatus,
  BodyArea,
  CancelReason,
  Mode,
  PaymentMethod,
  PaymentStatus,
  ProfileStatus,
  Role,
  Specialty,
  SubscriptionState,
  SuitableTimes,
} from '@physio/contract';
import type {ColumnType, Generated, GeneratedAlways} from 'kysely';

/** Written as JSON text, because the driver sends arrays as SQL arrays. */
type Json<Value> = ColumnType<Value, string | undefined, string>;

interface Owned {
  id: Generated<string>;
  specialistId: string;
}

export interface BookingTables {
  settings: {name: string; value: string};
  rateLimits: {key: string; count: number; resetsAt: Date};
  writeReceipts: {
    userId: string;
    clientId: string;
    fingerprint: string;
    result: Json<unknown>;
    createdAt: Date;
  };
  users: {
    id: Generated<string>;
    role: Role;
    email: string;
    passwordHash: string | null;
    displayName: string;
    birthYear: number | null;
    city: string | null;
    timeZone: Generated<string>;
    pushEnabled: Generated<boolean>;
    suitableTimes: Json<SuitableTimes>;
    createdAt: Date;
    deletedAt: Date | null;
  };
  sessions: {
    id: string;
    userId: string;
    refreshHash: string;
    spentHash: string | null;
    spentByClientId: string | null;
    expiresAt: Date;
  };
  specialistProfiles: {
    userId: string;
    specialty: Specialty;
    bio: string;
    modes: Mode[];
    timeZone: string;
    city: string | null;
    cityKey: string | null;
    address: string | null;
    lat: number | null;
    lng: number | null;
    npi: string | null;
    photoUrl: string | null;
    bufferMin: Generated<number>;
    status: Generated<ProfileStatus>;
    subscription: Generated<SubscriptionState>;
    bookable: GeneratedAlways<boolean>;
    ratingAvg: Generated<number>;
    reviewCount: Generated<number>;
    diaryVersion: Generated<string>;
    openingsDueAt: Generated<Date>;
  };
  services: Owned & {
    name: string;
    mode: Mode;
    durationMin: number;
    priceMinor: number;
    currency: string;
    archived: Generated<boolean>;
    createdAt: Date;
  };
  availabilityRules: Owned & {
    weekday: number;
    startTime: string;
    endTime: string;
  };
  extraHours: Owned & {date: string; startTime: string; endTime: string};
  timeOff: Owned & {startDate: string; endDate: string};
  blocks: Owned & {startsAt: Date; endsAt: Date; label: string | null};
  formerEnds: {specialistId: string; endsAt: Date; ofVisit: boolean};
  openings: {
    serviceId: string;
    specialistId: string;
    mode: Mode;
    durationMin: number;
    priceMinor: number;
    currency: string;
    weekHours: string;
    starts: number[];
  };
  nearOpenings: {minute: number; specialistId: string};
  appointments: Owned & {
    patientId: string;
    serviceId: string;
    serviceName: string;
    mode: Mode;
    address: string | null;
    priceMinor: number;
    currency: string;
    startsAt: Date;
    endsAt: Date;
    status: AppointmentStatus;
    paymentMethod: PaymentMethod;
    paymentStatus: PaymentStatus;
    holdExpiresAt: Date | null;
    lapsesAt: GeneratedAlways<Date | null>;
    movedBySpecialist: Generated<boolean>;
    revision: Generated<number>;
    cancelledAt: Date | null;
    cancelledBy: string | null;
    cancelReason: CancelReason | null;
    notes: string | null;
    createdAt: Date;
  };
  pairs: Owned & {patientId: string; linkedAt: Date};
  injurySurveys: {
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
    appointmentId: string;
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
  media: {
    id: string;
    ownerId: string;
    contentType: string;
    createdAt: Date;
    discardAt: Date | null;
  };
  surveyPhotos: {mediaId: string; appointmentId: string; addedAt: Date};
  reviews: Owned & {
    appointmentId: string;
    patientId: string | null;
    stars: number;
    text: string;
    hidden: Generated<boolean>;
    createdAt: Date;
  };
}
