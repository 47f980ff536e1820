import {limits, MINUTE_MS} from '@physio/contract';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {
  addDays,
  ChipGroup,
  dayOf,
  DayStrip,
  Text,
  TextField,
  TimeField,
} from '@/components/kit';
import {diaryDay, freeStarts} from '@/domain/calendar/diaryDay';
import {minutesOf} from '@/domain/calendar/stretches';
import {formatStartTime} from '@/domain/picker/practiceClock';
import {useServerNow} from '@/hooks';
import type {VisitTime} from '@/hooks/calendar/useVisitTime';
import {ClockNote} from '../ClockNote';

/** Any other minute can be typed. */
const MOST_STARTS = 12;

/** A day, its free starts, and fields for any other minute or length. */
export function VisitTimeFields({time}: {time: VisitTime}): ReactElement {
  const {t} = useTranslation('calendar');
  const now = useServerNow(MINUTE_MS);
  const today = dayOf(now);
  const {typed, wanted, diary, errors} = time;
  const minutes = wanted ? minutesOf(wanted) : limits.minDurationMin;
  const startsOn = (day: string): string[] =>
    diary ? freeStarts(diaryDay(day, diary, now), minutes) : [];
  const starts = startsOn(typed.day);
  const every = Math.ceil(starts.length / MOST_STARTS);

  return (
    <>
      <ClockNote clock="device" />
      <DayStrip
        value={typed.day}
        today={today}
        min={today}
        max={addDays(today, limits.specialistHorizonDays - 1)}
        isDimmed={day => diary !== undefined && startsOn(day).length === 0}
        describe={day =>
          diary && t('booking.freeTimes', {count: startsOn(day).length})
        }
        onChange={day => time.change({day})}
      />
      {starts.length > 0 ? (
        <ChipGroup
          label={t('booking.free')}
          options={starts
            .filter((_, index) => index % every === 0)
            .map(value => ({value, label: formatStartTime(value)}))}
          value={wanted?.start}
          onChange={time.choose}
        />
      ) : (
        diary && <Text variant="detail">{t('booking.noneFree')}</Text>
      )}
      <View className="flex-row flex-wrap gap-2">
        <TimeField
          className="min-w-32 flex-1 web:min-w-min"
          label={t('booking.start')}
          minuteStep={1}
          value={typed.time}
          error={errors.time}
          onChange={chosen => time.change({time: chosen})}
        />
        <View className="min-w-32 flex-1">
          <TextField
            label={t('booking.length')}
            inputMode="numeric"
            value={time.length}
            error={errors.length}
            onChange={length => time.change({length})}
          />
        </View>
      </View>
    </>
  );
}
