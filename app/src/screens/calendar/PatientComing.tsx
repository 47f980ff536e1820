import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useListAppointmentsQuery} from '@/api';
import {AppointmentRow} from '@/components/appointment/AppointmentRow';
import {Card, EmptyState} from '@/components/kit';
import {QueryState} from '@/components/sync/QueryState';
import {useOutbox} from '@/hooks';
import {useAppNavigation, useOpenTab} from '@/navigation/routes';

/** Every coming visit of the account, its dependants' too. */
export function PatientComing(): ReactElement {
  const {t} = useTranslation('home');
  const navigation = useAppNavigation();
  const openTab = useOpenTab();
  const query = useListAppointmentsQuery({view: 'upcoming'});
  const unsent = useOutbox({names: ['changeAppointment'], status: 'waiting'});
  return (
    <QueryState query={query}>
      {visits =>
        visits.length === 0 ? (
          <EmptyState
            icon={CalendarPlus}
            title={t('none.title')}
            action={{label: t('none.find'), onPress: () => openTab('Search')}}
          />
        ) : (
          <Card className="gap-2">
            {visits.map(visit => (
              <AppointmentRow
                showDate
                key={visit.id}
                appointment={visit}
                viewer="patient"
                waiting={unsent.some(item => item.appointmentId === visit.id)}
                onPress={() =>
                  navigation.navigate('Appointment', {appointmentId: visit.id})
                }
              />
            ))}
          </Card>
        )
      }
    </QueryState>
  );
}
