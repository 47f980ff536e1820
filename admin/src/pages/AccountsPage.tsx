import {MIN_ACCOUNT_SEARCH_CHARS} from '@physio/contract';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {api} from '../api/queries';
import {AccountCard} from '../components/AccountCard';
import {PagedList} from '../components/PagedList';
import {SearchField} from '../components/SearchField';

export function AccountsPage(): ReactElement {
  const {t} = useTranslation();
  const [typed, setTyped] = useState('');
  const search = typed.length >= MIN_ACCOUNT_SEARCH_CHARS ? typed : undefined;
  const query = api.useAccountsInfiniteQuery({search});
  return (
    <>
      <div className="card stack">
        <SearchField label={t('accounts.search')} onSearch={setTyped} />
        <p className="muted">{t('accounts.intro')}</p>
      </div>
      <PagedList
        query={query}
        empty={t(search ? 'accounts.noMatches' : 'accounts.empty')}>
        {account => <AccountCard account={account} />}
      </PagedList>
    </>
  );
}
