import {Observable} from '@physio/client';
import {useEffect, useSyncExternalStore, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

const SUCCESS_SHOWN_MS = 8000;

const news = new Observable<{message: string; failed: boolean} | null>(null);

/** Says how a write went, as its card may have left the list by then. */
export function announce(
  {error}: {error?: {message?: string}},
  success: string,
): void {
  news.set({message: error?.message ?? success, failed: error !== undefined});
}

export function Toast(): ReactElement {
  const {t} = useTranslation('common');
  const shown = useSyncExternalStore(news.subscribe, news.get);
  useEffect(() => {
    if (!shown || shown.failed) return;
    const timer = setTimeout(() => news.set(null), SUCCESS_SHOWN_MS);
    return () => clearTimeout(timer);
  }, [shown]);
  useEffect(() => () => news.set(null), []);

  return (
    <div className="toast" aria-live="polite">
      {shown && (
        <div
          className={`banner row ${shown.failed ? 'danger' : 'success'}`}
          role={shown.failed ? 'alert' : 'status'}>
          <span className="grow">{shown.message}</span>
          <button className="ghost" onClick={() => news.set(null)}>
            {t('dismiss')}
          </button>
        </div>
      )}
    </div>
  );
}
