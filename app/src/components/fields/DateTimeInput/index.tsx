import dayjs from 'dayjs';
import Calendar from 'lucide-react-native/icons/calendar';
import Clock from 'lucide-react-native/icons/clock';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import DatePicker from 'react-native-date-picker';
import {formatClock, formatDateWithYear} from '@/i18n/format';
import {deviceLocale} from '@/lib/locale';
import {useTheme} from '@/themes';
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
  return (
    <>
      <PickerButton
        label={label}
        text={value ? show(value) : undefined}
        icon={icon}
        invalid={invalid}
        onPress={() => setOpen(true)}
      />
      <DatePicker
        modal
        open={open}
        mode={kind}
        title={label}
        theme={scheme}
        locale={deviceLocale()}
        date={parse(value)}
        minimumDate={min ? parse(min) : undefined}
        maximumDate={max ? parse(max) : undefined}
        minuteInterval={minuteStep}
        confirmText={t('done')}
        cancelText={t('cancel')}
        onCancel={() => setOpen(false)}
        onConfirm={date => {
          setOpen(false);
          onChange(dayjs(date).format(pattern));
        }}
      />
    </>
  );
}
