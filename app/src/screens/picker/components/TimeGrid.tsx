import {DAY_PARTS, type ClockOffset} from '@physio/contract';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {ChoiceTile, Text, classes} from '@/components';
import {
  formatStartTime,
  offsetAt,
  practiceTime,
  practiceTimeNote,
} from '../practiceClock';
import type {Slot} from '../slotDays';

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
  const tiles = slots.map(({start, part}) => {
    const offsetMin = offsetAt(offsets, start);
    const label = formatStartTime(start);
    const note = practiceTimeNote(start, offsetMin);
    const name = note === undefined ? label : `${label}, ${note}`;
    return {start, part, label, name, detail: practiceTime(start, offsetMin)};
  });
  const isWide = tiles.some(
    ({label, detail = ''}) =>
      Math.max(label.length, detail.length) > SHORT_LABEL_CHARS,
  );
  const parts = DAY_PARTS.filter(part => slots.some(s => s.part === part));

  return (
    <View className="gap-2.5">
      {parts.map(part => (
        <View key={part} className="gap-1.5">
          <Text variant="label">{t(`dayPart.${part}`)}</Text>
          <View
            role="radiogroup"
            aria-label={t(`dayPart.${part}`)}
            className="-m-1 flex-row flex-wrap">
            {tiles
              .filter(tile => tile.part === part)
              .map(({start, label, name, detail}) => (
                <View
                  key={start}
                  className={classes(
                    'p-1',
                    isWide ? 'min-w-[33.3%]' : 'min-w-[25%]',
                  )}>
                  <ChoiceTile
                    label={label}
                    detail={detail}
                    aria-label={name}
                    selected={start === value}
                    onPress={() => onChange(start)}
                  />
                </View>
              ))}
          </View>
        </View>
      ))}
      {tiles.some(tile => tile.detail !== undefined) && (
        <Text variant="caption">{t('picker.twoClocks')}</Text>
      )}
    </View>
  );
}
