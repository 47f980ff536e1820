import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useListReviewsInfiniteQuery} from '@/api';
import {Button, Card, PageList, Section, Text} from '@/components';
import {uniqueItems} from '../../search/uniqueItems';
import {QueryState} from '../../sync/components/QueryState';
import {ReviewCard} from './ReviewCard';

interface Props {
  specialistId: string;
  /** The rest of the profile, which scrolls above the reviews. */
  children?: ReactNode;
}

export function ReviewList({specialistId, children}: Props): ReactElement {
  const {t} = useTranslation('search');
  const query = useListReviewsInfiniteQuery(specialistId);
  const reviews = uniqueItems(query.currentData?.pages);
  return (
    <PageList
      data={reviews}
      keyExtractor={review => review.id}
      renderItem={({item}) => <ReviewCard review={item} />}
      ListHeaderComponent={
        <View className="gap-2">
          {children}
          <Section title={t('reviews.title')}>
            <QueryState query={query}>
              {() =>
                reviews.length === 0 && (
                  <Text variant="detail">{t('reviews.none')}</Text>
                )
              }
            </QueryState>
          </Section>
        </View>
      }
      ListFooterComponent={
        query.hasNextPage ? (
          <Card>
            <Button
              variant="tinted"
              label={t('reviews.more')}
              busy={query.isFetchingNextPage}
              onPress={() => void query.fetchNextPage()}
            />
          </Card>
        ) : null
      }
    />
  );
}
