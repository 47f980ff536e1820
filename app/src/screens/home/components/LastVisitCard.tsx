import type {Appointment} from '@physio/contract';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '@/components/kit';
import {formatDate} from '@/i18n/format';
import {useAppointmentActions} from '@/hooks/appointment/useAppointmentActions';
import {VisitSummary} from './VisitSummary';

export function LastVisitCard({visit}: {visit: Appointment}): ReactElement {
  const {t} = useTranslation('home');
  const {buttonFor} = useAppointmentActions();
  const date = formatDate(visit.start);
  return (
    <VisitSummary
      visit={visit}
      label={t('last.title')}
      title={visit.specialistName}
      lines={[t('last.line', {service: visit.serviceName, date})]}
      lead={
        visit.actions.includes('book_again') && (
          <Button variant="tinted" {...buttonFor('book_again', visit)} />
        )
      }
    />
  );
}
