import type {Appointment} from '@physio/contract';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {EmptyState, type ButtonProps} from '@/components';
import {formatDate} from '@/i18n/format';
import {useNextVisitDay} from '../useMonth';

interface Props {
  day: string;
  /** Those of the day's month. */
  visits: readonly Appointment[];
  onDayChange: (day: string) => void;
  title: string;
  message?: string;
  /** Offered when no later day has a visit. */
  otherwise?: ButtonProps;
}

export function EmptyDay({
  day,
  visits,
  onDayChange,
  otherwise,
  ...texts
}: Props): ReactElement {
  const {t} = useTranslation('calendar');
  const next = useNextVisitDay(day, visits);
  const action = next
    ? {
        label: t('day.nextVisit', {date: formatDate(next)}),
        onPress: () => onDayChange(next),
      }
    : otherwise;
  return <EmptyState icon={CalendarDays} action={action} {...texts} />;
}
