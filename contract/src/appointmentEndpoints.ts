import {z} from 'zod';
import {
  appointmentChange,
  appointmentQuery,
  bookingInput,
  paymentInput,
} from './appointmentInputs';
import {
  appointment,
  appointmentEvent,
  appointmentPage,
  nextVisitOptions,
  rebooking,
} from './appointments';
import {APP_ROLES, type Endpoint} from './endpoint';
import {byId, clientId, id, pageOf, pageQuery} from './fields';
import {surveyInput} from './surveys';

export const appointmentEndpoints = {
  book: {
    method: 'POST',
    path: '/appointments',
    summary:
      "Book a visit: a patient's account in any diary, a specialist in their own",
    access: APP_ROLES,
    body: bookingInput,
    reply: appointment,
    status: 201,
  },
  listAppointments: {
    method: 'GET',
    path: '/appointments',
    summary: "The caller's own appointments, by start",
    access: APP_ROLES,
    query: appointmentQuery,
    reply: appointmentPage,
  },
  getAppointment: {
    method: 'GET',
    path: '/appointments/:id',
    summary: 'One appointment',
    access: APP_ROLES,
    params: byId,
    reply: appointment,
  },
  changeAppointment: {
    method: 'PATCH',
    path: '/appointments/:id',
    summary:
      'Change the status, the time, the notes, or whether it was paid at the visit',
    access: APP_ROLES,
    params: byId,
    body: appointmentChange,
    reply: appointment,
  },
  pay: {
    method: 'POST',
    path: '/appointments/:id/pay',
    summary:
      'Pay for a held slot. A charge that lands after the hold is refunded, and the reply is then a cancelled appointment.',
    access: ['patient'],
    params: byId,
    body: paymentInput,
    reply: appointment,
  },
  getHistory: {
    method: 'GET',
    path: '/appointments/:id/history',
    summary: 'Who changed what, and when, oldest first',
    access: APP_ROLES,
    params: byId,
    query: pageQuery,
    reply: pageOf(appointmentEvent),
  },
  getCalendarFile: {
    method: 'GET',
    path: '/appointments/:id/calendar.ics',
    summary: 'The visit as an iCalendar file, with no health details',
    access: APP_ROLES,
    params: byId,
  },
  getRebooking: {
    method: 'GET',
    path: '/appointments/:id/rebooking',
    summary: 'The service and the times to offer for booking this visit again',
    access: ['patient'],
    params: byId,
    reply: rebooking,
  },
  getNextVisitOptions: {
    method: 'GET',
    path: '/appointments/:id/next',
    summary: 'The same time in 1, 2 and 4 weeks, or the nearest free ones',
    access: ['specialist'],
    params: byId,
    reply: nextVisitOptions,
  },
  dismissNotice: {
    method: 'DELETE',
    path: '/appointments/:id/notice',
    summary: "Take a cancelled visit out of the patient's `needs_action`",
    access: ['patient'],
    params: byId,
    query: z.object({clientId: clientId.optional()}),
    status: 204,
  },
  fillSurvey: {
    method: 'PUT',
    path: '/appointments/:id/survey',
    summary: 'Fill in the survey of a visit that the specialist booked',
    access: ['patient'],
    params: byId,
    body: surveyInput.extend({clientId: clientId.optional()}),
    reply: appointment,
  },
  attachPhoto: {
    method: 'POST',
    path: '/appointments/:id/photos',
    summary: "Add one of the patient's own uploads to the survey",
    access: ['patient'],
    params: byId,
    body: z.object({clientId: clientId.optional(), mediaId: id}),
    reply: appointment,
  },
  removePhoto: {
    method: 'DELETE',
    path: '/appointments/:id/photos/:mediaId',
    summary: 'Take a photo off the survey',
    access: ['patient'],
    params: z.object({id, mediaId: id}),
    query: z.object({clientId: clientId.optional()}),
    reply: appointment,
  },
} as const satisfies Record<string, Endpoint>;
