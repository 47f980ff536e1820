import {
  limits,
  MINUTE_MS,
  type PaymentMethod,
  type Service,
} from '@physio/contract';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner, Section, Text} from '@/components/kit';
import {useServerNow} from '@/hooks';
import {formatPrice} from '@/i18n/format';
import {isWithinCancelDeadline} from '@/domain/picker/cancelDeadline';
import {cancellationTerms} from '@/domain/booking/terms';

interface Props {
  service: Service;
  specialistName: string;
  payment: PaymentMethod;
  starts: string[];
}

export function TermsCard({
  service,
  specialistName,
  payment,
  starts,
}: Props): ReactElement {
  const start = starts[0]!;
  const {t} = useTranslation('booking');
  const now = useServerNow(MINUTE_MS);
  const isLate = isWithinCancelDeadline(start, now);
  const isCourse = starts.length > 1;
  const cancelling = cancellationTerms(starts, payment, now);
  return (
    <Section title={t('terms.title')}>
      <Text variant="detail">
        {t(`terms.${payment}`, {
          name: specialistName,
          count: starts.length,
          price: formatPrice(
            service.priceMinor * (payment === 'online' ? starts.length : 1),
            service.currency,
          ),
          minutes: limits.paymentHoldMin,
        })}
      </Text>
      {isLate && <Banner tone="warning" message={cancelling} />}
      {isCourse && (
        <Text variant="detail">
          {t(payment === 'online' ? 'terms.eachRefund' : 'terms.eachMove', {
            hours: limits.freeCancellationHours,
          })}
        </Text>
      )}
      {!isLate && !isCourse && <Text variant="detail">{cancelling}</Text>}
    </Section>
  );
}
