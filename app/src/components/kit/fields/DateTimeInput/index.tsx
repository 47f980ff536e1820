import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import dayjs from 'dayjs';
import Calendar from 'lucide-react-native/icons/calendar';
import Clock from 'lucide-react-native/icons/clock';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Platform} from 'react-native';
import {formatClock, formatDateWithYear} from '@/i18n/format';
import {deviceUses24HourClock} from '@/lib/locale';
import {useTheme} from '@/themes';
import {Button} from '../../Button';
import {Sheet} from '../../overlays/Sheet';
import {PickerButton} from '../PickerButton';
import type {DateTimeInputProps} from './types';

const kinds = {
  date: {
    icon: Calendar,
    pattern: 'YYYY-MM-DD',
    show: formatDateWithYear,
    parse: (date: string): Date =>
      dayjs(date || undefined)
        .startOf('day')
        .toDate(),
  },
  time: {
    icon: Clock,
    pattern: 'HH:mm',
    show: formatClock,
    // On a day with no clock change, every time exists.
    parse: (time: string): Date =>
      dayjs(`2001-01-10T${time || '09:00'}`).toDate(),
  },
};

export function DateTimeInput({
  kind,
  label,
  value,
  onChange,
  invalid,
  min,
  max,
  minuteStep,
}: DateTimeInputProps): ReactElement {
  const {t} = useTranslation();
  const {scheme} = useTheme();
  const [open, setOpen] = useState(false);
  const {icon, pattern, show, parse} = kinds[kind];
  const [draft, setDraft] = useState(() => parse(value));
  const options = {
    mode: kind,
    minimumDate: min ? parse(min) : undefined,
    maximumDate: max ? parse(max) : undefined,
    minuteInterval: minuteStep,
  };

  function choose(date: Date): void {
    setOpen(false);
    onChange(dayjs(date).format(pattern));
  }

  /** Android has a dialog of its own. iOS has only the wheels. */
  function openPicker(): void {
    // Wheels that start out of bounds move without reporting it.
    const start = new Date(
      Math.min(
        Math.max(+parse(value), +(options.minimumDate ?? -Infinity)),
        +(options.maximumDate ?? Infinity),
      ),
    );
    if (Platform.OS === 'android') {
      return DateTimePickerAndroid.open({
        ...options,
        value: start,
        is24Hour: deviceUses24HourClock(),
        onValueChange: (_, date) => choose(date),
      });
    }
    setDraft(start);
    setOpen(true);
  }

  return (
    <>
      <PickerButton
        label={label}
        text={value ? show(value) : undefined}
        icon={icon}
        invalid={invalid}
        onPress={openPicker}
      />
      <Sheet open={open} title={label} onClose={() => setOpen(false)}>
        <DateTimePicker
          {...options}
          display="spinner"
          themeVariant={scheme}
          value={draft}
          style={{alignSelf: 'center'}}
          onValueChange={(_, date) => setDraft(date)}
        />
        <Button label={t('done')} onPress={() => choose(draft)} />
      </Sheet>
    </>
  );
}
