import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {ItemOf} from '@/api';
import {Button, showToast} from '@/components/kit';
import {AlternativesSheet} from '@/components/picker/AlternativesSheet';
import {lostTimeOf} from '@/domain/picker/lostTime';
import {dismissWrite, retryWrite} from '@/hooks';
import {useBookingAttempt} from '@/hooks/booking/useBookingAttempt';
import {useShowBooked} from '@/hooks/booking/useShowBooked';
import {draftAnswers} from '@/hooks/useSurveyDraft';
import {useAppNavigation} from '@/navigation/routes';

interface Props {
  item: ItemOf<'book'>;
}

/** The way on from a booking that waited in the outbox and was then refused. */
export function RefusedBooking({item}: Props): ReactElement {
  const {t} = useTranslation('booking');
  const navigation = useAppNavigation();
  const showBooked = useShowBooked();
  const {error, specialistId} = item;
  const {start, serviceId, survey, ...offer} = item.request.body;
  const hasPhotos = Boolean(item.surveyPhotos?.length);
  const {book, busy, lost, setLost} = useBookingAttempt({
    seenPrice: {
      priceMinor: offer.expectedPriceMinor ?? 0,
      currency: offer.expectedCurrency ?? '',
    },
    send: fields => retryWrite(item, fields),
    onOutcome(outcome) {
      if (outcome.status === 'done') showBooked(outcome.reply);
    },
  });
  const lostTime = error ? lostTimeOf(error, start) : null;

  function openPicker(): void {
    if (specialistId === undefined) return;
    draftAnswers(survey ?? {});
    if (hasPhotos) showToast(t('queued.photosDropped'), 'warning');
    void dismissWrite(item);
    navigation.navigate('Specialist', {specialistId, serviceId});
  }

  if (error?.price)
    return (
      <Button
        variant="tinted"
        label={t('queued.seePrice')}
        onPress={() => void book(start)}
      />
    );
  return (
    <>
      <Button
        variant="tinted"
        label={t('queued.anotherTime')}
        onPress={lostTime ? () => setLost(lostTime) : openPicker}
      />
      <AlternativesSheet
        purpose="book"
        lost={lost}
        busy={busy}
        onChoose={chosen => void book(chosen)}
        onSeeAll={openPicker}
        onClose={() => setLost(null)}
      />
    </>
  );
}
