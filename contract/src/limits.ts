export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export const limits = {
  minNoticeHours: 2,
  bookingHorizonDays: 60,
  defaultSlotRangeDays: 14,
  freeCancellationHours: 24,
  paymentHoldMin: 15,
  unconfirmedAppointments: 10,
  unpaidHolds: 3,
  /** In one diary, for the accounts on one network that its specialist does not know. */
  strangersVisitsPerNetwork: 30,
  /** How far ahead a specialist may enter a visit. */
  specialistHorizonDays: 366,
  minDurationMin: 15,
  maxDurationMin: 180,
  maxBufferMin: 60,
  /** Ten billion rials or rupiahs. */
  maxPriceMinor: 1_000_000_000_000,
  liveServices: 30,
  weeklyRules: 70,
  /** Of each kind: time off, blocks and extra hours that have not ended. */
  diaryEntries: 1000,
  diaryViewDays: 45,
  nameChars: 80,
  addressChars: 200,
  bioChars: 2000,
  surveyChars: 1000,
  notesChars: 5000,
  reviewChars: 500,
  minPasswordChars: 8,
  maxPasswordChars: 200,
  surveyPhotos: 3,
  imageEdgePx: 1600,
  imageBytes: 10 * 1024 * 1024,
  imagePixels: 50_000_000,
  jsonBodyBytes: 64 * 1024,
  pageSize: 20,
  maxPageSize: 200,
} as const;
