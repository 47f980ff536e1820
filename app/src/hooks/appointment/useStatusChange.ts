import type {Appointment, AppointmentChange} from '@physio/contract';
import {useTranslation} from 'react-i18next';
import type {Outcome} from '@/api';
import {useConfirm} from '@/components/kit';
import {otherPartyName} from '@/domain/appointment/parties';
import {
  cancelQuestion,
  lostRefundQuestion,
  noShowQuestion,
} from '@/domain/appointment/questions';
import {formatStart} from '@/domain/picker/practiceClock';
import {announce, useWrite} from '@/hooks';
import {useViewer} from './useViewer';

const CHANGES = {
  confirm: {status: 'confirmed'},
  decline: {status: 'cancelled'},
  cancel: {status: 'cancelled'},
  complete: {status: 'completed'},
  no_show: {status: 'no_show'},
  undo_mark: {status: 'confirmed'},
  mark_paid: {paidAtVisit: true},
  undo_paid: {paidAtVisit: false},
} as const satisfies Record<string, AppointmentChange>;

export type StatusAction = keyof typeof CHANGES;

/** Asks where the change is hard to undo, sends it, and says what came of it. */
export function useStatusChange(): (
  action: StatusAction,
  appointment: Appointment,
) => Promise<void> {
  const {t} = useTranslation('appointment');
  const confirm = useConfirm();
  const write = useWrite();
  const viewer = useViewer();

  function send(
    action: StatusAction,
    appointment: Appointment,
    expectRefund?: boolean,
  ): Promise<Outcome<Appointment>> {
    const {id, start} = appointment;
    return write(
      'changeAppointment',
      {
        params: {id},
        body: {...CHANGES[action], expectedStart: start, expectRefund},
      },
      {
        summary: t('summary', {
          action: t(`action.${action}`),
          name: otherPartyName(appointment, viewer),
          when: formatStart(start),
        }),
      },
    );
  }

  /** Null if the user thought better of it. */
  async function askAndSend(
    action: StatusAction,
    appointment: Appointment,
  ): Promise<Outcome<Appointment> | null> {
    if (action === 'no_show' && !(await confirm(noShowQuestion(appointment))))
      return null;
    if (action !== 'cancel' && action !== 'decline')
      return send(action, appointment);
    if (!(await confirm(cancelQuestion(appointment, viewer, action))))
      return null;
    const outcome = await send(action, appointment, appointment.refundOnCancel);
    if (outcome.status !== 'refused' || outcome.error.code !== 'refund_changed')
      return outcome;
    return (await confirm(lostRefundQuestion(appointment)))
      ? send(action, appointment, false)
      : null;
  }

  return async (action, appointment) => {
    const outcome = await askAndSend(action, appointment);
    if (outcome) announce(outcome, {done: t(`done.${action}`)});
  };
}
