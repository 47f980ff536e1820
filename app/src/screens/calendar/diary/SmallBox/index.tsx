import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Text} from '@/components/kit';
import {MOST_TEXT_SCALE} from '../entryLook';
import {PlacedButton} from '../PlacedButton';
import type {SmallBoxProps} from './types';

export function SmallBox({
  title,
  titleLines,
  isMuted,
  detail,
  detailLines,
  children,
  ...box
}: SmallBoxProps): ReactElement {
  return (
    <PlacedButton {...box}>
      {children}
      <View pointerEvents="none" className="pl-[3px] pt-[3px]">
        <Text
          variant="tiny"
          color={isMuted ? 'muted' : 'ink'}
          weight="medium"
          numberOfLines={titleLines}
          maxFontSizeMultiplier={MOST_TEXT_SCALE}>
          {title}
        </Text>
        {detail !== undefined && (
          <Text
            variant="tiny"
            numberOfLines={detailLines}
            maxFontSizeMultiplier={MOST_TEXT_SCALE}>
            {detail}
          </Text>
        )}
      </View>
    </PlacedButton>
  );
}
