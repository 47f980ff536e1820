import {MINUTE_MS} from '@physio/contract';
import Eye from 'lucide-react-native/icons/eye';
import Settings from 'lucide-react-native/icons/settings';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {InboxButton} from '@/components/inbox/InboxButton';
import {dayOf, IconButton, Page} from '@/components/kit';
import {OfflineBanner} from '@/components/sync/OfflineBanner';
import {useServerNow} from '@/hooks';
import {useMonth} from '@/hooks/calendar/useMonth';
import type {ScreenProps} from '@/navigation/routes';
import {UnsentEdits} from './components/UnsentEdits';
import {ViewTabs} from './components/ViewTabs';
import {DayChooser} from './day/DayChooser';
import {DayWorkouts} from './day/DayWorkouts';
import {NeedsAction} from './day/NeedsAction';
import {SpecialistDay} from './day/SpecialistDay';
import {UnbookableBanner} from './day/UnbookableBanner';
import {HoursView} from './hours/HoursView';
import {TimeOffView} from './timeOff/TimeOffView';
import {useMonthPlans} from './useMonthPlans';

const VIEWS = ['day', 'month', 'hours', 'timeOff'] as const;

export function SpecialistCalendar({
  route,
  navigation,
}: ScreenProps<'Calendar'>): ReactElement {
  const {t} = useTranslation(['calendar', 'common']);
  const now = useServerNow(MINUTE_MS);
  const today = dayOf(now);
  const {date: day = today, view = 'day'} = route.params ?? {};
  const month = useMonth(day);
  const plans = useMonthPlans(day);
  const shown = {
    day,
    today,
    month,
    plans,
    onDayChange: (date: string) => navigation.setParams({date}),
  };
  return (
    <Page
      title={t('title')}
      banner={<OfflineBanner />}
      onRefresh={() => Promise.all([month.refetch(), plans.refetch()])}
      actions={
        <View className="-mr-2 flex-row gap-1">
          <IconButton
            icon={Eye}
            label={t('preview')}
            onPress={() => navigation.navigate('SlotPreview')}
          />
          <InboxButton />
          <IconButton
            icon={Settings}
            label={t('common:settings')}
            onPress={() => navigation.navigate('Settings')}
          />
        </View>
      }>
      <ViewTabs
        views={VIEWS}
        value={view}
        onChange={chosen => navigation.setParams({view: chosen})}
      />
      <UnsentEdits />
      {view === 'day' && (
        <>
          <UnbookableBanner />
          <NeedsAction />
        </>
      )}
      {(view === 'day' || view === 'month') && (
        <>
          <DayChooser span={view} {...shown} />
          <SpecialistDay now={now} {...shown} />
          <DayWorkouts key={day} {...shown} />
        </>
      )}
      {view === 'hours' && <HoursView today={today} />}
      {view === 'timeOff' && <TimeOffView today={today} />}
    </Page>
  );
}
