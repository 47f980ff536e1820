import type {ModerationQuery} from '@physio/contract';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {api} from '../api/queries';
import {Choice} from '../components/Choice';
import {PagedList} from '../components/PagedList';
import {ReviewCard} from '../components/ReviewCard';

export function ReviewsPage({
  specialistId,
}: {
  specialistId?: string;
}): ReactElement {
  const {t} = useTranslation();
  const [state, setState] = useState<ModerationQuery['state']>();
  const query = api.useReviewsInfiniteQuery({specialistId, state});
  return (
    <>
      <div className="card stack">
        <Choice<typeof state>
          label={t('reviews.label')}
          options={[undefined, 'shown', 'hidden']}
          labelOf={option => t(option ? `reviews.${option}` : 'all')}
          value={state}
          onChange={setState}
        />
        {specialistId && (
          <p className="row">
            <span className="grow muted">{t('reviews.oneSpecialist')}</span>
            <a className="link" href="#reviews">
              {t('reviews.everyone')}
            </a>
          </p>
        )}
      </div>
      <PagedList query={query} empty={t('reviews.empty')}>
        {review => <ReviewCard review={review} />}
      </PagedList>
    </>
  );
}
