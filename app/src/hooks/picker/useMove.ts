import {limits, type Appointment} from '@physio/contract';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {serverNow} from '@/api';
import {showToast, useConfirm} from '@/components/kit';
import {isWithinCancelDeadline} from '@/domain/picker/cancelDeadline';
import {lostTimeOf, type LostTime} from '@/domain/picker/lostTime';
import {formatStart} from '@/domain/picker/practiceClock';
import {useWrite} from '@/hooks';

interface Move {
  moveTo: (visit: Appointment, start: string) => Promise<void>;
  busy: boolean;
  lost: LostTime | null;
  error: string | undefined;
  dismiss: () => void;
}

/** Sends a patient's move. `onSent` follows one that was accepted, or that waits to be sent. */
export function useMove(onSent: (moved: boolean) => void): Move {
  const {t} = useTranslation('search');
  const confirm = useConfirm();
  const write = useWrite();
  const [busy, setBusy] = useState(false);
  const [lost, setLost] = useState<LostTime | null>(null);
  const [error, setError] = useState<string>();

  function askIfSoon(
    visit: Appointment,
    start: string,
  ): Promise<boolean> | true {
    if (!isWithinCancelDeadline(start, serverNow())) return true;
    const money = visit.paymentMethod === 'online' ? 'Paid' : 'Unpaid';
    return confirm({
      title: t('reschedule.soonTitle', {hours: limits.freeCancellationHours}),
      message: t(`reschedule.soon${money}`, {time: formatStart(start)}),
      confirmLabel: t('reschedule.soonConfirm'),
      cancelLabel: t('reschedule.soonCancel'),
    });
  }

  async function moveTo(visit: Appointment, start: string): Promise<void> {
    if (!(await askIfSoon(visit, start))) return;
    const time = formatStart(start);
    setBusy(true);
    setError(undefined);
    const outcome = await write(
      'changeAppointment',
      {params: {id: visit.id}, body: {start, expectedStart: visit.start}},
      {
        summary: t('reschedule.summary', {
          from: formatStart(visit.start),
          time,
        }),
      },
    );
    setBusy(false);
    if (outcome.status === 'refused') {
      const lostTime = lostTimeOf(outcome.error, start);
      if (lostTime) setLost(lostTime);
      else setError(outcome.error.message);
      return;
    }
    setLost(null);
    if (outcome.status === 'done') showToast(t('reschedule.moved', {time}));
    onSent(outcome.status === 'done');
  }

  function dismiss(): void {
    setLost(null);
    setError(undefined);
  }

  return {moveTo, busy, lost, error, dismiss};
}
