import LogOut from 'lucide-react-native/icons/log-out';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {IconButton} from '@/components';
import {useSignOut} from '../useSignOut';

/** The way out of the screens that come before Settings can be reached. */
export function SignOutButton(): ReactElement {
  const {t} = useTranslation('account');
  const signOut = useSignOut();
  return (
    <IconButton
      icon={LogOut}
      label={t('signOut.action')}
      onPress={() => void signOut()}
    />
  );
}
