import {z} from 'zod';
import {APP_ROLES, type Endpoint} from './endpoint';
import {exerciseEndpoints} from './exercises';
import {byId, clientId, pageOf} from './fields';
import {patientEndpoints} from './patients';
import {
  plan,
  planInput,
  planQuery,
  planSchedule,
  scheduleQuery,
  sessionLog,
  sessionLogInput,
  sessionLogQuery,
} from './plans';

export * from './exercises';
export * from './patients';
export * from './planDays';
export * from './plans';

export const workoutEndpoints = {
  ...exerciseEndpoints,
  ...patientEndpoints,
  listPlans: {
    method: 'GET',
    path: '/plans',
    summary: "The caller's plans with their exercises, newest first",
    access: APP_ROLES,
    query: planQuery,
    reply: pageOf(plan),
  },
  getPlan: {
    method: 'GET',
    path: '/plans/:id',
    summary: 'One plan, for its patient or its specialist',
    access: APP_ROLES,
    params: byId,
    reply: plan,
  },
  listPlanSchedules: {
    method: 'GET',
    path: '/plan-schedules',
    summary: "For a calendar: the caller's plans and results within some dates",
    access: APP_ROLES,
    query: scheduleQuery,
    reply: pageOf(planSchedule),
  },
  createPlan: {
    method: 'POST',
    path: '/plans',
    summary: 'Assign a plan to a linked patient',
    access: ['specialist'],
    body: planInput,
    reply: plan,
    status: 201,
  },
  archivePlan: {
    method: 'PATCH',
    path: '/plans/:id',
    summary: 'Archive a plan. Its logs stay',
    access: ['specialist'],
    params: byId,
    body: z.object({
      clientId: clientId.optional(),
      status: z.literal('archived'),
    }),
    reply: plan,
  },
  listSessionLogs: {
    method: 'GET',
    path: '/session-logs',
    summary: "The logs of the caller's plans, latest first",
    access: APP_ROLES,
    query: sessionLogQuery,
    reply: pageOf(sessionLog),
  },
  logSession: {
    method: 'POST',
    path: '/session-logs',
    summary: 'Save a workout session, even if its plan has ended since',
    access: ['patient'],
    body: sessionLogInput,
    reply: sessionLog,
    status: 201,
  },
} as const satisfies Record<string, Endpoint>;
