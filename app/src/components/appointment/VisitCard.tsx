import type {Appointment, AppRole} from '@physio/contract';
import CreditCard from 'lucide-react-native/icons/credit-card';
import MapPin from 'lucide-react-native/icons/map-pin';
import Repeat from 'lucide-react-native/icons/repeat';
import Video from 'lucide-react-native/icons/video';
import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Card, Divider, ListRow, Text} from '@/components/kit';
import {PracticeMap} from '@/components/specialist/PracticeMap';
import {formatSpan} from '@/domain/appointment/formatSpan';
import {describeMoney} from '@/domain/appointment/money';
import {formatStart, practiceTimeNote} from '@/domain/picker/practiceClock';
import {useAppNavigation} from '@/navigation/routes';
import {OtherPartyRow} from './OtherPartyRow';
import {PhoneRow} from './PhoneRow';
import {StatusBadge} from './StatusBadge';

interface Props {
  appointment: Appointment;
  viewer: AppRole;
  /** Buttons under the facts. */
  children?: ReactNode;
}

function PaymentRow({appointment, viewer}: Props): ReactElement {
  const {t} = useTranslation('appointment');
  const {refundOnCancel, freeCancelUntil, actions} = appointment;
  const refundable =
    viewer === 'patient' && refundOnCancel && actions.includes('cancel');
  return (
    <ListRow
      icon={CreditCard}
      label={
        appointment.course && appointment.priceMinor > 0
          ? t('payment.ofVisit', {money: describeMoney(appointment)})
          : describeMoney(appointment)
      }
      detail={
        refundable
          ? t('payment.freeUntil', {when: formatStart(freeCancelUntil)})
          : undefined
      }
    />
  );
}

function CourseRow({
  appointment,
}: Pick<Props, 'appointment'>): ReactElement | null {
  const {t} = useTranslation('appointment');
  const navigation = useAppNavigation();
  const {course} = appointment;
  if (!course) return null;
  return (
    <ListRow
      icon={Repeat}
      label={
        course.number
          ? t('course.row', {number: course.number, size: course.size})
          : t('course.part')
      }
      detail={t('course.all')}
      onPress={() => navigation.navigate('Course', {courseId: course.id})}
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
        <StatusBadge appointment={appointment} />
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
        <CourseRow appointment={appointment} />
        <ListRow
          icon={inPerson ? MapPin : Video}
          label={t(`mode.${mode}`)}
          detail={inPerson && address ? address : undefined}
        />
        {inPerson && viewer === 'patient' && (
          <PracticeMap specialistId={appointment.specialistId} />
        )}
        <PhoneRow phone={appointment.otherPhone} />
        <PaymentRow appointment={appointment} viewer={viewer} />
      </View>
      {children}
    </Card>
  );
}
