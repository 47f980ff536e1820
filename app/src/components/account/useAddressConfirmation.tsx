import {useEffect, useRef, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button, Sheet} from '@/components/kit';
import {awaitsEmail} from '@/domain/account/awaitsEmail';
import {useMeIfSignedIn} from '@/hooks';
import {EmailConfirmation} from './EmailConfirmation';

interface AddressConfirmation {
  /** True at once if no code is needed. Otherwise it asks, and says whether the code was given. */
  confirm: () => Promise<boolean>;
  sheet: ReactElement;
}

/** Asks for the e-mail code over the current screen. `purpose` picks the sentence that says why. */
export function useAddressConfirmation(
  purpose: 'booking' | 'review' | 'account' = 'booking',
): AddressConfirmation {
  const {t} = useTranslation('account');
  const me = useMeIfSignedIn();
  const isNeeded = me !== null && awaitsEmail(me);
  const [open, setOpen] = useState(false);
  const answer = useRef<(given: boolean) => void>(undefined);
  if (open && !isNeeded) setOpen(false);

  // The code may as well be given on another device.
  useEffect(() => {
    if (!isNeeded) answer.current?.(true);
  }, [isNeeded]);
  useEffect(() => () => answer.current?.(false), []);

  async function confirm(): Promise<boolean> {
    if (!isNeeded) return true;
    // A double tap asks twice, and only one of the two may go on.
    answer.current?.(false);
    setOpen(true);
    return new Promise(resolve => (answer.current = resolve));
  }

  function putOff(): void {
    answer.current?.(false);
    setOpen(false);
  }

  const hasEmail = me?.email !== null;
  const sheet = (
    <Sheet
      open={open}
      title={t(hasEmail ? 'email.title' : 'email.addTitle')}
      message={hasEmail ? t(`email.why.${purpose}`) : undefined}
      onClose={putOff}>
      <EmailConfirmation />
      <Button variant="ghost" label={t('email.later')} onPress={putOff} />
    </Sheet>
  );
  return {confirm, sheet};
}
