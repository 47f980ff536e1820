import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {isBooking, type OutboxItem} from '@/api';
import {addDays, Button, dayOf} from '@/components/kit';
import {patientFrom} from '@/domain/patients/describePatient';
import {
  announce,
  dismissWrite,
  retryWrite,
  useMe,
  useOneAtATime,
} from '@/hooks';
import type {BookingDraft} from '@/hooks/calendar/useBookingForm';
import {usePatientSearch} from '@/hooks/patients/usePatientSearch';
import {useAppNavigation} from '@/navigation/routes';

interface Props {
  item: OutboxItem;
  onRebook: (draft: BookingDraft) => void;
}

/** The ways on from a booking or a move that waited in the outbox and was then refused. */
export function RefusedTimeActions({
  item,
  onRebook,
}: Props): ReactElement | null {
  const {t} = useTranslation('calendar');
  const navigation = useAppNavigation();
  const specialistId = useMe().id;
  const patients = usePatientSearch('').rows.data;
  const [busy, start] = useOneAtATime<true>();
  const isMove =
    item.name === 'changeAppointment' && item.request.body?.start !== undefined;
  if (item.mayHaveArrived || !(isMove || isBooking(item))) return null;

  async function insist(): Promise<void> {
    announce(await retryWrite(item, {outsideHours: true}), {
      done: t('affected.saved'),
    });
  }

  function pickAnother(): void {
    if (item.name === 'book') {
      const {
        patientId,
        start: wanted,
        serviceId,
        durationMin,
      } = item.request.body;
      // A patient who is gone has to be chosen again.
      const isKnown = item.error?.code !== 'not_found';
      const listed = patients.find(({id}) => id === patientId);
      const patient = isKnown
        ? (listed ??
          patientFrom({id: patientId!, displayName: item.patientName!}))
        : undefined;
      onRebook({
        start: wanted,
        serviceId,
        durationMin,
        patient,
        asksTime: true,
        refused: item,
      });
    } else if (item.name === 'bookCourse') {
      const {starts, serviceId, patientId, courseId, replacesId, durationMin} =
        item.request.body;
      const firstWeek = starts.filter(
        each => dayOf(each) < addDays(dayOf(starts[0]), 7),
      );
      void dismissWrite(item);
      navigation.navigate('CoursePlanner', {
        ...{specialistId, serviceId, patientId, courseId, replacesId},
        starts: firstWeek.join(),
        count: String(starts.length),
        durationMin: durationMin?.toString(),
      });
    } else {
      void dismissWrite(item);
      navigation.navigate('MoveVisit', {appointmentId: item.appointmentId!});
    }
  }

  return (
    <>
      {item.error?.code === 'outside_hours' && (
        <Button
          label={t(`claim.${isMove ? 'move' : 'book'}.anyway`)}
          busy={busy}
          onPress={() => void start(true, insist)}
        />
      )}
      <Button
        variant="tinted"
        label={t('claim.another')}
        disabled={busy}
        onPress={pickAnother}
      />
    </>
  );
}
