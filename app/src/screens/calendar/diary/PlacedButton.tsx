import {useRef, type ReactElement} from 'react';
import {Pressable} from 'react-native';
import {classes, shieldTap} from '@/components/kit';
import type {SmallBoxProps} from './SmallBox/types';

type Props = Pick<
  SmallBoxProps,
  'name' | 'className' | 'frame' | 'onPress' | 'children'
>;

/** A button at a place in a day's column. Its children must take no touches, or a tap's place would be theirs. */
export function PlacedButton({
  name,
  className,
  frame,
  onPress,
  children,
}: Props): ReactElement {
  const touchedAt = useRef(0);
  return (
    <Pressable
      role="button"
      aria-label={name}
      className={classes(
        'absolute overflow-hidden active:opacity-70',
        className,
      )}
      style={frame}
      // A press from a keyboard has no place.
      onPressIn={({nativeEvent}) =>
        (touchedAt.current = nativeEvent.locationY || 0)
      }
      onPress={event => {
        shieldTap(event);
        onPress(touchedAt.current);
      }}>
      {children}
    </Pressable>
  );
}
