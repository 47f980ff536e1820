import type {Result} from '@physio/client';
import type {SubscriptionState} from '@physio/contract';
import {call} from '@/api';
import {localBilling} from '@/lib/billing';

function stateIn({
  data,
  error,
}: Result<{subscription: SubscriptionState}>): SubscriptionState {
  if (error) throw new Error(error.message);
  return data.subscription;
}

/** Buying needs a connection, so it does not go through the offline queue. */
export const billing = localBilling({
  readState: () => call('getMyProfile', {}).then(stateIn),
  sendReceipt: receipt => call('subscribe', {body: {receipt}}).then(stateIn),
});
