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
      {({
        kind,
        adminEmail,
        at,
        review,
        reason,
        formerEmail,
        email,
        ...whose
      }) => (
        <article className="card">
          <h2 className="small">
            {t(`record.${kind}`, {
              name: whose.specialistName ?? whose.accountName,
            })}
          </h2>
          <p className="muted">
            {adminEmail} • {formatDateTime(at)}
          </p>
          {(formerEmail ?? email) && (
            <blockquote className="written">
              {t('record.emails', {
                from: formerEmail ?? t('record.noEmail'),
                to: email ?? t('record.noEmail'),
              })}
            </blockquote>
          )}
          {reason && <blockquote className="written">{reason}</blockquote>}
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
