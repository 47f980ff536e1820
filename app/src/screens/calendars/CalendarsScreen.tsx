import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Page} from '@/components/kit';
import {OfflineBanner} from '@/components/sync/OfflineBanner';
import {useMe} from '@/hooks';
import type {ScreenProps} from '@/navigation/routes';
import {BusyCalendars} from './components/BusyCalendars';
import {Feed} from './components/Feed';

export function CalendarsScreen({
  navigation,
}: ScreenProps<'Calendars'>): ReactElement {
  const {t} = useTranslation('calendars');
  const isSpecialist = useMe().role === 'specialist';
  return (
    <Page
      title={t('title')}
      onBack={() => navigation.goBack()}
      banner={<OfflineBanner />}>
      {isSpecialist && <BusyCalendars />}
      <Feed reader={isSpecialist ? 'specialist' : 'patient'} />
    </Page>
  );
}
