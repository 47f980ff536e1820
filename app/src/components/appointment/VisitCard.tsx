import type {Appointment, AppRole} from '@physio/contract';
import CreditCard from 'lucide-react-native/icons/credit-card';
import MapPin from 'lucide-react-native/icons/map-pin';
import Video from 'lucide-react-native/icons/video';
import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Card, Divider, ListRow, Text} from '@/components/kit';
import {formatPrice} from '@/i18n/format';
import {formatStart, practiceTimeNote} from '@/domain/picker/practiceClock';
import {PracticeMap} from '@/components/specialist/PracticeMap';
import {formatSpan} from '@/domain/appointment/formatSpan';
import {paymentStandingOf} from '@/domain/appointment/standing';
import {OtherPartyRow} from './OtherPartyRow';
import {StatusBadge} from './StatusBadge';

interface Props {
  appointment: Appointment;
  viewer: AppRole;
  /** Buttons under the facts. */
  children?: ReactNode;
}

function PaymentRow({appointment, viewer}: Props): ReactElement {
  const {t} = useTranslation('appointment');
  const {priceMinor, currency, refundOnCancel, freeCancelUntil, actions} =
    appointment;
  const standing = paymentStandingOf(appointment);
  const state = t(`payment.${standing}`);
  const price = formatPrice(priceMinor, currency);
  const refundable =
    viewer === 'patient' && refundOnCancel && actions.includes('cancel');
  return (
    <ListRow
      icon={CreditCard}
      label={standing === 'free' ? state : t('payment.line', {state, price})}
      detail={
        refundable
          ? t('payment.freeUntil', {when: formatStart(freeCancelUntil)})
          : undefined
      }
    />
  );
}

/** When, with whom, where and for how much. */
export function VisitCard({
  appointment,
  viewer,
  children,
}: Props): ReactElement {
  const {t} = useTranslation();
  const {start, end, mode, address} = appointment;
  const practiceNote = practiceTimeNote(start, appointment.practiceOffsetMin);
  const inPerson = mode === 'in_person';
  return (
    <Card className="gap-2">
      <View className="items-start gap-1.5 pb-1">
        <StatusBadge appointment={appointment} viewer={viewer} />
        <View>
          <Text variant="heading">{formatSpan(start, end)}</Text>
          {practiceNote !== undefined && (
            <Text variant="detail">{practiceNote}</Text>
          )}
        </View>
      </View>
      <Divider />
      <View>
        <OtherPartyRow appointment={appointment} viewer={viewer} />
        <ListRow
          icon={inPerson ? MapPin : Video}
          label={t(`mode.${mode}`)}
          detail={inPerson && address ? address : undefined}
        />
        {inPerson && viewer === 'patient' && (
          <PracticeMap specialistId={appointment.specialistId} />
        )}
        <PaymentRow appointment={appointment} viewer={viewer} />
      </View>
      {children}
    </Card>
  );
}
