import type {Review} from '@physio/contract';
import Star from 'lucide-react-native/icons/star';
import {memo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Card, Text} from '@/components/kit';
import {useMeIfSignedIn} from '@/hooks';
import {formatDateWithYear} from '@/i18n/format';
import {useColors} from '@/themes';

const STARS = [1, 2, 3, 4, 5];

interface Props {
  review: Review;
}

export const ReviewCard = memo(function ReviewCard({
  review,
}: Props): ReactElement {
  const {t} = useTranslation('search');
  const colors = useColors();
  // A visitor is told no names, so a missing one says nothing of the account.
  const nameless = t(
    useMeIfSignedIn() ? 'reviews.formerPatient' : 'reviews.patient',
  );
  const {author, stars, text, createdAt} = review;
  return (
    <Card role="article" className="gap-1">
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <View
          accessible
          role="img"
          aria-label={t('reviews.stars', {stars})}
          className="flex-row gap-0.5">
          {STARS.map(place => (
            <Star
              key={place}
              size={15}
              color={colors.star}
              fill={place <= stars ? colors.star : 'none'}
            />
          ))}
        </View>
        <Text variant="label" className="shrink">
          {t('pair', {
            first: author ?? nameless,
            second: formatDateWithYear(createdAt),
          })}
        </Text>
      </View>
      {text ? <Text>{text}</Text> : null}
    </Card>
  );
});
