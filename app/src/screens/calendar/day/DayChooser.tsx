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
import {useMe} from '@/hooks';
import {agendaFor, isCancelled, timeOffOn} from './agenda';
import {DotLegend} from './DotLegend';
import type {ShownDay} from './shownDay';

interface Props extends ShownDay {
  span: 'day' | 'month';
}

/** A week or a month of days. Those with visits have a dot, with workouts a hollow one; days off are grey. */
export function DayChooser({
  span,
  day,
  today,
  month,
  plans,
  onDayChange,
}: Props): ReactElement {
  const {t} = useTranslation('calendar');
  const {visits = [], timeOff = []} = month.currentData ?? {};
  const visitDays = visits
    .filter(visit => !isCancelled(visit))
    .map(visit => dayOf(visit.start));
  const visitCount = (date: string): number =>
    visitDays.filter(each => each === date).length;
  const isOff = (date: string): boolean => timeOffOn(date, timeOff).length > 0;
  const diary = useMe().role === 'specialist' ? month.currentData : undefined;
  const isClosed = (date: string): boolean =>
    diary !== undefined &&
    date > today &&
    visitCount(date) === 0 &&
    agendaFor(date, {...diary, visits: []}, 0).length === 0;
  const workoutCount = (date: string): number =>
    plans.currentData?.filter(plan => isPlanDay(plan, date)).length ?? 0;

  function describe(date: string): string {
    const count = visitCount(date);
    const workouts = workoutCount(date);
    return [
      count > 0 && t('day.visits', {count}),
      workouts > 0 && t('workouts.count', {count: workouts}),
      isOff(date) ? t('timeOff.title') : isClosed(date) && t('hours.closed'),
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
    isDimmed: (date: string) => isOff(date) || isClosed(date),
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
