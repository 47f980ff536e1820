import {
  limits,
  type PaymentMethod,
  type ServerFeatures,
} from '@physio/contract';
import {i18n} from '@/i18n';
import {
  cancelDeadline,
  isWithinCancelDeadline,
} from '@/domain/picker/cancelDeadline';
import {formatStart} from '@/domain/picker/practiceClock';

/** While the server's features are unknown, the stricter terms are the ones told. */
export function expectedPayment(
  priceMinor: number,
  features: ServerFeatures | undefined,
): PaymentMethod {
  if (priceMinor === 0) return 'free';
  return features?.payments === 'at_visit' ? 'at_visit' : 'online';
}

/** What cancelling or moving would mean, for the first of the times that are not booked yet. */
export function cancellationTerms(
  starts: readonly string[],
  payment: PaymentMethod,
  now: number,
): string {
  const start = starts[0]!;
  const prepaid = payment === 'online';
  if (isWithinCancelDeadline(start, now))
    return i18n.t(`booking:terms.${prepaid ? 'lateRefund' : 'lateMove'}`, {
      count: starts.length,
      hours: limits.freeCancellationHours,
    });
  return i18n.t(`booking:terms.${prepaid ? 'refund' : 'move'}`, {
    when: formatStart(cancelDeadline(start)),
  });
}
