import {
  surveyInput,
  type Service,
  type SpecialistDetail,
  type SurveyInput,
} from '@physio/contract';
import type {UseFormReturn} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {showToast} from '@/components/kit';
import {useRefusal, useWrite} from '@/hooks';
import {
  endSurveyDraft,
  handOverDraftPhotos,
  useDraftPhotos,
} from '@/hooks/useSurveyDraft';
import {useOpenTab} from '@/navigation/routes';
import {
  useBookingAttempt,
  type BookingAttempt,
} from '@/hooks/booking/useBookingAttempt';
import {useShowBooked} from '@/hooks/booking/useShowBooked';

interface BookingSubmit extends BookingAttempt {
  /** A refusal that no field could show. */
  refusal: string | undefined;
}

/** Books with the form's answers and photos, then moves on. */
export function useBookingSubmit(
  form: UseFormReturn<SurveyInput>,
  specialist: SpecialistDetail,
  service: Service,
): BookingSubmit {
  const {t} = useTranslation(['booking', 'sync']);
  const write = useWrite();
  const photos = useDraftPhotos();
  const openTab = useOpenTab();
  const showBooked = useShowBooked();
  const refusal = useRefusal(form, path => path.replace('survey.', ''));

  const attempt = useBookingAttempt({
    seenPrice: service,
    isReady: async () => {
      form.clearErrors('root');
      let valid = false;
      await form.handleSubmit(() => (valid = true))();
      return valid;
    },
    async send(offer) {
      const survey = surveyInput.parse(form.getValues());
      const outcome = await write(
        'book',
        {body: {...offer, serviceId: service.id, survey}},
        {
          specialistId: specialist.id,
          surveyPhotos: photos,
          summary: t('summary.title', {
            service: service.name,
            name: specialist.displayName,
          }),
        },
      );
      if (outcome.status === 'refused' && outcome.kept) handOverDraftPhotos();
      return outcome;
    },
    onOutcome(outcome) {
      if (outcome.status === 'refused') return refusal.show(outcome.error);
      endSurveyDraft();
      if (outcome.status === 'done') return showBooked(outcome.reply);
      showToast(t('sync:queued'), 'warning');
      // Home shows the waiting booking, and later its outcome.
      openTab('Home');
    },
  });

  return {...attempt, refusal: refusal.message};
}
