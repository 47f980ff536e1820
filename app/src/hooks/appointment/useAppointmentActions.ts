import type {Appointment} from '@physio/contract';
import {useTranslation} from 'react-i18next';
import {serverNow} from '@/api';
import {dayOf, type ButtonProps} from '@/components/kit';
import type {DirectAction} from '@/domain/appointment/actionLayout';
import {phaseOf, stateOf} from '@/domain/appointment/visitState';
import {useOneAtATime} from '@/hooks';
import {useAppNavigation} from '@/navigation/routes';
import {addToCalendar} from './addToCalendar';
import {joinRoom} from './joinRoom';
import {useBlockAccount} from './useBlockAccount';
import {useStatusChange} from './useStatusChange';
import {useViewer} from './useViewer';

export interface AppointmentActions {
  run: (action: DirectAction, appointment: Appointment) => Promise<void>;
  buttonFor: (action: DirectAction, appointment: Appointment) => ButtonProps;
  busy: boolean;
}

/** Each action asks, sends or navigates, and reports by itself. */
export function useAppointmentActions(): AppointmentActions {
  const {t} = useTranslation('appointment');
  const navigation = useAppNavigation();
  const viewer = useViewer();
  const changeStatus = useStatusChange();
  const blockAccount = useBlockAccount();
  const [running, start] = useOneAtATime<string>();

  async function perform(
    action: DirectAction,
    appointment: Appointment,
  ): Promise<void> {
    const {id, specialistId, serviceId, patientId} = appointment;
    const again = {specialistId, serviceId, patientId, againFromId: id};
    switch (action) {
      case 'pay':
        return navigation.navigate('Payment', {appointmentId: id});
      case 'reschedule':
        return navigation.navigate(
          viewer === 'specialist' ? 'MoveVisit' : 'Reschedule',
          {appointmentId: id},
        );
      case 'book_again':
        // A visit that fell through needs the whole picker, not its usual time.
        return phaseOf(appointment) === 'off'
          ? navigation.navigate('Specialist', {
              ...again,
              date: dayOf(appointment.start),
            })
          : navigation.navigate('Booking', again);
      case 'fill_survey':
        return navigation.navigate('Survey', {appointmentId: id});
      case 'block_account':
        return blockAccount(appointment);
      case 'add_to_calendar':
        return addToCalendar('getCalendarFile', id);
      case 'join':
        return joinRoom(id);
      default:
        return changeStatus(action, appointment);
    }
  }

  function labelOf(action: DirectAction, visit: Appointment): string {
    const [state, phase] = [stateOf(visit), phaseOf(visit)];
    if (action === 'book_again' && phase === 'off')
      return t('action.pickAnother');
    if (action === 'book_again' && Date.parse(visit.start) > serverNow())
      return t('action.bookAnother');
    if (action === 'pay' && state === 'paymentUnsettled')
      return t('action.seePayment');
    if (action === 'complete' && state === 'no_show')
      return t('action.correct');
    if (action === 'undo_mark' && state === 'no_show')
      return t('action.undoNoShow');
    if (action === 'confirm' && visit.course) return t('action.confirmCourse');
    return t(`action.${action}`);
  }

  const run: AppointmentActions['run'] = (action, appointment) =>
    start(action + appointment.id, () => perform(action, appointment));

  return {
    run,
    busy: running !== undefined,
    buttonFor: (action, appointment) => ({
      label: labelOf(action, appointment),
      busy: running === action + appointment.id,
      onPress: () => void run(action, appointment),
    }),
  };
}
