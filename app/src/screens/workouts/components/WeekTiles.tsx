import dayjs from 'dayjs';
import Check from 'lucide-react-native/icons/check';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import Minus from 'lucide-react-native/icons/minus';
import X from 'lucide-react-native/icons/x';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {
  addDays,
  Badge,
  Card,
  clampDay,
  classes,
  Icon,
  Text,
  weekOf,
  weekStart,
} from '@/components/kit';
import {Pager} from '@/components/kit/days/Pager';
import {toneSurfaces} from '@/components/kit/tones';
import {formatDate, formatLongDate, formatWeekday} from '@/i18n/format';
import {describeDay} from '@/domain/workouts/describe';
import {workoutOn, type TrackedPlan} from '@/domain/workouts/workoutDays';
import {DAY_TONES} from '@/components/workouts/DayBadges';

const ICONS = {
  done: Check,
  missed: X,
  todo: Dumbbell,
  rest: Minus,
};

interface Props {
  plan: TrackedPlan;
  today: string;
}

function Tile({plan, today, date}: Props & {date: string}): ReactElement {
  const {t} = useTranslation(['common', 'sync']);
  const day = workoutOn(plan, date, today);
  const tone = DAY_TONES[day.state];
  const name = [
    formatLongDate(date),
    date === today && t('today'),
    describeDay(day),
    day.unsent && t('sync:status.waiting'),
  ];
  const text = {color: tone, numberOfLines: 1, maxFontSizeMultiplier: 1.2};
  return (
    <View
      accessible
      role="img"
      aria-label={name.filter(Boolean).join(', ')}
      className={classes(
        'flex-1 items-center gap-0.5 rounded-xl border-2 py-1.5',
        day.state === 'rest' ? 'bg-well' : toneSurfaces[tone],
        date === today ? 'border-accent' : 'border-transparent',
      )}>
      <Text variant="tiny" {...text}>
        {formatWeekday(dayjs(date).day(), 'short')}
      </Text>
      <Text variant="strong" {...text}>
        {dayjs(date).date()}
      </Text>
      {day.state === 'partial' ? (
        <Text variant="caption" {...text}>
          {`${day.completed}/${day.total}`}
        </Text>
      ) : (
        <Icon icon={ICONS[day.state]} color={tone} size={16} />
      )}
    </View>
  );
}

/** One week of a plan at a time, starting on the week nearest to today. */
export function WeekTiles({plan, today}: Props): ReactElement {
  const {t} = useTranslation(['workouts', 'common', 'sync']);
  const {startDate, endDate} = plan;
  const [first, setFirst] = useState(() =>
    weekStart(clampDay(today, startDate, plan.archivedOn ?? endDate)),
  );
  const last = addDays(first, 6);
  return (
    <Card role="group" aria-label={t('plan.week')} className="gap-2">
      <Pager
        title={t('plan.weekOf', {date: formatDate(first)})}
        previous={{
          label: t('common:days.previousWeek'),
          disabled: first <= startDate,
          onPress: () => setFirst(addDays(first, -7)),
        }}
        next={{
          label: t('common:days.nextWeek'),
          disabled: last >= endDate,
          onPress: () => setFirst(addDays(first, 7)),
        }}
      />
      <View className="flex-row gap-1">
        {weekOf(first).map(date => (
          <Tile key={date} plan={plan} today={today} date={date} />
        ))}
      </View>
      {plan.unsentDates?.some(date => date >= first && date <= last) && (
        <Badge
          tone="warning"
          label={t('sync:status.waiting')}
          className="self-start"
        />
      )}
    </Card>
  );
}
