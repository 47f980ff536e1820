import type {KeyboardEvent} from 'react';
import type {TouchableProps} from './types';

/** react-native-web answers Space on buttons only, not on radios, checkboxes or tabs. */
export function spaceKeyProps({
  role,
  disabled,
  onPress,
}: TouchableProps): object {
  if (role === 'button' || disabled) return {};
  return {
    onKeyDown(event: KeyboardEvent): void {
      if (event.key !== ' ') return;
      event.preventDefault();
      onPress();
    },
  };
}
