import {LOCAL_RECEIPT, type SubscriptionState} from '@physio/contract';
import {localBilling} from './index';

function billingOnServerThatTakes(accepted: string) {
  let state: SubscriptionState = 'none';
  return localBilling({
    readState: () => Promise.resolve(state),
    sendReceipt: receipt =>
      receipt === accepted
        ? Promise.resolve((state = 'active'))
        : Promise.reject(new Error('Not a valid receipt')),
  });
}

test('a purchase activates the subscription on the server, and restoring alone does not', async () => {
  const billing = billingOnServerThatTakes(LOCAL_RECEIPT);
  expect(await billing.restore()).toBe('none');
  expect(await billing.purchase()).toBe('active');
  expect(await billing.getStatus()).toBe('active');
});

test('a refused receipt is never reported as active', async () => {
  const billing = billingOnServerThatTakes('from a store');
  await expect(billing.purchase()).rejects.toThrow('Not a valid receipt');
  expect(await billing.getStatus()).toBe('none');
});
