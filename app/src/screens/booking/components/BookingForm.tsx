import type {Appointment, Service, SpecialistDetail} from '@physio/contract';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {serverNow, useGetFeaturesQuery} from '@/api';
import {
  ActionBar,
  Banner,
  Button,
  dayOf,
  Page,
  Section,
} from '@/components/kit';
import {formatPrice} from '@/i18n/format';
import type {Routes} from '@/navigation/routes';
import {AlternativesSheet} from '@/components/picker/AlternativesSheet';
import {formatStart} from '@/domain/picker/practiceClock';
import {OfflineBanner} from '@/components/sync/OfflineBanner';
import {earlierAnswers} from '../earlierAnswers';
import {expectedPayment} from '@/domain/booking/terms';
import {useBookingSubmit} from '../useBookingSubmit';
import {useBookingTime} from '../useBookingTime';
import {useSurveyForm} from '../useSurveyForm';
import {DraftPhotos} from './DraftPhotos';
import {PainField} from '@/components/booking/PainField';
import {SuggestedTimes} from './SuggestedTimes';
import {SurveyFields} from '@/components/booking/SurveyFields';
import {TermsCard} from './TermsCard';
import {VisitSummary} from './VisitSummary';

interface Props {
  params: Routes['Booking'];
  specialist: SpecialistDetail;
  service: Service;
  /** The visit that is being booked again. */
  earlier: Appointment | undefined;
  onBack: () => void;
  onSeeAll: () => void;
}

export function BookingForm({
  params,
  specialist,
  service,
  earlier,
  onBack,
  onSeeAll,
}: Props): ReactElement {
  const {t} = useTranslation(['booking', 'common']);
  const today = dayOf(serverNow());
  const prefill = earlier && earlierAnswers(earlier, today);
  // As the only answer missing, it stands where no scrolling is needed.
  const asksPainFirst = prefill !== undefined && prefill.pain === undefined;
  const form = useSurveyForm({today, prefill, againFromId: params.againFromId});
  const {start, practiceOffsetMin, rebooking, choose} = useBookingTime(params);
  const {book, busy, lost, setLost, refusal} = useBookingSubmit(
    form,
    specialist,
    service,
  );
  const features = useGetFeaturesQuery().currentData;
  const payment = expectedPayment(service.priceMinor, features);
  // The marked fields may be scrolled out of view.
  const {root: _refusal, ...fieldErrors} = form.formState.errors;
  const problem =
    Object.keys(fieldErrors).length > 0 ? t('survey.incomplete') : refusal;

  return (
    <Page
      title={t('title')}
      onBack={onBack}
      banner={
        problem ? (
          <Banner tone="danger" message={problem} />
        ) : (
          <OfflineBanner message={t('offline')} />
        )
      }
      footer={
        start !== undefined && (
          <ActionBar
            title={formatStart(start)}
            detail={t(`book.price.${payment}`, {
              price: formatPrice(service.priceMinor, service.currency),
            })}
            action={{
              label: t(payment === 'online' ? 'book.online' : 'book.request'),
              busy,
              onPress: () => void book(start),
            }}
          />
        )
      }>
      <VisitSummary
        serviceName={service.name}
        specialistName={specialist.displayName}
        address={specialist.address}
        terms={service}
        start={rebooking ? undefined : start}
        practiceOffsetMin={practiceOffsetMin}>
        {!rebooking && (
          <Button
            variant="tinted"
            label={t('common:change')}
            aria-label={t('summary.changeTime')}
            onPress={onSeeAll}
          />
        )}
      </VisitSummary>
      {asksPainFirst && (
        <Section title={t('again.painTitle')}>
          <PainField control={form.control} />
        </Section>
      )}
      {rebooking && (
        <SuggestedTimes
          rebooking={rebooking}
          chosen={start}
          onChoose={choose}
          onSeeAll={onSeeAll}
        />
      )}
      <Section
        title={t('survey.title')}
        note={t(prefill ? 'again.prefilled' : 'survey.private')}>
        <SurveyFields
          control={form.control}
          today={today}
          withPain={!asksPainFirst}
        />
        <DraftPhotos
          hint={
            earlier?.survey?.photoUrls.length
              ? t('survey.photosNotCopied')
              : undefined
          }
        />
      </Section>
      {start !== undefined && (
        <TermsCard
          service={service}
          specialistName={specialist.displayName}
          payment={payment}
          start={start}
        />
      )}
      <AlternativesSheet
        purpose="book"
        lost={lost}
        busy={busy}
        onChoose={alternative => {
          choose(alternative);
          void book(alternative);
        }}
        onSeeAll={() => {
          setLost(null);
          onSeeAll();
        }}
        onClose={() => setLost(null)}
      />
    </Page>
  );
}
