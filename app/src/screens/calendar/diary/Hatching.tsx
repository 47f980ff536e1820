import {useId, type ReactElement} from 'react';
import {View} from 'react-native';
import Svg, {Defs, Pattern, Rect} from 'react-native-svg';
import {useColors} from '@/themes';

/** Stripes that fill their parent, for time that an outside calendar takes. */
export function Hatching(): ReactElement {
  const {well} = useColors();
  const id = useId();
  return (
    <View aria-hidden pointerEvents="none" className="absolute inset-0">
      <Svg width="100%" height="100%">
        <Defs>
          <Pattern
            id={id}
            width={12}
            height={12}
            patternUnits="userSpaceOnUse"
            patternTransform="rotate(45)">
            <Rect width={6} height={12} fill={well} />
          </Pattern>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${id})`} />
      </Svg>
    </View>
  );
}
