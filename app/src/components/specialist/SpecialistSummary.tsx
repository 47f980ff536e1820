import type {SpecialistCard} from '@physio/contract';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Icon, Rating, RowText, Text, Touchable} from '@/components/kit';
import {SpecialistAvatar} from './SpecialistAvatar';

interface Props {
  specialist: SpecialistCard;
  nameVariant: 'heading' | 'strong';
  /** Makes the rating a button. */
  onRating?: () => void;
  /** Further lines under the rating. */
  children?: ReactNode;
}

export function SpecialistSummary({
  specialist,
  nameVariant,
  onRating,
  children,
}: Props): ReactElement {
  const {t} = useTranslation(['search', 'common']);
  const {displayName, photoUrl, city, ratingAvg, reviewCount} = specialist;
  const specialty = t(`common:specialty.${specialist.specialty}`);
  const rating = <Rating average={ratingAvg} count={reviewCount} />;
  return (
    <View className="flex-row items-center gap-3">
      <SpecialistAvatar name={displayName} photoUrl={photoUrl} />
      <RowText>
        <Text variant={nameVariant}>{displayName}</Text>
        <Text variant="detail">
          {city ? t('pair', {first: specialty, second: city}) : specialty}
        </Text>
        {onRating && reviewCount > 0 ? (
          <Touchable
            accessibilityHint={t('reviews.show')}
            className="-my-3 min-h-11 max-w-full flex-row items-center gap-0.5 self-start py-3"
            onPress={onRating}>
            <View className="shrink">{rating}</View>
            <Icon icon={ChevronRight} color="accentText" size={16} />
          </Touchable>
        ) : (
          rating
        )}
        {children}
      </RowText>
    </View>
  );
}
