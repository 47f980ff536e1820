import {z} from 'zod';
import {
  availability,
  availabilityInput,
  block,
  blockInput,
  blockPart,
  diaryEdit,
  diaryView,
  editOutcome,
  extraHours,
  extraHoursInput,
  OBSTACLES,
  ownedTimeOff,
  timeOffInput,
} from './diary';
import type {Endpoint} from './endpoint';
import {byId, id, instant, pageOf, pageQuery} from './fields';
import {limits} from './limits';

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
    reply: pageOf(ownedTimeOff),
  },
  addTimeOff: {
    method: 'POST',
    path: '/me/time-off',
    summary: 'Take whole dates off, both ends included',
    access,
    body: timeOffInput,
    reply: ownedTimeOff.extend(editOutcome),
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
    summary: 'Block part of a day, once or every few weeks',
    access,
    body: blockInput,
    reply: block.extend(editOutcome),
    status: 201,
  },
  editBlock: {
    method: 'PUT',
    path: '/me/blocks/:id',
    summary:
      'Replace a block, one date of a repeating one, or a date and all later ones',
    access,
    params: byId,
    body: blockInput.safeExtend(blockPart.shape),
    reply: block.extend(editOutcome),
  },
  removeBlock: {
    ...removal,
    path: '/me/blocks/:id',
    summary:
      'Remove a block, one date of a repeating one, or a date and all later ones',
    query: diaryEdit.extend(blockPart.shape),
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
