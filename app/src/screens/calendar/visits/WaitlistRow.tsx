import type {WaitlistEntry} from '@physio/contract';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button, Card, Text} from '@/components/kit';
import {formatSpan} from '@/domain/appointment/formatSpan';
import {formatStart} from '@/domain/picker/practiceClock';
import {formatDate, joinParts} from '@/i18n/format';

interface Props {
  entry: WaitlistEntry;
  /** Books someone else into the time that is held. The sheet asks before it withdraws the offer. */
  onBook: (start: string) => void;
}

export function WaitlistRow({entry, onBook}: Props): ReactElement {
  const {t} = useTranslation('calendar');
  const {patientName, serviceName, visitStart, from, to, createdAt, offer} =
    entry;
  return (
    <Card role="group" aria-label={patientName} className="gap-2">
      <View>
        <Text variant="strong">{patientName}</Text>
        <Text variant="detail" color="ink">
          {visitStart
            ? t('waitlist.earlier', {when: formatStart(visitStart)})
            : t('waitlist.any')}
        </Text>
        <Text variant="detail">
          {joinParts(
            serviceName,
            from !== null && t('waitlist.from', {date: formatDate(from)}),
            to !== null &&
              t('waitlist.to', {date: formatDate(Date.parse(to) - 1)}),
            t('waitlist.since', {date: formatDate(createdAt)}),
          )}
        </Text>
      </View>
      {offer && (
        <Card surface="tint" className="gap-0.5">
          <Text variant="strong">{formatSpan(offer.start, offer.end)}</Text>
          <Text variant="detail">
            {t('waitlist.held', {when: formatStart(offer.expiresAt)})}
          </Text>
          <Button
            variant="ghost"
            className="-mb-2 -ml-3 self-start"
            label={t('waitlist.book')}
            onPress={() => onBook(offer.start)}
          />
        </Card>
      )}
    </Card>
  );
}
