import type {Appointment, AppRole} from '@physio/contract';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Disclosure} from '@/components/kit';
import {useAppNavigation} from '@/navigation/routes';
import {AppointmentRow} from '@/components/appointment/AppointmentRow';
import {isCancelled} from './ofDay';
import {useHasUnsentChange} from './useHasUnsentChange';

interface Props {
  visits: readonly Appointment[];
  viewer: AppRole;
}

export function VisitList({visits, ...row}: Props): ReactElement {
  const navigation = useAppNavigation();
  const hasUnsentChange = useHasUnsentChange();
  return (
    <>
      {visits.map(visit => (
        <AppointmentRow
          key={visit.id}
          appointment={visit}
          {...row}
          waiting={hasUnsentChange(visit)}
          onPress={() =>
            navigation.navigate('Appointment', {appointmentId: visit.id})
          }
        />
      ))}
    </>
  );
}

/** The cancelled ones among `visits`, folded away. */
export function CancelledVisits({visits, viewer}: Props): ReactElement | null {
  const {t} = useTranslation('calendar');
  const cancelled = visits.filter(isCancelled);
  if (cancelled.length === 0) return null;
  return (
    <Disclosure title={t('day.cancelled', {count: cancelled.length})}>
      <VisitList visits={cancelled} viewer={viewer} />
    </Disclosure>
  );
}
