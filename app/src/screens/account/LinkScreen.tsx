import Unlink from 'lucide-react-native/icons/unlink';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {usePreviewSignInLinkQuery} from '@/api/account/queries';
import {Button, EmptyState} from '@/components/kit';
import {leaveLink} from '@/store/signInLink';
import {QueryState} from '@/components/sync/QueryState';
import {EntrancePage} from './components/EntrancePage';
import {LinkForm} from './components/LinkForm';

/** Where a mailed link lands, in the browser and in the phone app. */
export function LinkScreen({token}: {token: string}): ReactElement {
  const {t} = useTranslation(['account', 'common']);
  const query = usePreviewSignInLinkQuery(token);
  const {code, message} = query.error ?? {};
  const isDead = code === 'wrong_credentials';
  if (isDead || code === 'forbidden')
    return (
      <EntrancePage>
        <EmptyState
          icon={Unlink}
          title={t(isDead ? 'link.deadTitle' : 'link.guardedTitle')}
          message={isDead ? t('link.dead') : message}
          action={{label: t('common:continue'), onPress: leaveLink}}
        />
      </EntrancePage>
    );
  return (
    <EntrancePage>
      <QueryState query={query}>
        {preview => <LinkForm token={token} {...preview} />}
      </QueryState>
      {!query.currentData && (
        <Button
          variant="neutral"
          label={t('common:cancel')}
          onPress={leaveLink}
        />
      )}
    </EntrancePage>
  );
}
