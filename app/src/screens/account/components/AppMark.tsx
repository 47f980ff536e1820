import {useId, type ReactElement} from 'react';
import {View} from 'react-native';
import Svg, {Defs, LinearGradient, Path, Rect, Stop} from 'react-native-svg';
import mark from '@/assets/mark.json';
import {useColors} from '@/themes';

/** The launcher's icon, rimmed to stand out from a page of the same colours. */
export function AppMark(): ReactElement {
  const {onFill} = useColors();
  const id = useId();
  return (
    <View aria-hidden>
      <Svg width={60} height={60} viewBox="0 0 64 64">
        <Defs>
          <LinearGradient id={id} x1="0" y1="0" x2="1" y2="1">
            {mark.sea.map((color, offset) => (
              <Stop key={color} offset={offset} stopColor={color} />
            ))}
          </LinearGradient>
        </Defs>
        <Rect
          x={1}
          y={1}
          width={62}
          height={62}
          rx={15}
          fill={`url(#${id})`}
          stroke={onFill}
          strokeWidth={2}
        />
        <Path d={mark.head} fill={onFill} />
        <Path
          d={mark.body}
          fill="none"
          stroke={onFill}
          strokeWidth={5}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}
