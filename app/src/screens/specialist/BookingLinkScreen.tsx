import Unlink from 'lucide-react-native/icons/unlink';
import {useEffect, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {serverNow} from '@/api';
import {useOpenBookingLinkQuery} from '@/api/specialists/queries';
import {dayOf, EmptyState, LoadingState, Page} from '@/components/kit';
import {QueryState} from '@/components/sync/QueryState';
import {useMeIfSignedIn} from '@/hooks';
import {firstStretch} from '@/hooks/picker/useSlotDays';
import {isGone} from '@/hooks/queryResult';
import type {ScreenProps} from '@/navigation/routes';
import {useFindAnother} from './useFindAnother';

/** Where a booking link lands. A specialist, who cannot book, is shown the link itself. */
export function BookingLinkScreen({
  navigation,
  route,
}: ScreenProps<'BookingLink'>): ReactElement {
  const {t} = useTranslation('search');
  const query = useOpenBookingLinkQuery({
    code: route.params.code,
    ...firstStretch(dayOf(serverNow())),
  });
  const findAnother = useFindAnother();
  const isSpecialist = useMeIfSignedIn()?.role === 'specialist';
  const specialistId = query.currentData?.specialist.id;
  useEffect(() => {
    if (specialistId)
      navigation.replace(isSpecialist ? 'ShareLink' : 'Specialist', {
        specialistId,
      });
  }, [navigation, specialistId, isSpecialist]);

  return (
    <Page
      title={t('specialist.title')}
      onBack={navigation.canGoBack() ? navigation.goBack : undefined}>
      {isGone(query.error) ? (
        <EmptyState
          icon={Unlink}
          title={t('link.deadTitle')}
          message={t('link.dead')}
          action={isSpecialist ? undefined : findAnother}
        />
      ) : (
        <QueryState query={query}>{() => <LoadingState />}</QueryState>
      )}
    </Page>
  );
}
