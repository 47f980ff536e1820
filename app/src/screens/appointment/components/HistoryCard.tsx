import type {Appointment, AppointmentEvent, AppRole} from '@physio/contract';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useGetHistoryInfiniteQuery} from '@/api';
import {Section, ShortList, Text} from '@/components/kit';
import {QueryState} from '@/components/sync/QueryState';
import {otherPartyName} from '@/domain/appointment/parties';
import {formatStart} from '@/domain/picker/practiceClock';
import {usePagedRows} from '@/hooks';

interface Props {
  appointment: Appointment;
  viewer: AppRole;
}

export function HistoryCard({appointment, viewer}: Props): ReactElement {
  const {t} = useTranslation('appointment');
  const history = useGetHistoryInfiniteQuery(appointment.id);
  const rows = usePagedRows(history);

  function who({by}: AppointmentEvent): string {
    if (by === viewer) return t('history.you');
    if (by === 'admin' || by === 'system') return t(`history.${by}`);
    return otherPartyName(appointment, viewer);
  }

  function what({kind, fromStart, toStart}: AppointmentEvent): string {
    return t(`history.${kind}`, {
      from: fromStart && formatStart(fromStart),
      to: toStart && formatStart(toStart),
    });
  }

  const renderRow = (event: AppointmentEvent, index: number): ReactElement => (
    <View key={index} role="article" className="flex-row gap-3">
      <View className="mt-1.5 h-2 w-2 rounded-full bg-accent" />
      <View className="flex-1">
        <Text variant="detail" color="ink">
          {what(event)}
        </Text>
        <Text variant="label">
          {t('history.line', {
            who: who(event),
            when: formatStart(event.at),
          })}
        </Text>
      </View>
    </View>
  );

  return (
    <Section title={t('history.title')}>
      <QueryState query={history}>
        {() => (
          <ShortList
            title={t('history.title')}
            rows={rows}
            renderRow={renderRow}
          />
        )}
      </QueryState>
    </Section>
  );
}
