import type {Stretch} from '@physio/contract';
import Plus from 'lucide-react-native/icons/plus';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useWindowDimensions, View} from 'react-native';
import {Icon, Text, Touchable} from '@/components/kit';
import {formatTime} from '@/i18n/format';
import {deviceUses24HourClock} from '@/lib/locale';
import {formatStartTime} from '@/domain/picker/practiceClock';
import {formatEndTime, timeOn} from '@/domain/calendar/wallClock';
import type {AgendaEntry} from './agenda';
import {BlockRow} from './BlockRow';
import {VisitList} from './VisitList';

// Wide enough for "14:30", or for "12:30 PM".
const timeColumn = (): number => (deviceUses24HourClock() ? 46 : 62);

interface Props {
  day: string;
  entry: AgendaEntry;
  onBlock: (stretch: Stretch) => void;
}

export function AgendaRow({day, entry, onBlock}: Props): ReactElement {
  const {t} = useTranslation('calendar');
  const {fontScale} = useWindowDimensions();
  const {start, end} = entry;
  const until = formatEndTime(timeOn(day, end));

  return (
    <View className="flex-row flex-wrap">
      <View className="pr-1 pt-3" style={{minWidth: timeColumn() * fontScale}}>
        <Text variant="caption" color="ink">
          {formatStartTime(start)}
        </Text>
        {entry.kind !== 'free' && (
          <Text variant="caption">{formatTime(end)}</Text>
        )}
      </View>
      <View className="min-w-48 flex-1">
        {entry.kind === 'visit' && (
          <VisitList hideTime visits={[entry.visit]} viewer="specialist" />
        )}
        {entry.kind === 'block' && <BlockRow block={entry.block} />}
        {entry.kind === 'free' && (
          <Touchable
            aria-label={t('day.blockFree', {
              start: formatStartTime(start),
              end: until,
            })}
            className="min-h-11 flex-row items-center gap-2 rounded-2xl border border-dashed border-line px-3.5 py-2"
            onPress={() => onBlock({start, end})}>
            <Text variant="detail" className="flex-1">
              {t('day.freeUntil', {time: until})}
            </Text>
            <Icon icon={Plus} color="muted" size={18} />
          </Touchable>
        )}
      </View>
    </View>
  );
}
