import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {OutboxItem} from '@/api';
import {Button} from '@/components/kit';
import {patientFrom} from '@/domain/patients/describePatient';
import {announce, dismissWrite, retryWrite, useOneAtATime} from '@/hooks';
import type {BookingDraft} from '@/hooks/calendar/useBookingForm';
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
  const [busy, start] = useOneAtATime<true>();
  const isMove =
    item.name === 'changeAppointment' && item.request.body?.start !== undefined;
  if (item.mayHaveArrived || !(isMove || item.name === 'book')) return null;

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
      const patient = isKnown
        ? patientFrom({id: patientId!, displayName: item.patientName!})
        : undefined;
      onRebook({
        start: wanted,
        serviceId,
        durationMin,
        patient,
        asksTime: true,
        refused: item,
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
