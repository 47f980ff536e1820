import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Icon, Text, Touchable} from '@/components/kit';
import {describeEntry} from '@/domain/calendar/describeEntry';
import type {DiaryEntry} from '@/domain/calendar/diaryDay';
import {formatStartTime} from '@/domain/picker/practiceClock';

interface Props {
  entry: DiaryEntry;
  onPress: () => void;
}

/** Names the next patient when their visit lies too far down the day to be in view. */
export function NextPatientRow({entry, onPress}: Props): ReactElement {
  const {t} = useTranslation('calendar');
  return (
    <Touchable
      className="min-h-11 flex-row items-center gap-2 border-b border-neutral-soft bg-card px-3.5"
      onPress={onPress}>
      <Text
        variant="detail"
        color="ink"
        weight="medium"
        numberOfLines={1}
        className="flex-1">
        {t('diary.next', {
          name: describeEntry(entry).title,
          time: formatStartTime(entry.start),
        })}
      </Text>
      <Icon icon={ChevronRight} color="muted" />
    </Touchable>
  );
}
