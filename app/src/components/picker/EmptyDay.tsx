import {limits} from '@physio/contract';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button, Text} from '@/components/kit';
import {formatDate} from '@/i18n/format';
import {firstFreeDay, type SlotDays} from '@/domain/picker/slotDays';

interface Props {
  day: string;
  days: SlotDays;
  /** A filter is on, so the diary itself may not be full. */
  filtered: boolean;
  onDay: (day: string) => void;
}

/** Leads from a day without times to the next one that has some. */
export function EmptyDay({day, days, filtered, onDay}: Props): ReactElement {
  const {t} = useTranslation('search');
  const next = firstFreeDay(days, day);
  const offered = next ?? [...days.keys()].at(-1);
  const extent = next ? 'Day' : offered ? 'From' : 'All';
  return (
    <View className="items-center gap-3 py-4">
      <Text variant="detail" className="text-center">
        {t(`picker.${filtered ? 'unsuited' : 'empty'}${extent}`, {
          count: limits.bookingHorizonDays,
        })}
      </Text>
      {offered !== undefined && (
        <Button
          variant="tinted"
          label={t(next ? 'picker.nextFree' : 'picker.lastFree', {
            date: formatDate(offered),
          })}
          onPress={() => onDay(offered)}
        />
      )}
    </View>
  );
}
