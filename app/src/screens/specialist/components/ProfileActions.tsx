import type {SpecialistDetail} from '@physio/contract';
import Share from 'lucide-react-native/icons/share-2';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button, IconButton} from '@/components/kit';
import {useMeIfSignedIn} from '@/hooks';
import {useAskForAccount} from '@/navigation/routes';
import {shareLink} from '../shareLink';

interface Props {
  specialist: SpecialistDetail | undefined;
}

/** The header's button: the way in for a visitor, and otherwise the way to pass the specialist on. */
export function ProfileActions({specialist}: Props): ReactElement | null {
  const {t} = useTranslation(['search', 'account']);
  const askForAccount = useAskForAccount();
  if (!useMeIfSignedIn())
    return (
      <Button
        variant="tinted"
        label={t('account:welcome.submit.signIn')}
        onPress={() => askForAccount('signIn')}
      />
    );
  const url = specialist?.bookingUrl;
  return url ? (
    <IconButton
      icon={Share}
      label={t('link.share')}
      onPress={() => shareLink(specialist, url)}
    />
  ) : null;
}
