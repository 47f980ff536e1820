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
  start: string;
}

export function TermsCard({
  service,
  specialistName,
  payment,
  start,
}: Props): ReactElement {
  const {t} = useTranslation('booking');
  const now = useServerNow(MINUTE_MS);
  const cancelling = cancellationTerms(start, payment, now);
  return (
    <Section title={t('terms.title')}>
      <Text variant="detail">
        {t(`terms.${payment}`, {
          name: specialistName,
          price: formatPrice(service.priceMinor, service.currency),
          minutes: limits.paymentHoldMin,
        })}
      </Text>
      {isWithinCancelDeadline(start, now) ? (
        <Banner tone="warning" message={cancelling} />
      ) : (
        <Text variant="detail">{cancelling}</Text>
      )}
    </Section>
  );
}
