import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useGetBookabilityQuery} from '@/api';
import {useOpenTab} from '@/navigation/routes';
import {EmptyDay} from './EmptyDay';
import type {ShownDay} from './shownDay';

export function EmptyWorkDay(shown: ShownDay): ReactElement {
  const {day, today} = shown;
  const {t} = useTranslation('calendar');
  const openTab = useOpenTab();
  const noHours = useGetBookabilityQuery({}).currentData?.obstacles.includes(
    'no_hours',
  );
  const closed = day === today ? 'day.noTimeLeft' : 'day.noWorkingTime';
  const firstStep = noHours && {
    message: t('day.noHours'),
    otherwise: {
      label: t('day.setHours'),
      onPress: () => openTab('Calendar', {date: day, view: 'hours'}),
    },
  };
  return (
    <EmptyDay
      shown={shown}
      {...firstStep}
      title={t(day < today || noHours ? 'day.noVisits' : closed)}
    />
  );
}
