import {GRADIENT_STOPS} from '@physio/client';
import {memo, useId, type ReactElement} from 'react';
import {View} from 'react-native';
import Svg, {Defs, LinearGradient, Rect, Stop} from 'react-native-svg';
import {useTheme} from '@/themes';

export const Backdrop = memo(function Backdrop(): ReactElement {
  const {gradient} = useTheme();
  // A browser would look up a shared id in a hidden screen and paint nothing.
  const id = useId();
  return (
    <View aria-hidden className="absolute inset-0">
      <Svg width="100%" height="100%">
        <Defs>
          <LinearGradient
            id={id}
            gradientUnits="userSpaceOnUse"
            x1="10%"
            y1="0%"
            x2="85%"
            y2="100%">
            {GRADIENT_STOPS.map((offset, index) => (
              <Stop key={offset} offset={offset} stopColor={gradient[index]} />
            ))}
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${id})`} />
      </Svg>
    </View>
  );
});
