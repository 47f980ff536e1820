import CalendarDays from 'lucide-react-native/icons/calendar-days';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useGetBookabilityQuery} from '@/api';
import {EmptyState} from '@/components/kit';
import type {DiaryDay} from '@/domain/calendar/diaryDay';
import {useNextVisitButton} from '../day/useNextVisitButton';
import type {ShownDiary} from './shownDiary';

export function NoWorkingTime({
  current,
  day,
  today,
  query,
  show,
}: ShownDiary & {current: DiaryDay}): ReactElement | null {
  const {t} = useTranslation('calendar');
  const noHours = useGetBookabilityQuery({}).currentData?.obstacles.includes(
    'no_hours',
  );
  const next = useNextVisitButton({
    day,
    month: query,
    onDayChange: date => show({date}),
  });
  // The row of the time off says it.
  if (current.timeOff.length > 0) return null;
  return (
    <EmptyState
      icon={CalendarDays}
      title={t(day < today || noHours ? 'day.noVisits' : 'day.noWorkingTime')}
      message={noHours ? t('day.noHours') : undefined}
      action={
        noHours
          ? {label: t('day.setHours'), onPress: () => show({view: 'hours'})}
          : next
      }
    />
  );
}
