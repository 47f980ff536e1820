import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useListReviewsInfiniteQuery} from '@/api';
import {PageList, Section, Text} from '@/components/kit';
import {usePagedRows} from '@/hooks';
import {QueryState} from '@/components/sync/QueryState';
import {ReviewCard} from './ReviewCard';

interface Props {
  specialistId: string;
  /** The rest of the profile, which scrolls above the reviews. */
  children?: ReactNode;
}

export function ReviewList({specialistId, children}: Props): ReactElement {
  const {t} = useTranslation('search');
  const query = useListReviewsInfiniteQuery(specialistId);
  const rows = usePagedRows(query);
  return (
    <PageList
      {...rows}
      renderItem={({item}) => <ReviewCard review={item} />}
      ListHeaderComponent={
        <View className="gap-2">
          {children}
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
