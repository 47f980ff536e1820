import type {
  Appointment,
  Rebooking,
  Service,
  SpecialistDetail,
  SurveyInput,
} from '@physio/contract';
import {useEffect, useEffectEvent, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {serverNow, useGetFeaturesQuery} from '@/api';
import {useAddressConfirmation} from '@/components/account/useAddressConfirmation';
import {PainField} from '@/components/booking/PainField';
import {PatientChoice} from '@/components/family/PatientChoice';
import {
  ActionBar,
  Banner,
  Button,
  dayOf,
  Page,
  Section,
} from '@/components/kit';
import {AlternativesSheet} from '@/components/picker/AlternativesSheet';
import {OfflineBanner} from '@/components/sync/OfflineBanner';
import {phaseOf} from '@/domain/appointment/visitState';
import {expectedPayment} from '@/domain/booking/terms';
import {formatStart} from '@/domain/picker/practiceClock';
import {useMeIfSignedIn, useRefusal, type QueryResult} from '@/hooks';
import {useDraftPhotos} from '@/hooks/booking/surveyDraft';
import {useBooking} from '@/hooks/booking/useBooking';
import {firstProblem} from '@/hooks/booking/useSurveyForm';
import {useDependants} from '@/hooks/family/useDependants';
import {formatPrice, formatTime} from '@/i18n/format';
import {useAppNavigation, type Routes} from '@/navigation/routes';
import {earlierAnswers} from '../earlierAnswers';
import {useAwaitedBooking} from '../useAwaitedBooking';
import {useBookingAnswers} from '../useBookingAnswers';
import {useBookingTime} from '../useBookingTime';
import {BookingSummary} from './BookingSummary';
import {SuggestedTimes} from './SuggestedTimes';
import {SurveySection} from './SurveySection';
import {TermsCard} from './TermsCard';
import {VisitorPatientChoice} from './VisitorPatientChoice';

interface Props {
  params: Routes['Booking'];
  specialist: SpecialistDetail;
  service: Service;
  /** The visit that is being booked again. */
  earlier: Appointment | undefined;
  rebooking: QueryResult<Rebooking>;
  /** The patient came with no time, and chooses among the rebooking's. */
  suggests: boolean;
  onBack: () => void;
  onSeeAll: () => void;
}

export function BookingForm({
  params,
  specialist,
  service,
  earlier,
  rebooking,
  suggests,
  onBack,
  onSeeAll,
}: Props): ReactElement {
  const {t} = useTranslation(['booking', 'common', 'family', 'appointment']);
  const navigation = useAppNavigation();
  const me = useMeIfSignedIn();
  const {terms, sequel, awaitAccount} = useAwaitedBooking(
    service,
    params.start,
  );
  const [isForOther, setIsForOther] = useState(false);
  const today = dayOf(serverNow());
  const [prefill] = useState(() =>
    earlierAnswers(rebooking.currentData?.survey, earlier, today),
  );
  // As the only answer missing, it stands where no scrolling is needed.
  const asksPainFirst = prefill !== undefined && prefill.pain === undefined;
  const answers = useBookingAnswers(today, {
    ...params,
    prefill,
    patientId: params.patientId ?? earlier?.patientId,
  });
  const {form} = answers;
  const refusal = useRefusal(form, path => path.replace('survey.', ''));
  const dependants = useDependants();
  const lacksPatient = dependants.length > 0 && answers.patientId === undefined;
  const patientId =
    answers.patientId === me?.id ? undefined : answers.patientId;
  const dependant = dependants.find(({id}) => id === patientId);
  const time = useBookingTime(
    params,
    patientId,
    suggests ? rebooking : undefined,
  );
  const {starts} = time;
  const [start] = starts;
  const isCourse = params.starts !== undefined;
  const photos = useDraftPhotos(specialist.id);
  const code = useAddressConfirmation();
  const {book, busy, lost, setLost} = useBooking(terms, code.confirm);
  const payment = expectedPayment(
    service.priceMinor,
    useGetFeaturesQuery().currentData,
  );
  const patientProblem =
    lacksPatient && form.formState.submitCount > 0
      ? t('family:who.missing')
      : undefined;
  const problem = patientProblem ?? firstProblem(form);

  async function send(survey: SurveyInput, wanted: string[]): Promise<void> {
    if (!me) return awaitAccount(wanted[0]!, isForOther);
    if (lacksPatient) return;
    const replacesId =
      earlier && phaseOf(earlier) === 'off' ? earlier.id : undefined;
    const error = await book({
      specialistId: specialist.id,
      summary: t('summary.title', {
        service: service.name,
        name: specialist.displayName,
      }),
      starts: wanted,
      isCourse,
      details: {
        serviceId: service.id,
        survey,
        patientId,
        replacesId,
        courseId: params.courseId,
      },
      photos,
    });
    if (error?.clashes) {
      const lostStarts = error.clashes.map(clash => clash.start).join();
      const plan = {
        specialistId: specialist.id,
        serviceId: service.id,
        patientId,
        lost: lostStarts,
      };
      navigation.popTo('CoursePlanner', plan, {merge: true});
    } else if (error) refusal.show(error);
  }

  const submit = (wanted: string[]): void =>
    void form.handleSubmit(survey => send(survey, wanted))();

  const sendAwaited = useEffectEvent(() => submit(starts));
  useEffect(() => {
    if (sequel === 'send') sendAwaited();
  }, [sequel]);

  function banner(): ReactElement {
    if (problem) return <Banner tone="danger" message={problem} />;
    if (time.heldUntil)
      return (
        <Banner message={t('heldUntil', {time: formatTime(time.heldUntil)})} />
      );
    // While the booking is under way, it is usually the patient who took the time.
    if (time.isGone && start && !busy && !lost && !form.formState.isSubmitting)
      return (
        <Banner
          tone="warning"
          message={t('timeGone', {time: formatStart(start)})}
          action={{label: t('again.seeAll'), onPress: onSeeAll}}
        />
      );
    // A visitor has no queue in which a booking could wait.
    return <OfflineBanner message={me ? t('offline') : undefined} />;
  }

  return (
    <Page
      title={t('title')}
      onBack={onBack}
      banner={banner()}
      footer={
        start !== undefined && (
          <ActionBar
            title={
              isCourse
                ? t('book.visits', {count: starts.length})
                : formatStart(start)
            }
            detail={t(`book.price.${payment}`, {
              price: formatPrice(
                service.priceMinor * starts.length,
                service.currency,
              ),
            })}
            action={{
              label:
                payment === 'online'
                  ? t('book.online')
                  : t('book.request', {count: starts.length}),
              busy,
              onPress: () => submit(starts),
            }}
          />
        )
      }>
      <BookingSummary
        serviceName={service.name}
        specialistName={specialist.displayName}
        address={specialist.address}
        terms={service}
        patientNote={
          params.courseId &&
          dependant &&
          t('appointment:party.for', {name: dependant.displayName})
        }
        starts={suggests ? [] : starts}
        practiceOffsetMin={time.practiceOffsetMin}>
        {!suggests && (
          <Button
            variant="tinted"
            label={t('common:change')}
            aria-label={t('summary.changeTime')}
            onPress={isCourse ? onBack : onSeeAll}
          />
        )}
      </BookingSummary>
      {!me && (
        <VisitorPatientChoice
          isForOther={isForOther}
          onChange={setIsForOther}
        />
      )}
      {/* The visits of a course are all for one patient. */}
      {me && !params.courseId && (
        <PatientChoice
          key={sequel}
          startsAdding={sequel === 'addPerson'}
          value={answers.patientId}
          error={patientProblem}
          onChange={answers.choosePatient}
        />
      )}
      {asksPainFirst && (
        <Section title={t('again.painTitle')}>
          <PainField control={form.control} />
        </Section>
      )}
      {suggests && (
        <SuggestedTimes
          rebooking={rebooking}
          chosen={start}
          onChoose={time.choose}
          onSeeAll={onSeeAll}
        />
      )}
      <SurveySection
        control={form.control}
        today={today}
        specialistId={specialist.id}
        source={answers.source}
        withoutPain={asksPainFirst}
        isAboutDependant={patientId !== undefined || isForOther}
        earlierHadPhotos={Boolean(earlier?.survey?.photoUrls.length)}
        onClear={answers.clear}
      />
      {start !== undefined && (
        <TermsCard
          service={service}
          specialistName={specialist.displayName}
          payment={payment}
          starts={starts}
        />
      )}
      <AlternativesSheet
        purpose="book"
        lost={lost}
        busy={busy}
        onChoose={alternative => {
          time.choose(alternative);
          submit([alternative]);
        }}
        onSeeAll={() => {
          setLost(null);
          onSeeAll();
        }}
        onClose={() => setLost(null)}
      />
      {code.sheet}
    </Page>
  );
}
