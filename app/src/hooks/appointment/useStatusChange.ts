import type {Appointment, AppointmentChange} from '@physio/contract';
import {useTranslation} from 'react-i18next';
import type {Outcome} from '@/api';
import {useConfirm} from '@/components/kit';
import {announce, useWrite} from '@/hooks';
import {formatStart} from '@/domain/picker/practiceClock';
import {
  cancelQuestion,
  lostRefundQuestion,
  noShowQuestion,
} from '@/domain/appointment/questions';
import {otherPartyName} from '@/domain/appointment/standing';
import {useViewer} from './useViewer';

const STATUS_AFTER = {
  confirm: 'confirmed',
  decline: 'cancelled',
  cancel: 'cancelled',
  complete: 'completed',
  no_show: 'no_show',
} as const satisfies Record<string, AppointmentChange['status']>;

export type StatusAction = keyof typeof STATUS_AFTER;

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
    const status = STATUS_AFTER[action];
    return write(
      'changeAppointment',
      {params: {id}, body: {status, expectedStart: start, expectRefund}},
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
