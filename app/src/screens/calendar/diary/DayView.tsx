import {useMemo, type ReactElement} from 'react';
import {Card, DayStrip, weekOf} from '@/components/kit';
import {QueryState} from '@/components/sync/QueryState';
import {describeLoad} from '@/domain/calendar/describeEntry';
import type {DiaryDay} from '@/domain/calendar/diaryDay';
import {clockMinutes} from '@/domain/calendar/timeline';
import {useForegroundCount} from '@/hooks/useForegroundCount';
import {DayExtras} from './DayExtras';
import {DayList} from './DayList';
import {NextPatientRow} from './NextPatientRow';
import {NoWorkingTime} from './NoWorkingTime';
import {PageScroll} from './PageScroll';
import {useDiaryDays, type ShownDiary} from './shownDiary';
import {Timeline, type Scale} from './Timeline';

const SCALE: Scale = {pointsPerMin: 1.6, isWide: true};
/** Shown above the present, so that the visit under way is in view. */
const LEAD_MIN = 45;

interface Props extends ShownDiary {
  onBlock: () => void;
}

export function DayView({onBlock, ...shown}: Props): ReactElement {
  const {day, today, now, query, toScale, show, onEntryPress} = shown;
  const week = useDiaryDays(shown, weekOf(day));
  const days = useMemo(
    () => week.filter(each => each.day === day),
    [week, day],
  );
  const [current] = days;
  const foregrounds = useForegroundCount();
  const on = (date: string): DiaryDay[] =>
    week.filter(each => each.day === date);

  const strip = (
    <Card padding="none" className="px-3.5 pb-1 pt-2">
      <DayStrip
        value={day}
        today={today}
        detail={current && describeLoad(days)}
        describe={date => current && describeLoad(on(date))}
        isMarked={date => on(date).some(each => each.visitCount > 0)}
        isDimmed={date =>
          on(date).some(each => each.hours.length + each.visitCount === 0)
        }
        onChange={date => show({date})}
      />
    </Card>
  );
  if (!current || !query.currentData)
    return (
      <>
        {strip}
        <QueryState query={query} />
      </>
    );

  const rest = (
    <DayExtras
      shown={shown}
      diary={query.currentData}
      current={current}
      onBlock={onBlock}
    />
  );
  const hasEntries =
    current.entries.some(entry => entry.kind !== 'busy') ||
    current.hours.length > 0;
  if (!toScale || !hasEntries) {
    const list = (
      <>
        {hasEntries ? (
          <DayList day={current} onPress={onEntryPress} />
        ) : (
          <NoWorkingTime {...shown} current={current} />
        )}
        {rest}
      </>
    );
    return (
      <>
        {strip}
        <QueryState query={query} />
        {toScale ? (
          <PageScroll onRefresh={query.refetch}>{list}</PageScroll>
        ) : (
          list
        )}
      </>
    );
  }

  const coming = current.entries.find(
    entry => entry.kind === 'visit' && Date.parse(entry.start) > now,
  );
  const openAt = day === today ? now : coming?.start;
  return (
    <>
      {strip}
      <QueryState query={query} />
      <Timeline
        days={days}
        scale={SCALE}
        now={now}
        opening={{
          minute:
            openAt === undefined ? undefined : clockMinutes(openAt) - LEAD_MIN,
          key: `${day} ${foregrounds}`,
        }}
        header={lastInView =>
          day === today &&
          coming &&
          clockMinutes(coming.start) + LEAD_MIN > lastInView && (
            <NextPatientRow
              entry={coming}
              onPress={() => onEntryPress(coming, coming.start)}
            />
          )
        }
        onPress={onEntryPress}
        onRefresh={query.refetch}>
        {rest}
      </Timeline>
    </>
  );
}
