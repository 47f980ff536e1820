import type {
  Audience,
  AutoAccept,
  Mode,
  ProfileStatus,
  Role,
  Specialty,
  SubscriptionState,
  SuitableTimes,
} from '@physio/contract';
import type {ColumnType, Generated, GeneratedAlways} from 'kysely';

/** Written as JSON text, because the driver sends arrays as SQL arrays. */
type Json<Value> = ColumnType<Value, string | undefined, string>;

export interface Owned {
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
    phone: string | null;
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
    address: string | null;
    lat: number | null;
    lng: number | null;
    npi: string | null;
    photoUrl: string | null;
    phone: string | null;
    linkCode: Generated<string>;
    autoAccept: Generated<AutoAccept>;
    marksBestTimes: Generated<boolean>;
    shutOut: Generated<boolean>;
    bufferMin: Generated<number>;
    status: Generated<ProfileStatus>;
    subscription: Generated<SubscriptionState>;
    bookable: GeneratedAlways<boolean>;
    ratingAvg: Generated<number>;
    reviewCount: Generated<number>;
    diaryVersion: Generated<string>;
    openingsDueAt: Generated<Date>;
  };
  searchTerms: {
    userId: string;
    words: string;
    cityWords: string;
    cityKey: string | null;
    cityKeys: string[];
  };
  services: Owned & {
    name: string;
    mode: Mode;
    durationMin: number;
    priceMinor: number;
    currency: string;
    audience: Generated<Audience>;
    archived: Generated<boolean>;
    priceUnclear: Generated<boolean>;
    createdAt: Date;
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
