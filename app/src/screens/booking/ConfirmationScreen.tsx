import type {Appointment} from '@physio/contract';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button, dayOf, type ButtonProps} from '@/components/kit';
import {useAppointment} from '@/hooks';
import {useOpenTab, type ScreenProps} from '@/navigation/routes';
import {AppointmentPage} from '@/components/appointment/AppointmentPage';
import {VisitCard} from '@/components/appointment/VisitCard';
import {useAppointmentActions} from '@/hooks/appointment/useAppointmentActions';
import {OutcomeCard} from './components/OutcomeCard';
import {UnsentPhotos} from './components/UnsentPhotos';

/** What came of a booking. It follows the visit live, so it never overstates. */
export function ConfirmationScreen({
  route,
  navigation,
}: ScreenProps<'Confirmation'>): ReactElement {
  const {t} = useTranslation('booking');
  const {appointmentId} = route.params;
  const query = useAppointment(appointmentId);
  const {buttonFor} = useAppointmentActions();
  const openTab = useOpenTab();

  function nextStep(appointment: Appointment): ButtonProps {
    const {actions, status, start} = appointment;
    if (actions.includes('pay')) return buttonFor('pay', appointment);
    if (status === 'cancelled' && actions.includes('book_again'))
      return buttonFor('book_again', appointment);
    return {
      label: t('outcome.calendar'),
      onPress: () => openTab('Calendar', {date: dayOf(start), view: 'day'}),
    };
  }

  return (
    <AppointmentPage
      title={t('outcome.title')}
      query={query}
      action={query.currentData && nextStep(query.currentData)}>
      {appointment => (
        <>
          <OutcomeCard appointment={appointment} />
          <VisitCard appointment={appointment} viewer="patient">
            <View className="flex-row flex-wrap gap-2">
              {appointment.actions.includes('add_to_calendar') && (
                <Button
                  variant="tinted"
                  className="grow"
                  icon={CalendarPlus}
                  {...buttonFor('add_to_calendar', appointment)}
                />
              )}
              <Button
                variant="tinted"
                className="grow"
                label={t('outcome.details')}
                onPress={() => navigation.popTo('Appointment', {appointmentId})}
              />
            </View>
          </VisitCard>
          <UnsentPhotos appointment={appointment} />
        </>
      )}
    </AppointmentPage>
  );
}
