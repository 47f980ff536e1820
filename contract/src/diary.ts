import {z} from 'zod';
import {
  calendarDate,
  clearable,
  clientId,
  clockTime,
  commaList,
  dateOut,
  id,
  idOut,
  instant,
  instantOut,
  line,
  weekday,
} from './fields';
import {limits, MINUTE_MS} from './limits';

/** What an edit does about visits that it covers. */
export const diaryEdit = z.object({
  clientId: clientId.optional(),
  /**
   * `keep` (the default) saves and leaves them. `ask` saves nothing and answers
   * `visits_affected`. `cancel` cancels and refunds them, but asks again if one
   * is missing from `cancelVisitIds`.
   */
  overVisits: z.enum(['ask', 'keep', 'cancel']).optional(),
  cancelVisitIds: commaList(id).optional(),
});
export type DiaryEdit = z.output<typeof diaryEdit>;

export const editOutcome = {affectedVisitIds: z.array(idOut)};

const ENDS_LATER = 'End after the start';
const hours = {startTime: clockTime, endTime: clockTime};
const endsLater = (window: {startTime: string; endTime: string}): boolean =>
  window.startTime < window.endTime;

export const availabilityRule = z
  .object({weekday, ...hours})
  .refine(endsLater, {path: ['endTime'], error: ENDS_LATER});
export type AvailabilityRule = z.output<typeof availabilityRule>;

export const availabilityInput = diaryEdit.extend({
  rules: z
    .array(availabilityRule)
    .max(limits.weeklyRules, `Use at most ${limits.weeklyRules} windows`),
});
export type AvailabilityInput = z.output<typeof availabilityInput>;

const owned = {id: idOut, specialistId: idOut};

/** Each save gives the rules new ids. */
export const availability = z.object({
  rules: z.array(availabilityRule.safeExtend(owned)),
});
export type Availability = z.output<typeof availability>;

export const timeOffInput = diaryEdit
  .extend({startDate: calendarDate, endDate: calendarDate})
  .refine(input => input.startDate <= input.endDate, {
    path: ['endDate'],
    error: 'End on or after the first day',
  });
export type TimeOffInput = z.output<typeof timeOffInput>;

export const timeOff = z.object({
  id: idOut,
  startDate: dateOut,
  endDate: dateOut,
});
export type TimeOff = z.output<typeof timeOff>;

export const ownedTimeOff = timeOff.extend(owned);
export type OwnedTimeOff = z.output<typeof ownedTimeOff>;

const wholeMinute = instant.refine(
  value => Date.parse(value) % MINUTE_MS === 0,
  'Use a whole minute',
);

export const blockInput = diaryEdit
  .extend({
    start: wholeMinute,
    end: wholeMinute,
    label: clearable(line(limits.nameChars)),
  })
  .refine(input => Date.parse(input.start) < Date.parse(input.end), {
    path: ['end'],
    error: ENDS_LATER,
  });
export type BlockInput = z.output<typeof blockInput>;

const stretch = z.object({start: instantOut, end: instantOut});
export type Stretch = z.output<typeof stretch>;

export const block = stretch.extend({id: idOut, label: z.string().nullable()});
export type Block = z.output<typeof block>;

export const extraHoursInput = z
  .object({clientId: clientId.optional(), date: calendarDate, ...hours})
  .refine(endsLater, {path: ['endTime'], error: ENDS_LATER});
export type ExtraHoursInput = z.output<typeof extraHoursInput>;

export const extraHours = z.object({id: idOut, date: dateOut, ...hours});
export type ExtraHours = z.output<typeof extraHours>;

export const diaryView = z.object({
  /** Working time that no visit, buffer or block takes, from now on. */
  free: z.array(stretch),
  blocks: z.array(block),
  /** Entries near the range. Their dates are the practice's. */
  timeOff: z.array(timeOff),
});
export type DiaryView = z.output<typeof diaryView>;

export const OBSTACLES = [
  'not_verified',
  'no_subscription',
  'no_services',
  'no_hours',
  'service_too_long',
  'no_free_time',
] as const;
export type Obstacle = (typeof OBSTACLES)[number];
