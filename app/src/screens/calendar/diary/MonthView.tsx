import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {
  addDays,
  Card,
  ListRow,
  MonthCalendar,
  monthStart,
  Text,
} from '@/components/kit';
import {QueryState} from '@/components/sync/QueryState';
import {describeLoad} from '@/domain/calendar/describeEntry';
import {formatLongDate} from '@/i18n/format';
import {MonthDay} from './MonthDay';
import {useDiaryDays, type ShownDiary} from './shownDiary';

function datesOfMonth(day: string): string[] {
  const [first, next] = [monthStart(day), monthStart(day, 1)];
  return Array.from({length: 31}, (_, index) => addDays(first, index)).filter(
    date => date < next,
  );
}

export function MonthView(shown: ShownDiary): ReactElement {
  const {t} = useTranslation('calendar');
  const {day, today, query, toScale, show} = shown;
  const days = useDiaryDays(shown, datesOfMonth(day));
  const openDay = (date: string): void => show({date, view: 'day'});

  return (
    <>
      <Card padding="none" className="gap-2 px-3.5 py-2">
        <MonthCalendar
          month={day}
          value={day}
          detail={days.length > 0 ? describeLoad(days) : undefined}
          onChange={openDay}
          onMonthChange={first =>
            show({date: first === monthStart(today) ? today : first})
          }
          renderDay={date => (
            <MonthDay
              date={date}
              day={days.find(each => each.day === date)}
              today={today}
              selected={date === day}
              onPress={() => openDay(date)}
            />
          )}>
          {toScale
            ? undefined
            : days.map(each => (
                <ListRow
                  key={each.day}
                  label={formatLongDate(each.day)}
                  detail={describeLoad([each])}
                  onPress={() => openDay(each.day)}
                />
              ))}
        </MonthCalendar>
        {toScale && (
          <Text aria-hidden variant="caption" className="pb-1 text-center">
            {t('diary.monthLegend')}
          </Text>
        )}
      </Card>
      <QueryState query={query} />
    </>
  );
}
