import {z} from 'zod';
import type {Endpoint} from './endpoint';
import {
  byId,
  clearable,
  clientId,
  id,
  idOut,
  instantOut,
  line,
  pageOf,
  phone,
} from './fields';
import {limits} from './limits';
import {linkedPatient} from './patients';

export const recordLimits = {
  records: 10_000,
  dependants: 10,
  invitationDays: 7,
} as const;

const person = {
  clientId: clientId.optional(),
  /** Chosen by an app that must book the patient before this call has been answered. */
  id: id.optional(),
  displayName: line(limits.nameChars).min(1, 'Enter their name'),
};
const yearOfBirth = z
  .int('Enter their year of birth, such as 2018')
  .min(1900)
  .max(2099);

export const recordInput = z.object({
  ...person,
  phone: clearable(phone),
  birthYear: yearOfBirth.nullish(),
});
export type RecordInput = z.output<typeof recordInput>;

export const dependantInput = z.object({...person, birthYear: yearOfBirth});
export type DependantInput = z.output<typeof dependantInput>;

export const dependant = z.object({
  id: idOut,
  displayName: z.string(),
  birthYear: z.number().nullable(),
});
export type Dependant = z.output<typeof dependant>;

const once = z.object({clientId: clientId.optional()});
const token = z.string('Give the token in the invitation').max(200);
const ofRecord = {access: ['specialist'], params: byId} as const;

const invitationPreview = z.object({
  specialistName: z.string(),
  isClaimed: z.boolean(),
});
export type InvitationPreview = z.output<typeof invitationPreview>;

export const patientRecordEndpoints = {
  createRecord: {
    method: 'POST',
    path: '/patients',
    summary: 'Add a practice record: a patient who has no account',
    access: ['specialist'],
    body: recordInput,
    reply: linkedPatient,
    status: 201,
  },
  updateRecord: {
    ...ofRecord,
    method: 'PATCH',
    path: '/patients/:id',
    summary: 'Correct a practice record',
    body: recordInput.omit({id: true}).partial(),
    reply: linkedPatient,
  },
  eraseRecord: {
    ...ofRecord,
    method: 'DELETE',
    path: '/patients/:id',
    summary:
      "Erase a practice record's name, number and notes, and cancel its coming visits",
    query: once,
    status: 204,
  },
  mergeRecord: {
    ...ofRecord,
    method: 'POST',
    path: '/patients/:id/merge',
    summary:
      'Merge a practice record into another, or into the patient who has answered its invitation',
    body: once.extend({intoId: id}),
    reply: linkedPatient,
  },
  inviteRecord: {
    ...ofRecord,
    method: 'POST',
    path: '/patients/:id/invitation',
    summary: `Make a link with which the record's patient can claim it, once and within ${recordLimits.invitationDays} days. It replaces any earlier one.`,
    reply: z.object({url: z.string(), expiresAt: instantOut}),
    status: 201,
  },
  withdrawInvitation: {
    ...ofRecord,
    method: 'DELETE',
    path: '/patients/:id/invitation',
    summary: 'End an invitation, and turn down whoever has answered it',
    query: once,
    status: 204,
  },
  previewInvitation: {
    method: 'POST',
    path: '/invitations/preview',
    summary: 'Who sent an invitation. It shows nothing of the record.',
    access: ['patient'],
    body: z.object({token}),
    reply: invitationPreview,
  },
  claimInvitation: {
    method: 'POST',
    path: '/invitations/claim',
    summary:
      "Say which of the account's patients an invitation is for. The specialist must then approve.",
    access: ['patient'],
    body: once.extend({token, patientId: id.optional()}),
    reply: invitationPreview,
  },
  listDependants: {
    method: 'GET',
    path: '/me/dependants',
    summary: 'The people whom the account books for',
    access: ['patient'],
    reply: pageOf(dependant),
  },
  addDependant: {
    method: 'POST',
    path: '/me/dependants',
    summary: 'Add a child, or someone in care',
    access: ['patient'],
    body: dependantInput,
    reply: dependant,
    status: 201,
  },
  updateDependant: {
    method: 'PATCH',
    path: '/me/dependants/:id',
    summary: "Correct a dependant's name or year of birth",
    access: ['patient'],
    params: byId,
    body: dependantInput.omit({id: true}).partial(),
    reply: dependant,
  },
  eraseDependant: {
    method: 'DELETE',
    path: '/me/dependants/:id',
    summary:
      "Erase a dependant's name, surveys and plans, and cancel their coming visits",
    access: ['patient'],
    params: byId,
    query: once,
    status: 204,
  },
} as const satisfies Record<string, Endpoint>;
