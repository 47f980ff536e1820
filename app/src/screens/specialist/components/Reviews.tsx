import {memo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useListReviewsInfiniteQuery} from '@/api';
import {Button, Text} from '@/components';
import {Section} from '../../appointment/components/Section';
import {uniqueItems} from '../../search/uniqueItems';
import {QueryState} from '../../sync/components/QueryState';
import {ReviewRow} from './ReviewRow';

interface Props {
  specialistId: string;
}

export const Reviews = memo(function Reviews({
  specialistId,
}: Props): ReactElement {
  const {t} = useTranslation('search');
  const query = useListReviewsInfiniteQuery(specialistId);
  const reviews = uniqueItems(query.currentData?.pages);
  return (
    <Section title={t('reviews.title')}>
      <QueryState query={query}>
        {() =>
          reviews.length === 0 ? (
            <Text variant="detail">{t('reviews.none')}</Text>
          ) : (
            <View
              role="list"
              aria-label={t('reviews.title')}
              className="gap-2.5">
              {reviews.map(review => (
                <ReviewRow key={review.id} review={review} />
              ))}
            </View>
          )
        }
      </QueryState>
      {query.hasNextPage && (
        <Button
          variant="tinted"
          label={t('reviews.more')}
          busy={query.isFetchingNextPage}
          onPress={() => void query.fetchNextPage()}
        />
      )}
    </Section>
  );
});
