import type {ModeratedReview} from '@physio/contract';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {api} from '../api/queries';
import {formatDateTime} from '../format';
import {announce} from './Toast';

export function ReviewCard({review}: {review: ModeratedReview}): ReactElement {
  const {t} = useTranslation();
  const [moderate, {isLoading}] = api.useModerateMutation();
  const {id, hidden, stars, text} = review;
  const heading = t('reviews.heading', {
    author: review.author ?? t('reviews.anonymous'),
    specialist: review.specialistName,
  });

  async function toggle(): Promise<void> {
    announce(
      await moderate({id, hidden: !hidden}),
      t(hidden ? 'reviews.nowShown' : 'reviews.nowHidden'),
    );
  }

  return (
    <article className="card stack" aria-label={heading}>
      <div className="row">
        <div className="grow">
          <h2 className="small">{heading}</h2>
          <p className="muted">
            {t('reviews.stars', {count: stars})} •{' '}
            {formatDateTime(review.createdAt)}
          </p>
        </div>
        {hidden && <span className="badge warning">{t('reviews.hidden')}</span>}
        <button disabled={isLoading} onClick={() => void toggle()}>
          {t(hidden ? 'reviews.restore' : 'reviews.hide')}
        </button>
      </div>
      <p className={text ? 'written' : 'muted'}>
        {text || t('reviews.noText')}
      </p>
    </article>
  );
}
