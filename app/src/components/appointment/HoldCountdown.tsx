import {limits, MINUTE_MS, type AppRole} from '@physio/contract';
import Timer from 'lucide-react-native/icons/timer';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Card, classes, Icon, Text} from '@/components/kit';
import {useServerNow} from '@/hooks';
import {formatTime} from '@/i18n/format';
import {formatCountdown} from '@/domain/appointment/countdown';

const TICK_MS = 1000;
const HOLD_MS = limits.paymentHoldMin * MINUTE_MS;
const URGENT_MS = 2 * MINUTE_MS;

interface Props {
  expiresAt: string;
  viewer: AppRole;
}

/** What is left of a payment hold, by the server's clock. */
export function HoldCountdown({expiresAt, viewer}: Props): ReactElement {
  const {t} = useTranslation('appointment');
  const now = useServerNow(TICK_MS);
  const left = Math.min(Math.max(Date.parse(expiresAt) - now, 0), HOLD_MS);
  const urgent = left < URGENT_MS;
  return (
    <Card className="gap-2">
      <View className="flex-row items-center gap-3">
        <Icon icon={Timer} color={urgent ? 'danger' : 'accentText'} size={26} />
        <View className="flex-1">
          {/* Spoken in minutes, so that a screen reader is not flooded. */}
          <Text
            role="timer"
            aria-label={t('hold.spoken', {count: Math.ceil(left / MINUTE_MS)})}
            variant="heading"
            style={{fontVariant: ['tabular-nums']}}>
            {t('hold.left', {time: formatCountdown(left)})}
          </Text>
          <Text variant="detail">
            {t(`hold.${viewer}`, {time: formatTime(expiresAt)})}
          </Text>
        </View>
      </View>
      <View aria-hidden className="h-1.5 overflow-hidden rounded-full bg-well">
        <View
          className={classes('h-full', urgent ? 'bg-danger' : 'bg-accent')}
          style={{width: `${(100 * left) / HOLD_MS}%`}}
        />
      </View>
    </Card>
  );
}
