import Ban from 'lucide-react-native/icons/ban';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import ClockPlus from 'lucide-react-native/icons/clock-plus';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Card, Icon, Text, Touchable, type Glyph} from '@/components/kit';
import type {Diary} from '@/domain/calendar/diaryDay';
import {useSheetFor} from '@/hooks/calendar/useSheetFor';
import {ExtraHoursSheet} from '../hours/ExtraHoursSheet';
import {useTakeDayOff} from '../timeOff/useTakeDayOff';

interface ActionProps {
  icon: Glyph;
  label: string;
  disabled?: boolean;
  onPress: () => void;
}

function Action({icon, label, ...press}: ActionProps): ReactElement {
  return (
    <Touchable
      className="min-h-14 grow items-center justify-center gap-1 rounded-xl p-1.5"
      {...press}>
      <Icon icon={icon} color="accentText" />
      <Text variant="label" color="accentText">
        {label}
      </Text>
    </Touchable>
  );
}

interface Props {
  day: string;
  today: string;
  diary: Diary;
  /** False hides the buttons, but lets an open sheet finish. */
  available: boolean;
  onBlock: () => void;
}

export function DayActions({
  day,
  today,
  diary,
  available,
  onBlock,
}: Props): ReactElement {
  const {t} = useTranslation('calendar');
  const extraSheet = useSheetFor<string>();
  const dayOff = useTakeDayOff(day, diary);

  return (
    <>
      {available && (
        <Card padding="tight" className="flex-row flex-wrap">
          <Action icon={Ban} label={t('block.add')} onPress={onBlock} />
          <Action
            icon={ClockPlus}
            label={t('extra.title')}
            onPress={() => extraSheet.show(day)}
          />
          <Action
            icon={CalendarOff}
            label={t('timeOff.takeDay')}
            disabled={dayOff.busy}
            onPress={dayOff.take}
          />
        </Card>
      )}
      {extraSheet.props && (
        <ExtraHoursSheet
          key={extraSheet.key}
          today={today}
          {...extraSheet.props}
        />
      )}
      {dayOff.sheet}
    </>
  );
}
