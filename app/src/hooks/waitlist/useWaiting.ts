import type {WaitlistEntry, WaitlistInput} from '@physio/contract';
import {useTranslation} from 'react-i18next';
import {announce} from '@/hooks/announce';
import {useMe} from '@/hooks/useMe';
import {useOneAtATime} from '@/hooks/useOneAtATime';
import {useOutbox} from '@/hooks/useOutbox';
import {useWrite} from '@/hooks/useWrite';
import {dismissWrite} from '@/hooks/writeActions';
import {useWaitlist} from './useWaitlist';

/** What an entry waits for. */
export type Wanted = Pick<
  WaitlistInput,
  'serviceId' | 'appointmentId' | 'patientId'
>;

interface Waiting {
  /** It counts a change that has not been sent yet. */
  isWaiting: boolean;
  busy: boolean;
  join: () => Promise<unknown>;
  leave: () => Promise<unknown>;
}

/** Joins and leaves the waitlist for one thing. `summary` names that thing in the outbox. */
export function useWaiting(wanted: Wanted, summary: string): Waiting {
  const {t} = useTranslation('waitlist');
  const me = useMe();
  const write = useWrite();
  const [busy = false, start] = useOneAtATime<boolean>();
  const isSame = (
    other: Pick<WaitlistEntry, 'serviceId'> & {
      appointmentId?: string | null;
      patientId?: string;
    },
  ): boolean =>
    wanted.appointmentId
      ? other.appointmentId === wanted.appointmentId
      : !other.appointmentId &&
        other.serviceId === wanted.serviceId &&
        (other.patientId ?? me.id) === (wanted.patientId ?? me.id);

  const entry = useWaitlist()?.find(isSame);
  const unsentJoin = useOutbox({
    names: ['joinWaitlist'],
    status: 'waiting',
  }).find(item => isSame(item.request.body));
  const unsentLeave = useOutbox({
    names: ['leaveWaitlist'],
    status: 'waiting',
  }).find(item => item.request.params.id === entry?.id);

  async function join(): Promise<void> {
    if (unsentLeave) return dismissWrite(unsentLeave);
    const outcome = await write(
      'joinWaitlist',
      {body: wanted},
      {summary: t('summary.join', {summary})},
    );
    announce(outcome, {done: t('joined')});
  }

  async function leave(): Promise<void> {
    if (unsentJoin) await dismissWrite(unsentJoin);
    if (!entry) return;
    const outcome = await write(
      'leaveWaitlist',
      {params: {id: entry.id}},
      {summary: t('summary.leave', {summary})},
    );
    announce(outcome, {done: t('left')});
  }

  return {
    isWaiting:
      unsentJoin !== undefined || (entry !== undefined && !unsentLeave),
    busy,
    join: () => start(true, join),
    leave: () => start(true, leave),
  };
}
