import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Badge, Card, classes, Text, Touchable} from '@/components/kit';
import {describeEntry, describeLoad} from '@/domain/calendar/describeEntry';
import type {DiaryDay} from '@/domain/calendar/diaryDay';
import {formatLongDate, formatTimeRange, joinParts} from '@/i18n/format';
import type {OnEntryPress} from './EntryBox';
import {surfaceOf} from './entryLook';
import {Hatching} from './Hatching';

interface Props {
  day: DiaryDay;
  /** Names the day, for a list of several. */
  titled?: boolean;
  onPress: OnEntryPress;
}

/** A day's entries as rows that grow with their text. */
export function DayList({
  day,
  titled = false,
  onPress,
}: Props): ReactElement | null {
  const {t} = useTranslation('calendar');
  const date = formatLongDate(day.day);
  if (!titled && day.entries.length === 0) return null;
  return (
    <Card role="region" aria-label={t('day.agenda', {date})} className="gap-2">
      {titled && (
        <View>
          <Text role="heading" aria-level={2} variant="strong">
            {date}
          </Text>
          <Text variant="label">{describeLoad([day])}</Text>
        </View>
      )}
      {day.entries.map((entry, index) => {
        const words = describeEntry(entry);
        return (
          <Touchable
            key={index}
            className={classes(
              'min-h-11 gap-0.5 overflow-hidden rounded-xl px-3 py-2',
              surfaceOf(entry),
            )}
            onPress={() => onPress(entry, entry.start)}>
            {entry.kind === 'busy' && <Hatching />}
            <Text variant={entry.kind === 'free' ? 'body' : 'strong'}>
              {words.title}
            </Text>
            <Text variant="detail">
              {joinParts(
                formatTimeRange(entry.start, entry.end),
                ...words.facts,
              )}
            </Text>
            {words.flags.length > 0 && (
              <View className="flex-row flex-wrap gap-1">
                {words.flags.map(flag => (
                  <Badge key={flag.label} className="max-w-full" {...flag} />
                ))}
              </View>
            )}
          </Touchable>
        );
      })}
    </Card>
  );
}
