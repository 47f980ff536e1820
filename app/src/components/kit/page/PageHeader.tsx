import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {IconButton} from '../IconButton';
import {Text, TextScaleLimit} from '../Text';
import {useIsNarrow} from '../useIsNarrow';

export interface PageHeaderProps {
  title?: string;
  onBack?: () => void;
  /** Icon buttons at the top right. */
  actions?: ReactNode;
}

export function PageHeader({
  title,
  onBack,
  actions,
}: PageHeaderProps): ReactElement {
  const {t} = useTranslation();
  const narrowScale = actions ? 1 : 1.2;
  const textScale = useIsNarrow() ? narrowScale : 1.4;
  return (
    <View className="min-h-16 flex-row items-center gap-2.5 px-5 py-2.5">
      {onBack && (
        <IconButton icon={ArrowLeft} label={t('back')} onPress={onBack} />
      )}
      <View className="flex-1">
        {title !== undefined && (
          <Text
            role="heading"
            variant="title"
            color="onPage"
            numberOfLines={2}
            maxFontSizeMultiplier={textScale}>
            {title}
          </Text>
        )}
      </View>
      <TextScaleLimit value={textScale}>{actions}</TextScaleLimit>
    </View>
  );
}
