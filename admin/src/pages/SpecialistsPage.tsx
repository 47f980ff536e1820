import {
  MAX_ADMIN_SEARCH_CHARS,
  profileStatus,
  type ProfileStatus,
} from '@physio/contract';
import {useEffect, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {api} from '../api/queries';
import {Choice} from '../components/Choice';
import {DossierCard} from '../components/DossierCard';
import {PagedList} from '../components/PagedList';

const TYPING_PAUSE_MS = 250;

export function SpecialistsPage(): ReactElement {
  const {t} = useTranslation();
  const [status, setStatus] = useState<ProfileStatus | undefined>('pending');
  const [typed, setTyped] = useState('');
  const [search, setSearch] = useState('');
  useEffect(() => {
    const timer = setTimeout(() => setSearch(typed.trim()), TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [typed]);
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
        <label className="field">
          {t('specialists.search')}
          <input
            type="search"
            maxLength={MAX_ADMIN_SEARCH_CHARS}
            value={typed}
            onChange={({target}) => setTyped(target.value)}
          />
        </label>
      </div>
      <PagedList
        query={query}
        empty={t(`specialists.${search ? 'noMatches' : empty}`)}>
        {dossier => <DossierCard dossier={dossier} />}
      </PagedList>
    </>
  );
}
