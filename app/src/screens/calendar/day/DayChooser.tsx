import {isPlanDay} from '@physio/contract';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Button,
  Card,
  dayOf,
  DayStrip,
  MonthCalendar,
  monthStart,
  weekStart,
} from '@/components/kit';
import {isCancelled} from './ofDay';
import {DotLegend} from './DotLegend';
import type {ShownDay} from './shownDay';

interface Props extends ShownDay {
  span: 'day' | 'month';
}

/** A week or a month of days. Those with visits have a dot, with workouts a hollow one. */
export function DayChooser({
  span,
  day,
  today,
  month,
  plans,
  onDayChange,
}: Props): ReactElement {
  const {t} = useTranslation('calendar');
  const {visits = []} = month.currentData ?? {};
  const visitDays = visits
    .filter(visit => !isCancelled(visit))
    .map(visit => dayOf(visit.start));
  const visitCount = (date: string): number =>
    visitDays.filter(each => each === date).length;
  const workoutCount = (date: string): number =>
    plans.currentData?.filter(plan => isPlanDay(plan, date)).length ?? 0;

  function describe(date: string): string {
    const count = visitCount(date);
    const workouts = workoutCount(date);
    return [
      count > 0 && t('day.visits', {count}),
      workouts > 0 && t('workouts.count', {count: workouts}),
    ]
      .filter(Boolean)
      .join(', ');
  }

  const choice = {
    today,
    describe,
    value: day,
    onChange: onDayChange,
    isMarked: (date: string) => visitCount(date) > 0,
    isAlsoMarked: (date: string) => workoutCount(date) > 0,
  };
  const pageOf = span === 'day' ? weekStart : monthStart;

  return (
    <Card padding="none" className="px-3.5 pb-2 pt-3">
      {span === 'day' ? (
        <DayStrip {...choice} />
      ) : (
        <MonthCalendar
          {...choice}
          month={day}
          onMonthChange={first =>
            onDayChange(first === monthStart(today) ? today : first)
          }
        />
      )}
      {span === 'month' && <DotLegend />}
      {pageOf(day) !== pageOf(today) && (
        <Button
          variant="ghost"
          label={t('backToToday')}
          onPress={() => onDayChange(today)}
        />
      )}
    </Card>
  );
}
