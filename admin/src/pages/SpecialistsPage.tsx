import {profileStatus, type ProfileStatus} from '@physio/contract';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {api} from '../api/queries';
import {Choice} from '../components/Choice';
import {DossierCard} from '../components/DossierCard';
import {PagedList} from '../components/PagedList';
import {SearchField} from '../components/SearchField';

export function SpecialistsPage(): ReactElement {
  const {t} = useTranslation();
  const [status, setStatus] = useState<ProfileStatus | undefined>('pending');
  const [search, setSearch] = useState('');
  const query = api.useDossiersInfiniteQuery({status, search});
  const empty = status === 'pending' ? 'emptyPending' : 'empty';

  return (
    <>
      <div className="card stack">
        <Choice
          label={t('status.label')}
          options={[...profileStatus.options, undefined]}
          labelOf={option => t(option ? `status.${option}` : 'all')}
          value={status}
          onChange={setStatus}
        />
        <SearchField label={t('specialists.search')} onSearch={setSearch} />
      </div>
      <PagedList
        query={query}
        empty={t(`specialists.${search ? 'noMatches' : empty}`)}>
        {dossier => <DossierCard dossier={dossier} />}
      </PagedList>
    </>
  );
}
