import type {NativeStackScreenProps} from '@react-navigation/native-stack';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Page} from '@/components/kit';
import {formatStart} from '@/domain/picker/practiceClock';
import {useObservable} from '@/hooks/useObservable';
import type {VisitorRoutes} from '@/navigation/routes';
import {awaitedBooking} from '@/store/drafts';
import {AccessCard} from './components/AccessCard';

/** A visitor's last step. Signing in replaces it with the screen that asked. */
export function AccountScreen({
  navigation,
  route,
}: NativeStackScreenProps<VisitorRoutes, 'Account'>): ReactElement {
  const {t} = useTranslation('account');
  const booking = useObservable(awaitedBooking);
  const intro = booking
    ? t(booking.isForOther ? 'visitor.introForOther' : 'visitor.intro', {
        time: formatStart(booking.start),
      })
    : t('welcome.tagline');
  return (
    <Page title={t('visitor.title')} onBack={navigation.goBack}>
      <AccessCard
        intro={intro}
        opensOn={route.params.mode}
        purpose={booking && !booking.isForOther ? 'book' : 'browse'}
      />
    </Page>
  );
}
