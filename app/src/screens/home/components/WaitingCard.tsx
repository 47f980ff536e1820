import {
  HOUR_MS,
  MINUTE_MS,
  waitlistLimits,
  type WaitlistEntry,
} from '@physio/contract';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button, Card, Text} from '@/components/kit';
import {formatStart} from '@/domain/picker/practiceClock';
import {useDiaryWatch, useServerNow} from '@/hooks';
import {useSuitableStarts} from '@/hooks/waitlist/useSuitableStarts';
import {useWaiting} from '@/hooks/waitlist/useWaiting';
import {joinParts} from '@/i18n/format';
import {useAppNavigation} from '@/navigation/routes';

/** Times this near are not held for anyone, so the card shows them itself. */
const NEAR_MS = (waitlistLimits.noticeHours + 1) * HOUR_MS;

/** An entry with no offer. One that waits to move a visit shows only while a near time is free. */
export function WaitingCard({
  entry,
}: {
  entry: WaitlistEntry;
}): ReactElement | null {
  const {t} = useTranslation('waitlist');
  const navigation = useAppNavigation();
  const {
    specialistId,
    serviceId,
    patientId,
    appointmentId,
    specialistName: name,
  } = entry;
  const {isWaiting, busy, leave} = useWaiting(
    {serviceId, patientId, appointmentId: appointmentId ?? undefined},
    entry.serviceName,
  );
  const thisHour = Math.floor(useServerNow(MINUTE_MS) / HOUR_MS) * HOUR_MS;
  useDiaryWatch(specialistId);
  const start = useSuitableStarts({
    specialistId,
    serviceId,
    patientId,
    movingId: appointmentId ?? undefined,
    to: new Date(thisHour + NEAR_MS).toISOString(),
  })?.[0];
  if (!isWaiting || (appointmentId && !start)) return null;

  const label = t(start ? 'near.label' : 'waiting.label');
  return (
    <Card role="group" aria-label={label} className="gap-3">
      <View className="gap-0.5">
        <Text variant="label">{label}</Text>
        <Text variant={start ? 'heading' : 'strong'}>
          {start ? formatStart(start) : name}
        </Text>
        <Text variant="detail">
          {joinParts(start && name, entry.serviceName)}
        </Text>
      </View>
      <View className="flex-row flex-wrap gap-2">
        {start && (
          <Button
            variant="tinted"
            label={t(appointmentId ? 'near.move' : 'near.book')}
            onPress={() =>
              appointmentId
                ? navigation.navigate('Reschedule', {appointmentId, start})
                : navigation.navigate('Booking', {
                    specialistId,
                    serviceId,
                    patientId,
                    start,
                  })
            }
          />
        )}
        <Button
          variant="tinted"
          label={t('waiting.stop')}
          busy={busy}
          onPress={() => void leave()}
        />
      </View>
    </Card>
  );
}
