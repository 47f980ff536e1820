import {layOutActions} from './actionLayout';
import {formatCountdown} from './countdown';
import {describeMoney, moneyStateOf} from './money';
import {stateOf, withHoldExpired} from './visitState';

const visitWith = facts => ({actions: [], ...facts});
const HOLD = {status: 'requested', paymentStatus: 'pending'};

test.each([
  [HOLD, 'unpaid'],
  [{...HOLD, chargeState: 'unsettled'}, 'paymentUnsettled'],
  [{...HOLD, chargeState: 'declined'}, 'unpaid'],
  [{status: 'requested', actions: ['confirm']}, 'toConfirm'],
  [{status: 'requested'}, 'requested'],
  [{status: 'confirmed', actions: ['complete']}, 'toMark'],
  [{status: 'confirmed'}, 'confirmed'],
  [{status: 'cancelled', cancelReason: 'unanswered'}, 'unanswered'],
  [{status: 'cancelled', cancelReason: 'declined'}, 'declined'],
])('%j is %s', (facts, state) => {
  expect(stateOf(visitWith(facts))).toBe(state);
});

test('a hold that ran out offline can no longer be paid', () => {
  const expired = withHoldExpired(
    visitWith({...HOLD, actions: ['pay', 'cancel']}),
  );
  expect([stateOf(expired), expired.actions]).toEqual([
    'holdExpired',
    ['book_again'],
  ]);
});

test.each([
  [{paymentMethod: 'at_visit', status: 'completed'}, 'atVisit'],
  [{paymentMethod: 'at_visit', status: 'cancelled'}, 'notCharged'],
  [
    {paymentMethod: 'at_visit', paymentStatus: 'paid', status: 'cancelled'},
    'toReturn',
  ],
  [HOLD, 'due'],
  [{paymentStatus: 'paid', status: 'cancelled'}, 'kept'],
  [
    {paymentStatus: 'paid', status: 'cancelled', refundPending: true},
    'refundPending',
  ],
  [{paymentStatus: 'refunded', status: 'cancelled'}, 'refunded'],
])('the money of %j reads as %s', (facts, state) => {
  expect(moneyStateOf(visitWith(facts))).toBe(state);
});

test('a price whose unit is in doubt shows no figure', () => {
  const paid = visitWith({
    status: 'confirmed',
    paymentStatus: 'paid',
    priceMinor: 80_000,
    currency: 'COP',
  });
  expect(describeMoney({...paid, priceUnclear: true})).toBe(
    'Paid • the agreed price',
  );
  expect(describeMoney(paid)).toMatch(/^Paid • COP\s800$/);
});

test.each([
  ['requested', ['cancel', 'pay', 'edit_photos'], 'pay', ['cancel']],
  ['confirmed', ['cancel', 'book_again'], undefined, ['book_again', 'cancel']],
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
