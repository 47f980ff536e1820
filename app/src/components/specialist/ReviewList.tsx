import type {Review} from '@physio/contract';
import {useRef, useState, type ReactElement, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View, type FlatList} from 'react-native';
import {useListReviewsInfiniteQuery} from '@/api';
import {PageList, Section, Text} from '@/components/kit';
import {QueryState} from '@/components/sync/QueryState';
import {usePagedRows} from '@/hooks';
import {ReviewCard} from './ReviewCard';

interface Props {
  specialistId: string;
  /** The rest of the profile, which scrolls above the reviews and can lead down to them. */
  children?: (showReviews: () => void) => ReactNode;
}

export function ReviewList({specialistId, children}: Props): ReactElement {
  const {t} = useTranslation('search');
  const query = useListReviewsInfiniteQuery(specialistId);
  const rows = usePagedRows(query);
  const list = useRef<FlatList<Review>>(null);
  const [profileHeight, setProfileHeight] = useState(0);
  const showReviews = (): void =>
    list.current?.scrollToOffset({offset: profileHeight});
  return (
    <PageList
      ref={list}
      {...rows}
      renderItem={({item}) => <ReviewCard review={item} />}
      ListHeaderComponent={
        <View className="gap-2">
          {children && (
            <View
              className="gap-2"
              onLayout={event =>
                setProfileHeight(event.nativeEvent.layout.height)
              }>
              {children(showReviews)}
            </View>
          )}
          <Section title={t('reviews.title')} note={t('reviews.note')}>
            <QueryState query={query}>
              {() =>
                rows.data.length === 0 && (
                  <Text variant="detail">{t('reviews.none')}</Text>
                )
              }
            </QueryState>
          </Section>
        </View>
      }
    />
  );
}
