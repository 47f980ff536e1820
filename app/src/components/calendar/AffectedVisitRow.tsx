import type {Appointment} from '@physio/contract';
import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Icon, Text, Touchable} from '@/components/kit';
import {formatVisitPrice} from '@/domain/appointment/money';
import {formatDateTimeRange, joinParts} from '@/i18n/format';

interface Props {
  visit: Appointment;
  /** A ticked visit is one to cancel. */
  ticked: boolean;
  onPress: () => void;
}

export function AffectedVisitRow({
  visit,
  ticked,
  onPress,
}: Props): ReactElement {
  const {t} = useTranslation('calendar');
  const price = formatVisitPrice(visit);
  const notes = joinParts(
    visit.paymentStatus === 'paid' &&
      t(visit.refundOnCancel ? 'affected.paid' : 'affected.toReturn', {price}),
    visit.accountId === null && t('affected.notTold'),
  );
  return (
    <Touchable
      repeatable
      role="checkbox"
      aria-checked={ticked}
      className="flex-row items-center gap-3 rounded-2xl bg-well px-3.5 py-2.5"
      onPress={onPress}>
      <Icon
        icon={ticked ? SquareCheck : Square}
        color={ticked ? 'danger' : 'muted'}
        size={24}
      />
      <View className="flex-1">
        <Text variant="strong">{visit.patientName}</Text>
        <Text variant="detail">
          {formatDateTimeRange(visit.start, visit.end)}
        </Text>
        {(!ticked || notes !== '') && (
          <Text variant="detail">{ticked ? notes : t('affected.stays')}</Text>
        )}
      </View>
    </Touchable>
  );
}
