import {skipToken} from '@reduxjs/toolkit/query';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useGetRebookingQuery, useGetSpecialistQuery} from '@/api';
import {dayOf, EmptyState, LoadingState, Page} from '@/components/kit';
import {OfflineBanner} from '@/components/sync/OfflineBanner';
import {QueryState} from '@/components/sync/QueryState';
import {useAppointment} from '@/hooks';
import type {ScreenProps} from '@/navigation/routes';
import {BookingForm} from './components/BookingForm';

export function BookingScreen({
  route: {params},
  navigation,
}: ScreenProps<'Booking'>): ReactElement {
  const {t} = useTranslation('booking');
  const {specialistId, againFromId, patientId, start, starts} = params;
  const query = useGetSpecialistQuery(specialistId);
  const earlier = useAppointment(againFromId);
  const rebooking = useGetRebookingQuery(againFromId ?? skipToken);
  const suggests = againFromId !== undefined && !start && !starts;
  // A first assessment is followed by a follow-up, which the server picks.
  const serviceId =
    (suggests && rebooking.currentData?.service?.id) || params.serviceId;
  const specialist = query.currentData;
  const service = specialist?.bookable
    ? specialist.services.find(each => each.id === serviceId)
    : undefined;
  // A cached copy may hold an older injury, so the form waits for the first fresh answer.
  const [isPrefilled, setIsPrefilled] = useState(againFromId === undefined);
  if (
    !isPrefilled &&
    rebooking.startedTimeStamp &&
    !rebooking.isFetching &&
    !earlier.isFetching
  )
    setIsPrefilled(true);
  const awaitsPrefill = !isPrefilled;
  const goBack = (): void => navigation.goBack();
  const openPicker = (): void =>
    navigation.popTo('Specialist', {
      specialistId,
      serviceId,
      againFromId,
      patientId,
      date: start && dayOf(start),
    });

  if (specialist && service && !awaitsPrefill && (start || starts || suggests))
    return (
      <BookingForm
        params={{...params, serviceId}}
        specialist={specialist}
        service={service}
        earlier={earlier.currentData}
        rebooking={rebooking}
        suggests={suggests}
        onBack={goBack}
        onSeeAll={openPicker}
      />
    );
  return (
    <Page title={t('title')} onBack={goBack} banner={<OfflineBanner />}>
      <QueryState query={query}>
        {() =>
          awaitsPrefill ? (
            <LoadingState />
          ) : (
            <EmptyState
              icon={CalendarX}
              title={t('gone.title')}
              message={t('gone.message')}
              action={{label: t('gone.action'), onPress: openPicker}}
            />
          )
        }
      </QueryState>
    </Page>
  );
}
