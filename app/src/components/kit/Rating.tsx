import Star from 'lucide-react-native/icons/star';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {formatNumber} from '@/i18n/format';
import {Icon} from './Icon';
import {Text} from './Text';

interface Props {
  average: number;
  count: number;
}

export function Rating({average, count}: Props): ReactElement {
  const {t} = useTranslation();
  const figures = {average: formatNumber(average, 1), count};
  const isNew = count === 0;
  return (
    <View
      accessible
      role="img"
      aria-label={isNew ? t('rating.new') : t('rating.spoken', figures)}
      className="flex-row items-center gap-1">
      <Icon icon={Star} color="star" size={15} />
      <Text variant="detail" className="shrink">
        {isNew ? t('rating.new') : t('rating.summary', figures)}
      </Text>
    </View>
  );
}
