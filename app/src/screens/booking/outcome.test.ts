import {outcomeOf} from './outcome';
import {cancellationTerms, expectedPayment} from '@/domain/booking/terms';

const expired = {status: 'cancelled', cancelReason: 'payment_expired'};

test.each([
  [{status: 'confirmed', paymentStatus: 'paid'}, 'paid'],
  [{status: 'confirmed', paymentStatus: 'none'}, 'confirmed'],
  [{status: 'requested', paymentStatus: 'none'}, 'requested'],
  [{status: 'requested', paymentStatus: 'pending'}, 'unpaid'],
  [expired, 'expired'],
  [{...expired, refundPending: true}, 'lateCharge'],
  [{...expired, paymentStatus: 'refunded'}, 'lateCharge'],
  [{status: 'cancelled', cancelReason: 'declined'}, 'cancelled'],
])('%j is told as %s', (visit, outcome) => {
  expect(outcomeOf(visit)).toBe(outcome);
});

test('only a server with no gateway is paid at the visit', () => {
  expect(expectedPayment(4800, {payments: 'at_visit'})).toBe('at_visit');
  expect(expectedPayment(4800, undefined)).toBe('online');
  expect(expectedPayment(0, {payments: 'gateway'})).toBe('free');
});

test('a refund is promised until 24 hours before, and only for a prepaid visit', () => {
  const start = '2027-01-13T14:30:00Z';
  const deadline = Date.parse('2027-01-12T14:30:00Z');
  expect(cancellationTerms(start, 'online', deadline)).toMatch(
    /12 Jan, 14:30 for a full refund/,
  );
  expect(cancellationTerms(start, 'online', deadline + 1)).toMatch(/no refund/);
  expect(cancellationTerms(start, 'at_visit', deadline + 1)).not.toMatch(
    /refund/,
  );
});
