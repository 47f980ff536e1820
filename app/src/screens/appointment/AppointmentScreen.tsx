import type {Appointment} from '@physio/contract';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {AppointmentPage} from '@/components/appointment/AppointmentPage';
import {SurveyPhotos} from '@/components/appointment/SurveyPhotos';
import {VisitCard} from '@/components/appointment/VisitCard';
import {SpecialistVisitActions} from '@/components/calendar/SpecialistVisitActions';
import {MessageButton} from '@/components/chat/MessageButton';
import {AddAtEndButton} from '@/components/course/AddAtEndButton';
import type {ButtonProps} from '@/components/kit';
import {WriteCard} from '@/components/sync/WriteCard';
import {EarlierTimeSwitch} from '@/components/waitlist/EarlierTimeSwitch';
import {Offers} from '@/components/waitlist/Offers';
import {
  layOutActions,
  type ShownAction,
} from '@/domain/appointment/actionLayout';
import {formatStart} from '@/domain/picker/practiceClock';
import {useAppointment} from '@/hooks';
import {useAppointmentActions} from '@/hooks/appointment/useAppointmentActions';
import {useViewer} from '@/hooks/appointment/useViewer';
import type {ScreenProps} from '@/navigation/routes';
import {ActionButtons} from './components/ActionButtons';
import {HistoryCard} from './components/HistoryCard';
import {NotesCard} from './components/NotesCard';
import {ReviewSheet} from './components/ReviewSheet';
import {StateNotice} from './components/StateNotice';
import {SurveyCard} from './components/SurveyCard';
import {outdatesActions, useUnsentChanges} from './useUnsentChanges';

export function AppointmentScreen({
  route,
}: ScreenProps<'Appointment'>): ReactElement {
  const {t} = useTranslation('appointment');
  const {appointmentId} = route.params;
  const query = useAppointment(appointmentId);
  const viewer = useViewer();
  const actions = useAppointmentActions();
  const unsent = useUnsentChanges(appointmentId);
  const [reviewing, setReviewing] = useState(route.params.open === 'review');
  const visit = query.currentData;
  const layout =
    visit && !unsent.some(outdatesActions) ? layOutActions(visit) : undefined;

  const otherAccountId =
    viewer === 'patient' ? visit?.specialistId : visit?.accountId;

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
          <StateNotice appointment={appointment} viewer={viewer} />
          {viewer === 'patient' && <Offers appointmentId={appointmentId} />}
          <VisitCard appointment={appointment} viewer={viewer}>
            {otherAccountId && <MessageButton otherUserId={otherAccountId} />}
            <AddAtEndButton visit={appointment} />
            {viewer === 'specialist' && (
              <SpecialistVisitActions visit={appointment} />
            )}
            <ActionButtons
              actions={layout?.others ?? []}
              buttonFor={action => buttonFor(action, appointment)}
            />
          </VisitCard>
          {viewer === 'patient' && <EarlierTimeSwitch visit={appointment} />}
          <SurveyCard appointment={appointment} viewer={viewer}>
            <SurveyPhotos editing appointment={appointment} />
          </SurveyCard>
          <NotesCard key={`notes-${appointmentId}`} appointment={appointment} />
          <HistoryCard appointment={appointment} viewer={viewer} />
          <ReviewSheet
            key={`review-${appointmentId}`}
            appointment={appointment}
            open={reviewing && appointment.actions.includes('review')}
            onClose={() => setReviewing(false)}
          />
        </>
      )}
    </AppointmentPage>
  );
}
