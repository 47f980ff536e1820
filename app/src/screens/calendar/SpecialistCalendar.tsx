import {MINUTE_MS} from '@physio/contract';
import {useMemo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, useWindowDimensions, View} from 'react-native';
import useLatestCallback from 'use-latest-callback';
import {useListPatientsInfiniteQuery} from '@/api/workouts/queries';
import {dayOf, monthStart, Page, weekStart} from '@/components/kit';
import {OfflineBanner} from '@/components/sync/OfflineBanner';
import {useServerNow} from '@/hooks';
import {useDiary} from '@/hooks/calendar/useDiary';
import {useSpatialScreenReader} from '@/lib/screenReader';
import type {ScreenProps} from '@/navigation/routes';
import {ViewTabs} from './components/ViewTabs';
import {DayView} from './diary/DayView';
import {DiaryButtons} from './diary/DiaryButtons';
import {DiaryHeaderButtons} from './diary/DiaryHeaderButtons';
import {DiaryNotices} from './diary/DiaryNotices';
import {MOST_TEXT_SCALE} from './diary/entryLook';
import {MonthView} from './diary/MonthView';
import type {ShownDiary} from './diary/shownDiary';
import {useDiaryPlace} from './diary/useDiaryPlace';
import {useDiarySheets} from './diary/useDiarySheets';
import {WeekView} from './diary/WeekView';
import {HoursView} from './hours/HoursView';

const VIEWS = ['day', 'week', 'month', 'hours'] as const;
/** Below this, too little of a timeline would show under what stays above it. */
const LEAST_HEIGHT = 560;

export function SpecialistCalendar(
  screen: ScreenProps<'Calendar'>,
): ReactElement {
  const [place, turnTo] = useDiaryPlace(screen);
  const {t} = useTranslation('calendar');
  const now = useServerNow(MINUTE_MS);
  const today = dayOf(now);
  const day = place.date ?? today;
  const view = VIEWS.find(each => each === place.view) ?? 'day';
  const query = useDiary(day);
  const {book, openOn, onEntryPress, notice, dismissNotice, sheets} =
    useDiarySheets(query.currentData, now);
  // Read ahead, so that a patient can be booked if the connection then goes.
  useListPatientsInfiniteQuery(undefined, {selectFromResult: () => ({})});

  const {fontScale, height} = useWindowDimensions();
  const hasScreenReader = useSpatialScreenReader();
  const mustList =
    hasScreenReader || fontScale > MOST_TEXT_SCALE || height < LEAST_HEIGHT;
  const wantsList = place.layout === 'list';
  const toScale = !mustList && !wantsList;
  const hasTimeline = toScale && (view === 'day' || view === 'week');

  // These stay the same between drawings, so that turning a page redraws only the page.
  const show = useLatestCallback<ShownDiary['show']>(change => {
    dismissNotice();
    turnTo(change);
  });
  const showToday = useLatestCallback(() => show({date: undefined}));
  const setAsList = useLatestCallback((asList: boolean) =>
    show({layout: asList ? 'list' : undefined}),
  );
  const bookOnDay = useLatestCallback(() => openOn(day));
  const rebook = useLatestCallback(book);
  const banner = useMemo(
    () => (
      <>
        <OfflineBanner />
        <ViewTabs
          views={VIEWS}
          value={view}
          onChange={chosen => show({view: chosen})}
        />
      </>
    ),
    [view, show],
  );

  const shown = {day, today, now, query, toScale, show, onEntryPress};
  const pageOf =
    view === 'month' ? monthStart : view === 'week' ? weekStart : String;
  const notices = (
    <>
      {notice}
      <DiaryNotices showsDiary={view !== 'hours'} onRebook={rebook} />
    </>
  );

  return (
    <>
      <Page
        title={t('title')}
        scroll={!hasTimeline}
        onRefresh={query.refetch}
        actions={
          <DiaryHeaderButtons
            asList={wantsList}
            onAsListChange={mustList ? undefined : setAsList}
          />
        }
        banner={banner}
        footer={
          view !== 'hours' && (
            <DiaryButtons
              onBook={bookOnDay}
              onToday={pageOf(day) === pageOf(today) ? undefined : showToday}
            />
          )
        }>
        {hasTimeline ? (
          // However many there are, some of the diary stays in view. The empty view ends the last gap.
          <ScrollView
            className="-mb-2 max-h-[45%] shrink-0 grow-0"
            contentContainerClassName="gap-2">
            {notices}
            <View />
          </ScrollView>
        ) : (
          notices
        )}
        {view === 'day' && (
          <DayView {...shown} onBlock={() => openOn(day, 'block')} />
        )}
        {view === 'week' && <WeekView {...shown} />}
        {view === 'month' && <MonthView {...shown} />}
        {view === 'hours' && <HoursView today={today} />}
      </Page>
      {sheets}
    </>
  );
}
