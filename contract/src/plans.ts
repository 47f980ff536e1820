import {z} from 'zod';
import {exercise} from './exercises';
import {
  calendarDate,
  clientId,
  dateOut,
  id,
  idOut,
  instantOut,
  line,
  pageQuery,
  weekday,
  wholeNumber,
} from './fields';
import {DAY_MS, limits} from './limits';
import {painScore} from './surveys';

export const planLimits = {
  items: 20,
  days: 366,
  sets: 10,
  reps: 100,
  holdSec: 600,
  restSec: 600,
  /** For one patient from one specialist. */
  activePlans: 20,
} as const;

const daysApart = (from: string, to: string): number =>
  (Date.parse(to) - Date.parse(from)) / DAY_MS;

export const planStatus = z.enum(['active', 'finished', 'archived']);
export type PlanStatus = z.output<typeof planStatus>;

/** A plan without its exercises. `planDays.ts` has the rules that read it. */
export const planSchedule = z.object({
  id: idOut,
  patientId: idOut,
  patientName: z.string(),
  specialistId: idOut,
  specialistName: z.string(),
  title: z.string(),
  startDate: dateOut,
  endDate: dateOut,
  weekdays: z.array(z.number()),
  status: planStatus,
  /** Days before it are never missed, whatever the start date. */
  assignedOn: dateOut,
  archivedOn: dateOut.nullable(),
  itemCount: z.number(),
  /** For each date with a log, how many of the exercises were done. */
  completedByDate: z.record(z.string(), z.number()),
  createdAt: instantOut,
});
export type PlanSchedule = z.output<typeof planSchedule>;

export const planItem = z.object({
  id: idOut,
  planId: idOut,
  exerciseId: idOut,
  /** From 0. */
  order: z.number(),
  sets: z.number(),
  /** Exactly one of reps and holdSec is set. */
  reps: z.number().nullable(),
  holdSec: z.number().nullable(),
  restSec: z.number(),
  exercise,
});
export type PlanItem = z.output<typeof planItem>;

export const plan = planSchedule.extend({
  items: z.array(planItem),
  /** For each date that is partly done, the `order` of the exercises that its logs name. */
  doneItemsByDate: z.record(z.string(), z.array(z.number())),
});
export type Plan = z.output<typeof plan>;

export const planItemInput = z
  .object({
    exerciseId: id,
    sets: wholeNumber(1, planLimits.sets),
    reps: wholeNumber(1, planLimits.reps).nullish(),
    holdSec: wholeNumber(1, planLimits.holdSec).nullish(),
    restSec: wholeNumber(0, planLimits.restSec),
  })
  .refine(({reps, holdSec}) => (reps == null) !== (holdSec == null), {
    path: ['reps'],
    error: 'Give either reps or a hold time',
  });
export type PlanItemInput = z.output<typeof planItemInput>;

export const planInput = z
  .object({
    clientId: clientId.optional(),
    patientId: id,
    title: line(limits.nameChars).min(1, 'Enter a title'),
    startDate: calendarDate,
    endDate: calendarDate,
    weekdays: z.array(weekday).min(1, 'Choose at least one day').max(7),
    /** In the order in which they are played. */
    items: z
      .array(planItemInput)
      .min(1, 'Add at least one exercise')
      .max(planLimits.items, `Use at most ${planLimits.items} exercises`),
  })
  .superRefine(({startDate, endDate, weekdays}, check) => {
    const refuse = (field: string, message: string): void =>
      check.addIssue({code: 'custom', path: [field], message});
    const span = daysApart(startDate, endDate);
    const firstWeekday = new Date(startDate).getUTCDay();
    const wait = Math.min(...weekdays.map(day => (day - firstWeekday + 7) % 7));
    if (span < 0) refuse('endDate', 'End on or after the start date');
    else if (span >= planLimits.days)
      refuse('endDate', 'A plan lasts a year at most');
    else if (weekdays.length > 0 && wait > span)
      refuse('weekdays', 'None of these days falls between the two dates');
  });
export type PlanInput = z.output<typeof planInput>;

const patientPageQuery = pageQuery.extend({patientId: id.optional()});

export const planQuery = patientPageQuery
  .extend({
    /** `ended`: finished or archived. */
    stage: z.enum(['active', 'ended']).optional(),
  })
  .refine(({stage, patientId}) => !stage || patientId, {
    path: ['patientId'],
    error: 'Give a patient with stage',
  });
export type PlanQuery = z.output<typeof planQuery>;

/** Both dates are included. */
export const scheduleQuery = pageQuery
  .extend({from: calendarDate, to: calendarDate})
  .refine(
    ({from, to}) => from <= to && daysApart(from, to) <= limits.diaryViewDays,
    {path: ['to'], error: `Ask for at most ${limits.diaryViewDays} days`},
  );
export type ScheduleQuery = z.output<typeof scheduleQuery>;

export const sessionLog = z.object({
  id: idOut,
  clientId: idOut,
  planId: idOut,
  planTitle: z.string(),
  date: dateOut,
  completedItems: z.number(),
  totalItems: z.number(),
  doneItems: z.array(z.number()).nullable(),
  pain: z.number(),
  difficulty: z.number(),
});
export type SessionLog = z.output<typeof sessionLog>;

export const difficultyScore = wholeNumber(1, 5);

export const sessionLogInput = z
  .object({
    clientId,
    planId: id,
    /** The day of the session on the patient's calendar, however late it is sent. */
    date: calendarDate,
    completedItems: wholeNumber(0, planLimits.items),
    totalItems: wholeNumber(1, planLimits.items),
    /** The `order` of each completed exercise. With it, a day's sessions add up. */
    doneItems: z
      .array(wholeNumber(0, planLimits.items - 1))
      .max(planLimits.items)
      .optional(),
    pain: painScore,
    difficulty: difficultyScore,
  })
  .refine(log => log.completedItems <= log.totalItems, {
    path: ['completedItems'],
    error: 'This cannot be more than totalItems',
  })
  .refine(
    ({doneItems, completedItems, totalItems}) =>
      !doneItems ||
      (new Set(doneItems).size === completedItems &&
        doneItems.every(order => order < totalItems)),
    {path: ['doneItems'], error: 'Name each completed exercise by its order'},
  );
export type SessionLogInput = z.output<typeof sessionLogInput>;

export const sessionLogQuery = patientPageQuery.extend({planId: id.optional()});
export type SessionLogQuery = z.output<typeof sessionLogQuery>;
