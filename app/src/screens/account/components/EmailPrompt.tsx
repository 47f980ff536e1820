import {useEffect, useEffectEvent, type ReactElement} from 'react';
import {call} from '@/api';
import {useAddressConfirmation} from '@/components/account/useAddressConfirmation';
import {awaitsEmail} from '@/domain/account/awaitsEmail';
import {useMe} from '@/hooks';

/** Asks at launch, and when an admin changes the address. Offline it asks nothing. */
export function EmailPrompt(): ReactElement {
  const isNeeded = awaitsEmail(useMe());
  const {confirm, sheet} = useAddressConfirmation('account');
  const ask = useEffectEvent(() => void confirm());
  useEffect(() => {
    if (!isNeeded) return;
    void call('requestEmailCode', {body: {}}).then(({error}) => {
      if (error?.code !== 'unreachable') ask();
    });
  }, [isNeeded]);
  return sheet;
}
