import type {Appointment} from '@physio/contract';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '@/components/kit';
import {describeMoney} from '@/domain/appointment/money';
import {formatStart} from '@/domain/picker/practiceClock';
import {useAppointmentActions} from '@/hooks/appointment/useAppointmentActions';
import {formatTime} from '@/i18n/format';
import {VisitSummary} from './VisitSummary';

const NEXT_STEPS = ['pay', 'book_again'] as const;

interface Props {
  visit: Appointment;
  /** The first card holds the screen's one filled button. */
  first: boolean;
}

/** A hold that waits for payment, or a visit that the other side cancelled. */
export function AttentionCard({visit, first}: Props): ReactElement {
  const {t} = useTranslation(['home', 'appointment']);
  const {buttonFor} = useAppointmentActions();
  const {holdExpiresAt, cancelReason, specialistName: name} = visit;
  const step = NEXT_STEPS.find(action => visit.actions.includes(action));

  return (
    <VisitSummary
      visit={visit}
      label={
        holdExpiresAt
          ? t('attention.hold', {time: formatTime(holdExpiresAt)})
          : t('attention.cancelled')
      }
      title={formatStart(visit.start)}
      lines={[
        cancelReason
          ? t(`appointment:notice.patient.${cancelReason}`, {name})
          : t('attention.line', {name, service: visit.serviceName}),
        visit.paymentMethod === 'online' ? describeMoney(visit) : undefined,
      ]}
      lead={
        step && (
          <Button
            variant={first ? 'filled' : 'tinted'}
            {...buttonFor(step, visit)}
          />
        )
      }
    />
  );
}
