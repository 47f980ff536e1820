import type {Appointment, ClosedReason} from '@physio/contract';
import {useTranslation} from 'react-i18next';
import type {Outcome} from '@/api';
import {useConfirm} from '@/components/kit';
import type {Conflicts} from '@/domain/calendar/conflicts';
import {useOffline} from '@/hooks/useOffline';
import {useWithdrawOffer} from './useWithdrawOffer';

/** Null if the specialist thought better of it. */
type ClaimTime = (
  purpose: 'book' | 'move',
  conflicts: Conflicts | undefined,
  send: (outsideHours: boolean | undefined) => Promise<Outcome<Appointment>>,
) => Promise<Outcome<Appointment> | null>;

/** Sends a specialist's booking or move. It asks before taking a time that is on offer, or closed. */
export function useClaimTime(): ClaimTime {
  const {t} = useTranslation('calendar');
  const confirm = useConfirm();
  const withdrawOffer = useWithdrawOffer();
  const offline = useOffline();

  return async (purpose, conflicts, send) => {
    const insists = (reason: ClosedReason): Promise<boolean> =>
      confirm({
        title: t(`claim.${purpose}.question`),
        message: t(`claim.closed.${reason}`),
        confirmLabel: t(`claim.${purpose}.anyway`),
      });
    // With no server to ask, the question would come only with the refusal, maybe hours later.
    const knownClosed = offline ? conflicts?.closed : undefined;
    if (knownClosed && !(await insists(knownClosed))) return null;
    // An offer is not given up for a time that a visit has anyway.
    for (const offer of conflicts?.taken ? [] : (conflicts?.offers ?? []))
      if (!(await withdrawOffer(offer))) return null;

    const outcome = await send(knownClosed && true);
    const reason =
      outcome.status === 'refused' ? outcome.error.reason : undefined;
    if (!reason) return outcome;
    return (await insists(reason)) ? send(true) : null;
  };
}
