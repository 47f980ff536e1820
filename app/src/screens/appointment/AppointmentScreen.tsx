import type {Appointment} from '@physio/contract';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {ButtonProps} from '@/components/kit';
import {useAppointment} from '@/hooks';
import type {ScreenProps} from '@/navigation/routes';
import {MessageButton} from '@/components/chat/MessageButton';
import {formatStart} from '@/domain/picker/practiceClock';
import {WriteCard} from '@/components/sync/WriteCard';
import {
  layOutActions,
  type ShownAction,
} from '@/domain/appointment/actionLayout';
import {ActionButtons} from './components/ActionButtons';
import {AppointmentPage} from '@/components/appointment/AppointmentPage';
import {HistoryCard} from './components/HistoryCard';
import {NotesCard} from './components/NotesCard';
import {ReviewSheet} from './components/ReviewSheet';
import {StandingNotice} from './components/StandingNotice';
import {SurveyCard} from './components/SurveyCard';
import {SurveyPhotos} from '@/components/appointment/SurveyPhotos';
import {VisitCard} from '@/components/appointment/VisitCard';
import {useAppointmentActions} from '@/hooks/appointment/useAppointmentActions';
import {outdatesActions, useUnsentChanges} from './useUnsentChanges';
import {useViewer} from '@/hooks/appointment/useViewer';

export function AppointmentScreen({
  route,
}: ScreenProps<'Appointment'>): ReactElement {
  const {t} = useTranslation('appointment');
  const {appointmentId} = route.params;
  const query = useAppointment(appointmentId);
  const viewer = useViewer();
  const actions = useAppointmentActions();
  const unsent = useUnsentChanges(appointmentId);
  const [reviewing, setReviewing] = useState(false);
  const visit = query.currentData;
  const layout =
    visit && !unsent.some(outdatesActions) ? layOutActions(visit) : undefined;

  function buttonFor(
    action: ShownAction,
    appointment: Appointment,
  ): ButtonProps {
    return action === 'review'
      ? {label: t('action.review'), onPress: () => setReviewing(true)}
      : actions.buttonFor(action, appointment);
  }

  function mainButton(): ButtonProps | undefined {
    if (!visit || !layout) return undefined;
    if (layout.main) return buttonFor(layout.main, visit);
    if (!visit.roomOpensAt) return undefined;
    // Not dimmed, so that the time is readable. A press gets the server's reason.
    return {
      ...buttonFor('join', visit),
      label: t('action.joinFrom', {when: formatStart(visit.roomOpensAt)}),
      variant: 'neutral',
    };
  }

  return (
    <AppointmentPage title={t('title')} query={query} action={mainButton()}>
      {appointment => (
        <>
          {unsent.map(item => (
            <WriteCard key={item.clientId} item={item} />
          ))}
          <StandingNotice appointment={appointment} viewer={viewer} />
          <VisitCard appointment={appointment} viewer={viewer}>
            <MessageButton
              otherUserId={
                viewer === 'patient'
                  ? appointment.specialistId
                  : appointment.patientId
              }
            />
            <ActionButtons
              actions={layout?.others ?? []}
              buttonFor={action => buttonFor(action, appointment)}
            />
          </VisitCard>
          <SurveyCard survey={appointment.survey} viewer={viewer}>
            <SurveyPhotos editing appointment={appointment} />
          </SurveyCard>
          <NotesCard key={`notes-${appointmentId}`} appointment={appointment} />
          <HistoryCard appointment={appointment} viewer={viewer} />
          <ReviewSheet
            key={`review-${appointmentId}`}
            appointment={appointment}
            open={reviewing}
            onClose={() => setReviewing(false)}
          />
        </>
      )}
    </AppointmentPage>
  );
}
