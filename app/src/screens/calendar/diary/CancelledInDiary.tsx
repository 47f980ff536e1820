import type {Appointment} from '@physio/contract';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {serverNow} from '@/api';
import {AppointmentRow} from '@/components/appointment/AppointmentRow';
import {AddAtEndButton} from '@/components/course/AddAtEndButton';
import {PassOnButton} from '@/components/calendar/booking/PassOnButton';
import {Disclosure, Section, Text} from '@/components/kit';
import {needsPassingOn} from '@/domain/calendar/confirmation';
import {joinParts} from '@/i18n/format';
import {useAppNavigation} from '@/navigation/routes';

/** A day's cancelled visits, with what became of their time and what is left to do about each. */
export function CancelledInDiary({
  visits,
}: {
  visits: readonly Appointment[];
}): ReactElement | null {
  const {t} = useTranslation(['calendar', 'appointment']);
  const navigation = useAppNavigation();
  if (visits.length === 0) return null;
  const countOf = (refill: Appointment['refill']): number =>
    visits.filter(visit => visit.refill === refill).length;
  const [offered, refilled] = [countOf('offered'), countOf('refilled')];
  const title = joinParts(
    t('day.cancelled', {count: visits.length}),
    offered > 0 && t('diary.offered', {count: offered}),
    refilled > 0 && t('diary.refilled', {count: refilled}),
  );
  const rows = visits.map(visit => (
    <View key={visit.id} className="gap-1.5">
      <AppointmentRow
        appointment={visit}
        viewer="specialist"
        onPress={() =>
          navigation.navigate('Appointment', {appointmentId: visit.id})
        }
      />
      {visit.refill && (
        <Text variant="label">{t(`appointment:notice.${visit.refill}`)}</Text>
      )}
      <AddAtEndButton visit={visit} />
      {visit.cancelReason === 'by_specialist' && <PassOnButton visit={visit} />}
    </View>
  ));
  // After a sick day, courses have to be made up and some patients told, so those are not folded away.
  const leavesWork = visits.some(
    visit =>
      visit.cancelReason === 'by_specialist' &&
      (visit.course || needsPassingOn(visit, serverNow())),
  );
  return leavesWork ? (
    <Section title={title}>{rows}</Section>
  ) : (
    <Disclosure title={title}>{rows}</Disclosure>
  );
}
