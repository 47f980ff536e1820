import type {SpecialistCard} from '@physio/contract';
import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Rating, Text} from '@/components/kit';
import {SpecialistAvatar} from './SpecialistAvatar';

interface Props {
  specialist: SpecialistCard;
  nameVariant: 'heading' | 'strong';
  /** Further lines under the rating. */
  children?: ReactNode;
}

export function SpecialistSummary({
  specialist,
  nameVariant,
  children,
}: Props): ReactElement {
  const {t} = useTranslation(['search', 'common']);
  const {displayName, photoUrl, city, ratingAvg, reviewCount} = specialist;
  const specialty = t(`common:specialty.${specialist.specialty}`);
  return (
    <View className="flex-row items-center gap-3">
      <SpecialistAvatar name={displayName} photoUrl={photoUrl} />
      <View className="flex-1">
        <Text variant={nameVariant}>{displayName}</Text>
        <Text variant="detail">
          {city ? t('pair', {first: specialty, second: city}) : specialty}
        </Text>
        <Rating average={ratingAvg} count={reviewCount} />
        {children}
      </View>
    </View>
  );
}
