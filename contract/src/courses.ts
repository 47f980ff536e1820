import {z} from 'zod';
import {bookingInput, paymentInput} from './appointmentInputs';
import {appointment} from './appointments';
import {APP_ROLES, type Endpoint} from './endpoint';
import {
  byId,
  clientId,
  id,
  idOut,
  instant,
  instantOut,
  queryNumber,
  wholeMinute,
  wholeNumber,
} from './fields';
import {clockOffset} from './slots';

export const courseLimits = {
  minVisits: 2,
  maxVisits: 24,
  maxPerWeek: 5,
} as const;

const {
  clientId: _clientId,
  start: _start,
  replacesBlock: _block,
  ...bookingFields
} = bookingInput.shape;
const {
  serviceId,
  patientId,
  durationMin: ownLength,
  outsideHours,
} = bookingFields;

/** Adds the visits to this course of the caller's. One visit is then enough. */
const courseId = id.optional();

const tooFew = (count: number, input: {courseId?: string}): boolean =>
  count < (input.courseId ? 1 : courseLimits.minVisits);
const SIZE_MESSAGE = `A course has ${courseLimits.minVisits} to ${courseLimits.maxVisits} visits`;

export const coursePreviewInput = z
  .object({
    serviceId,
    /** The first time on each weekday. Later visits keep it on the practice's clock. */
    firstStarts: z.array(wholeMinute).min(1, 'Choose a first time').max(7),
    count: z.int(SIZE_MESSAGE).max(courseLimits.maxVisits, SIZE_MESSAGE),
    everyWeeks: wholeNumber(1, 4).optional(),
    patientId,
    courseId,
    durationMin: ownLength,
    outsideHours,
  })
  .refine(input => !tooFew(input.count, input), {
    path: ['count'],
    error: SIZE_MESSAGE,
  });
export type CoursePreviewInput = z.output<typeof coursePreviewInput>;

const coursePreview = z.object({
  visits: z.array(
    z.object({
      start: instantOut,
      free: z.boolean(),
      alternatives: z.array(instantOut),
    }),
  ),
  /** The practice's clock over those dates. */
  offsets: z.array(clockOffset),
});
export type CoursePreview = z.output<typeof coursePreview>;

export const courseInput = z
  .object({
    clientId,
    starts: z
      .array(instant)
      .max(courseLimits.maxVisits, SIZE_MESSAGE)
      .refine(
        starts => new Set(starts).size === starts.length,
        'Give each start once',
      ),
    courseId,
    ...bookingFields,
  })
  .refine(input => !tooFew(input.starts.length, input), {
    path: ['starts'],
    error: SIZE_MESSAGE,
  });
export type CourseInput = z.output<typeof courseInput>;

export const patternQuery = z.object({
  serviceId,
  perWeek: queryNumber(wholeNumber(1, courseLimits.maxPerWeek)),
  count: queryNumber(
    wholeNumber(courseLimits.minVisits, courseLimits.maxVisits),
  ),
  patientId,
});
export type PatternQuery = z.output<typeof patternQuery>;

const pattern = z.object({
  firstStarts: z.array(instantOut),
  clashes: z.number(),
});
export type Pattern = z.output<typeof pattern>;

export const course = z.object({
  id: idOut,
  /** By start, cancelled ones too. */
  appointments: z.array(appointment),
  /** The first time on each of its weekdays after its last visit. */
  nextStarts: z.array(instantOut),
});
export type Course = z.output<typeof course>;

export const courseCancellation = z.object({
  clientId: clientId.optional(),
  /** What the caller was told comes back. If it is less by now, nothing is cancelled. */
  expectedRefundMinor: z.int().min(0).optional(),
});

export const courseEndpoints = {
  previewCourse: {
    method: 'POST',
    path: '/courses/preview',
    summary:
      'Every date of a course, with alternatives for those that are not free. It books nothing.',
    access: APP_ROLES,
    body: coursePreviewInput,
    reply: coursePreview,
  },
  suggestPatterns: {
    method: 'GET',
    path: '/courses/patterns',
    summary:
      "Up to three weekly patterns within the account's suitable times, fewest clashes first",
    access: ['patient'],
    query: patternQuery,
    reply: z.object({patterns: z.array(pattern)}),
  },
  bookCourse: {
    method: 'POST',
    path: '/courses',
    summary: 'Book several visits of one service, all or nothing',
    access: APP_ROLES,
    body: courseInput,
    reply: course,
    status: 201,
  },
  getCourse: {
    method: 'GET',
    path: '/courses/:id',
    summary: 'A course with all its visits',
    access: APP_ROLES,
    params: byId,
    reply: course,
  },
  payCourse: {
    method: 'POST',
    path: '/courses/:id/pay',
    summary: 'Pay for the held visits of a course, in one charge',
    access: ['patient'],
    params: byId,
    body: paymentInput,
    reply: course,
  },
  cancelCourse: {
    method: 'POST',
    path: '/courses/:id/cancel',
    summary:
      'Cancel the visits that have not started, and refund each by its own deadline',
    access: APP_ROLES,
    params: byId,
    body: courseCancellation,
    reply: course,
  },
  getCourseCalendarFile: {
    method: 'GET',
    path: '/courses/:id/calendar.ics',
    summary: "The course's visits as one iCalendar file",
    access: APP_ROLES,
    params: byId,
  },
} as const satisfies Record<string, Endpoint>;
