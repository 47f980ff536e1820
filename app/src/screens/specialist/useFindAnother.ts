import {useTranslation} from 'react-i18next';
import type {ButtonProps} from '@/components/kit';
import {useMeIfSignedIn} from '@/hooks';
import {useAskForAccount, useOpenTab} from '@/navigation/routes';

/** The way on from a specialist who cannot be booked. Search needs an account. */
export function useFindAnother(): ButtonProps {
  const {t} = useTranslation('search');
  const openTab = useOpenTab();
  const askForAccount = useAskForAccount();
  return useMeIfSignedIn()
    ? {label: t('specialist.findAnother'), onPress: () => openTab('Search')}
    : {label: t('visitor.findAnother'), onPress: () => askForAccount('signIn')};
}
