import {z} from 'zod';
import {PATIENT_KINDS} from './appointments';
import type {Endpoint} from './endpoint';
import {
  byId,
  dateOut,
  idOut,
  instantOut,
  line,
  pageOf,
  pageQuery,
} from './fields';
import {limits} from './limits';
import {survey} from './surveys';

export const PAIN_TREND_POINTS = 30;

export const linkedPatient = z.object({
  /** For an account's holder, the user's id. */
  id: idOut,
  kind: z.enum(PATIENT_KINDS),
  displayName: z.string(),
  birthYear: z.number().nullable(),
  /** A dependant's is that of their account. */
  phone: z.string().nullable(),
  /** Null for a practice record. */
  accountId: idOut.nullable(),
  accountName: z.string().nullable(),
  /** Of their visits with the caller that are not cancelled. */
  nextVisitAt: instantOut.nullable(),
  lastVisitAt: instantOut.nullable(),
  /** The service of the latest of them. */
  lastServiceId: idOut.nullable(),
  activePlans: z.number(),
  /** Over the last 7 days, for the caller's plans alone. */
  adherence: z.object({
    completedItems: z.number(),
    scheduledItems: z.number(),
    percent: z.number().nullable(),
  }),
});
export type LinkedPatient = z.output<typeof linkedPatient>;

export const patientDetail = linkedPatient.extend({
  /** Of a practice record, while it waits for its reader or for approval. */
  invitation: z
    .object({
      expiresAt: instantOut,
      claimant: z
        .object({
          id: idOut,
          displayName: z.string(),
          birthYear: z.number().nullable(),
          accountName: z.string(),
          email: z.string(),
        })
        .nullable(),
    })
    .nullable(),
  /** The date on the patient's calendar. */
  today: dateOut,
  /** The highest pain on each of the latest logged days, oldest first. */
  painTrend: z.array(z.object({date: dateOut, pain: z.number()})),
});
export type PatientDetail = z.output<typeof patientDetail>;

export const visitSurvey = survey.omit({photoUrls: true}).extend({
  start: instantOut,
  photoCount: z.number(),
});
export type VisitSurvey = z.output<typeof visitSurvey>;

export const patientQuery = pageQuery.extend({
  /** Words that the name must all hold, whatever their case and accents, or a part of the phone number. */
  search: line(limits.nameChars).optional(),
});
export type PatientQuery = z.output<typeof patientQuery>;

export const patientEndpoints = {
  listPatients: {
    method: 'GET',
    path: '/patients',
    summary:
      "The caller's linked patients by name: first those who fall behind, then those with a plan",
    access: ['specialist'],
    query: patientQuery,
    reply: pageOf(linkedPatient),
  },
  getPatient: {
    method: 'GET',
    path: '/patients/:id',
    summary: 'A linked patient, with adherence and the pain trend',
    access: ['specialist'],
    params: byId,
    reply: patientDetail,
  },
  listPatientSurveys: {
    method: 'GET',
    path: '/patients/:id/surveys',
    summary: 'The surveys that a patient gave the caller, latest visit first',
    access: ['specialist'],
    params: byId,
    query: pageQuery,
    reply: pageOf(visitSurvey),
  },
} as const satisfies Record<string, Endpoint>;
