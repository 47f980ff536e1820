import type {User} from '@physio/contract';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Page} from '@/components/kit';
import type {QueryResult} from '@/hooks';
import {QueryState} from '@/components/sync/QueryState';
import {SignOutButton} from './components/SignOutButton';

/** For a stored session whose cache is gone, as after an update. */
export function AccountLoadingScreen({
  query,
}: {
  query: QueryResult<User>;
}): ReactElement {
  const {t} = useTranslation();
  return (
    <Page title={t('appName')} actions={<SignOutButton />}>
      <QueryState query={query} />
    </Page>
  );
}
