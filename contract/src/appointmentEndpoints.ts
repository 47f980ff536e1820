import {z} from 'zod';
import {
  appointmentChange,
  appointmentQuery,
  bookingInput,
} from './appointmentInputs';
import {
  appointment,
  appointmentEvent,
  appointmentPage,
  rebooking,
} from './appointments';
import {APP_ROLES, type Endpoint} from './endpoint';
import {byId, clientId, id, pageOf, pageQuery} from './fields';

export const appointmentEndpoints = {
  book: {
    method: 'POST',
    path: '/appointments',
    summary: 'Book a visit',
    access: ['patient'],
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
    summary: 'Change the status, the start or the notes',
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
    body: z.object({
      clientId,
      paymentToken: z
        .string('Give a payment token')
        .regex(/^[\x21-\x7e]{1,4000}$/, 'Give a payment token')
        .refine(
          token => !/^[\d-]{12,23}$/.test(token),
          'Send a token, never a card number',
        ),
    }),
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
