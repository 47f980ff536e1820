import type {ServerFeatures, SubscriptionState} from '@physio/contract';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ACCOUNT_TAGS, diaryTags} from '@/api/tags';
import {Button, Card, showToast, Text} from '@/components/kit';
import {useOneAtATime} from '@/hooks';
import type {Billing} from '@/lib/billing';
import {refetch} from '@/store/cache';
import {billing} from '../billing';

type Action = keyof Billing;
type Seller = ServerFeatures['subscriptions'];

const ACTIONS: Record<Seller, Action[]> = {
  local: ['purchase', 'restore'],
  by_admin: ['getStatus'],
};

interface Props {
  seller: Seller;
  state: SubscriptionState;
}

export function BillingActions({seller, state}: Props): ReactElement {
  const {t} = useTranslation('services');
  const [running, start] = useOneAtATime<Action>();

  async function run(action: Action): Promise<void> {
    try {
      if ((await billing[action]()) === 'active')
        showToast(t('subscription.active'));
      else showToast(t('subscription.stillNone'), 'warning');
      refetch([...ACCOUNT_TAGS, ...diaryTags()]);
    } catch (error) {
      showToast((error as Error).message, 'danger');
    }
  }

  return (
    <Card className="gap-3">
      <Text variant="detail">{t(`subscription.seller.${seller}`)}</Text>
      {state !== 'active' &&
        ACTIONS[seller].map(action => (
          <Button
            key={action}
            variant={action === 'purchase' ? 'filled' : 'tinted'}
            label={t(
              action === 'purchase' && state === 'past_due'
                ? 'subscription.renew'
                : `subscription.action.${action}`,
            )}
            busy={running === action}
            onPress={() => void start(action, () => run(action))}
          />
        ))}
    </Card>
  );
}
