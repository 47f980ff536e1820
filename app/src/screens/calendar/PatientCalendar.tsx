import {MINUTE_MS} from '@physio/contract';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {BookingWriteActions} from '@/components/booking/BookingWriteActions';
import {dayOf, Page} from '@/components/kit';
import {OfflineBanner} from '@/components/sync/OfflineBanner';
import {WaitingWrites} from '@/components/sync/WaitingWrites';
import {useServerNow} from '@/hooks';
import {useMonth} from '@/hooks/calendar/useMonth';
import type {ScreenProps} from '@/navigation/routes';
import {ViewTabs} from './components/ViewTabs';
import {DayChooser} from './day/DayChooser';
import {DayWorkouts} from './day/DayWorkouts';
import {PatientDay} from './day/PatientDay';
import {PatientComing} from './PatientComing';
import {useMonthPlans} from './useMonthPlans';

const VIEWS = ['day', 'month', 'coming'] as const;
const VISIT_WRITES = [
  'book',
  'bookCourse',
  'changeAppointment',
  'cancelCourse',
] as const;

export function PatientCalendar({
  route,
  navigation,
}: ScreenProps<'Calendar'>): ReactElement {
  const {t} = useTranslation('calendar');
  const today = dayOf(useServerNow(MINUTE_MS));
  // The route holds both, so that other screens can open any day or view.
  const day = route.params?.date ?? today;
  const view = VIEWS.find(each => each === route.params?.view) ?? 'day';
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
      onRefresh={() => Promise.all([month.refetch(), plans.refetch()])}>
      <ViewTabs
        views={VIEWS}
        value={view}
        onChange={chosen => navigation.setParams({view: chosen})}
      />
      <WaitingWrites
        names={VISIT_WRITES}
        actions={item => <BookingWriteActions item={item} />}
      />
      {view === 'coming' ? (
        <PatientComing />
      ) : (
        <>
          <DayChooser span={view} {...shown} />
          <PatientDay {...shown} />
          <DayWorkouts key={day} {...shown} />
        </>
      )}
    </Page>
  );
}
