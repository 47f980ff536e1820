import type {Appointment} from '@physio/contract';
import {useEffect, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Banner, Button, Card, Sheet, ShortList, Text} from '@/components/kit';
import {formatDateTimeRange, formatPrice} from '@/i18n/format';

/** The second half of a double tap must not cancel visits that nobody has seen. */
const READING_MS = 700;
/** More would push the answers off the screen. */
const ROWS_SHOWN = 3;

export type VisitsChoice = 'keep' | 'cancel';

export interface VisitsQuestion {
  visits: Appointment[];
  /** The list is no longer the one that was answered. */
  changed: boolean;
}

interface Props extends VisitsQuestion {
  open: boolean;
  sending: VisitsChoice | undefined;
  /** With no choice, the edit is called off. */
  onAnswer: (choice?: VisitsChoice) => void;
}

function VisitRow({visit}: {visit: Appointment}): ReactElement {
  const {t} = useTranslation('calendar');
  return (
    <Card
      role="article"
      surface="well"
      padding="none"
      className="flex-row flex-wrap items-center gap-x-2 px-3.5 py-2.5">
      <View className="flex-auto">
        <Text variant="strong">{visit.patientName}</Text>
        <Text variant="detail">
          {formatDateTimeRange(visit.start, visit.end)}
        </Text>
      </View>
      {visit.refundOnCancel && (
        <Text variant="detail">
          {t('affected.paid', {
            price: formatPrice(visit.priceMinor, visit.currency),
          })}
        </Text>
      )}
    </Card>
  );
}

export function VisitsAffectedSheet({
  visits,
  changed,
  open,
  sending,
  onAnswer,
}: Props): ReactElement {
  const {t} = useTranslation('calendar');
  const count = visits.length;
  const refunds = visits.some(visit => visit.refundOnCancel);
  const [seen, setSeen] = useState<Appointment[]>();
  useEffect(() => {
    const timer = setTimeout(() => setSeen(visits), READING_MS);
    return () => clearTimeout(timer);
  }, [visits]);
  const disabled = !open || sending !== undefined || seen !== visits;

  return (
    <Sheet
      open={open}
      title={t('affected.title', {count})}
      message={t('affected.message', {count})}
      onClose={() => onAnswer()}>
      {changed && <Banner tone="warning" message={t('affected.changed')} />}
      <View className="gap-2">
        <ShortList
          title={t('affected.title', {count})}
          shown={ROWS_SHOWN}
          rows={{data: visits}}
          renderRow={visit => <VisitRow key={visit.id} visit={visit} />}
        />
      </View>
      <Button
        variant="danger"
        label={t(refunds ? 'affected.cancelAndRefund' : 'affected.cancel', {
          count,
        })}
        busy={sending === 'cancel'}
        disabled={disabled}
        onPress={() => onAnswer('cancel')}
      />
      <Button
        variant="neutral"
        label={t('affected.keep', {count})}
        busy={sending === 'keep'}
        disabled={disabled}
        onPress={() => onAnswer('keep')}
      />
    </Sheet>
  );
}
