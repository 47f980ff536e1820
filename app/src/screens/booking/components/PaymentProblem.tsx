import type {Failure} from '@physio/client';
import type {Appointment} from '@physio/contract';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner} from '@/components/kit';

type Problem = 'declined' | 'unsettled' | 'offline' | Failure;

/** The server learns late what became of an unanswered charge, so its word outranks this screen's last try. */
export function paymentProblemOf(
  failure: Failure | undefined,
  chargeState: Appointment['chargeState'] | undefined,
): Problem | undefined {
  if (!failure) return chargeState ?? undefined;
  if (failure.code === 'payment_unsettled') return chargeState ?? 'unsettled';
  if (failure.code === 'card_declined') return 'declined';
  return failure.code === 'unreachable' ? 'offline' : failure;
}

export function PaymentProblem({problem}: {problem: Problem}): ReactElement {
  const {t} = useTranslation('booking');
  if (typeof problem !== 'string')
    return <Banner tone="danger" message={problem.message} />;
  return (
    <Banner
      tone={problem === 'declined' ? 'danger' : 'warning'}
      title={t(`pay.problem.${problem}.title`)}
      message={t(`pay.problem.${problem}.message`)}
    />
  );
}
