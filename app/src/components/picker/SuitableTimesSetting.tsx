import CalendarHeart from 'lucide-react-native/icons/calendar-heart';
import {memo, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Divider, ListRow, Sheet} from '@/components/kit';
import {describeTimes} from '@/domain/picker/describeTimes';
import {useSuitableTimes} from '@/hooks/picker/useSuitableTimes';
import {SuitableTimesForm} from './SuitableTimesForm';

interface SheetProps {
  open: boolean;
  onClose: () => void;
}

export function SuitableTimesSheet({open, onClose}: SheetProps): ReactElement {
  const {t} = useTranslation('search');
  return (
    <Sheet
      tall
      open={open}
      title={t('suitable.title')}
      message={t('suitable.message')}
      onClose={onClose}>
      <SuitableTimesForm onSaved={onClose} />
    </Sheet>
  );
}

/** The last row of a card: the patient's times, and the way to change them. */
export const SuitableTimesSetting = memo(
  function SuitableTimesSetting(): ReactElement {
    const {t} = useTranslation('search');
    const times = useSuitableTimes();
    const [open, setOpen] = useState(false);
    return (
      <View className="-mb-2.5 mt-1.5">
        <Divider />
        <ListRow
          icon={CalendarHeart}
          label={t('suitable.title')}
          detail={describeTimes(times)}
          onPress={() => setOpen(true)}
        />
        <SuitableTimesSheet open={open} onClose={() => setOpen(false)} />
      </View>
    );
  },
);
