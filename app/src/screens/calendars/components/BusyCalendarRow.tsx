import {MINUTE_MS, type BusyCalendar} from '@physio/contract';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {call} from '@/api';
import {
  Banner,
  Button,
  dayOf,
  showToast,
  Text,
  useConfirm,
} from '@/components/kit';
import {useOffline, useOneAtATime, useServerNow} from '@/hooks';
import {formatDateTime, formatTime, joinParts} from '@/i18n/format';
import {settle} from '../settle';

export function BusyCalendarRow({
  calendar,
}: {
  calendar: BusyCalendar;
}): ReactElement {
  const {t} = useTranslation(['calendars', 'common']);
  const {id, host, readAt, busyCount, unreadableCount, failure} = calendar;
  const name = calendar.name ?? host;
  const offline = useOffline();
  const confirm = useConfirm();
  const today = dayOf(useServerNow(MINUTE_MS));
  const [running, start] = useOneAtATime<'refresh' | 'remove'>();

  async function refresh(): Promise<void> {
    const {data} = await settle(call('refreshBusyCalendar', {params: {id}}));
    if (data?.failure) showToast(t('busy.stillFailing', {name}), 'warning');
    else if (data) showToast(t('busy.refreshed', {name}));
  }

  async function remove(): Promise<void> {
    const agreed = await confirm({
      title: t('busy.question.title', {name}),
      message: t('busy.question.message'),
      confirmLabel: t('common:remove'),
      cancelLabel: t('busy.question.keep'),
      danger: true,
    });
    if (!agreed) return;
    await start('remove', async () => {
      const {error} = await settle(call('removeBusyCalendar', {params: {id}}));
      if (!error) showToast(t('busy.removed', {name}));
    });
  }

  return (
    <View role="group" aria-label={name} className="gap-2">
      <View>
        <Text variant="strong">{name}</Text>
        {name !== host && <Text variant="detail">{host}</Text>}
        <Text variant="detail">
          {joinParts(
            t('busy.count', {count: busyCount}),
            dayOf(readAt) === today
              ? t('busy.readToday', {time: formatTime(readAt)})
              : t('busy.read', {time: formatDateTime(readAt)}),
          )}
        </Text>
      </View>
      {failure && (
        <Banner
          tone="warning"
          title={t('busy.failing', {time: formatDateTime(failure.since)})}
          message={t('busy.failure', {cause: failure.message})}
        />
      )}
      {unreadableCount > 0 && (
        <Banner
          tone="warning"
          message={t('busy.unreadable', {count: unreadableCount})}
        />
      )}
      <View className="flex-row flex-wrap gap-2">
        <Button
          variant="tinted"
          icon={RefreshCw}
          label={t('busy.refresh')}
          aria-label={t('busy.refreshNamed', {name})}
          busy={running === 'refresh'}
          disabled={offline}
          onPress={() => void start('refresh', refresh)}
        />
        <Button
          variant="dangerTinted"
          label={t('common:remove')}
          aria-label={t('busy.removeNamed', {name})}
          busy={running === 'remove'}
          disabled={offline || running === 'refresh'}
          onPress={() => void remove()}
        />
      </View>
    </View>
  );
}
