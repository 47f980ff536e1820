import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {BookingItem} from '@/api';
import {Button, dayOf, showToast} from '@/components/kit';
import {AlternativesSheet} from '@/components/picker/AlternativesSheet';
import {orderOf, seenTermsOf} from '@/domain/booking/order';
import {firstOfEachWeekday} from '@/domain/course/pattern';
import {lostTimeOf} from '@/domain/picker/lostTime';
import {dismissWrite} from '@/hooks';
import {redraftSurvey} from '@/hooks/booking/surveyDraft';
import {useBooking} from '@/hooks/booking/useBooking';
import {useAppNavigation} from '@/navigation/routes';

interface Props {
  item: BookingItem;
}

/** The way on from a booking that waited in the outbox and was then refused. */
export function RefusedBooking({item}: Props): ReactElement {
  const {t} = useTranslation('booking');
  const navigation = useAppNavigation();
  const {book, busy, lost, setLost} = useBooking(seenTermsOf(item));
  const order = orderOf(item);
  const {specialistId, starts, details} = order;
  const {serviceId, patientId, courseId} = details;
  const {error} = item;
  const lostTime =
    error && !order.isCourse ? lostTimeOf(error, starts[0]!) : null;

  function chooseAgain(): void {
    redraftSurvey(item);
    if (item.surveyPhotos?.length)
      showToast(t('queued.photosDropped'), 'warning');
    void dismissWrite(item);
    const service = {specialistId, serviceId, patientId};
    if (order.isCourse)
      navigation.navigate('CoursePlanner', {
        ...service,
        courseId,
        starts: firstOfEachWeekday(starts).join(),
        count: String(starts.length),
      });
    else
      navigation.navigate('Specialist', {...service, date: dayOf(starts[0])});
  }

  return (
    <>
      {error?.terms ? (
        <Button
          variant="tinted"
          label={t('queued.seeChange')}
          onPress={() => void book(order)}
        />
      ) : (
        <Button
          variant="tinted"
          label={t(order.isCourse ? 'queued.otherTimes' : 'queued.anotherTime')}
          onPress={lostTime ? () => setLost(lostTime) : chooseAgain}
        />
      )}
      <AlternativesSheet
        purpose="book"
        lost={lost}
        busy={busy}
        onChoose={start => void book({...order, starts: [start]})}
        onSeeAll={chooseAgain}
        onClose={() => setLost(null)}
      />
    </>
  );
}
