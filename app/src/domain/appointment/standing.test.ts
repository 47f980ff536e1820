import {layOutActions} from './actionLayout';
import {formatCountdown} from './countdown';
import {paymentStandingOf, standingOf} from './standing';

test.each([
  [
    {status: 'requested', paymentStatus: 'pending'},
    'specialist',
    'awaitingPayment',
  ],
  [{status: 'requested'}, 'specialist', 'toConfirm'],
  [{status: 'requested'}, 'patient', 'awaitingSpecialist'],
  [{status: 'confirmed', actions: ['complete']}, 'specialist', 'toMark'],
  [{status: 'confirmed', actions: []}, 'patient', 'confirmed'],
  [{status: 'cancelled', cancelReason: 'unanswered'}, 'patient', 'expired'],
  [{status: 'cancelled', cancelReason: 'declined'}, 'patient', 'declined'],
])('%j stands, for the %s, as %s', (visit, viewer, standing) => {
  expect(standingOf(visit, viewer)).toBe(standing);
});

test.each([
  [{paymentMethod: 'at_visit', status: 'completed'}, 'atVisit'],
  [{paymentMethod: 'at_visit', status: 'cancelled'}, 'notCharged'],
  [{paymentStatus: 'pending'}, 'due'],
  [{paymentStatus: 'paid', status: 'cancelled'}, 'kept'],
  [
    {paymentStatus: 'paid', status: 'cancelled', refundPending: true},
    'refundPending',
  ],
  [{paymentStatus: 'refunded', status: 'cancelled'}, 'refunded'],
])('the money of %j reads as %s', (visit, standing) => {
  expect(paymentStandingOf(visit)).toBe(standing);
});

test.each([
  ['requested', ['cancel', 'pay', 'edit_photos'], 'pay', ['cancel']],
  ['confirmed', ['cancel', 'reschedule'], undefined, ['reschedule', 'cancel']],
  ['completed', ['book_again', 'review'], 'review', ['book_again']],
  ['no_show', ['complete', 'edit_notes'], undefined, ['complete']],
  ['cancelled', ['book_again'], 'book_again', []],
])('a %s visit with %j leads with %s', (status, actions, main, others) => {
  expect(layOutActions({status, actions})).toEqual({main, others});
});

test.each([
  [900_000, '15:00'],
  [65_000, '1:05'],
  [1, '0:01'],
  [-5000, '0:00'],
])('%i ms left reads %s', (left, text) => {
  expect(formatCountdown(left)).toBe(text);
});
