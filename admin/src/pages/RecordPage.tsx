import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {api} from '../api/queries';
import {PagedList} from '../components/PagedList';
import {formatDateTime} from '../format';

export function RecordPage(): ReactElement {
  const {t} = useTranslation();
  const query = api.useActionsInfiniteQuery();
  return (
    <PagedList query={query} empty={t('record.empty')}>
      {({kind, specialistName: name, adminEmail, at, review}) => (
        <article className="card">
          <h2 className="small">{t(`record.${kind}`, {name})}</h2>
          <p className="muted">
            {adminEmail} • {formatDateTime(at)}
          </p>
          {review && (
            <blockquote className="written">
              {t('reviews.stars', {count: review.stars})} •{' '}
              {review.text || t('reviews.noText')}
            </blockquote>
          )}
        </article>
      )}
    </PagedList>
  );
}
