import type {Appointment} from '@physio/contract';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {serverNow} from '@/api';
import {AppointmentPage} from '@/components/appointment/AppointmentPage';
import {SurveyFields} from '@/components/booking/SurveyFields';
import {
  ActionBar,
  Banner,
  dayOf,
  EmptyState,
  Page,
  Section,
} from '@/components/kit';
import {OfflineBanner} from '@/components/sync/OfflineBanner';
import {formatStart} from '@/domain/picker/practiceClock';
import {
  announce,
  useAppointment,
  useLeaveGuard,
  useRefusal,
  useWrite,
} from '@/hooks';
import {firstProblem, useSurveyForm} from '@/hooks/booking/useSurveyForm';
import {useAppNavigation, type ScreenProps} from '@/navigation/routes';
import {BookingSummary} from './components/BookingSummary';

function SurveyForm({visit}: {visit: Appointment}): ReactElement {
  const {t} = useTranslation('booking');
  const navigation = useAppNavigation();
  const write = useWrite();
  const today = dayOf(serverNow());
  const form = useSurveyForm(today, undefined);
  const refusal = useRefusal(form);
  const allowLeaving = useLeaveGuard(form.formState.isDirty);
  const problem = firstProblem(form);

  const submit = form.handleSubmit(async body => {
    const outcome = await write(
      'fillSurvey',
      {params: {id: visit.id}, body},
      {summary: t('survey.summary', {when: formatStart(visit.start)})},
    );
    if (!announce(outcome, {done: t('survey.sent'), onRefusal: refusal.show}))
      return;
    allowLeaving();
    // Photos are added on the visit's page.
    navigation.popTo('Appointment', {appointmentId: visit.id});
  });

  return (
    <Page
      title={t('survey.pageTitle')}
      onBack={navigation.goBack}
      banner={
        problem ? <Banner tone="danger" message={problem} /> : <OfflineBanner />
      }
      footer={
        <ActionBar
          action={{
            label: t('survey.send'),
            busy: form.formState.isSubmitting,
            onPress: () => void submit(),
          }}
        />
      }>
      <BookingSummary {...visit} terms={visit} starts={[visit.start]} />
      <Section
        title={t(
          visit.patientKind === 'dependant'
            ? 'survey.theirTitle'
            : 'survey.title',
        )}
        note={t('survey.private')}>
        <SurveyFields withPain control={form.control} today={today} />
      </Section>
    </Page>
  );
}

/** The survey of a visit that the specialist booked. */
export function SurveyScreen({route}: ScreenProps<'Survey'>): ReactElement {
  const {t} = useTranslation('booking');
  const query = useAppointment(route.params.appointmentId);
  const visit = query.currentData;
  // Once open, the form stays, so that nothing typed vanishes. The server has the last word.
  const [wasAsked, setWasAsked] = useState(false);
  if (!wasAsked && visit?.actions.includes('fill_survey')) setWasAsked(true);

  if (visit && wasAsked) return <SurveyForm visit={visit} />;
  return (
    <AppointmentPage title={t('survey.pageTitle')} query={query}>
      {() => (
        <EmptyState
          icon={ClipboardCheck}
          title={t('survey.closed')}
          message={t('survey.closedMessage')}
        />
      )}
    </AppointmentPage>
  );
}
