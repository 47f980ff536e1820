import {
  createContext,
  useContext,
  type ReactElement,
  type ReactNode,
} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Calendar, type DateData} from 'react-native-calendars';
import {formatMonth, formatWeekday} from '@/i18n/format';
import {Text} from '../Text';
import {DayButton, type DayChoice} from './DayButton';
import {FIRST_WEEKDAY, monthStart, WEEKDAYS} from './days';
import {Pager} from './Pager';

const THEME = {calendarBackground: 'transparent', weekVerticalMargin: 2};
const FLUSH = {paddingLeft: 0, paddingRight: 0};

type RenderDay = (day: string) => ReactElement;

// The library memoises its cells, so what they draw reaches them through a context.
const RenderDayContext = createContext<RenderDay | null>(null);

function Cell({date}: {date?: DateData}): ReactElement | null {
  const renderDay = useContext(RenderDayContext);
  return renderDay && date ? renderDay(date.dateString) : null;
}

function WeekdayNames(): ReactElement {
  return (
    <View aria-hidden className="flex-row pb-1">
      {WEEKDAYS.map(weekday => (
        <Text
          key={weekday}
          variant="caption"
          numberOfLines={1}
          maxFontSizeMultiplier={1.4}
          className="flex-1 text-center">
          {formatWeekday(weekday, 'short')}
        </Text>
      ))}
    </View>
  );
}

interface Props extends DayChoice {
  /** Any day of the month to show. */
  month: string;
  /** Gets the first day of the month that an arrow turned to. */
  onMonthChange: (month: string) => void;
  /** A line under the month's name. */
  detail?: string;
  /** Draws a day in place of the usual button. It must have the role `radio`. */
  renderDay?: RenderDay;
  /** Shown in place of the grid. */
  children?: ReactNode;
}

export function MonthCalendar({
  month,
  onMonthChange,
  detail,
  renderDay,
  children,
  ...choice
}: Props): ReactElement {
  const {t} = useTranslation();
  const {min, max} = choice;
  const first = monthStart(month);
  const next = monthStart(month, 1);
  return (
    <View className="gap-2">
      <Pager
        title={formatMonth(first)}
        detail={detail}
        previous={{
          label: t('days.previousMonth'),
          disabled: min !== undefined && min >= first,
          onPress: () => onMonthChange(monthStart(month, -1)),
        }}
        next={{
          label: t('days.nextMonth'),
          disabled: max !== undefined && max < next,
          onPress: () => onMonthChange(next),
        }}
      />
      {children ?? (
        <View role="radiogroup" aria-label={t('days.group')} className="-mx-2">
          <RenderDayContext
            value={renderDay ?? (day => <DayButton day={day} {...choice} />)}>
            <Calendar
              hideExtraDays
              initialDate={first}
              firstDay={FIRST_WEEKDAY}
              customHeader={WeekdayNames}
              dayComponent={Cell}
              theme={THEME}
              style={FLUSH}
            />
          </RenderDayContext>
        </View>
      )}
    </View>
  );
}
