import type {Failure} from '@physio/client';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner} from '@/components/kit';

const EXPLAINED: Partial<
  Record<Failure['code'], 'declined' | 'unsettled' | 'offline'>
> = {
  card_declined: 'declined',
  payment_unsettled: 'unsettled',
  unreachable: 'offline',
};

export function PaymentProblem({failure}: {failure: Failure}): ReactElement {
  const {t} = useTranslation('booking');
  const problem = EXPLAINED[failure.code];
  if (!problem) return <Banner tone="danger" message={failure.message} />;
  return (
    <Banner
      tone={problem === 'declined' ? 'danger' : 'warning'}
      title={t(`pay.problem.${problem}.title`)}
      message={t(`pay.problem.${problem}.message`)}
    />
  );
}
