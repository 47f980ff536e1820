import {MINUTE_MS} from '@physio/contract';
import Eye from 'lucide-react-native/icons/eye';
import Settings from 'lucide-react-native/icons/settings';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Card, dayOf, IconButton, Page, Segmented} from '@/components/kit';
import {useMe, useServerNow} from '@/hooks';
import type {ScreenProps} from '@/navigation/routes';
import {BookingWriteActions} from '@/components/booking/BookingWriteActions';
import {InboxButton} from '@/components/inbox/InboxButton';
import {OfflineBanner} from '@/components/sync/OfflineBanner';
import {WaitingWrites} from '@/components/sync/WaitingWrites';
import {UnsentEdits} from './components/UnsentEdits';
import {DayChooser} from './day/DayChooser';
import {DayWorkouts} from './day/DayWorkouts';
import {NeedsAction} from './day/NeedsAction';
import {PatientDay} from './day/PatientDay';
import {SpecialistDay} from './day/SpecialistDay';
import {UnbookableBanner} from './day/UnbookableBanner';
import {HoursView} from './hours/HoursView';
import {TimeOffView} from './timeOff/TimeOffView';
import {useMonth} from '@/hooks/calendar/useMonth';
import {useMonthPlans} from './useMonthPlans';

const PATIENT_VIEWS = ['day', 'month'] as const;
const SPECIALIST_VIEWS = [...PATIENT_VIEWS, 'hours', 'timeOff'] as const;
const VISIT_WRITES = ['book', 'changeAppointment'] as const;

export function CalendarScreen({
  route,
  navigation,
}: ScreenProps<'Calendar'>): ReactElement {
  const {t} = useTranslation(['calendar', 'common']);
  const isSpecialist = useMe().role === 'specialist';
  const now = useServerNow(MINUTE_MS);
  const today = dayOf(now);
  // The route holds both, so that other screens can open any day or view.
  const {date: day = today, view = 'day'} = route.params ?? {};
  const month = useMonth(day);
  const plans = useMonthPlans(day);

  const views = isSpecialist ? SPECIALIST_VIEWS : PATIENT_VIEWS;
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
        isSpecialist && (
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
        )
      }>
      <Card padding="none" className="px-1.5 py-0.5">
        <Segmented
          role="tab"
          label={t('view.group')}
          options={views.map(value => ({value, label: t(`view.${value}`)}))}
          value={view}
          onChange={chosen => navigation.setParams({view: chosen})}
        />
      </Card>
      {isSpecialist ? (
        <UnsentEdits />
      ) : (
        <WaitingWrites
          names={VISIT_WRITES}
          actions={item => <BookingWriteActions item={item} />}
        />
      )}
      {isSpecialist && view === 'day' && (
        <>
          <UnbookableBanner />
          <NeedsAction />
        </>
      )}
      {(view === 'day' || view === 'month') && (
        <>
          <DayChooser span={view} {...shown} />
          {isSpecialist ? (
            <SpecialistDay now={now} {...shown} />
          ) : (
            <PatientDay {...shown} />
          )}
          <DayWorkouts key={day} {...shown} />
        </>
      )}
      {view === 'hours' && <HoursView today={today} />}
      {view === 'timeOff' && <TimeOffView today={today} />}
    </Page>
  );
}
