import LogOut from 'lucide-react-native/icons/log-out';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {IconButton} from '@/components/kit';
import {useConfirmDiscard} from '@/hooks';
import {useSignOut} from '../useSignOut';

/** The way out of the screens that come before Settings can be reached. */
export function SignOutButton({
  dirty = false,
}: {
  dirty?: boolean;
}): ReactElement {
  const {t} = useTranslation('account');
  const signOut = useSignOut();
  const confirmDiscard = useConfirmDiscard();
  async function leave(): Promise<void> {
    if (!dirty || (await confirmDiscard())) await signOut();
  }
  return (
    <IconButton
      icon={LogOut}
      label={t('signOut.action')}
      onPress={() => void leave()}
    />
  );
}
