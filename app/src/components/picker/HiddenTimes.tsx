import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button, Text} from '@/components/kit';

interface Props {
  /** On the day shown. With none, it is other days that are hidden. */
  count: number;
  onShowAll: () => void;
}

export function HiddenTimes({count, onShowAll}: Props): ReactElement {
  const {t} = useTranslation('search');
  return (
    <View className="flex-row flex-wrap items-center justify-end">
      <Text variant="detail" className="min-w-40 flex-1">
        {count > 0 ? t('picker.hidden', {count}) : t('picker.hiddenElsewhere')}
      </Text>
      <Button
        variant="ghost"
        className="-mr-2"
        label={t('picker.showAll')}
        onPress={onShowAll}
      />
    </View>
  );
}
