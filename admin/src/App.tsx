import {ApiProvider} from '@reduxjs/toolkit/query/react';
import {useSyncExternalStore, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {api} from './api/queries';
import {session, signOut} from './api/session';
import {Toast} from './components/Toast';
import {AccountsPage} from './pages/AccountsPage';
import {RecordPage} from './pages/RecordPage';
import {ReviewsPage} from './pages/ReviewsPage';
import {SignInPage} from './pages/SignInPage';
import {SpecialistsPage} from './pages/SpecialistsPage';

const SECTIONS = ['specialists', 'accounts', 'reviews', 'record'] as const;

function onHashChange(listener: () => void): () => void {
  addEventListener('hashchange', listener);
  return () => removeEventListener('hashchange', listener);
}

export function App(): ReactElement {
  const {t} = useTranslation();
  const admin = useSyncExternalStore(session.subscribe, session.get)?.user;
  const hash = useSyncExternalStore(onHashChange, () => location.hash);
  if (!admin) return <SignInPage />;

  const [name, id] = hash.slice(1).split('/');
  const section = SECTIONS.find(known => known === name) ?? 'specialists';
  return (
    // The provider holds the cache, so signing out drops it.
    <ApiProvider api={api}>
      <header className="row">
        <h1 className="grow">{t('title')}</h1>
        <button
          className="on-page"
          title={admin.email ?? undefined}
          onClick={signOut}>
          {t('signOut')}
        </button>
      </header>
      <nav className="card segments" aria-label={t('nav.label')}>
        {SECTIONS.map(each => (
          <a key={each} href={`#${each}`} aria-current={each === section}>
            {t(`nav.${each}`)}
          </a>
        ))}
      </nav>
      <main className="stack">
        {section === 'specialists' && <SpecialistsPage />}
        {section === 'accounts' && <AccountsPage />}
        {section === 'reviews' && <ReviewsPage specialistId={id} />}
        {section === 'record' && <RecordPage />}
      </main>
      <Toast />
    </ApiProvider>
  );
}
