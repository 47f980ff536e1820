import NativeSlider from '@react-native-community/slider';
import type {ReactElement} from 'react';
import {useColors} from '@/themes';
import type {SliderProps} from './types';

export function Slider({
  label,
  value,
  valueText,
  onChange,
  min,
  max,
  step,
}: SliderProps): ReactElement {
  const colors = useColors();
  return (
    <NativeSlider
      tapToSeek
      accessibilityLabel={label}
      accessibilityValue={{text: valueText}}
      value={value ?? min}
      onValueChange={onChange}
      // A touch that moves nothing chooses the value under the thumb.
      onSlidingComplete={onChange}
      minimumValue={min}
      maximumValue={max}
      step={step}
      minimumTrackTintColor={colors.accent}
      maximumTrackTintColor={colors.line}
      thumbTintColor={value === undefined ? colors.muted : colors.primary}
      style={{height: 44}}
    />
  );
}
