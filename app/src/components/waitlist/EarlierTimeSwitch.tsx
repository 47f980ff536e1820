import type {Appointment} from '@physio/contract';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Banner,
  Button,
  Card,
  ChoiceRow,
  Sheet,
  SwitchRow,
} from '@/components/kit';
import {phaseOf} from '@/domain/appointment/visitState';
import {describeShift} from '@/domain/picker/describeShift';
import {formatStart} from '@/domain/picker/practiceClock';
import {describeWaiting} from '@/domain/waitlist/describeWaiting';
import {useMove} from '@/hooks/picker/useMove';
import {useSuitableTimes} from '@/hooks/picker/useSuitableTimes';
import {useSuitableStarts} from '@/hooks/waitlist/useSuitableStarts';
import {useWaiting} from '@/hooks/waitlist/useWaiting';

const SHOWN_TIMES = 3;

function Switch({visit}: {visit: Appointment}): ReactElement {
  const {t} = useTranslation(['waitlist', 'search']);
  const {id, specialistId, serviceId, start} = visit;
  const {isWaiting, busy, join, leave} = useWaiting(
    {serviceId, appointmentId: id},
    formatStart(start),
  );
  const earlier =
    useSuitableStarts({
      specialistId,
      serviceId,
      movingId: id,
      to: start,
    })?.slice(0, SHOWN_TIMES) ?? [];
  const [showsFree, setShowsFree] = useState(false);
  const move = useMove(() => setShowsFree(false));

  function turnOn(): void {
    if (earlier.length > 0) setShowsFree(true);
    else void join();
  }

  return (
    <Card padding="rows">
      <SwitchRow
        label={t('switch.earlier')}
        detail={describeWaiting(useSuitableTimes())}
        value={isWaiting}
        disabled={busy}
        onChange={on => (on ? turnOn() : void leave())}
      />
      <Sheet
        open={showsFree}
        title={t('free.title')}
        message={t('free.message', {time: formatStart(start)})}
        onClose={() => setShowsFree(false)}>
        {earlier.map(free => (
          <ChoiceRow
            key={free}
            label={t('search:alternatives.take.move', {
              time: formatStart(free),
            })}
            aside={describeShift(start, free)}
            disabled={move.busy}
            onPress={() => void move.moveTo(visit, free)}
          />
        ))}
        {(move.lost ?? move.error) && (
          <Banner tone="danger" message={move.error ?? t('free.taken')} />
        )}
        <Button
          variant="ghost"
          label={t('free.wait')}
          onPress={() => {
            setShowsFree(false);
            void join();
          }}
        />
      </Sheet>
    </Card>
  );
}

/** For a patient's visit. It shows nothing once the visit can no longer be moved. */
export function EarlierTimeSwitch({
  visit,
}: {
  visit: Appointment;
}): ReactElement | null {
  return phaseOf(visit) === 'booked' && visit.actions.includes('reschedule') ? (
    <Switch visit={visit} />
  ) : null;
}
