import {z} from 'zod';
import type {Endpoint} from './endpoint';
import {
  byId,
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
  pageOf,
  pageQuery,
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

const availability = z.object({rules: z.array(availabilityRule)});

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

const access = ['specialist'] as const;
const removal = {
  method: 'DELETE',
  access,
  params: byId,
  query: diaryEdit,
} as const;

export const diaryEndpoints = {
  getAvailability: {
    method: 'GET',
    path: '/me/availability',
    summary: "Weekly hours, on the practice's clock",
    access,
    reply: availability,
  },
  putAvailability: {
    method: 'PUT',
    path: '/me/availability',
    summary: 'Replace the weekly hours',
    access,
    body: availabilityInput,
    reply: availability.extend(editOutcome),
  },
  listTimeOff: {
    method: 'GET',
    path: '/me/time-off',
    summary: 'Time off that has not ended',
    access,
    query: pageQuery,
    reply: pageOf(timeOff),
  },
  addTimeOff: {
    method: 'POST',
    path: '/me/time-off',
    summary: 'Take whole dates off, both ends included',
    access,
    body: timeOffInput,
    reply: timeOff.extend(editOutcome),
    status: 201,
  },
  removeTimeOff: {
    ...removal,
    path: '/me/time-off/:id',
    summary: 'Remove time off',
    status: 204,
  },
  addBlock: {
    method: 'POST',
    path: '/me/blocks',
    summary: 'Block part of a day',
    access,
    body: blockInput,
    reply: block.extend(editOutcome),
    status: 201,
  },
  removeBlock: {
    ...removal,
    path: '/me/blocks/:id',
    summary: 'Remove a block',
    status: 204,
  },
  listExtraHours: {
    method: 'GET',
    path: '/me/extra-hours',
    summary: 'Extra hours that have not passed',
    access,
    query: pageQuery,
    reply: pageOf(extraHours),
  },
  addExtraHours: {
    method: 'POST',
    path: '/me/extra-hours',
    summary: 'Open extra hours on one date',
    access,
    body: extraHoursInput,
    reply: extraHours,
    status: 201,
  },
  removeExtraHours: {
    ...removal,
    path: '/me/extra-hours/:id',
    summary: 'Remove extra hours',
    reply: z.object(editOutcome),
  },
  getDiary: {
    method: 'GET',
    path: '/me/diary',
    summary: `Free stretches, blocks and time off, for up to ${limits.diaryViewDays} days`,
    access,
    query: z.object({from: instant, to: instant}),
    reply: diaryView,
  },
  getBookability: {
    method: 'GET',
    path: '/me/bookability',
    summary: 'Why patients see no times, for one service or for all',
    access,
    query: z.object({serviceId: id.optional()}),
    reply: z.object({obstacles: z.array(z.enum(OBSTACLES))}),
  },
} as const satisfies Record<string, Endpoint>;
