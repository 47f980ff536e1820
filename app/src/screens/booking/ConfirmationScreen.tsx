import type {Appointment} from '@physio/contract';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppointmentPage} from '@/components/appointment/AppointmentPage';
import {VisitCard} from '@/components/appointment/VisitCard';
import {Button, dayOf, type ButtonProps} from '@/components/kit';
import {EarlierTimeSwitch} from '@/components/waitlist/EarlierTimeSwitch';
import {phaseOf} from '@/domain/appointment/visitState';
import {useAppointment} from '@/hooks';
import {addToCalendar} from '@/hooks/appointment/addToCalendar';
import {useAppointmentActions} from '@/hooks/appointment/useAppointmentActions';
import {useOpenTab, type ScreenProps} from '@/navigation/routes';
import {NextPersonCard} from './components/NextPersonCard';
import {OutcomeCard} from './components/OutcomeCard';
import {UnsentPhotos} from './components/UnsentPhotos';
import {useBookedStarts} from './useBookedStarts';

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
  const count = useBookedStarts(query.currentData)?.length || 1;

  function nextStep(appointment: Appointment): ButtonProps {
    const {actions, start, course} = appointment;
    if (actions.includes('pay')) return buttonFor('pay', appointment);
    if (phaseOf(appointment) === 'off' && actions.includes('book_again'))
      return buttonFor('book_again', appointment);
    if (course)
      return {
        label: t('outcome.course'),
        onPress: () => navigation.navigate('Course', {courseId: course.id}),
      };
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
          <OutcomeCard appointment={appointment} count={count} />
          {appointment.patientKind === 'dependant' &&
            !appointment.course &&
            phaseOf(appointment) === 'booked' && (
              <NextPersonCard visit={appointment} />
            )}
          {!appointment.course && <EarlierTimeSwitch visit={appointment} />}
          <VisitCard appointment={appointment} viewer="patient">
            <View className="flex-row flex-wrap gap-2">
              {appointment.actions.includes('add_to_calendar') && (
                <Button
                  variant="tinted"
                  className="grow"
                  icon={CalendarPlus}
                  {...buttonFor('add_to_calendar', appointment)}
                  {...(appointment.course && {
                    onPress: () =>
                      void addToCalendar(
                        'getCourseCalendarFile',
                        appointment.course!.id,
                      ),
                  })}
                />
              )}
              {phaseOf(appointment) === 'booked' &&
                !appointment.course &&
                appointment.actions.includes('book_again') && (
                  <Button
                    variant="tinted"
                    className="grow"
                    {...buttonFor('book_again', appointment)}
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
