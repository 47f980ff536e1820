import {
  memo,
  useEffect,
  useMemo,
  type ReactElement,
  type ReactNode,
} from 'react';
import {useTranslation} from 'react-i18next';
import {Card, dayOf, DayStrip} from '@/components/kit';
import {QueryState} from '@/components/sync/QueryState';
import {keepSuitable} from '@/domain/picker/slotDays';
import {keyOfTimes} from '@/domain/picker/suitableTimes';
import {useMeIfSignedIn} from '@/hooks';
import {useShownDay} from '@/hooks/picker/useShownDay';
import {useSlotDays, type SlotSource} from '@/hooks/picker/useSlotDays';
import {useTimeView} from '@/hooks/picker/useTimeView';
import {EmptyDay} from './EmptyDay';
import {HiddenTimes} from './HiddenTimes';
import {SuitableTimesSetting} from './SuitableTimesSetting';
import {TimeGrid} from './TimeGrid';
import {TimeViewChoice} from './TimeViewChoice';

interface Props extends SlotSource {
  value: string | null;
  onChange: (start: string) => void;
  /** The day to show first. Today unless given. */
  opensOn?: string;
  /** Stands under the news that no suitable time is left. */
  whenFull?: ReactNode;
  /** The chosen time is no longer on offer. */
  onVanish?: (start: string) => void;
}

// One element for good, so that a change of day does not redraw it.
const SUITABLE_TIMES = <SuitableTimesSetting />;

/** A week of days and one day's free times. Give it a `key` for each service. */
export const SlotPicker = memo(function SlotPicker({
  value,
  onChange,
  onVanish,
  opensOn,
  whenFull,
  ...source
}: Props): ReactElement {
  const {t} = useTranslation('search');
  const isPatient = useMeIfSignedIn()?.role === 'patient';
  const loaded = useSlotDays(source);
  const {days: allDays, today, lastDay, isLoaded, query, loadRest} = loaded;
  const {view, hasOwn, times, setView} = useTimeView();
  const days = useMemo(() => keepSuitable(allDays, times), [allDays, times]);
  const {day, isPending, needsMore, show, showWeekOf} = useShownDay(
    loaded,
    days,
    keyOfTimes(times),
    opensOn,
  );

  useEffect(() => {
    if (needsMore) loadRest?.();
  }, [needsMore, loadRest]);

  const hasVanished =
    value !== null &&
    isLoaded(dayOf(value)) &&
    !allDays.get(dayOf(value))?.some(slot => slot.start === value);
  useEffect(() => {
    if (hasVanished) onVanish?.(value);
  }, [hasVanished, value, onVanish]);

  function describe(each: string): string | undefined {
    if (each < today || each > lastDay) return undefined;
    if (!isLoaded(each)) return t('picker.notLoaded');
    return t('picker.count', {count: days.get(each)?.length ?? 0});
  }

  const slots = days.get(day);
  const hiddenCount = (allDays.get(day)?.length ?? 0) - (slots?.length ?? 0);
  const hidesDays = days.size < allDays.size;
  return (
    <Card className="gap-1.5">
      <DayStrip
        value={day}
        today={today}
        min={today}
        max={lastDay}
        isMarked={each => days.has(each)}
        isDimmed={each => isLoaded(each) && !days.has(each)}
        describe={describe}
        onChange={show}
        onWeekChange={showWeekOf}
      />
      <TimeViewChoice hasOwn={hasOwn} value={view} onChange={setView} />
      <QueryState query={{...query, currentData: isPending ? undefined : day}}>
        {() => (
          <>
            {slots ? (
              <TimeGrid
                slots={slots}
                offsets={loaded.offsets}
                value={value}
                onChange={onChange}
              />
            ) : (
              <EmptyDay
                day={day}
                days={days}
                filtered={hidesDays}
                onDay={show}
              />
            )}
            {days.size === 0 && whenFull}
            {(hiddenCount > 0 || hidesDays) && (
              <HiddenTimes
                count={hiddenCount}
                onShowAll={() => setView('any')}
              />
            )}
          </>
        )}
      </QueryState>
      {isPatient && SUITABLE_TIMES}
    </Card>
  );
});
