import CalendarX from 'lucide-react-native/icons/calendar-x';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useGetSpecialistQuery} from '@/api';
import {EmptyState, LoadingState, Page} from '@/components/kit';
import {useAppointment} from '@/hooks';
import type {ScreenProps} from '@/navigation/routes';
import {OfflineBanner} from '@/components/sync/OfflineBanner';
import {QueryState} from '@/components/sync/QueryState';
import {BookingForm} from './components/BookingForm';

export function BookingScreen({
  route: {params},
  navigation,
}: ScreenProps<'Booking'>): ReactElement {
  const {t} = useTranslation('booking');
  const {specialistId, serviceId, againFromId} = params;
  const query = useGetSpecialistQuery(specialistId);
  const earlier = useAppointment(againFromId);
  const specialist = query.currentData;
  const service = specialist?.bookable
    ? specialist.services.find(each => each.id === serviceId)
    : undefined;
  const awaitsPrefill = !earlier.currentData && earlier.isFetching;
  const goBack = (): void => navigation.goBack();
  const openPicker = (): void =>
    navigation.popTo('Specialist', {specialistId, serviceId, againFromId});

  if (specialist && service && !awaitsPrefill)
    return (
      <BookingForm
        params={params}
        specialist={specialist}
        service={service}
        earlier={earlier.currentData}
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
