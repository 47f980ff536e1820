import type {Appointment} from '@physio/contract';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '@/components/kit';
import {dependantNote} from '@/domain/appointment/parties';
import {useAppointmentActions} from '@/hooks/appointment/useAppointmentActions';
import {formatDate, joinParts} from '@/i18n/format';
import {useAppNavigation} from '@/navigation/routes';
import {HomeCard} from './HomeCard';

export function LastVisitCard({visit}: {visit: Appointment}): ReactElement {
  const {t} = useTranslation(['home', 'appointment']);
  const {buttonFor} = useAppointmentActions();
  const navigation = useAppNavigation();
  const date = formatDate(visit.start);
  return (
    <HomeCard
      visit={visit}
      label={t('last.title')}
      title={visit.specialistName}
      lines={[
        joinParts(visit.serviceName, date, dependantNote(visit, 'patient')),
      ]}
      lead={
        <>
          {visit.actions.includes('book_again') && (
            <Button variant="tinted" {...buttonFor('book_again', visit)} />
          )}
          {visit.actions.includes('review') && (
            <Button
              variant="tinted"
              label={t('appointment:action.review')}
              onPress={() =>
                navigation.navigate('Appointment', {
                  appointmentId: visit.id,
                  open: 'review',
                })
              }
            />
          )}
        </>
      }
    />
  );
}
