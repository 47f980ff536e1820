import {DAY_PARTS, type ClockOffset} from '@physio/contract';
import {useId, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import useLatestCallback from 'use-latest-callback';
import {Text} from '@/components/kit';
import {
  formatStartTime,
  offsetAt,
  practiceTime,
} from '@/domain/picker/practiceClock';
import type {Slot} from '@/domain/picker/slotDays';
import {BestMark, DayTimes, TimeTile} from './TimeTile';

// "14:30" fits four to a row; "10:15 AM" and "Thu 09:00" need a third of it.
const SHORT_LABEL_CHARS = 5;

interface Props {
  slots: readonly Slot[];
  offsets: readonly ClockOffset[];
  value: string | null;
  onChange: (start: string) => void;
}

/** One day's times, under morning, afternoon and evening. */
export function TimeGrid({
  slots,
  offsets,
  value,
  onChange,
}: Props): ReactElement {
  const {t} = useTranslation('search');
  // One handler for every day, so that a change of day redraws only the tiles that differ.
  const choose = useLatestCallback((place: number) => {
    const slot = slots[place];
    if (slot) onChange(slot.start);
  });

  const legendId = useId();
  const tiles = slots.map(({start, part, isBest}, place) => ({
    start,
    part,
    isBest,
    place,
    time: formatStartTime(start),
    practiceTime: practiceTime(start, offsetAt(offsets, start)),
  }));
  const isWide = tiles.some(
    tile =>
      Math.max(tile.time.length, tile.practiceTime?.length ?? 0) >
      SHORT_LABEL_CHARS,
  );
  const parts = DAY_PARTS.filter(part => slots.some(s => s.part === part));

  return (
    <View className="gap-2.5">
      {tiles.some(tile => tile.practiceTime !== undefined) && (
        <Text variant="caption">{t('picker.twoClocks')}</Text>
      )}
      <DayTimes value={tiles}>
        {parts.map(part => (
          <View key={part} className="gap-1.5">
            <Text variant="label">{t(`dayPart.${part}`)}</Text>
            <View
              role="radiogroup"
              aria-label={t(`dayPart.${part}`)}
              className="-m-1 flex-row flex-wrap">
              {tiles
                .filter(tile => tile.part === part)
                .map(tile => (
                  <TimeTile
                    key={tile.place}
                    place={tile.place}
                    twoClocks={tile.practiceTime !== undefined}
                    wide={isWide}
                    selected={tile.start === value}
                    bestLegendId={tile.isBest ? legendId : undefined}
                    onPress={choose}
                  />
                ))}
            </View>
          </View>
        ))}
      </DayTimes>
      {tiles.some(tile => tile.isBest) && (
        <View className="flex-row items-center gap-2">
          <BestMark />
          <Text id={legendId} variant="caption" className="flex-1">
            {t('picker.best')}
          </Text>
        </View>
      )}
    </View>
  );
}
