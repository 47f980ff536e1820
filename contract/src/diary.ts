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
  wholeMinute,
  wholeNumber,
} from './fields';
import {limits} from './limits';
import {mode} from './services';
import {clockOffset} from './slots';

/** What an edit does about visits that it covers. */
export const diaryEdit = z.object({
  clientId: clientId.optional(),
  /**
   * `keep` (the default) saves and leaves them. `ask` saves nothing and answers
   * `visits_affected`. `cancel` cancels and refunds them, but asks again if one
   * is in neither list below.
   */
  overVisits: z.enum(['ask', 'keep', 'cancel']).optional(),
  cancelVisitIds: commaList(id).optional(),
  /** With `cancel`: the covered visits that stay. */
  keepVisitIds: commaList(id).optional(),
});
export type DiaryEdit = z.output<typeof diaryEdit>;

export const editOutcome = {affectedVisitIds: z.array(idOut)};

const ENDS_LATER = 'End after the start';
const hours = {
  startTime: clockTime,
  endTime: clockTime,
  /** Keeps the hours for the services of one mode. */
  mode: mode.nullish(),
};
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

export const MAX_REPEATING_BLOCKS = 100;

const repeatInput = z.object({
  everyWeeks: wholeNumber(1, 4),
  /** The last date on the practice's clock. It repeats for good without one. */
  until: z
    .union([calendarDate, instant], 'Choose a date, such as 2027-01-13')
    .nullish(),
});

export const blockInput = diaryEdit
  .extend({
    start: wholeMinute,
    end: wholeMinute,
    label: clearable(line(limits.nameChars)),
    repeat: repeatInput.nullish(),
  })
  .refine(input => Date.parse(input.start) < Date.parse(input.end), {
    path: ['end'],
    error: ENDS_LATER,
  });
export type BlockInput = z.output<typeof blockInput>;

/** Which part of a repeating block is meant. With no date, all of it. */
export const blockPart = z.object({
  date: calendarDate.optional(),
  /** `one` unless given. */
  scope: z.enum(['one', 'following']).optional(),
});
export type BlockPart = z.output<typeof blockPart>;

const stretch = z.object({start: instantOut, end: instantOut});
export type Stretch = z.output<typeof stretch>;

export const block = stretch.extend({
  /** All the dates of a repeating block share it. */
  id: idOut,
  label: z.string().nullable(),
  /** `date` is this occurrence's, on the practice's clock. */
  repeat: z
    .object({everyWeeks: z.number(), until: dateOut.nullable(), date: dateOut})
    .nullable(),
});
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
  /** Working time, whether free or not, less time off. */
  hours: z.array(stretch),
  blocks: z.array(block),
  /** From outside calendars. */
  busy: z.array(stretch),
  /** Times that are held for someone on the waitlist. `id` is their entry's. */
  offers: z.array(
    stretch.extend({id: idOut, patientName: z.string(), expiresAt: instantOut}),
  ),
  /** Entries near the range. Their dates are the practice's. */
  timeOff: z.array(timeOff.extend(stretch.shape)),
  offsets: z.array(clockOffset),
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
