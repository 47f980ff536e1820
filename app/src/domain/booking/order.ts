import {
  MINUTE_MS,
  type Appointment,
  type CourseInput,
  type ExpectedTerms,
  type ServiceTerms,
} from '@physio/contract';
import {isBooking, startsOf, type BookingItem, type OutboxItem} from '@/api';

/** Everything that a patient's booking sends, apart from the terms. */
export interface Order {
  specialistId: string;
  /** Names the booking while it waits in the outbox. */
  summary: string;
  starts: string[];
  isCourse: boolean;
  details: Pick<
    CourseInput,
    'serviceId' | 'survey' | 'patientId' | 'replacesId' | 'courseId'
  >;
  photos?: readonly string[];
  /** The refused item that this order sends again, with its photos. */
  resends?: BookingItem;
}

/** A booking that waits from release 0.1.0 names only its price. */
export type SeenTerms = Partial<ServiceTerms> &
  Pick<ServiceTerms, 'priceMinor' | 'currency'>;

export function orderOf(item: BookingItem): Order {
  const {serviceId, survey, patientId, replacesId} = item.request.body;
  const courseId =
    item.name === 'bookCourse' ? item.request.body.courseId : undefined;
  return {
    specialistId: item.specialistId ?? '',
    summary: item.summary,
    starts: startsOf(item),
    isCourse: item.name === 'bookCourse',
    details: {serviceId, survey, patientId, replacesId, courseId},
    resends: item,
  };
}

export function seenTermsOf({request: {body}}: BookingItem): SeenTerms {
  return {
    priceMinor: body.expectedPriceMinor ?? 0,
    currency: body.expectedCurrency ?? '',
    mode: body.expectedMode,
    durationMin: body.expectedDurationMin,
  };
}

export function expecting(terms: SeenTerms): ExpectedTerms {
  return {
    expectedPriceMinor: terms.priceMinor,
    expectedCurrency: terms.currency,
    expectedMode: terms.mode,
    expectedDurationMin: terms.durationMin,
  };
}

/** Whether the outbox already holds a booking of one of these times for the same person. */
export function isQueued(
  {starts, details}: Order,
  items: readonly OutboxItem[],
): boolean {
  return items
    .filter(isBooking)
    .filter(
      item =>
        item.status === 'waiting' &&
        item.request.body.patientId === details.patientId,
    )
    .some(item => startsOf(item).some(start => starts.includes(start)));
}

/** A visit of someone else in the account, with another specialist, at one of the order's times. */
export function relativesVisitAt(
  {starts, details, specialistId}: Order,
  durationMin: number,
  visits: readonly Appointment[],
): Appointment | undefined {
  return visits.find(
    visit =>
      visit.patientId !== (details.patientId ?? visit.accountId) &&
      visit.specialistId !== specialistId &&
      starts.some(
        start =>
          Date.parse(start) < Date.parse(visit.end) &&
          Date.parse(visit.start) < Date.parse(start) + durationMin * MINUTE_MS,
      ),
  );
}
