import {useIsFocused} from '@react-navigation/native';
import {useMemo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {addDays, Card, Pager, weekOf} from '@/components/kit';
import {QueryState} from '@/components/sync/QueryState';
import {describeLoad} from '@/domain/calendar/describeEntry';
import {isClosed} from '@/domain/calendar/diaryDay';
import {clockMinutes} from '@/domain/calendar/timeline';
import {formatDayAndMonth} from '@/i18n/format';
import {useWholeWidth} from '@/lib/wholeWidth';
import {DayList} from './DayList';
import {useDiaryDays, type ShownDiary} from './shownDiary';
import {Timeline, type Scale} from './Timeline';
import {WeekHeader} from './WeekHeader';

const SCALE: Scale = {pointsPerMin: 1.2, isWide: false};
const LEAD_MIN = 180;

export function WeekView(shown: ShownDiary): ReactElement {
  const {t} = useTranslation(['common', 'calendar']);
  const {day, today, now, query, toScale, show, onEntryPress} = shown;
  const dates = weekOf(day);
  const week = useDiaryDays(shown, dates);
  const working = useMemo(() => {
    const open = week.filter(each => !isClosed(each));
    return open.length > 0 ? open : week;
  }, [week]);
  const isFocused = useIsFocused();
  useWholeWidth(toScale && isFocused);

  const turn = (
    weeks: number,
    label: string,
  ): {label: string; disabled: boolean; onPress: () => void} => ({
    label,
    disabled: false,
    onPress: () => show({date: addDays(day, 7 * weeks)}),
  });

  return (
    <>
      <Card padding="none" className="px-2 py-1.5">
        <Pager
          title={t('format.dateRange', {
            from: formatDayAndMonth(dates[0]!),
            to: formatDayAndMonth(dates[6]!),
          })}
          detail={week.length > 0 ? describeLoad(week) : undefined}
          previous={turn(-1, t('days.previousWeek'))}
          next={turn(1, t('days.nextWeek'))}
        />
      </Card>
      <QueryState query={query}>
        {() =>
          toScale ? (
            <Timeline
              days={working}
              scale={SCALE}
              now={now}
              opening={{
                minute: dates.includes(today)
                  ? clockMinutes(now) - LEAD_MIN
                  : undefined,
                key: 'once',
              }}
              header={() => (
                <WeekHeader
                  days={working}
                  today={today}
                  onPress={date => show({date, view: 'day'})}
                />
              )}
              onPress={onEntryPress}
              onRefresh={query.refetch}
            />
          ) : (
            working.map(each => (
              <DayList
                key={each.day}
                titled
                day={each}
                onPress={onEntryPress}
              />
            ))
          )
        }
      </QueryState>
    </>
  );
}
