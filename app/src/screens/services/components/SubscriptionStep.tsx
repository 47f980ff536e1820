import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useGetFeaturesQuery, useGetMyProfileQuery} from '@/api';
import {Button, showToast} from '@/components';
import type {Billing} from '@/lib/billing';
import {useOneAtATime} from '@/screens/appointment/useOneAtATime';
import {billing} from '../billing';
import {Step} from './Step';

type Action = keyof Billing;

const ACTIONS = {
  local: ['purchase', 'restore'],
  by_admin: ['getStatus'],
} as const satisfies Record<string, readonly Action[]>;

export function SubscriptionStep({
  onActive,
}: {
  onActive: () => unknown;
}): ReactElement {
  const {t} = useTranslation('services');
  const seller = useGetFeaturesQuery().currentData?.subscriptions;
  const pastDue =
    useGetMyProfileQuery().currentData?.subscription === 'past_due';
  const [running, start] = useOneAtATime<Action>();

  async function run(action: Action): Promise<void> {
    try {
      if ((await billing[action]()) !== 'active')
        return showToast(t('subscription.stillNone'), 'warning');
      showToast(t('subscription.active'));
      await onActive();
    } catch (error) {
      showToast((error as Error).message, 'danger');
    }
  }

  return (
    <Step
      title={t(pastDue ? 'subscription.pastDue' : 'subscription.none')}
      message={t(`subscription.why.${seller ?? 'unknown'}`)}>
      {ACTIONS[seller ?? 'by_admin'].map((action, index) => (
        <Button
          key={action}
          variant={index === 0 ? 'tinted' : 'ghost'}
          label={t(`subscription.action.${action}`)}
          busy={running === action}
          onPress={() => void start(action, () => run(action))}
        />
      ))}
    </Step>
  );
}
