import {limits, type Offer, type WaitlistEntry} from '@physio/contract';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Badge, Banner, Button, Card, dayOf, Text} from '@/components/kit';
import {isWithinCancelDeadline} from '@/domain/picker/cancelDeadline';
import {formatStart, practiceTimeNote} from '@/domain/picker/practiceClock';
import {announce, useMe, useOneAtATime, useWrite} from '@/hooks';
import {formatTime, joinParts} from '@/i18n/format';
import {useAppNavigation} from '@/navigation/routes';

interface Props {
  entry: WaitlistEntry;
  offer: Offer;
  now: number;
}

export function OfferCard({entry, offer, now}: Props): ReactElement {
  const {t} = useTranslation(['waitlist', 'search', 'appointment']);
  const me = useMe();
  const navigation = useAppNavigation();
  const write = useWrite();
  const [running, begin] = useOneAtATime<'take' | 'decline'>();
  const {id, visitStart, specialistId, serviceId, patientId} = entry;
  const {start, expiresAt} = offer;
  const time = formatStart(start);
  const answer = {params: {id}, body: {expectedStart: start}};
  const label = t(visitStart ? 'offer.earlier' : 'offer.any');

  async function take(): Promise<void> {
    const outcome = await write('acceptOffer', answer, {
      summary: t('summary.take', {time}),
    });
    if (visitStart || outcome.status === 'refused')
      announce(outcome, {done: t('search:reschedule.moved', {time})});
    else
      navigation.navigate('Booking', {
        specialistId,
        serviceId,
        patientId,
        start,
      });
  }

  async function decline(): Promise<void> {
    const outcome = await write('declineOffer', answer, {
      summary: t('summary.decline', {time}),
    });
    announce(outcome, {done: t('offer.declined')});
  }

  return (
    <Card role="group" aria-label={label} className="gap-3">
      <View className="items-start gap-0.5">
        <Text variant="label">{label}</Text>
        <Text variant="heading">{time}</Text>
        <Text variant="detail">
          {joinParts(
            practiceTimeNote(start, offer.practiceOffsetMin),
            visitStart
              ? t('offer.instead', {time: formatStart(visitStart)})
              : entry.serviceName,
            entry.specialistName,
            patientId !== me.id &&
              t('appointment:party.for', {name: entry.patientName}),
          )}
        </Text>
        <Badge
          tone="warning"
          className="mt-1.5"
          label={t('offer.until', {
            time:
              dayOf(expiresAt) === dayOf(now)
                ? formatTime(expiresAt)
                : formatStart(expiresAt),
          })}
        />
      </View>
      {isWithinCancelDeadline(start, now) && (
        <Banner
          tone="warning"
          message={t(entry.isPrepaid ? 'offer.noRefund' : 'offer.noMove', {
            hours: limits.freeCancellationHours,
          })}
        />
      )}
      <View className="flex-row flex-wrap items-center gap-2">
        <Button
          className="grow"
          label={t('offer.take')}
          busy={running === 'take'}
          onPress={() => void begin('take', take)}
        />
        <Button
          variant="tinted"
          label={t('offer.decline')}
          busy={running === 'decline'}
          onPress={() => void begin('decline', decline)}
        />
      </View>
    </Card>
  );
}
