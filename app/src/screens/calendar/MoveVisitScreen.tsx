import CalendarX from 'lucide-react-native/icons/calendar-x';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {AppointmentPage} from '@/components/appointment/AppointmentPage';
import {EmptyState} from '@/components/kit';
import {useAppointment} from '@/hooks';
import type {ScreenProps} from '@/navigation/routes';
import {MoveForm} from './visits/MoveForm';

export function MoveVisitScreen({
  route,
}: ScreenProps<'MoveVisit'>): ReactElement {
  const {t} = useTranslation('calendar');
  const query = useAppointment(route.params.appointmentId);
  const visit = query.currentData;
  if (visit?.actions.includes('reschedule'))
    return <MoveForm key={visit.id} visit={visit} />;
  return (
    <AppointmentPage title={t('move.title')} query={query}>
      {() => (
        <EmptyState
          icon={CalendarX}
          title={t('move.closedTitle')}
          message={t('move.closed')}
        />
      )}
    </AppointmentPage>
  );
}
